import { startSender } from '@/api/queue/sender';
import {
    isSessionWrite,
    isTaskWrite,
    isTimerWrite,
    type Write,
} from '@/api/queue/writes';
import { openLink } from '@/api/realtime/link';
import { keys } from '@/api/resources/keys';
import { refreshProfile } from '@/api/resources/profile/refresh';
import {
    deviceTimeZone,
    onForeground,
    onNetworkChange,
} from '@/device/lifecycle';
import { pushGateway } from '@/device/pushGateway';
import { onStorageChange } from '@/device/storage';
import { accountKey } from '@/stores/accountStorage';
import { toast } from '@/toast';

import type { Account } from './account';
import { mirrorToDevice, reconcileAccount } from './mirrorToDevice';
import { stockForOffline } from './stockForOffline';
import { whenIdle } from './whenIdle';

const RECOVERY_GAP_MS = 30_000;

function keysChangedBy(write: Write): (readonly string[])[] {
    if (isTimerWrite(write)) return [keys.squads];
    if (isTaskWrite(write)) return [keys.tasks];
    const shared = [keys.league, keys.squads];
    return isSessionWrite(write) ? [keys.sessions, ...shared] : shared;
}

/** Ties an open account to the network and the device. Returns what stops it. */
export function runAccount(account: Account): () => void {
    const { cache, status, clock, ledger, preferences, profile } = account;

    function onDelivered(delivered: Write[]) {
        for (const queryKey of new Set(delivered.flatMap(keysChangedBy))) {
            void cache.queryClient.invalidateQueries({ queryKey });
        }
        if (delivered.some(isTimerWrite)) link.announcePresence();
    }
    const sender = startSender(account, { onDelivered, whenIdle });

    function catchUp() {
        void cache.queryClient.invalidateQueries(undefined, {
            cancelRefetch: false,
        });
        sender
            .sync()
            .then(() => refreshProfile(account, deviceTimeZone()))
            .then(() => stockForOffline(account))
            // The stored profile serves until the next chance.
            .catch(() => undefined);
    }

    const link = openLink(account, {
        onConnect: catchUp,
        onTimerChanged: () => void sender.sync(),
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
    const shared = Object.entries({ ledger, preferences, profile });
    const stops = [
        sender.stop,
        link.close,
        cache.keepSaved(),
        mirrorToDevice(account),
        onForeground(() => {
            status.setState({ reopenedAt: clock.now() });
            void reconcileAccount(account, 'foreground');
            link.reconnect(false);
            catchUp();
        }),
        onNetworkChange((online) => {
            if (!online) status.setState({ reachable: false });
            link.reconnect(!online);
            if (online) void sender.sync();
        }),
        status.subscribe(({ reachable }, before) => {
            if (!reachable || before.reachable) return;
            // A filter that blocks only some calls flips this on every round.
            if (performance.now() - recoveredAt < RECOVERY_GAP_MS) return;
            recoveredAt = performance.now();
            catchUp();
        }),
        onStorageChange((changedKey) => {
            for (const [key, store] of shared) {
                if (changedKey === accountKey(account.userId, key)) {
                    void store.reload();
                }
            }
        }),
    ];
    catchUp();
    return () => stops.forEach((stop) => stop());
}
