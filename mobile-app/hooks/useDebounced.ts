import { useEffect, useState } from 'react';

/** The value as it stood when it last kept still for `delayMs`. */
export function useDebounced<T>(value: T, delayMs: number, first = value): T {
    const [settled, setSettled] = useState(first);
    useEffect(() => {
        const timeout = setTimeout(() => setSettled(value), delayMs);
        return () => clearTimeout(timeout);
    }, [value, delayMs]);
    return settled;
}
