import {
    addDays,
    datedAt,
    localDate,
    localTime,
    scoreWeek,
    sittingFocusMs,
    wholeMinutes,
} from '@study-timer-friends/rules';
import { useMemo } from 'react';

import { useAccount } from '@/account/AccountContext';
import {
    useProfile,
    useSubjectLookup,
    useToday,
    useZone,
} from '@/api/resources/account/queries';
import { creditOf, findSitting } from '@/api/resources/sessions/joined';
import { totalMinutes, withRunningTimer } from '@/api/resources/sessions/known';
import { useWeekOf } from '@/api/resources/sessions/queries';
import { useTicking } from '@/hooks/useTicking';
import { subjectTotalsOf } from '@/screenData/sessions/sessionLines';
import type { Timer } from '@/stores/ledger';
import type { DayTotal } from '@/viewModels';

import type { SittingSoFar } from './timerWords';

const NIGHT_ENDS = '04:00';

/** The sessions around that date, with the timer as if it finished this minute. */
function useWithTimer(date: string, timer: Timer | null) {
    const { clock } = useAccount();
    const zone = useZone();
    const { nearby, ...week } = useWeekOf(date);
    const timedMin = useTicking(
        () => timer && wholeMinutes(sittingFocusMs(timer, clock.now()))
    );
    const sessions = useMemo(
        () =>
            timer && timedMin
                ? withRunningTimer(nearby, timer, clock.now(), zone)
                : nearby,
        [nearby, timer, timedMin, clock, zone]
    );
    return { ...week, sessions };
}

/** From the sessions that are known, so that it promises nothing which another device may not have timed. */
export function useSittingSoFar(timer: Timer): SittingSoFar {
    const { sessions, weekKey } = useWithTimer(
        localDate(datedAt(timer), useZone()),
        timer
    );
    return useMemo(() => {
        const sitting = findSitting(sessions, timer.sitting.id);
        const credit =
            sitting && creditOf(sitting, scoreWeek(sessions, weekKey));
        return {
            minutes: sitting?.durationMin ?? 0,
            points: credit ? credit.pointsAfter - credit.pointsBefore : null,
        };
    }, [sessions, weekKey, timer.sitting.id]);
}

/** Today so far, the timer included. Null until there is anything to go by. */
export function useDayTotal(timer: Timer | null): DayTotal | null {
    const { clock } = useAccount();
    const { dailyGoalMin: goalMin, timezone } = useProfile();
    const today = useToday();
    const find = useSubjectLookup();
    const { sessions, standing } = useWithTimer(today, timer);
    const isNight = useTicking(
        () => localTime(clock.now(), timezone) < NIGHT_ENDS
    );
    if (!standing) return null;

    const on = (date: string) =>
        sessions.filter(({ localDate }) => localDate === date);
    return {
        minutes: totalMinutes(on(today)),
        bySubject: subjectTotalsOf(on(today), find),
        lastNightMin: isNight ? totalMinutes(on(addDays(today, -1))) : 0,
        goalMin,
    };
}
