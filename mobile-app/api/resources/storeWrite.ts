import type { QueryKey } from '@tanstack/react-query';

import type { WriteContext } from '@/api/queue/handler';

import { amendCached } from './amend';

/**
 * For a list that takes a delivered write itself, as its screens did while the
 * write waited. Returns what turns a call into a handler's `deliver`.
 */
export function storingIn<Row, Family>(
    queryKey: QueryKey,
    apply: (rows: Row[], write: Family) => Row[]
) {
    return <W extends Family>(
            send: (client: WriteContext['client'], write: W) => Promise<unknown>
        ) =>
        async ({ client, cache }: WriteContext, write: W) => {
            await send(client, write);
            // A read that left before this write must not land after it.
            await cache.queryClient.cancelQueries({ queryKey });
            amendCached<Row[]>(cache.queryClient, queryKey, (rows = []) =>
                apply(rows, write)
            );
            await cache.save();
        };
}
