import {
    INVITE_CODE_ALPHABET,
    INVITE_CODE_LENGTH,
    NEUTRAL_SQUAD_NAME,
    nicknameKey,
} from '@study-timer-friends/rules';
import { randomUUID } from 'node:crypto';

import { Refusal } from '@/errors';
import * as userRows from '@/repositories/account/users';
import * as safetyRows from '@/repositories/squads/safety';
import * as squadRows from '@/repositories/squads/squads';
import { withAccount } from '@/services/account/accounts';
import { requireSquadName } from '@/services/account/names/names';
import type { ServiceContext } from '@/services/context';
import { randomText } from '@/services/randomText';

import { recordAdd } from './adds';
import { canRun, mustNameAdmin, outranks } from './admins';
import {
    admit,
    blocksWithAdmins,
    lockMembers,
    memberIn,
    membersBlockedBy,
    promote,
    requireRoom,
    requireVacancy,
    tellMembers,
    vacate,
} from './memberships';
import { announcePresence } from './presence';
import { readSquad } from './squadViews';

type Member = squadRows.Member;

const newInviteCode = () =>
    randomText(INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH);

function requireAdmin({ role }: Member) {
    if (role !== 'admin') throw new Refusal('not_an_admin');
}

function requireOutranks(own: Member, other: Member) {
    if (!outranks(own, other)) throw new Refusal('earlier_admin');
}

/** Nobody comes into a squad that nobody can run, or whose admin has blocked them. */
async function requireWelcome(
    context: ServiceContext,
    members: Member[],
    userId: string
) {
    const blocks = await blocksWithAdmins(context, members, userId);
    if (
        !members.some(canRun) ||
        blocks.some(({ blockedId }) => blockedId === userId)
    ) {
        throw new Refusal('blocked', 'You cannot join this squad.');
    }
}

/** A member's change to a squad, made under its lock and then announced. */
async function changeSquad(
    context: ServiceContext,
    userId: string,
    squadId: string,
    change: (own: Member, members: Member[]) => Promise<void>,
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

/** An admin's change to one of the squad's members. */
function changeMember(
    context: ServiceContext,
    {
        adminId,
        squadId,
        userId,
    }: Record<'adminId' | 'squadId' | 'userId', string>,
    change: (found: {
        own: Member;
        member: Member;
        members: Member[];
    }) => Promise<void>
) {
    return changeSquad(context, adminId, squadId, async (own, members) => {
        requireAdmin(own);
        const member = memberIn(members, userId);
        if (!member) throw new Refusal('member_not_found');
        await change({ own, member, members });
    });
}

/** A retry with the same id returns the squad that the first try made. */
export async function create(
    context: ServiceContext,
    userId: string,
    { id: squadId = randomUUID(), name }: { id?: string; name: string }
) {
    const { database, clock } = context;
    requireSquadName(name);
    const isNew = await withAccount(context, userId, async () => {
        const made = await squadRows.insertIfNew(database, {
            id: squadId,
            name,
            inviteCode: newInviteCode(),
            createdBy: userId,
            namedBy: userId,
            createdAt: clock(),
        });
        if (!made) {
            const stored = await squadRows.find(database, squadId);
            if (stored?.createdBy === userId) return false;
            throw new Refusal('squad_id_taken');
        }
        const founder = { squadId, userId, addedBy: null };
        await admit(context, [], { ...founder, role: 'admin' });
        return true;
    });
    if (isNew) tellMembers(context, [{ userId }]);
    return readSquad(context, userId, squadId);
}

/** Refuses whatever a join would, so it names no squad that the user could not enter. */
export async function previewInvite(
    context: ServiceContext,
    userId: string,
    inviteCode: string
) {
    const { database } = context;
    const squad = await squadRows.findByInviteCode(database, inviteCode);
    if (!squad) throw new Refusal('invite_not_found');
    const members = await squadRows.listMemberships(database, squad.id);
    const own = memberIn(members, userId);
    const blocked = await safetyRows.listBlocked(database, userId);
    const hasBlocked = (id: string | null) =>
        blocked.some((one) => one.userId === id);
    const shown = {
        name:
            own?.hidesName || hasBlocked(squad.namedBy)
                ? NEUTRAL_SQUAD_NAME
                : squad.name,
        runByBlocked: members.some(
            (one) => one.role === 'admin' && hasBlocked(one.userId)
        ),
    };
    if (own && !own.pending) return { ...shown, joinedId: squad.id };

    await requireWelcome(context, members, userId);
    if (!own) requireVacancy(members);
    await requireRoom(context, { userId, pending: false });
    return { ...shown, joinedId: null };
}

/** For someone who is already in the squad, this only counts as Stay. */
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
            await requireWelcome(context, members, userId);
            const newcomer = { squadId: squad.id, userId, addedBy: null };
            await admit(context, members, { ...newcomer, role: 'member' });
            await squadRows.forgetDeparture(database, squad.id, userId);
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
    const accept = async (own: Member, members: Member[]) => {
        if (!own.pending) return;
        await requireWelcome(context, members, userId);
        await requireRoom(context, { userId, pending: false });
        await squadRows.updateMembership(context.database, own, {
            pending: false,
            addedBy: null,
        });
    };
    await changeSquad(context, userId, squadId, accept, userId);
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
        const squad = await squadRows.find(context.database, squadId);
        requireSquadName(name, squad);
        // The same words are still their author's.
        if (name !== squad?.name)
            await squadRows.rename(context.database, squadId, name, userId);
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
    const add = async (own: Member, members: Member[]) => {
        requireAdmin(own);
        if (!userId) {
            throw new Refusal('user_not_found', 'Nobody has that nickname.');
        }
        const blocks = await blocksWithAdmins(context, members, userId);
        if (blocks.length > 0) throw new Refusal('blocked');
        if (memberIn(members, userId)) throw new Refusal('already_member');
        if (await squadRows.hasDeparted(database, squadId, userId)) {
            throw new Refusal('left_squad');
        }
        const newcomer = { squadId, userId, addedBy: adminId };
        await admit(context, members, { ...newcomer, role: 'member' });
        const { name } = (await squadRows.find(database, squadId))!;
        await recordAdd(context, { userId, adderId: adminId, squadName: name });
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
    const target = { adminId, squadId, userId };
    await changeMember(context, target, async ({ member, members }) => {
        if (member.pending) throw new Refusal('not_stayed');
        await promote(context, members, member);
    });
    return readSquad(context, adminId, squadId);
}

export async function demoteAdmin(
    context: ServiceContext,
    adminId: string,
    squadId: string,
    userId: string
) {
    const target = { adminId, squadId, userId };
    await changeMember(context, target, async ({ own, member }) => {
        if (member === own)
            throw new Refusal(
                'invalid_input',
                'Choose someone other than yourself.'
            );
        requireOutranks(own, member);
        await squadRows.updateMembership(context.database, member, {
            role: 'member',
        });
    });
    return readSquad(context, adminId, squadId);
}

/** Whoever is removed knows the invite code, so it changes. */
async function removeMembers(
    { database }: ServiceContext,
    squadId: string,
    members: Member[]
) {
    if (members.length === 0) return;
    for (const member of members)
        await squadRows.removeMembership(database, member);
    await squadRows.update(database, squadId, { inviteCode: newInviteCode() });
}

export function expel(
    context: ServiceContext,
    adminId: string,
    squadId: string,
    userId: string
) {
    const target = { adminId, squadId, userId };
    return changeMember(context, target, async ({ own, member }) => {
        requireOutranks(own, member);
        await removeMembers(context, squadId, [member]);
    });
}

/** The admin cannot see these members' rows, so cannot pick them one by one. */
export function expelBlocked(
    context: ServiceContext,
    adminId: string,
    squadId: string
) {
    return changeSquad(context, adminId, squadId, async (own, members) => {
        requireAdmin(own);
        const blocked = await membersBlockedBy(context, members, adminId);
        const removable = blocked.filter((member) => outranks(own, member));
        if (blocked.length > 0 && removable.length === 0)
            throw new Refusal('earlier_admin');
        await removeMembers(context, squadId, removable);
    });
}

export function leave(
    context: ServiceContext,
    userId: string,
    squadId: string
) {
    return changeSquad(context, userId, squadId, async (own, members) => {
        const blocked = await membersBlockedBy(context, members, userId);
        if (mustNameAdmin(members, own, (other) => blocked.includes(other)))
            throw new Refusal('last_admin');
        await squadRows.recordDeparture(context.database, own);
        await vacate(context, members, own);
    });
}
