import { fileURLToPath } from 'node:url';

/** A path under api/. The bundle sits as deep as this file, so it serves both. */
export const shippedFile = (path: string) =>
    fileURLToPath(new URL(`../../${path}`, import.meta.url));
