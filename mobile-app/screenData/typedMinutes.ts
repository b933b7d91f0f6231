const TYPED_MINUTES = /^(\d+)\s*(m|mins?|minutes?)?$/i;

/** Whole minutes as people type them, or null. */
export function minutesTyped(text: string): number | null {
    const digits = text.normalize('NFKC').trim().match(TYPED_MINUTES)?.[1];
    return digits === undefined ? null : Number(digits);
}

export const minutesProblem = (least: number, most: number, what?: string) =>
    `Enter ${what ? `the ${what} in ` : ''}whole minutes, from ${least} to ${most}.`;

/** Throws with the reason when they are not within the bounds. */
export function requireMinutes(
    text: string,
    least: number,
    most: number,
    what?: string
) {
    const minutes = minutesTyped(text);
    if (minutes === null || minutes < least || minutes > most) {
        throw new Error(minutesProblem(least, most, what));
    }
    return minutes;
}
