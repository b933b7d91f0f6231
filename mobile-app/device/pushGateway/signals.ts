// The moments of a countdown that the user has asked to hear.
import {
    instantOfFocus,
    isPaper,
    lengthEndMs,
    LIMITS,
    type Signal,
    signalsOf,
} from '@study-timer-friends/rules';

import { timeText } from '@/device/clockText';
import type { ShownTimer } from '@/device/lockScreen/face';

export const SIGNAL_KINDS: Signal['kind'][] = [
    'start-writing',
    'nearly-over',
    'time-up',
];

export const isSignal = (kind: string) =>
    SIGNAL_KINDS.some((signal) => signal === kind);

const RUNS_ON = 'The timer runs on until you finish it.';

/** In order, those that have passed too. A paused timer has none. */
export function signalDrafts(timer: ShownTimer | null, zone: string) {
    if (!timer?.length || timer.pausedAt !== null) return [];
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
