import {
    countedByDay,
    datesOfWeek,
    formatDate,
    isImpossibleDay,
    mondayOfWeekKey,
    shiftWeekKey,
    weekKeyOf,
} from '@study-timer-friends/rules';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/account/AccountContext';
import {
    useSubjectLookup,
    useToday,
    useZone,
} from '@/api/resources/account/queries';
import { useLastWeek, usePastWeeks } from '@/api/resources/league/queries';
import { useLoad } from '@/api/resources/load';
import { creditOf, joinBySubject } from '@/api/resources/sessions/joined';
import { useWeekOf } from '@/api/resources/sessions/queries';
import type { PastWeeksScreen } from '@/components/league/PastWeeksScreen';
import type { WeekPointsScreen } from '@/components/league/WeekPointsScreen';
import type { WeekRecapScreen } from '@/components/league/WeekRecapScreen';
import type { ScreenData } from '@/screenData/ScreenData';
import { explainPoints } from '@/screenData/sessions/explainPoints';
import {
    groupSessions,
    sessionLineOf,
    subjectTotalsOf,
} from '@/screenData/sessions/sessionLines';
import type { WeekResult } from '@/viewModels';

import {
    closingWords,
    placeCaveat,
    resultHeadline,
    resultPlace,
    resultSummary,
    sumWords,
    weekDates,
} from './leagueWords';

/** Last week's result once it is final, until the user has been shown it on any device. */
export function useUnseenResult() {
    const { preferences, writes } = useAccount();
    const result = useLastWeek().data?.result;
    const seenHere = useStore(preferences, (state) => state.seenResultOf);
    if (!result?.final || result.seen || result.weekKey === seenHere)
        return null;
    const { weekKey } = result;
    return {
        result,
        markSeen() {
            preferences.setState({ seenResultOf: weekKey });
            writes.add({ kind: 'recap.seen', weekKey });
        },
    };
}

export function useWeekRecapData(
    result: WeekResult
): ScreenData<typeof WeekRecapScreen, 'onOpenPoints' | 'onDone'> {
    const today = useToday();
    const find = useSubjectLookup();
    const monday = mondayOfWeekKey(result.weekKey);
    const { sessions, score, load } = useWeekOf(monday);
    const byDate = countedByDay(sessions, score);
    const credited = sessions.map((session) => ({
        ...session,
        minutes: score.credits.get(session.id)?.minutes ?? 0,
    }));
    const dates = weekDates(result.weekKey, today);
    const wasLastWeek = result.weekKey === shiftWeekKey(weekKeyOf(today), -1);
    return {
        result,
        weekText: wasLastWeek ? `Last week, ${dates}` : dates,
        headline: resultHeadline(result),
        placeText: resultPlace(result),
        notes: [closingWords(result, useZone()), placeCaveat(result)].filter(
            (note) => note !== null
        ),
        load,
        days: datesOfWeek(monday).map((date) => ({
            date,
            minutes: byDate.get(date) ?? 0,
        })),
        topSubject: subjectTotalsOf(credited, find)[0] ?? null,
    };
}

export function usePastWeeksData(): ScreenData<
    typeof PastWeeksScreen,
    'onOpen'
> {
    const today = useToday();
    const zone = useZone();
    const query = usePastWeeks();
    const results = query.data?.pages.flatMap(({ items }) => items) ?? [];
    return {
        weeks: results.map((result) => ({
            result,
            title: weekDates(result.weekKey, today),
            summary: resultSummary(result),
            closing: closingWords(result, zone),
        })),
        load: useLoad(query),
        hasMore: query.hasNextPage,
        onLoadMore: () => void query.fetchNextPage(),
    };
}

/** A finished week's result, from as far down the list as it lies. */
export function usePastResult(weekKey: string) {
    // The list, which is always under this screen, has just asked.
    const query = usePastWeeks(false);
    const { hasNextPage, isFetching, isError, fetchNextPage } = query;
    const load = useLoad(query);
    const nearest = query.data?.pages
        .flatMap(({ items }) => items)
        .find((result) => result.weekKey <= weekKey);
    const isFurther = !nearest && hasNextPage;
    useEffect(() => {
        if (isFurther && !isFetching && !isError) void fetchNextPage();
    }, [isFurther, isFetching, isError, fetchNextPage]);
    return {
        result: nearest?.weekKey === weekKey ? nearest : null,
        load: { ...load, hasData: load.hasData && !isFurther },
    };
}

/** This week's, unless another is named. */
export function useWeekPointsData(
    weekKey?: string
): ScreenData<typeof WeekPointsScreen, 'onOpenSession'> {
    const today = useToday();
    const find = useSubjectLookup();
    const week = useWeekOf(weekKey ? mondayOfWeekKey(weekKey) : today);
    const { sessions, score, load } = week;
    const byDate = countedByDay(sessions, score);
    const lastWeek = useLastWeek().data?.result;
    // Once a week is final, a correction would only cost points.
    const isOpen =
        week.weekKey === weekKeyOf(today) ||
        (week.weekKey === lastWeek?.weekKey && !lastWeek.final);
    const days = groupSessions(sessions, 'localDate').map(([date, ofDay]) => ({
        date,
        title: date === today ? 'Today' : formatDate(date, 'dddd'),
        countedMin: byDate.get(date) ?? 0,
        impossible: isOpen && isImpossibleDay(byDate.get(date) ?? 0),
        sessions: joinBySubject(ofDay).map((session) => {
            const credit = creditOf(session, score);
            return {
                line: sessionLineOf(session, find),
                points: credit ? credit.pointsAfter - credit.pointsBefore : 0,
                explanation: explainPoints(session, credit),
            };
        }),
    }));
    return {
        weekText: weekDates(week.weekKey, today),
        week: score,
        sumText: sumWords(score),
        days: week.standing ? days : [],
        load,
    };
}
