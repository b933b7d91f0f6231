import { toIso } from '@study-timer-friends/rules';
import { customType, uuid } from 'drizzle-orm/pg-core';

/** A `timestamptz` that the code holds as milliseconds, as the rules do. */
export const instant = customType<{ data: number; driverData: string }>({
    dataType: () => 'timestamp with time zone',
    toDriver: toIso,
    fromDriver: (value) => new Date(value).getTime(),
});

/** Both are null for a sitting's first part, whose own id and start they would be. */
export const sittingColumns = () => ({
    sittingId: uuid('sitting_id'),
    sittingStartedAt: instant('sitting_started_at'),
});
