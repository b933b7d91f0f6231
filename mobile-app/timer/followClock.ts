import {
    focusIntervals,
    type Interval,
    type Sitting,
    spanUntilLastPause,
    totalMs,
    withoutCarried,
} from '@study-timer-friends/rules';

import type { AccountData } from '@/api/accountData';
import type { Write } from '@/api/queue/writes';
import type { SessionPost } from '@/api/resources/sessions/writes';
import { progressOf } from '@/api/resources/timer/wire';
import { isTimerWrite } from '@/api/resources/timer/writes';
import type { Timer } from '@/stores/ledger';

type Restamp = (at: number) => number;

const restampPauses = (pauses: Interval[], restamp: Restamp) =>
    pauses.map(({ from, to }) => ({ from: restamp(from), to: restamp(to) }));

const restampStart = ({ id, startedAt }: Sitting, restamp: Restamp) => ({
    id,
    startedAt: restamp(startedAt),
});

/** How much shorter the last `ms` of that focus becomes. */
function lostFromLast(stretches: Interval[], ms: number, restamp: Restamp) {
    let lostMs = 0;
    for (const { from: began, to } of [...stretches].reverse()) {
        const from = Math.max(began, to - ms);
        lostMs += to - from - (restamp(to) - restamp(from));
        ms -= to - from;
    }
    return lostMs;
}

/** `posts` hold the earlier sessions that the same clock stamped. */
function restampTimer(
    timer: Timer,
    restamp: Restamp,
    posts: SessionPost[]
): Timer {
    const own = focusIntervals(spanUntilLastPause(timer));
    const earlier = posts
        .filter(
            ({ id, sitting }) =>
                sitting?.id === timer.sitting.id && id !== timer.id
        )
        .flatMap(({ span }) => focusIntervals(span))
        .filter(({ to }) => to <= timer.startedAt);
    const ownMs = totalMs(own);
    const lostFrom = (carriedMs: number) =>
        lostFromLast([...earlier, ...own], carriedMs + ownMs, restamp) -
        lostFromLast(own, ownMs, restamp);
    return {
        ...withoutCarried(
            timer,
            lostFrom(timer.carriedMs),
            lostFrom(timer.length?.carriedMs ?? 0)
        ),
        sitting: restampStart(timer.sitting, restamp),
        startedAt: restamp(timer.startedAt),
        pauses: restampPauses(timer.pauses, restamp),
        pausedAt: timer.pausedAt && restamp(timer.pausedAt),
    };
}

function restampWrite(
    write: Write,
    restamp: Restamp,
    posts: SessionPost[]
): Write {
    // The times of added study are the user's own words.
    if (write.kind === 'session.post' && write.source === 'timed') {
        const { startedAt, endedAt, pauses } = write.span;
        return {
            ...write,
            sitting: write.sitting && restampStart(write.sitting, restamp),
            closedAt: write.closedAt && restamp(write.closedAt),
            next: write.next && restampStart(write.next, restamp),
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
        ...('timer' in write && {
            timer: restampTimer(write.timer, restamp, posts),
        }),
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
        const posts = queue.flatMap(({ write }) =>
            write.kind === 'session.post' ? write : []
        );
        const restamped = timer && restampTimer(timer, restamp, posts);
        // Taps that wait would tell other devices of the progress that the wrong clock made.
        const withProgress = (write: Write) =>
            'progress' in write && write.id === restamped?.id
                ? { ...write, progress: progressOf(restamped) }
                : write;
        ledger.setState({
            correctedAt: clock.now(),
            timer: restamped,
            ended: ended && {
                ...ended,
                timer: restampTimer(ended.timer, restamp, posts),
                at: restamp(ended.at),
                tappedAt: restamp(ended.tappedAt),
            },
            queue: queue.map((entry) => ({
                ...entry,
                write: withProgress(restampWrite(entry.write, restamp, posts)),
            })),
        });
    });
}
