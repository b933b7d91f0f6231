import {
    breakEndsAt,
    canDiscard,
    canPause,
    canTakeBreak,
    formatMinutes,
    isPaper,
    isUnattended,
    LIMITS,
    readTimer,
} from '@study-timer-friends/rules';

import { useAccount } from '@/account/AccountContext';
import {
    useProfile,
    useSubjectLookup,
    useZone,
} from '@/api/resources/account/queries';
import { useCheersFor } from '@/api/resources/sessions/queries';
import type { RunningTimerScreen } from '@/components/timer/RunningTimerScreen';
import type { TimerAsides } from '@/components/timer/TimerAsides';
import type { TimerBar } from '@/components/timer/TimerBar';
import type { MainButtonData } from '@/components/timer/TimerControls';
import { isHandheld } from '@/device/handheld';
import { haptic } from '@/device/haptics';
import { useTicking } from '@/hooks/useTicking';
import type { ScreenData } from '@/screenData/ScreenData';
import { choiceOf, subjectTagOf } from '@/screenData/sessions/sessionLines';
import { useStudyingFriends } from '@/screenData/squads/studyingFriends';
import type { Timer } from '@/stores/ledger';
import { movesWhole } from '@/timer/joins';
import { isFirstPart } from '@/timer/records';
import { toast } from '@/toast';
import type { MainButton, TimerFace } from '@/viewModels';
import { listNames } from '@/wording';

import { useCardSound } from './browserSound';
import { useDayTotal, useSittingSoFar } from './dayTotals';
import {
    dayLine,
    finishWarning,
    progressLine,
    roundTitle,
    stateTitle,
} from './timerWords';

export function useTimerFace(timer: Timer): TimerFace {
    const { clock } = useAccount();
    const pause = timer.breakMs === null ? 'paused' : 'break';
    return {
        subject: subjectTagOf(timer, useSubjectLookup()),
        state: timer.pausedAt === null ? 'running' : pause,
        stateTitle: useTicking(() => stateTitle(timer, clock.now()), 250),
        roundTitle: roundTitle(timer),
        read: () => readTimer(timer, clock.now()),
    };
}

function mainButtonOf(timer: Timer, now: number): MainButton {
    const breakEnd = breakEndsAt(timer);
    if (breakEnd !== null) return now < breakEnd ? 'skipBreak' : 'startRound';
    if (timer.pausedAt !== null) return 'resume';
    return canTakeBreak(timer, now) ? 'takeBreak' : 'pause';
}

const withTap = (action: () => unknown) => () => {
    action();
    haptic('tap');
};

function useMainButton(timer: Timer): MainButtonData {
    const { clock, timer: commands } = useAccount();
    return {
        round: timer.round,
        mainButton: useTicking(() => mainButtonOf(timer, clock.now()), 250),
        canPause: canPause(timer),
        onPause: withTap(commands.pause),
        onTakeBreak: withTap(commands.takeBreak),
        onResume: withTap(commands.resume),
    };
}

export function useRunningTimerData(
    timer: Timer
): ScreenData<typeof RunningTimerScreen, 'asides' | 'children'> {
    const { clock, timer: commands } = useAccount();
    const { subjects } = useProfile();
    const canSwitch =
        !isPaper(timer.length) &&
        subjects.some(({ id }) => id !== timer.subjectId);
    return {
        ...useTimerFace(timer),
        ...useMainButton(timer),
        taskTitle: timer.taskTitle,
        hasLength: timer.length !== null,
        canDiscard: useTicking(() => canDiscard(timer, clock.now())),
        switching: canSwitch
            ? {
                  subjects,
                  readHint: () =>
                      movesWhole(timer, clock.now())
                          ? `You’re under ${formatMinutes(isFirstPart(timer) ? LIMITS.minCountedMin : 1)} in, so your time so far moves with you.`
                          : `Your ${timer.subjectName} so far is saved, and the timer ${timer.pausedAt === null ? 'runs on' : 'stays paused'}.`,
                  onChoose: (subject) =>
                      commands.switchSubject(choiceOf(subject)),
              }
            : null,
        cardSound: useCardSound(),
        readFinishWarning: () => finishWarning(timer, clock.now()),
        onFinish: () => commands.finish() && haptic('success'),
        onDiscard: withTap(commands.discard),
        onMinimise: commands.hide,
    };
}

export function useTimerAsidesData(
    timer: Timer
): ScreenData<typeof TimerAsides, 'sideways'> {
    const { clock } = useAccount();
    const zone = useZone();
    const soFar = useSittingSoFar(timer);
    const day = useDayTotal(timer);
    const unattended = useTicking(() => isUnattended(timer, clock.now()));
    const cheers = useCheersFor(timer.sitting.id).map(
        ({ nickname }) => nickname
    );
    return {
        readProgress: () => progressLine(timer, clock.now(), zone, soFar),
        todayText: day && !unattended ? dayLine(day) : null,
        studying: useStudyingFriends(),
        cheerLine:
            cheers.length > 0 ? `Cheered on by ${listNames(cheers)}` : null,
    };
}

/** The user's eyes are on another screen, and a stray key must not stop the timer unseen. */
const told = (stop: () => boolean, news: string) => () => stop() && toast(news);

export function useTimerBarData(timer: Timer): ScreenData<typeof TimerBar> {
    const { timer: commands } = useAccount();
    const main = {
        ...useMainButton(timer),
        onPause: told(commands.pause, 'Timer paused.'),
        onTakeBreak: told(commands.takeBreak, 'On a break.'),
    };
    return {
        ...useTimerFace(timer),
        // It is there for Space. By the tabs, a thumb would pause by mistake.
        main: isHandheld() ? null : main,
        onShow: commands.show,
    };
}
