import { chunkLoader } from '@/device/loadChunk';

/** In a file of their own, which Welcome does not wait for. */
export const loadSignedIn = chunkLoader(() => import('./SignedIn'));
