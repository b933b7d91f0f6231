import { focusMs, paperLeftMs } from '@study-timer-friends/rules';

import type { Account } from '@/account/account';
import { waitingWrites } from '@/api/queue/waiting';
import type { Button } from '@/device/lockScreenEvents/contract';

// Android allows a minute. What is still unsent then goes at the next launch.
const CHANCE_TO_SEND_MS = 25_000;

/** A Lock Screen button, pressed at that time on the account's clock. */
export function pressButton(
    { ledger, timer: commands }: Account,
    { button, sittingId, at }: { button: Button; sittingId: string; at: number }
) {
    const { timer, ended } = ledger.getState();
    const pressedOn = timer ?? (ended?.by === 'pause' ? ended.timer : null);
    if (pressedOn?.sitting.id !== sittingId) return;
    if (button !== 'finish') {
        commands[button](at);
        return commands.answerLater(at);
    }

    commands.show();
    // Before pens down it is left to the timer's own Finish, which asks first.
    if (paperLeftMs(pressedOn.length, focusMs(pressedOn, at)) > 0) return;
    commands.finish(at);
}

/** Resolves once the ledger is stored, and its queue sent or given its chance. */
export async function untilStoredAndSent({ ledger }: Account) {
    await ledger.saved();
    await new Promise<void>((resolve) => {
        const timeout = setTimeout(stop, CHANCE_TO_SEND_MS);
        const unsubscribe = ledger.subscribe(stopIfSent);
        function stop() {
            clearTimeout(timeout);
            unsubscribe();
            resolve();
        }
        function stopIfSent() {
            if (waitingWrites(ledger.getState().queue).length === 0) stop();
        }
        stopIfSent();
    });
    await ledger.saved();
}
