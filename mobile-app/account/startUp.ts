import { appUpdates } from '@/device/appUpdates';
import { watchBack } from '@/device/backButton';
import { watchInstallOffer } from '@/device/homeScreen';
import { keepClearOfKeyboard } from '@/device/keyboard';
import { onLockScreenEvent } from '@/device/lockScreenEvents';
import { watchShortcuts } from '@/device/shortcuts';
import { onStorageChange, storage } from '@/device/storage';
import { onUncaught } from '@/device/uncaught';
import { logFault } from '@/log';
import { SIGN_IN_SIGNAL_KEY } from '@/stores/account/credentials';
import { keepLogStored } from '@/stores/storedLog';

import { launch, signInStore } from './signIn';
import { takeInvites } from './squads/takeInvites';
import { answerLockScreen } from './timer/answerLockScreen';

/**
 * Runs once in each process, and needs no screen: the account outlives any
 * React tree, and is open when the system wakes the app without one.
 */
export function startUp(): Promise<void> {
    onUncaught((error) => logFault('Running the app', error));
    appUpdates.start();
    watchInstallOffer();
    keepLogStored(storage).catch((error) => logFault('Reading the log', error));
    onStorageChange((key) => {
        if (key === SIGN_IN_SIGNAL_KEY) void launch();
    });
    watchBack();
    watchShortcuts();
    keepClearOfKeyboard();
    takeInvites();
    const launched = launch();
    onLockScreenEvent(async (event) => {
        await launched;
        const state = signInStore.getState();
        if (state.phase !== 'signedIn') return;
        await answerLockScreen(state.account, event).catch((error) =>
            logFault('Answering the Lock Screen', error)
        );
    });
    return launched;
}
