import {
    canDiscard,
    hasExpired,
    localDate,
    pauseStopwatch,
    resumeStopwatch,
    type SessionSource,
    type Span,
    spanUntil,
    startStopwatch,
    stopStopwatch,
} from '@study-timer-friends/rules';

import type { AccountData } from '@/api/accountData';
import type { Write } from '@/api/queue/writes';
import { zoneOf } from '@/api/resources/profile/store';
import type { SubjectChoice, Timer } from '@/stores/ledger';

import { commit } from './commit';
import { openingOf, pausesOf, sessionOf } from './records';

/**
 * All that can be done with the timer, from a screen or from anywhere else.
 * Each command is one write to the device, and never waits for the network.
 */
export function createTimerCommands(account: AccountData) {
    const { ledger, status, preferences, profile, clock } = account;
    const current = () => ledger.getState().timer;

    /** It outlived its limit with the app away, so its end is not known. */
    function isForgotten(): boolean {
        const timer = current();
        // A wrong clock that has since been put right must not cost the points.
        const seenAt = Math.min(status.getState().reopenedAt, clock.now());
        return timer !== null && hasExpired(timer, seenAt);
    }

    function togglePause(step: typeof pauseStopwatch) {
        const before = current();
        if (!before || isForgotten()) return;
        const timer = step(before, clock.now());
        if (timer === before) return;
        commit(account, { timer }, pausesOf(timer).slice(-1));
    }

    function save(spanOf: (timer: Timer) => Span, source: SessionSource) {
        const timer = current();
        if (!timer) return null;
        const session = sessionOf(timer, spanOf(timer), source);
        commit(account, { timer: null }, [session], timer.id);
        const date = localDate(timer.startedAt, zoneOf(profile.getState()));
        status.setState({ justFinished: { id: timer.id, localDate: date } });
        return session;
    }

    /** Null when there is no timer, or a forgotten one needs her answer. */
    function finish() {
        if (isForgotten()) return null;
        return save((timer) => stopStopwatch(timer, clock.now()), 'timed');
    }

    function abandon() {
        const id = current()?.id;
        if (!id) return;
        const writes: Write[] = [
            { kind: 'timer.discard', id, at: clock.now() },
            // A Take over that we have not heard of may have saved it.
            { kind: 'session.delete', id },
        ];
        commit(account, { timer: null }, writes, id);
    }

    /** Returns false once there is a minute to lose. */
    function discard(): boolean {
        const timer = current();
        if (!timer || !canDiscard(timer, clock.now())) return false;
        abandon();
        return true;
    }

    return {
        isForgotten,
        /** Returns false when this device has a timer already. */
        start(subject: SubjectChoice, task?: { id: string; title: string }) {
            if (current()) return false;
            const timer: Timer = {
                id: account.newId(),
                ...subject,
                taskId: task?.id ?? null,
                taskTitle: task?.title ?? null,
                ...startStopwatch(clock.stampStart()),
            };
            commit(account, { timer, takenOver: null }, [
                { kind: 'timer.start', ...openingOf(timer) },
            ]);
            status.setState({ minimisedTimerId: null });
            if (preferences.getState().subjectId !== subject.subjectId) {
                preferences.setState({ subjectId: subject.subjectId });
            }
            return true;
        },
        pause: () => togglePause(pauseStopwatch),
        resume: () => togglePause(resumeStopwatch),
        finish,
        discard,
        /** Saves a forgotten timer, with the end time that she gives. */
        finishAsAdded: (endedAt: number) =>
            save((timer) => spanUntil(timer, endedAt), 'added'),
        /** Drops a forgotten timer during which she did not study. */
        abandon,
        /** Ends her timer on the other device, and carries on with this one. */
        takeOver() {
            const timer = current();
            if (!timer) return;
            status.setState({ elsewhere: null });
            const opening = { ...openingOf(timer), at: clock.now() };
            const writes: Write[] = [
                { kind: 'timer.takeOver', ...opening },
                ...pausesOf(timer),
            ];
            commit(account, {}, writes, timer.id);
        },
        /** Ends this timer in favour of the other device's, losing no minute. */
        keepOther: () => (discard() ? null : finish()),
        noteReopened: () => status.setState({ reopenedAt: clock.now() }),
        hide: () =>
            status.setState({ minimisedTimerId: current()?.id ?? null }),
        show: () => status.setState({ minimisedTimerId: null }),
        dismissSummary: () => status.setState({ justFinished: null }),
        dismissTakenOver: () => ledger.setState({ takenOver: null }),
    };
}
