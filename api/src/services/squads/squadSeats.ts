import { LIMITS } from '@study-timer-friends/rules';

import { Refusal } from '@/errors';
import * as squadRows from '@/repositories/squads';
import type { ServiceContext } from '@/services/context';

type Membership = squadRows.Membership;

/** Locks a squad until the transaction ends, and lists its members. */
export async function lockMembers(
    { database }: ServiceContext,
    squadId: string
) {
    await squadRows.lockBy(database, 'id', squadId);
    return squadRows.listMemberships(database, squadId);
}

/** The caller holds the newcomer's row and the squad's. */
export async function admit(
    { database, clock }: ServiceContext,
    members: Membership[],
    newcomer: Pick<Membership, 'squadId' | 'userId' | 'role' | 'pending'>
) {
    if (members.length >= LIMITS.squadMembers) throw new Refusal('squad_full');
    const squadIds = await squadRows.listIdsOf(database, newcomer.userId);
    if (squadIds.length >= LIMITS.squadsPerUser) {
        throw new Refusal('too_many_squads');
    }
    await squadRows.insertMembership(database, {
        ...newcomer,
        joinedAt: clock(),
    });
}

/** Takes a member out, leaving neither an empty squad nor one with no admin. */
export async function vacate(
    { database }: ServiceContext,
    members: Membership[],
    leaver: Membership
) {
    const rest = members.filter((member) => member !== leaver);
    const successor = rest.find(({ pending }) => !pending) ?? rest[0];
    if (!successor) return squadRows.remove(database, leaver.squadId);
    await squadRows.removeMembership(database, leaver);
    if (rest.every(({ role }) => role !== 'admin')) {
        await squadRows.updateMembership(database, successor, {
            role: 'admin',
        });
    }
}

export async function vacateAllSquads(context: ServiceContext, userId: string) {
    for (const squadId of await squadRows.listIdsOf(context.database, userId)) {
        const members = await lockMembers(context, squadId);
        const own = members.find((member) => member.userId === userId);
        if (own) await vacate(context, members, own);
    }
}
