import fc from 'fast-check';
import { expect, test } from 'vitest';

import { SEEDED } from '../../test/sydney';
import { formatStopwatch, HOUR_MS, MINUTE_MS } from '../duration';
import { focusLength, paperLength, readLength, signalsOf } from './length';
import { breakWarningMs, startSitting } from './progress';

const PAPER = paperLength(5, 180);

test.each([
    [0, 'counting', '25:00'],
    [999, 'counting', '25:00'],
    [12.5 * MINUTE_MS, 'counting', '12:30'],
    [25 * MINUTE_MS - 1, 'counting', '00:01'],
    [25 * MINUTE_MS, 'overtime', '00:00'],
    [28 * MINUTE_MS, 'overtime', '03:00'],
])('25 minutes, %i ms in, is %s at %s', (focusMs, state, digits) => {
    const reading = readLength(focusLength(25), focusMs);
    expect([reading.state, formatStopwatch(reading.shownMs)]).toEqual([
        state,
        digits,
    ]);
});

test('a paper counts its reading time, then its writing time', () => {
    expect(readLength(PAPER, MINUTE_MS)).toMatchObject({
        phase: 'reading',
        shownMs: 4 * MINUTE_MS,
    });
    expect(readLength(PAPER, 5 * MINUTE_MS)).toMatchObject({
        phase: 'writing',
        shownMs: 3 * HOUR_MS,
        fraction: 0,
    });
});

test('a paper signals the start of writing, ten minutes left and pens down', () => {
    const minutesOf = (length: typeof PAPER) =>
        signalsOf(length).map(({ kind, atFocusMs }) => [
            kind,
            atFocusMs / MINUTE_MS,
        ]);
    expect(minutesOf(PAPER)).toEqual([
        ['start-writing', 5],
        ['nearly-over', 175],
        ['time-up', 185],
    ]);
    expect(minutesOf(paperLength(0, 10))).toEqual([['time-up', 10]]);
});

test('the warning to take a break waits for pens down', () => {
    expect(breakWarningMs(startSitting('id', 0, PAPER))).toBe(190 * MINUTE_MS);
    expect(breakWarningMs(startSitting('id', 0, focusLength(25)))).toBe(
        3 * HOUR_MS
    );
});

test('a length carried to another subject reads as if nothing had changed', () => {
    fc.assert(
        fc.property(
            fc.nat(4 * HOUR_MS),
            fc.nat(HOUR_MS),
            (carriedMs, focusMs) => {
                const { state, shownMs } = readLength(
                    PAPER,
                    carriedMs + focusMs
                );
                expect(
                    readLength({ ...PAPER, carriedMs }, focusMs)
                ).toMatchObject({ state, shownMs });
            }
        ),
        SEEDED
    );
});
