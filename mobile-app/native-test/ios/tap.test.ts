import { afterEach, beforeEach, expect, it } from '@jest/globals';

import { activityKit } from '@/native-test/fakes/activityKit';
import { openLink } from '@/native-test/fakes/links';
import {
    CHEMISTRY,
    kill,
    openOnScreen,
    settle,
    storeAccount,
} from '@/native-test/storedAccount';

beforeEach(storeAccount);
afterEach(kill);

it('a tap on the live activity opens the timer, and another link does not', async () => {
    const { timer, status } = await openOnScreen();
    async function open(path?: string) {
        // As the package's View+applyWidgetURL.swift builds it.
        openLink(`studytimerfriends://${path}`);
        await settle();
    }
    timer.start(CHEMISTRY);
    timer.hide();
    await open('join/ABCD2345');
    expect(status.getState().minimisedSittingId).not.toBeNull();

    const [activity] = activityKit.activities.values();
    await open(activity?.config.deepLinkUrl);
    expect(status.getState().minimisedSittingId).toBeNull();
});
