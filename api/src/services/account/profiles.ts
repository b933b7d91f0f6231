import { canChangeZone } from '@study-timer-friends/rules';
import { isDeepStrictEqual } from 'node:util';

import { Refusal } from '@/errors';
import * as userRows from '@/repositories/account/users';
import { failedOn } from '@/repositories/sqlState';
import * as subjectRows from '@/repositories/studies/subjects';
import type { ServiceContext } from '@/services/context';
import {
    followSubjects,
    followUniversity,
    reshareCurrentWeeks,
} from '@/services/league/scores';
import {
    announcePresence,
    listMateIds,
    withdrawPresence,
} from '@/services/squads/presence';
import {
    describeInstitution,
    settleInstitution,
} from '@/services/studies/institution';
import {
    chooseSubjects,
    refilesRecords,
    type SubjectChoice,
} from '@/services/studies/subjects';

import { requireProfile, withAccount } from './accounts';
import { claimNickname, nicknameRefusal } from './names/names';

type User = userRows.User;

const RECORD_EVENTS = [
    'sessions:changed',
    'tasks:changed',
    'exams:changed',
] as const;

export type ProfileChanges = SubjectChoice &
    Partial<
        Omit<
            User,
            | 'id'
            | 'email'
            | 'createdAt'
            | 'nicknameKey'
            | 'nicknameLooks'
            | 'resetNickname'
            | 'suspended'
            | 'weeksOffBoards'
            | 'version'
        >
    >;

export async function read(context: ServiceContext, userId: string) {
    const { database } = context;
    const user = await userRows.find(database, userId);
    if (!user) throw new Refusal('account_deleted');
    const held = await subjectRows.listHeld(database, userId);
    return {
        ...user,
        ...(await describeInstitution(context, user)),
        subjects: held.filter(({ dropped }) => !dropped),
        droppedSubjects: held.filter(({ dropped, inUse }) => dropped && inUse),
    };
}

export async function checkNickname(
    context: ServiceContext,
    userId: string,
    nickname: string
) {
    const user = await userRows.find(context.database, userId);
    if (!user) throw new Refusal('account_deleted');
    const refusal = await nicknameRefusal(context, user, nickname);
    if (refusal && refusal.code !== 'nickname_taken') throw refusal;
    return { available: refusal === null };
}

async function save(
    context: ServiceContext,
    before: User,
    { subjectIds, units, subjectChanges, ...fields }: ProfileChanges
) {
    const user = { ...before, ...fields };
    Object.assign(user, await settleInstitution(context, before, fields));
    if (fields.nickname && fields.nickname !== before.nickname) {
        Object.assign(
            user,
            await claimNickname(context, before, fields.nickname)
        );
    }
    if (
        before.segment !== null &&
        !canChangeZone(before.timezone, user.timezone, context.clock())
    ) {
        user.timezone = before.timezone;
    }
    await userRows.update(context.database, user).catch((error: unknown) => {
        throw failedOn(error, 'duplicate')
            ? new Refusal('nickname_taken')
            : error;
    });

    const choosing = Boolean(subjectIds || units || subjectChanges);
    if (choosing) {
        const choice = { subjectIds, units, subjectChanges };
        await chooseSubjects(context, user.id, requireProfile(user), choice);
        if (refilesRecords(choice)) await followSubjects(context, user);
    }
    if (user.universityId !== before.universityId) {
        await followUniversity(context, user);
    }
    if (user.shareLeaderboards !== before.shareLeaderboards) {
        await reshareCurrentWeeks(context, user);
    }
    // A zone that was not taken is no news, or its device would ask for ever.
    const changed = choosing || !isDeepStrictEqual(before, user);
    return { before, user, changed };
}

async function tellSquads(context: ServiceContext, before: User, user: User) {
    const seenBySquads = ['nickname', 'sharePresence', 'shareTotals'] as const;
    if (seenBySquads.every((field) => user[field] === before[field])) return;
    if (user.sharePresence !== before.sharePresence) {
        const tell = user.sharePresence ? announcePresence : withdrawPresence;
        await tell(context, user.id);
    }
    const mateIds = await listMateIds(context, user.id);
    context.publisher.publish(mateIds, 'squads:changed', {});
}

export async function update(
    context: ServiceContext,
    userId: string,
    changes: ProfileChanges
) {
    const { before, user, changed } = await withAccount(
        context,
        userId,
        async () => {
            const before = (await userRows.find(context.database, userId))!;
            return save(context, before, changes);
        }
    );
    if (changed) context.publisher.publish([userId], 'profile:changed', {});
    if (refilesRecords(changes)) {
        for (const event of RECORD_EVENTS) {
            context.publisher.publish([userId], event, {});
        }
    }
    await tellSquads(context, before, user);
    return read(context, userId);
}

/** Sets the whole profile, so a retry arrives at the same one. */
export function onboard(
    context: ServiceContext,
    userId: string,
    answers: ProfileChanges
) {
    return update(context, userId, { subjectIds: [], units: [], ...answers });
}
