import Papa from 'papaparse';

type Cell = string | number | null | undefined;

/** Each column's heading, and how to read it from a row. */
export type Columns<Row> = Record<string, (row: Row) => Cell>;

// Without it, Excel reads the file in the computer's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';

// A spreadsheet would run a cell that starts with one of these.
const FORMULA = /^[=+\-@\t\r]/;

const linesOf = (rows: Cell[][]) =>
    `${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`;

export async function* csvOf<Row>(
    columns: Columns<Row>,
    pages: AsyncIterable<Row[]> | Row[][]
) {
    const readers = Object.values(columns);
    yield BYTE_ORDER_MARK + linesOf([Object.keys(columns)]);
    for await (const rows of pages) {
        if (rows.length > 0)
            yield linesOf(rows.map((row) => readers.map((read) => read(row))));
    }
}
