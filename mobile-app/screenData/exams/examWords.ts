import {
    daysBetween,
    type ExamSitting,
    formatDate,
    formatMinutes,
    paperLength,
    RECENT_DAYS,
    type suggestNext,
} from '@study-timer-friends/rules';

import { wallTimeText } from '@/device/clockText';
import { counted } from '@/wording';

// A subject's only paper needs no name beside the subject's.
const PLAIN_NAMES = ['Exam', 'Written exam'];

export const paperTitle = (subjectName: string, name: string) =>
    PLAIN_NAMES.includes(name) ? subjectName : `${subjectName} ${name}`;

/** `Tomorrow 9:50 am`, or `Fri 30 Oct`. */
export function whenText(
    { date, startTime }: ExamSitting,
    today: string
): string {
    const pattern =
        date.slice(0, 4) === today.slice(0, 4) ? 'ddd D MMM' : 'ddd D MMM YYYY';
    const day =
        ['Today', 'Tomorrow'][daysBetween(today, date)] ??
        formatDate(date, pattern);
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
        length: paperLength(readingMin ?? 0, workingMin),
        taskTitle: PLAIN_NAMES.includes(name)
            ? 'Practice paper'
            : `Practice ${name}`,
    };
}

export const recentText = (minutes: number) =>
    `${minutes === 0 ? 'No study' : formatMinutes(minutes)} in the last ${RECENT_DAYS} days`;

export function reasonText({
    days,
    minutes,
    imminent,
}: NonNullable<ReturnType<typeof suggestNext>>) {
    if (imminent) return `Its exam is ${days === 0 ? 'today' : 'tomorrow'}`;
    return `Exam in ${counted(days, 'day')} · ${minutes === 0 ? 'no study' : formatMinutes(minutes)} in ${RECENT_DAYS} days`;
}

export function lastStudiedText(date: string | undefined, today: string) {
    if (!date) return null;
    const days = daysBetween(date, today);
    return `Last studied ${['today', 'yesterday'][days] ?? `${days} days ago`}`;
}
