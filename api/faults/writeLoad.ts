import { MINUTE_MS, toIso } from '@study-timer-friends/rules';
import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished } from 'vitest';

import { COUNTABLE_MIN } from '../../testing/clock';
import { type Call, call, send } from '../../testing/requests';
import type { ServerProcess } from '../../testing/serverProcess';
import { enrol, type Student, timedSession } from '../../testing/students';

const STUDENTS = 30;
const RETRY_MS = 100;
/** Leaves room for the longest session, and a pause long enough to save it. */
const LATEST_START_MIN = COUNTABLE_MIN - 40;

/** What one phone believes that the server has saved. */
interface Ledger {
    student: Student;
    ids: string[];
    /** Each minute that a session covers. One covered twice counts once. */
    minutes: Set<number>;
}

/** Undefined when no reply came. */
async function statusOf(url: string, ...request: Call) {
    const reply = await send(url, ...request).catch(() => null);
    return reply?.status;
}

async function savedIds(url: string, { token }: Student) {
    const ids: string[] = [];
    for (let query = ''; ;) {
        const page = await call<{
            items: { id: string }[];
            nextCursor: string | null;
        }>(url, `GET /sessions?limit=500${query}`, token);
        ids.push(...page.items.map(({ id }) => id));
        if (!page.nextCursor) return ids;
        query = `&cursor=${page.nextCursor}`;
    }
}

async function expectLedgersHold(url: string, ledgers: Ledger[]) {
    let total = 0;
    for (const { student, ids, minutes } of ledgers) {
        const { token, subjectId } = student;
        expect((await savedIds(url, student)).sort()).toEqual(ids.toSorted());
        expect(await call(url, 'GET /league/division', token)).toMatchObject({
            minutes: minutes.size,
        });
        expect(
            await call(url, `GET /league/subjects/${subjectId}`, token)
        ).toMatchObject({ own: { minutes: minutes.size } });
        total += minutes.size;
    }
    const { token } = ledgers[0]!.student;
    expect(await call(url, 'GET /league/universities', token)).toMatchObject({
        items: [{ minutes: total, activeStudents: ledgers.length }],
    });
}

/**
 * Students who save sessions without a break, retrying each call as the app
 * does. Some are posted, some are left paused for the server to save, and some both.
 */
export async function startWriteLoad(
    server: ServerProcess,
    urls = [server.url]
) {
    const ledgers: Ledger[] = [];
    for (let at = 0; at < STUDENTS; at++) {
        const student = await enrol(server, `writer${at}`);
        ledgers.push({ student, ids: [], minutes: new Set() });
    }
    const origin = Date.now() - COUNTABLE_MIN * MINUTE_MS;
    const statuses = new Set<number>();
    let phase: 'writing' | 'finishing' | 'over' = 'writing';
    onTestFinished(() => void (phase = 'over'));

    // One asks for all, or their retries would slow the server that is starting.
    const recoveries = new Map<string, Promise<void>>();
    async function awaitRecovery(url: string) {
        do await sleep(RETRY_MS);
        while (
            phase !== 'over' &&
            (await statusOf(url, 'GET /health')) !== 200
        );
        recoveries.delete(url);
    }

    async function post({ token }: Student, path: string, body: object) {
        while (phase !== 'over') {
            const url = urls[randomInt(urls.length)]!;
            const status = await statusOf(url, `POST ${path}`, token, body);
            if (status) statuses.add(status);
            if (status === 200) return;
            if (!recoveries.has(url)) recoveries.set(url, awaitRecovery(url));
            await recoveries.get(url);
        }
    }

    async function save(student: Student, startedAt: number, length: number) {
        const session = timedSession(student.subjectId, startedAt, length);
        const leavePaused = (afterMin: number) =>
            post(student, '/timer/start', {
                ...session,
                deviceId: 'phone',
                pausedAt: toIso(startedAt + afterMin * MINUTE_MS),
            });
        const way = randomInt(4);
        if (way === 0) await leavePaused(length);
        else {
            if (way === 1) await leavePaused(length - 1);
            await post(student, '/sessions', session);
        }
        return session.id;
    }

    const writers = ledgers.map(async ({ student, ids, minutes }) => {
        do {
            const first = randomInt(LATEST_START_MIN);
            const length = randomInt(5, 10);
            ids.push(await save(student, origin + first * MINUTE_MS, length));
            for (let at = 0; at < length; at++) minutes.add(first + at);
        } while (phase === 'writing');
    });
    const acknowledged = () =>
        ledgers.reduce((sum, { ids }) => sum + ids.length, 0);

    return {
        /** Every HTTP status that a post has met. */
        statuses,
        /** Resolves once some more sessions have been acknowledged. */
        async progress() {
            const goal = acknowledged() + randomInt(20, 80);
            await expect
                .poll(acknowledged, { interval: 5 })
                .toBeGreaterThan(goal);
        },
        /** Stops, then checks that nothing is lost or doubled and each score is right. */
        async expectAllSaved() {
            phase = 'finishing';
            await Promise.all(writers);
            await expectLedgersHold(server.url, ledgers);
        },
    };
}
