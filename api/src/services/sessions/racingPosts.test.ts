// A usual post reads its week and then writes, with no lock between. These
// tests land each other kind of change in that gap, from another process.
import { MINUTE_MS, spanToIso } from '@study-timer-friends/rules';
import { afterEach, expect, it, vi } from 'vitest';

import * as userRows from '@/repositories/account/users';
import { readWeek } from '@/repositories/league/weekRecords';
import * as newSessionRows from '@/repositories/sessions/newSessions';

import { createClient, tally, times } from '../../../test/client';
import { onPostgres, runSql } from '../../../test/database';
import {
    BIOLOGY,
    setUpApi,
    type Student,
    universityStudent,
} from '../../../test/harness';
import { universityLines } from '../../../test/league';

const api = setUpApi();
afterEach(() => void vi.restoreAllMocks());

const inConsole = (text: string) => runSql(api.database, text);

/** Runs `change` once the next post has read its week, and before it writes. */
function beforeNextWrite(change: () => Promise<unknown>) {
    const { saveWithTotals } = newSessionRows;
    return vi
        .spyOn(newSessionRows, 'saveWithTotals')
        .mockImplementationOnce(async (...write) => {
            await change();
            return saveWithTotals(...write);
        });
}

/** In one process, an account's writes take turns. */
const elsewhere = async ({ token }: Student) =>
    createClient(await api.secondServer(), token);

/** Posts an hour from 09:00 on Tuesday, with `change` in its gap. */
async function postAcross(student: Student, change: () => Promise<unknown>) {
    const posted = student.session('Tue 09:00', 60);
    const write = beforeNextWrite(change);
    const reply = await (await elsewhere(student)).send('postSession', posted);
    expect(write).toHaveBeenCalled();
    return reply.json();
}

/** The user holds a seat, for the hour from 08:30 on Tuesday. */
async function seated(student: Promise<Student> = api.student()) {
    const mia = await student;
    return { mia, first: await mia.study('Tue 08:30', 60) };
}

const minutesOf = async (student: Student) => [
    (await student.division()).minutes,
    (await student.board()).own?.minutes,
];

it('takes a lock for the first post of a week, and none for the next', async () => {
    const mia = await api.student();
    const lock = vi.spyOn(userRows, 'lock');
    await mia.study('Tue 08:00', 30);
    expect(lock).toHaveBeenCalledTimes(1);
    await mia.study('Tue 09:00', 30);
    expect(lock).toHaveBeenCalledTimes(1);
    expect(await minutesOf(mia)).toEqual([60, 60]);
});

it('counts another post that lands in the gap', async () => {
    const { mia } = await seated();
    await postAcross(mia, () => mia.study('Tue 09:45', 45));
    expect(await minutesOf(mia)).toEqual([120, 120]);
});

it('saves once when its own retry lands in the gap', async () => {
    const { mia } = await seated(universityStudent(api, 'monash'));
    const posted = mia.session('Tue 09:00', 60);
    beforeNextWrite(() => mia.call('postSession', posted));
    await (await elsewhere(mia)).call('postSession', posted);
    expect((await mia.call('listSessions')).items).toHaveLength(2);
    expect(await universityLines(mia)).toEqual(['1 Monash University 90/1']);
});

it('counts a session that was shortened in the gap', async () => {
    const { mia, first } = await seated();
    const endedAt = api.iso('Tue 08:40');
    await postAcross(mia, () =>
        mia.call('updateSession', { id: first.id, endedAt })
    );
    expect(await minutesOf(mia)).toEqual([70, 70]);
});

it('follows a session that changed subject in the gap', async () => {
    const { mia, first } = await seated();
    await postAcross(mia, () =>
        mia.call('updateSession', { id: first.id, subjectId: BIOLOGY })
    );
    expect(await minutesOf(mia)).toEqual([90, 30]);
});

it('does not count a session that was deleted in the gap', async () => {
    const { mia, first } = await seated(universityStudent(api, 'monash'));
    await postAcross(mia, () => mia.call('deleteSession', { id: first.id }));
    expect(await minutesOf(mia)).toEqual([60, 60]);
    expect(await universityLines(mia)).toEqual(['1 Monash University 60/1']);
});

it('writes no totals for a retry of a deleted session', async () => {
    const { mia } = await seated(universityStudent(api, 'monash'));
    const posted = mia.session('Tue 10:00', 60);
    await mia.call('postSession', posted);
    await mia.call('deleteSession', { id: posted.id });
    expect(await mia.outcome('postSession', posted)).toMatch('session_deleted');
    expect(await minutesOf(mia)).toEqual([60, 60]);
    expect(await universityLines(mia)).toEqual(['1 Monash University 60/1']);
});

it('counts a timer that was taken over in the gap', async () => {
    const { mia } = await seated();
    await mia.start({ startedAt: api.iso('Wed 11:30') });
    await postAcross(mia, () =>
        mia.call('takeOverTimer', mia.timer({ deviceId: 'tablet' }))
    );
    expect(await minutesOf(mia)).toEqual([120, 120]);
});

it('is cut short if its own timer was taken over in the gap', async () => {
    const { mia } = await seated();
    const { id } = await mia.start({ startedAt: api.iso('Wed 11:00') });
    const tablet = { deviceId: 'tablet', startedAt: api.iso('Wed 11:20') };
    beforeNextWrite(() => mia.call('takeOverTimer', mia.timer(tablet)));
    const saved = await (
        await elsewhere(mia)
    ).call('postSession', mia.session('Wed 11:00', 60, { id }));
    expect(saved.durationMin).toBe(20);
    expect(await minutesOf(mia)).toEqual([80, 80]);
});

it('stays off the boards that the user left in the gap', async () => {
    const { mia } = await seated(universityStudent(api, 'monash'));
    await postAcross(mia, () =>
        mia.call('updateMe', { shareLeaderboards: false })
    );
    expect(await minutesOf(mia)).toEqual([90, 90]);
    expect((await mia.board()).participants).toBe(0);
    expect(await universityLines(mia)).toEqual([]);
});

it('follows the user’s seat to a university chosen in the gap', async () => {
    const { mia } = await seated(universityStudent(api, 'monash'));
    const { items } = await mia.call('searchUniversities', { q: 'deakin' });
    await postAcross(mia, () =>
        mia.call('updateMe', { universityId: items[0]!.id })
    );
    expect(await universityLines(mia)).toEqual(['1 Deakin University 90/1']);
});

it('earns nothing for time that was voided in the gap', async () => {
    const { mia, first } = await seated();
    await postAcross(mia, async () => {
        await inConsole(`select void_session('${mia.id}', '${first.id}')`);
        // Any request has the mark dealt with, so no later recount can mend the post.
        await mia.division();
    });
    expect(await minutesOf(mia)).toEqual([30, 30]);
});

it('is told of a ruling even on a week that is marked already', async () => {
    const { mia, first } = await seated();
    const rule = async (tool: string) => {
        await inConsole(`select ${tool}('${mia.id}', '${first.weekKey}')`);
        return (await userRows.find(api.database, mia.id))!.version;
    };
    const marked = await rule('take_off_boards');
    expect(await rule('put_back_on_boards')).toBeGreaterThan(marked);
});

it('is refused, and adds nothing, if the user’s account went in the gap', async () => {
    const { mia } = await seated(universityStudent(api, 'monash'));
    const reply = await postAcross(mia, () => mia.call('deleteMe'));
    expect(reply.error.code).toBe('account_deleted');
    expect(await universityLines(await api.student())).toEqual([]);
});

// The embedded database runs one transaction at a time.
it.runIf(onPostgres)(
    'waits for a change that has not committed, then counts it',
    async () => {
        const { mia, first } = await seated();
        const posted = mia.session('Tue 09:00', 60);
        const waiting = `select from pg_locks where not granted
            and pg_backend_pid() = any (pg_blocking_pids(pid))`;
        let isVoided = () => {};
        const voided = new Promise<void>((resolve) => (isVoided = resolve));
        await Promise.all([
            voided.then(() => mia.call('postSession', posted)),
            api.database.transaction(async () => {
                await inConsole(
                    `select void_session('${mia.id}', '${first.id}')`
                );
                isVoided();
                while ((await inConsole(waiting)).length === 0);
            }),
        ]);
        expect(await minutesOf(mia)).toEqual([30, 30]);
    }
);

it('refuses the end of a long line from one student, and takes it when it is sent again', async () => {
    const { mia } = await seated(universityStudent(api, 'monash'));
    const posts = Array.from({ length: 120 }, (_, index) => {
        const hour = String(Math.floor(index / 12)).padStart(2, '0');
        const minute = String((index % 12) * 5).padStart(2, '0');
        return mia.session(`Mon ${hour}:${minute}`, 5);
    });
    const outcomes = await times(120, (index) =>
        mia.outcome('postSession', posts[index])
    );
    expect(Object.keys(tally(outcomes))).toEqual([
        '200',
        '429 too_many_requests',
    ]);
    expect(tally(outcomes)[200]).toBeGreaterThan(60);

    for (const posted of posts) await mia.call('postSession', posted);
    expect(await minutesOf(mia)).toEqual([660, 660]);
    expect(await universityLines(mia)).toEqual(['1 Monash University 660/1']);
});

it('gives each of several students who post at once the user’s own week', async () => {
    const students = await times(6, async (index) => {
        const student = await api.student();
        await student.study('Mon 08:00', 10 * (index + 1));
        return student;
    });
    await Promise.all(students.map((one) => one.study('Tue 08:00', 5)));
    const divisions = await Promise.all(students.map((one) => one.division()));
    expect(divisions.map(({ minutes }) => minutes)).toEqual([
        15, 25, 35, 45, 55, 65,
    ]);
});

it('saves a classmate’s post while one student’s writes wait their turns', async () => {
    const [{ mia }, classmate] = [await seated(), await api.student()];
    let release = () => {};
    const write = beforeNextWrite(
        () => new Promise<void>((done) => (release = done))
    );
    const burst = times(30, () => mia.study('Tue 09:00', 60));
    await vi.waitFor(() => expect(write).toHaveBeenCalled());

    await classmate.study('Tue 09:00', 30);
    expect((await mia.call('listSessions')).items).toHaveLength(1);
    release();
    expect(await burst).toHaveLength(30);
});

it('scores a week of thousands of pauses to the minute, and keeps each pause', async () => {
    const mia = await api.student();
    const chopped = (index: number) => {
        const startedAt = api.at('Mon 08:00') + index * 10 * MINUTE_MS;
        const pauses = Array.from({ length: 200 }, (_, at) => {
            const from = startedAt + (at + 1) * 2000;
            return { from, to: from + 600 };
        });
        return {
            ...mia.session('Mon 08:00', 8),
            ...spanToIso({
                startedAt,
                endedAt: startedAt + 8 * MINUTE_MS,
                pauses,
            }),
        };
    };
    for (let index = 0; index < 40; index += 1)
        await mia.call('postSession', chopped(index));

    const week = { userId: mia.id, weekKey: (await mia.division()).weekKey };
    const { sessions } = await readWeek(api.database, week);
    expect(sessions.flatMap(({ pauses }) => pauses).length).toBeLessThan(4000);
    expect(await minutesOf(mia)).toEqual([240, 240]);
    const { items } = await mia.call('listSessions');
    expect(new Set(items.map(({ pauses }) => pauses.length))).toEqual(
        new Set([200])
    );
});
