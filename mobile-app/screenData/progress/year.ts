import { yearOf } from '@study-timer-friends/rules';
import { useMemo } from 'react';

import { useProfile, useSubjectLookup } from '@/api/resources/account/queries';
import { usePracticePapers } from '@/api/resources/exams/queries';
import { useStudyYear } from '@/api/resources/progress/queries';
import type { YearScreen } from '@/components/progress/YearScreen';
import { useTimetable } from '@/screenData/exams/timetable';
import type { ScreenData } from '@/screenData/ScreenData';
import { withShortNames } from '@/screenData/studies/shortNames';
import type { Load } from '@/viewModels';

import { yearFacts } from './yearFacts';

export function useYearData(
    year: number
): ScreenData<typeof YearScreen, 'onYear' | 'onOpenSubject' | 'onShare'> {
    const find = useSubjectLookup();
    const { subjects } = useProfile();
    const { inYear, firstDate, load } = useStudyYear(year);
    const practice = usePracticePapers();
    const { today, ...timetable } = useTimetable();
    const facts = useMemo(() => yearFacts(inYear, find), [inYear, find]);
    // A count of 0 is not shown, which is better than a part of the true one.
    const countIn = (dated: { date: string }[], { hasData }: Load) =>
        hasData ? dated.filter(({ date }) => yearOf(date) === year).length : 0;
    return {
        facts: {
            ...facts,
            year,
            papers: countIn(practice.papers, practice.load),
        },
        examsSat: countIn(timetable.done, timetable.load),
        pageIds: subjects.map(({ id }) => id),
        hasEarlier: year > yearOf(firstDate ?? today),
        hasLater: year < yearOf(today),
        load,
    };
}

export function useYearStickerData(year: number) {
    const { facts, load } = useYearData(year);
    const subjects = withShortNames(facts.subjects).map((subject) => ({
        ...subject,
        name: subject.shortName,
    }));
    // Totals that have not loaded would be wrong, and the user posts them.
    return { facts: load.hasData ? { ...facts, subjects } : null, load };
}
