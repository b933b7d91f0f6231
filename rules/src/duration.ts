export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function wholeMinutes(ms: number): number {
    return Math.floor(ms / MINUTE_MS);
}

/** A stopwatch reading: `05:07`, or `1:05:07` from the first hour. */
export function formatStopwatch(ms: number): string {
    const pad = (part: number) => String(part).padStart(2, '0');
    const hours = Math.floor(ms / HOUR_MS);
    const seconds = Math.floor(ms / SECOND_MS) % 60;
    const rest = `${pad(wholeMinutes(ms) % 60)}:${pad(seconds)}`;
    return hours > 0 ? `${hours}:${rest}` : rest;
}

/** `45 min`, `2 h` or `2 h 5 min`. */
export function formatMinutes(minutes: number): string {
    const hours = Math.floor(minutes / 60);
    const rest = minutes % 60;
    if (hours === 0) return `${rest} min`;
    return rest === 0 ? `${hours} h` : `${hours} h ${rest} min`;
}
