import { useEffect, useState } from 'react';

/**
 * Whether a state has gone on long enough to mention, or is `urgent`. Once it
 * has been mentioned, it stays so until it ends.
 */
export function useLasting(holds: boolean, forMs: number, urgent = false) {
    const [mentioned, setMentioned] = useState(holds);
    const lasting = holds && (mentioned || urgent);
    if (lasting !== mentioned) setMentioned(lasting);
    useEffect(() => {
        if (!holds) return;
        const timeout = setTimeout(() => setMentioned(true), forMs);
        return () => clearTimeout(timeout);
    }, [holds, forMs]);
    return lasting;
}
