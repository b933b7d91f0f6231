const SQL_STATES = {
    missingReference: '23503',
    duplicate: '23505',
    deadlock: '40P01',
    readOnly: '25006',
    diskFull: '53100',
};

export function failedOn(
    error: unknown,
    state: keyof typeof SQL_STATES
): boolean {
    // Drizzle wraps the driver's error.
    const cause = error instanceof Error ? error.cause : undefined;
    return (
        cause instanceof Error &&
        'code' in cause &&
        cause.code === SQL_STATES[state]
    );
}

/** The embedded database turns read-only before its disk is quite full. */
export const isStorageFull = (error: unknown) =>
    failedOn(error, 'readOnly') || failedOn(error, 'diskFull');
