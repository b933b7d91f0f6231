import fc from 'fast-check';
import { expect, test } from 'vitest';

import { HOUR_MS, MINUTE_MS } from '../duration';
import { LIMITS } from '../limits';
import { focusLength, type Length, paperLength } from './length';
import { startSitting } from './progress';
import { breakMinutes, resumeTimer, takeBreak } from './rounds';

test.each([
    [25, null, [5, 5, 5, 15, 5]],
    [50, null, [10, 10, 10, 25, 10]],
    [52, 17, [17, 17, 17, 25, 17]],
    [2, null, [1, 1, 1, 4, 1]],
    [300, null, [25, 25, 25, 28, 25]],
])(
    'a length of %i with a chosen break of %s rests for %j',
    (minutes, own, breaks) => {
        const length = focusLength(minutes, own);
        expect(
            [1, 2, 3, 4, 5].map((round) => breakMinutes(length, round))
        ).toEqual(breaks);
    }
);

test('every fourth break is longer, and none can end the sitting', () => {
    const own = fc.option(fc.integer({ min: 1, max: LIMITS.maxBreakMin }));
    fc.assert(
        fc.property(
            fc.integer({ min: 1, max: LIMITS.maxLengthMin }),
            own,
            (minutes, breakMin) => {
                const length = focusLength(minutes, breakMin);
                expect(breakMinutes(length, 8)).toBeGreaterThan(
                    breakMinutes(length, 7)
                );
                expect(breakMinutes(length, 8) * MINUTE_MS).toBeLessThan(
                    LIMITS.longPauseMs
                );
            }
        ),
        { seed: 2027 }
    );
});

test('only a finished length leads to a break, and a plain pause starts no round', () => {
    const after = (length: Length | null, minutes: number) =>
        resumeTimer(
            takeBreak(startSitting('id', 0, length), minutes * MINUTE_MS),
            HOUR_MS
        ).round;
    expect(after(focusLength(25), 25)).toBe(2);
    expect(after(focusLength(25), 24.9)).toBe(1);
    expect(after(paperLength(5, 30), 40)).toBe(1);
    expect(after(null, 40)).toBe(1);
});
