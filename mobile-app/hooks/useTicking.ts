import { useCallback, useSyncExternalStore } from 'react';

/**
 * A value that follows the clock. It is read at every interval, but the
 * component renders again only when the value has changed.
 */
export function useTicking<T extends string | number | boolean | null>(
    read: () => T,
    everyMs = 1000
): T {
    const subscribe = useCallback(
        (check: () => void) => {
            const interval = setInterval(check, everyMs);
            return () => clearInterval(interval);
        },
        [everyMs]
    );
    return useSyncExternalStore(subscribe, read);
}
