import { sql } from 'drizzle-orm';

import { prepared } from './prepared';

export const ping = prepared('ping', () => sql`select 1`);
