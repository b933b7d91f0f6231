import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { MINUTE_MS } from '@study-timer-friends/rules';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { SELECTION_ID } from '@/device/appShield/screenTimeShield';
import { openApp } from '@/native-test/app';
import {
    openPicker,
    pickApps,
    screenTime,
} from '@/native-test/fakes/screenTime';
import { at, clock, wait, waitUntil } from '@/native-test/phone';

/** The apps blocked once any late callbacks have had their turn. */
function blockedApps() {
    wait(1);
    expect(screenTime.blockedUnarmed).toBe(false);
    return [...screenTime.blocked];
}

async function startBlocking() {
    const app = await openApp({ appBlockingOn: true });
    await app.start();
    return app;
}

beforeEach(() => pickApps(SELECTION_ID, ['TikTok']));

it('blocked while the timer runs, open after Finish', async () => {
    const app = await openApp({ appBlockingOn: true });
    expect(blockedApps()).toEqual([]);
    await app.start();
    expect(blockedApps()).toEqual(['TikTok']);
    await app.finish();
    expect(blockedApps()).toEqual([]);
    expect(screenTime.monitors.size).toBe(0);
});

it('holds through a pause, until that pause ends the session', async () => {
    const app = await startBlocking();
    await app.pause();
    wait(29 * MINUTE_MS);
    expect(blockedApps()).toEqual(['TikTok']);
    wait(MINUTE_MS);
    expect(blockedApps()).toEqual([]);
});

it('follows the switch mid-session', async () => {
    const app = await startBlocking();
    await app.change({ appBlockingOn: false });
    expect(blockedApps()).toEqual([]);
    await app.change({ appBlockingOn: true });
    expect(blockedApps()).toEqual(['TikTok']);
});

it('keeps the next timer blocked when the last monitor ends late', async () => {
    const app = await startBlocking();
    await app.finish();
    await app.start();
    expect(blockedApps()).toEqual(['TikTok']);
});

it('lifts at sign-out', async () => {
    const app = await startBlocking();
    await app.change({ timezone: null });
    expect(blockedApps()).toEqual([]);
});

it('follows a new pick mid-session, and closes the picker', async () => {
    await startBlocking();
    const { ShieldPicker } = jest.requireActual<
        typeof import('@/device/appShield/ShieldPicker')
    >('@/device/appShield/ShieldPicker');
    const onClose = jest.fn();
    render(<ShieldPicker onClose={onClose} />);

    const { familyActivitySelectionId, includeEntireCategory } =
        screen.root.props;
    openPicker({ familyActivitySelectionId, includeEntireCategory });
    await screen.root.props.onSelectionChange();
    expect(blockedApps()).toEqual(['TikTok']);

    pickApps(familyActivitySelectionId, ['YouTube']);
    await screen.root.props.onSelectionChange();
    expect(blockedApps()).toEqual(['YouTube']);
    fireEvent(screen.root, 'dismissRequest');
    expect(onClose).toHaveBeenCalledTimes(1);
});

it('keeps its shields up while iOS is slow to confirm access', async () => {
    const app = await startBlocking();
    jest.useFakeTimers({ doNotFake: ['Date'] });
    screenTime.status = 'undetermined';
    const reopened = app.foreground();
    await jest.advanceTimersByTimeAsync(1000);
    expect(blockedApps()).toEqual(['TikTok']);
    await jest.runAllTimersAsync();
    await reopened;
    jest.useRealTimers();
    expect([blockedApps(), app.shields]).toEqual([['TikTok'], 'up']);
    waitUntil('22:00');
    expect(blockedApps()).toEqual([]);
});

describe('after a crash', () => {
    it('lifts six hours after the start, though the app never runs again', async () => {
        clock.skewMs = 10 * MINUTE_MS;
        const app = await openApp({
            appBlockingOn: true,
            clockOffsetMs: -clock.skewMs,
        });
        await app.start();
        waitUntil('21:59');
        expect(blockedApps()).toEqual(['TikTok']);
        waitUntil('22:00');
        expect(blockedApps()).toEqual([]);
    });

    it('blocks again at launch, and lifts at Finish', async () => {
        const app = await startBlocking();
        await app.killAndRelaunch();
        expect(blockedApps()).toEqual(['TikTok']);
        expect([...screenTime.monitors.values()]).toEqual([at('22:00')]);
        await app.finish();
        expect(blockedApps()).toEqual([]);
    });

    it('lifts at launch when no timer was recovered', async () => {
        const app = await startBlocking();
        app.facts.timer = null;
        await app.killAndRelaunch();
        expect(blockedApps()).toEqual([]);
    });

    it('lifts at launch past six hours, if the extension never ran', async () => {
        const app = await startBlocking();
        screenTime.monitors.clear();
        waitUntil('22:01');
        await app.killAndRelaunch();
        expect(blockedApps()).toEqual([]);
    });

    it('still arms a release with under 15 minutes to go', async () => {
        const app = await startBlocking();
        waitUntil('21:55');
        await app.killAndRelaunch();
        expect(blockedApps()).toEqual(['TikTok']);
        waitUntil('22:00');
        expect(blockedApps()).toEqual([]);
    });
});

describe('raises no shield', () => {
    it('when the release cannot be armed', async () => {
        screenTime.monitoringFails = true;
        const app = await openApp({ appBlockingOn: true });
        expect(await app.start()).toBe('showing');
        expect([blockedApps(), app.shields]).toEqual([[], 'failed']);
    });

    it('when iOS silently fails to block, and tries again later', async () => {
        screenTime.blockingFails = true;
        const app = await startBlocking();
        expect([screenTime.monitors.size, app.shields]).toEqual([0, 'failed']);
        screenTime.blockingFails = false;
        await app.change({});
        expect([blockedApps(), app.shields]).toEqual([['TikTok'], 'up']);
    });

    it('when no app is picked', async () => {
        pickApps(SELECTION_ID, []);
        const app = await startBlocking();
        expect(app.device.appShield.hasSelection()).toBe(false);
        expect([screenTime.monitors.size, app.shields]).toEqual([0, 'no-apps']);
    });

    it('when Screen Time access was withdrawn', async () => {
        screenTime.status = 'denied';
        const app = await startBlocking();
        expect([blockedApps(), app.shields]).toEqual([[], 'no-access']);
    });

    it('in a build without the extensions, and says why', async () => {
        const app = await openApp(
            { appBlockingOn: true },
            { hasScreenTime: false }
        );
        await app.start();
        expect(app.device.appShield.unavailableReason).toContain('Screen Time');
        expect(blockedApps()).toEqual([]);
    });
});

it.each([
    ['approved', true],
    ['denied', false],
])('reports a prompt that was %s', async (answer, allowed) => {
    Object.assign(screenTime, { status: 'undetermined', answer });
    const { appShield } = (await openApp()).device;
    expect(await appShield.authorise()).toBe(allowed);
    expect(appShield.isAuthorised()).toBe(allowed);
});
