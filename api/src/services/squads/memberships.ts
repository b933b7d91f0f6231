import { LIMITS } from '@study-timer-friends/rules';

import { Refusal } from '@/errors';
import * as safetyRows from '@/repositories/squads/safety';
import * as squadRows from '@/repositories/squads/squads';
import type { ServiceContext } from '@/services/context';

import { canRun, successorsTo } from './admins';

type Membership = squadRows.Membership;
type Member = squadRows.Member;

export const memberIn = (members: Member[], userId: string) =>
    members.find((member) => member.userId === userId);

export function tellMembers(
    { database, publisher }: ServiceContext,
    members: { userId: string }[]
) {
    const userIds = members.map(({ userId }) => userId);
    database.afterCommit(() =>
        publisher.publish(userIds, 'squads:changed', {})
    );
}

/** Locks a squad until the transaction ends, and lists its members. */
export async function lockMembers(
    { database }: ServiceContext,
    squadId: string
) {
    await squadRows.lockBy(database, 'id', squadId);
    return squadRows.listMemberships(database, squadId);
}

/** The blocks, in either direction, between someone and a squad's admins. */
export function blocksWithAdmins(
    { database }: ServiceContext,
    members: Membership[],
    userId: string
) {
    const admins = members.filter(({ role }) => role === 'admin');
    return safetyRows.listBetween(
        database,
        userId,
        admins.map((admin) => admin.userId)
    );
}

export async function membersBlockedBy<One extends Membership>(
    { database }: ServiceContext,
    members: One[],
    blockerId: string
) {
    const blocked = await safetyRows.listBlocked(database, blockerId);
    return members.filter((member) =>
        blocked.some(({ userId }) => userId === member.userId)
    );
}

/** Pending adds have their own limit, so that strangers cannot use up a student's squads. */
export async function requireRoom(
    { database }: ServiceContext,
    { userId, pending }: Pick<Membership, 'userId' | 'pending'>
) {
    const held = await squadRows.listMembershipsOf(database, userId);
    const adds = held.filter((membership) => membership.pending).length;
    if (held.length - adds >= LIMITS.squadsPerUser)
        throw new Refusal('too_many_squads');
    if (pending && adds >= LIMITS.pendingAddsPerUser)
        throw new Refusal('too_many_adds');
}

export function requireVacancy(members: Membership[]) {
    if (members.length >= LIMITS.squadMembers) throw new Refusal('squad_full');
}

/** The caller holds the newcomer's row and the squad's. */
export async function admit(
    context: ServiceContext,
    members: Membership[],
    newcomer: Pick<Membership, 'squadId' | 'userId' | 'role' | 'addedBy'>
) {
    requireVacancy(members);
    const membership = {
        ...newcomer,
        pending: newcomer.addedBy !== null,
        joinedAt: context.clock(),
    };
    await requireRoom(context, membership);
    await squadRows.insertMembership(context.database, membership);
}

/** An admin can rename the squad, so the adds of those who blocked this one end. */
export async function promote(
    context: ServiceContext,
    members: Membership[],
    admin: Membership
) {
    const { database } = context;
    if (admin.role === 'admin') return;
    const adminOrder = 1 + Math.max(...members.map((one) => one.adminOrder));
    await squadRows.updateMembership(database, admin, {
        role: 'admin',
        adminOrder,
    });
    for (const added of members.filter(({ pending }) => pending)) {
        const blocked = await membersBlockedBy(context, [admin], added.userId);
        if (blocked.length > 0)
            await squadRows.removeMembership(database, added);
    }
}

/** If nobody else can run it, the longest-standing member does, and one whom that admin blocked only if need be. */
async function handOver(
    context: ServiceContext,
    members: Member[],
    admin: Member
) {
    const successors = successorsTo(members, admin);
    if (successors.length === 0 || successors.some(canRun)) return;
    const blocked = await membersBlockedBy(context, successors, admin.userId);
    await promote(
        context,
        members,
        successors.find((one) => !blocked.includes(one)) ?? successors[0]!
    );
}

/** Takes a member out. The squad ends with the last who has stayed. */
export async function vacate(
    context: ServiceContext,
    members: Member[],
    leaver: Member
) {
    const { database } = context;
    if (members.every((member) => member === leaver || member.pending))
        return squadRows.remove(database, leaver.squadId);
    await squadRows.removeMembership(database, leaver);
    await handOver(context, members, leaver);
}

/** After a suspension, or the end of one, each of the user's squads has an admin if it can. */
export async function keepSquadsRun(context: ServiceContext, userId: string) {
    for (const { squadId } of await squadRows.listMembershipsOf(
        context.database,
        userId
    )) {
        const members = await lockMembers(context, squadId);
        if (members.some(canRun)) continue;
        // Whom a suspended admin has blocked is beside the point.
        const [successor] = successorsTo(members);
        if (successor) await promote(context, members, successor);
        tellMembers(context, members);
    }
}

export async function vacateAllSquads(context: ServiceContext, userId: string) {
    for (const { squadId } of await squadRows.listMembershipsOf(
        context.database,
        userId
    )) {
        const members = await lockMembers(context, squadId);
        const own = memberIn(members, userId);
        if (own) await vacate(context, members, own);
    }
}

/** Ends each of these adds that is still pending, inside the caller's transaction. */
export async function withdrawAdds(
    context: ServiceContext,
    adds: Membership[]
) {
    const inLockOrder = [...adds].sort((a, b) =>
        a.squadId.localeCompare(b.squadId)
    );
    for (const { squadId, userId } of inLockOrder) {
        const members = await lockMembers(context, squadId);
        const added = memberIn(members, userId);
        if (!added?.pending) continue;
        await vacate(context, members, added);
        tellMembers(context, members);
    }
}
