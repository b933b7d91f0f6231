import type { Account } from '@/account/account';
import { useAccount } from '@/account/AccountContext';
import { keys } from '@/api/resources/keys';
import { useLoad } from '@/api/resources/load';
import { useBlockedPeople } from '@/api/resources/squads';
import { toast, toastFailure } from '@/toast';
import type { Person, SafetyActions } from '@/viewModels';

/** Resolves once everything that shows other people has been fetched again. */
export async function refreshPeople({ cache }: Account) {
    await Promise.all(
        [keys.squads, keys.league, keys.blocks].map((queryKey) =>
            cache.queryClient.invalidateQueries({ queryKey })
        )
    );
}

export function safetyActionsOf(account: Account): SafetyActions {
    const { client } = account;
    return {
        async block({ userId, nickname }) {
            await client.blockUser(null, { userId });
            await refreshPeople(account);
            toast(`${nickname} is blocked.`);
        },
        async report({ userId }, reason, text) {
            await client.reportUser(null, { userId, reason, text });
            toast('Thanks. A moderator will look at it.');
        },
    };
}

export function useBlockedPeopleData() {
    const account = useAccount();
    const blocked = useBlockedPeople();
    return {
        people: blocked.data ?? [],
        load: useLoad(blocked),
        onUnblock: ({ userId }: Person) =>
            void account.client
                .unblockUser({ userId })
                .then(() => refreshPeople(account), toastFailure),
    };
}
