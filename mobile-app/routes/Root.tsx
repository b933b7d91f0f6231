import { useStore } from 'zustand';

import { launch, signInStore } from '@/account/signIn';
import { Appearance } from '@/components/Appearance';
import { Stalled } from '@/components/screens/Stalled';

import { SignedIn } from './SignedIn';
import { SignInStack } from './SignInStack';

export function Root() {
    const state = useStore(signInStore);
    if (state.phase === 'launching') return null;
    if (state.phase === 'signedIn') return <SignedIn account={state.account} />;
    return (
        <Appearance choice="system">
            {state.phase === 'signedOut' ? (
                <SignInStack
                    calls={state.calls}
                    notice={state.notice}
                    awaited={state.awaited}
                />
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
