import {
    StackActions,
    useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useMemo } from 'react';

import type { Account } from '@/account/account';
import { AccountProvider, useAccount } from '@/account/AccountContext';
import { StalledScreen } from '@/components/account/StalledScreen';
import { Appearance } from '@/components/kit/Appearance';
import { pushGateway } from '@/device/pushGateway';
import { isAboutTimer } from '@/device/pushGateway/reminders';
import { useGateData } from '@/screenData/account/gate';

import { SuspendedRoute } from './account';
import { appLinking } from './appAddresses';
import { AppStack } from './AppStack';
import { NavigationRoot } from './NavigationRoot';
import { Overlays } from './Overlays';
import type { AppParams } from './params';

function Gate() {
    const { stage, theme, refreshStale, ...stalled } = useGateData();
    const { timer, studiesDraft } = useAccount();
    const onboarded = stage === 'ready';
    const linking = useMemo(
        () => appLinking(onboarded, studiesDraft.getState),
        [onboarded, studiesDraft]
    );
    const navigation = useNavigationContainerRef<AppParams>();
    useEffect(() => {
        if (stage !== 'ready') return;
        return pushGateway.onMessage(({ kind }) => {
            if (isAboutTimer(kind)) timer.show();
            if (kind !== 'new-week' || !navigation.isReady()) return;
            navigation.dispatch(
                StackActions.popTo('Tabs', { screen: 'League' })
            );
        });
    }, [stage, navigation, timer]);

    return (
        <Appearance choice={theme}>
            {stage === 'waiting' ? (
                <StalledScreen {...stalled} />
            ) : stage === 'suspended' ? (
                <SuspendedRoute />
            ) : (
                <Overlays navigation={navigation}>
                    <NavigationRoot
                        // Onboarding's screens go when it ends, from history too.
                        key={stage}
                        ref={navigation}
                        linking={linking}
                        hasRail={onboarded}
                        onStateChange={refreshStale}
                    >
                        <AppStack onboarded={onboarded} />
                    </NavigationRoot>
                </Overlays>
            )}
        </Appearance>
    );
}

export function SignedIn({ account }: { account: Account }) {
    return (
        <AccountProvider account={account}>
            <Gate />
        </AccountProvider>
    );
}
