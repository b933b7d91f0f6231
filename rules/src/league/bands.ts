// Who races whom: students are seated with those who reached the same tier.
import { LIMITS } from '../limits';
import { pointsFor, tierFor, TIERS } from './tiers';

/** Neighbouring tiers, by their places in `TIERS`, that share divisions. */
export interface Band {
    lowestTier: number;
    divisions: number;
}

// "About 30". Two bands this size are more than one division could hold.
const SMALLEST_BAND = 24;
const ROOM_FOR_NEWCOMERS = 1.1;

export const tierIndexOf = (minutes: number) =>
    TIERS.indexOf(tierFor(pointsFor(minutes)));

/** Lowest first, from how many finished last week in each tier. There is always one. */
export function planBands(finishers: number[]): Band[] {
    const bands: { lowestTier: number; expected: number }[] = [];
    // From the top, where the tiers are thin. What is left over joins the band above.
    for (let tier = TIERS.length - 1; tier >= 0; tier -= 1) {
        if (!bands[0] || bands[0].expected >= SMALLEST_BAND)
            bands.unshift({ lowestTier: tier, expected: 0 });
        bands[0]!.lowestTier = tier;
        bands[0]!.expected += finishers[tier] ?? 0;
    }
    if (bands[1] && bands[0]!.expected < SMALLEST_BAND) {
        const { expected } = bands.shift()!;
        bands[0] = { lowestTier: 0, expected: expected + bands[0]!.expected };
    }

    return bands.map(({ lowestTier, expected }) => {
        const takesNewcomers =
            lowestTier === 0 && expected > LIMITS.divisionSeats;
        const seats = takesNewcomers ? expected * ROOM_FOR_NEWCOMERS : expected;
        return {
            lowestTier,
            divisions: Math.max(1, Math.ceil(seats / LIMITS.divisionSeats)),
        };
    });
}

/** The band, named by its lowest tier, of someone who last finished on those minutes. */
export const bandFor = (lowestTiers: number[], minutes: number) =>
    Math.max(...lowestTiers.filter((tier) => tier <= tierIndexOf(minutes)));
