import {
    createCatalogueService,
    LargeRemovalError,
} from '@/services/studies/catalogue';
import { readSchoolList } from '@/services/studies/lists/schoolList';

import type { Settings } from './settings';
import { describeStorage, openStorage } from './storage';
import { print, reasonOf } from './terminal';

export async function importSchools(
    settings: Settings,
    file: string,
    options: { allowLargeRemoval?: boolean }
) {
    const schools = await readSchoolList(file).catch((error) => {
        throw new Error(`${reasonOf(error)} Nothing was changed.`);
    });
    const database = await openStorage(settings);
    try {
        const { listed, added, unlisted } = await createCatalogueService(
            database
        ).importSchools(schools, options);
        print(
            `Imported ${listed} schools (${added} new) into ${describeStorage(settings)}.`
        );
        if (unlisted > 0) {
            print(
                `${unlisted} schools of the last import are not in this file, and have left search. Their students keep them.`
            );
        }
    } catch (error) {
        if (!(error instanceof LargeRemovalError)) throw error;
        throw new Error(
            `${error.message} Nothing was changed. To remove them from search, add --allow-large-removal.`
        );
    } finally {
        await database.close();
    }
}
