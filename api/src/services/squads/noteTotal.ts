import type { Account } from '@/repositories/account/users';
import type { ServiceContext } from '@/services/context';

/** Anything but a change to a total would give away a private session. */
export function noteTotal(
    { database, totalsNews }: ServiceContext,
    account: Account,
    weekKey: string,
    minutesGained: number
) {
    if (minutesGained === 0) return;
    database.afterCommit(() => totalsNews.add(account.id, weekKey));
}
