import { afterEach, beforeEach, describe, expect, it } from '@jest/globals';
import {
    focusLength,
    HOUR_MS,
    type Length,
    MINUTE_MS,
    paperLength,
    SECOND_MS,
} from '@study-timer-friends/rules';
import { Platform } from 'react-native';

import { drawnFaces, shownTitles } from './drawnFaces';
import { setAppState } from './fakes/appState';
import { centre } from './fakes/notificationCentre';
import { speaker } from './fakes/speaker';
import { at, clock, wait, waitUntil } from './phone';
import {
    CHEMISTRY,
    kill,
    openOnScreen,
    runFor,
    settle,
    storeAccount,
} from './storedAccount';

const onIphone = Platform.OS === 'ios';
const faceText = () => drawnFaces()[0]?.text;
async function start(length: Length | null = focusLength(1)) {
    const account = await openOnScreen();
    account.timer.start({ ...CHEMISTRY, length });
    await settle();
    return account;
}

beforeEach(storeAccount);
afterEach(kill);

it('plays a Chemistry practice paper at night, through a kill and offline', async () => {
    async function lockedUntil(time: string) {
        waitUntil(time);
        wait(SECOND_MS);
        await settle();
    }
    const deadline = onIphone ? '' : ' · finish by 02:30';
    clock.trueNow = at('20:30');
    await start(paperLength(5, 180));
    kill();

    waitUntil('20:32');
    const reading = `Chemistry\nReading to 20:35 · pens down 23:35${deadline}`;
    expect(drawnFaces()).toEqual([
        {
            text: reading,
            ticking: true,
            shownMs: (onIphone ? 183 : 3) * MINUTE_MS,
        },
    ]);

    await lockedUntil('20:35');
    expect(shownTitles()).toEqual(['Start writing']);
    const writing = {
        text: onIphone ? reading : `Chemistry\nPens down 23:35${deadline}`,
        shownMs: 3 * HOUR_MS - SECOND_MS,
    };
    expect(drawnFaces()).toMatchObject([writing]);

    await lockedUntil('23:25');
    expect(shownTitles()).toContain('10 minutes left');
    await lockedUntil('23:35');
    expect(shownTitles()).toContain('Pens down');
    expect(drawnFaces()).toMatchObject([
        onIphone
            ? { ...writing, shownMs: 0 }
            : {
                  text: 'Chemistry\nOvertime · finish by 02:30',
                  shownMs: SECOND_MS,
              },
    ]);
    expect(shownTitles()).not.toContain('3 hours of Chemistry');
    waitUntil('23:40');
    expect(shownTitles()).toContain('3 hours of Chemistry');
    expect(speaker.heard).toEqual(['start-writing', 'nearly-over', 'time-up']);

    const account = await openOnScreen();
    expect(drawnFaces()).toMatchObject([{ shownMs: 5 * MINUTE_MS }]);
    account.timer.finish();
    await settle();
    expect([...drawnFaces(), ...shownTitles()]).toEqual([]);
    expect(speaker.heard).toHaveLength(3);
});

describe('with the app open', () => {
    it('follows each phase’s end by itself, with one chime for each', async () => {
        await start(paperLength(1, 2));
        await runFor(MINUTE_MS);
        expect(faceText()).toContain('Pens down 16:03');
        await runFor(2 * MINUTE_MS + 5 * SECOND_MS);
        expect(faceText()).toContain('Overtime');
        expect(drawnFaces()).toMatchObject([{ shownMs: 5 * SECOND_MS }]);
        expect(shownTitles()).toEqual(['Pens down']);
        expect(speaker.heard).toEqual(['start-writing', 'time-up']);
    });

    it('chimes though notifications are not allowed', async () => {
        centre.permission = 'denied';
        await start();
        await runFor(MINUTE_MS);
        expect(speaker.heard).toEqual(['app']);
    });

    it('chimes though its notifications are muted', async () => {
        centre.muted = true;
        await start();
        await runFor(MINUTE_MS);
        expect(speaker.heard).toEqual(['app']);
    });

    it('is heard with the media volume at zero, though the alarm trails the app', async () => {
        speaker.mediaVolume = 0;
        centre.alarmDelayMs = 500;
        await start();
        await runFor(MINUTE_MS + SECOND_MS);
        expect(speaker.heard).toEqual(['time-up']);
    });

    it('names the time to finish by once it is an hour away', async () => {
        await start(null);
        kill();
        waitUntil('20:59');
        await openOnScreen();
        if (onIphone) expect(faceText()).toBe('Chemistry\nFocusing');
        await runFor(MINUTE_MS);
        expect(faceText()).toBe('Chemistry\nFocusing · finish by 22:00');
    });

    it('respects the silent switch', async () => {
        speaker.silentSwitch = true;
        await start();
        await runFor(MINUTE_MS);
        expect([shownTitles(), speaker.heard]).toEqual([['Time’s up'], []]);
    });
});

it('moves the signal with a pause, and shows the time left meanwhile', async () => {
    const { timer } = await start();
    await runFor(20 * SECOND_MS);
    timer.pause();
    await runFor(MINUTE_MS);
    expect(faceText()).toContain('Paused, 00:40 left');
    timer.resume();
    await settle();
    await runFor(39 * SECOND_MS);
    expect(speaker.heard).toEqual([]);
    await runFor(2 * SECOND_MS);
    expect(speaker.heard).toEqual(['time-up']);
});

it('does not chime again when the user opens the app at the notification', async () => {
    await start();
    setAppState('background');
    wait(MINUTE_MS + 3 * SECOND_MS);
    setAppState('active');
    await runFor(MINUTE_MS);
    expect(speaker.heard).toEqual(['time-up']);
});

it('still signals when the user resumes with a second left, and locks', async () => {
    const { timer } = await start();
    await runFor(59 * SECOND_MS);
    timer.pause();
    await settle();
    timer.resume();
    await settle();
    kill();
    wait(2 * SECOND_MS);
    expect(speaker.heard).toEqual(['time-up']);
});

it('shows a break and the next round on one face, and chimes when the break is over', async () => {
    const { timer } = await start(focusLength(25));
    waitUntil('16:26');
    timer.takeBreak();
    await settle();
    kill();
    waitUntil('16:28');
    expect(drawnFaces()).toEqual([
        {
            text: 'Chemistry\nBreak until 16:31 · resume by 16:56',
            ticking: true,
            shownMs: 3 * MINUTE_MS,
        },
    ]);

    waitUntil('16:31');
    expect(shownTitles()).toEqual(['Break’s over']);
    (await openOnScreen()).timer.resume();
    await settle();
    expect(drawnFaces()).toMatchObject([
        {
            text: `Chemistry · Round 2\nFocusing until 16:56${onIphone ? '' : ' · finish by 22:31'}`,
            shownMs: 25 * MINUTE_MS,
        },
    ]);
});
