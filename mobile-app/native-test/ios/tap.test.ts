import { afterEach, beforeEach, expect, it } from '@jest/globals';
import { readFileSync } from 'node:fs';

import { tapUrl } from '@/native-test/fakes/activityKit';
import { openLink } from '@/native-test/fakes/links';
import {
    CHEMISTRY,
    kill,
    openOnScreen,
    settle,
    storeAccount,
} from '@/native-test/storedAccount';
import { addScheme } from '@/plugins/withWidgetScheme';

const SCHEME = 'studytimerfriends';

beforeEach(storeAccount);
afterEach(kill);

it('a tap on the live activity opens the timer, and another link does not', async () => {
    const { timer, status } = await openOnScreen();
    async function open(url: string) {
        openLink(url);
        await settle();
    }
    timer.start(CHEMISTRY);
    timer.hide();
    await open(`${SCHEME}://join/ABCD2345`);
    expect(status.getState().minimisedSittingId).not.toBeNull();

    const packaged = readFileSync(
        require.resolve('expo-live-activity/ios-files/Info.plist'),
        'utf8'
    );
    expect(tapUrl(packaged)).toBeNull();
    await open(tapUrl(addScheme(packaged, SCHEME))!);
    expect(status.getState().minimisedSittingId).toBeNull();
});
