import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
    type DehydratedState,
    type InfiniteData,
    type Query,
    QueryCache,
    type QueryCacheNotifyEvent,
    QueryClient,
} from '@tanstack/react-query';
import {
    type PersistedClient,
    persistQueryClientRestore,
    persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import type { KeyValueStorage } from '@/stores/persisted';

import { CACHE_VERSION, migrateCache } from './cacheMigrations';
import { logAppFault, Refusal } from './errors';
import { createRefetcher } from './refetcher';
import { keys } from './resources/keys';

// Android allows 2 MB a key, and a character can take three bytes.
const BUDGET_CHARACTERS = 500_000;

type StoredQuery = DehydratedState['queries'][number];

function trimmed({ state, ...query }: StoredQuery): StoredQuery {
    const paged = state.data as Partial<InfiniteData<unknown>> | null;
    const data = paged?.pages
        ? { pages: paged.pages.slice(0, 1), pageParams: [null] }
        : state.data;
    // A refresh that failed leaves the data as good as it was.
    const settled = { error: null, fetchFailureReason: null };
    return {
        ...query,
        state: { ...state, ...settled, data, status: 'success' },
    };
}

/** Keeps the newest queries that fit, however long the user's history grows. */
function serialise(client: PersistedClient): string {
    let room = BUDGET_CHARACTERS;
    const queries = client.clientState.queries
        .map(trimmed)
        .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
        .filter((query) => {
            const size = JSON.stringify(query).length;
            if (size > room) return false;
            room -= size;
            return true;
        });
    const clientState = { queries, mutations: [] };
    return JSON.stringify({ ...client, clientState });
}

/** A screen that opens and asks has changed nothing, and must not wait for a save. */
const changesWhatIsStored = (event: QueryCacheNotifyEvent) =>
    event.type === 'updated'
        ? event.action.type !== 'fetch'
        : event.type === 'removed';

/** One account's copy of what the server has said. */
export async function openCache(storage: KeyValueStorage) {
    const queryClient = new QueryClient({
        queryCache: new QueryCache({
            onError: (error, { queryKey }) =>
                logAppFault(`Loading ${queryKey[0]}`)(error),
        }),
        defaultOptions: {
            queries: {
                staleTime: 30_000,
                gcTime: Infinity,
                // The system's idea of "online" is wrong on library wifi.
                networkMode: 'always',
                refetchOnWindowFocus: false,
                retry: (failures, error) =>
                    failures < 1 && !(error instanceof Refusal),
            },
        },
    });
    const persistence = (throttleTime: number) => ({
        queryClient,
        buster: CACHE_VERSION,
        persister: createAsyncStoragePersister({
            storage,
            key: 'cache',
            serialize: serialise,
            deserialize: (text) => migrateCache(JSON.parse(text)),
            throttleTime,
        }),
        dehydrateOptions: {
            shouldDehydrateQuery: ({ queryKey, state }: Query) =>
                state.data !== undefined && queryKey[0] !== keys.lookup[0],
        },
    });
    const atOnce = persistence(0);

    // An unreadable cache is dropped, and costs only a refetch.
    await persistQueryClientRestore({ ...atOnce, maxAge: Infinity }).catch(
        logAppFault('Reading the cache')
    );

    return {
        queryClient,
        ...createRefetcher(queryClient),
        save: () => persistQueryClientSave(atOnce),
        /** Returns the function that stops it. */
        keepSaved() {
            const throttled = persistence(1000);
            return queryClient.getQueryCache().subscribe((event) => {
                if (changesWhatIsStored(event))
                    persistQueryClientSave(throttled).catch(
                        logAppFault('Saving the cache')
                    );
            });
        },
    };
}
