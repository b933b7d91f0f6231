/** How surely a typed word means an indexed one, from 0 to 1. */
export const LIKENESS = {
    prefix: 0.75,
    /** Added to `prefix`, in proportion to the share of the word typed. */
    prefixGrowth: 0.15,
    misspelt: 0.8,
    /** Taken from `misspelt` for each slip. */
    slipCost: 0.12,
    misspeltPrefix: 0.55,
    inside: 0.5,
    initials: 0.9,
    twoInitials: 0.8,
} as const;

/** What a match keeps when it was found by a roundabout way. */
export const WORTH = {
    locality: 0.8,
    /** "latrobe" for "La Trobe". */
    spaceLeftOut: 0.9,
    /** "mac rob" for "MacRobertson". */
    spaceAdded: 0.9,
} as const;

/** The weight of "the" or "of". Other words weigh more the rarer they are. */
export const FILLER_WEIGHT = 0.1;

/** A result explains this much of the query, and this much of what the best does. */
export const LEAST = { match: 0.35, shareOfBest: 0.65 } as const;

/** Added to a result's match, to order those that explain the query alike. */
export const BONUS = {
    wholeNameTyped: 0.2,
    firstWordFirst: 0.05,
    alias: -0.01,
} as const;
