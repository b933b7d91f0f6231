import * as userRows from '@/repositories/account/users';
import * as rulingRows from '@/repositories/league/rulings';
import * as safetyRows from '@/repositories/squads/safety';
import type { ServiceContext } from '@/services/context';

import { recentRulings, takeHeldRecords } from './deletedAccounts';

/**
 * A new account takes on what stands against its address: a deleted account's
 * record, and that of any account at a `+` form of it. Safe to repeat.
 */
export async function inheritStanding(
    context: ServiceContext,
    user: userRows.User
) {
    const { database } = context;
    const sharers = await userRows.listAtMailbox(database, user.email);
    const others = sharers.filter(({ id }) => id !== user.id);
    const held = await takeHeldRecords(context, user);
    if (others.length + held.length === 0) return;

    if ([...others, ...held].some(({ suspended }) => suspended))
        await userRows.suspend(database, user.id);
    await safetyRows.carryBlocks(
        database,
        others.map(({ id }) => id),
        user.id
    );
    for (const record of held)
        await rulingRows.restore(database, user.id, record);
    for (const other of others)
        await rulingRows.restore(
            database,
            user.id,
            await recentRulings(context, other)
        );
}
