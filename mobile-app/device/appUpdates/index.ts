import type { AppUpdates } from './contract';

/** A phone's store installs and updates the app. */
export const appUpdates: AppUpdates = {
    start() {},
    hold: () => () => {},
    takeNow() {},
};
