import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

import { onForeground } from './lifecycle';
import { onTouch } from './touches';

/** Keeps the screen on while the calling component is mounted. */
export function useScreenAwake(): void {
    const tag = useId();

    useEffect(() => {
        let isRefused = false;
        let held: Promise<unknown>;
        function hold() {
            isRefused = false;
            held = activateKeepAwakeAsync(tag).catch(() => (isRefused = true));
        }
        hold();
        const subscriptions = [
            // A browser drops the lock whenever its tab is hidden.
            onForeground(hold),
            // Safari refuses one until the page has been touched.
            onTouch(() => isRefused && hold()),
        ];
        return () => {
            subscriptions.forEach((unsubscribe) => unsubscribe());
            // It rejects if the lock was never given.
            held.then(() => deactivateKeepAwake(tag)).catch(() => {});
        };
    }, [tag]);
}
