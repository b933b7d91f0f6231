import {
    cutSpan,
    MINUTE_MS,
    type Span,
    spanFocusMs,
    stopStopwatch,
    wholeMinutes,
} from '@study-timer-friends/rules';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { CHEMISTRY, PHYSICS, setUpRealServer } from '@/test/realServer';
import {
    type Network,
    type SimulatedPhone,
    simulatePhone,
} from '@/test/simulatedPhone';

const RUNS = Number(process.env.MODEL_RUNS ?? 100);
const TIMEOUT_MS = 15 * MINUTE_MS;

const server = setUpRealServer();

/** What she did, kept apart from the app: her timers' spans, by id. */
interface Diary {
    spans: Map<string, Span>;
    erased: Set<string>;
    /** Every moment at which she tapped Take over. */
    takeOvers: number[];
}

function finish(phone: SimulatedPhone, diary: Diary) {
    const { timer } = phone.ledger;
    if (!timer) return;
    const forgotten = phone.timer.isForgotten();
    const session = forgotten
        ? phone.timer.finishAsAdded(timer.startedAt + 60 * MINUTE_MS)
        : phone.timer.finish();
    if (wholeMinutes(spanFocusMs(session!.span)) > 0 || !forgotten)
        diary.spans.set(timer.id, session!.span);
    else erase(phone, diary, timer.id);
}

function erase(phone: SimulatedPhone, diary: Diary, id: string) {
    phone.account.writes.add({ kind: 'session.delete', id });
    diary.erased.add(id);
}

const ACTIONS = {
    /** The main button: whichever of Start, Take over and Finish is on offer. */
    press(phone: SimulatedPhone, diary: Diary) {
        if (!phone.ledger.timer) return phone.timer.start(CHEMISTRY);
        if (!phone.account.status.getState().elsewhere)
            return finish(phone, diary);
        phone.timer.takeOver();
        diary.takeOvers.push(server.now);
    },
    finish,
    togglePause({ ledger, timer }: SimulatedPhone) {
        if (ledger.timer?.pausedAt === null) timer.pause();
        else timer.resume();
    },
    discard(phone: SimulatedPhone, diary: Diary) {
        const id = phone.ledger.timer?.id;
        if (id && phone.timer.discard()) diary.erased.add(id);
    },
    changeSubject(phone: SimulatedPhone) {
        const [latest] = phone.shown();
        const changes = { subject: PHYSICS };
        if (latest)
            phone.account.writes.add({
                kind: 'session.edit',
                id: latest.id,
                changes,
            });
    },
    deleteLatest(phone: SimulatedPhone, diary: Diary) {
        const [latest] = phone.shown();
        if (latest) erase(phone, diary, latest.id);
    },
    relaunch: (phone: SimulatedPhone) => phone.launch(),
    async foreground(phone: SimulatedPhone) {
        await phone.sync();
        await phone.refetch();
    },
};

const weighted = <T>(weights: [T, number][]) =>
    fc.oneof(
        ...weights.map(([value, weight]) => ({
            arbitrary: fc.constant(value),
            weight,
        }))
    );

const step = fc.record({
    device: fc.constantFrom(0, 1),
    action: weighted<keyof typeof ACTIONS>([
        ['press', 10],
        ['togglePause', 4],
        ['relaunch', 2],
        ['foreground', 2],
        ['finish', 1],
        ['discard', 1],
        ['changeSubject', 1],
        ['deleteLatest', 1],
    ]),
    network: weighted<Network>([
        ['online', 8],
        ['offline', 3],
        ['losing replies', 3],
        ['sign-in page', 1],
        ['overloaded', 1],
    ]),
    minutesBefore: weighted([
        [0.2, 5],
        [7.5, 10],
        [31, 8],
        [370, 1],
    ]),
    /** Killed this many calls and writes into what follows. */
    killedAfter: fc.nat(6),
    killed: weighted([
        [false, 4],
        [true, 1],
    ]),
});

type Step = typeof step extends fc.Arbitrary<infer T> ? T : never;

async function play(
    steps: Step[],
    seen: { takeOvers: number; sessions: number }
) {
    server.nextWeek();
    const student = await server.student();
    const phones = [
        await simulatePhone(server, student),
        await simulatePhone(server, student),
    ];
    const diary: Diary = { spans: new Map(), erased: new Set(), takeOvers: [] };
    const finishedOn = new Map<string, SimulatedPhone>();

    /** Runs a move, and notes a timer that the app ended by itself. */
    async function watching(phone: SimulatedPhone, move: () => unknown) {
        const before = phone.ledger.timer;
        await move();
        await phone.settled();
        if (phone.dead) await phone.launch();
        if (!before || phone.ledger.timer?.id === before.id) return;
        finishedOn.set(before.id, phone);
        if (!diary.spans.has(before.id))
            diary.spans.set(before.id, stopStopwatch(before, server.now));
    }

    for (const {
        device,
        action,
        network,
        minutesBefore,
        killed,
        killedAfter,
    } of steps) {
        const phone = phones[device]!;
        server.pass(minutesBefore);
        phone.network = network;
        await watching(phone, () => {
            const moved = ACTIONS[action](phone, diary);
            if (killed) phone.dieAfter(killedAfter);
            return moved;
        });
        const shown = phone.shown().map(({ id }) => id);
        expect(new Set(shown).size).toBe(shown.length);
        for (const [id, owner] of finishedOn) {
            if (owner === phone && !diary.erased.has(id))
                expect(shown).toContain(id);
        }
    }

    for (const phone of phones) {
        phone.network = 'online';
        await watching(phone, phone.sync);
        await watching(phone, () => finish(phone, diary));
    }
    for (const phone of phones) await phone.refetch();

    const saved: { id: string; durationMin: number }[] =
        await student.sessions();
    const kept = [...diary.spans.keys()].filter((id) => !diary.erased.has(id));
    expect(saved.map(({ id }) => id).sort()).toEqual(kept.sort());
    for (const { id, durationMin } of saved) {
        const span = diary.spans.get(id)!;
        const ends = [
            span.endedAt,
            ...diary.takeOvers.filter((at) => at >= span.startedAt),
        ];
        expect(
            ends.map((at) => wholeMinutes(spanFocusMs(cutSpan(span, at))))
        ).toContain(durationMin);
    }
    const { minutes, points } = await student.division();
    for (const phone of phones) {
        expect(phone.ledger).toMatchObject({ timer: null, queue: [] });
        expect(phone.score()).toMatchObject({ minutes, points });
        await phone.kill();
    }
    expect((await student.ask('/timer')).timer).toBeNull();
    seen.takeOvers += diary.takeOvers.length;
    seen.sessions += saved.length;
}

test(
    'no run of taps, kills and bad networks on two devices loses or doubles a session',
    async () => {
        const seen = { takeOvers: 0, sessions: 0 };
        await fc.assert(
            fc.asyncProperty(
                fc.array(step, { minLength: 6, maxLength: 14 }),
                (steps) => play(steps, seen)
            ),
            { seed: 2027, numRuns: RUNS }
        );
        // Guards against a generator that no longer reaches the hard cases.
        expect(seen.takeOvers).toBeGreaterThan(RUNS / 10);
        expect(seen.sessions).toBeGreaterThan(RUNS);
    },
    TIMEOUT_MS
);
