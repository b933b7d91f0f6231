import { useAccount } from '@/account/AccountContext';
import { deleteAccount, signOutOf } from '@/account/signIn';
import type { Suspended } from '@/components/screens/Suspended';

import { useAccountContact } from './contact';
import type { ScreenData } from './ScreenData';

export function useSuspendedData(): ScreenData<typeof Suspended> {
    const account = useAccount();
    return {
        contact: useAccountContact(),
        onSignOut: () => void signOutOf(account),
        onDeleteAccount: () => deleteAccount(account),
    };
}
