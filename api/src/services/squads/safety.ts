import { Refusal } from '@/errors';
import * as userRows from '@/repositories/account/users';
import * as safetyRows from '@/repositories/squads/safety';
import * as squadRows from '@/repositories/squads/squads';
import { DELETED_ACCOUNT } from '@/services/account/names/labels';
import type { ServiceContext } from '@/services/context';
import { keepResultsBetween } from '@/services/league/results';

import { withdrawAdds } from './memberships';
import { announcePresence, listMateIds, publishPresence } from './presence';

/** Holds both people's rows, so that no add, join or deletion slips between. */
export async function withPair<T>(
    context: ServiceContext,
    userId: string,
    otherId: string,
    work: () => Promise<T>
) {
    if (otherId === userId) {
        throw new Refusal(
            'invalid_input',
            'Choose someone other than yourself.'
        );
    }
    const { database } = context;
    return database.transaction(async () => {
        for (const id of [userId, otherId].sort()) {
            const [account] = await userRows.lock(database, { userId: id });
            if (!account?.segment) throw new Refusal('user_not_found');
        }
        return work();
    });
}

/** Only a squad mate has a screen to update, so a stranger hears nothing. */
async function tellPair(
    context: ServiceContext,
    userId: string,
    otherId: string
): Promise<boolean> {
    const areMates = (await listMateIds(context, userId)).includes(otherId);
    const audience = areMates ? [userId, otherId] : [userId];
    context.publisher.publish(audience, 'squads:changed', {});
    return areMates;
}

/** One line for each person, under the nickname that they had, so that a new one reaches nobody. */
export async function listBlocks({ database }: ServiceContext, userId: string) {
    const blocked = await safetyRows.listBlocked(database, userId);
    // Or blocking someone would be a way to follow them to another account.
    const items = blocked
        .filter(
            (one, index) =>
                one.nickname !== null ||
                blocked.findIndex(({ mailbox }) => mailbox === one.mailbox) ===
                    index
        )
        .map(({ userId, nickname }) => ({
            userId,
            nickname: nickname ?? DELETED_ACCOUNT,
        }));
    return { items };
}

/** That account, then those at `+` forms of its address, unless the blocker's is one. */
async function accountsOf(
    { database }: ServiceContext,
    blockerId: string,
    userId: string
) {
    const user = await userRows.find(database, userId);
    if (!user) return [];
    const sharers = await userRows.listAtMailbox(database, user.email);
    if (sharers.some(({ id }) => id === blockerId)) return [user];
    return [user, ...sharers.filter(({ id }) => id !== userId)];
}

export async function block(
    context: ServiceContext,
    blockerId: string,
    blockedId: string
) {
    const { database, clock } = context;
    const accounts = await withPair(context, blockerId, blockedId, async () => {
        const accounts = await accountsOf(context, blockerId, blockedId);
        const adds = [];
        for (const { id, nickname } of accounts) {
            await keepResultsBetween(context, blockerId, id);
            await safetyRows.insertBlock(database, {
                blockerId,
                blockedId: id,
                at: clock(),
                ...(id === blockedId ? { nickname } : { carriedOver: true }),
            });
            adds.push(
                ...(await squadRows.listAddsFrom(database, id, blockerId)),
                ...(await squadRows.listAddsFrom(database, blockerId, id))
            );
        }
        await withdrawAdds(context, adds);
        return accounts;
    });
    for (const { id } of accounts) {
        if (!(await tellPair(context, blockerId, id))) continue;
        publishPresence(context, [blockerId], id, null);
        publishPresence(context, [id], blockerId, null);
    }
}

export async function unblock(
    context: ServiceContext,
    blockerId: string,
    blockedId: string
) {
    for (const { id } of await accountsOf(context, blockerId, blockedId)) {
        await keepResultsBetween(context, blockerId, id);
        await safetyRows.removeBlock(context.database, blockerId, id);
        if (!(await tellPair(context, blockerId, id))) continue;
        await announcePresence(context, blockerId);
        await announcePresence(context, id);
    }
}
