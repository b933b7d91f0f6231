import iconv from 'iconv-lite';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';

import { readSchoolList } from './schoolList';

// Made-up schools, in the columns of ACARA's export.
const CSV = `ACARA ID,School Name,Suburb,State,Type,Status,Parent School ID
1,Example Grammar - Hill Campus,Hilltown,VIC,Primary,Open,1
2,Example Grammar - Bay Campus,Baytown,VIC,Secondary,Open,1
3,Example Primary School,Hilltown,VIC,Primary,Open,3
4,Example High School,Oldtown,NSW,Secondary,Closed,4
5,St Example’s  School,Newtown,NT,Special,Open,
6,Example Environmental Education Centre,Bush,NSW,Special,Open,6
`;
const SCHOOLS = [
    {
        id: '1',
        name: 'Example Grammar',
        suburb: 'Hilltown',
        state: 'VIC',
        localities: [
            'Baytown',
            'Example Grammar - Bay Campus',
            'Example Grammar - Hill Campus',
        ],
    },
    {
        id: '5',
        name: "St Example's School",
        suburb: 'Newtown',
        state: 'NT',
        localities: [],
    },
];

const folder = mkdtempSync(join(tmpdir(), 'study-timer-'));
afterAll(() => rmSync(folder, { recursive: true }));

function read(content: string | Buffer, name = 'schools.csv') {
    writeFileSync(join(folder, name), content);
    return readSchoolList(join(folder, name));
}

describe('reading a school list', () => {
    it.each([
        ['as exported', CSV],
        [
            'under a title',
            `Australian Schools List\n\n${CSV}\nEnd of results\n`,
        ],
        ['saved on Windows', `\uFEFF${CSV.replaceAll('\n', '\r\n')}`],
        ['with semicolons', CSV.replaceAll(',', ';')],
        ['with tabs', CSV.replaceAll(',', '\t')],
        [
            'with semicolons, under a title',
            `Schools, May 2025\n\n${CSV.replaceAll(',', ';')}`,
        ],
        [
            'with mixed line ends',
            CSV.replace('\n', '\r\n').replace('\n3', '\r3'),
        ],
        ['in Windows-1252', iconv.encode(CSV, 'windows-1252')],
        [
            'as Excel’s Unicode text',
            iconv.encode(CSV.replaceAll(',', '\t'), 'utf-16'),
        ],
        ['with ids like 1.0', CSV.replace(/\d+/g, '$&.0')],
    ])('keeps and folds the open secondary schools %s', async (_, text) => {
        expect(await read(text)).toEqual(SCHOOLS);
    });

    it.each([
        ['another list', 'id,name\n1,Example', /no "ACARA ID" column/],
        [
            'an unclosed quote',
            CSV.replace('St Ex', '"St Ex'),
            /Quoted field unterminated in row 6/,
        ],
        [
            'a Macintosh save',
            iconv.encode(CSV.replaceAll('\n', '\r'), 'macintosh'),
            /CSV \(Macintosh\)/,
        ],
        ['a fractional id', CSV.replace('\n5,', '\n5.5,'), /a whole number/],
        ['a missing column', CSV.replace('Suburb', 'Town'), /no "Suburb"/],
        [
            'a wrong state',
            CSV.replace('NT', 'XX'),
            /Row 6 has "XX" under "State"/,
        ],
        ['a cut-off row', `${CSV}7,Example Col`, /Row 8 has "" under "Status"/],
        ['a reused id', CSV.replace('\n5,', '\n3,'), /no other school has/],
        ['only a header', CSV.split('\n')[0]!, /no open secondary school/],
    ])('names the cause for %s', async (_, content, cause) => {
        await expect(read(content)).rejects.toThrow(cause);
    });

    it.each(['utf-8', 'windows-1252', 'utf-16'])(
        'keeps an accent in %s',
        async (encoding) => {
            const text = CSV.replace('St Example’s  School', 'Lycée Example');
            const [, school] = await read(iconv.encode(text, encoding));
            expect(school!.name).toBe('Lycée Example');
        }
    );

    it('refuses a workbook that is not one', async () => {
        await expect(read(CSV, 'schools.xlsx')).rejects.toThrow(
            /cannot be read/
        );
    });
});
