import {
    daysBetween,
    type ExamKind,
    type ExamSitting,
    formatDate,
    formatMinutes,
    isPlainPaper,
    kindName,
    type Mark,
    paperLength,
    RECENT_DAYS,
    type Schooling,
    type suggestNext,
    yearOf,
} from '@study-timer-friends/rules';

import type { PracticePaper } from '@/api/types';
import { wallTimeText } from '@/device/clockText';
import { counted, unbroken } from '@/wording';

/** For the middle of a sentence: `exam`, `SAC` or `assessment`. */
export function nounOf(kind: ExamKind, schooling: Schooling): string {
    if (kind !== 'assessment') return 'exam';
    return kindName(kind, schooling) === 'SAC' ? 'SAC' : 'assessment';
}

export const capitalised = (words: string) =>
    words.charAt(0).toUpperCase() + words.slice(1);

/** `Fri 30 Oct`, with its year if that is not this one. */
export const dateText = (date: string, today: string) =>
    formatDate(
        date,
        yearOf(date) === yearOf(today) ? 'ddd D MMM' : 'ddd D MMM YYYY'
    );

export const markText = ({ score, outOf }: Mark) => `${score}/${outOf}`;

/** `2023 VCAA · Exam 1`, or as much of that as is known. */
export function practiceTitle({
    name,
    paper,
}: Pick<PracticePaper, 'name' | 'paper'>): string {
    const parts = [name, paper && !isPlainPaper(paper) && paper];
    return parts.filter(Boolean).join(' · ') || 'Practice paper';
}

/** `Tomorrow 9:50 am`, or `Fri 30 Oct`. */
export function whenText(
    { date, startTime }: ExamSitting,
    today: string
): string {
    const day =
        ['Today', 'Tomorrow'][daysBetween(today, date)] ??
        dateText(date, today);
    return startTime ? `${day} ${wallTimeText(startTime)}` : day;
}

type Timed = Pick<ExamSitting, 'readingMin' | 'workingMin'>;

export function lengthText({
    readingMin,
    workingMin,
}: Timed): string | undefined {
    if (workingMin === null) return undefined;
    const working = formatMinutes(workingMin);
    return readingMin ? `${readingMin} min reading, then ${working}` : working;
}

/** What to start for a practice run of the paper, or null if its length is not known. */
export function practiceOf({
    name,
    readingMin,
    workingMin,
}: Timed & { name: string }) {
    if (workingMin === null) return null;
    return {
        length: { ...paperLength(readingMin ?? 0, workingMin), paper: name },
        taskTitle: isPlainPaper(name) ? 'Practice paper' : `Practice ${name}`,
    };
}

const recentText = (minutes: number) =>
    `${minutes === 0 ? 'No study' : formatMinutes(minutes)} in the last ${RECENT_DAYS} days`;

export function reasonText(
    { days, minutes, imminent }: NonNullable<ReturnType<typeof suggestNext>>,
    noun: string
) {
    if (imminent) return `Its ${noun} is ${days === 0 ? 'today' : 'tomorrow'}`;
    return `${capitalised(noun)} in ${counted(days, 'day')} · ${minutes === 0 ? 'no study' : unbroken(formatMinutes(minutes))} in ${RECENT_DAYS} days`;
}

/** With the date, once that is no longer recent. */
export function lastStudiedText(date: string, today: string): string {
    const days = daysBetween(date, today);
    if (days >= RECENT_DAYS) return `Last studied ${dateText(date, today)}`;
    return `Last studied ${['today', 'yesterday'][days] ?? `${days} days ago`}`;
}

export function studyText(
    recentMin: number,
    lastDate: string | undefined,
    today: string
) {
    const last = lastDate && lastStudiedText(lastDate, today);
    return [recentText(recentMin), last].filter(Boolean).join('\n');
}
