import { getTableColumns, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

type Fields = Record<string, SQLWrapper>;

/** Values for some of a table's columns, by their names in the schema. */
type Values<Table extends PgTable> = Partial<
    Record<keyof Table['_']['columns'], SQLWrapper>
>;

const commas = (parts: SQLWrapper[]) => sql.join(parts, sql`, `);

function byColumn<Table extends PgTable>(table: Table, values: Values<Table>) {
    const columns: Record<string, PgColumn> = getTableColumns(table);
    return Object.entries(values as Fields).map(([key, value]) => ({
        column: columns[key]!,
        value,
    }));
}

/** Columns without their table, where SQL allows no qualifier. */
export const bare = (...columns: PgColumn[]) =>
    commas(columns.map(({ name }) => sql.identifier(name)));

/** The value that an upsert tried to insert. */
export const excluded = (column: PgColumn) => sql`excluded.${bare(column)}`;

/** A `timestamptz` column as milliseconds since the epoch. */
export const epochMs = (column: PgColumn) =>
    sql`round(date_part('epoch', ${column}) * 1000)`;

/** A select list whose results take these keys. */
export const named = (fields: Fields) =>
    commas(
        Object.entries(fields).map(
            ([key, value]) => sql`${value} as ${sql.identifier(key)}`
        )
    );

export const jsonObject = (fields: Fields) =>
    sql`json_build_object(${commas(
        Object.entries(fields).map(
            ([key, value]) => sql`${sql.raw(`'${key}'`)}, ${value}`
        )
    )})`;

/** `insert into … select …`, which a `from` or a `where` may follow. */
export function insertSelect<Table extends PgTable>(
    table: Table,
    values: Values<Table>
): SQL {
    const pairs = byColumn(table, values);
    return sql`
        insert into ${table} (${bare(...pairs.map(({ column }) => column))})
        select ${commas(pairs.map(({ value }) => value))}`;
}

/** The `set` clause of an update or an upsert. */
export function setting<Table extends PgTable>(
    table: Table,
    values: Values<Table>
): SQL {
    return sql`set ${commas(
        byColumn(table, values).map(
            ({ column, value }) => sql`${bare(column)} = ${value}`
        )
    )}`;
}
