export const MINUTES_PER_POINT = 6;

export const TIERS = [
    'Bronze',
    'Silver',
    'Gold',
    'Platinum',
    'Diamond',
    'Legend',
] as const;
export type Tier = (typeof TIERS)[number];

export const TIER_POINTS: Record<Tier, number> = {
    Bronze: 0,
    Silver: 30,
    Gold: 80,
    Platinum: 150,
    Diamond: 250,
    Legend: 400,
};

export function pointsFor(countedMinutes: number): number {
    return Math.floor(countedMinutes / MINUTES_PER_POINT);
}

export function tierFor(points: number): Tier {
    const reached = TIERS.filter((tier) => points >= TIER_POINTS[tier]);
    return reached.at(-1) ?? 'Bronze';
}

export interface TierClimb {
    next: Tier;
    minutesLeft: number;
    /** How far from the present tier to the next, from 0 to 1. */
    fraction: number;
}

/** The way to the next tier, or null at Legend. */
export function climbFrom(countedMinutes: number): TierClimb | null {
    const tier = tierFor(pointsFor(countedMinutes));
    const next = TIERS[TIERS.indexOf(tier) + 1];
    if (!next) return null;
    const floor = TIER_POINTS[tier] * MINUTES_PER_POINT;
    const goal = TIER_POINTS[next] * MINUTES_PER_POINT;
    return {
        next,
        minutesLeft: goal - countedMinutes,
        fraction: (countedMinutes - floor) / (goal - floor),
    };
}
