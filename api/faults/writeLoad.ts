import { MINUTE_MS } from '@study-timer-friends/rules';
import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished } from 'vitest';

import { COUNTABLE_MIN } from '../../testing/clock';
import { type Call, call, send } from '../../testing/requests';
import type { ServerProcess } from '../../testing/serverProcess';
import { enrol, type Student, timedSession } from '../../testing/students';

const STUDENTS = 30;
const RETRY_MS = 100;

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

/** Students who post sessions without a break, retrying each as the app does. */
export async function startWriteLoad(server: ServerProcess) {
    const { url } = server;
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
    let recovery: Promise<void> | undefined;
    async function awaitRecovery() {
        do await sleep(RETRY_MS);
        while (
            phase !== 'over' &&
            (await statusOf(url, 'GET /health')) !== 200
        );
        recovery = undefined;
    }

    async function post({ token }: Student, session: object) {
        while (phase !== 'over') {
            const status = await statusOf(
                url,
                'POST /sessions',
                token,
                session
            );
            if (status) statuses.add(status);
            if (status === 200) return;
            await (recovery ??= awaitRecovery());
        }
    }

    const writers = ledgers.map(async ({ student, ids, minutes }) => {
        do {
            const first = randomInt(COUNTABLE_MIN - 10);
            const length = randomInt(5, 10);
            const session = timedSession(
                student.subjectId,
                origin + first * MINUTE_MS,
                length
            );
            await post(student, session);
            ids.push(session.id);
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
            await expectLedgersHold(url, ledgers);
        },
    };
}
