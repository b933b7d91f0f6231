import { type AppHome, createInstallOffer } from './contract';

export const appHome = 'installed' as AppHome;

export const installOffer = createInstallOffer(null);

/** A phone's store has installed the app. */
export function watchInstallOffer(): void {}
