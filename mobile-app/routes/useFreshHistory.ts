import { useEffect, useState } from 'react';

import { rewindHistory } from '@/device/backButton';

let hasNavigated = false;

/**
 * False until the entries of an earlier navigator are gone. Only the page's
 * first one may open at the address: it could be someone else's by now.
 */
export function useFreshHistory(): boolean {
    const [fresh, setFresh] = useState(!hasNavigated || !rewindHistory);
    useEffect(() => {
        hasNavigated = true;
        if (!fresh) void rewindHistory?.().then(() => setFresh(true));
    }, [fresh]);
    return fresh;
}
