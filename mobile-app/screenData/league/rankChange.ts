import { MINUTE_MS } from '@study-timer-friends/rules';

import { useAccount } from '@/account/AccountContext';
import { useDivision } from '@/api/resources/league/queries';
import { creditOf, findSitting } from '@/api/resources/sessions/joined';
import { useWeekOf } from '@/api/resources/sessions/queries';
import type { SessionLink } from '@/viewModels';

import { rankChangeWords } from './leagueWords';

// Rivals move on, so after a while today's board says nothing of that session.
const NEWS_FOR_MS = 60 * MINUTE_MS;

/** What the user's newest sitting did to their rank, once the division includes it. */
export function useRankChange({ id, localDate }: SessionLink): string | null {
    const { clock, userId } = useAccount();
    const { sessions, score, weekKey } = useWeekOf(localDate, id);
    const newest = sessions.find((one) => score.credits.has(one.id));
    const sitting = findSitting(sessions, id);
    const isNews =
        newest !== undefined &&
        newest.sitting.id === sitting?.sitting.id &&
        clock.now() - newest.endedAt < NEWS_FOR_MS;
    const hadOthers = sessions.some(
        (one) => score.credits.has(one.id) && !sitting?.parts.includes(one)
    );
    const division = useDivision({ shown: isNews }).data;
    const credit = sitting && creditOf(sitting, score);
    if (!isNews || !credit || !division || division.offBoards) return null;
    if (division.weekKey !== weekKey || division.minutes !== score.minutes)
        return null;
    return rankChangeWords(
        hadOthers ? credit.pointsBefore : null,
        credit.pointsAfter,
        division.items
            .filter((row) => row.userId !== userId)
            .map(({ points }) => points)
    );
}
