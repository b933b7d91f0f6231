import { coursesCalled } from '@study-timer-friends/rules';

import type { CatalogueSubject } from '@/api/types';

const SHORT_NAMES = ['methods', 'ext 1', 'maths', 'chem', 'geo'];
const SHOWN = 2;

/** Suggests only short names that find one of the user's own state's courses. */
export function searchHintOf(offered: CatalogueSubject[]): string {
    const examples = SHORT_NAMES.filter(
        (name) => coursesCalled(name, offered).length > 0
    ).slice(0, SHOWN);
    return examples.length > 0
        ? `Try ${examples.map((name) => `“${name}”`).join(' or ')}`
        : 'Subject name';
}
