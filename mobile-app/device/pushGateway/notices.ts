import {
    expiresAt,
    focusMs,
    instantAt,
    type Length,
    LIMITS,
    liveUntil,
    localDate,
    localTime,
    nextMonday,
    SECOND_MS,
    type Stopwatch,
    totalMs,
    weekAround,
    wholeMinutes,
} from '@study-timer-friends/rules';

import { timeText } from '@/device/clockText';
import { LONG_SESSION, TIMER_LIFE } from '@/wording';

const RUNNING_KINDS = ['long-session', 'last-call'] as const;
const PAUSED_KINDS = ['break'] as const;
const SYNC_KINDS = ['sunday-sync', 'monday-sync'] as const;
const OPTIONAL_KINDS = ['new-week', 'cheer'] as const;

/** A kind is also its notification's id, so a kind never shows twice. */
export const NOTICE_KINDS = [
    ...RUNNING_KINDS,
    ...PAUSED_KINDS,
    ...SYNC_KINDS,
    ...OPTIONAL_KINDS,
];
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

export type NoticedTimer = Stopwatch & {
    subjectName: string;
    length: Length | null;
    seenFocusMs?: number;
};

export interface NoticeFacts {
    timer: NoticedTimer | null;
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

function runningDrafts(timer: NoticedTimer, zone: string): Draft[] {
    const deadline = expiresAt(timer);
    const lastCall: Draft = {
        kind: 'last-call',
        at: timer.startedAt + LIMITS.lastCallMs,
        title: `Finish by ${timeText(deadline, zone)} to keep your points`,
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
    return warning.at < deadline ? [warning, lastCall] : [lastCall];
}

function pausedDrafts(
    timer: NoticedTimer,
    pausedAt: number,
    zone: string
): Draft[] {
    const savedAt = liveUntil(timer);
    const reminder: Draft = {
        kind: 'break',
        at: pausedAt + LIMITS.breakReminderMs,
        title: `Back to ${timer.subjectName}?`,
        body: `Resume by ${timeText(savedAt, zone)} to carry on. After that, the session is saved as it stands.`,
    };
    // The session that a long pause saves still needs the app, to be sent.
    const date = localDate(timer.startedAt, zone);
    const counts =
        wholeMinutes(focusMs(timer, pausedAt)) >= LIMITS.minCountedMin;
    const toSend = [
        ...sundayDrafts(date, zone),
        ...(timer.seenFocusMs ? [mondayDraft(nextMonday(date), zone)] : []),
    ].filter(({ at }) => counts && at >= savedAt);
    return reminder.at < savedAt ? [reminder, ...toSend] : toSend;
}

function timerDrafts(timer: NoticedTimer, zone: string): Draft[] {
    return timer.pausedAt === null
        ? runningDrafts(timer, zone)
        : pausedDrafts(timer, timer.pausedAt, zone);
}

const WAITING = 'Your points are waiting to sync';

function sundayDrafts(date: string, zone: string): Draft[] {
    return SUNDAY_SYNC_TIMES.map((time) => ({
        kind: 'sunday-sync',
        at: instantAt(weekAround(date).to, time, zone),
        title: WAITING,
        body: 'Open the app online before the week closes at midnight.',
    }));
}

function mondayDraft(monday: string, zone: string): Draft {
    return {
        kind: 'monday-sync',
        at: instantAt(monday, MONDAY_SYNC_TIME, zone),
        title: WAITING,
        body: 'Open the app online before noon, so that your last session still counts.',
    };
}

function syncDrafts(today: string, zone: string): Draft[] {
    return [
        mondayDraft(weekAround(today).from, zone),
        ...sundayDrafts(today, zone),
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
        ...(hasWaitingPoints ? syncDrafts(today, zone) : []),
        ...(timer ? timerDrafts(timer, zone) : []),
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
            ...(timer?.pausedAt === null ? [] : RUNNING_KINDS),
            ...(timer?.pausedAt == null ? PAUSED_KINDS : []),
            ...(hasWaitingPoints ? [] : SYNC_KINDS),
            ...(notificationsOn ? [] : OPTIONAL_KINDS),
        ],
    };
}
