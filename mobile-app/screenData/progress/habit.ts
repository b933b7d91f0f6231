import { yearOf } from '@study-timer-friends/rules';
import { useMemo } from 'react';

import { useSavedYear, useStudyYear } from '@/api/resources/progress/queries';

import { firstHabitDay, habitOf } from './habitFacts';

/** Null until every year that the weeks touch has loaded. */
export function useHabit(today: string) {
    const year = yearOf(today);
    const reachesBack = yearOf(firstHabitDay(today)) < year;
    const yearBefore = useSavedYear(year - 1, reachesBack);
    const { studied, load } = useStudyYear(year, yearBefore);
    const isLoaded = load.hasData && (!reachesBack || yearBefore !== undefined);

    return useMemo(
        () => (isLoaded ? habitOf(studied, today) : null),
        [isLoaded, studied, today]
    );
}
