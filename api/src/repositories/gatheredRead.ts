import { type SQL, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';

import { type Params, statement } from './statement';

interface Question<Values, Row> {
    values: Values;
    resolve(row: Row | null): void;
    reject(error: unknown): void;
}

/**
 * A read of at most one row. Requests that ask in the same turn of the event
 * loop share a round trip, which costs this process more than the rows do.
 * It never joins a transaction, so do not call it in one. The row comes as JSON.
 */
export function gatheredRead<Values extends object, Row>(
    name: string,
    sqlTypes: Record<keyof Values, 'text' | 'uuid' | 'timestamptz'>,
    write: (params: Params<Values>) => SQL
): (database: Database, values: Values) => Promise<Row | null> {
    const keys = Object.keys(sqlTypes);
    const columns = Object.entries(sqlTypes).map(
        ([key, type]) => `"${key}" ${type}`
    );
    const params = Object.fromEntries(
        keys.map((key) => [key, sql.raw(`asked."${key}"`)])
    );
    const readAll = statement<{ questions: string }, { answer: Row | null }>(
        name,
        ({ questions }) => sql`
            select (select to_json(answer)
                from (${write(params as Record<keyof Values, SQL>)}) answer) as answer
            from rows from (json_to_recordset(${questions}::text::json)
                as (${sql.raw(columns.join())})) with ordinality as asked
            order by asked.ordinality`
    );
    const gathering = new Map<Database, Question<Values, Row>[]>();

    async function ask(database: Database, questions: Question<Values, Row>[]) {
        gathering.delete(database);
        const asked = questions.map(({ values }) => values);
        try {
            const rows = await readAll(database, {
                questions: JSON.stringify(asked, keys),
            });
            questions.forEach(({ resolve }, at) => resolve(rows[at]!.answer));
        } catch (error) {
            for (const { reject } of questions) reject(error);
        }
    }

    return (database, values) =>
        new Promise((resolve, reject) => {
            const questions = gathering.get(database) ?? [];
            if (questions.length === 0) {
                gathering.set(database, questions);
                setImmediate(ask, database, questions);
            }
            questions.push({ values, resolve, reject });
        });
}
