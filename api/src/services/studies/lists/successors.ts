import type { CatalogueSchool } from './shippedLists';

function identity(name: string, suburb: string, state: string): string {
    return `${name.replace(/^the /i, '')}|${suburb}|${state}`
        .toLowerCase()
        .replace(/[^a-z\d|]/g, '');
}

/** For each earlier school, the id of the same school in the new list, if it is there. */
export function findSuccessors(
    earlier: CatalogueSchool[],
    listed: CatalogueSchool[]
): { id: string; replacedBy: string }[] {
    const ids = new Map(
        listed.flatMap(({ id, name, suburb, state, localities }) =>
            [suburb, ...localities].map((at) => [identity(name, at, state), id])
        ) as [string, string][]
    );
    return earlier.flatMap(({ id, name, suburb, state }) => {
        const replacedBy = ids.get(identity(name, suburb, state));
        return replacedBy ? [{ id, replacedBy }] : [];
    });
}
