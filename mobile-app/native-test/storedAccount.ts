// A signed-in account run with no screen, on a server that notes each call.
import { jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { SECOND_MS } from '@study-timer-friends/rules';
import type { InternalAxiosRequestConfig } from 'axios';

import { tokenVault } from '@/device/tokenVault';
import stored from '@/fixtures/0.1.0.json';

import { shareAcrossLaunches } from './app';
import { setAppState } from './fakes/appState';
import { clock, wait } from './phone';

export const CHEMISTRY = { subjectId: 'chemistry', subjectName: 'Chemistry' };
const LEDGER_KEY = `account.${stored.userId}.ledger`;

export const mockServer = {
    online: false,
    received: [] as { url?: string; body: object }[],
    async answer({ url, data, method }: InternalAxiosRequestConfig) {
        const isRead = method === 'get' && url !== '/health';
        if (!mockServer.online || isRead) throw new Error('No route');
        if (data) mockServer.received.push({ url, body: JSON.parse(data) });
        const headers = { 'x-server-time': String(clock.trueNow) };
        return { status: 200, headers, data: '{}' };
    },
};

jest.mock('axios', () => ({
    ...jest.requireActual<object>('axios'),
    __esModule: true,
    getAdapter: () => mockServer.answer,
}));
jest.mock('socket.io-client', () => ({
    io: () => ({ on() {}, emit() {}, connect() {}, disconnect() {} }),
}));
shareAcrossLaunches([
    '@tanstack/react-query',
    'axios',
    'expo-constants',
    'expo-secure-store',
    'openapi-client-axios',
    'react-native-root-toast',
]);

let stopAccount = () => {};

/** Ends the process: nothing of the app runs until `startProcess`. */
export function kill() {
    stopAccount();
    setAppState('background');
    jest.clearAllTimers();
}

export async function storeAccount() {
    jest.useFakeTimers({ doNotFake: ['Date'] });
    Object.assign(mockServer, { online: false, received: [] });
    await AsyncStorage.multiSet(
        Object.entries(stored.items).filter(
            ([key]) => key !== LEDGER_KEY && key !== 'clock'
        )
    );
    await tokenVault.write(`${stored.userId} a-token`);
}

/** Runs what index.ts does. It resolves once the account is open. */
export async function startProcess() {
    jest.resetModules();
    const { startUp } =
        jest.requireActual<typeof import('@/account/startUp')>(
            '@/account/startUp'
        );
    const { signInStore } =
        jest.requireActual<typeof import('@/account/signIn')>(
            '@/account/signIn'
        );
    await startUp();
    const state = signInStore.getState();
    if (state.phase !== 'signedIn') throw new Error(state.phase);
    stopAccount = state.stop;
    return state.account;
}

/** Lets the app finish what it has started. */
export const settle = () => jest.advanceTimersByTimeAsync(100);

export async function openOnScreen() {
    setAppState('active');
    const account = await startProcess();
    await settle();
    return account;
}

/** Time passes for the system and for the app's own timeouts. */
export async function runFor(ms: number) {
    for (let left = ms; left > 0; left -= SECOND_MS) {
        wait(SECOND_MS);
        await jest.advanceTimersByTimeAsync(SECOND_MS);
    }
    await settle();
}

export async function storedLedger() {
    return JSON.parse((await AsyncStorage.getItem(LEDGER_KEY)) ?? '').state;
}
