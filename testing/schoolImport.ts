import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { type Launch, runCommand } from './serverProcess';

/** A CSV file in the columns of ACARA's export, with ids from 1. */
export const madeUpSchools = (count: number) =>
    [
        'ACARA ID,School Name,Suburb,State,Type,Status,Parent School ID',
        ...Array.from(
            { length: count },
            (_, at) =>
                `${at + 1},Example High School,Hilltown,VIC,Secondary,Open,`
        ),
    ].join('\n');

/** Imports a list of one made-up school, which a search for Hilltown finds. */
export function importOneSchool(setUp: Launch) {
    writeFileSync(join(setUp.cwd, 'schools.csv'), madeUpSchools(1));
    return runCommand({ ...setUp, args: ['import-schools', 'schools.csv'] });
}
