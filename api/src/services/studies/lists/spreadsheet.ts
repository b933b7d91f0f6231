import { detect } from 'chardet';
import iconv from 'iconv-lite';
import { readFile } from 'node:fs/promises';
import { extname } from 'node:path';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/node';

/** Rows of text cells. */
export type Sheet = string[][];

function readDelimited(bytes: Buffer): Sheet {
    const encoding = detect(bytes) ?? 'utf-8';
    const text = iconv.decode(bytes, encoding);
    // Its letters would pass for Windows ones, and come out wrong with no error.
    if (
        !/^(utf|ascii)/i.test(encoding) &&
        text.includes('\r') &&
        !text.includes('\n')
    ) {
        throw new Error(
            'it was saved as “CSV (Macintosh)”. Save it as CSV UTF-8'
        );
    }
    const { data, errors } = Papa.parse<string[]>(
        // Papa Parse expects one kind of line end in a file.
        text.replace(/\r\n?/g, '\n')
    );
    const broken = errors.find(({ type }) => type === 'Quotes');
    if (broken) throw new Error(`${broken.message} in row ${broken.row! + 1}`);
    return data;
}

async function readCells(file: string): Promise<unknown[][][]> {
    const bytes = await readFile(file);
    return extname(file).toLowerCase() === '.xlsx'
        ? (await readWorkbook(bytes)).map(({ data }) => data)
        : [readDelimited(bytes)];
}

/** Every sheet of an xlsx workbook, or the one of a text file such as CSV. */
export async function readSheets(file: string): Promise<Sheet[]> {
    const sheets = await readCells(file).catch((error: Error) => {
        throw new Error(
            `${file} cannot be read as an .xlsx workbook or a CSV file: ${error.message}.`
        );
    });
    return sheets.map((rows) =>
        rows.map((row) => row.map((cell) => String(cell ?? '')))
    );
}
