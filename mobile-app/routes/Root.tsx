import { useStore } from 'zustand';

import { launch, signInStore } from '@/account/signIn';
import { Appearance } from '@/components/Appearance';
import { Stalled } from '@/components/screens/Stalled';

import { SignInStack } from './SignInStack';
import { useSignedInApp } from './useSignedInApp';

export function Root() {
    const state = useStore(signInStore);
    const { SignedIn, ...screens } = useSignedInApp(state.phase);
    if (state.phase === 'launching') return null;
    if (state.phase === 'signedIn' && SignedIn)
        return <SignedIn account={state.account} />;
    return (
        <Appearance choice="system">
            {state.phase === 'signedOut' ? (
                <SignInStack
                    calls={state.calls}
                    notice={state.notice}
                    awaited={state.awaited}
                />
            ) : state.phase === 'signedIn' ? (
                <Stalled load={{ ...screens, hasData: false, busy: false }} />
            ) : (
                <Stalled
                    load={{
                        hasData: false,
                        busy: false,
                        failure: { offline: false, message: state.message },
                        retry: () => void launch(),
                    }}
                />
            )}
        </Appearance>
    );
}
