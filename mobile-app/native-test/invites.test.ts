import { afterEach, beforeEach, expect, it, jest } from '@jest/globals';
import { DAY_MS } from '@study-timer-friends/rules';
import { Linking, Share } from 'react-native';

import { offerToShare } from '@/device/shareSheet';

import { setAppState } from './fakes/appState';
import { openLink } from './fakes/links';
import { wait } from './phone';
import { kill, openOnScreen, settle, storeAccount } from './storedAccount';

const LINK = 'studytimerfriends://join/M8ETE72K';

const invites = () =>
    jest.requireActual<typeof import('@/stores/squads/invite')>(
        '@/stores/squads/invite'
    );
const waitingCode = () => invites().inviteStore.getState().code;
const launchedBy = (url: string | null) =>
    jest.mocked(Linking.getInitialURL).mockResolvedValue(url);

async function leaveAndReturn() {
    setAppState('background');
    setAppState('active');
    await settle();
}

beforeEach(storeAccount);
afterEach(() => {
    kill();
    launchedBy(null);
});

it('a link that launches the app waits through a kill, for a day', async () => {
    launchedBy(LINK);
    await openOnScreen();
    expect(waitingCode()).toBe('M8ETE72K');

    kill();
    launchedBy(null);
    await openOnScreen();
    expect(waitingCode()).toBe('M8ETE72K');

    kill();
    wait(DAY_MS);
    await openOnScreen();
    expect(waitingCode()).toBeNull();
});

it('a link reaches a running app, and the Lock Screen’s is no invite', async () => {
    await openOnScreen();
    openLink('studytimerfriends://timer');
    expect(waitingCode()).toBeNull();
    openLink(LINK);
    expect(waitingCode()).toBe('M8ETE72K');
});

it('a link that launches a screen in an old process is asked about once', async () => {
    await openOnScreen();
    launchedBy(LINK);
    await leaveAndReturn();
    expect(waitingCode()).toBe('M8ETE72K');
    invites().forgetInvite();
    await leaveAndReturn();
    expect(waitingCode()).toBeNull();
});

it('a share sheet that the user closes is no reason to copy, and a missing one is', async () => {
    const share = jest.spyOn(Share, 'share');
    share.mockResolvedValue({ action: 'dismissedAction' });
    expect(await offerToShare(LINK)).toBe(true);
    expect(share).toHaveBeenCalledWith({ message: LINK });
    share.mockRejectedValue(Object.assign(new Error(), { name: 'AbortError' }));
    expect(await offerToShare(LINK)).toBe(true);
    share.mockRejectedValue(new Error('Share is not supported'));
    expect(await offerToShare(LINK)).toBe(false);
});
