import { isHandheld } from '@/device/handheld';
import { askToKeepStorage } from '@/device/storage';
import { logFault } from '@/log';

import { type AppHome, createInstallOffer } from './contract';

declare global {
    interface Navigator {
        /** Only in Apple's browsers: whether this is the installed app. */
        standalone?: boolean;
    }
    interface WindowEventMap {
        beforeinstallprompt: Event & { prompt(): Promise<unknown> };
    }
}

// Their storage is their own, and they cannot install anything.
const IN_APP_BROWSERS =
    /Instagram|Snapchat|FBAN|FBAV|musical_ly|BytedanceWebview|; wv\)/;

function findHome(): AppHome {
    if (IN_APP_BROWSERS.test(navigator.userAgent)) return 'another-app';
    const isInstalled =
        navigator.standalone ||
        matchMedia('(display-mode: standalone)').matches;
    return isInstalled ? 'installed' : 'browser';
}

export const appHome = findHome();

// Over plain http the icon would be only a bookmark, of no use offline.
const hasShareMenu =
    navigator.standalone === false &&
    appHome === 'browser' &&
    isHandheld() &&
    isSecureContext;

export const installOffer = createInstallOffer(
    hasShareMenu ? { by: 'share-menu' } : null
);

const withdraw = () => installOffer.setState({ offer: null });

/** Call as the app starts: a browser makes its offer once. */
export function watchInstallOffer(): void {
    window.addEventListener('beforeinstallprompt', (event) => {
        // Or the browser's own banner would cover Start.
        event.preventDefault();
        function prompt() {
            withdraw();
            event.prompt().catch((error) => logFault('Installing', error));
        }
        installOffer.setState({ offer: { by: 'prompt', prompt } });
    });
    window.addEventListener('appinstalled', () => {
        withdraw();
        // A browser that refused a page may grant an installed app.
        askToKeepStorage();
    });
}
