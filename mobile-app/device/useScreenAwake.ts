import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

import { onForeground } from './lifecycle';

// A browser may have no wake lock, or refuse one. The screen then just dims.
const ignore = () => {};

/** Keeps the screen on while the calling component is mounted. */
export function useScreenAwake(): void {
    const tag = useId();

    useEffect(() => {
        const hold = () => activateKeepAwakeAsync(tag).catch(ignore);
        let held = hold();
        // A browser drops the lock whenever its tab is hidden.
        const unsubscribe = onForeground(() => {
            held = hold();
        });
        return () => {
            unsubscribe();
            held.then(() => deactivateKeepAwake(tag)).catch(ignore);
        };
    }, [tag]);
}
