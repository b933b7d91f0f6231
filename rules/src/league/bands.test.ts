import fc from 'fast-check';
import { expect, it } from 'vitest';

import { bandFor, planBands } from './bands';

it.each([
    [[0, 0, 0, 0, 0, 0], ['0×1']],
    [[2, 1, 1, 0, 0, 1], ['0×1']],
    [[10, 8, 6, 3, 2, 1], ['0×1']],
    [
        [28, 20, 6, 2, 1, 0],
        ['0×1', '1×1'],
    ],
    [
        [10, 40, 20, 8, 2, 0],
        ['0×2', '2×1'],
    ],
    [
        [360, 480, 210, 90, 40, 20],
        ['0×14', '1×16', '2×7', '3×3', '4×2'],
    ],
])(
    'after a week of %j, the bands and their divisions are %j',
    (finishers, bands) => {
        expect(
            planBands(finishers).map(
                (band) => `${band.lowestTier}×${band.divisions}`
            )
        ).toEqual(bands);
    }
);

it('gives every tier a band with room for it, and no band only a few', () => {
    const counts = fc.oneof(fc.nat(12), fc.nat(400));
    fc.assert(
        fc.property(
            fc.array(counts, { minLength: 6, maxLength: 6 }),
            (finishers) => {
                const bands = planBands(finishers);
                expect(bands[0]!.lowestTier).toBe(0);
                bands.forEach(({ lowestTier, divisions }, index) => {
                    const people = finishers
                        .slice(lowestTier, bands[index + 1]?.lowestTier)
                        .reduce((sum, count) => sum + count);
                    expect(30 * divisions).toBeGreaterThanOrEqual(people);
                    if (bands.length > 1)
                        expect(people / divisions).toBeGreaterThan(15);
                });
            }
        ),
        { seed: 2027 }
    );
});

it('places minutes in the highest band that they reach', () => {
    expect(
        [0, 479, 480, 9000].map((minutes) => bandFor([0, 2, 4], minutes))
    ).toEqual([0, 0, 2, 4]);
});
