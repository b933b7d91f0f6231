import {
    carryOn,
    hasExpired,
    isUnattended,
    pauseStopwatch,
    resumeTimer,
    takeBreak,
} from '@study-timer-friends/rules';

import type { AccountData } from '@/api/accountData';
import type { Write } from '@/api/queue/writes';
import type { Ended, SubjectChoice, Timer } from '@/stores/ledger';
import type { StoppingTap } from '@/stores/status';

import { commit } from './commit';
import { discardIfEmpty, finishAsAdded, finishAt, settle } from './endings';
import { switchSubject } from './joins';
import { canCarryOn, planToKeepGoing } from './keepGoing';
import {
    elsewhere,
    finishElsewhere,
    forgetElsewhere,
    insist,
    keepWhole,
} from './otherDevice';
import { lastTapOf, startOf, takeOverWith } from './records';
import { timerFor, type Topic } from './topics';

/**
 * All that can be done with the timer, from a screen or from anywhere else.
 * Each command is one write to the device, and never waits for the network.
 */
export function createTimerCommands(account: AccountData) {
    const { ledger, status, preferences, clock } = account;

    /** The timer as the clock says it stands, whether or not anything ticked. */
    function current() {
        settle(account);
        return ledger.getState().timer;
    }

    /** It ran past its limit with the app away, so its end is not known. */
    function isForgotten(): boolean {
        const { timer } = ledger.getState();
        // A wrong clock that has since been put right must not cost the points.
        const seenAt = Math.min(status.getState().reopenedAt, clock.now());
        return timer !== null && hasExpired(timer, seenAt);
    }

    /** Null if there is none, or a forgotten one needs its answer first. */
    function usable() {
        const timer = current();
        return isForgotten() ? null : timer;
    }

    function rememberSubject({ subjectId }: SubjectChoice) {
        if (preferences.getState().subjectId !== subjectId)
            preferences.setState({ subjectId });
    }

    function begin(timer: Timer, writes: Write[] = [startOf(timer)]) {
        commit(account, { timer, takenOver: null, ended: null }, writes);
        status.setState({ minimisedSittingId: null, heldTap: null });
        rememberSubject(timer);
    }

    function tap(step: (timer: Timer) => Timer) {
        const before = usable();
        const timer = before && step(before);
        if (timer && timer !== before)
            commit(account, { timer }, [lastTapOf(timer)]);
        settle(account, clock.now());
    }

    function carryOnFrom(theirs: Timer) {
        const at = clock.stampStart();
        const timer = carryOn(theirs, account.newId(), at);
        begin(timer, [takeOverWith(timer, at)]);
        forgetElsewhere(account);
    }

    function stopAt(stopping: StoppingTap, at: number) {
        const timer = usable();
        if (!timer) {
            const theirs = !current() && elsewhere(account);
            if (!theirs) return;
            return stopping.kind === 'takeOver'
                ? carryOnFrom(theirs)
                : finishElsewhere(account, theirs, at);
        }
        switch (stopping.kind) {
            case 'finish':
                return finishAt(account, timer, at);
            case 'pause':
                return tap(() => pauseStopwatch(timer, at));
            case 'break':
                return tap(() => takeBreak(timer, at));
            case 'switch':
                switchSubject(account, timer, stopping.subject, at);
                return rememberSubject(stopping.subject);
        }
    }

    /** Returns false if it did nothing, or asks first when the user stopped. */
    function stop(stopping: StoppingTap, at: number, timer = usable()) {
        if (!timer) return false;
        const mustAsk = isUnattended(timer, at);
        if (mustAsk) status.setState({ heldTap: stopping });
        else stopAt(stopping, at);
        return !mustAsk;
    }

    /** Answers the question that a tap raised: with a time, or else "Just now". */
    function answer(stoppedAt?: number) {
        const { heldTap } = status.getState();
        if (!heldTap) return;
        status.setState({ heldTap: null });
        if (heldTap.kind === 'switch' && stoppedAt) {
            stopAt({ kind: 'pause' }, stoppedAt);
            if (!current()) return;
        }
        // What stopped hours ago is not there to be taken over.
        const isOver = heldTap.kind === 'takeOver' && stoppedAt;
        stopAt(isOver ? { kind: 'finish' } : heldTap, stoppedAt ?? clock.now());
    }

    // The hours that raised the question may have been a wrong clock's.
    clock.corrections.subscribe(() => {
        const { timer } = ledger.getState();
        if (timer && !isUnattended(timer, clock.now())) answer();
    });

    function keepGoing() {
        const { ended } = ledger.getState();
        if (!ended || current()) return;
        const { timer, writes } = planToKeepGoing(account, ended);
        begin(timer, writes);
    }

    /** Returns false once there is a minute to lose. */
    function discard(): boolean {
        const timer = current();
        return timer !== null && discardIfEmpty(account, timer);
    }

    const finish = (at = clock.now()) => stop({ kind: 'finish' }, at);

    return {
        isForgotten,
        elsewhere: () => elsewhere(account),

        /** Returns false when this device has a timer already. */
        start(topic: Topic) {
            if (current()) return false;
            begin(timerFor(topic, account.newId(), clock.stampStart()));
            return true;
        },
        /** In these four, `at` is when a button was pressed. */
        pause: (at = clock.now()) => stop({ kind: 'pause' }, at),
        takeBreak: (at = clock.now()) => stop({ kind: 'break' }, at),
        finish,
        /** After a break it starts the next round, and after a long pause a new sitting. */
        resume(at = clock.now()) {
            tap((timer) => resumeTimer(timer, at));
            if (ledger.getState().ended?.by === 'pause') keepGoing();
        },
        switchSubject(subject: SubjectChoice) {
            if (current()?.subjectId !== subject.subjectId)
                stop({ kind: 'switch', subject }, clock.now());
        },
        discard,
        keepGoing,
        /** The timer that ended no longer says where its sitting stands. */
        noteCorrected(sittingId: string) {
            const { ended } = ledger.getState();
            if (ended?.timer.sitting.id === sittingId)
                ledger.setState({ ended: { ...ended, wasCorrected: true } });
        },
        canCarryOn: (ended: Ended) => canCarryOn(account, ended),

        answer,
        /** For the Lock Screen, which cannot ask. The summary will. */
        answerLater(pressedAt: number) {
            const timer = usable();
            if (!timer || !status.getState().heldTap) return;
            ledger.setState({ timer: { ...timer, mayHaveRunOn: true } });
            answer(pressedAt);
        },
        withdrawTap: () => status.setState({ heldTap: null }),
        /** These two answer "When did you stop?" for a forgotten timer. */
        finishAsAdded(endedAt: number) {
            const timer = current();
            if (timer) finishAsAdded(account, timer, endedAt);
        },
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

        /** Carries on the other device's sitting or, if this one has its own, ends that. */
        takeOver() {
            const [ours, theirs] = [current(), elsewhere(account)];
            if (ours && theirs) insist(account, ours);
            else stop({ kind: 'takeOver' }, clock.now(), theirs);
        },
        finishElsewhere: () =>
            !current() &&
            stop({ kind: 'finish' }, clock.now(), elsewhere(account)),
        /** Ends this timer in favour of the other device's, losing no minute. */
        keepOther: () => discard() || finish(),
        keepWhole() {
            const { takenOver } = ledger.getState();
            if (takenOver) keepWhole(account, takenOver);
        },
        dismissTakenOver: () => ledger.setState({ takenOver: null }),

        settle: () => settle(account),
        noteReopened() {
            status.setState({ reopenedAt: clock.now() });
            settle(account);
        },
        hide: () =>
            status.setState({
                minimisedSittingId: current()?.sitting.id ?? null,
            }),
        show: () => status.setState({ minimisedSittingId: null }),
        dismissSummary: () => ledger.setState({ ended: null }),
    };
}
