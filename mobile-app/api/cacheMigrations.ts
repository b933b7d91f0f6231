import type { QueryKey } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

/** Turns one query's data into the next version's. It declares what it reads. */
type CacheMigration = (key: QueryKey, data: never) => unknown;

/** The list of squads gains the names of those who are studying. */
function toVersion2([resource, part]: QueryKey, data: object[]) {
    const isSquadList = resource === 'squads' && part === 'list';
    return isSquadList
        ? data.map((squad) => ({ studying: [], ...squad }))
        : data;
}

/** In order, from version 1. Add one when a reply gains a field that screens need. */
const MIGRATIONS: CacheMigration[] = [toVersion2];

export const CACHE_VERSION = String(MIGRATIONS.length + 1);

/** A newer version's cache is left as it is, and so is dropped and fetched again. */
export function migrateCache(stored: PersistedClient): PersistedClient {
    const steps = MIGRATIONS.slice(Number(stored.buster) - 1);
    if (steps.length === 0) return stored;
    for (const { queryKey, state } of stored.clientState.queries) {
        for (const step of steps)
            state.data = step(queryKey, state.data as never);
    }
    return { ...stored, buster: CACHE_VERSION };
}
