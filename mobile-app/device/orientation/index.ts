import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { useEffect } from 'react';

import { logFault } from '@/log';

let holders = 0;

function countHolder(change: 1 | -1) {
    holders += change;
    // DEFAULT follows the phone's own rotation lock.
    lockAsync(
        holders > 0 ? OrientationLock.DEFAULT : OrientationLock.PORTRAIT_UP
    ).catch((error) => logFault('Turning the screen', error));
}

/** Lets the phone turn to landscape while the calling component is mounted. */
export function useAnyOrientation(): void {
    useEffect(() => {
        countHolder(1);
        return () => countHolder(-1);
    }, []);
}
