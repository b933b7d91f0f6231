import { createStore } from 'zustand/vanilla';

export interface LogEntry {
    /** On the device's own clock. */
    at: number;
    /** What the app was doing, in our own words. Never anything typed. */
    doing: string;
    cause: string;
    /** How often it has happened. */
    times: number;
}

const ENTRIES_KEPT = 100;
const CAUSE_CHARACTERS = 300;

// An error may quote what it was handed, and that could be anything.
const PRIVATE_TEXT = [
    /["“{].*["”}]/gs,
    /\S+@\S+/g,
    /Bearer \S+/gi,
    /[\w-]{43,}/g,
];

function causeOf(error: unknown): string {
    if (!(error instanceof Error)) return `A thrown ${typeof error}`;
    // A parser's message is a piece of its input, quoted or not.
    if (error instanceof SyntaxError) return error.name;
    const message = PRIVATE_TEXT.reduce(
        (text, pattern) => text.replace(pattern, '…'),
        error.message
    );
    return `${error.name}: ${message}`.slice(0, CAUSE_CHARACTERS);
}

/** The latest faults, newest first, for a student to copy and send on. */
export const faultLog = createStore(() => ({ entries: [] as LogEntry[] }));

export function logFault(doing: string, error: unknown): void {
    const entry = { at: Date.now(), doing, cause: causeOf(error), times: 1 };
    faultLog.setState(({ entries }) => {
        // One fault that repeats must not push out the rest.
        const same = entries.find(
            (other) => other.doing === doing && other.cause === entry.cause
        );
        const others = entries.filter((other) => other !== same);
        const latest = { ...entry, times: 1 + (same?.times ?? 0) };
        return { entries: [latest, ...others].slice(0, ENTRIES_KEPT) };
    });
}

/** Puts an earlier launch's entries behind this one's. */
export function restoreLog(earlier: LogEntry[]): void {
    faultLog.setState(({ entries }) => ({
        entries: [...entries, ...earlier].slice(0, ENTRIES_KEPT),
    }));
}
