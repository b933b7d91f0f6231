import type { CatalogueSubject } from '@/api/types';

const FIRST_AREAS = [
    'English',
    'Mathematics',
    'Science',
    'Humanities and Social Sciences',
];
export const FOLDED_AREA = 'Languages';

/** The core first, the long list of languages last. */
export function areasOf(courses: CatalogueSubject[]): string[] {
    const present = new Set(courses.map(({ learningArea }) => learningArea));
    const middle = [...present].filter((area) => area !== FOLDED_AREA).sort();
    const ordered = new Set([...FIRST_AREAS, ...middle, FOLDED_AREA]);
    return [...ordered].filter((area) => present.has(area));
}
