import { MINUTE_MS } from '@study-timer-friends/rules';

import { useAccount } from '@/account/AccountContext';
import { useDivision } from '@/api/resources/league/queries';
import { useWeekOf } from '@/api/resources/sessions/queries';
import type { SessionLink } from '@/viewModels';

import { rankChangeWords } from './leagueWords';

// Rivals move on, so after a while today's board says nothing of that session.
const NEWS_FOR_MS = 60 * MINUTE_MS;

/** What the user's newest session did to their rank, once the division includes it. */
export function useRankChange({ id, localDate }: SessionLink): string | null {
    const { clock, userId } = useAccount();
    const { sessions, score, weekKey } = useWeekOf(localDate, id);
    const newest = sessions.find((one) => score.credits.has(one.id));
    const isNews =
        newest?.id === id && clock.now() - newest.endedAt < NEWS_FOR_MS;
    const division = useDivision({ shown: isNews }).data;
    const credit = score.credits.get(id);
    if (!isNews || !credit || !division || division.offBoards) return null;
    if (division.weekKey !== weekKey || division.minutes !== score.minutes)
        return null;
    return rankChangeWords(
        score.credits.size > 1 ? credit.pointsBefore : null,
        credit.pointsAfter,
        division.items
            .filter((row) => row.userId !== userId)
            .map(({ points }) => points)
    );
}
