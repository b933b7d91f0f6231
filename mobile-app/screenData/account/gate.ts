import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useAccount } from '@/account/AccountContext';
import { signOutOf } from '@/account/signIn';
import { useProfileIfKnown } from '@/api/resources/account/queries';
import { profileRefresh } from '@/api/resources/account/refreshProfile';
import { useLoad } from '@/api/resources/load';
import type { Me } from '@/api/types';
import { deviceTimeZone } from '@/device/lifecycle';

function stageOf(me: Me | null, isShutOut: boolean) {
    if (isShutOut || me?.suspended) return 'suspended';
    if (me === null) return 'waiting';
    return me.segment ? 'ready' : 'onboarding';
}

/** Decides between waiting for the profile, a suspension, Onboarding and the app. */
export function useGateData() {
    const account = useAccount();
    const me = useProfileIfKnown();
    const firstFetch = useQuery({
        ...profileRefresh(account, deviceTimeZone),
        enabled: me === null,
    });
    const load = useLoad(firstFetch);
    return {
        stage: stageOf(
            me,
            useStore(account.status, ({ shutOut }) => shutOut !== null)
        ),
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
