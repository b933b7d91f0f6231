import { useQuery } from '@tanstack/react-query';

import { useAccount } from '@/account/AccountContext';
import { signOutOf } from '@/account/signIn';
import { useLoad } from '@/api/resources/load';
import { useProfileIfKnown } from '@/api/resources/profile/queries';
import { profileRefresh } from '@/api/resources/profile/refresh';
import { deviceTimeZone } from '@/device/lifecycle';

/** Decides between waiting for her profile, Onboarding and the app. */
export function useGateData() {
    const account = useAccount();
    const me = useProfileIfKnown();
    const firstFetch = useQuery({
        ...profileRefresh(account, deviceTimeZone),
        enabled: me === null,
    });
    const load = useLoad(firstFetch);
    const stage = me === null ? 'waiting' : me.segment ? 'ready' : 'onboarding';
    return {
        stage,
        theme: me?.theme ?? 'system',
        load: { ...load, hasData: false },
        onSignOut: () => void signOutOf(account),
        /** Tabs stay mounted, so moving between them asks for what is stale. */
        refreshStale() {
            void account.cache.queryClient.refetchQueries(
                { type: 'active', stale: true },
                { cancelRefetch: false }
            );
        },
    } as const;
}
