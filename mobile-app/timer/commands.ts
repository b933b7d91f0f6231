import {
    canDiscard,
    pauseStopwatch,
    resumeStopwatch,
    type SessionSource,
    shiftStopwatch,
    type Span,
    spanUntil,
    startStopwatch,
    stopStopwatch,
} from '@study-timer-friends/rules';

import type { WriteQueue } from '@/api/queue/writeQueue';
import {
    isTimerWrite,
    type SessionPost,
    type SubjectChoice,
    type TimerWrite,
    type Write,
} from '@/api/queue/writes';
import type { Clock } from '@/stores/clock';
import type { Ledger, LedgerStore, Timer } from '@/stores/ledger';

function pausesOf({ id, pauses, pausedAt }: Timer): TimerWrite[] {
    const past = pauses.flatMap(({ from, to }): TimerWrite[] => [
        { kind: 'timer.pause', id, at: from },
        { kind: 'timer.resume', id, at: to },
    ]);
    if (pausedAt === null) return past;
    return [...past, { kind: 'timer.pause', id, at: pausedAt }];
}

const startOf = ({ id, subjectId, startedAt }: Timer) => ({
    id,
    subjectId,
    startedAt,
});

function sessionOf(
    { id, subjectId, subjectName, taskId }: Timer,
    span: Span,
    source: SessionSource
): SessionPost {
    const subject = { subjectId, subjectName };
    return { kind: 'session.post', id, ...subject, taskId, span, source };
}

export type TimerControls = ReturnType<typeof createTimerControls>;

/** Each control is one write to the device, and never waits for the network. */
export function createTimerControls(
    ledger: LedgerStore,
    writeQueue: WriteQueue,
    clock: Clock,
    newId: () => string
) {
    const current = () => ledger.getState().timer;

    function commit(
        state: Partial<Ledger>,
        writes: Write[],
        droppingEventsOf?: string
    ) {
        const kept = ledger
            .getState()
            .queue.filter(
                ({ write }) =>
                    !(isTimerWrite(write) && write.id === droppingEventsOf)
            );
        const queue = [...kept, ...writes.map(writeQueue.wrap)];
        ledger.setState({ ...state, queue });
    }

    function togglePause(step: typeof pauseStopwatch) {
        const before = current();
        const timer = before && step(before, clock.now());
        if (!timer || timer === before) return;
        commit({ timer }, pausesOf(timer).slice(-1));
    }

    function save(spanOf: (timer: Timer) => Span, source: SessionSource) {
        const timer = current();
        if (!timer) return null;
        const session = sessionOf(timer, spanOf(timer), source);
        commit({ timer: null }, [session], timer.id);
        return session;
    }

    function abandon() {
        const id = current()?.id;
        if (!id) return;
        const writes: Write[] = [
            { kind: 'timer.discard', id, at: clock.now() },
            // A Take over that we have not heard of may have saved it.
            { kind: 'session.delete', id },
        ];
        commit({ timer: null }, writes, id);
    }

    // A start in the future was stamped by a fast clock that we have only now
    // learned of. Left there, the timer would stand at zero and lose her time.
    clock.store.subscribe(({ offsetMs }, before) => {
        const timer = current();
        if (!timer || offsetMs >= before.offsetMs) return;
        if (timer.startedAt <= clock.now()) return;
        const byMs = Math.max(
            offsetMs - before.offsetMs,
            before.lastServerTime - timer.startedAt
        );
        commit({ timer: shiftStopwatch(timer, byMs) }, []);
    });

    return {
        start(subject: SubjectChoice, task?: { id: string; title: string }) {
            if (current()) return;
            const timer: Timer = {
                id: newId(),
                ...subject,
                taskId: task?.id ?? null,
                taskTitle: task?.title ?? null,
                ...startStopwatch(clock.stampStart()),
            };
            commit({ timer, takenOver: null }, [
                { kind: 'timer.start', ...startOf(timer) },
            ]);
        },
        pause: () => togglePause(pauseStopwatch),
        resume: () => togglePause(resumeStopwatch),
        finish: () =>
            save((timer) => stopStopwatch(timer, clock.now()), 'timed'),
        /** Saves a forgotten timer, with the end time that she gives. */
        finishAsAdded: (endedAt: number) =>
            save((timer) => spanUntil(timer, endedAt), 'added'),
        /** Drops a forgotten timer during which she did not study. */
        abandon,
        /** Returns false once there is a minute to lose. */
        discard(): boolean {
            const timer = current();
            if (!timer || !canDiscard(timer, clock.now())) return false;
            abandon();
            return true;
        },
        /** Tells the server the whole timer again, or takes over with it. */
        announce(how: 'start' | 'takeOver') {
            const timer = current();
            if (!timer) return;
            const start = startOf(timer);
            const opening: TimerWrite =
                how === 'start'
                    ? { kind: 'timer.start', ...start }
                    : { kind: 'timer.takeOver', ...start, at: clock.now() };
            commit({}, [opening, ...pausesOf(timer)], timer.id);
        },
        /** Another device took over: our own record ends at that moment. */
        yieldAt(endedAt: number) {
            const timer = current();
            if (!timer) return;
            const { id, startedAt, subjectName } = timer;
            commit(
                { timer: null, takenOver: { id, startedAt, subjectName } },
                [sessionOf(timer, spanUntil(timer, endedAt), 'timed')],
                id
            );
        },
        dropEventsOf: (id: string) => commit({}, [], id),
        dismissTakenOver: () => ledger.setState({ takenOver: null }),
    };
}
