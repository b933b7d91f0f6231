import { logAppFault } from '@/api/errors';
import type { Sender } from '@/api/queue/sender';
import { openLink } from '@/api/realtime/link';
import { createProfileFollower } from '@/api/resources/account/followProfile';
import { profileRefresh } from '@/api/resources/account/refreshProfile';
import { keys } from '@/api/resources/keys';
import { isTimerWrite } from '@/api/resources/timer/writes';
import { deviceTimeZone, onNetworkChange } from '@/device/lifecycle';
import { pushGateway } from '@/device/pushGateway';
import { toast } from '@/toast';

import type { Account } from './account';
import { prefetchForOffline } from './prefetchForOffline';
import { syncAccount } from './syncAccount';

const RECOVERY_GAP_MS = 30_000;

async function fetchEverything(account: Account, sender: Sender) {
    const { queryClient } = account.cache;
    const refreshProfile = () =>
        queryClient.fetchQuery(profileRefresh(account, deviceTimeZone));
    void queryClient.invalidateQueries(
        { predicate: ({ queryKey }) => queryKey !== keys.profileRefresh },
        { cancelRefetch: false }
    );
    // At a first sign-in, only the profile says whether to ask for a timer.
    if (!account.profile.getState().me) await refreshProfile();
    // Waiting sessions go before the profile can move to another time zone.
    await sender.sync();
    await refreshProfile();
    await prefetchForOffline(account);
}

function announceCheer({ preferences }: Account, nickname: string) {
    if (!preferences.getState().notificationsOn) return;
    const title = `${nickname} cheered you on`;
    toast(title);
    void pushGateway.notify({ kind: 'cheer', title, body: 'Keep going.' });
}

/** Keeps an account's queue, socket and cache in touch with the server. */
export function connectAccount(account: Account) {
    const { status } = account;
    const sender = syncAccount(account);
    // What is stored serves until the next chance.
    const catchUp = () =>
        void fetchEverything(account, sender).catch(logAppFault('Catching up'));
    const link = openLink(account, {
        onConnect: catchUp,
        onUnavailable: catchUp,
        onTimerChanged: () => void sender.sync(),
        onProfileChanged: createProfileFollower(account),
        onCheer: (nickname) => announceCheer(account, nickname),
    });
    sender.onDelivered((delivered) => {
        if (delivered.some(isTimerWrite)) link.announcePresence();
    });

    let recoveredAt = -Infinity;
    const stops = [
        sender.stop,
        link.close,
        account.profile.subscribe(({ me }, { me: before }) => {
            const isNew = ({ id }: { id: string }) =>
                before?.subjects.every((had) => had.id !== id);
            // A new subject's papers would otherwise wait for the next launch.
            if (me?.subjects.some(isNew))
                prefetchForOffline(account).catch(
                    logAppFault('Fetching ahead')
                );
        }),
        // No event tells of the timers that expired meanwhile.
        account.clock.onLeap(() => account.cache.refetch('squads')),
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
    ];
    // The rest waits to hear of the socket, so that no change falls between.
    void sender.send();

    return {
        onReopened() {
            if (link.isConnected()) return catchUp();
            link.reconnect();
            void sender.send();
        },
        stop: () => stops.forEach((stop) => stop()),
    };
}
