import type { Interval, Sitting } from '@study-timer-friends/rules';

import type { AccountData } from '@/api/accountData';
import type { Write } from '@/api/queue/writes';
import { isTimerWrite } from '@/api/resources/timer/writes';
import type { Timer } from '@/stores/ledger';

type Restamp = (at: number) => number;

const restampPauses = (pauses: Interval[], restamp: Restamp) =>
    pauses.map(({ from, to }) => ({ from: restamp(from), to: restamp(to) }));

const restampSitting = ({ id, startedAt }: Sitting, restamp: Restamp) => ({
    id,
    startedAt: restamp(startedAt),
});

function restampTimer(timer: Timer, restamp: Restamp): Timer {
    return {
        ...timer,
        sitting: restampSitting(timer.sitting, restamp),
        startedAt: restamp(timer.startedAt),
        pauses: restampPauses(timer.pauses, restamp),
        pausedAt: timer.pausedAt && restamp(timer.pausedAt),
    };
}

function restampWrite(write: Write, restamp: Restamp): Write {
    // The times of added study are the user's own words.
    if (write.kind === 'session.post' && write.source === 'timed') {
        const { startedAt, endedAt, pauses } = write.span;
        return {
            ...write,
            sitting: write.sitting && restampSitting(write.sitting, restamp),
            span: {
                startedAt: restamp(startedAt),
                endedAt: restamp(endedAt),
                pauses: restampPauses(pauses, restamp),
            },
        };
    }
    if (write.kind === 'session.edit') {
        const { endedAt, pause } = write.changes;
        const times = {
            endedAt: endedAt && restamp(endedAt),
            pause: pause && restampPauses([pause], restamp)[0],
        };
        return { ...write, changes: { ...write.changes, ...times } };
    }
    if (!isTimerWrite(write)) return write;
    return {
        ...write,
        ...('timer' in write && { timer: restampTimer(write.timer, restamp) }),
        ...('at' in write && { at: restamp(write.at) }),
        ...('runningSince' in write && {
            runningSince: restamp(write.runningSince),
        }),
    };
}

/**
 * Puts right whatever a fast clock has stamped. Left in the future, a timer
 * would stand still, and the server would cut a session short.
 */
export function followClock({ clock, ledger }: AccountData) {
    clock.corrections.subscribe((correction) => {
        const { timer, ended, queue, correctedAt } = ledger.getState();
        // Another tab may have found the same fault first.
        if (!correction || correctedAt > correction.heardAt) return;
        const { since, aheadMs } = correction;
        // Stamps stay in order, however the fault's moment was misjudged.
        const restamp: Restamp = (at) =>
            at >= since ? at - aheadMs : Math.min(at, since - aheadMs);
        ledger.setState({
            correctedAt: clock.now(),
            timer: timer && restampTimer(timer, restamp),
            ended: ended && {
                ...ended,
                timer: restampTimer(ended.timer, restamp),
                at: restamp(ended.at),
                tappedAt: restamp(ended.tappedAt),
            },
            queue: queue.map((entry) => ({
                ...entry,
                write: restampWrite(entry.write, restamp),
            })),
        });
    });
}
