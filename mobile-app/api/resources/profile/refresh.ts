import { canChangeZone } from '@study-timer-friends/rules';

import type { Account } from '@/account/account';

/** Fetches her profile, and follows the device's time zone when it may. */
export async function refreshProfile(account: Account, deviceZone: string) {
    const { client, profile, ledger, clock } = account;
    const before = profile.getState();
    let { data: me } = await client.getMe();

    // Waiting sessions go first, to land on the days that she was shown.
    const sessionsWait = ledger
        .getState()
        .queue.some(
            ({ write, refusal }) => write.kind === 'session.post' && !refusal
        );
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

    const changed = JSON.stringify(me) !== JSON.stringify(before.me);
    // An edit that was saved meanwhile is newer than this reply.
    if (changed && profile.getState() === before) profile.setState({ me });
}
