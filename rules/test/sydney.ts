import fc from 'fast-check';

import { at, SYDNEY } from '../../testing/clock';
import { MINUTE_MS, type Span } from '../src';

export { at, SYDNEY };
export const SEEDED = { seed: 2027, numRuns: 300 };

export function lasting(start: string, minutes: number): Span {
    const startedAt = at(start);
    return { startedAt, endedAt: startedAt + minutes * MINUTE_MS, pauses: [] };
}

/** With half-hour, 45-minute, southern and midnight clock changes. */
export const anyZone = fc.constantFrom(
    SYDNEY,
    'Australia/Adelaide',
    'Australia/Lord_Howe',
    'Australia/Perth',
    'Pacific/Chatham',
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
    'America/Santiago',
    'America/New_York',
    'Asia/Kathmandu',
    'Europe/London',
    'UTC'
);

export const anyInstant = fc.integer({
    min: Date.UTC(2024, 0, 1),
    max: Date.UTC(2034, 0, 1),
});
