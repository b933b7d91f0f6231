import { parse } from 'csv-parse/sync';
import { readFile } from 'node:fs/promises';
import { extname } from 'node:path';
import readWorkbook from 'read-excel-file/node';

/** Rows of text cells. */
export type Sheet = string[][];

async function readCells(file: string): Promise<unknown[][][]> {
    const bytes = await readFile(file);
    if (extname(file).toLowerCase() === '.xlsx') {
        return (await readWorkbook(bytes)).map(({ data }) => data);
    }
    const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    return [
        parse(text, {
            record_delimiter: ['\r\n', '\n', '\r'],
            relax_column_count: true,
            trim: true,
        }),
    ];
}

/** Every sheet of an xlsx workbook, or the one of a CSV file. */
export async function readSheets(file: string): Promise<Sheet[]> {
    const sheets = await readCells(file).catch((error: Error) => {
        throw new Error(
            `${file} cannot be read as an .xlsx workbook or a UTF-8 CSV file: ${error.message}.`
        );
    });
    return sheets.map((rows) =>
        rows.map((row) => row.map((cell) => String(cell ?? '')))
    );
}
