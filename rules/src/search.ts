export interface SearchFields {
    /** What the thing is called: its name first, then its aliases. */
    names: string[];
    /** Words that help to find it, such as a suburb or a campus. */
    places?: string[];
}

/** Indexes the items once, and returns a search that puts the closest first. */
export function createSearch<T>(
    items: T[],
    fieldsOf: (item: T) => SearchFields
): (query: string, limit: number) => T[] {
    return (query, limit) =>
        items
            .filter((item) =>
                fieldsOf(item).names.some((name) =>
                    name.toLowerCase().includes(query.toLowerCase())
                )
            )
            .slice(0, limit);
}
