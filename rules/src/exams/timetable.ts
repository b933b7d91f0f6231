import {
    addDays,
    daysBetween,
    instantAt,
    localDate,
    yearOf,
} from '../calendar';
import { MINUTE_MS } from '../duration';
import type { ExamKind } from './kinds';

/** One paper of one subject, on the user's own wall clock. */
export interface ExamSitting {
    subjectId: string;
    date: string;
    startTime: string | null;
    readingMin: number | null;
    workingMin: number | null;
    /** The user has said that it is over, whatever the clock says. */
    sat?: boolean;
}

/** How far back "recent" study goes, today included. */
export const RECENT_DAYS = 14;
// A paper this close comes first, however much its subject has had.
const IMMINENT_DAYS = 1;
// Added to both, so that neither no study nor a near paper decides alone.
const FLOOR = { days: 2, minutes: 60 };

// For what the user has left out: the last lesson of the day, and a long paper.
const ASSUMED = { startTime: '15:00', workingMin: 180 };
const EVENING = '18:00';

export const examStartsAt = ({ date, startTime }: ExamSitting, zone: string) =>
    instantAt(date, startTime ?? ASSUMED.startTime, zone);

export function examEndsAt(exam: ExamSitting, zone: string): number {
    const minutes =
        (exam.readingMin ?? 0) + (exam.workingMin ?? ASSUMED.workingMin);
    return examStartsAt(exam, zone) + minutes * MINUTE_MS;
}

/** When to remind the user of it: the evening before. */
export const examEveAt = ({ date }: ExamSitting, zone: string) =>
    instantAt(addDays(date, -1), EVENING, zone);

const orderOf = ({ date, startTime }: ExamSitting) =>
    `${date} ${startTime ?? '24:00'}`;

/** On one day, a paper with no time comes last. */
export const byExamTime = (a: ExamSitting, b: ExamSitting) =>
    orderOf(a).localeCompare(orderOf(b));

/** Soonest first. */
export function splitExams<T extends ExamSitting>(
    exams: T[],
    now: number,
    zone: string
) {
    const inOrder = [...exams].sort(byExamTime);
    const isDone = (exam: T) => exam.sat || examEndsAt(exam, zone) <= now;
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
        .ahead.filter((exam) => examStartsAt(exam, zone) > now)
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

// A folio or a speech can fall due just after the last final.
const STRAGGLER_DAYS = 14;

/** This year's last final, once nothing is to come and no new run of dates has followed it. */
export function finalThatEndsYear<T extends { date: string; kind: ExamKind }>(
    { ahead, done }: Record<'ahead' | 'done', T[]>,
    today: string
) {
    const final = done.filter(({ kind }) => kind === 'final').at(-1);
    if (!final || ahead.length > 0 || yearOf(final.date) < yearOf(today))
        return undefined;
    return daysBetween(final.date, done.at(-1)!.date) <= STRAGGLER_DAYS
        ? final
        : undefined;
}
