import { focusMs } from '@study-timer-friends/rules';

import { isUserChange, type LedgerState } from '@/api/queue/writes';
import {
    isSettingsWrite,
    type SettingsChanges,
} from '@/api/resources/account/writes';
import type { Timer } from '@/stores/ledger';
import { SHARING_KEYS, SHARING_NAMES, TIMER_LIFE } from '@/wording';

function privacyWarning({ queue }: LedgerState) {
    const unsent = queue
        .map(({ write }) => write)
        .filter(isSettingsWrite)
        .reduce<SettingsChanges>(
            (all, { changes }) => ({ ...all, ...changes }),
            {}
        );
    const names = SHARING_KEYS.filter((key) => unsent[key] === false).map(
        (key) => `“${SHARING_NAMES[key]}”`
    );
    return (
        names.length > 0 &&
        `You turned off ${names.join(' and ')}, but that hasn’t synced. If you sign out now, others keep seeing what they could before.`
    );
}

const timerWarning = (timer: Timer) => {
    if (timer.pausedAt === null)
        return `Your timer keeps counting with no reminders, and earns nothing after ${TIMER_LIFE}.`;
    return timer.seenFocusMs === focusMs(timer, timer.pausedAt)
        ? 'Your paused timer is saved half an hour into its pause.'
        : 'Your paused timer isn’t saved until you sign in on this device again.';
};

/** Everything that signing out would leave undone, the most harmful first. */
export function signOutWarningFor(ledger: LedgerState, hasDrafts: boolean) {
    const { timer, queue } = ledger;
    const unsent = hasDrafts || queue.some(({ write }) => isUserChange(write));
    const warnings = [
        privacyWarning(ledger),
        timer && `${timerWarning(timer)} It’s best to finish it first.`,
        unsent &&
            'Your unsent changes wait on this device until you sign in again.',
    ].filter(Boolean);
    return warnings.join('\n\n') || 'Everything is saved to your account.';
}
