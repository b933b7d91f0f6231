import { createContext, useContext } from 'react';

import type { Account } from './account';

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
    const account = useContext(AccountContext);
    if (!account) throw new Error('This screen needs a signed-in account.');
    return account;
}
