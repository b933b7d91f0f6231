import { addDays, daysBetween } from '@study-timer-friends/rules';

import type { Studied } from '@/api/resources/progress/studiedDays';
import { totalMinutes } from '@/api/resources/sessions/known';
import {
    type FindSubject,
    subjectTagOf,
} from '@/screenData/sessions/sessionLines';
import type { SubjectTotal } from '@/viewModels';

const A_MONDAY = '2001-01-01';

/** Largest first. */
function sumBy<Item extends { minutes: number }, Key>(
    studied: Item[],
    keyOf: (one: Item) => Key
) {
    const sums = new Map<Key, number>();
    for (const one of studied) {
        const key = keyOf(one);
        sums.set(key, (sums.get(key) ?? 0) + one.minutes);
    }
    return [...sums].sort((a, b) => b[1] - a[1]);
}

/** What a year's study adds up to. Subjects come most studied first. */
export function yearFacts(studied: Studied[], find: FindSubject) {
    const days = sumBy(studied, ({ localDate }) => localDate).map(
        ([localDate, minutes]) => ({ localDate, minutes })
    );
    // By arithmetic, since a year of week keys would take longer than a frame.
    const [best] = sumBy(days, ({ localDate }) =>
        Math.floor(daysBetween(A_MONDAY, localDate) / 7)
    );
    return {
        minutes: totalMinutes(days),
        days: days.length,
        bestWeek: best
            ? { monday: addDays(A_MONDAY, 7 * best[0]), minutes: best[1] }
            : null,
        subjects: sumBy(studied, ({ subjectId }) => subjectId).map(
            ([subjectId, minutes]): SubjectTotal => ({
                ...subjectTagOf(
                    { subjectId, subjectName: 'Another subject' },
                    find
                ),
                minutes,
            })
        ),
    };
}
