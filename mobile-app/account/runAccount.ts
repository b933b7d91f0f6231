import { onBackground, onForeground } from '@/device/lifecycle';
import { askToKeepStorage, onStorageChange } from '@/device/storage';
import { accountKey } from '@/stores/account/accountStorage';
import { watchPause } from '@/timer/watchPause';

import type { Account } from './account';
import { connectAccount } from './connectAccount';
import { holdUpdates } from './holdUpdates';
import { mirrorToDevice } from './timer/mirrorToDevice';

function followOtherTabs(account: Account, reopen: () => unknown) {
    const { ledger, otherDevice, preferences, noteDrafts, profile } = account;
    const shared = Object.entries({
        ledger,
        otherDevice,
        preferences,
        noteDrafts,
        profile,
    });
    return onStorageChange((changedKey) => {
        for (const [key, store] of shared) {
            if (changedKey === accountKey(account.userId, key)) {
                // Going on would write this tab's older state over it.
                store.reload().catch(reopen);
            }
        }
    });
}

/**
 * Ties an open account to the network and the device. Returns what stops it.
 * `reopen` is called when another tab has stored what this one cannot read.
 */
export function runAccount(
    account: Account,
    reopen: () => unknown
): () => void {
    const connection = connectAccount(account);
    const mirror = mirrorToDevice(account);
    const stops = [
        connection.stop,
        mirror.stop,
        account.cache.keepSaved(),
        holdUpdates(account),
        watchPause(account, account.timer.settle),
        followOtherTabs(account, reopen),
        onBackground(account.clock.remember),
        onForeground(() => {
            // First, so that the other two see the timer as reopening leaves it.
            account.timer.noteReopened();
            connection.onReopened();
            mirror.onReopened();
        }),
    ];
    askToKeepStorage();
    return () => stops.forEach((stop) => stop());
}
