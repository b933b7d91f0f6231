import { yearOf } from '@study-timer-friends/rules';
import { useMemo } from 'react';

import { useStudyYear } from '@/api/resources/progress/queries';

import { firstHabitDay, habitOf } from './habitFacts';

/** Null until every year that the weeks touch has loaded. */
export function useHabit(today: string) {
    const latest = useStudyYear(yearOf(today));
    const earliest = useStudyYear(yearOf(firstHabitDay(today)));
    const isLoaded = latest.load.hasData && earliest.load.hasData;
    return useMemo(() => {
        if (!isLoaded) return null;
        const lastYear = earliest.inYear.filter(
            ({ localDate }) => yearOf(localDate) < yearOf(today)
        );
        return habitOf([...lastYear, ...latest.inYear], today);
    }, [isLoaded, earliest.inYear, latest.inYear, today]);
}
