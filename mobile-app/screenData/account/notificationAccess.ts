import { useQuery } from '@tanstack/react-query';
import { Linking, Platform } from 'react-native';

import { useAccount } from '@/account/AccountContext';
import { reconcileAccount } from '@/account/timer/mirrorToDevice';
import { keys } from '@/api/resources/keys';
import { exactAlarms } from '@/device/exactAlarms';
import { pushGateway } from '@/device/pushGateway';

export function useNotificationAccess() {
    const account = useAccount();
    // A query, so that it is read again when the user comes back from Settings.
    const { data: permission, refetch } = useQuery({
        queryKey: [...keys.lookup, 'notification-permission'],
        queryFn: () => pushGateway.permission(),
    });
    const { data: onTime } = useQuery({
        queryKey: [...keys.lookup, 'exact-alarms'],
        queryFn: exactAlarms.areAllowed,
    });
    const runsLate = permission === 'granted' && onTime === false;
    return {
        permission,
        /** Null unless Android may deliver the user's reminders late. */
        allowExactAlarms: runsLate ? exactAlarms.openSetting : null,
        async ask() {
            await pushGateway.register();
            await Promise.all([
                refetch(),
                reconcileAccount(account, 'foreground'),
            ]);
        },
        /** A browser has no settings page that an app can open. */
        openSystemSettings:
            Platform.OS === 'web' ? null : () => void Linking.openSettings(),
    };
}
