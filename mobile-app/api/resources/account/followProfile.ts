import type { AccountData } from '@/api/accountData';
import { logAppFault } from '@/api/errors';

import { storeIfChanged } from './refreshProfile';

/**
 * Makes the answer to news of the user's profile. It leaves the time zone alone, or
 * two devices in different zones would take turns at it for ever.
 */
export function createProfileFollower({ client, profile }: AccountData) {
    async function fetchLatest(): Promise<void> {
        const before = profile.getState();
        const { data } = await client.getMe();
        // Whatever was stored meanwhile may be older than the news, or newer.
        if (profile.getState() !== before) return fetchLatest();
        storeIfChanged(profile, data);
    }
    let latest = Promise.resolve();
    return () =>
        (latest = latest
            .then(fetchLatest)
            .catch(logAppFault('Following the profile')));
}
