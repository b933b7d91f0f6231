import {
    INVITE_CODE_ALPHABET,
    INVITE_CODE_LENGTH,
    nicknameKey,
} from '@study-timer-friends/rules';
import { randomInt, randomUUID } from 'node:crypto';

import { Refusal } from '@/errors';
import * as safetyRows from '@/repositories/safety';
import * as squadRows from '@/repositories/squads';
import * as userRows from '@/repositories/users';
import { withAccount } from '@/services/account/accounts';
import type { ServiceContext } from '@/services/context';

import { announcePresence } from './presence';
import { admit, lockMembers, vacate } from './squadSeats';
import { readSquad } from './squadViews';

type Membership = squadRows.Membership;

function newInviteCode(): string {
    return Array.from(
        { length: INVITE_CODE_LENGTH },
        () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)]
    ).join('');
}

const memberIn = (members: Membership[], userId: string) =>
    members.find((member) => member.userId === userId);

function requireMember(members: Membership[], userId: string) {
    const member = memberIn(members, userId);
    if (!member) throw new Refusal('member_not_found');
    return member;
}

function requireAdmin({ role }: Membership) {
    if (role !== 'admin') throw new Refusal('not_an_admin');
}

function tellMembers(
    { publisher }: ServiceContext,
    members: { userId: string }[]
) {
    const userIds = members.map(({ userId }) => userId);
    publisher.publish(userIds, 'squads:changed', {});
}

/** A member's change to her squad, made under its lock and then announced. */
async function changeSquad(
    context: ServiceContext,
    userId: string,
    squadId: string,
    change: (own: Membership, members: Membership[]) => Promise<void>,
    newcomerId?: string
) {
    const { database } = context;
    const newcomers = newcomerId ? [{ userId: newcomerId }] : [];
    const members = await database.transaction(async () => {
        for (const newcomer of newcomers)
            await userRows.lock(database, newcomer);
        const members = await lockMembers(context, squadId);
        const own = memberIn(members, userId);
        if (!own) throw new Refusal('not_a_member');
        await change(own, members);
        return members;
    });
    tellMembers(context, [...members, ...newcomers]);
}

/** A retry with the same id returns the squad that the first try made. */
export async function create(
    context: ServiceContext,
    userId: string,
    { id: squadId = randomUUID(), name }: { id?: string; name: string }
) {
    const { database, clock } = context;
    const isNew = await withAccount(context, userId, async () => {
        const made = await squadRows.insertIfNew(database, {
            id: squadId,
            name,
            inviteCode: newInviteCode(),
            createdBy: userId,
            createdAt: clock(),
        });
        if (!made) {
            const stored = await squadRows.find(database, squadId);
            if (stored?.createdBy === userId) return false;
            throw new Refusal('squad_id_taken');
        }
        const founder = { squadId, userId, pending: false };
        await admit(context, [], { ...founder, role: 'admin' });
        return true;
    });
    if (isNew) tellMembers(context, [{ userId }]);
    return readSquad(context, userId, squadId);
}

/** Joining a squad that she is in changes nothing, but counts as Stay. */
export async function join(
    context: ServiceContext,
    userId: string,
    inviteCode: string
) {
    const { database } = context;
    const squadId = await withAccount(context, userId, async () => {
        const squad = await squadRows.lockBy(
            database,
            'inviteCode',
            inviteCode
        );
        if (!squad) throw new Refusal('invite_not_found');
        const members = await squadRows.listMemberships(database, squad.id);
        if (!memberIn(members, userId)) {
            const newcomer = { squadId: squad.id, userId, pending: false };
            await admit(context, members, { ...newcomer, role: 'member' });
        }
        return squad.id;
    });
    return stay(context, userId, squadId);
}

export async function stay(
    context: ServiceContext,
    userId: string,
    squadId: string
) {
    await changeSquad(context, userId, squadId, (own) =>
        squadRows.updateMembership(context.database, own, { pending: false })
    );
    await announcePresence(context, userId);
    return readSquad(context, userId, squadId);
}

export async function rename(
    context: ServiceContext,
    userId: string,
    squadId: string,
    name: string
) {
    await changeSquad(context, userId, squadId, async (own) => {
        requireAdmin(own);
        await squadRows.update(context.database, squadId, { name });
    });
    return readSquad(context, userId, squadId);
}

export async function addMember(
    context: ServiceContext,
    adminId: string,
    squadId: string,
    nickname: string
) {
    const { database } = context;
    const key = nicknameKey(nickname);
    const userId = await userRows.idForNicknameKey(database, key);
    const add = async (own: Membership, members: Membership[]) => {
        requireAdmin(own);
        if (!userId) {
            throw new Refusal('user_not_found', 'Nobody has that nickname.');
        }
        if (await safetyRows.eitherBlocks(database, adminId, userId)) {
            throw new Refusal('blocked');
        }
        if (memberIn(members, userId)) throw new Refusal('already_member');
        if (await squadRows.hasDeparted(database, squadId, userId)) {
            throw new Refusal('left_squad');
        }
        const newcomer = { squadId, userId, pending: true };
        await admit(context, members, { ...newcomer, role: 'member' });
    };
    await changeSquad(context, adminId, squadId, add, userId);
    return readSquad(context, adminId, squadId);
}

export async function makeAdmin(
    context: ServiceContext,
    adminId: string,
    squadId: string,
    userId: string
) {
    await changeSquad(context, adminId, squadId, async (own, members) => {
        requireAdmin(own);
        const member = requireMember(members, userId);
        await squadRows.updateMembership(context.database, member, {
            role: 'admin',
        });
    });
    return readSquad(context, adminId, squadId);
}

export function expel(
    context: ServiceContext,
    adminId: string,
    squadId: string,
    userId: string
) {
    return changeSquad(context, adminId, squadId, async (own, members) => {
        requireAdmin(own);
        await vacate(context, members, requireMember(members, userId));
        const inviteCode = newInviteCode();
        await squadRows.update(context.database, squadId, { inviteCode });
    });
}

export function leave(
    context: ServiceContext,
    userId: string,
    squadId: string
) {
    const { database } = context;
    return changeSquad(context, userId, squadId, async (own, members) => {
        const rest = members.filter((member) => member !== own);
        if (rest.every(({ role }) => role !== 'admin')) {
            // She cannot name someone she has blocked, and must not be trapped.
            const blocked = await safetyRows.listBlocked(database, userId);
            const canName = rest.some((member) =>
                blocked.every((person) => person.userId !== member.userId)
            );
            if (canName) throw new Refusal('last_admin');
        }
        await squadRows.recordDeparture(database, own);
        await vacate(context, members, own);
    });
}
