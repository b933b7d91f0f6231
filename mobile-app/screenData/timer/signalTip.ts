import { useStore } from 'zustand';

import { useAccount } from '@/account/AccountContext';
import { useNotificationAccess } from '@/screenData/account/notificationAccess';
import type { Timer } from '@/stores/ledger';

/** Warns the user when a locked phone would not chime at the end of their countdown. */
export function useSignalTip({ length }: Timer) {
    const { preferences } = useAccount();
    const dismissed = useStore(
        preferences,
        (state) => state.signalTipDismissed
    );
    const { permission, openSystemSettings } = useNotificationAccess();
    if (!length || dismissed || permission !== 'denied' || !openSystemSettings)
        return null;
    return {
        title: 'A locked phone won’t chime',
        detail: 'Keep this screen open, or turn on notifications for this app.',
        action: { title: 'Open Settings', onPress: openSystemSettings },
        onDismiss: () => preferences.setState({ signalTipDismissed: true }),
    };
}
