import type { Sitting } from '@study-timer-friends/rules';
import { sql, type SQLWrapper } from 'drizzle-orm';

import { activeTimers, sessions } from '@/db/schema';

interface Part {
    id: string;
    startedAt: number;
}

interface SittingColumns {
    sittingId: string | null;
    sittingStartedAt: number | null;
}

/** A session's or a timer's row, with its sitting as the rules take it. */
export function withSitting<Row extends Part & SittingColumns>(row: Row) {
    const id = row.sittingId ?? row.id;
    const startedAt = row.sittingStartedAt ?? row.startedAt;
    return Object.assign(row, { sitting: { id, startedAt } });
}

export const sittingColumnsOf = ({
    id,
    sitting,
}: Part & { sitting: Sitting }): SittingColumns =>
    sitting.id === id
        ? { sittingId: null, sittingStartedAt: null }
        : { sittingId: sitting.id, sittingStartedAt: sitting.startedAt };

export const sittingIdOf = (table: typeof sessions | typeof activeTimers) =>
    sql`coalesce(${table.sittingId}, ${table.id})`;

export const isInSitting = (
    userId: SQLWrapper | string,
    id: SQLWrapper | string
) => sql`
    ${sessions.userId} = ${userId}
    and (${sessions.id} = ${id} or ${sessions.sittingId} = ${id})`;
