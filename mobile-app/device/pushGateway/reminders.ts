import {
    breakWarningMs,
    carriedSinceBreakMs,
    countsUntil,
    datedAt,
    expiresAt,
    focusMs,
    HOUR_MS,
    instantAt,
    instantOfFocus,
    lastResumedAt,
    LIMITS,
    liveUntil,
    localDate,
    localTime,
    nextMonday,
    pointsFor,
    SECOND_MS,
    sittingFocusMs,
    weekAround,
    wholeMinutes,
} from '@study-timer-friends/rules';

import { timeText } from '@/device/clockText';
import type { ShownTimer } from '@/device/lockScreen/face';
import { CAP_IS_NEAR, counted, TIMER_LIFE } from '@/wording';

import { EVE_KINDS, examDrafts, type TitledExam } from './examEves';
import { isSignal, SIGNAL_KINDS, signalDrafts } from './signals';

const RUNNING_KINDS = ['long-session', 'last-call'] as const;
const PAUSED_KINDS = ['break'] as const;
const TIMER_KINDS = [...SIGNAL_KINDS, ...RUNNING_KINDS, ...PAUSED_KINDS];
const SYNC_KINDS = ['sunday-sync', 'monday-sync'] as const;
const OPTIONAL_KINDS = ['new-week', 'cheer', ...EVE_KINDS] as const;

/** A kind is also its notification's id, so a kind never shows twice. */
export const REMINDER_KINDS = [
    ...TIMER_KINDS,
    ...SYNC_KINDS,
    ...OPTIONAL_KINDS,
];
export type ReminderKind = (typeof REMINDER_KINDS)[number];

export const isAboutTimer = (kind: string) =>
    TIMER_KINDS.some((timerKind) => timerKind === kind);

export interface Reminder {
    kind: ReminderKind;
    title: string;
    body: string;
    at: number;
    /** Arrives without a sound. */
    quiet: boolean;
}

export interface ReminderPlan {
    scheduled: Reminder[];
    /** Kinds that are no longer true or wanted, even if already delivered. */
    withdrawn: ReminderKind[];
}

export interface ReminderFacts {
    /** Stamped in server time. */
    timer: ShownTimer | null;
    /** Counted in the timer's week without it. They decide how its points round. */
    weekMinutes?: number;
    /** A session that could count is waiting to sync. */
    hasWaitingPoints: boolean;
    /** Of the subjects that the user takes. */
    exams?: TitledExam[];
    /** Silences the week, cheers and exams, never what protects a timer or points. */
    notificationsOn: boolean;
}

type Draft = Omit<Reminder, 'quiet'>;

const NIGHT = { from: '22:00', to: '07:00' };
const NEW_WEEK_TIME = '08:00';
// The later times are for sessions that finish on Sunday evening itself.
const SUNDAY_SYNC_TIMES = ['18:00', '20:00', '21:45'];
// A session that crossed Sunday midnight has until noon to arrive.
const MONDAY_SYNC_TIME = '09:00';
// iOS refuses a time that has passed by the moment it is asked.
export const MIN_LEAD_MS = 2 * SECOND_MS;

export const NO_REMINDERS: ReminderPlan = {
    scheduled: [],
    withdrawn: REMINDER_KINDS,
};

function isNight(at: number, zone: string): boolean {
    const time = localTime(at, zone);
    return time >= NIGHT.from || time < NIGHT.to;
}

/** What the running stretch would add to the week by then. */
function pointsAtStake(timer: ShownTimer, weekMinutes: number, at: number) {
    const stretchMin = wholeMinutes(at - lastResumedAt(timer));
    const beforeMin =
        weekMinutes + wholeMinutes(focusMs(timer, at)) - stretchMin;
    return pointsFor(beforeMin + stretchMin) - pointsFor(beforeMin);
}

function lastCallDraft(
    timer: ShownTimer,
    weekMinutes: number,
    at: number,
    zone: string
): Draft {
    const by = timeText(countsUntil(timer), zone);
    if (countsUntil(timer) < expiresAt(timer)) {
        const title = `Take a break by ${by} to keep earning points`;
        return { kind: 'last-call', at, title, body: CAP_IS_NEAR };
    }
    return {
        kind: 'last-call',
        at,
        title: `Finish by ${by} to keep your ${counted(pointsAtStake(timer, weekMinutes, at), 'point')}`,
        body: `After ${TIMER_LIFE} untouched, your ${timer.subjectName} time is saved to your history but earns no points.`,
    };
}

function runningDrafts(
    timer: ShownTimer,
    weekMinutes: number,
    zone: string
): Draft[] {
    const lastCallAt = countsUntil(timer) - LIMITS.lastCallLeadMs;
    const lastCall = lastCallDraft(timer, weekMinutes, lastCallAt, zone);
    const hours = Math.floor(
        (carriedSinceBreakMs(timer) + breakWarningMs(timer)) / HOUR_MS
    );
    const warning: Draft = {
        kind: 'long-session',
        at: instantOfFocus(timer, breakWarningMs(timer)),
        title: `${counted(hours, 'hour')} of ${timer.carriedMs > 0 ? 'study' : timer.subjectName}`,
        body: 'Still studying? Take a break, or open the app to finish.',
    };
    return warning.at < expiresAt(timer) ? [warning, lastCall] : [lastCall];
}

function pausedDrafts(
    timer: ShownTimer,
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
    // Unless the server has heard of this pause, its session needs the app to be sent.
    const date = localDate(datedAt(timer), zone);
    const isHeard = (timer.seenFocusMs ?? -1) >= focusMs(timer, pausedAt);
    const counts =
        wholeMinutes(sittingFocusMs(timer, pausedAt)) >= LIMITS.minCountedMin;
    const toSend = sundayDrafts(date, zone).filter(
        ({ at }) => counts && !isHeard && at >= savedAt
    );
    // A break ends in a signal of its own.
    return timer.breakMs === null ? [reminder, ...toSend] : toSend;
}

function timerDrafts(facts: ReminderFacts, zone: string): Draft[] {
    const { timer, weekMinutes = 0 } = facts;
    if (!timer) return [];
    return timer.pausedAt === null
        ? runningDrafts(timer, weekMinutes, zone)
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

/** The next reminder of each kind that applies. Times are the server's. */
export function planReminders(
    facts: ReminderFacts,
    zone: string,
    now: number
): ReminderPlan {
    const { timer, hasWaitingPoints, notificationsOn } = facts;
    const today = localDate(now, zone);
    const signals = signalDrafts(timer, zone);
    const lastSignal = signals.filter(({ at }) => at <= now).at(-1);
    const reminders = [
        ...(hasWaitingPoints ? syncDrafts(today, zone) : []),
        ...timerDrafts(facts, zone),
        ...(notificationsOn
            ? [
                  ...newWeekDrafts(today, zone),
                  ...examDrafts(facts.exams ?? [], zone, now),
              ]
            : []),
    ].filter(({ at }) => at >= now + MIN_LEAD_MS);
    const upcoming = [...signals.filter(({ at }) => at > now), ...reminders];
    const next = REMINDER_KINDS.flatMap(
        (kind) => upcoming.find((draft) => draft.kind === kind) ?? []
    );

    return {
        // A forgotten timer is no reason to wake anyone, but the user asked for signals.
        scheduled: next.map((draft) => ({
            ...draft,
            quiet: !isSignal(draft.kind) && isNight(draft.at, zone),
        })),
        withdrawn: [
            ...SIGNAL_KINDS.filter((kind) => kind !== lastSignal?.kind),
            ...(timer?.pausedAt === null ? [] : RUNNING_KINDS),
            ...(timer?.pausedAt == null ? PAUSED_KINDS : []),
            ...(hasWaitingPoints ? [] : SYNC_KINDS),
            ...(notificationsOn ? [] : OPTIONAL_KINDS),
        ],
    };
}
