import { sql } from 'drizzle-orm';

import { statement } from './statement';

export const ping = statement('ping', () => sql`select 1`);
