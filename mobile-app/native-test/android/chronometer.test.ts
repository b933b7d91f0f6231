import { expect, it } from '@jest/globals';
import { AndroidImportance, AndroidVisibility } from 'react-native-notify-kit';

import { openApp } from '@/native-test/app';
import { drawnFaces } from '@/native-test/drawnFaces';
import { centre } from '@/native-test/fakes/notificationCentre';
import { shade } from '@/native-test/fakes/notificationShade';
import { waitUntil } from '@/native-test/phone';

it('is ongoing, public and soundless, with no foreground service', async () => {
    const app = await openApp();
    await app.start();
    expect([...shade.notifications.values()]).toMatchObject([
        {
            android: {
                ongoing: true,
                autoCancel: false,
                asForegroundService: false,
                visibility: AndroidVisibility.PUBLIC,
                pressAction: { launchActivity: 'default' },
            },
        },
    ]);
    const [channel] = shade.channels.values();
    expect(channel).toMatchObject({
        importance: AndroidImportance.DEFAULT,
        vibration: false,
    });
    expect(channel?.sound).toBeUndefined();
});

it('waits for permission, and shows at the next call after it', async () => {
    centre.permission = 'undetermined';
    const app = await openApp();
    expect(await app.start()).toBe('needs-permission');

    await app.device.pushGateway.register();
    expect(await app.change({})).toBe('showing');
    expect(drawnFaces()).toHaveLength(1);
});

it('is disabled once permission is denied', async () => {
    centre.permission = 'denied';
    const app = await openApp();
    expect(await app.start()).toBe('disabled');
});

it('is disabled while its channel is turned off', async () => {
    shade.channelBlocked = true;
    const app = await openApp();
    expect(await app.start()).toBe('disabled');
});

it('says why apps cannot be blocked, and times all the same', async () => {
    const app = await openApp({ appBlockingOn: true });
    expect(app.device.appShield.unavailableReason).toContain('iPhone');
    expect(await app.device.appShield.authorise()).toBe(false);
    expect(await app.start()).toBe('showing');
});

it('removes itself when the timer expires, and stays away', async () => {
    const app = await openApp();
    await app.start();
    waitUntil('21:59');
    expect(drawnFaces()).toHaveLength(1);
    waitUntil('22:00');
    expect(drawnFaces()).toEqual([]);
    await app.foreground();
    expect(drawnFaces()).toEqual([]);
});
