import { weekKeyAt } from '@study-timer-friends/rules';

import type { Database } from '@/db/database';
import { listTotalViewers } from '@/repositories/squads/squadMates';
import type { Publisher } from '@/services/ports';

const GATHER_MS = 250;

export interface TotalsNews {
    add(userId: string, weekKey: string): void;
    stop(): Promise<void>;
}

/** Tells squads of changed totals in batches, so that no session post waits for it. */
export function createTotalsNews(
    database: Database,
    publisher: Publisher,
    clock: () => number,
    onFailure: (error: unknown) => void
): TotalsNews {
    const changed = new Map<string, string[]>();
    let timer: NodeJS.Timeout | undefined;
    let sending = Promise.resolve();

    async function send() {
        const weeks = [...changed];
        changed.clear();
        for (const [weekKey, userIds] of weeks) {
            const viewers = await listTotalViewers(database, { userIds });
            const showing = viewers.filter(
                ({ timezone }) => weekKeyAt(clock(), timezone) === weekKey
            );
            publisher.publish(
                showing.map(({ id }) => id),
                'totals:changed',
                {}
            );
        }
    }

    return {
        add(userId, weekKey) {
            if (changed.size === 0) {
                timer = setTimeout(() => {
                    sending = sending.then(send).catch(onFailure);
                }, GATHER_MS).unref();
            }
            if (!changed.has(weekKey)) changed.set(weekKey, []);
            changed.get(weekKey)!.push(userId);
        },
        async stop() {
            clearTimeout(timer);
            await sending;
        },
    };
}
