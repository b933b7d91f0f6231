const GAP = '\n\n';

/**
 * The note to store when one device changed `previous` to `edited`, and the
 * server holds `stored`. What another device wrote meanwhile stays, above it.
 */
export function mergeNotes(
    stored: string,
    previous: string,
    edited: string
): string {
    if (stored === previous || stored === edited) return edited;
    if (stored.endsWith(GAP + edited)) return stored;
    // An earlier edit from this device has been merged already.
    const theirs =
        previous && stored.endsWith(GAP + previous)
            ? stored.slice(0, -(GAP + previous).length)
            : stored;
    return [theirs, edited].filter(Boolean).join(GAP);
}
