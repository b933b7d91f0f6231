import { readOpenCampuses } from './acaraExport';
import { foldCampuses } from './foldCampuses';
import type { CatalogueSchool } from './shippedLists';
import { readSheets } from './spreadsheet';

/** The secondary schools in an export of ACARA's Australian Schools List. */
export async function readSchoolList(file: string): Promise<CatalogueSchool[]> {
    const schools = foldCampuses(readOpenCampuses(await readSheets(file)));
    if (schools.length === 0) {
        throw new Error('The file lists no open secondary school.');
    }
    return schools;
}
