import {
    canDiscard,
    canPause,
    focusMs,
    localDate,
    localTime,
    spanUntil,
    wholeMinutes,
} from '@study-timer-friends/rules';
import { useStore } from 'zustand';

import { useAccount } from '@/account/AccountContext';
import {
    useSubjectLookup,
    useToday,
    useZone,
} from '@/api/resources/profile/queries';
import { useWeekOf } from '@/api/resources/sessions/queries';
import type { TimerBar } from '@/components/focus/TimerBar';
import type { ForgottenTimer } from '@/components/screens/ForgottenTimer';
import type { RunningTimer } from '@/components/screens/RunningTimer';
import { timeText } from '@/device/clockText';
import { haptic } from '@/device/haptics';
import { useTicking } from '@/hooks/useTicking';
import type { Timer } from '@/stores/ledger';
import { dayTitle } from '@/wording';

import { forgottenEnd, proposedEnd } from './present/endTime';
import { subjectTagOf } from './present/sessions';
import { worthOf } from './present/timerWords';
import type { ScreenData } from './ScreenData';

/** Which face the timer shows, if there is one. */
export function useTimerPresentation() {
    const { ledger, status, timer: commands } = useAccount();
    const timer = useStore(ledger, (state) => state.timer);
    const minimisedId = useStore(status, (state) => state.minimisedTimerId);
    // Read at once on reopening, and each second in case the clock is put right.
    useStore(status, (state) => state.reopenedAt);
    const forgotten = useTicking(commands.isForgotten);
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

export function useElsewhere() {
    const { status, timer } = useAccount();
    const other = useStore(status, (state) => state.elsewhere);
    return useTicking(() => timer.elsewhere() !== null) ? other : null;
}

/** The session whose summary she has yet to leave, however it ended. */
export function useJustFinished() {
    const { status, ledger, timer } = useAccount();
    const finished = useStore(status, (state) => state.justFinished);
    const lapsed = useStore(ledger, (state) => state.lapsed);
    const zone = useZone();
    const dismiss = timer.dismissSummary;
    if (finished) return { session: finished, dismiss };
    if (!lapsed) return null;
    return {
        session: {
            id: lapsed.id,
            localDate: localDate(lapsed.startedAt, zone),
        },
        dismiss,
        onResume() {
            timer.resume();
            haptic('start');
        },
    };
}

export function useTimerWorth(timer: Timer): string {
    const { clock } = useAccount();
    const { score } = useWeekOf(localDate(timer.startedAt, useZone()));
    return useTicking(() =>
        worthOf(wholeMinutes(focusMs(timer, clock.now())), score.minutes)
    );
}

export function useRunningTimerData(
    timer: Timer
): ScreenData<typeof RunningTimer, 'worth' | 'children'> {
    const { clock, timer: commands } = useAccount();
    const withTap = (action: () => unknown) => () => {
        action();
        haptic('tap');
    };
    return {
        ...useTimerFace(timer),
        taskTitle: timer.taskTitle,
        canPause: canPause(timer),
        canDiscard: useTicking(() => canDiscard(timer, clock.now())),
        onFinish: () => commands.finish() && haptic('success'),
        onPause: withTap(commands.pause),
        onResume: withTap(commands.resume),
        onDiscard: withTap(commands.discard),
        onMinimise: commands.hide,
    };
}

export function useTimerBarData(timer: Timer): ScreenData<typeof TimerBar> {
    return { ...useTimerFace(timer), onShow: useAccount().timer.show };
}

export function useForgottenTimerData(
    timer: Timer
): ScreenData<typeof ForgottenTimer> {
    const { clock, timer: commands } = useAccount();
    const zone = useZone();
    const today = useToday();
    const { startedAt } = timer;
    const soFar = () => spanUntil(timer, clock.now());
    return {
        subjectName: timer.subjectName,
        startedText: `${dayTitle(localDate(startedAt, zone), today)}, ${timeText(startedAt, zone)}`,
        proposedTime: localTime(proposedEnd(soFar()), zone),
        outcomeOf: (time) => forgottenEnd(soFar(), time, zone),
        onSave: (endedAt) =>
            commands.finishAsAdded(endedAt) && haptic('success'),
        onAbandon: commands.abandon,
    };
}
