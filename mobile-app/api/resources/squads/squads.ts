import {
    MINUTE_MS,
    SECOND_MS,
    type ServerEvents,
} from '@study-timer-friends/rules';
import { type QueryClient, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useAccountData } from '@/api/AccountDataContext';
import { Refusal } from '@/api/errors';
import { keys } from '@/api/resources/keys';
import type { Squad } from '@/api/types';

// No event tells of a timer that expires.
const RECHECK_LIST_MS = MINUTE_MS;
const RECHECK_OPEN_SQUAD_MS = 30 * SECOND_MS;

export function useSquadList() {
    const { client } = useAccountData();
    return useQuery({
        queryKey: [...keys.squads, 'list'],
        queryFn: async () => (await client.listSquads()).data.items,
        refetchInterval: ({ state }) =>
            state.data?.some(({ studyingCount }) => studyingCount > 0)
                ? RECHECK_LIST_MS
                : false,
    });
}

/** Null once the student has left it or been removed. */
export function useSquad(id: string) {
    const { client } = useAccountData();
    return useQuery({
        queryKey: [...keys.squadDetails, id],
        queryFn: () =>
            client.getSquad({ id }).then(
                ({ data }) => data,
                (error) => {
                    if (error instanceof Refusal) return null;
                    throw error;
                }
            ),
        staleTime: 0,
        refetchInterval: RECHECK_OPEN_SQUAD_MS,
    });
}

/** The squad that a code leads to, or why the user cannot join it. */
export function useInvitePreview(inviteCode: string) {
    const { client } = useAccountData();
    return useQuery({
        queryKey: [...keys.lookup, 'invite', inviteCode],
        queryFn: () =>
            client.previewInvite(null, { inviteCode }).then(
                ({ data }) => ({ squad: data, refusal: null }),
                (error) => {
                    if (error instanceof Refusal)
                        return { squad: null, refusal: error };
                    throw error;
                }
            ),
        // The same link may be opened again, after the user has joined or left.
        gcTime: 0,
    });
}

export function cachePresence(
    queryClient: QueryClient,
    { userId, studying, runningSince }: ServerEvents['presence:update']
) {
    queryClient.setQueriesData<Squad>(
        { queryKey: keys.squadDetails },
        (squad) =>
            squad && {
                ...squad,
                members: squad.members.map((member) =>
                    // A mate may share with one of our squads and not another.
                    member.userId === userId &&
                    !member.pending &&
                    !squad.pending
                        ? { ...member, studying, runningSince }
                        : member
                ),
            }
    );
}

/** Each resolves with the id of the squad that the student is now in. */
export function useSquadEntry() {
    const { client, cache, newId } = useAccountData();
    // By name: a try that had no answer may have made the squad all the same.
    const [unanswered] = useState(() => new Map<string, string>());
    function arrive({ data }: { data: { id: string } }) {
        void cache.refetch('people');
        return data.id;
    }
    return {
        async create(name: string) {
            const id = unanswered.get(name) ?? newId();
            unanswered.delete(name);
            return client
                .createSquad(null, { id, name })
                .then(arrive, (error) => {
                    if (!(error instanceof Refusal)) unanswered.set(name, id);
                    throw error;
                });
        },
        isRunByBlocked: async (inviteCode: string) =>
            (await client.previewInvite(null, { inviteCode })).data
                .runByBlocked,
        join: (inviteCode: string) =>
            client.joinSquad(null, { inviteCode }).then(arrive),
    };
}

/** What can be done to any squad, from outside its page too. */
export function useSquadActions() {
    const { client, cache, userId } = useAccountData();
    return {
        cheer: (squadId: string, toUserId: string) =>
            client
                .sendCheer(null, { squadId, toUserId })
                .finally(() => void cache.refetch('squads')),
        async leave(id: string) {
            await client.removeSquadMember({ id, userId });
            void cache.refetch('people');
        },
    };
}

export function useSquadMutations(id: string) {
    const { client, cache } = useAccountData();
    const refetch = () => cache.refetch('people');
    return {
        stay: () => client.stayInSquad({ id }).then(refetch),
        rename: (name: string) =>
            client.renameSquad({ id }, { name }).then(refetch),
        addMember: (nickname: string) =>
            client.addSquadMember({ id }, { nickname }).then(refetch),
        makeAdmin: (userId: string) =>
            client.makeSquadAdmin({ id }, { userId }).then(refetch),
        removeMember: (userId: string) =>
            client.removeSquadMember({ id, userId }).then(refetch),
        removeBlocked: () => client.removeBlockedMembers({ id }).then(refetch),
        demoteAdmin: (userId: string) =>
            client.demoteSquadAdmin({ id, userId }).then(refetch),
    };
}
