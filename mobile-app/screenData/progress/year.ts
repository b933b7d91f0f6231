import { yearOf } from '@study-timer-friends/rules';
import { useMemo } from 'react';

import { useProfile, useSubjectLookup } from '@/api/resources/account/queries';
import { usePracticePapers } from '@/api/resources/exams/queries';
import { useStudyYear } from '@/api/resources/progress/queries';
import type { YearScreen } from '@/components/progress/YearScreen';
import { useTimetable } from '@/screenData/exams/timetable';
import type { ScreenData } from '@/screenData/ScreenData';
import { withShortNames } from '@/screenData/studies/shortNames';

import { yearFacts } from './yearFacts';

export function useYearData(
    year: number
): ScreenData<typeof YearScreen, 'onYear' | 'onOpenSubject' | 'onShare'> {
    const find = useSubjectLookup();
    const { subjects } = useProfile();
    const { inYear, firstDate, load } = useStudyYear(year);
    const { papers } = usePracticePapers();
    const { done, today } = useTimetable();
    const facts = useMemo(() => yearFacts(inYear, find), [inYear, find]);
    const countIn = (dated: { date: string }[]) =>
        dated.filter(({ date }) => yearOf(date) === year).length;
    return {
        facts: { ...facts, year, papers: countIn(papers) },
        examsSat: countIn(done),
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
