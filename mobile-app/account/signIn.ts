import { createStore } from 'zustand/vanilla';

import { logAppFault, messageOf } from '@/api/errors';
import {
    createSignInCalls,
    type SignInCalls,
} from '@/api/resources/account/signIn';
import { appUpdates } from '@/device/appUpdates';
import { newId } from '@/device/ids';
import { reconcileDevice } from '@/device/reconciler';
import { storage } from '@/device/storage';
import { logFault } from '@/log';
import { ACCOUNT_KEYS } from '@/stores/account/accountStorage';
import {
    type AwaitedCode,
    readAwaitedCode,
} from '@/stores/account/awaitedCode';
import {
    type Credentials,
    readCredentials,
    readDeviceId,
    storeCredentials,
} from '@/stores/account/credentials';
import { type Clock, openClock } from '@/stores/clock';

import { type Account, openAccount } from './account';
import { runAccount } from './runAccount';
import { SIGNED_OUT } from './timer/deviceFacts';

export type SignInState =
    | { phase: 'launching' }
    | { phase: 'unreadable'; message: string }
    | {
          phase: 'signedOut';
          calls: SignInCalls;
          notice: string | null;
          awaited: AwaitedCode | null;
      }
    | { phase: 'signedIn'; account: Account; stop: () => void };

export const signInStore = createStore<SignInState>(() => ({
    phase: 'launching',
}));

/** The timer and queue are not here: they wait for the user's next sign-in. */
const ERASED_AT_SIGN_OUT = ['profile', 'cache', 'studiesDraft'];

const become = (state: SignInState) => signInStore.setState(state, true);

async function showWelcome(
    { clock, deviceId }: { clock: Clock; deviceId: string },
    notice: string | null
) {
    void reconcileDevice(SIGNED_OUT, 'launch');
    become({
        phase: 'signedOut',
        calls: createSignInCalls(clock, deviceId),
        notice,
        awaited: await readAwaitedCode(clock.now()),
    });
}

async function leave(account: Account, erasing: string[], notice?: string) {
    const state = signInStore.getState();
    // A late 401 for an earlier account must not sign out the present one.
    if (state.phase !== 'signedIn' || state.account !== account) return;
    state.stop();
    become({ phase: 'launching' });
    // The token first: another tab would fetch again what it saw erased.
    await Promise.allSettled([
        account.storage.close([]),
        storeCredentials(null),
    ]);
    await Promise.allSettled([account.storage.close(erasing)]);
    await showWelcome(account, notice ?? null);
}

/** The user's own deletion can come back as a 401 before its reply does. */
const beingDeleted = new WeakSet<Account>();

function erase(account: Account) {
    const notice = beingDeleted.has(account)
        ? 'Your account has been deleted.'
        : 'This account was deleted, so its data has been erased from this device.';
    return leave(account, ACCOUNT_KEYS, notice);
}

function loseToken(account: Account, code: string) {
    if (code === 'account_deleted') return erase(account);
    return leave(
        account,
        ERASED_AT_SIGN_OUT,
        'You were signed out. Sign in again: your timer and unsent sessions are kept.'
    );
}

async function openStoredAccount() {
    const [deviceId, clock] = await Promise.all([
        readDeviceId(),
        openClock(storage, {
            deviceNow: () => Date.now(),
            steadyNow: () => performance.now(),
        }),
    ]);
    const credentials = await readCredentials();
    if (!credentials) return showWelcome({ clock, deviceId }, null);

    const account: Account = await openAccount({
        ...credentials,
        deviceId,
        deviceStorage: storage,
        clock,
        newId,
        onUnauthorised: (code) => void loseToken(account, code),
    });
    become({ phase: 'signedIn', account, stop: runAccount(account, launch) });
}

let opening = Promise.resolve();

/** Opens whichever account the device holds, with no network. */
export function launch(): Promise<void> {
    opening = opening
        .then(async () => {
            const state = signInStore.getState();
            if (state.phase === 'signedIn') {
                state.stop();
                become({ phase: 'launching' });
                await state.account.storage.close([]);
                // Another tab may have signed out, and this one stored more meanwhile.
                if ((await readCredentials())?.userId !== state.account.userId)
                    await state.account.storage.close(ERASED_AT_SIGN_OUT);
            }
            await openStoredAccount();
        })
        // A failed read is no reason to sign out or to start empty.
        .catch((error) => {
            logFault('Opening what is stored', error);
            become({ phase: 'unreadable', message: messageOf(error) });
            // A newer build may have stored it.
            appUpdates.takeNow();
        });
    return opening;
}

export async function signInWith(credentials: Credentials) {
    await storeCredentials(credentials);
    await launch();
}

export async function signOutOf(account: Account) {
    await leave(account, ERASED_AT_SIGN_OUT);
    // Offline, the token is only forgotten, and lapses by itself.
    await account.client.signOut().catch(logAppFault('Signing out'));
}

export async function deleteAccount(account: Account) {
    beingDeleted.add(account);
    await account.client.deleteMe();
    await erase(account);
}
