import { sql } from 'drizzle-orm';

import { sessions } from '@/db/schema';
import { epochMs, jsonObject } from '@/repositories/sqlParts';

// As stored, which is known without reading them: 250 pauses or more.
const BUDGET_BYTES = sql.raw('16000');
const SIZE = sql`pg_column_size(${sessions.pauses})`;

/**
 * The pauses of the rows in a query, to a budget that no real week reaches.
 * Beyond it, the most chopped sessions each get one pause of the same total.
 * That changes no length, only how two sessions share the time that both cover.
 */
export const BUDGETED_PAUSES = sql`case
    when sum(${SIZE}) over (order by ${SIZE}, ${sessions.id}) <= ${BUDGET_BYTES}
        or ${sessions.voidedTime} is not null
    then ${sessions.pauses}
    else jsonb_build_array(${jsonObject({
        from: sql`${epochMs(sessions.endedAt)} - ${sessions.pausedMs}`,
        to: epochMs(sessions.endedAt),
    })}) end`;
