import { logAppFault } from '@/api/errors';
import { openLink } from '@/api/realtime/link';
import { createProfileFollower } from '@/api/resources/account/followProfile';
import { profileRefresh } from '@/api/resources/account/refreshProfile';
import { keys } from '@/api/resources/keys';
import { isTimerWrite } from '@/api/resources/timer/writes';
import {
    deviceTimeZone,
    onBackground,
    onForeground,
    onNetworkChange,
} from '@/device/lifecycle';
import { pushGateway } from '@/device/pushGateway';
import { askToKeepStorage, onStorageChange } from '@/device/storage';
import { accountKey } from '@/stores/account/accountStorage';
import { watchPause } from '@/timer/watchPause';
import { toast } from '@/toast';

import type { Account } from './account';
import { holdUpdates } from './holdUpdates';
import { stockForOffline } from './stockForOffline';
import { syncAccount } from './syncAccount';
import { mirrorToDevice } from './timer/mirrorToDevice';
import { whenIdle } from './whenIdle';

const RECOVERY_GAP_MS = 30_000;

/**
 * Ties an open account to the network and the device. Returns what stops it.
 * `reopen` is called when another tab has stored what this one cannot read.
 */
export function runAccount(
    account: Account,
    reopen: () => unknown
): () => void {
    const { cache, status, ledger, preferences, noteDrafts, profile, timer } =
        account;

    const sender = syncAccount(account, {
        whenIdle,
        onDelivered(delivered) {
            if (delivered.some(isTimerWrite)) link.announcePresence();
        },
    });

    const refreshProfile = () =>
        cache.queryClient.fetchQuery(profileRefresh(account, deviceTimeZone));

    async function fetchEverything() {
        void cache.queryClient.invalidateQueries(
            { predicate: ({ queryKey }) => queryKey !== keys.profileRefresh },
            { cancelRefetch: false }
        );
        // At a first sign-in, only her profile says whether to ask for a timer.
        if (!profile.getState().me) await refreshProfile();
        await sender.sync();
        await refreshProfile();
        await stockForOffline(account);
    }
    // What is stored serves until the next chance.
    const catchUp = () =>
        void fetchEverything().catch(logAppFault('Catching up'));

    const link = openLink(account, {
        onConnect: catchUp,
        onUnavailable: catchUp,
        onTimerChanged: () => void sender.sync(),
        onProfileChanged: createProfileFollower(account),
        onCheer(nickname) {
            if (!preferences.getState().notificationsOn) return;
            const title = `${nickname} cheered you on`;
            toast(title);
            void pushGateway.notify({
                kind: 'cheer',
                title,
                body: 'Keep going.',
            });
        },
    });

    let recoveredAt = -Infinity;
    const shared = Object.entries({ ledger, preferences, noteDrafts, profile });
    const stops = [
        sender.stop,
        link.close,
        cache.keepSaved(),
        // Ahead of the mirror, so that it shows the timer as reopening leaves it.
        onForeground(() => {
            timer.noteReopened();
            if (link.isConnected()) return catchUp();
            link.reconnect();
            void sender.send();
        }),
        mirrorToDevice(account),
        holdUpdates(account),
        watchPause(account, timer.settle),
        onBackground(account.clock.remember),
        onNetworkChange((online) => {
            if (!online) status.setState({ outage: 'offline' });
            // Offline, a socket that seems connected is known to be dead.
            if (!online || !link.isConnected())
                link.reconnect({ hasNetwork: online });
            if (online) void sender.send();
        }),
        status.subscribe(({ outage }, before) => {
            if (outage || !before.outage) return;
            // A filter that blocks only some calls flips this on every round.
            if (performance.now() - recoveredAt < RECOVERY_GAP_MS) return;
            recoveredAt = performance.now();
            catchUp();
        }),
        onStorageChange((changedKey) => {
            for (const [key, store] of shared) {
                if (changedKey === accountKey(account.userId, key)) {
                    // Going on would write this tab's older state over it.
                    store.reload().catch(reopen);
                }
            }
        }),
    ];
    askToKeepStorage();
    // The rest waits to hear of the socket, so that no change falls between.
    void sender.send();
    return () => stops.forEach((stop) => stop());
}
