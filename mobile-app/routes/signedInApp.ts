import { create } from 'zustand';

import { Unreachable } from '@/api/errors';
import { logFault } from '@/log';
import type { Load } from '@/viewModels';

import { loadSignedIn } from './loadSignedIn';

interface Fetched {
    SignedIn?: typeof import('./SignedIn').SignedIn;
    failure: Load['failure'];
}

export const useSignedInApp = create<Fetched>(() => ({ failure: null }));

/**
 * Every screen behind sign-in. Not `lazy`, which cannot retry, and whose
 * Suspense holds a screen back for 300 ms.
 */
export async function fetchSignedInApp() {
    useSignedInApp.setState({ failure: null });
    try {
        const { SignedIn } = await loadSignedIn();
        useSignedInApp.setState({ SignedIn });
    } catch (error) {
        logFault('Fetching the screens', error);
        const { message } = new Unreachable();
        useSignedInApp.setState({ failure: { offline: true, message } });
    }
}
