/**
 * How far a cached list can be trusted. `partial` holds only writes that were
 * delivered, `unconfirmed` was copied whole from elsewhere and is still asked
 * for, and `fetched` is the server's own answer.
 */
export type LoadState = 'partial' | 'unconfirmed' | 'fetched';

/** TanStack Query has no such states, so they ride on the time of the update. */
export const UPDATED_AT: Record<LoadState, number | undefined> = {
    partial: 0,
    unconfirmed: 1,
    fetched: undefined,
};

export function loadStateOf(query?: { dataUpdatedAt: number }): LoadState {
    if (!query || query.dataUpdatedAt === UPDATED_AT.partial) return 'partial';
    return query.dataUpdatedAt === UPDATED_AT.unconfirmed
        ? 'unconfirmed'
        : 'fetched';
}

export const isLoaded = (query?: { dataUpdatedAt: number }) =>
    loadStateOf(query) !== 'partial';
