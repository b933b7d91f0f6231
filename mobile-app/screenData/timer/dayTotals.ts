import {
    addDays,
    focusMs,
    localTime,
    wholeMinutes,
} from '@study-timer-friends/rules';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/account/AccountContext';
import {
    useSubjectLookup,
    useToday,
    useZone,
} from '@/api/resources/account/queries';
import { totalMinutes, withRunningTimer } from '@/api/resources/sessions/known';
import { useWeekOf } from '@/api/resources/sessions/queries';
import { useTicking } from '@/hooks/useTicking';
import { subjectTotalsOf } from '@/screenData/sessions/sessionLines';
import type { Timer } from '@/stores/ledger';
import type { DayTotal } from '@/viewModels';

const NIGHT_ENDS = '04:00';

/** Today so far, the timer included. Null until there is anything to go by. */
export function useDayTotal(timer: Timer | null): DayTotal | null {
    const { clock, preferences } = useAccount();
    const goalMin = useStore(preferences, (state) => state.dailyGoalMin);
    const today = useToday();
    const zone = useZone();
    const find = useSubjectLookup();
    const { nearby, standing } = useWeekOf(today);
    const isNight = useTicking(() => localTime(clock.now(), zone) < NIGHT_ENDS);
    const timedMin = useTicking(
        () => timer && wholeMinutes(focusMs(timer, clock.now()))
    );
    const sessions = useMemo(
        () =>
            timer && timedMin
                ? withRunningTimer(nearby, timer, clock.now(), zone)
                : nearby,
        [nearby, timer, timedMin, clock, zone]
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
