import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';

import type { Database } from '@/db/database';

/** What stands for each of a statement's values in its SQL. */
export type Params<Values> = Record<keyof Values, SQLWrapper>;

const dialect = new PgDialect();
const placeholders = new Proxy(
    {},
    { get: (_, name: string) => sql.placeholder(name) }
);

/**
 * SQL for a busy route, compiled and planned once. Other queries use drizzle.
 * Name tables and columns through the schema, so that a rename fails `tsc`.
 */
export function prepared<Values extends object, Row = never>(
    name: string,
    write: (params: Params<Values>) => SQL
): (database: Database, params: Values) => Promise<Row[]> {
    const query = dialect.sqlToQuery(write(placeholders as Params<Values>));
    return async (database, params) => {
        const result = await database.sql._.session
            .prepareQuery(query, undefined, name, false)
            .execute(params as Record<string, unknown>);
        return (result as { rows: Row[] }).rows;
    };
}
