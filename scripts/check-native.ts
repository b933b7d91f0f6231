// Checks all that can be checked of the phone builds without Xcode or the
// Android SDK: the generated projects, then the two JavaScript bundles.
import { symlinkSync } from 'node:fs';
import { join } from 'node:path';

import { scratchFolder } from '../testing/scratch';
import { checkAndroid } from './native/android';
import { checkApiUrl } from './native/apiUrl';
import { exportBundles } from './native/bundle';
import { APP } from './native/expoTools';
import { checkIos } from './native/ios';

const scratch = scratchFolder();
try {
    symlinkSync(
        join(APP, '../node_modules'),
        join(scratch.path, 'node_modules')
    );
    checkApiUrl(scratch.path);
    checkIos(scratch.path);
    checkAndroid(scratch.path);
    exportBundles(scratch.path);
} finally {
    scratch.remove();
}
