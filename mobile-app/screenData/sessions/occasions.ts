import {
    focusMs,
    isPaper,
    paperLeftMs,
    weekAround,
    yearOf,
} from '@study-timer-friends/rules';
import { useStore } from 'zustand';

import { useAccount } from '@/account/AccountContext';
import { useProfile, useToday } from '@/api/resources/account/queries';
import { useSavedYear } from '@/api/resources/progress/queries';
import { studiedDays } from '@/api/resources/progress/studiedDays';
import type { JoinedSession } from '@/api/resources/sessions/joined';
import {
    type KnownSession,
    totalMinutes,
} from '@/api/resources/sessions/known';
import type { Occasion } from '@/components/sessions/Outcome';

import { dayToBeat, LEAST_BEST_DAY_MIN } from './bestDay';

/** What today's sitting was the one to achieve. `week` is null until it has loaded. */
export function useOccasions(
    sitting: JoinedSession | undefined,
    week: KnownSession[] | null
): Occasion[] {
    const today = useToday();
    const { dailyGoalMin } = useProfile();
    const ended = useStore(useAccount().ledger, (state) => state.ended);
    const ofDay =
        sitting?.localDate === today && week
            ? week.filter(({ localDate }) => localDate === today)
            : [];
    const minutesBy = (at = 0) =>
        totalMinutes(ofDay.filter(({ startedAt }) => startedAt < at));
    const [before, after] = [
        minutesBy(sitting?.startedAt),
        minutesBy(sitting?.endedAt),
    ];
    const reaches = (minutes: number | null) =>
        minutes !== null && before < minutes && minutes <= after;

    const mayBeBest = after >= LEAST_BEST_DAY_MIN;
    const year = useSavedYear(yearOf(today), mayBeBest);
    const studied =
        mayBeBest && year && week
            ? studiedDays(year.minutes, {
                  sessions: week,
                  whole: weekAround(today),
                  unsentIds: new Set(),
              })
            : [];
    const achieved = {
        bestDay: reaches(dayToBeat(studied, today)),
        goal: reaches(dailyGoalMin),
        fullPaper:
            ended !== null &&
            ended.timer.sitting.id === sitting?.sitting.id &&
            isPaper(ended.timer.length) &&
            paperLeftMs(ended.timer.length, focusMs(ended.timer, ended.at)) ===
                0,
    };
    return (Object.keys(achieved) as Occasion[]).filter((one) => achieved[one]);
}
