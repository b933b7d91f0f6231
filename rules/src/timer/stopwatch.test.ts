import fc from 'fast-check';
import { expect, test } from 'vitest';

import { at, SEEDED } from '../../test/sydney';
import { formatStopwatch, HOUR_MS, MINUTE_MS } from '../duration';
import { LIMITS } from '../limits';
import { spanFocusMs, spanProblem } from '../sessions/span';
import { canDiscard, carryOn, startSitting } from './progress';
import {
    canPause,
    focusMs,
    hasExpired,
    hasLapsed,
    isLive,
    pauseStopwatch,
    resumeStopwatch,
    spanUntil,
    startStopwatch,
    stopStopwatch,
} from './stopwatch';

const START = at('2027-01-05 16:00');

const taps = (earliestStepMs: number) =>
    fc.array(
        fc.tuple(
            fc.constantFrom(pauseStopwatch, resumeStopwatch),
            fc.integer({ min: earliestStepMs, max: HOUR_MS })
        )
    );

test('a pause freezes the time, and is left out of the session', () => {
    const paused = pauseStopwatch(
        startStopwatch(START),
        at('2027-01-05 16:30')
    );
    expect(formatStopwatch(focusMs(paused, at('2027-01-05 18:29')))).toBe(
        '30:00'
    );
    const resumed = resumeStopwatch(paused, at('2027-01-05 18:30'));
    expect(formatStopwatch(focusMs(resumed, at('2027-01-05 19:00')))).toBe(
        '1:00:00'
    );
});

test('focus time is the time spent running, after any taps', () => {
    fc.assert(
        fc.property(taps(0), (steps) => {
            let watch = startStopwatch(START);
            let now = START;
            let ran = 0;
            for (const [tap, waitMs] of steps) {
                if (watch.pausedAt === null) ran += waitMs;
                now += waitMs;
                watch = tap(watch, now);
                expect(focusMs(watch, now)).toBe(ran);
            }
        }),
        SEEDED
    );
});

test('a clock that jumps back never gives negative time or a span that the API refuses', () => {
    fc.assert(
        fc.property(
            taps(-HOUR_MS),
            fc.integer({ min: -HOUR_MS, max: 9 * HOUR_MS }),
            (steps, cutMs) => {
                let watch = startStopwatch(START);
                let now = START;
                for (const [tap, waitMs] of steps)
                    watch = tap(watch, (now += waitMs));
                for (const span of [
                    stopStopwatch(watch, now),
                    spanUntil(watch, START + cutMs),
                ]) {
                    expect(spanProblem(span)).toBeNull();
                    expect(spanFocusMs(span)).toBeGreaterThanOrEqual(0);
                }
            }
        ),
        SEEDED
    );
});

test('the timer keeps within the limit on pauses', () => {
    let watch = startStopwatch(START);
    for (let step = 1; step <= 250; step += 1) {
        const now = START + step * 1000;
        watch = resumeStopwatch(pauseStopwatch(watch, now), now + 1);
    }
    expect(watch.pauses).toHaveLength(LIMITS.pausesPerSession);
    expect(canPause(watch)).toBe(false);
});

test('Discard goes by focus time, and only in a sitting’s first part', () => {
    const running = startSitting('first', START, null);
    expect(canDiscard(running, START + MINUTE_MS - 1)).toBe(true);
    expect(canDiscard(running, START + MINUTE_MS)).toBe(false);
    expect(
        canDiscard(pauseStopwatch(running, START + 30_000), START + HOUR_MS)
    ).toBe(true);
    expect(
        canDiscard(carryOn(running, 'next', START + HOUR_MS), START + HOUR_MS)
    ).toBe(false);
});

test('a timer is live for six hours from its last Resume, or 30 minutes into a pause', () => {
    const paused = pauseStopwatch(
        startStopwatch(START),
        at('2027-01-05 21:50')
    );
    const lapsesAt = at('2027-01-05 22:20');
    expect(isLive(paused, lapsesAt - 1)).toBe(true);
    expect(hasLapsed(paused, lapsesAt)).toBe(true);

    const resumed = resumeStopwatch(paused, at('2027-01-05 22:00'));
    expect(isLive(resumed, at('2027-01-06 04:00'))).toBe(true);
    expect(hasExpired(resumed, at('2027-01-06 04:00') + 1)).toBe(true);
});
