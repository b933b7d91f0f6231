import type { Segment } from '@study-timer-friends/rules';

import { Refusal } from '@/errors';
import * as userRows from '@/repositories/account/users';
import type { ServiceContext } from '@/services/context';

export type { Account } from '@/repositories/account/users';

/**
 * Runs a transaction that holds the user's row, so that their writes take turns
 * and each recount sees the one before. Take this lock before any squad's.
 */
export function withAccount<T>(
    { database }: ServiceContext,
    userId: string,
    work: (account: userRows.Account) => Promise<T>
): Promise<T> {
    return database.transaction(async () => {
        const [account] = await userRows.lock(database, { userId });
        // Its token was good a moment ago.
        if (!account) throw new Refusal('account_deleted');
        return work(account);
    });
}

/** Returns the user's segment, which only a finished onboarding sets. */
export function requireProfile({ segment }: userRows.Account): Segment {
    if (!segment) throw new Refusal('onboarding_required');
    return segment;
}
