// Not a library: the fuzzy-search ones score letters or whole words, and
// students type initials ("nsb"), "St" for "Saint", a suburb, or words run
// together. Those need an index that knows which words of a name were used.
import {
    buildIndex,
    type IndexedName,
    type Occurrence,
    type SearchIndex,
} from './searchIndex';
import { BONUS, FILLER_WEIGHT, LEAST, LIKENESS, WORTH } from './searchWeights';
import { isFiller, likeness, prefixLikeness, wordsOf } from './searchWords';

export interface SearchFields {
    /** What the thing is called: its name first, then its aliases. */
    names: string[];
    /** Words that help to find it, such as a suburb or a campus. */
    localities?: string[];
}

const MOST_TYPED_WORDS = 10;

interface Hit {
    quality: number;
    bits: number;
}

interface TypedWord {
    weight: number;
    hits: Map<IndexedName, Hit[]>;
}

function findHits(index: SearchIndex, typed: string): TypedWord['hits'] {
    const hits: TypedWord['hits'] = new Map();
    function record(occurrences: Occurrence[], likely: number) {
        if (likely === 0) return;
        for (const { name, bits } of occurrences) {
            const hit = {
                quality: bits ? likely : likely * WORTH.locality,
                bits,
            };
            const known = hits.get(name);
            if (known) known.push(hit);
            else hits.set(name, [hit]);
        }
    }
    index.words.forEach((found, word) => record(found, likeness(typed, word)));
    index.joined.forEach((found, pair) => {
        if (!pair.startsWith(typed)) return;
        const intoSecondWord = found.filter(({ name, bits }) => {
            const firstWord = name.words[Math.log2(bits & -bits)]!;
            return typed.length > firstWord.length + 1;
        });
        record(
            intoSecondWord,
            WORTH.spaceLeftOut * prefixLikeness(typed, pair)
        );
    });
    record(
        index.initials.get(typed) ?? [],
        typed.length > 2 ? LIKENESS.initials : LIKENESS.twoInitials
    );
    return hits;
}

/** How much of the query the name explains, and with which of its words. */
function explain(name: IndexedName, typed: TypedWord[]) {
    let explained = 0;
    let total = 0;
    let used = 0;
    let leads = false;
    typed.forEach(({ weight, hits }, position) => {
        let best: Hit = { quality: 0, bits: 0 };
        for (const hit of hits.get(name) ?? []) {
            if (!(hit.bits & used) && hit.quality > best.quality) best = hit;
        }
        if (position === 0) {
            leads = Boolean(best.bits & (name.words[0] === 'the' ? 3 : 1));
        }
        used |= best.bits;
        explained += weight * best.quality;
        total += weight;
    });
    return { match: explained / total, used, leads };
}

/** Indexes the items once, and returns a search that puts the closest first. */
export function createSearch<T>(
    items: T[],
    fieldsOf: (item: T) => SearchFields
): (query: string, limit: number) => T[] {
    const index = buildIndex(items.map(fieldsOf));

    const vocabulary = [...index.words.keys()];

    /** "Ruse" says more than "school", because fewer names hold it. */
    function weightOf(word: string, looseHolders = 1): number {
        // A filler is still looked up: it may be the start of a longer word.
        if (isFiller(word)) return FILLER_WEIGHT;
        const holders = index.words.get(word)?.length ?? looseHolders;
        return Math.log(1 + items.length / Math.max(holders, 1));
    }

    /** The words as typed, and with a stray space closed: "mac rob". */
    function readingsOf(words: string[]): string[][] {
        const closed = words.slice(1).flatMap((second, at) => {
            const joined = words[at] + second;
            return vocabulary.some((word) => word.startsWith(joined))
                ? [[...words.slice(0, at), joined, ...words.slice(at + 2)]]
                : [];
        });
        return [words, ...closed.slice(0, 1)];
    }

    function matchesOf(words: string[], worth: number) {
        const typed = words.map((word) => {
            const hits = findHits(index, word);
            return { hits, weight: weightOf(word, hits.size) };
        });
        const names = new Set(typed.flatMap(({ hits }) => [...hits.keys()]));
        return [...names].map((name) => {
            const { match, used, leads } = explain(name, typed);
            return { name, match: match * worth, used, leads };
        });
    }

    /** The share of the name that was typed: "Sydney Girls" before "North Sydney Girls". */
    function coverage({ words }: IndexedName, used: number): number {
        let covered = 0;
        let total = 0;
        words.forEach((word, at) => {
            const weight = weightOf(word);
            if (used & (1 << at)) covered += weight;
            total += weight;
        });
        return total && covered / total;
    }

    return (query, limit) => {
        if (!query.trim()) return items.slice(0, limit);
        const matches = readingsOf(
            wordsOf(query).slice(0, MOST_TYPED_WORDS)
        ).flatMap((words, at) => matchesOf(words, at ? WORTH.spaceAdded : 1));
        const best = matches.reduce((top, one) => Math.max(top, one.match), 0);
        const least = Math.max(LEAST.match, best * LEAST.shareOfBest);
        const ranked = matches
            .filter(({ match }) => match >= least)
            .map(({ name, match, used, leads }) => ({
                item: name.item,
                score:
                    match +
                    BONUS.wholeNameTyped * coverage(name, used) +
                    (leads ? BONUS.firstWordFirst : 0) +
                    (name.isAlias ? BONUS.alias : 0),
            }))
            .sort((a, b) => b.score - a.score || a.item - b.item);
        return [...new Set(ranked.map(({ item }) => item))]
            .slice(0, limit)
            .map((item) => items[item]!);
    };
}
