import {
    canDiscard,
    canPause,
    focusMs,
    hasExpired,
    HOUR_MS,
    LIMITS,
    localDate,
    localTime,
    pointsFor,
    spanUntil,
    wholeMinutes,
} from '@study-timer-friends/rules';
import { useStore } from 'zustand';

import { useAccount } from '@/account/AccountContext';
import type { SessionPost } from '@/api/queue/writes';
import {
    useSubjectLookup,
    useToday,
    useZone,
} from '@/api/resources/profile/queries';
import { useWeekOf } from '@/api/resources/sessions/queries';
import { haptic } from '@/device/haptics';
import { useTicking } from '@/hooks/useTicking';
import type { Timer } from '@/stores/ledger';
import { counted, dayTitle } from '@/wording';

import { forgottenEnd } from './present/endTime';
import { subjectTagOf } from './present/sessions';
import { showTimer } from './startTimer';

/** Which face the timer shows, if there is one. */
export function useTimerPresentation() {
    const { ledger, status, clock } = useAccount();
    const timer = useStore(ledger, (state) => state.timer);
    const reopenedAt = useStore(status, (state) => state.reopenedAt);
    const minimisedId = useStore(status, (state) => state.minimisedTimerId);
    // A wrong clock that has since been put right must not cost the points.
    const forgotten = useTicking(
        () =>
            timer !== null &&
            hasExpired(timer, Math.min(reopenedAt, clock.now()))
    );
    if (!timer) return null;
    const face = forgotten
        ? 'forgotten'
        : minimisedId === timer.id
          ? 'bar'
          : 'full';
    return { timer, face } as const;
}

export function useTimerIsAside(): boolean {
    const { ledger, status } = useAccount();
    const minimisedId = useStore(status, (state) => state.minimisedTimerId);
    return useStore(ledger, ({ timer }) => timer?.id === minimisedId);
}

function useTimerFace(timer: Timer) {
    const { clock } = useAccount();
    return {
        subject: subjectTagOf(timer, useSubjectLookup()),
        paused: timer.pausedAt !== null,
        readMs: () => focusMs(timer, clock.now()),
    };
}

export function useJustFinished() {
    const { status } = useAccount();
    const session = useStore(status, (state) => state.justFinished);
    return (
        session && {
            session,
            dismiss: () => status.setState({ justFinished: null }),
        }
    );
}

function useArrival() {
    const { status } = useAccount();
    const zone = useZone();
    return (session: SessionPost | null) => {
        if (!session) return;
        haptic('success');
        const date = localDate(session.span.startedAt, zone);
        status.setState({ justFinished: { id: session.id, localDate: date } });
    };
}

function worthOf(minutes: number, weekMinutes: number): string {
    if (minutes < LIMITS.minCountedMin) {
        return `Counts for points from ${LIMITS.minCountedMin} minutes`;
    }
    const after = weekMinutes + Math.min(minutes, LIMITS.maxCountedMin);
    const points = pointsFor(after) - pointsFor(weekMinutes);
    return points === 0
        ? 'This session counts'
        : `+${counted(points, 'point')} so far`;
}

export function useTimerWorth(timer: Timer): string {
    const { clock } = useAccount();
    const { score } = useWeekOf(localDate(timer.startedAt, useZone()));
    return useTicking(() =>
        worthOf(wholeMinutes(focusMs(timer, clock.now())), score.minutes)
    );
}

export function useRunningTimerData(timer: Timer) {
    const { clock, status, timer: controls } = useAccount();

    const arrive = useArrival();
    const onFinish = () => arrive(controls.finish());
    const withTap = (action: () => unknown) => () => {
        action();
        haptic('tap');
    };
    return {
        ...useTimerFace(timer),
        taskTitle: timer.taskTitle,
        canPause: canPause(timer),
        canDiscard: useTicking(() => canDiscard(timer, clock.now())),

        onFinish,
        onPause: withTap(controls.pause),
        onResume: withTap(controls.resume),
        onDiscard: withTap(controls.discard),
        onMinimise: () => status.setState({ minimisedTimerId: timer.id }),
    };
}

export function useTimerBarData(timer: Timer) {
    const account = useAccount();
    return { ...useTimerFace(timer), onShow: () => showTimer(account) };
}

export function useForgottenTimerData(timer: Timer) {
    const { clock, timer: controls } = useAccount();
    const zone = useZone();
    const today = useToday();
    const arrive = useArrival();
    const { startedAt, pausedAt } = timer;
    const lastTouched = timer.pauses.at(-1)?.to ?? startedAt;
    return {
        subjectName: timer.subjectName,
        startedText: `${dayTitle(localDate(startedAt, zone), today)}, ${localTime(startedAt, zone)}`,
        proposedTime: localTime(
            pausedAt ?? Math.max(lastTouched, startedAt + HOUR_MS),
            zone
        ),
        outcomeOf(time: string) {
            // The minute that it was paused in keeps its seconds.
            const asPaused =
                pausedAt !== null && time === localTime(pausedAt, zone);
            const span = spanUntil(timer, asPaused ? pausedAt : clock.now());
            return forgottenEnd(span, time, zone);
        },
        onSave: (endedAt: number) => arrive(controls.finishAsAdded(endedAt)),
        onAbandon: controls.abandon,
    };
}
