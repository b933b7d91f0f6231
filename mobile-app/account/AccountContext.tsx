import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';

import { AccountDataContext, useAccountData } from '@/api/AccountDataContext';

import type { Account } from './account';

export function AccountProvider({
    account,
    children,
}: PropsWithChildren<{ account: Account }>) {
    return (
        <AccountDataContext value={account}>
            <QueryClientProvider client={account.cache.queryClient}>
                {children}
            </QueryClientProvider>
        </AccountDataContext>
    );
}

/** The provider holds a whole account, of which api/ sees only the data. */
export const useAccount = () => useAccountData() as Account;
