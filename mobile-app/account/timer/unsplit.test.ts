import {
    addDays,
    focusLength,
    LIMITS,
    MINUTE_MS,
    pointsFor,
    SECOND_MS,
    wholeMinutes,
} from '@study-timer-friends/rules';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { type QueuedWrite, recordsOf } from '@/api/queue/writes';
import { findSitting } from '@/api/resources/sessions/joined';
import type { Session } from '@/api/types';
import { CHEMISTRY, PHYSICS, setUpRealServer } from '@/test/realServer';
import { type SimulatedPhone, simulatePhone } from '@/test/simulatedPhone';

// The rule that sittings exist for, over switches, slips, pauses, devices and orders of arrival.

const RUNS = Number(process.env.MODEL_RUNS ?? 100) / 2;
const server = setUpRealServer();

const step = fc.record({
    action: fc.constantFrom(
        'switch',
        'slip',
        'keepGoing',
        'togglePause',
        'handOver',
        'relaunch'
    ),
    seconds: fc.oneof(
        fc.integer({ min: 1, max: 90 }),
        fc.integer({ min: 90, max: 1200 })
    ),
    online: fc.boolean(),
});

const sitting = fc.record({
    steps: fc.array(step, { minLength: 2, maxLength: 10 }),
    /** On a Tuesday, or over Tuesday's or Sunday's midnight. */
    start: fc.constantFrom(
        ['16:00', 0] as const,
        ['23:40', 0] as const,
        ['23:40', 5] as const
    ),
    arrival: fc.array(fc.nat(), { minLength: 30, maxLength: 30 }),
});

type Plan = typeof sitting extends fc.Arbitrary<infer T> ? T : never;

/** Sends what waits in another order than it was made. A record's own writes keep theirs. */
function shuffleQueue({ account, ledger }: SimulatedPhone, ranks: number[]) {
    const records = [
        ...new Set(ledger.queue.map(({ write }) => recordsOf(write)[0])),
    ];
    const rankOf = ({ write }: QueuedWrite) =>
        ranks[records.indexOf(recordsOf(write)[0])]!;
    account.ledger.setState({
        queue: [...ledger.queue].sort((a, b) => rankOf(a) - rankOf(b)),
    });
}

async function play({ steps, start: [time, day], arrival }: Plan) {
    server.nextWeek();
    server.goTo(time, day);
    const student = await server.student();
    let [inHand, other] = [
        await simulatePhone(server, student),
        await simulatePhone(server, student),
    ];
    const date = addDays(server.date, day);
    inHand.timer.start({ ...CHEMISTRY, length: focusLength(50) });

    // The same study on one plain stopwatch.
    let unsplitMs = 0;
    let isPaused = false;
    function pass(ms: number) {
        server.now += ms;
        if (!isPaused) unsplitMs += ms;
    }

    for (const { action, seconds, online } of steps) {
        // A pause that reached 30 minutes would end the sitting.
        pass(
            !isPaused ? seconds * SECOND_MS : Math.min(seconds, 120) * SECOND_MS
        );
        inHand.network = online ? 'online' : 'offline';
        const { timer } = inHand;
        if (action === 'switch') {
            timer.switchSubject(
                inHand.ledger.timer!.subjectId === PHYSICS.subjectId
                    ? CHEMISTRY
                    : PHYSICS
            );
        } else if (action === 'slip' || action === 'keepGoing') {
            timer.finish();
            await inHand.settled();
            if (action === 'keepGoing') isPaused = true;
            pass(action === 'slip' ? 7 * SECOND_MS : 3 * MINUTE_MS);
            timer.keepGoing();
            isPaused = false;
        } else if (action === 'togglePause') {
            if (!isPaused) timer.pause();
            else timer.resume();
            isPaused = !isPaused;
        } else if (action === 'handOver') {
            for (const phone of [inHand, other, inHand, other])
                await phone.reconnect();
            [inHand, other] = [other, inHand];
            inHand.network = other.network = online ? 'online' : 'offline';
            inHand.timer.takeOver();
        } else {
            await inHand.launch();
        }
        await inHand.settled();
    }
    // Any sitting that begins on Sunday night runs past midnight.
    if (isPaused) inHand.timer.resume();
    isPaused = false;
    pass(day === 0 ? 47 * SECOND_MS : 21 * MINUTE_MS);
    inHand.network = 'offline';
    inHand.timer.finish();
    await inHand.settled();

    const phones = arrival[0]! % 2 ? [inHand, other] : [other, inHand];
    for (const phone of phones) shuffleQueue(phone, arrival);
    for (const phone of [...phones, ...phones]) await phone.reconnect();

    const minutes = wholeMinutes(unsplitMs);
    const countedMin = minutes < LIMITS.minCountedMin ? 0 : minutes;
    const sessions: Session[] = await student.sessions();
    expect(new Set(sessions.map(({ localDate }) => localDate))).toEqual(
        new Set([date])
    );
    expect(
        sessions.reduce((sum, { durationMin }) => sum + durationMin, 0)
    ).toBe(minutes);
    const week =
        day === 0
            ? await student.division()
            : (await student.ask('/league/last-week')).result;
    expect(week).toMatchObject({
        minutes: countedMin,
        points: pointsFor(countedMin),
    });
    for (const phone of phones) {
        expect(phone.ledger).toMatchObject({ timer: null, queue: [] });
        expect([phone.today(date), phone.score().minutes]).toEqual([
            minutes,
            countedMin,
        ]);
        expect(findSitting(phone.shown(), sessions[0]!.id)?.durationMin).toBe(
            minutes
        );
        await phone.kill();
    }
    return sessions.length;
}

test(
    'however a sitting is split, its minutes and points equal those of the same study unsplit',
    async () => {
        let sessions = 0;
        await fc.assert(
            fc.asyncProperty(
                sitting,
                async (plan) => void (sessions += await play(plan))
            ),
            { seed: 2027, numRuns: RUNS }
        );
        // Guards against a generator that no longer splits anything.
        expect(sessions).toBeGreaterThan(2 * RUNS);
    },
    15 * MINUTE_MS
);
