import type { Database } from '@/db/database';
import { listTotalViewers } from '@/repositories/squads/squadMates';
import type { Publisher } from '@/services/ports';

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
