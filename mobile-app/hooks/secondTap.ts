/** How soon, and how close, the second half of a double tap lands. */
export const SECOND_TAP = { withinMs: 400, withinPoints: 32 };

export interface Touch {
    x: number;
    y: number;
    control: unknown;
    /** Pause and Resume are one control with two meanings. */
    meaning: string | undefined;
}

let recent: Touch | null = null;

function remember(touch: Touch) {
    recent = touch;
    // From the next frame: a slow phone has shown the user nothing new until then.
    requestAnimationFrame(() =>
        setTimeout(() => {
            if (recent === touch) recent = null;
        }, SECOND_TAP.withinMs)
    );
}

function fallsThrough(first: Touch, second: Touch) {
    const apart = Math.hypot(second.x - first.x, second.y - first.y);
    const repeats =
        second.control === first.control && second.meaning === first.meaning;
    return apart <= SECOND_TAP.withinPoints && !repeats;
}

/** False for a tap that was aimed at what the one before it took away. */
export function admitTap(touch: Touch): boolean {
    if (recent && fallsThrough(recent, touch)) return false;
    remember(touch);
    return true;
}
