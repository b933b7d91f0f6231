import type { DateRange } from '@study-timer-friends/rules';

import { isWithin } from '@/api/resources/sessions/cache';
import type { KnownSession } from '@/api/resources/sessions/known';
import type { StudyYear } from '@/api/types';

/** Some minutes of one subject on one date. A date may have several. */
export type Studied = Pick<KnownSession, 'subjectId' | 'localDate' | 'minutes'>;

interface OnDevice {
    sessions: (Studied & { id: string })[];
    /** The dates for which those are all that there are. Null if they have not loaded. */
    whole: DateRange | null;
    unsentIds: Set<string>;
}

/**
 * The server's totals, brought up to date. Where the device has whole days it
 * counts them itself, and on other days it adds what it has yet to send.
 */
export function studiedDays(
    saved: StudyYear['minutes'],
    { sessions, whole, unsentIds }: OnDevice
): Studied[] {
    const isOnDevice = (date: string) =>
        whole !== null && isWithin(whole, date);
    const earlier = Object.entries(saved).flatMap(([subjectId, byDate]) =>
        Object.entries(byDate).map(([localDate, minutes]) => ({
            subjectId,
            localDate,
            minutes,
        }))
    );
    return [
        ...earlier.filter(({ localDate }) => !isOnDevice(localDate)),
        ...sessions.filter(
            ({ id, localDate, minutes }) =>
                minutes > 0 && (isOnDevice(localDate) || unsentIds.has(id))
        ),
    ];
}
