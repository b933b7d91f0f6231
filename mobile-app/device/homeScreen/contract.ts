import { createStore } from 'zustand/vanilla';

/** How this browser puts the app on the home screen. */
export type InstallOffer =
    | { by: 'prompt'; prompt(): void }
    /** An iPhone or iPad, where the installed app starts with empty storage. */
    | { by: 'share-menu' };

/** Null where the app is installed already, or cannot be. */
export const createInstallOffer = (offer: InstallOffer | null) =>
    createStore<{ offer: InstallOffer | null }>(() => ({ offer }));
