import { describe, expect, it } from 'vitest';

import { runSql } from '../../../test/database';
import {
    setUpApi,
    type Student,
    universityStudent,
} from '../../../test/harness';
import { studentsWith, universityLines } from '../../../test/league';

const api = setUpApi();

const inConsole = (text: string) => runSql(api.database, text);
const voidSession = (student: Student, id: string) =>
    inConsole(`select void_session('${student.id}', '${id}')`);

async function rule(name: string, student: Student) {
    const { weekKey } = await student.division();
    return inConsole(`select ${name}('${student.id}', '${weekKey}')`);
}

/** Fills Monday from midnight, and returns the last session. */
async function studyMonday(student: Student, minutes: number) {
    await student.study('Mon 00:00', 360);
    await student.study('Mon 06:00', 360);
    await student.study('Mon 12:00', Math.min(minutes - 720, 300));
    return student.study('Mon 18:00', Math.max(minutes - 1020, 0));
}

async function classWith(minutesOnMonday: number) {
    const [keen, viewer, ...others] = await Promise.all(
        [0, 1, 2, 3].map(() => universityStudent(api, 'monash'))
    );
    for (const one of [viewer!, ...others]) await one.study('Tue 08:00', 30);
    const last = await studyMonday(keen!, minutesOnMonday);
    async function seen() {
        const boards = [await viewer!.division(), await viewer!.board()];
        return [
            ...boards.map(({ items }) => items.length),
            ...(await universityLines(viewer!)),
        ];
    }
    return { keen: keen!, viewer: viewer!, last, seen };
}

const WITHOUT_KEEN = [3, 3, '1 Monash University 90/3'];
const withKeen = (minutes: number) => [
    4,
    4,
    `1 Monash University ${90 + minutes}/4`,
];

describe('a long day', () => {
    it.each([15 * 60, 18 * 60])(
        'of %i minutes stays on the boards',
        async (minutes) => {
            const { keen, seen } = await classWith(minutes);
            expect(await seen()).toEqual(withKeen(minutes));
            expect((await keen.division()).offBoards).toBeNull();
        }
    );

    it('over 18 hours keeps its points off other people’s boards, until corrected', async () => {
        const { keen, last, seen } = await classWith(1081);
        await keen.call('updateMe', { shareLeaderboards: false });
        await keen.call('updateMe', { shareLeaderboards: true });
        expect(await seen()).toEqual(WITHOUT_KEEN);
        expect(await keen.division()).toMatchObject({
            points: 180,
            tier: 'Platinum',
            offBoards: 'long_day',
        });
        expect((await keen.board()).own).toEqual({ minutes: 1081, rank: null });

        await keen.call('updateSession', {
            id: last.id,
            endedAt: api.iso('Mon 18:30'),
        });
        expect(await seen()).toEqual(withKeen(1050));
    });

    it('counts the same hours from two devices once', async () => {
        const { keen, seen } = await classWith(900);
        await studyMonday(keen, 900);
        expect(await seen()).toEqual(withKeen(900));
    });

    it('is put back by a moderator, and the next week starts clean', async () => {
        const { keen, seen } = await classWith(1100);
        await rule('put_back_on_boards', keen);
        await keen.study('Tue 08:00', 10);
        expect(await seen()).toEqual(withKeen(1110));

        await rule('take_off_boards', keen);
        await keen.study('Tue 09:00', 10);
        expect(await seen()).toEqual(WITHOUT_KEEN);
        expect((await keen.division()).offBoards).toBe('moderator');

        api.goTo('Mon+1 12:00');
        await keen.study('Mon+1 08:00', 30);
        expect((await keen.division()).offBoards).toBeNull();
    });

    it('is not put back against the student’s own switch', async () => {
        const { keen, seen } = await classWith(1100);
        await keen.call('updateMe', { shareLeaderboards: false });
        await rule('put_back_on_boards', keen);
        expect(await seen()).toEqual(WITHOUT_KEEN);
    });
});

it('refuses a ruling on a week with no score', async () => {
    await expect(
        rule('take_off_boards', await api.student())
    ).rejects.toMatchObject({
        cause: { message: expect.stringContaining('has no score in week') },
    });
});

describe('voided time', () => {
    it('earns nothing under a new id, and its record stays', async () => {
        const cheat = await api.student();
        const { id } = await cheat.study('Tue 08:00', 300);
        await voidSession(cheat, id);
        await cheat.call('deleteSession', { id });

        expect(await cheat.study('Tue 08:00', 300)).toMatchObject({
            counted: false,
            uncountedReason: 'voided',
        });
        expect(await cheat.study('Tue 12:00', 90)).toMatchObject({
            counted: true,
            voidedTime: [
                { from: api.iso('Tue 08:00'), to: api.iso('Tue 13:00') },
            ],
        });
        expect((await cheat.division()).minutes).toBe(30);
        expect(
            await inConsole('select user_id, voided_min from unusual_students')
        ).toEqual([{ user_id: cheat.id, voided_min: 300 }]);
    });

    it('is not inherited by a copy that was posted beforehand', async () => {
        const cheat = await api.student();
        const { id } = await cheat.study('Tue 08:00', 120);
        await cheat.study('Tue 08:10', 120);
        await voidSession(cheat, id);
        expect((await cheat.division()).minutes).toBe(10);
    });

    it('in a taken-over timer earns nothing, and spoils no more of its own record', async () => {
        const mia = await api.student();
        await voidSession(mia, (await mia.study('Wed 11:00', 40)).id);
        const { id } = await mia.start({ startedAt: api.iso('Wed 11:00') });
        await mia.call('pauseTimer', { id, at: api.iso('Wed 11:35') });
        await mia.call('takeOverTimer', mia.timer());
        const pauses = [
            { from: api.iso('Wed 11:35'), to: api.iso('Wed 11:40') },
        ];
        await mia.study('Wed 11:00', 60, { id, pauses });
        expect((await mia.division()).minutes).toBe(20);
    });

    it('leaves out the session’s pauses, and sessions that never counted', async () => {
        const mia = await api.student();
        const pauses = [
            { from: api.iso('Tue 09:00'), to: api.iso('Tue 09:20') },
        ];
        await voidSession(
            mia,
            (await mia.study('Tue 08:00', 120, { pauses })).id
        );
        const added = await mia.study('Tue 08:00', 300, { source: 'added' });
        await voidSession(mia, added.id);
        await mia.study('Tue 08:00', 150);
        expect((await mia.division()).minutes).toBe(50);
    });
});

describe('the evidence', () => {
    async function unseenMinutes(student: Student) {
        const rows = await inConsole(
            `select unseen_min from session_evidence
            where user_id = '${student.id}' order by started_at`
        );
        return rows.map((row) => row.unseen_min);
    }

    it('says how much of each session the server saw running', async () => {
        const mia = await api.student();
        const watched = await mia.start();
        api.goTo('Wed 13:00');
        await mia.call('finishTimer', { id: watched.id });
        await mia.study('Wed 12:00', 60, { id: watched.id });

        api.goTo('Wed 14:40');
        const late = await mia.start({ startedAt: api.iso('Wed 14:00') });
        api.goTo('Wed 15:00');
        await mia.call('takeOverTimer', mia.timer());
        api.goTo('Wed 18:00');
        await mia.study('Wed 14:00', 60, { id: late.id });
        await mia.study('Wed 16:00', 45);

        expect(await unseenMinutes(mia)).toEqual([0, 40, 45]);
        expect((await mia.division()).minutes).toBe(165);
        const [times] = await inConsole(
            `select arrived_at = '${api.iso('Wed 13:00')}' as arrived,
                timer_seen_at = '${api.iso('Wed 12:00')}' as seen
            from session_evidence where id = '${watched.id}'`
        );
        expect(times).toEqual({ arrived: true, seen: true });
    });

    it('lists this week’s unusual students, and nobody else', async () => {
        await studentsWith(api, 30);
        api.goTo('Mon+1 07:00');
        const ordinary = await api.student();
        api.goTo('Wed+1 12:00');
        await ordinary.study('Tue+1 08:00', 120);
        const newcomer = await api.student();
        await newcomer.study('Tue+1 08:00', 300);
        await newcomer.study('Wed+1 11:00', 60);
        expect(await inConsole('select * from unusual_students')).toMatchObject(
            [
                {
                    nickname: newcomer.nickname,
                    minutes: 360,
                    longest_day_min: 300,
                    unseen_min: 360,
                    before_account_min: 360,
                    off_boards: null,
                },
            ]
        );
    });
});
