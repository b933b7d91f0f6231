import {
    DAY_MS,
    focusLength,
    HOUR_MS,
    instantAt,
    localTime,
    MINUTE_MS,
    startSitting,
    takeBreak,
} from '@study-timer-friends/rules';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { deriveDisplay, type DeviceFacts } from './display';
import { EVE_KINDS } from './pushGateway/examEves';
import type { ReminderKind } from './pushGateway/reminders';
import { SIGNAL_KINDS } from './pushGateway/signals';

const ZONE = 'Australia/Sydney';
const WEDNESDAY = '2027-01-06';
const SUNDAY = '2027-01-10';
const MONDAY = '2027-01-11';

const at = (time: string, date = WEDNESDAY) => instantAt(date, time, ZONE);
const timerFrom = (start: number) => ({
    ...startSitting('timer', start, null),
    subjectName: 'Chemistry',
});

function display(facts: Partial<DeviceFacts>, deviceNow: number) {
    return deriveDisplay(
        {
            timer: null,
            clockOffsetMs: 0,
            timezone: ZONE,
            hasWaitingPoints: false,
            notificationsOn: true,
            appBlockingOn: true,
            ...facts,
        },
        deviceNow
    );
}

function reminder(
    kind: ReminderKind,
    facts: Partial<DeviceFacts>,
    now: number
) {
    return display(facts, now).reminders.scheduled.find(
        (planned) => planned.kind === kind
    );
}

describe('a running timer', () => {
    const timer = timerFrom(at('16:00'));

    it('is put on the clock of a phone set ten minutes fast', () => {
        const facts = { timer, clockOffsetMs: -10 * MINUTE_MS };
        expect(display(facts, at('16:10'))).toMatchObject({
            lockScreen: { stages: [{ zeroAt: at('16:10') }] },
            shieldUntil: at('22:10'),
        });
        expect(reminder('last-call', facts, at('16:10'))?.at).toBe(at('21:55'));
    });

    it('names the time to finish by, and the points so far, in its last call', () => {
        expect(reminder('last-call', { timer }, at('16:00'))?.title).toBe(
            'Finish by 22:00 to keep your 57 points'
        );
    });

    it('has six hours from its last Resume, or until its cap if that is sooner', () => {
        const resumed = (from: string) => ({
            timer: { ...timer, pauses: [{ from: at(from), to: at('17:00') }] },
        });
        expect(display(resumed('16:40'), at('17:00')).shieldUntil).toBe(
            at('23:00')
        );
        expect(
            reminder('last-call', resumed('16:40'), at('17:00'))
        ).toMatchObject({
            at: at('22:05'),
            title: 'Take a break by 22:20 to keep earning points',
        });
    });

    it('keeps its face past six hours, and loses its shields', () => {
        expect(display({ timer }, at('22:01'))).toMatchObject({
            lockScreen: { state: 'running' },
            shieldUntil: null,
        });
    });

    it('keeps the reminders that protect points when notifications are off', () => {
        const facts = { timer, hasWaitingPoints: true, notificationsOn: false };
        const { scheduled, withdrawn } = display(facts, at('16:00')).reminders;
        expect(scheduled.map(({ kind }) => kind)).toEqual([
            'long-session',
            'last-call',
            'sunday-sync',
        ]);
        expect(withdrawn).toEqual([
            ...SIGNAL_KINDS,
            'break',
            'new-week',
            'cheer',
            ...EVE_KINDS,
        ]);
    });
});

describe('a paused timer', () => {
    const pausedOn = (date: string, seenFocusMs?: number) => ({
        ...timerFrom(at('20:00', date)),
        pausedAt: at('21:00', date),
        seenFocusMs,
    });
    const timer = pausedOn(WEDNESDAY);

    it('shows and shields until the pause saves it', () => {
        expect(display({ timer }, at('21:29'))).toMatchObject({
            lockScreen: { state: 'paused', actBy: '21:30' },
            shieldUntil: at('21:30'),
        });
        expect(display({ timer }, at('21:30'))).toMatchObject({
            lockScreen: null,
            shieldUntil: null,
        });
    });

    it('calls the user back once, and threatens no points', () => {
        expect(reminder('last-call', { timer }, at('21:00'))).toBeUndefined();
        expect(reminder('break', { timer }, at('21:00'))).toMatchObject({
            at: at('21:15'),
            body: expect.stringContaining('Resume by 21:30'),
        });
    });

    it('reminds the user to open the app on Sunday, unless the server will save it', () => {
        const now = at('21:00', SUNDAY);
        expect(
            reminder('sunday-sync', { timer: pausedOn(SUNDAY) }, now)?.at
        ).toBe(at('21:45', SUNDAY));
        expect(
            reminder('sunday-sync', { timer: pausedOn(SUNDAY, HOUR_MS) }, now)
        ).toBeUndefined();
    });

    it('chimes when a break is over, in place of calling the user back', () => {
        const round = { ...timerFrom(at('22:00')), length: focusLength(25) };
        const facts = { timer: takeBreak(round, at('22:25')) };
        expect(reminder('break', facts, at('22:25'))).toBeUndefined();
        expect(reminder('break-over', facts, at('22:25'))).toMatchObject({
            at: at('22:30'),
            quiet: false,
            body: expect.stringContaining('Start round 2 by 22:55'),
        });
    });
});

describe('waiting points', () => {
    const facts = { hasWaitingPoints: true };

    it.each([
        ['12:00', at('18:00', SUNDAY)],
        ['21:00', at('21:45', SUNDAY)],
        ['22:30', undefined],
    ])('at %s on Sunday get the next evening reminder', (time, expected) => {
        expect(reminder('sunday-sync', facts, at(time, SUNDAY))?.at).toBe(
            expected
        );
    });

    it('get a morning reminder only once Sunday midnight has passed', () => {
        expect(
            reminder('monday-sync', facts, at('23:00', SUNDAY))
        ).toBeUndefined();
        expect(reminder('monday-sync', facts, at('00:30', MONDAY))?.at).toBe(
            at('09:00', MONDAY)
        );
    });
});

it.each([
    [at('00:30', MONDAY), '2027-01-11T08:00+11:00'],
    [at('08:30', MONDAY), '2027-01-18T08:00+11:00'],
    [at('12:00', '2027-03-31'), '2027-04-05T08:00+10:00'],
])(
    'announces the new week on the next Monday morning (%#)',
    (now, expected) => {
        expect(reminder('new-week', {}, now)?.at).toBe(Date.parse(expected));
    }
);

it('never plans a reminder in the past, or a sound overnight', () => {
    const instants = fc.integer({
        min: at('00:00'),
        max: at('00:00') + 365 * DAY_MS,
    });
    const zones = fc.constantFrom(ZONE, 'Australia/Perth', 'America/New_York');
    fc.assert(
        fc.property(
            instants,
            fc.nat(7 * HOUR_MS),
            zones,
            (now, age, timezone) => {
                const facts = {
                    timer: timerFrom(now - age),
                    timezone,
                    hasWaitingPoints: true,
                };
                for (const planned of display(facts, now).reminders.scheduled) {
                    const time = localTime(planned.at, timezone);
                    expect(planned.at).toBeGreaterThan(now);
                    if (time >= '07:00' && time < '22:00') continue;
                    expect(planned.quiet).toBe(true);
                    expect(['long-session', 'last-call']).toContain(
                        planned.kind
                    );
                }
            }
        ),
        { seed: 2027, numRuns: 200 }
    );
});
