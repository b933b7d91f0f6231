import { nicknameKey } from '@study-timer-friends/rules';

import { Refusal } from '@/errors';
import * as nicknameRows from '@/repositories/account/nicknames';
import type { User } from '@/repositories/account/users';
import type { ServiceContext } from '@/services/context';

import { isAbusive } from './abuse';
import { posesAsLabel } from './labels';
import { lookAlike, looksOf } from './looks';

const LOOKS_PER_STATEMENT = 2000;

function isAllowed(
    kind: 'nickname' | 'squadName',
    name: string,
    resetName: string | null
) {
    const wasReset = resetName !== null && lookAlike(name, resetName);
    return !wasReset && !posesAsLabel(kind, name) && !isAbusive(name);
}

/** A name that the squad already has stays, whatever the rules now say. */
export function requireSquadName(
    name: string,
    stored?: { name: string; resetName: string | null }
) {
    if (name === stored?.name) return;
    if (!isAllowed('squadName', name, stored?.resetName ?? null)) {
        throw new Refusal('name_not_allowed');
    }
}

/** Why this student cannot have that nickname, or null. A stored one stays. */
export async function nicknameRefusal(
    { database }: ServiceContext,
    user: User,
    nickname: string
) {
    if (nickname === user.nickname) return null;
    if (!isAllowed('nickname', nickname, user.resetNickname)) {
        return new Refusal('name_not_allowed');
    }
    const key = nicknameKey(nickname);
    const taken = await nicknameRows.isTaken(
        database,
        user.id,
        key,
        looksOf(nickname)
    );
    return taken ? new Refusal('nickname_taken') : null;
}

/** The columns to store with a new nickname. The caller holds the student's row. */
export async function claimNickname(
    context: ServiceContext,
    user: User,
    nickname: string
) {
    const nicknameLooks = looksOf(nickname);
    await nicknameRows.lockLooks(context.database, nicknameLooks);
    const refusal = await nicknameRefusal(context, user, nickname);
    if (refusal) throw refusal;
    return { nicknameKey: nicknameKey(nickname), nicknameLooks };
}

/** For nicknames that SQL wrote: an earlier release's, and a moderator's resets. */
export async function fillMissingLooks({ database }: ServiceContext) {
    const rows = await nicknameRows.listWithoutLooks(database);
    while (rows.length > 0) {
        const batch = rows
            .splice(0, LOOKS_PER_STATEMENT)
            .map((row) => ({ ...row, looks: looksOf(row.nickname) }));
        await nicknameRows.storeLooks(database, batch);
    }
}
