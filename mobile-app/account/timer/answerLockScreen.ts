import type { Account } from '@/account/account';
import type { LockScreenEvent } from '@/device/lockScreenEvents/contract';

import { reconcileAccount } from './mirrorToDevice';
import { pressButton, untilStoredAndSent } from './pressButton';

/** Once this resolves, the system may end the process. */
export async function answerLockScreen(
    account: Account,
    event: LockScreenEvent
) {
    if (event.kind === 'tap') return account.timer.show();

    const at = account.clock.now() - (Date.now() - event.pressedAt);
    pressButton(account, { ...event, at });
    await Promise.all([
        reconcileAccount(account, 'woken'),
        untilStoredAndSent(account),
    ]);
}
