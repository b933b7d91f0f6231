import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { type Launch, runCommand } from './serverProcess';

const SCHOOL_LIST = `ACARA ID,School Name,Suburb,State,Type,Status,Parent School ID
1,Example High School,Hilltown,VIC,Secondary,Open,1`;

/** Imports a list of one made-up school, which a search for Hilltown finds. */
export function importOneSchool(place: Launch) {
    writeFileSync(join(place.cwd, 'schools.csv'), SCHOOL_LIST);
    return runCommand({ ...place, args: ['import-schools', 'schools.csv'] });
}
