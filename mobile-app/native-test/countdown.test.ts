import { afterEach, beforeEach, describe, expect, it } from '@jest/globals';
import {
    focusLength,
    HOUR_MS,
    MINUTE_MS,
    paperLength,
    SECOND_MS,
} from '@study-timer-friends/rules';
import { Platform } from 'react-native';

import { drawnFaces } from './drawnFaces';
import { setAppState } from './fakes/appState';
import { centre } from './fakes/notificationCentre';
import { deliverShadeEvents, shade } from './fakes/notificationShade';
import { speaker } from './fakes/speaker';
import { at, clock, wait, waitUntil } from './phone';
import {
    CHEMISTRY,
    kill,
    openOnScreen,
    runFor,
    settle,
    startProcess,
    storeAccount,
} from './storedAccount';

const onIphone = Platform.OS === 'ios';
const faceText = () => drawnFaces()[0]?.text;
const titles = () =>
    [...centre.delivered.values()].map(({ content }) => content.title);

async function start(length = focusLength(1)) {
    const account = await openOnScreen();
    account.timer.start({ ...CHEMISTRY, length });
    await settle();
    return account;
}

beforeEach(storeAccount);
afterEach(kill);

it('plays a Chemistry practice paper at night, through a kill and offline', async () => {
    /** Only Android starts the app again, when it moves to the next face. */
    async function lockedUntil(time: string) {
        waitUntil(time);
        await settle();
        wait(SECOND_MS);
        if (shade.events.length === 0) return;
        await startProcess();
        await deliverShadeEvents();
        kill();
    }
    clock.trueNow = at('20:30');
    await start(paperLength(5, 180));
    kill();
    waitUntil('20:32');
    const reading =
        'Chemistry\nReading until 20:35, writing until 23:35 · finish by 02:30';
    expect(drawnFaces()).toEqual([
        { text: reading, ticking: true, shownMs: 3 * MINUTE_MS },
    ]);

    await lockedUntil('20:35');
    expect(titles()).toEqual(['Start writing']);
    const writing = {
        text: 'Chemistry\nWriting until 23:35 · finish by 02:30',
        shownMs: 3 * HOUR_MS - SECOND_MS,
    };
    const stuckAtZero = { text: reading, shownMs: 0 };
    expect(drawnFaces()).toMatchObject([onIphone ? stuckAtZero : writing]);

    await openOnScreen();
    expect(drawnFaces()).toMatchObject([writing]);
    kill();
    await lockedUntil('23:25');
    expect(titles()).toContain('10 minutes left');
    await lockedUntil('23:35');
    expect(titles()).toContain('Pens down');
    expect(drawnFaces()).toMatchObject([
        onIphone
            ? { ...writing, shownMs: 0 }
            : {
                  text: 'Chemistry\nOvertime · finish by 02:30',
                  shownMs: SECOND_MS,
              },
    ]);
    expect(titles()).not.toContain('3 hours of Chemistry');
    waitUntil('23:40');
    expect(titles()).toContain('3 hours of Chemistry');
    expect(speaker.heard).toEqual(['start-writing', 'nearly-over', 'time-up']);

    const account = await openOnScreen();
    expect(drawnFaces()).toMatchObject([{ shownMs: 5 * MINUTE_MS }]);
    account.timer.finish();
    await settle();
    expect([...drawnFaces(), ...centre.delivered]).toEqual([]);
    expect(speaker.heard).toHaveLength(3);
});

describe('with the app open', () => {
    it('follows each phase’s end by itself, with one chime for each', async () => {
        await start(paperLength(1, 2));
        await runFor(MINUTE_MS);
        expect(faceText()).toContain('Writing until 16:03');
        await runFor(2 * MINUTE_MS + 5 * SECOND_MS);
        expect(faceText()).toContain('Overtime');
        expect(drawnFaces()).toMatchObject([{ shownMs: 5 * SECOND_MS }]);
        expect(titles()).toEqual(['Pens down']);
        expect(speaker.heard).toEqual(['app', 'app']);
    });

    it('chimes though notifications are not allowed', async () => {
        centre.permission = 'denied';
        await start();
        await runFor(MINUTE_MS);
        expect(speaker.heard).toEqual(['app']);
    });

    it('respects the silent switch', async () => {
        speaker.silentSwitch = true;
        await start();
        await runFor(MINUTE_MS);
        expect([titles(), speaker.heard]).toEqual([['Time’s up'], []]);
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
    expect(speaker.heard).toEqual(['app']);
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
            text: 'Chemistry\nBreak until 16:31 · start round 2 by 16:56',
            ticking: true,
            shownMs: 3 * MINUTE_MS,
        },
    ]);

    waitUntil('16:35');
    expect(titles()).toEqual(['Break’s over']);
    (await openOnScreen()).timer.resume();
    await settle();
    expect(drawnFaces()).toMatchObject([
        {
            text: 'Chemistry · Round 2\nFocusing until 17:00 · finish by 22:35',
            shownMs: 25 * MINUTE_MS,
        },
    ]);
});
