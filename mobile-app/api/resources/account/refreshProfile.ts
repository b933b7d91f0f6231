import { canChangeZone, SECOND_MS } from '@study-timer-friends/rules';
import { queryOptions } from '@tanstack/react-query';

import type { AccountData } from '@/api/accountData';
import { keys } from '@/api/resources/keys';
import { countWaitingSessions } from '@/api/resources/sessions/writes';
import type { Me } from '@/api/types';

export function storeIfChanged(profile: AccountData['profile'], me: Me) {
    const same = JSON.stringify(me) === JSON.stringify(profile.getState().me);
    if (!same) profile.setState({ me });
}

/** Fetches the user's profile, and follows the device's time zone when it may. */
export async function refreshProfile(account: AccountData, deviceZone: string) {
    const { client, profile, ledger, clock } = account;
    const before = profile.getState();
    let { data: me } = await client.getMe();

    // Waiting sessions go first, to land on the days that the user was shown.
    const sessionsWait = countWaitingSessions(ledger.getState().queue) > 0;
    if (
        me.segment !== null &&
        me.timezone !== deviceZone &&
        !sessionsWait &&
        canChangeZone(me.timezone, deviceZone, clock.now())
    ) {
        me = await client.updateMe(null, { timezone: deviceZone }).then(
            ({ data }) => data,
            () => me
        );
    }

    // An edit that was saved meanwhile is newer than this reply.
    if (profile.getState() === before) storeIfChanged(profile, me);
}

// At sign-in, the first screen and the socket both ask within a moment.
const JUST_FETCHED_MS = 3 * SECOND_MS;

/** The same as a query, so that callers share one call. Its data is not used. */
export function profileRefresh(account: AccountData, deviceZone: () => string) {
    return queryOptions({
        queryKey: keys.profileRefresh,
        staleTime: JUST_FETCHED_MS,
        queryFn: () => refreshProfile(account, deviceZone()).then(() => null),
    });
}
