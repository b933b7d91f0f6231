import assert from 'node:assert/strict';

import { exportBundles } from './bundle';
import { prebuild } from './expoTools';

const saying = (words: RegExp) => (error: { stdout: string; stderr: string }) =>
    words.test(error.stdout + error.stderr);

export function checkApiUrl(scratch: string) {
    assert.throws(
        () => prebuild(scratch, 'android', { EXPO_PUBLIC_API_URL: '' }),
        saying(/Set EXPO_PUBLIC_API_URL/)
    );
    assert.throws(
        () =>
            exportBundles(scratch, {
                EXPO_PUBLIC_API_URL: 'http://api.example',
            }),
        saying(/must start with https/)
    );
    console.log('A build with no API address fails, as does a release on http');
}
