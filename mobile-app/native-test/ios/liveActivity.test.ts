import { expect, it, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusLength, HOUR_MS, MINUTE_MS } from '@study-timer-friends/rules';

import { openApp } from '@/native-test/app';
import { drawnFaces, swipeFacesAway } from '@/native-test/drawnFaces';
import { activityKit } from '@/native-test/fakes/activityKit';
import { centre } from '@/native-test/fakes/notificationCentre';
import { wait } from '@/native-test/phone';

it('says when activities are disabled, and recovers once they are on', async () => {
    activityKit.enabled = false;
    const app = await openApp();
    expect(await app.start()).toBe('disabled');
    expect(centre.pending.size).toBe(2);

    activityKit.enabled = true;
    wait(MINUTE_MS);
    expect(await app.foreground()).toBe('showing');
    expect(drawnFaces()).toMatchObject([{ shownMs: MINUTE_MS }]);
});

it('needs no notification permission', async () => {
    centre.permission = 'denied';
    const app = await openApp();
    expect(await app.start()).toBe('showing');
});

it('does not blame the settings for a start refused in the background', async () => {
    const app = await openApp();
    activityKit.foreground = false;
    expect(await app.start()).toBe('idle');

    activityKit.foreground = true;
    expect(await app.foreground()).toBe('showing');
});

it('replaces an activity that iOS ended after eight hours', async () => {
    const app = await openApp();
    await app.start();
    wait(9 * HOUR_MS);
    await app.foreground();
    expect(drawnFaces()).toMatchObject([{ ticking: true }]);
    expect(activityKit.started).toBe(2);
});

it('stops its activity even though the id could not be stored', async () => {
    const app = await openApp();
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(
        new Error('Disk full')
    );
    await app.start();
    await app.pause();
    expect(drawnFaces()).toHaveLength(1);
    await app.finish();
    expect(drawnFaces()).toEqual([]);
});

it('starts no second activity while the stored id cannot be read', async () => {
    const app = await openApp();
    await app.start();
    jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(
        new Error('Locked')
    );
    await app.killAndRelaunch();
    expect(activityKit.started).toBe(1);
    expect(await app.foreground()).toBe('showing');
    expect(drawnFaces()).toHaveLength(1);
});

it('gives the Dynamic Island digits while counting down, and a ring while paused', async () => {
    jest.useFakeTimers({ doNotFake: ['Date'] });
    const app = await openApp();
    await app.start('Chemistry', focusLength(20));
    wait(5 * MINUTE_MS);
    await app.pause();
    expect([...activityKit.activities.values()]).toMatchObject([
        {
            config: { timerType: 'digital' },
            state: {
                dynamicIslandImageName: 'island',
                progressBar: { progress: 0.75 },
            },
        },
    ]);
});

it('brings back an activity that was swiped away, though updating it succeeds', async () => {
    const app = await openApp();
    await app.start();
    swipeFacesAway();
    await app.foreground();
    expect(drawnFaces()).toHaveLength(1);
    expect(activityKit.activities.size).toBe(1);
});

it('keeps its activity when iOS refuses to start the replacement', async () => {
    const app = await openApp();
    await app.start();
    activityKit.foreground = false;
    await app.killAndRelaunch();
    expect(drawnFaces()).toHaveLength(1);
});
