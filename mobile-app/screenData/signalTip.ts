import { useStore } from 'zustand';

import { useAccount } from '@/account/AccountContext';
import type { Timer } from '@/stores/ledger';

import { useNotificationAccess } from './notificationAccess';

/** Warns her when a locked phone would not chime at the end of her countdown. */
export function useSignalTip({ length }: Timer) {
    const { preferences } = useAccount();
    const dismissed = useStore(
        preferences,
        (state) => state.signalTipDismissed
    );
    const { permission, openSystemSettings, allowExactAlarms } =
        useNotificationAccess();
    if (!length || dismissed) return null;
    const onDismiss = () => preferences.setState({ signalTipDismissed: true });

    if (permission === 'denied' && openSystemSettings) {
        return {
            title: 'A locked phone won’t chime',
            detail: 'Keep this screen open, or turn on notifications for this app.',
            actionTitle: 'Open Settings',
            onAct: openSystemSettings,
            onDismiss,
        };
    }
    return (
        allowExactAlarms && {
            title: 'A locked phone may chime late',
            detail: 'Android can hold it back by up to an hour, unless you allow alarms for this app.',
            actionTitle: 'Allow alarms',
            onAct: allowExactAlarms,
            onDismiss,
        }
    );
}
