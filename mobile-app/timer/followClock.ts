import { shiftStopwatch } from '@study-timer-friends/rules';

import type { AccountData } from '@/api/accountData';

/**
 * A start in the future was stamped by a fast clock that we have only now
 * learned of. Left there, the timer would stand at zero and lose the user's time.
 */
export function followClock({ clock, ledger }: AccountData) {
    clock.store.subscribe(({ offsetMs }, before) => {
        const { timer } = ledger.getState();
        if (!timer || offsetMs >= before.offsetMs) return;
        if (timer.startedAt <= clock.now()) return;
        const byMs = Math.max(
            offsetMs - before.offsetMs,
            before.lastServerTime - timer.startedAt
        );
        ledger.setState({ timer: shiftStopwatch(timer, byMs) });
    });
}
