import { addDays, daysBetween, instantAt, localDate } from './calendar';
import { MINUTE_MS } from './duration';

/** One paper of one subject, on the user's own wall clock. */
export interface ExamSitting {
    subjectId: string;
    date: string;
    startTime: string | null;
    readingMin: number | null;
    workingMin: number | null;
}

/** How far back "recent" study goes, today included. */
export const RECENT_DAYS = 14;
// A paper this close comes first, however much its subject has had.
const IMMINENT_DAYS = 1;
// Added to both, so that neither no study nor a near paper decides alone.
const FLOOR = { days: 2, minutes: 60 };

export const examStartsAt = ({ date, startTime }: ExamSitting, zone: string) =>
    startTime === null ? null : instantAt(date, startTime, zone);

/** Midnight, unless both its start and its length are known. */
export function examEndsAt(exam: ExamSitting, zone: string): number {
    const startsAt = examStartsAt(exam, zone);
    if (startsAt === null || exam.workingMin === null) {
        return instantAt(addDays(exam.date, 1), '00:00', zone);
    }
    return startsAt + ((exam.readingMin ?? 0) + exam.workingMin) * MINUTE_MS;
}

const orderOf = ({ date, startTime }: ExamSitting) =>
    `${date} ${startTime ?? '24:00'}`;

/** Soonest first. On one day, a paper with no time comes last. */
export function splitExams<T extends ExamSitting>(
    exams: T[],
    now: number,
    zone: string
) {
    const inOrder = [...exams].sort((a, b) =>
        orderOf(a).localeCompare(orderOf(b))
    );
    const isDone = (exam: T) => examEndsAt(exam, zone) <= now;
    return {
        ahead: inOrder.filter((exam) => !isDone(exam)),
        done: inOrder.filter(isDone),
    };
}

/**
 * The paper whose subject to study next: one that is today or tomorrow, and
 * otherwise the one with the least of days left times recent study.
 */
export function suggestNext<T extends ExamSitting>(
    exams: T[],
    recentMinutes: Map<string, number>,
    now: number,
    zone: string
) {
    const today = localDate(now, zone);
    const candidates = splitExams(exams, now, zone)
        // There is no studying for a paper that has begun.
        .ahead.filter((exam) => (examStartsAt(exam, zone) ?? Infinity) > now)
        .map((exam) => ({
            exam,
            days: daysBetween(today, exam.date),
            minutes: recentMinutes.get(exam.subjectId) ?? 0,
        }));
    const [nearest] = candidates;
    if (!nearest) return null;
    if (nearest.days <= IMMINENT_DAYS) return { ...nearest, imminent: true };

    const ease = ({ days, minutes }: typeof nearest) =>
        (days + FLOOR.days) * (minutes + FLOOR.minutes);
    const neediest = candidates.reduce((best, one) =>
        ease(one) < ease(best) ? one : best
    );
    return { ...neediest, imminent: false };
}

export interface Mark {
    score: number;
    outOf: number;
}

const MOST_MARKS = 1000;

/** Why this cannot be a mark, or null. */
export function markProblem({ score, outOf }: Mark): string | null {
    if (!Number.isInteger(outOf) || outOf < 1 || outOf > MOST_MARKS) {
        return `A paper is out of a whole number, from 1 to ${MOST_MARKS}.`;
    }
    return score >= 0 && score <= outOf
        ? null
        : `The mark must be from 0 to ${outOf}.`;
}
