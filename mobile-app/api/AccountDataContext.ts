import { createContext, useContext } from 'react';

import type { AccountData } from './accountData';

export const AccountDataContext = createContext<AccountData | null>(null);

export function useAccountData(): AccountData {
    const data = useContext(AccountDataContext);
    if (!data) throw new Error('This screen needs a signed-in account.');
    return data;
}
