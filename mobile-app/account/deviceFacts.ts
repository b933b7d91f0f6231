import { withWaitingSettings } from '@/api/resources/profile/writes';
import { knownSessions } from '@/api/resources/sessions/known';
import type { DeviceFacts } from '@/device/display';

import type { Account } from './account';

export const SIGNED_OUT: DeviceFacts = {
    timer: null,
    clockOffsetMs: 0,
    timezone: null,
    hasWaitingPoints: false,
    notificationsOn: false,
    appBlockingOn: false,
};

/** What the Lock Screen, notifications and shields are derived from. */
export function deviceFactsOf(account: Account): DeviceFacts {
    const { clock, preferences, profile } = account;
    const { timer, queue } = account.ledger.getState();
    const { me } = profile.getState();
    if (!me?.segment) return SIGNED_OUT;
    const unsent = knownSessions([], queue, clock.now(), me.timezone);
    return {
        timer,
        clockOffsetMs: clock.store.getState().offsetMs,
        timezone: me.timezone,
        hasWaitingPoints: unsent.some(({ counted }) => counted),
        notificationsOn: preferences.getState().notificationsOn,
        appBlockingOn: withWaitingSettings(me, queue).appBlockingOn,
    };
}
