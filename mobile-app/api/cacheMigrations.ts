import type { QueryKey } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

import { withKind } from '@/stores/exams/examKinds';

/** Turns one query's data into the next version's. It declares what it reads. */
type CacheMigration = (key: QueryKey, data: never) => unknown;

const withSitting = (session: { id: string; startedAt: string }) => ({
    ...{
        voidedTime: null,
        countableMin: null,
        round: 1,
        provisional: false,
        takenOverAt: null,
        cutMin: 0,
    },
    sitting: { id: session.id, startedAt: session.startedAt },
    ...session,
});

type Sessions = Parameters<typeof withSitting>[0][];

/** Sessions gain their sitting, and squads the names of those who are studying. */
function toVersion2(
    [resource, part]: QueryKey,
    data: Sessions & { pages: { items: Sessions }[] }
) {
    switch (`${resource} ${part}`) {
        case 'squads list':
            return data.map((squad) => ({ studying: [], ...squad }));
        case 'sessions range':
            return data.map(withSitting);
        case 'sessions history':
            return {
                ...data,
                pages: data.pages.map((page) => ({
                    ...page,
                    items: page.items.map(withSitting),
                })),
            };
        default:
            return data;
    }
}

const UNNAMED = { name: null, paper: null, date: null, minutes: null };

/** Exams gain their kinds, and practice papers their names. */
function toVersion3(
    [resource, part]: QueryKey,
    data: { name: string; sessionId: string }[]
) {
    if (resource === 'exams') return data.map(withKind);
    if (part !== 'practice') return data;
    return data.map((paper) => ({ ...UNNAMED, id: paper.sessionId, ...paper }));
}

// Marked as seen, so that no recap comes before the server has been asked.
const asFinal = (result: object) => ({
    final: true,
    closesAt: '',
    seen: true,
    hidden: false,
    ...result,
});

/** A week's result says whether it is final. */
function toVersion4(
    [resource, week, board]: QueryKey,
    data: { result: object | null; pages: { items: object[] }[] }
) {
    if (resource !== 'league') return data;
    if (board === 'last-week')
        return { result: data.result && asFinal(data.result) };
    if (week !== 'weeks') return data;
    const pages = data.pages.map((page) => ({
        ...page,
        items: page.items.map(asFinal),
    }));
    return { ...data, pages };
}

/** In order, from version 1. Add one when a reply gains a field that screens need. */
const MIGRATIONS: CacheMigration[] = [toVersion2, toVersion3, toVersion4];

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
