import { useEffect } from 'react';
import { useStore } from 'zustand';

import { launch, signInStore } from '@/account/signIn';
import { StalledScreen } from '@/components/account/StalledScreen';
import { Appearance } from '@/components/kit/Appearance';
import { useDebounced } from '@/hooks/useDebounced';
import type { Load } from '@/viewModels';

import { fetchSignedInApp, useSignedInApp } from './signedInApp';
import { SignInStack } from './SignInStack';

const SLOW_FETCH_MS = 500;

function Waiting(props: Pick<Load, 'failure' | 'retry'>) {
    return (
        <Appearance choice="system">
            <StalledScreen load={{ ...props, hasData: false, busy: false }} />
        </Appearance>
    );
}

function AwaitedScreens({ failure }: Pick<Load, 'failure'>) {
    // The wifi may have dropped the first try while the user was signing in.
    useEffect(() => void fetchSignedInApp(), []);
    const isSlow = useDebounced(true, SLOW_FETCH_MS, false);
    return isSlow && <Waiting failure={failure} retry={fetchSignedInApp} />;
}

export function Root() {
    const state = useStore(signInStore);
    const { SignedIn, failure } = useSignedInApp();
    switch (state.phase) {
        case 'launching':
            return null;
        case 'unreadable':
            return (
                <Waiting
                    failure={{ offline: false, message: state.message }}
                    retry={() => void launch()}
                />
            );
        case 'signedOut':
            return (
                <Appearance choice="system">
                    <SignInStack
                        calls={state.calls}
                        notice={state.notice}
                        awaited={state.awaited}
                    />
                </Appearance>
            );
        case 'signedIn':
            return SignedIn ? (
                <SignedIn account={state.account} />
            ) : (
                <AwaitedScreens failure={failure} />
            );
    }
}
