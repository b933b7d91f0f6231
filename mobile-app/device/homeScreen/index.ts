import { createInstallOffer } from './contract';

export const installOffer = createInstallOffer(null);

/** A phone's store has installed the app. */
export function watchInstallOffer(): void {}
