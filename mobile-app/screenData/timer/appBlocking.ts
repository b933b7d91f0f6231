import { useState } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/account/AccountContext';
import { reconcileAccount } from '@/account/timer/mirrorToDevice';
import { useProfile } from '@/api/resources/account/queries';
import { appShield } from '@/device/appShield';

const DENIED =
    'Blocking needs Screen Time access, which wasn’t given. Try the switch again, or allow it under Screen Time in your phone’s Settings.';

const WHY_UNBLOCKED = {
    'no-apps': 'None are chosen. Choose them in Settings.',
    'no-access':
        'Screen Time access is off. Turn blocking on again in Settings.',
    failed: 'Screen Time refused. It will be tried again when you next open the app.',
};

/** Tells the user when apps that should be blocked are not. */
export function useUnblockedNotice() {
    const shields = useStore(useAccount().status, (state) => state.shields);
    const [dismissed, setDismissed] = useState(false);
    if (dismissed || shields === 'up' || shields === 'down') return null;
    return {
        title: 'Your apps aren’t blocked',
        detail: WHY_UNBLOCKED[shields],
        onDismiss: () => setDismissed(true),
    };
}

export function useAppBlocking() {
    const account = useAccount();
    const { appBlockingOn } = useProfile();
    const [denied, setDenied] = useState(false);
    const [picking, setPicking] = useState(false);
    const turn = (on: boolean) =>
        account.writes.add({
            kind: 'settings.edit',
            changes: { appBlockingOn: on },
        });

    async function authorise() {
        const allowed = await appShield.authorise();
        setDenied(!allowed);
        void reconcileAccount(account, 'foreground');
        return allowed;
    }
    const chosen = appShield.hasSelection()
        ? 'The apps you chose are blocked from Start to Finish. A pause long enough to save the session frees them too.'
        : 'Choose the apps that distract you. None are chosen yet.';
    return {
        unavailableReason: appShield.unavailableReason,
        // Access can be taken away in the phone's Settings.
        on: appBlockingOn && appShield.isAuthorised(),
        footnote: denied ? DENIED : chosen,
        picking,
        async onChange(on: boolean) {
            if (!on) return turn(false);
            if (!(await authorise())) return;
            turn(true);
            setPicking(!appShield.hasSelection());
        },
        onPick: async () => setPicking(await authorise()),
        onPicked() {
            setPicking(false);
            void reconcileAccount(account, 'foreground');
        },
    };
}
