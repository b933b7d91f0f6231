import {
    expiresAt,
    formatDate,
    instantAt,
    LIMITS,
    localDate,
    localTime,
    nextMonday,
    SECOND_MS,
    type Stopwatch,
    totalMs,
    weekAround,
} from '@study-timer-friends/rules';

import { LONG_SESSION, TIMER_LIFE } from '@/wording';

const TIMER_KINDS = ['long-session', 'last-call'] as const;
const SYNC_KINDS = ['sunday-sync', 'monday-sync'] as const;
const OPTIONAL_KINDS = ['new-week', 'cheer'] as const;

/** A kind is also its notification's id, so a kind never shows twice. */
export const NOTICE_KINDS = [...TIMER_KINDS, ...SYNC_KINDS, ...OPTIONAL_KINDS];
export type NoticeKind = (typeof NOTICE_KINDS)[number];

export interface Notice {
    kind: NoticeKind;
    title: string;
    body: string;
    at: number;
    /** Arrives without a sound. */
    quiet: boolean;
}

export interface NoticePlan {
    scheduled: Notice[];
    /** Kinds that are no longer true or wanted, even if already delivered. */
    withdrawn: NoticeKind[];
}

export interface NoticeFacts {
    timer: (Stopwatch & { subjectName: string }) | null;
    /** A session that could count is waiting to sync. */
    hasWaitingPoints: boolean;
    /** Silences the week and cheers, never what protects a timer or points. */
    notificationsOn: boolean;
}

type Draft = Omit<Notice, 'quiet'>;

const NIGHT = { from: '22:00', to: '07:00' };
const NEW_WEEK_TIME = '08:00';
// The later times are for sessions that finish on Sunday evening itself.
const SUNDAY_SYNC_TIMES = ['18:00', '20:00', '21:45'];
// A session that crossed Sunday midnight has until noon to arrive.
const MONDAY_SYNC_TIME = '09:00';
// iOS refuses a time that has passed by the moment it is asked.
const MIN_LEAD_MS = 2 * SECOND_MS;

export const NO_NOTICES: NoticePlan = {
    scheduled: [],
    withdrawn: NOTICE_KINDS,
};

function isNight(at: number, zone: string): boolean {
    const time = localTime(at, zone);
    return time >= NIGHT.from || time < NIGHT.to;
}

function spokenTime(at: number, zone: string): string {
    const wallClock = `${localDate(at, zone)} ${localTime(at, zone)}`;
    return formatDate(wallClock, 'h:mm a');
}

function timerDrafts(
    timer: NonNullable<NoticeFacts['timer']>,
    zone: string
): Draft[] {
    const deadline = expiresAt(timer);
    const lastCall: Draft = {
        kind: 'last-call',
        at: timer.startedAt + LIMITS.lastCallMs,
        title: `Finish by ${spokenTime(deadline, zone)} to keep your points`,
        body: `After ${TIMER_LIFE}, your ${timer.subjectName} session is saved to your history but earns no points.`,
    };
    const warning: Draft = {
        kind: 'long-session',
        at:
            timer.startedAt +
            totalMs(timer.pauses) +
            LIMITS.longSessionWarningMs,
        title: `${LONG_SESSION} of ${timer.subjectName}`,
        body: 'Still studying? Take a break, or open the app to finish.',
    };
    const reachesWarning = timer.pausedAt === null && warning.at < deadline;
    return reachesWarning ? [warning, lastCall] : [lastCall];
}

function syncDrafts(today: string, zone: string): Draft[] {
    const { from: monday, to: sunday } = weekAround(today);
    const title = 'Your points are waiting to sync';
    return [
        {
            kind: 'monday-sync',
            at: instantAt(monday, MONDAY_SYNC_TIME, zone),
            title,
            body: 'Open the app online before noon, so that last night still counts.',
        },
        ...SUNDAY_SYNC_TIMES.map((time): Draft => ({
            kind: 'sunday-sync',
            at: instantAt(sunday, time, zone),
            title,
            body: 'Open the app online before the week closes at midnight.',
        })),
    ];
}

function newWeekDrafts(today: string, zone: string): Draft[] {
    return [weekAround(today).from, nextMonday(today)].map((monday) => ({
        kind: 'new-week',
        at: instantAt(monday, NEW_WEEK_TIME, zone),
        title: 'A new week has started',
        body: 'Everyone is back on zero. Your first session puts you in a division.',
    }));
}

/** The next notice of each kind that applies. Times are the server's. */
export function planNotices(
    { timer, hasWaitingPoints, notificationsOn }: NoticeFacts,
    zone: string,
    now: number
): NoticePlan {
    const today = localDate(now, zone);
    const upcoming = [
        ...(timer ? timerDrafts(timer, zone) : []),
        ...(hasWaitingPoints ? syncDrafts(today, zone) : []),
        ...(notificationsOn ? newWeekDrafts(today, zone) : []),
    ].filter(({ at }) => at >= now + MIN_LEAD_MS);
    const next = NOTICE_KINDS.flatMap(
        (kind) => upcoming.find((draft) => draft.kind === kind) ?? []
    );

    return {
        // A forgotten timer is no reason to wake anyone.
        scheduled: next.map((draft) => ({
            ...draft,
            quiet: isNight(draft.at, zone),
        })),
        withdrawn: [
            ...(timer ? [] : TIMER_KINDS),
            ...(hasWaitingPoints ? [] : SYNC_KINDS),
            ...(notificationsOn ? [] : OPTIONAL_KINDS),
        ],
    };
}
