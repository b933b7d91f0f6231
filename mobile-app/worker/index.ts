// The browser app's service worker. scripts/web/worker.ts bundles it.
import { clientsClaim } from 'workbox-core';

import { serveAppFiles } from './appFiles';
import { answerNotificationTaps } from './notificationTaps';

declare const self: ServiceWorkerGlobalScope;

serveAppFiles();
answerNotificationTaps();

// The next launch gets this build. An open page keeps its own until it is ready.
void self.skipWaiting();
clientsClaim();
