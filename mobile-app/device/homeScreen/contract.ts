import { createStore } from 'zustand/vanilla';

/** Where this copy runs: `another-app` is a browser inside one, such as Instagram. */
export type AppHome = 'installed' | 'browser' | 'another-app';

/** How this browser puts the app on the home screen. */
export type InstallOffer =
    | { by: 'prompt'; prompt(): void }
    /** An iPhone or iPad, where the installed app starts with empty storage. */
    | { by: 'share-menu' };

/** Null where the app is installed already, or cannot be. */
export const createInstallOffer = (offer: InstallOffer | null) =>
    createStore<{ offer: InstallOffer | null }>(() => ({ offer }));
