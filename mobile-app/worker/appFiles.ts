import {
    hasHashedName,
    PAGE_FILE,
    PAGE_ROOTS,
} from '@study-timer-friends/rules';
import {
    PrecacheController,
    type PrecacheEntry,
    PrecacheRoute,
} from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

import { PAGE_IS_CURRENT } from './messages';

declare const self: ServiceWorkerGlobalScope;
/** Filled in by the build. */
declare const APP_FILES: PrecacheEntry[];

const PAGE_ADDRESSES = [
    /^\/(\?|$)/,
    ...PAGE_ROOTS.map((root) => new RegExp(`^${root}([/?]|$)`)),
];

const precache = new PrecacheController();

/** Not on activation, as is usual: an open page may yet load an older chunk. */
async function dropOtherBuilds(event: ExtendableEvent) {
    const pages = await self.clients.matchAll({ includeUncontrolled: true });
    const { installing, waiting } = self.registration;
    if (pages.length === 1 && !installing && !waiting) {
        await precache.activate(event);
    }
}

/** Answers for the app's files and addresses from the device, and for nothing else. */
export function serveAppFiles(): void {
    precache.addToCacheList(APP_FILES);
    self.addEventListener('install', (event) => void precache.install(event));
    self.addEventListener('message', (event) => {
        if (event.data === PAGE_IS_CURRENT) {
            event.waitUntil(dropOtherBuilds(event));
        }
    });

    registerRoute(
        new NavigationRoute(precache.createHandlerBoundToURL(`/${PAGE_FILE}`), {
            allowlist: PAGE_ADDRESSES,
        })
    );
    registerRoute(new PrecacheRoute(precache, { cleanURLs: false }));
    // An earlier build's files, which the server no longer has.
    registerRoute(
        ({ sameOrigin, url }) => sameOrigin && hasHashedName(url.pathname),
        async ({ request }) => (await caches.match(request)) ?? fetch(request)
    );
}
