import { cuss } from 'cuss';
import {
    englishDataset,
    englishRecommendedTransformers,
    RegExpMatcher,
} from 'obscenity';

import { readingsOf, wordsIn } from './words';

const SURELY_PROFANE = 2;

const matcher = new RegExpMatcher({
    ...englishDataset.build(),
    ...englishRecommendedTransformers,
});

/** Real names hardly ever hold one of these, so they are refused inside a word too. */
const REFUSED_ANYWHERE =
    /fuck|(?<!s)cunt|bitch|(?<!s)nigger|faggot|whore|slut(?!s?k|z)|pussy|penis|vagina|dildo|blowjob/;

/** Abuse that the libraries leave out. */
const REFUSED_PHRASES =
    /\b(hitler|nazis?|kkk|kys|kill ?(your|ur) ?self|jerk ?off|dumb ?ass|big ?dick|pornhub|pakis?|japs?|gooks?|wogs?|spics?|(rag|towel) ?heads?|curry ?munchers?)\b/;

/** Real names and innocent phrases that would be refused, school topics among them. */
const ALLOWED = new RegExp(
    `(?<![a-z])(${[
        'abbos|bich|dildora|fu|van ?dyke|cum laude|spic and span',
        'moby[ -]?dick|philip k\\.? dick',
        'nazi[ -]?(germany|regime|era|europe|propaganda)|rise of (the nazis|hitler)',
        "hitler[’']?s (germany|rise)",
        'sex[ -]?(ed|education|linked|linkage|cells|chromosomes|determination)',
    ].join('|')})(?![a-z*])`,
    'g'
);

/** Only a whole word counts, since Akshit, Anushka and Dickson each hold a match. */
function isObscene(word: string): boolean {
    // Alone, that list would refuse names and plain words as well.
    const isKnownCompound = cuss[word] === SURELY_PROFANE;
    return matcher.getAllMatches(word).some(({ startIndex, endIndex }) => {
        const rest = word.slice(endIndex + 1);
        return (
            isKnownCompound || (startIndex === 0 && ['', 's'].includes(rest))
        );
    });
}

export function isAbusive(name: string): boolean {
    return readingsOf(name).some((reading) => {
        const words = wordsIn(reading.replace(ALLOWED, ' '));
        return (
            REFUSED_PHRASES.test(words.join(' ')) ||
            words.some((word) => REFUSED_ANYWHERE.test(word) || isObscene(word))
        );
    });
}
