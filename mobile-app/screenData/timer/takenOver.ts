import { formatMinutes, localDate } from '@study-timer-friends/rules';
import { useStore } from 'zustand';

import { useAccount } from '@/account/AccountContext';
import { useToday, useZone } from '@/api/resources/account/queries';
import { joinBySubject } from '@/api/resources/sessions/joined';
import { useWeekOf } from '@/api/resources/sessions/queries';
import { useTicking } from '@/hooks/useTicking';
import type { TakenOver } from '@/stores/ledger';
import { isNews } from '@/timer/otherDevice';
import type { TakenOverNews } from '@/viewModels';

function detailOf(
    { outcome, subjectName, cutMin }: TakenOver,
    savedMin: number | undefined
) {
    const cut = cutMin
        ? ` ${formatMinutes(cutMin)} timed here after that is left out.`
        : '';
    if (outcome === 'empty')
        return `Your ${subjectName} timer here had under a minute that the other doesn’t cover.${cut}`;
    if (savedMin === undefined) return null;
    const saved = `${formatMinutes(savedMin)} of ${subjectName}`;
    return outcome === 'kept'
        ? `It had already saved your ${saved}, so your answer changed nothing.`
        : `Your ${saved} ended then, and is saved.${cut}`;
}

/** Says how another device ended study that this one timed, while that is news and is true. */
export function useTakenOverNotice(): TakenOverNews | null {
    const { ledger, clock, timer: commands } = useAccount();
    const takenOver = useStore(ledger, (state) => state.takenOver);
    const [zone, today] = [useZone(), useToday()];
    const date = takenOver ? localDate(takenOver.startedAt, zone) : today;
    const { sessions } = useWeekOf(date, takenOver?.id);
    const isFresh = useTicking(
        () => takenOver !== null && isNews(takenOver, clock.now())
    );
    if (!takenOver || !isFresh) return null;

    const session = sessions.find(({ id }) => id === takenOver.id);
    const row =
        session &&
        joinBySubject(sessions).find(({ parts }) => parts.includes(session));
    // What the other device went on to time is not part of it.
    const savedMin = row?.parts
        .filter(({ startedAt }) => startedAt <= session!.startedAt)
        .reduce((sum, part) => sum + part.durationMin, 0);
    const detail = detailOf(takenOver, savedMin);
    if (!detail) return null;
    return {
        title: takenOver.finished
            ? 'Finished on another device'
            : 'Another device took over',
        detail,
        session: row ? { id: row.id, localDate: row.localDate } : null,
        onKeep: takenOver.cutMin ? commands.keepWhole : null,
        onDismiss: commands.dismissTakenOver,
    };
}
