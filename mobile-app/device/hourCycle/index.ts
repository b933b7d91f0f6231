const { hour12 } = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
}).resolvedOptions();

/** As the browser's own time inputs do. */
export const uses24Hours = (): boolean => !hour12;
