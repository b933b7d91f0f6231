import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Unsubscribe } from './unsubscribe';

// NetInfo would probe a third party's host. Only the API's own replies can
// tell whether the API is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const isAway = () => AppState.currentState === 'background';

/**
 * iOS also turns `inactive` under a permission prompt or Control Centre. That
 * is not leaving the app, so coming back from it is not a reopening.
 */
function onPresenceChange(handler: (away: boolean) => void): Unsubscribe {
    let away = isAway();
    const subscription = AppState.addEventListener('change', (state) => {
        if (state !== (away ? 'active' : 'background')) return;
        away = !away;
        handler(away);
    });
    return () => subscription.remove();
}

export function onForeground(handler: () => void): Unsubscribe {
    return onPresenceChange((away) => {
        if (!away) handler();
    });
}

export function onBackground(handler: () => void): Unsubscribe {
    return onPresenceChange((away) => {
        if (away) handler();
    });
}

/** Calls back with the present state too. Unknown counts as online. */
export function onNetworkChange(
    handler: (online: boolean) => void
): Unsubscribe {
    return NetInfo.addEventListener(({ isConnected }) =>
        handler(isConnected !== false)
    );
}

export function deviceTimeZone(): string {
    return Intl.DateTimeFormat().resolvedOptions().timeZone;
}
