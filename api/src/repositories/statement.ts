import { type Placeholder, type SQL, sql } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';

import type { Database } from '@/db/database';

const dialect = new PgDialect();
const placeholders = new Proxy(
    {},
    { get: (_, name: string) => sql.placeholder(name) }
);

/**
 * A named statement for a busy route, compiled and planned once. Drizzle's own
 * `prepare` is tied to one handle, so it cannot follow a transaction.
 * Name tables and columns through the schema, so that a rename fails `tsc`.
 */
export function statement<Params extends object, Row = never>(
    name: string,
    write: (params: Record<keyof Params, Placeholder>) => SQL
): (database: Database, params: Params) => Promise<Row[]> {
    const query = dialect.sqlToQuery(
        write(placeholders as Record<keyof Params, Placeholder>)
    );
    return async (database, params) => {
        const result = await database.sql._.session
            .prepareQuery(query, undefined, name, false)
            .execute(params as Record<string, unknown>);
        return (result as { rows: Row[] }).rows;
    };
}
