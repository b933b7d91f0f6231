import { onStorageChange, storage } from '@/device/storage';
import { onUncaught } from '@/device/uncaught';
import { logFault } from '@/log';
import { SIGN_IN_SIGNAL_KEY } from '@/stores/credentials';
import { keepLogStored } from '@/stores/storedLog';

import { launch } from './signIn';

/**
 * Runs once in each process, and needs no screen: the account outlives any
 * React tree, and is open when the system wakes the app without one.
 */
export function startUp(): Promise<void> {
    onUncaught((error) => logFault('Running the app', error));
    keepLogStored(storage).catch((error) => logFault('Reading the log', error));
    onStorageChange((key) => {
        if (key === SIGN_IN_SIGNAL_KEY) void launch();
    });
    return launch();
}
