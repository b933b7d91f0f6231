import { formatMinutes, HOUR_MS, localDate } from '@study-timer-friends/rules';
import { useStore } from 'zustand';

import { useAccount } from '@/account/AccountContext';
import { useToday, useZone } from '@/api/resources/account/queries';
import { useWeekOf } from '@/api/resources/sessions/queries';
import { useTicking } from '@/hooks/useTicking';

const NEWS_FOR_MS = 12 * HOUR_MS;

/** Says how another device ended the user's timer, while that is news and is true. */
export function useTakenOverNotice() {
    const { ledger, clock } = useAccount();
    const takenOver = useStore(ledger, (state) => state.takenOver);
    const [zone, today] = [useZone(), useToday()];
    const date = takenOver ? localDate(takenOver.startedAt, zone) : today;
    const { sessions } = useWeekOf(date, takenOver?.id);
    const isNews = useTicking(
        () => clock.now() - (takenOver?.learnedAt ?? 0) < NEWS_FOR_MS
    );
    if (!takenOver || !isNews) return null;

    const { id, subjectName, outcome } = takenOver;
    if (outcome === 'empty') {
        const detail = `Your ${subjectName} timer here had under a minute that the other doesn’t cover.`;
        return { detail, session: null };
    }
    const session = sessions.find((one) => one.id === id);
    if (!session) return null;
    const saved = `${formatMinutes(session.durationMin)} of ${session.subjectName}`;
    return {
        detail:
            outcome === 'kept'
                ? `It had already saved your ${saved}, so your answer changed nothing.`
                : `Your ${saved} ended then, and is saved.`,
        session: { id, localDate: session.localDate },
    };
}
