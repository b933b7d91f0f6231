// Names that the build, the server, the page and its service worker share.

export const PAGE_FILE = 'index.html';
export const WORKER_FILE = 'service-worker.js';
export const MANIFEST_FILE = 'manifest.webmanifest';

/** Expo puts a hash of the content in the name of each bundle and asset. */
export const hasHashedName = (path: string) =>
    /[.-][\da-f]{32}[.@][^/\\]*$/.test(path);
