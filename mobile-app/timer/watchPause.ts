import { SECOND_MS } from '@study-timer-friends/rules';

import type { AccountData } from '@/api/accountData';

/**
 * Calls `check` each second while the timer is paused. One long timeout would
 * fire late after the device slept. Returns what stops it.
 */
export function watchPause({ ledger }: AccountData, check: () => void) {
    let interval: ReturnType<typeof setInterval> | undefined;
    function follow() {
        clearInterval(interval);
        const paused = ledger.getState().timer?.pausedAt != null;
        if (paused) interval = setInterval(check, SECOND_MS);
    }
    follow();
    const unsubscribe = ledger.subscribe(follow);
    return () => {
        unsubscribe();
        clearInterval(interval);
    };
}
