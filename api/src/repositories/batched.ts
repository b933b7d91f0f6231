import DataLoader from 'dataloader';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { Database } from '@/db/database';

/** A JSON array. Unlike an SQL one, its length does not make PostgreSQL plan again. */
export type Questions = { questions: string };
export type Answer<Row> = { answer: Row };

/** For each question in turn, the one row that `read` selects, as JSON. */
export function answerEach<Key extends string>(
    questions: SQLWrapper,
    sqlTypes: Record<Key, string>,
    read: (question: Record<Key, SQL>) => SQL
): SQL {
    const columns = Object.entries(sqlTypes).map(
        ([key, type]) => `"${key}" ${type}`
    );
    const fields = Object.keys(sqlTypes).map((key) => [
        key,
        sql.raw(`asked."${key}"`),
    ]);
    return sql`
        select (select to_json(answer)
            from (${read(Object.fromEntries(fields))}) answer) as answer
        from rows from (json_to_recordset(${questions}::text::json)
            as (${sql.raw(columns.join())})) with ordinality as asked
        order by ordinality`;
}

/**
 * Lets requests that ask in one turn of the event loop share one call of a
 * prepared statement, which is worth a quarter of a busy route's rate.
 */
export function batched<Question, Row>(
    statement: (database: Database, values: Questions) => Promise<Answer<Row>[]>
) {
    async function askAll(database: Database, asked: readonly Question[]) {
        const rows = await statement(database, {
            questions: JSON.stringify(asked),
        });
        return rows.map(({ answer }) => answer);
    }

    const loaders = new WeakMap<Database, DataLoader<Question, Row>>();
    return async (database: Database, question: Question): Promise<Row> => {
        if (database.inTransaction)
            return (await askAll(database, [question]))[0]!;
        if (!loaders.has(database)) {
            const options = { cache: false, batchScheduleFn: setImmediate };
            loaders.set(
                database,
                new DataLoader((asked) => askAll(database, asked), options)
            );
        }
        return loaders.get(database)!.load(question);
    };
}
