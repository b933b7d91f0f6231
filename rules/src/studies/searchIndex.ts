import { isFiller, spellingsOf, wordsOf } from './searchWords';

// A set of a name's words is held as the bits of one number.
const MOST_WORDS = 30;

/** One name of one item. */
export interface IndexedName {
    item: number;
    isAlias: boolean;
    words: string[];
}

/** Where a term occurs. `bits` marks the name's words; a locality has none. */
export interface Occurrence {
    name: IndexedName;
    bits: number;
}

type Terms = Map<string, Occurrence[]>;

export interface SearchIndex {
    words: Terms;
    /** Neighbours run together, so that "latrobe" finds "La Trobe". */
    joined: Terms;
    /** "jrahs" for a whole name, "nsb" for its start, "shs" for its end. */
    initials: Terms;
}

function add(terms: Terms, term: string, occurrence: Occurrence): void {
    const known = terms.get(term);
    if (known) known.push(occurrence);
    else terms.set(term, [occurrence]);
}

function addInitials(index: SearchIndex, name: IndexedName): void {
    const all = name.words.map((word, at) => ({ word, at }));
    const main = all.filter(({ word }) => !isFiller(word));
    for (const words of main.length < all.length ? [main, all] : [all]) {
        const runs = words.flatMap((_, cut) => [
            words.slice(0, cut),
            words.slice(cut),
        ]);
        for (const run of runs.filter(({ length }) => length > 1)) {
            const letters = run.map(({ word }) => word[0]).join('');
            const bits = run.reduce((sum, { at }) => sum | (1 << at), 0);
            add(index.initials, letters, { name, bits });
        }
    }
}

function addName(
    index: SearchIndex,
    name: IndexedName,
    localities: Set<string>
) {
    name.words.forEach((word, at) => {
        for (const spelling of spellingsOf(word)) {
            add(index.words, spelling, { name, bits: 1 << at });
        }
        const next = name.words[at + 1];
        if (next) add(index.joined, word + next, { name, bits: 3 << at });
    });
    addInitials(index, name);
    for (const word of localities) {
        for (const spelling of spellingsOf(word)) {
            add(index.words, spelling, { name, bits: 0 });
        }
    }
}

export function buildIndex(
    items: { names: string[]; localities?: string[] }[]
): SearchIndex {
    const index: SearchIndex = {
        words: new Map(),
        joined: new Map(),
        initials: new Map(),
    };
    items.forEach(({ names, localities = [] }, item) => {
        names.forEach((text, position) => {
            const words = wordsOf(text).slice(0, MOST_WORDS);
            const isAlias = position > 0;
            // An alias may be typed with words of the name: "4u maths".
            const nearby = isAlias ? [names[0]!, ...localities] : localities;
            addName(
                index,
                { item, isAlias, words },
                new Set(nearby.flatMap(wordsOf))
            );
        });
    });
    return index;
}
