import { toIso } from '@study-timer-friends/rules';
import { customType } from 'drizzle-orm/pg-core';

/** A `timestamptz` that the code holds as milliseconds, as the rules do. */
export const instant = customType<{ data: number; driverData: string }>({
    dataType: () => 'timestamp with time zone',
    toDriver: toIso,
    fromDriver: (value) => new Date(value).getTime(),
});
