import { useState } from 'react';

/** Whether a refresh that the user asked for is under way. Others show no spinner. */
export function useRefreshing(fetchAgain: () => Promise<unknown>) {
    const [refreshing, setRefreshing] = useState(false);
    return {
        refreshing,
        refresh() {
            setRefreshing(true);
            void fetchAgain().finally(() => setRefreshing(false));
        },
    };
}
