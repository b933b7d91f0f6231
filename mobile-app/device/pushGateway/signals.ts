// The moments of a countdown that the user has asked to hear.
import {
    breakEndsAt,
    instantOfFocus,
    isPaper,
    lengthEndMs,
    LIMITS,
    liveUntil,
    signalsOf,
} from '@study-timer-friends/rules';

import { timeText } from '@/device/clockText';
import type { ShownTimer } from '@/device/lockScreen/face';
import { startRoundText } from '@/wording';

export const SIGNAL_KINDS = [
    'start-writing',
    'nearly-over',
    'time-up',
    'break-over',
] as const;

export const isSignal = (kind: string) =>
    SIGNAL_KINDS.some((signal) => signal === kind);

interface Draft {
    kind: (typeof SIGNAL_KINDS)[number];
    at: number;
    title: string;
    body: string;
}

const RUNS_ON = 'The timer runs on until you finish it.';

function breakDraft(timer: ShownTimer, at: number, zone: string) {
    return {
        kind: 'break-over' as const,
        at,
        title: 'Break’s over',
        body: `${startRoundText(timer.round)} by ${timeText(liveUntil(timer), zone)}. After that, ${timer.subjectName} is saved as it stands.`,
    };
}

/** In order, those that have passed too. A plain pause has none. */
export function signalDrafts(timer: ShownTimer | null, zone: string): Draft[] {
    if (!timer?.length) return [];
    const breakEnd = breakEndsAt(timer);
    if (breakEnd !== null) return [breakDraft(timer, breakEnd, zone)];
    if (timer.pausedAt !== null) return [];
    const { length, subjectName } = timer;
    const end = timeText(instantOfFocus(timer, lengthEndMs(length)), zone);
    // The time is named, for a reminder that is read or delivered late.
    const pensDown = `${subjectName}: pens down at ${end}.`;
    const words = {
        'start-writing': { title: 'Start writing', body: pensDown },
        'nearly-over': {
            title: `${LIMITS.nearlyOverMin} minutes left`,
            body: pensDown,
        },
        'time-up': {
            title: isPaper(length) ? 'Pens down' : 'Time’s up',
            body: `${subjectName} ended at ${end}. ${RUNS_ON}`,
        },
    };
    return signalsOf(length).map(({ kind, atFocusMs }) => ({
        kind,
        at: instantOfFocus(timer, atFocusMs),
        ...words[kind],
    }));
}
