import { useStore } from 'zustand';

import { useAccount } from '@/account/AccountContext';
import { deleteAccount, signOutOf } from '@/account/signIn';
import type { SuspendedScreen } from '@/components/account/SuspendedScreen';
import type { ScreenData } from '@/screenData/ScreenData';

import { useAccountContact } from './contact';

const SUSPENDED = {
    title: 'This account is suspended',
    description:
        'A moderator has suspended it. Your sessions and points are kept. If this seems wrong, get in touch.',
};

export function useSuspendedData(): ScreenData<
    typeof SuspendedScreen,
    'exportSheet'
> {
    const account = useAccount();
    const shutOut = useStore(account.status, (state) => state.shutOut);
    return {
        ...(shutOut
            ? {
                  title: 'This address can’t be used here',
                  description: `${shutOut} What hasn’t synced is kept on this device, in case that changes.`,
              }
            : SUSPENDED),
        contact: useAccountContact(),
        onSignOut: () => void signOutOf(account),
        onDeleteAccount: () => deleteAccount(account),
    };
}
