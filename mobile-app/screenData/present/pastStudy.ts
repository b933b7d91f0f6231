import {
    addedStudyProblem,
    instantAt,
    LIMITS,
    MINUTE_MS,
} from '@study-timer-friends/rules';

interface Entry {
    date: string;
    time: string;
    minutes: string;
}

const TYPED_MINUTES = /^(\d+)\s*(m|mins?|minutes?)?$/i;

/** Throws with the reason when the entry is not possible. */
export function spanOfEntry(entry: Entry, zone: string, now: number) {
    const minutes = entry.minutes
        .normalize('NFKC')
        .trim()
        .match(TYPED_MINUTES)?.[1];
    if (!minutes) {
        throw new Error(
            `Enter whole minutes, from 1 to ${LIMITS.maxAddedMin}.`
        );
    }
    const startedAt = instantAt(entry.date, entry.time, zone);
    const span = {
        startedAt,
        endedAt: startedAt + Number(minutes) * MINUTE_MS,
        pauses: [],
    };
    const problem = addedStudyProblem(span, now);
    if (problem) throw new Error(problem);
    return span;
}
