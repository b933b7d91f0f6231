import { PGlite } from '@electric-sql/pglite';
import {
    DAY_MS,
    kindFromName,
    MINUTE_MS,
    toIso,
} from '@study-timer-friends/rules';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { expect, it, onTestFinished } from 'vitest';

import { buildServer } from '@/server';

import { openDatabase } from './database';

const FIXTURES = fileURLToPath(new URL('../../fixtures', import.meta.url));

interface Expected {
    now: number;
    embeddedMajorVersion: number;
    replies: { token: string; path: string; body: object }[];
}

const WITHOUT_BLOCKER = [
    { nickname: 'blocked', rank: 1 },
    { nickname: 'member', rank: 2 },
];

/** Someone who was added now gets neither the name nor anyone's dot. */
const BEFORE_STAY = {
    items: [
        { name: 'Study squad', pending: true, memberCount: 3, studying: [] },
    ],
};

/** Where a later rule changes a reply on purpose, by release, reader and path. */
const CHANGED_SINCE: Record<string, object> = {
    '0.1.0 friend /squads': BEFORE_STAY,
    '0.2.0 friend /squads': BEFORE_STAY,
    // A block now takes each of the pair off the other's boards.
    '0.1.0 blocked /league/division': { rank: 1, items: WITHOUT_BLOCKER },
    '0.1.0 blocked /league/subjects/hsc-chemistry': {
        participants: 2,
        items: WITHOUT_BLOCKER,
        own: { minutes: 54, rank: 1 },
    },
};

/** Release 0.1.0 kept one date on each subject, which is now a paper. */
function addExamDates(
    me: { subjects: { id: string }[] },
    exams: { id: string; subjectId: string; date: string }[]
) {
    for (const subject of me.subjects) {
        const paper = exams.find(({ subjectId }) => subjectId === subject.id);
        // A device with an unsent change to the date names the paper by this id.
        if (paper)
            expect(paper.id).toBe('ef9f742c-46ef-3364-82a2-09f8676d0447');
        Object.assign(subject, { examDate: paper?.date ?? null });
    }
}

/** Today's server on that release's database, at the moment that it was saved. */
async function openRelease(release: string, changes = '') {
    const read = (...path: string[]) => readFileSync(join(...path), 'utf8');
    const expected: Expected = JSON.parse(
        read(FIXTURES, release, 'expected.json')
    );
    const dataDir = mkdtempSync(join(tmpdir(), 'study-timer-'));
    onTestFinished(() => rmSync(dataDir, { recursive: true }));

    const restored = await PGlite.create(join(dataDir, 'database'));
    await restored.exec(read(FIXTURES, release, 'database.sql'));
    await restored.exec(`set search_path = public; ${changes}`);
    await restored.close();
    // A PGlite on another major version could not open that release's folders.
    expect(Number(read(dataDir, 'database', 'PG_VERSION'))).toBe(
        expected.embeddedMajorVersion
    );

    const database = await openDatabase({ kind: 'embedded', dataDir });
    onTestFinished(() => database.close());
    const clock = { now: expected.now };
    const app = await buildServer({
        database,
        clock: () => clock.now,
        codeDelivery: { kind: 'fixed' },
    });
    onTestFinished(() => app.close());

    async function ask(token: string, url: string, payload?: object) {
        const headers = { authorization: `Bearer ${token}` };
        const method = payload ? 'POST' : 'GET';
        const { body } = await app.inject({ method, url, headers, payload });
        return body && JSON.parse(body);
    }
    return { expected, clock, ask };
}

it.each(readdirSync(FIXTURES))(
    'opens the database of release %s whole',
    async (release) => {
        const { expected, ask } = await openRelease(release);
        const get = (url: string, token: string) => ask(token, url);
        for (const { token, path, body } of expected.replies) {
            const { nickname } = await get('/me', token);
            const reply = await get(path, token);
            if (release === '0.1.0' && path === '/me')
                addExamDates(reply, (await get('/exams', token)).items);
            expect(reply, path).toMatchObject({
                ...body,
                ...CHANGED_SINCE[`${release} ${nickname} ${path}`],
            });
            if (path !== '/league/last-week') continue;
            const { items } = await get('/league/weeks', token);
            expect({ result: items[0] }).toMatchObject(body);
        }
    }
);

it('finishes the timers that release 0.2.0 left, for phones that have not updated', async () => {
    const { expected, clock, ask } = await openRelease('0.2.0-timers');
    const id = '00000000-0000-4000-8000-000000000001';
    const ago = (minutes: number) => toIso(expected.now - minutes * MINUTE_MS);
    function student(nickname: string) {
        const { token } = expected.replies.find(
            ({ body }) => 'nickname' in body && body.nickname === nickname
        )!;
        const session = {
            id,
            subjectId: 'hsc-chemistry',
            source: 'timed',
            startedAt: ago(120),
            endedAt: ago(0),
        };
        return {
            read: (url: string) => ask(token, url),
            post: (changes: object = {}) =>
                ask(token, '/sessions', { ...session, ...changes }),
        };
    }
    const pauses = [{ from: ago(120), to: ago(110) }];

    // Each of these was taken over, and its own record is still cut there.
    expect(await student('interim').post({ pauses })).toMatchObject({
        durationMin: 30,
        counted: true,
    });
    expect(await student('emptied').post({ pauses })).toMatchObject({
        durationMin: 15,
    });
    expect(await student('corrected').post()).toMatchObject({
        durationMin: 25,
        note: 'Edited',
    });
    const taker = { id: id.replace(/1$/, '2'), startedAt: ago(80) };
    expect(await student('interim').post(taker)).toMatchObject({
        durationMin: 80,
    });
    expect(await student('running').post()).toMatchObject({ durationMin: 120 });

    clock.now += 20 * MINUTE_MS;
    expect((await student('paused').read('/league/division')).minutes).toBe(
        110
    );
    expect(await student('paused').read(`/timer?id=${id}`)).toEqual({
        timer: null,
        endedAt: null,
    });
    // Its week was over before the upgrade, so the server leaves it to its device.
    expect(
        (await student('lastweek').read('/league/last-week')).result.minutes
    ).toBe(30);
});

it.each([
    [
        'paused',
        `update active_timers set paused_at = started_at + interval '15 minutes'`,
        { countableMin: 15 },
    ],
    [
        'taken over',
        `with taken as (delete from active_timers returning *)
        insert into sessions (user_id, id, subject_id, started_at, ended_at, pauses, paused_ms,
            duration_min, source, local_date, week_key, timezone, taken_over_at, interim_edits)
        select user_id, id, subject_id, started_at, started_at + interval '15 minutes', '[]', 0,
            15, 'timed', '2027-01-06', '2027-W01', 'Australia/Sydney', started_at + interval '15 minutes', '{}'
        from taken`,
        { durationMin: 15, counted: true },
    ],
])(
    'a timer that 0.1.0 left %s keeps that much, after its week',
    async (_, changes, kept) => {
        const { expected, clock, ask } = await openRelease('0.1.0', changes);
        const { token, body } = expected.replies.find(
            (reply) => 'timer' in reply.body && reply.body.timer
        )!;
        const { timer } = body as { timer: object };
        clock.now += 7 * DAY_MS;
        const session = {
            ...timer,
            source: 'timed',
            endedAt: toIso(expected.now),
            note: 'Own',
        };
        expect(await ask(token, '/sessions', session)).toMatchObject({
            ...kept,
            note: 'Own',
        });
    }
);

it('gives each paper of release 0.2.0 the kind that its device does, and serves its requests', async () => {
    const kinds = {
        'Written exam': 'final',
        Exam: 'final',
        'Paper 2': 'final',
        'Calculator-free': 'final',
        'Oral exam': 'final',
        HSC: 'final',
        Trial: 'trial',
        'Mock exam': 'trial',
        'Half-yearly': 'trial',
        'SAC 1': 'assessment',
        'Unit 3 SAC paper': 'assessment',
        IA2: 'assessment',
        Essay: 'assessment',
        中文: 'assessment',
    };
    const names = Object.keys(kinds);
    const { expected, ask } = await openRelease(
        '0.2.0',
        `insert into exams (user_id, id, subject_id, name, date)
        select user_id, gen_random_uuid(), subject_id, unnest(array['${names.join("','")}']), date from exams`
    );
    const { token } = expected.replies[0]!;
    const stored: { name: string; kind: string }[] = (
        await ask(token, '/exams')
    ).items;
    expect(
        Object.fromEntries(stored.map(({ name, kind }) => [name, kind]))
    ).toEqual(kinds);
    expect(names.map(kindFromName)).toEqual(Object.values(kinds));

    const [{ sessionId }] = (await ask(token, '/practice-papers')).items;
    const mark = { score: 80, outOf: 100 };
    await ask(token, `/sessions/${sessionId}/practice-paper`, { mark });
    expect((await ask(token, '/practice-papers')).items).toMatchObject([
        { sessionId, mark, name: null, date: '2027-01-06', minutes: 45 },
    ]);
});
