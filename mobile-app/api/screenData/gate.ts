import { useQuery } from '@tanstack/react-query';

import { deviceTimeZone } from '@/device/lifecycle';

import { useAccount } from '../AccountContext';
import { keys } from '../queries/keys';
import { useLoad } from '../queries/load';
import { useProfileIfKnown } from '../queries/profile';
import { signOutOf } from '../signIn';
import { refreshProfile } from '../sync/refreshProfile';

/** Decides between waiting for her profile, Onboarding and the app. */
export function useGateData() {
    const account = useAccount();
    const me = useProfileIfKnown();
    const firstFetch = useQuery({
        queryKey: [...keys.lookup, 'profile'],
        enabled: me === null,
        queryFn: () =>
            refreshProfile(account, deviceTimeZone()).then(() => null),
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
