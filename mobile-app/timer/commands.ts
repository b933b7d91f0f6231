import {
    hasExpired,
    MINUTE_MS,
    pauseStopwatch,
    resumeStopwatch,
    spanUntil,
    stopStopwatch,
} from '@study-timer-friends/rules';

import type { AccountData } from '@/api/accountData';
import type { SubjectChoice } from '@/stores/ledger';

import { commit } from './commit';
import { discardIfEmpty, endIfLapsed, saveByHand } from './endings';
import { openingOf, pausesOf, takeOverWith } from './records';
import { switchSubject } from './switchSubject';
import { sequelTo, timerFor, type Topic } from './topics';

// A Finish undone this soon was a slip, and the user never stopped studying.
const SLIP_MS = MINUTE_MS;

/**
 * All that can be done with the timer, from a screen or from anywhere else.
 * Each command is one write to the device, and never waits for the network.
 */
export function createTimerCommands(account: AccountData) {
    const { ledger, status, preferences, clock } = account;

    /** The timer as the clock says it stands, whether or not anything ticked. */
    function current() {
        endIfLapsed(account);
        return ledger.getState().timer;
    }

    /** It ran past its limit with the app away, so its end is not known. */
    function isForgotten(): boolean {
        const { timer } = ledger.getState();
        // A wrong clock that has since been put right must not cost the points.
        const seenAt = Math.min(status.getState().reopenedAt, clock.now());
        return timer?.pausedAt === null && hasExpired(timer, seenAt);
    }

    /** The user's timer on another device, for as long as that can still be live. */
    function elsewhere() {
        const other = status.getState().elsewhere;
        return other && clock.now() < other.liveUntil ? other : null;
    }

    function rememberSubject({ subjectId }: SubjectChoice) {
        if (preferences.getState().subjectId !== subjectId)
            preferences.setState({ subjectId });
    }

    function begin(topic: Topic, takingOver: boolean, at = clock.stampStart()) {
        if (current()) return false;
        const timer = timerFor(topic, account.newId(), at);
        commit(account, { timer, takenOver: null, lapsed: null }, [
            takingOver
                ? takeOverWith(timer, timer.startedAt)
                : { kind: 'timer.start', ...openingOf(timer) },
        ]);
        status.setState({
            minimisedTimerId: null,
            justFinished: null,
            ...(takingOver && { elsewhere: null }),
        });
        rememberSubject(topic);
        return true;
    }

    function togglePause(step: typeof pauseStopwatch, at: number) {
        const before = current();
        if (!before || isForgotten()) return;
        const timer = step(before, at);
        if (timer === before) return;
        commit(account, { timer }, pausesOf(timer).slice(-1));
    }

    /** Null when there is no timer, or a forgotten one needs the user's answer. */
    function finish(at = clock.now()) {
        const timer = current();
        if (!timer || isForgotten()) return null;
        const span = stopStopwatch(timer, at);
        return saveByHand(account, timer, span, 'timed');
    }

    /** Returns false once there is a minute to lose. */
    function discard(): boolean {
        const timer = current();
        return timer !== null && discardIfEmpty(account, timer);
    }

    return {
        isForgotten,
        elsewhere,
        /** Returns false when this device has a timer already. */
        start: (topic: Topic) => begin(topic, false),
        /** Starts here and ends the user's timer on the other device, in one step. */
        startInstead: (topic: Topic) => begin(topic, true),
        /** Here and in `resume` and `finish`, `at` is when a button was pressed. */
        pause(at = clock.now()) {
            togglePause(pauseStopwatch, at);
            // Past its sixth hour, there is no time left to pause in.
            endIfLapsed(account);
        },
        /** After a long pause this is a new session, on the same subject and task. */
        resume(at = clock.now()) {
            togglePause(resumeStopwatch, at);
            const { lapsed } = ledger.getState();
            if (lapsed) begin(sequelTo(lapsed, at), false);
        },
        switchSubject(subject: SubjectChoice) {
            const timer = current();
            if (
                !timer ||
                isForgotten() ||
                timer.subjectId === subject.subjectId
            )
                return;
            switchSubject(account, timer, subject);
            rememberSubject(subject);
        },
        finish,
        discard,
        /** From a summary: a new session that takes up where that one ended. */
        keepGoing(changes: Partial<Topic> = {}) {
            const { lapsed } = ledger.getState();
            const finished = status.getState().justFinished;
            const now = clock.stampStart();
            const ended =
                finished ?? (lapsed && { timer: lapsed, endedAt: now });
            if (!ended) return;
            const { timer, endedAt } = ended;
            const slipped = timer.pausedAt === null && now - endedAt < SLIP_MS;
            begin(
                { ...sequelTo(timer, endedAt), ...changes },
                false,
                slipped ? endedAt : now
            );
        },
        /** Answers "When did you stop?" with an end time. */
        finishAsAdded(endedAt: number) {
            const timer = current();
            return (
                timer &&
                saveByHand(account, timer, spanUntil(timer, endedAt), 'added')
            );
        },
        /** Answers "When did you stop?" with "I didn’t study". */
        abandon() {
            const timer = current();
            if (!timer) return;
            const { id, startedAt, subjectName } = timer;
            const write = { id, startedAt, subjectName, at: clock.now() };
            commit(
                account,
                { timer: null },
                [{ kind: 'timer.abandon', ...write }],
                id
            );
        },
        /** Ends the user's timer on the other device, and carries on with this one. */
        takeOver() {
            const timer = current();
            if (!timer) return;
            status.setState({ elsewhere: null });
            const writes = [
                takeOverWith(timer, clock.now()),
                ...pausesOf(timer),
            ];
            commit(account, {}, writes, timer.id);
        },
        /** Ends this timer in favour of the other device's, losing no minute. */
        keepOther: () => (discard() ? null : finish()),
        /** Applies whatever the passing of time has decided. */
        settle: () => endIfLapsed(account),
        noteReopened() {
            status.setState({ reopenedAt: clock.now() });
            endIfLapsed(account);
        },
        hide: () =>
            status.setState({ minimisedTimerId: current()?.id ?? null }),
        show: () => status.setState({ minimisedTimerId: null }),
        dismissSummary() {
            status.setState({ justFinished: null });
            if (ledger.getState().lapsed) ledger.setState({ lapsed: null });
        },
        dismissTakenOver: () => ledger.setState({ takenOver: null }),
    };
}
