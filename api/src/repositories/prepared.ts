import type { Placeholder } from 'drizzle-orm';

import type { Database, SqlHandle } from '@/db/database';

import { placeholders } from './statement';

/**
 * What stands for each of a query's values. One that is compared with an
 * `instant` column needs `sql.param(slot, column)`, to be sent as a time.
 */
export type Slots<Values> = {
    [Key in keyof Values]: Placeholder<string, Values[Key]>;
};

interface Prepared<Result> {
    execute(values: Record<string, unknown>): Promise<Result>;
}

type Build<Values, Result> = (
    db: SqlHandle,
    slots: Slots<Values>
) => { prepare(name: string): Prepared<Result> };

/** Like `statement`, for what drizzle can build. Built once for each connection. */
export function prepared<Values extends object, Result>(
    name: string,
    build: Build<Values, Result>
) {
    const byHandle = new WeakMap<SqlHandle, Prepared<Result>>();
    return ({ sql: db }: Database, values: Values): Promise<Result> => {
        if (!byHandle.has(db)) {
            byHandle.set(
                db,
                build(db, placeholders as Slots<Values>).prepare(name)
            );
        }
        return byHandle.get(db)!.execute(values as Record<string, unknown>);
    };
}

/** For a query that has one row at most. */
export function preparedRow<Values extends object, Row>(
    name: string,
    build: Build<Values, Row[]>
) {
    const read = prepared(name, build);
    return async (database: Database, values: Values) =>
        (await read(database, values)).at(0);
}
