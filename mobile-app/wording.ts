import {
    daysBetween,
    formatDate,
    formatMinutes,
    HOUR_MS,
    LIMITS,
    MINUTE_MS,
    type Segment,
    yearOf,
} from '@study-timer-friends/rules';

export const SEGMENT_NAMES: Record<Segment, string> = {
    highschool: 'High school',
    university: 'University',
    friends: 'Studying with friends',
};

export const isJuniorCurriculum = (curriculum: string | null) =>
    curriculum === 'AC' || curriculum === 'ELECTIVE';

export const curriculumName = (curriculum: string | null) =>
    isJuniorCurriculum(curriculum) ? 'junior' : curriculum;

export const SHARING_NAMES = {
    sharePresence: 'Share when I’m studying',
    shareTotals: 'Share weekly totals',
    shareLeaderboards: 'Show me on leaderboards',
};
export type SharingKey = keyof typeof SHARING_NAMES;
export const SHARING_KEYS = Object.keys(SHARING_NAMES) as SharingKey[];

export function counted(count: number, noun: string, plural = `${noun}s`) {
    return `${count} ${count === 1 ? noun : plural}`;
}

export function ordinal(rank: number): string {
    const teen = Math.floor(rank / 10) % 10 === 1;
    const suffix = teen ? undefined : ['th', 'st', 'nd', 'rd'][rank % 10];
    return `${rank.toLocaleString('en-AU')}${suffix ?? 'th'}`;
}

export function dayTitle(date: string, today: string): string {
    const daysAgo = daysBetween(date, today);
    if (daysAgo === 0) return 'Today';
    if (daysAgo === 1) return 'Yesterday';
    const thisYear = yearOf(date) === yearOf(today);
    return formatDate(date, thisYear ? 'dddd D MMMM' : 'ddd D MMMM YYYY');
}

/** Days and hours while there is more than a day, then hours and minutes. */
export function timeLeft(ms: number): string {
    const hours = Math.floor(ms / HOUR_MS);
    if (hours < 24) return formatMinutes(Math.ceil(ms / MINUTE_MS));
    const days = counted(Math.floor(hours / 24), 'day');
    return hours % 24 === 0 ? days : `${days} ${hours % 24} h`;
}

const NAMES_LISTED = 2;

export function listNames(names: string[]): string {
    const [first = '', second, third] = names;
    if (!second) return first;
    if (!third) return `${first} and ${second}`;
    const rest = names.length - NAMES_LISTED;
    return `${first}, ${second} and ${rest === 1 ? third : `${rest} others`}`;
}

export function goalWords(minutes: number, goalMin: number): string {
    const goal = formatMinutes(goalMin);
    return minutes >= goalMin
        ? `Goal of ${goal} reached`
        : `${formatMinutes(goalMin - minutes)} to your goal`;
}

const inHours = (ms: number) => counted(ms / HOUR_MS, 'hour');

export const LONG_SESSION = inHours(LIMITS.longSessionWarningMs);
export const TIMER_LIFE = inHours(LIMITS.timerLifeMs);
export const MOST_COUNTED = inHours(LIMITS.maxCountedMin * MINUTE_MS);
export const LONGEST_DAY = inHours(LIMITS.longestRankedDayMin * MINUTE_MS);

export const placeText = (rank: number, size: number) =>
    `${ordinal(rank)} of ${size}`;

export const BROWSER_REMINDERS =
    'A browser can’t notify you once it’s closed or your phone is locked.';

/** So that a line never ends in the middle of them. */
export const unbroken = (words: string) => words.replaceAll(' ', '\u00A0');

/** The button that ends the break after that round. */
export const startRoundText = (round: number) => `Start round ${round + 1}`;

export const UNATTENDED = inHours(LIMITS.unattendedMs);

export const CAP_IS_NEAR = `At most ${MOST_COUNTED} count in one go. Pause then, and what follows counts afresh.`;

const WHOLE_HOURS_FROM_MIN = 10 * 60;

/** A long total, whose minutes stop mattering once it has two digits of hours. */
export const hoursText = (minutes: number) =>
    minutes < WHOLE_HOURS_FROM_MIN
        ? formatMinutes(minutes)
        : `${Math.floor(minutes / 60)} h`;
