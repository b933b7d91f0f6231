import { beforeEach, expect, it, jest } from '@jest/globals';
import { focusLength } from '@study-timer-friends/rules';

import { openApp } from '@/native-test/app';
import { drawnFaces } from '@/native-test/drawnFaces';
import { setAppState } from '@/native-test/fakes/appState';
import { centre } from '@/native-test/fakes/notificationCentre';
import { speaker } from '@/native-test/fakes/speaker';
import { at, waitUntil } from '@/native-test/phone';

beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ['Date'] });
    centre.exactAlarms = false;
});

it('has the last call arrive before the deadline, though an hour late', async () => {
    const app = await openApp();
    await app.start();
    waitUntil('21:45');
    expect(centre.delivered.get('last-call')?.content.title).toBe(
        'Finish by 22:00 to keep your 47 points'
    );
});

it('moves the last call back once the user has allowed alarms', async () => {
    const app = await openApp();
    await app.start();
    centre.exactAlarms = true;
    await app.foreground();
    expect(centre.pending.get('last-call')?.trigger?.timestamp).toBe(
        at('21:45')
    );
});

it('lets an overdue signal arrive while the user is away, under a face that is still true', async () => {
    const app = await openApp();
    await app.start('Chemistry', focusLength(25));
    setAppState('background');
    waitUntil('16:30');
    expect(drawnFaces()[0]?.text).toContain('Focusing until 16:25');
    await app.change({});
    waitUntil('17:25');
    expect(speaker.heard).toEqual(['time-up']);
});

it('drops an overdue signal once the user has opened the app', async () => {
    const app = await openApp();
    await app.start('Chemistry', focusLength(25));
    waitUntil('16:30');
    await app.foreground();
    expect(centre.pending.has('time-up')).toBe(false);
});
