import {
    HOUR_MS,
    type Length,
    MINUTE_MS,
    paperLength,
    pauseStopwatch,
    SECOND_MS,
    startSitting,
} from '@study-timer-friends/rules';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { playChime } from './chime/browserChime';
import { lockScreen } from './lockScreen';
import { faceOf, type ShownTimer } from './lockScreen/face';
import { pushGateway } from './pushGateway/index.web';
import type { Reminder } from './pushGateway/reminders';

vi.mock('./chime/browserChime');
vi.mock('./touches', () => ({}));

const timerOf = (length: Length | null, start = Date.now()): ShownTimer => ({
    ...startSitting('timer', start, length),
    subjectName: 'Chemistry',
});
const show = (timer: ShownTimer) =>
    lockScreen.show(
        faceOf(timer, { now: Date.now(), offsetMs: 0, zone: 'UTC' })
    );

/** A laptop's browser with no worker yet, where the user has allowed notifications. */
const allowNotifications = (shown: object) =>
    vi.stubGlobal(
        'Notification',
        Object.assign(shown, { permission: 'granted' })
    );

beforeEach(() => {
    vi.stubGlobal('isSecureContext', true);
    vi.useFakeTimers();
});
afterEach(() => {
    vi.useRealTimers();
    vi.unstubAllGlobals();
});

it('ticks in the tab title, freezes on pause, and puts the title back', async () => {
    vi.stubGlobal('document', { title: 'Study Timer Friends' });
    const timer = timerOf(null, Date.now() - 400);

    await show(timer);
    vi.advanceTimersByTime(MINUTE_MS - 400);
    expect(document.title).toBe('01:00 · Chemistry');

    await show(pauseStopwatch(timer, Date.now()));
    vi.advanceTimersByTime(MINUTE_MS);
    expect(document.title).toBe('Paused at 01:00 · Chemistry');

    await lockScreen.show(null);
    expect(document.title).toBe('Study Timer Friends');
    expect(vi.getTimerCount()).toBe(0);
});

it('counts a paper down in the tab title, phase by phase, and on into overtime', async () => {
    vi.stubGlobal('document', { title: 'Study Timer Friends' });
    const timer = timerOf(paperLength(5, 10));
    await show(timer);
    const titles = [500, 500, 5 * MINUTE_MS - SECOND_MS, 11 * MINUTE_MS].map(
        (ms) => {
            vi.advanceTimersByTime(ms);
            return document.title;
        }
    );
    expect(titles).toEqual([
        '05:00 of reading left · Chemistry',
        '04:59 of reading left · Chemistry',
        '10:00 of writing left · Chemistry',
        '01:00 over · Chemistry',
    ]);

    await show(pauseStopwatch(timer, timer.startedAt + 6 * MINUTE_MS));
    expect(document.title).toBe('Writing paused, 09:00 left · Chemistry');
    await lockScreen.show(null);
});

describe('a signal in a browser', () => {
    const shown = vi.fn();
    let hoursOn = 0;
    const timeUpAt = (at: number) => ({
        scheduled: [
            {
                kind: 'time-up' as const,
                title: 'Time’s up',
                body: '',
                at,
                quiet: false,
            },
        ],
        withdrawn: [],
    });
    beforeEach(() => {
        shown.mockClear();
        allowNotifications(shown);
        vi.mocked(playChime).mockClear().mockReturnValue(true);
        vi.advanceTimersByTime(++hoursOn * HOUR_MS);
    });

    it.each([true, false])(
        'sounds once, by the page if it may (%s)',
        async (may) => {
            vi.mocked(playChime).mockReturnValue(may);
            await pushGateway.follow(timeUpAt(Date.now() + MINUTE_MS));
            vi.advanceTimersByTime(MINUTE_MS);
            // The clock is corrected by a second, and the moment comes again.
            await pushGateway.follow(timeUpAt(Date.now() + SECOND_MS));
            await vi.advanceTimersByTimeAsync(MINUTE_MS);
            expect(playChime).toHaveBeenCalledTimes(1);
            expect(shown.mock.calls).toMatchObject([
                ['Time’s up', { silent: may }],
            ]);
        }
    );

    it.each([
        [0, 1],
        [HOUR_MS, 0],
    ])(
        'overtaken by a new plan %i ms after its time, sounds %i times',
        async (lateMs, times) => {
            await pushGateway.follow(timeUpAt(Date.now() + MINUTE_MS));
            vi.setSystemTime(Date.now() + MINUTE_MS + lateMs);
            await pushGateway.follow({ scheduled: [], withdrawn: [] });
            expect(playChime).toHaveBeenCalledTimes(times);
        }
    );
});

describe('browser notifications', () => {
    const warningIn = (ms: number): Reminder => ({
        kind: 'long-session',
        title: `In ${ms}`,
        body: '',
        at: Date.now() + ms,
        quiet: false,
    });

    it('follow the latest plan alone', async () => {
        const shown = vi.fn();
        allowNotifications(shown);
        await pushGateway.follow({ scheduled: [warningIn(1)], withdrawn: [] });
        await pushGateway.follow({
            scheduled: [warningIn(2)],
            withdrawn: ['cheer'],
        });
        await pushGateway.notify({ kind: 'cheer', title: 'A cheer', body: '' });
        await vi.advanceTimersByTimeAsync(HOUR_MS);
        expect(shown.mock.calls.map(([title]) => title)).toEqual(['In 2']);
    });

    it('leave an exam that is months away to the calendar', async () => {
        const shown = vi.fn();
        allowNotifications(shown);
        const eve: Reminder = {
            ...warningIn(2400 * HOUR_MS),
            kind: 'exam-eve-1',
        };
        await pushGateway.follow({ scheduled: [eve], withdrawn: [] });
        expect(vi.getTimerCount()).toBe(0);
    });

    it('are unsupported, not broken, where the browser has none', async () => {
        vi.stubGlobal('Notification', undefined);
        await pushGateway.follow({ scheduled: [], withdrawn: [] });
        expect(await pushGateway.permission()).toBe('unsupported');
        expect(await pushGateway.register()).toBe(false);
        await expect(pushGateway.notify(warningIn(0))).resolves.toBeUndefined();
    });
});
