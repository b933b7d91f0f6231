import { expect, it, jest } from '@jest/globals';
import { MINUTE_MS } from '@study-timer-friends/rules';

import { openApp } from './app';
import { centre, tapNotification } from './fakes/notificationCentre';
import { at, clock, wait, waitUntil } from './phone';

const CHEER = {
    kind: 'cheer',
    title: 'Mia cheered you on',
    body: 'Keep going.',
};

const pendingAt = (kind: string) =>
    centre.pending.get(kind)?.trigger?.timestamp;

it('takes the warning back during a pause, and moves it after', async () => {
    const app = await openApp();
    await app.start();
    expect(pendingAt('long-session')).toBe(at('19:00'));
    waitUntil('17:00');
    await app.pause();
    expect(pendingAt('long-session')).toBeUndefined();
    waitUntil('17:20');
    await app.resume();
    expect(pendingAt('long-session')).toBe(at('19:20'));
    expect(pendingAt('last-call')).toBe(at('22:05'));
});

it('schedules the rest when one notice is a moment away', async () => {
    const app = await openApp();
    wait(900);
    await app.start();
    waitUntil('19:00');
    centre.pending.clear();
    await app.killAndRelaunch();
    expect([...centre.pending.keys()]).toEqual(['last-call']);
});

it('posts an overnight notice without a sound', async () => {
    clock.trueNow = at('18:00');
    const app = await openApp();
    await app.start();
    expect(centre.pending.get('long-session')?.content.sound).toBe(true);
    expect(centre.pending.get('last-call')).toMatchObject({
        content: { sound: false },
        trigger: { channelId: 'overnight-reminders' },
    });
});

it('withdraws the Sunday reminder once the session has synced', async () => {
    const app = await openApp({ hasWaitingPoints: true });
    expect(pendingAt('sunday-sync')).toBe(at('18:00', '2027-01-10'));
    await app.change({ hasWaitingPoints: false });
    expect(centre.pending.size).toBe(0);
});

it('never prompts by itself, and catches up after permission is given', async () => {
    centre.permission = 'undetermined';
    const app = await openApp();
    const { pushGateway } = app.device;
    await app.start();
    expect(centre.prompts).toBe(0);
    expect(await pushGateway.permission()).toBe('undetermined');

    wait(MINUTE_MS);
    expect(await pushGateway.register()).toBe(true);
    await app.change({});
    expect(pendingAt('long-session')).toBe(at('19:00'));
});

it('takes a refusal calmly', async () => {
    Object.assign(centre, { permission: 'undetermined', answer: 'denied' });
    const { pushGateway } = (await openApp({ notificationsOn: true })).device;
    expect(await pushGateway.register()).toBe(false);
    expect(await pushGateway.permission()).toBe('denied');
    await expect(pushGateway.notify(CHEER)).resolves.toBeUndefined();
});

it('shows a cheer only while the user’s notifications are on', async () => {
    const app = await openApp({ notificationsOn: false });
    await app.device.pushGateway.notify(CHEER);
    expect(centre.delivered.size).toBe(0);

    await app.change({ notificationsOn: true });
    await app.device.pushGateway.notify(CHEER);
    expect(centre.delivered.get('cheer')?.content.title).toBe(CHEER.title);
});

it('reports each tap once, the one that launched the app included', async () => {
    const app = await openApp({ notificationsOn: true });
    wait(at('08:00', '2027-01-11') - clock.trueNow);
    tapNotification('new-week');
    await app.killAndRelaunch();

    const { pushGateway } = app.device;
    const handler = jest.fn();
    pushGateway.onMessage(handler)();
    const unsubscribe = pushGateway.onMessage(handler);
    await pushGateway.notify(CHEER);
    tapNotification('cheer');
    unsubscribe();
    tapNotification('cheer');
    expect(handler.mock.calls).toEqual([
        [{ kind: 'new-week' }],
        [{ kind: 'cheer' }],
    ]);
});
