import type { QueryClient } from '@tanstack/react-query';

import { keys } from './resources/keys';

/** What to fetch again when something changes, by whatever route. */
const STALE_AFTER = {
    sessions: [keys.sessions, keys.league],
    tasks: [keys.tasks],
    exams: [keys.exams, keys.practice],
    cheers: [keys.cheers],
    league: [keys.league],
    squads: [keys.squads],
    /** Everything that shows a name, or hides one. */
    people: [keys.squads, keys.league, keys.blocks, keys.adders],
};

export type Topic = keyof typeof STALE_AFTER;

export function createRefetcher(queryClient: QueryClient) {
    let writers = 0;
    const heldTopics: Topic[] = [];
    const heldTasks = new Set<() => unknown>();

    /** Resolves once whatever is on screen has been fetched again. */
    async function refetch(...topics: Topic[]) {
        const stale = new Set(topics.flatMap((one) => [...STALE_AFTER[one]]));
        await Promise.all(
            [...stale].map((queryKey) =>
                queryClient.invalidateQueries({ queryKey })
            )
        );
    }

    function release() {
        void refetch(...heldTopics.splice(0));
        heldTasks.forEach((task) => task());
        heldTasks.clear();
    }

    return {
        refetch,
        /**
         * Waits for the writes under way. The server announces our own writes
         * too, so this makes one refetch of a write and its echo.
         */
        refetchAfterWrites(...topics: Topic[]) {
            if (writers > 0) heldTopics.push(...topics);
            else void refetch(...topics);
        },
        /** The same for a fetch that is not a query's. */
        runAfterWrites(task: () => unknown) {
            if (writers > 0) heldTasks.add(task);
            else task();
        },
        async whileWriting(work: () => Promise<void>) {
            writers += 1;
            try {
                await work();
            } finally {
                writers -= 1;
                if (writers === 0) release();
            }
        },
    };
}
