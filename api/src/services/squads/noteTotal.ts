import { weekKeyAt } from '@study-timer-friends/rules';

import type { Account } from '@/repositories/account/users';
import type { ServiceContext } from '@/services/context';

/** Anything but a change to the total on show would give away a private session. */
export function noteTotal(
    { database, clock, totalsNews }: ServiceContext,
    account: Account,
    weekKey: string,
    minutesGained: number
) {
    if (minutesGained === 0 || weekKey !== weekKeyAt(clock(), account.timezone))
        return;
    database.afterCommit(() => totalsNews.add(account.id));
}
