import { useAccount } from '@/account/AccountContext';
import { deleteAccount, signOutOf } from '@/account/signIn';
import type { SuspendedScreen } from '@/components/account/SuspendedScreen';
import type { ScreenData } from '@/screenData/ScreenData';

import { useAccountContact } from './contact';

export function useSuspendedData(): ScreenData<
    typeof SuspendedScreen,
    'exportSheet'
> {
    const account = useAccount();
    return {
        contact: useAccountContact(),
        onSignOut: () => void signOutOf(account),
        onDeleteAccount: () => deleteAccount(account),
    };
}
