import { startSender } from '@/api/queue/sender';
import type { QueuedWrite } from '@/api/queue/writes';
import { isTimerWrite } from '@/api/resources/timer/writes';
import { commit } from '@/timer/commit';
import { compareWithServer } from '@/timer/compareWithServer';

import type { Account } from './account';

/** Starts the account's sender, with the timer's part in it. */
export function syncAccount(account: Account) {
    return startSender(account, {
        // The timer itself carries on, and its later announcements would fail too.
        dropAnnouncement({ key, write }: QueuedWrite) {
            const { queue } = account.ledger.getState();
            // A newer announcement may have replaced it while it was being sent.
            if (!queue.some((one) => one.key === key)) return;
            if (isTimerWrite(write)) commit(account, {}, [], write.id);
            account.writes.remove(key);
        },
        compareTimers: () => compareWithServer(account),
    });
}
