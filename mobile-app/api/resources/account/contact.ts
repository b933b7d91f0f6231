import { useMemo } from 'react';

import { useAccountData } from '@/api/AccountDataContext';
import type { Client } from '@/api/generated/client';

export type ContactCalls = ReturnType<typeof createContactCalls>;

/** Not a query, since Privacy also opens before there is an account to cache for. */
export function createContactCalls(client: Client) {
    return { readContact: async () => (await client.getContact()).data.email };
}

export function useContactCalls() {
    const { client } = useAccountData();
    return useMemo(() => createContactCalls(client), [client]);
}
