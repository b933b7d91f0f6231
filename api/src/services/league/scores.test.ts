import { MINUTE_MS, toIso } from '@study-timer-friends/rules';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { runSql } from '../../../test/database';
import {
    setUpApi,
    type Student,
    universityStudent,
} from '../../../test/harness';

const api = setUpApi();

const SESSIONS = 6;
// Sessions start within four hours either side of Sunday midnight.
const FIRST_START = 'Sun 20:00';
const MIDNIGHT_MIN = 240;

const plans = fc.array(
    fc.record({
        startMin: fc.nat(479),
        minutes: fc.integer({ min: 1, max: 200 }),
        subject: fc.nat(1),
        added: fc.nat(5).map((roll) => roll === 0),
    }),
    { minLength: SESSIONS, maxLength: SESSIONS }
);

const steps = fc.array(
    fc.record({
        kind: fc.constantFrom(
            ...['post', 'post', 'post', 'post', 'shorten', 'subject'],
            ...['delete', 'toggle']
        ),
        session: fc.nat(SESSIONS - 1),
        amount: fc.nat(100),
    }),
    { minLength: 10, maxLength: 25 }
);

/** Gives each minute to the first session that covers it. */
async function plainRecount(student: Student) {
    const { items } = await student.call('listSessions');
    const claimed = new Set<number>();
    const credited: { monday: boolean; subjectId: string }[] = [];
    for (const session of items.reverse().filter(({ counted }) => counted)) {
        const start =
            (Date.parse(session.startedAt) - api.at(FIRST_START)) / MINUTE_MS;
        for (let at = start; at < start + session.durationMin; at += 1) {
            if (claimed.has(at)) continue;
            claimed.add(at);
            credited.push({ ...session, monday: start >= MIDNIGHT_MIN });
        }
    }
    return credited;
}

it.each([
    ['one after another', false],
    ['all at once', true],
])(
    'posts, retries, edits and deletions %s equal a recount',
    async (_, racing) => {
        const property = fc.asyncProperty(
            plans,
            steps,
            async (plans, steps) => {
                api.skipWeeks();
                api.goTo('Mon+1 11:00');
                const mia = await universityStudent(api, 'monash', [
                    'One',
                    'Two',
                ]);
                const subjectIds = mia.me.subjects.map(({ id }) => id);
                const time = (min: number) =>
                    toIso(api.at(FIRST_START) + min * MINUTE_MS);
                const ids = plans.map(() => randomUUID());

                const pending = [];
                for (const { kind, session, amount } of steps) {
                    const { startMin, minutes, subject, added } =
                        plans[session]!;
                    const id = ids[session];
                    const act = {
                        post: () =>
                            mia.outcome('postSession', {
                                id,
                                subjectId: subjectIds[subject],
                                source: added ? 'added' : 'timed',
                                startedAt: time(startMin),
                                endedAt: time(startMin + minutes),
                            }),
                        shorten: () =>
                            mia.outcome('updateSession', {
                                id,
                                endedAt: time(startMin + amount),
                            }),
                        subject: () =>
                            mia.outcome('updateSession', {
                                id,
                                subjectId: subjectIds[amount % 2],
                            }),
                        delete: () => mia.outcome('deleteSession', { id }),
                        toggle: () =>
                            mia.outcome('updateMe', {
                                shareLeaderboards: amount > 30,
                            }),
                    }[kind]!;
                    pending.push(racing ? act() : await act());
                }
                for (const outcome of await Promise.all(pending)) {
                    expect(outcome).not.toMatch(/^5/);
                }

                const credited = await plainRecount(mia);
                for (const monday of [true, false]) {
                    api.goTo(monday ? 'Mon+1 11:00' : 'Sun 12:00');
                    const week = credited.filter(
                        (one) => one.monday === monday
                    );
                    const { minutes, points, hidden } = await mia.division();
                    expect([minutes, points]).toEqual([
                        week.length,
                        Math.floor(week.length / 6),
                    ]);
                    for (const id of subjectIds) {
                        const own = week.filter(
                            ({ subjectId }) => subjectId === id
                        );
                        const board = await mia.board(id);
                        expect(board.own?.minutes ?? 0).toBe(own.length);
                        expect(board.participants).toBe(
                            own.length && !hidden ? 1 : 0
                        );
                    }
                    expect(
                        (await mia.call('getUniversityBoard')).items
                    ).toMatchObject(
                        hidden || !minutes
                            ? []
                            : [{ minutes, activeStudents: 1 }]
                    );
                }
            }
        );
        await fc.assert(property, { seed: 20270104, numRuns: 25 });
    }
);

describe('the moderator', () => {
    const inConsole = (text: string) => runSql(api.database, text);

    it('sees open reports, and marks one reviewed', async () => {
        const [mia, cheat] = [await api.student(), await api.student()];
        const report = { reason: 'cheating', text: "It's 20 hours a day" };
        await mia.call('reportUser', { userId: cheat.id, ...report });
        const open = await inConsole('select * from open_reports');
        expect(open).toMatchObject([
            { ...report, reporter: mia.nickname, reported_id: cheat.id },
        ]);
        await inConsole(`select mark_reviewed(${open[0]!.id})`);
        expect(await inConsole('select * from open_reports')).toEqual([]);
        await expect(
            inConsole('select mark_reviewed(0)')
        ).rejects.toMatchObject({
            cause: { message: 'There is no report 0.' },
        });
    });

    it('voids a session, and every board follows for good', async () => {
        const [mia, cheat] = [await api.student(), await api.student()];
        await mia.study('Tue 08:00', 60);
        await cheat.study('Mon 08:00', 30);
        const posted = cheat.session('Tue 08:00', 300);
        const { id } = await cheat.call('postSession', posted);
        await inConsole(`select void_session('${cheat.id}', '${id}')`);

        expect((await mia.division()).items).toMatchObject([
            { userId: mia.id, points: 10 },
            { userId: cheat.id, points: 5 },
        ]);
        await cheat.call('postSession', posted);
        expect(
            await cheat.call('updateSession', {
                id,
                endedAt: api.iso('Tue 10:00'),
            })
        ).toMatchObject({ counted: false, uncountedReason: 'voided' });
        expect((await cheat.board()).own?.minutes).toBe(30);
        expect(await inConsole('select * from marked_weeks')).toEqual([]);
    });
});
