// Run once for each release: npm run fixture. It saves a small database, and
// what the API answered from it, in api/fixtures/VERSION. Every later release
// must open that database and give the same answers.
import { PGlite } from '@electric-sql/pglite';
import { DAY_MS, HOUR_MS, MINUTE_MS, toIso } from '@study-timer-friends/rules';
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';

import { type Database, openDatabase } from '@/db/database';
import { buildServer } from '@/server';

import { version } from '../package.json';
import { postgresProgram, startLocalPostgres } from '../testing/localPostgres';
import {
    CHEMISTRY,
    newTimer,
    signUp,
    type Student,
    timedSession,
} from '../testing/students';

const NOW = Date.parse('2027-01-06T18:00:00+11:00');
const TODAY = '2027-01-06';
const SCHOOL = {
    segment: 'highschool',
    schoolId: 'starter-nsw-james-ruse-agricultural-high-school',
    yearGroup: 12,
    subjectIds: [CHEMISTRY, 'hsc-english-advanced'],
    units: ['中文'],
};
const UNIVERSITY = {
    segment: 'university',
    universityId: 'unsw',
    units: ['Algebra'],
};

/** The marks, later tasks and deletions of an exam year. */
async function keepRecords({ ask }: Student) {
    const chemistry = () => ({ id: randomUUID(), subjectId: CHEMISTRY });
    await ask('POST /exams', {
        ...chemistry(),
        kind: 'trial',
        name: 'Trial',
        date: '2026-12-10',
        mark: { score: 62.5, outOf: 80 },
    });
    await ask('POST /practice-papers', {
        ...chemistry(),
        name: '2025 HSC',
        paper: 'Written exam',
        date: '2027-01-02',
        minutes: 170,
        mark: { score: 68, outOf: 100 },
    });
    await ask('POST /tasks', {
        ...chemistry(),
        title: 'Prac report',
        date: '2027-01-08',
    });
    const mistake = { ...chemistry(), title: 'Mistake', date: TODAY };
    await ask('POST /tasks', mistake);
    await ask(`DELETE /tasks/${mistake.id}`);
}

/** One sitting of two rounds, whose second is in another subject. */
async function studyInRounds({ ask }: Student) {
    const first = timedSession(CHEMISTRY, NOW - 2 * HOUR_MS, 25);
    const second = timedSession(
        'hsc-english-advanced',
        NOW - 90 * MINUTE_MS,
        4
    );
    const sitting = { id: first.id, startedAt: first.startedAt };
    await ask('POST /sessions', { ...first, sitting });
    await ask('POST /sessions', { ...second, sitting, round: 2 });
}

/** Uses every feature, and returns what each student can then read. */
async function actOut(url: string, setClock: (now: number) => void) {
    const join = (nickname: string, answers: object) =>
        signUp(
            url,
            { ...answers, nickname },
            { email: `${nickname}@example.com` }
        );

    setClock(NOW - 7 * DAY_MS);
    const admin = await join('organiser', SCHOOL);
    const member = await join('member', SCHOOL);
    const blocked = await join('blocked', SCHOOL);
    const students = [
        admin,
        member,
        blocked,
        await join('undergraduate', UNIVERSITY),
        await join('friend', { segment: 'friends' }),
    ];
    for (const now of [NOW - 7 * DAY_MS, NOW]) {
        setClock(now);
        for (const [at, { ask, subjectId }] of students.entries()) {
            await ask(
                'POST /sessions',
                timedSession(subjectId, now - 5 * HOUR_MS, 30 + 12 * at)
            );
        }
    }

    const task = {
        id: randomUUID(),
        title: 'Past paper',
        date: TODAY,
        subjectId: CHEMISTRY,
    };
    await admin.ask('POST /tasks', task);
    await admin.ask('PATCH /me', {
        theme: 'dark',
        dailyGoalMin: 180,
        lengthMin: 25,
        breakMin: 10,
    });
    await admin.ask('POST /exams', {
        id: randomUUID(),
        subjectId: CHEMISTRY,
        name: 'Written exam',
        date: '2027-10-20',
        startTime: '09:25',
        readingMin: 5,
        workingMin: 180,
    });
    const start = NOW - 3 * HOUR_MS;
    const paper = timedSession(CHEMISTRY, start, 60);
    await admin.ask('POST /sessions', {
        ...paper,
        pauses: [
            {
                from: toIso(start + 10 * MINUTE_MS),
                to: toIso(start + 25 * MINUTE_MS),
            },
        ],
        taskId: task.id,
        note: 'Titration ✨',
    });
    await admin.ask(`POST /sessions/${paper.id}/practice-paper`, {
        mark: { score: 71, outOf: 100 },
    });
    await admin.ask('POST /sessions', {
        ...timedSession(CHEMISTRY, NOW - DAY_MS, 60),
        source: 'added',
    });

    await keepRecords(admin);
    await studyInRounds(member);

    const squad = await admin.ask<{ id: string }>('POST /squads', {
        name: 'Library',
    });
    await member.ask('POST /squads/join', squad);
    await admin.ask(`POST /squads/${squad.id}/members`, { nickname: 'friend' });
    await member.ask(
        'POST /timer/start',
        newTimer(CHEMISTRY, NOW - 20 * MINUTE_MS)
    );
    await admin.ask('POST /cheers', { squadId: squad.id, toUserId: member.id });
    await admin.ask('POST /blocks', { userId: blocked.id });
    await admin.ask('POST /reports', { userId: blocked.id, reason: 'spam' });

    const replies = [];
    for (const { ask, token, subjectId, id } of students) {
        const paths = [
            '/me',
            '/sessions',
            '/timer',
            `/tasks?date=${TODAY}&include=later`,
            '/years/2027',
            '/exams',
            '/practice-papers',
            '/squads',
            '/blocks',
            '/league/division',
            '/league/last-week',
            '/league/weeks',
            '/league/universities',
            `/league/subjects/${subjectId}`,
            ...(id === admin.id ? [`/squads/${squad.id}`] : []),
        ];
        for (const path of paths)
            replies.push({ token, path, body: await ask(`GET ${path}`) });
    }
    return replies;
}

async function recordReplies(database: Database) {
    let now = NOW;
    const app = await buildServer({
        database,
        clock: () => now,
        codeDelivery: { kind: 'fixed' },
    });
    const url = await app.listen({ host: '127.0.0.1', port: 0 });
    return actOut(url, (to) => (now = to)).finally(() => app.close());
}

/** The server seeds the catalogue at each start, so only the rows in use are kept. */
async function trimCatalogue({ sql }: Database) {
    await sql.execute(`
        delete from subjects where id not in (select subject_id from user_subjects);
        delete from schools where not exists (select from users where school_id = schools.id);
        delete from universities where not exists (select from users where university_id = universities.id)`);
}

async function embeddedMajorVersion() {
    const client = await PGlite.create();
    const { rows } = await client.query<{ major: number }>(
        "select current_setting('server_version_num')::int / 10000 as major"
    );
    await client.close();
    return rows[0]!.major;
}

const postgres = await startLocalPostgres();
try {
    const database = await openDatabase({
        kind: 'postgres',
        url: postgres.url,
    });
    const replies = await recordReplies(database);
    await trimCatalogue(database);
    await database.close();
    const dump = execFileSync(
        postgresProgram('pg_dump'),
        ['--inserts', '--no-owner', '--no-privileges', postgres.url],
        { encoding: 'utf8' }
    );

    const folder = `api/fixtures/${version}`;
    mkdirSync(folder, { recursive: true });
    // Comments, and commands that only psql knows.
    writeFileSync(
        `${folder}/database.sql`,
        dump.replace(/^(--.*|\\\w+ .*)?\n/gm, '')
    );
    const expected = {
        now: NOW,
        embeddedMajorVersion: await embeddedMajorVersion(),
        replies,
    };
    writeFileSync(
        `${folder}/expected.json`,
        `${JSON.stringify(expected, null, 1)}\n`
    );
    console.log(`Wrote ${folder}.`);
} finally {
    await postgres.remove();
}
