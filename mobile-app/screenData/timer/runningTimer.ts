import {
    canDiscard,
    canPause,
    focusMs,
    formatMinutes,
    isPaper,
    LIMITS,
    localDate,
    readLength,
} from '@study-timer-friends/rules';

import { useAccount } from '@/account/AccountContext';
import {
    useProfile,
    useSubjectLookup,
    useZone,
} from '@/api/resources/account/queries';
import { useCheersFor, useWeekOf } from '@/api/resources/sessions/queries';
import type { RunningTimerScreen } from '@/components/timer/RunningTimerScreen';
import type { TimerAsides } from '@/components/timer/TimerAsides';
import type { TimerBar } from '@/components/timer/TimerBar';
import { haptic } from '@/device/haptics';
import { useTicking } from '@/hooks/useTicking';
import type { ScreenData } from '@/screenData/ScreenData';
import { choiceOf, subjectTagOf } from '@/screenData/sessions/sessionLines';
import { useStudyingLine } from '@/screenData/squads/studyingLine';
import type { Timer } from '@/stores/ledger';
import { movesWhole } from '@/timer/switchSubject';
import { listNames } from '@/wording';

import { useDayTotal } from './dayTotals';
import { dayLine, finishWarning, phaseTitle, progressLine } from './timerWords';

function useTimerFace(timer: Timer) {
    const { clock } = useAccount();
    return {
        subject: subjectTagOf(timer, useSubjectLookup()),
        paused: timer.pausedAt !== null,
        read: () => readLength(timer.length, focusMs(timer, clock.now())),
    };
}

export function useRunningTimerData(
    timer: Timer
): ScreenData<typeof RunningTimerScreen, 'asides' | 'children'> {
    const { clock, timer: commands } = useAccount();
    const { subjects } = useProfile();
    const withTap = (action: () => unknown) => () => {
        action();
        haptic('tap');
    };
    const canSwitch =
        !isPaper(timer.length) &&
        subjects.some(({ id }) => id !== timer.subjectId);
    return {
        ...useTimerFace(timer),
        taskTitle: timer.taskTitle,
        hasLength: timer.length !== null,
        phaseTitle: useTicking(() => phaseTitle(timer, clock.now()), 250),
        canPause: canPause(timer),
        canDiscard: useTicking(() => canDiscard(timer, clock.now())),
        switching: canSwitch
            ? {
                  subjects,
                  readHint: () =>
                      movesWhole(timer, clock.now())
                          ? `You’re under ${formatMinutes(LIMITS.minCountedMin)} in, so your time so far moves with you.`
                          : `Your ${timer.subjectName} so far is saved, and the next starts at once.`,
                  onChoose: (subject) =>
                      commands.switchSubject(choiceOf(subject)),
              }
            : null,
        readFinishWarning: () => finishWarning(timer, clock.now()),
        onFinish: () => commands.finish() && haptic('success'),
        onPause: withTap(commands.pause),
        onResume: withTap(commands.resume),
        onDiscard: withTap(commands.discard),
        onMinimise: commands.hide,
    };
}

export function useTimerAsidesData(
    timer: Timer
): ScreenData<typeof TimerAsides, 'wide'> {
    const { clock } = useAccount();
    const zone = useZone();
    const { score } = useWeekOf(localDate(timer.startedAt, zone));
    const day = useDayTotal(timer);
    const cheers = useCheersFor(timer.id).map(({ nickname }) => nickname);
    return {
        readProgress: () =>
            progressLine(timer, clock.now(), zone, score.minutes),
        todayText: day && dayLine(day),
        studyingLine: useStudyingLine(),
        cheerLine:
            cheers.length > 0 ? `Cheered on by ${listNames(cheers)}` : null,
    };
}

export function useTimerBarData(timer: Timer): ScreenData<typeof TimerBar> {
    return { ...useTimerFace(timer), onShow: useAccount().timer.show };
}
