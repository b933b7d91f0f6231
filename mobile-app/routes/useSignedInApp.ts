import { useEffect } from 'react';
import { create } from 'zustand';

import { Unreachable } from '@/api/errors';
import { logFault } from '@/log';
import type { Load } from '@/viewModels';

interface Fetched {
    SignedIn?: typeof import('./SignedIn').SignedIn;
    failure: Load['failure'];
}

const useFetched = create<Fetched>(() => ({ failure: null }));

async function fetchScreens() {
    useFetched.setState({ failure: null });
    try {
        const { SignedIn } = await import('./SignedIn');
        useFetched.setState({ SignedIn });
    } catch (error) {
        logFault('Fetching the screens', error);
        const { message } = new Unreachable();
        useFetched.setState({ failure: { offline: true, message } });
    }
}

/**
 * Every screen behind sign-in. A browser fetches them in a file of their own,
 * while Welcome is already showing. Not `lazy`, which cannot retry, and whose
 * Suspense holds a screen back for 300 ms.
 */
export function useSignedInApp(phase: string) {
    // Again as the phase changes, in case the wifi dropped the first try.
    useEffect(() => {
        if (phase !== 'launching') void fetchScreens();
    }, [phase]);
    return { ...useFetched(), retry: () => void fetchScreens() };
}
