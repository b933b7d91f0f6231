import { STATES } from '@study-timer-friends/rules';
import { z } from 'zod';

import type { Sheet } from './spreadsheet';

const HEADINGS = {
    id: 'ACARA ID',
    name: 'School Name',
    suburb: 'Suburb',
    state: 'State',
    type: 'Type',
    status: 'Status',
    parentId: 'Parent School ID',
};
type Column = keyof typeof HEADINGS;
const COLUMNS = Object.keys(HEADINGS) as Column[];

const KINDS = ['PRIMARY', 'SECONDARY', 'COMBINED', 'SPECIAL'] as const;
const oneOf = <const Word extends string>(words: readonly Word[]) =>
    z
        .string()
        .toUpperCase()
        .pipe(z.enum(words, `one of ${words.join(', ')}`));
const text = z.string().regex(/^[^\p{Cc}]+$/u, 'some text');

// A spreadsheet may write a whole number as 48096.0.
const digits = z.string().overwrite((cell) => cell.replace(/[.,]0{1,2}$/, ''));

const campusRow = z.object({
    id: digits.regex(/^\d+$/, 'a whole number'),
    name: text,
    suburb: text,
    state: oneOf(STATES),
    type: oneOf(KINDS),
    parentId: digits.regex(/^\d*$/, 'a whole number or nothing'),
});
export type Campus = z.output<typeof campusRow>;

const headingKey = (cell: string) => cell.toLowerCase().replace(/[^a-z]/g, '');

function plain(cell: string): string {
    return cell
        .normalize('NFC')
        .replace(/[‘’]/g, "'")
        .replace(/[–—]/g, '-')
        .replace(/\s+/g, ' ')
        .trim();
}

/** The header may lie under a title, and on any sheet. */
function findTable(sheets: Sheet[]) {
    for (const rows of sheets) {
        const headerAt = rows.findIndex((row) =>
            row.map(headingKey).includes(headingKey(HEADINGS.id))
        );
        if (headerAt < 0) continue;
        const header = rows[headerAt]!.map(headingKey);
        const positionOf = (column: Column) =>
            header.indexOf(headingKey(HEADINGS[column]));
        const missing = COLUMNS.filter((column) => positionOf(column) < 0);
        if (missing.length > 0) {
            const names = missing.map((column) => `"${HEADINGS[column]}"`);
            throw new Error(`The file has no ${names.join(' or ')} column.`);
        }
        const positions = COLUMNS.map((c) => [c, positionOf(c)] as const);
        return { rows, headerAt, positions };
    }
    throw new Error(
        `The file has no "${HEADINGS.id}" column. It must be ACARA's Australian Schools List from asl.acara.edu.au, as xlsx or CSV.`
    );
}

/** The open campuses in ACARA's export. Throws at the first row that is wrong. */
export function readOpenCampuses(sheets: Sheet[]): Campus[] {
    const { rows, headerAt, positions } = findTable(sheets);
    const campuses = new Map<string, Campus>();
    rows.forEach((row, at) => {
        if (at <= headerAt) return;
        const cells = Object.fromEntries(
            positions.map(([column, cell]) => [column, plain(row[cell] ?? '')])
        ) as Record<Column, string>;
        const refuse = (column: Column, wanted: string) =>
            new Error(
                `Row ${at + 1} has "${cells[column]}" under "${HEADINGS[column]}", which needs ${wanted}.`
            );

        const isNote = Object.values(cells).filter(Boolean).length <= 1;
        if (isNote && !campusRow.shape.id.safeParse(cells.id).success) return;
        if (/^(closed|proposed)$/i.test(cells.status)) return;
        if (!/^open$/i.test(cells.status)) {
            throw refuse('status', 'Open, Closed or Proposed');
        }
        const { data: campus, error } = campusRow.safeParse(cells);
        if (error) {
            const { path, message } = error.issues[0]!;
            throw refuse(path[0] as Column, message);
        }
        if ((campuses.get(campus.id) ?? campus).name !== campus.name) {
            throw refuse('id', 'an id that no other school has');
        }
        campuses.set(campus.id, campus);
    });
    return [...campuses.values()];
}
