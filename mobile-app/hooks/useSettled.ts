import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 400;

/**
 * False for a moment after mounting and after each change of `phase`, so that
 * the second half of a double tap cannot land on a control that just appeared.
 */
export function useSettled(phase: string | number | boolean = true): boolean {
    const [settledOn, setSettledOn] = useState<typeof phase | null>(null);
    useEffect(() => {
        const timeout = setTimeout(() => setSettledOn(phase), DOUBLE_TAP_MS);
        return () => clearTimeout(timeout);
    }, [phase]);
    return settledOn === phase;
}
