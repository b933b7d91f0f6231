import { useQuery } from '@tanstack/react-query';
import { Linking, Platform } from 'react-native';

import { useAccount } from '@/account/AccountContext';
import { reconcileAccount } from '@/account/timer/mirrorToDevice';
import { keys } from '@/api/resources/keys';
import { pushGateway } from '@/device/pushGateway';

export function useNotificationAccess() {
    const account = useAccount();
    // A query, so that it is read again when the user comes back from Settings.
    const { data: permission, refetch } = useQuery({
        queryKey: [...keys.lookup, 'notification-permission'],
        queryFn: () => pushGateway.permission(),
    });
    return {
        permission,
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
