import { distance } from 'fastest-levenshtein';

import { LIKENESS } from './searchWeights';

const FILLERS = new Set(['and', 'at', 'for', 'in', 'of', 'the']);
const SPELLINGS = [
    ['st', 'saint'],
    ['mt', 'mount'],
    ['pt', 'port', 'point'],
    ['nth', 'north'],
    ['sth', 'south'],
    ['qld', 'queensland'],
    ['maths', 'mathematics', 'mathematical'],
];

/** Lower-case words without accents or apostrophes. "ext1" is two, "4u" one. */
export function wordsOf(text: string): string[] {
    const plain = text
        .replace(/['‘’ʼ`´]/g, '')
        .normalize('NFKD')
        .replace(/\p{M}/gu, '')
        .toLowerCase()
        .replace(/&/g, ' and ');
    return plain.match(/\p{L}+|\p{N}+\p{L}*|\p{So}/gu) ?? [];
}

export function isFiller(word: string): boolean {
    return FILLERS.has(word);
}

/** The word, and the other ways that people write it. */
export function spellingsOf(word: string): string[] {
    const group = SPELLINGS.find((spellings) => spellings.includes(word));
    if (!group) return [word];
    return word === group[0] ? group : [word, group[0]!];
}

/** Edits between two words. Swapping two letters is one slip, not two. */
function slipsBetween(typed: string, word: string): number {
    const edits = distance(typed, word);
    const letters = (text: string) => [...text].sort().join('');
    return edits === 2 && letters(typed) === letters(word) ? 1 : edits;
}

function slipsAllowed(typed: string): number {
    if (typed.length < 4 || /\d/.test(typed)) return 0;
    return typed.length < 8 ? 1 : 2;
}

/** From 0 to 1: how surely `typed` is the word, or the start of it. */
export function prefixLikeness(typed: string, word: string): number {
    if (typed === word) return 1;
    return word.startsWith(typed)
        ? LIKENESS.prefix + (LIKENESS.prefixGrowth * typed.length) / word.length
        : 0;
}

/** As `prefixLikeness`, but forgiving typos and a missing start. */
export function likeness(typed: string, word: string): number {
    const prefix = prefixLikeness(typed, word);
    if (prefix > 0) return prefix;
    const allowed = slipsAllowed(typed);
    if (allowed > 0 && Math.abs(typed.length - word.length) <= allowed) {
        const slips = slipsBetween(typed, word);
        if (slips <= allowed)
            return LIKENESS.misspelt - LIKENESS.slipCost * slips;
    }
    const unfinished = typed.length >= 5 && word.length > typed.length;
    if (unfinished && slipsBetween(typed, word.slice(0, typed.length)) <= 1) {
        return LIKENESS.misspeltPrefix;
    }
    // Some scripts put no spaces between their words.
    const telling = typed.length >= 4 || typed > '\u0e00';
    return telling && word.includes(typed) ? LIKENESS.inside : 0;
}
