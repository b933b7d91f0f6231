import { weekKeyAt } from '@study-timer-friends/rules';

import type { Database } from '@/db/database';
import { listTotalViewers } from '@/repositories/squads/squadMates';
import type { Account } from '@/services/account/accounts';
import type { Publisher, ServiceContext } from '@/services/context';

const GATHER_MS = 250;

export interface TotalsNews {
    add(userId: string): void;
    stop(): Promise<void>;
}

/** Tells squads of changed totals in batches, so that no session post waits for it. */
export function createTotalsNews(
    database: Database,
    publisher: Publisher,
    onFailure: (error: unknown) => void
): TotalsNews {
    const changed = new Set<string>();
    let timer: NodeJS.Timeout | undefined;
    let sending = Promise.resolve();

    async function send() {
        const userIds = [...changed];
        changed.clear();
        const viewers = await listTotalViewers(database, { userIds });
        publisher.publish(
            viewers.map(({ id }) => id),
            'totals:changed',
            {}
        );
    }

    return {
        add(userId) {
            if (changed.size === 0) {
                timer = setTimeout(() => {
                    sending = sending.then(send).catch(onFailure);
                }, GATHER_MS).unref();
            }
            changed.add(userId);
        },
        async stop() {
            clearTimeout(timer);
            await sending;
        },
    };
}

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
