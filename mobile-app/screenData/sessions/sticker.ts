import { datesOfWeek } from '@study-timer-friends/rules';

import { useSubjectLookup } from '@/api/resources/account/queries';
import { findSitting } from '@/api/resources/sessions/joined';
import { totalMinutes } from '@/api/resources/sessions/known';
import { useWeekOf } from '@/api/resources/sessions/queries';
import type { StickerFacts } from '@/components/sessions/Sticker';
import type { Load, SessionLink } from '@/viewModels';
import { listNames } from '@/wording';

import { subjectTagOf, subjectTotalsOf } from './sessionLines';

export function useStickerData({ id, localDate }: SessionLink): {
    facts: StickerFacts | null;
    load: Load;
} {
    const find = useSubjectLookup();
    const { sessions, load } = useWeekOf(localDate, id);
    // The bars of a week that has not loaded would be wrong, and the user posts them.
    const session = load.hasData ? findSitting(sessions, id) : undefined;
    const facts = session && {
        minutes: session.durationMin,
        subjectName:
            listNames(
                subjectTotalsOf(session.parts, find).map(({ name }) => name)
            ) || subjectTagOf(session, find).name,
        week: datesOfWeek(localDate).map((date) => ({
            minutes: totalMinutes(
                sessions.filter((one) => one.localDate === date)
            ),
            isThisSession: date === session.localDate,
        })),
    };
    return { facts: facts ?? null, load };
}
