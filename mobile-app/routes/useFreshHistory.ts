import { useEffect, useState } from 'react';

import { forgetPlaces } from '@/device/backButton';

let hasNavigated = false;

/**
 * False until the places of an earlier navigator are gone. Only the page's
 * first one may open at the address: it could be someone else's by now.
 */
export function useFreshHistory(): boolean {
    const [fresh, setFresh] = useState(!hasNavigated || !forgetPlaces);
    useEffect(() => {
        hasNavigated = true;
        if (!fresh) void forgetPlaces?.().then(() => setFresh(true));
    }, [fresh]);
    return fresh;
}
