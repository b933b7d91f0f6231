import type { Campus } from './acaraExport';
import type { CatalogueSchool } from './shippedLists';

// Listed as Special or Combined, but no secondary student is enrolled there.
const NOT_A_SECONDARY_SCHOOL =
    /Environmental Education Centre|Primary Education Support Centre/i;

/** "Geelong Grammar School - Corio Campus" heads Geelong Grammar School. */
function schoolName(head: Campus, campuses: Campus[]): string {
    const [stem = '', suffix] = head.name.split(' - ');
    const namesOneCampus = campuses.some(
        ({ name }) =>
            !name.startsWith(head.name) &&
            (name.startsWith(`${stem} - `) || suffix?.endsWith('Campus'))
    );
    return namesOneCampus && !suffix?.endsWith('School') ? stem : head.name;
}

function foldSchool(id: string, campuses: Campus[]): CatalogueSchool[] {
    const secondary = campuses.filter(({ type }) => type !== 'PRIMARY');
    const head = campuses.find((campus) => campus.id === id) ?? secondary[0];
    if (!head || secondary.length === 0) return [];
    if (NOT_A_SECONDARY_SCHOOL.test(head.name)) return [];

    const { suburb, state } = head;
    const name = schoolName(head, campuses);
    const localities = new Set(
        [head, ...secondary].flatMap((campus) => [campus.suburb, campus.name])
    );
    localities.delete(name);
    localities.delete(suburb);
    return [{ id, name, suburb, state, localities: [...localities].sort() }];
}

/** One school for each parent that has a campus beyond primary school. */
export function foldCampuses(campuses: Campus[]): CatalogueSchool[] {
    const bySchool = new Map<string, Campus[]>();
    for (const campus of campuses) {
        const id = campus.parentId || campus.id;
        bySchool.set(id, [...(bySchool.get(id) ?? []), campus]);
    }
    return [...bySchool].flatMap(([id, group]) => foldSchool(id, group));
}
