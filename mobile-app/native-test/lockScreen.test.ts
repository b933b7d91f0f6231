import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import {
    focusLength,
    hasExpired,
    HOUR_MS,
    MINUTE_MS,
    paperLength,
    SECOND_MS,
} from '@study-timer-friends/rules';
import fc from 'fast-check';
import { Platform } from 'react-native';

import { type App, openApp } from './app';
import { drawnFaces, swipeFacesAway } from './drawnFaces';
import { ExpoLiveActivity } from './fakes/activityKit';
import { centre, ExpoNotificationScheduler } from './fakes/notificationCentre';
import { NotifeeApiModule } from './fakes/notificationShade';
import { clock, resetPhone, wait, waitUntil } from './phone';

const ticking = (shownMs: number) => [{ ticking: true, shownMs }];

beforeEach(() => void jest.useFakeTimers({ doNotFake: ['Date'] }));

describe('the Lock Screen matches the app', () => {
    type Step = (app: App) => unknown;
    const named = (name: string, step: Step) =>
        Object.assign(step, { toString: () => name });

    const skews = fc.integer({ min: -5 * HOUR_MS, max: 5 * HOUR_MS });
    const measuringErrors = fc.integer({ min: -200, max: 200 });
    const lengths = fc.oneof(
        fc.constant(null),
        fc.integer({ min: 1, max: 300 }).map(focusLength),
        fc
            .tuple(fc.nat(15), fc.integer({ min: 1, max: 180 }))
            .map((minutes) => paperLength(...minutes))
    );
    // Short waits land inside a phase, and long ones pass its end.
    const waits = fc.oneof(fc.nat(10 * MINUTE_MS), fc.nat(2 * HOUR_MS));
    const steps = fc.oneof(
        lengths.map((length) =>
            named(`start ${JSON.stringify(length)}`, (app) =>
                app.start('Chemistry', length)
            )
        ),
        fc.constantFrom(
            named('finish', (app) => app.finish()),
            named('swipe away, then reopen', (app) => {
                swipeFacesAway();
                return app.foreground();
            })
        ),
        fc.constantFrom(
            named('pause', (app) => app.pause()),
            named('resume', (app) => app.resume()),
            named('double tap', (app) =>
                Promise.all([app.pause(), app.resume()])
            )
        ),
        waits.map((ms) => named(`locked for ${ms}`, () => wait(ms))),
        waits.map((ms) =>
            named(`killed for ${ms}`, (app) => {
                wait(ms);
                expectFaceToMatch(app);
                return app.killAndRelaunch();
            })
        ),
        fc.tuple(skews, measuringErrors).map(([skewMs, errorMs]) =>
            named(`clock set ${skewMs} out, measured ${errorMs} out`, (app) => {
                clock.skewMs = skewMs;
                return app.change({ clockOffsetMs: errorMs - skewMs });
            })
        )
    );

    /** What the system can draw before the app runs again. Null is a countdown at zero. */
    function drawableMs(app: App): number | null {
        const { stage, shownMs, toEndMs } = app.reading();
        if (Platform.OS === 'android' || app.facts.timer?.pausedAt !== null)
            return shownMs;
        if (stage === 'overtime' && app.stageLastDrawn !== stage) return null;
        return toEndMs ?? shownMs;
    }

    function expectFaceToMatch(app: App) {
        const { timer } = app.facts;
        const faces = drawnFaces();
        const expired = timer && hasExpired(timer, clock.trueNow);
        // Until the app runs again, only Android can take a saved one down.
        if (app.hasLapsed()) expect(faces.length).toBeLessThan(2);
        else if (expired && Platform.OS === 'android')
            expect(faces).toEqual([]);
        else expect(faces).toHaveLength(timer ? 1 : 0);
        for (const face of faces) {
            expect(face.ticking).toBe(timer?.pausedAt === null);
            expect(face.text).toContain('Chemistry');
            const wantedMs = drawableMs(app);
            if (wantedMs === null)
                expect(face.text).toMatch(/(until|[Pp]ens down) \d\d:\d\d/);
            // Android moves on a second after zero, and is below it meanwhile.
            const isMovingOn =
                Platform.OS === 'android' &&
                face.shownMs <= 0 &&
                app.reading().stage !== app.stageLastDrawn;
            expect(
                Math.abs(face.shownMs - (isMovingOn ? 0 : (wantedMs ?? 0)))
            ).toBeLessThan(SECOND_MS);
        }
    }

    it('draws one face, within a second of the app, whatever happens', async () => {
        const runs = fc.array(steps, { maxLength: 25, size: 'max' });
        await fc.assert(
            fc.asyncProperty(
                skews,
                lengths,
                runs,
                async (skewMs, length, run) => {
                    await resetPhone();
                    clock.skewMs = skewMs;
                    const app = await openApp({ clockOffsetMs: -skewMs });
                    await app.start('Chemistry', length);
                    for (const step of run) {
                        await step(app);
                        expectFaceToMatch(app);
                    }
                }
            ),
            { seed: 2027, numRuns: 100 }
        );
    });
});

describe('worked cases', () => {
    it('killed and reopened, one face reads 30:00', async () => {
        const app = await openApp();
        await app.start();
        waitUntil('16:30');
        expect(await app.killAndRelaunch()).toBe('showing');
        expect(drawnFaces()).toMatchObject(ticking(30 * MINUTE_MS));
    });

    it('the face is frozen at 30:00 through a pause', async () => {
        const app = await openApp();
        await app.start();
        waitUntil('16:30');
        await app.pause();
        waitUntil('16:50');
        expect(drawnFaces()).toMatchObject([
            {
                ticking: false,
                text: expect.stringContaining('Paused at 30:00'),
            },
        ]);
        await app.resume();
        waitUntil('17:20');
        expect(drawnFaces()).toMatchObject(ticking(HOUR_MS));
    });

    it('with the app closed, no face says that a saved session goes on', async () => {
        const app = await openApp();
        await app.start();
        waitUntil('18:30');
        await app.pause();
        waitUntil('19:00');
        const stillTrue = {
            text: expect.stringContaining('Saved at 19:00 unless resumed'),
        };
        expect(drawnFaces()).toMatchObject(
            Platform.OS === 'ios' ? [stillTrue] : []
        );
        expect([...centre.delivered.keys()]).toEqual(['break']);
        await app.killAndRelaunch();
        expect([...drawnFaces(), ...centre.delivered]).toEqual([]);
    });

    it('kill, reopen and Finish leave no face or warning', async () => {
        const app = await openApp();
        await app.start();
        waitUntil('19:10');
        expect([...centre.delivered.keys()]).toEqual(['long-session']);
        expect([...centre.pending.keys()]).toEqual(['last-call']);

        await app.killAndRelaunch();
        expect(await app.finish()).toBe('idle');
        expect(drawnFaces()).toEqual([]);
        expect([...centre.pending, ...centre.delivered]).toEqual([]);
    });
});

describe('the reconciler', () => {
    it('clears a face at launch when the app died just after Finish', async () => {
        const app = await openApp();
        await app.start();
        app.facts.timer = null;
        await app.killAndRelaunch();
        expect(drawnFaces()).toEqual([]);
    });

    it('clears everything at sign-out, and restores it at sign-in', async () => {
        const app = await openApp({ notificationsOn: true });
        const { timezone } = app.facts;
        await app.start();
        await app.change({ timezone: null });
        expect([...drawnFaces(), ...centre.pending]).toEqual([]);

        waitUntil('16:05');
        await app.change({ timezone });
        expect(drawnFaces()).toMatchObject(ticking(5 * MINUTE_MS));
    });

    it('ends on the last of several calls that overlap', async () => {
        const app = await openApp();
        await Promise.all([
            app.start(),
            app.finish(),
            app.start('Physics'),
            app.pause(),
        ]);
        expect(drawnFaces()).toMatchObject([
            { ticking: false, text: expect.stringContaining('Physics') },
        ]);
    });

    it('makes no native call when only time and jitter have moved', async () => {
        const app = await openApp();
        await app.start();
        const calls = [
            jest.spyOn(ExpoLiveActivity, 'updateActivity'),
            jest.spyOn(NotifeeApiModule, 'displayNotification'),
            jest.spyOn(ExpoNotificationScheduler, 'scheduleNotificationAsync'),
        ];
        waitUntil('16:20');
        expect(await app.change({ clockOffsetMs: 40 })).toBe('showing');
        calls.forEach((call) => expect(call).not.toHaveBeenCalled());
    });

    it('still draws the face while notices fail, and retries them', async () => {
        const app = await openApp();
        const broken = jest
            .spyOn(ExpoNotificationScheduler, 'scheduleNotificationAsync')
            .mockRejectedValue(new Error('Scheduling failed'));
        expect(await app.start()).toBe('showing');
        expect(centre.pending.size).toBe(0);

        broken.mockRestore();
        await app.change({});
        expect(centre.pending.size).toBe(2);
    });

    it('never draws a negative time on a clock set back', async () => {
        const app = await openApp();
        await app.start();
        clock.skewMs = -5 * HOUR_MS;
        await app.foreground();
        expect(drawnFaces()).toMatchObject(ticking(0));
    });

    it.each(['中文', 'Maths <Ext 1> & 2'])(
        'shows the subject %s as typed',
        async (name) => {
            const app = await openApp();
            await app.start(name);
            expect(drawnFaces()[0]?.text).toContain(name);
        }
    );
});
