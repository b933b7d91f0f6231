import { latinised } from './looks';

const UNSEEN = /[\p{M}\p{Default_Ignorable_Code_Point}]/gu;
const CAMEL_HUMP = /(?<=\p{Ll})(?=\p{Lu})/gu;
/** Three or more single characters with something between, as in "b.a.d". */
const SPELT_OUT = /(?<![a-z\d])[a-z\d](?:[^a-z\d]+[a-z\d](?![a-z\d])){2,}/g;

/** Without accents, invisible characters or letters that only look Latin. */
export const plainSpelling = (name: string) =>
    latinised(name.normalize('NFKD').replace(UNSEEN, ''));

/** The ways in which a reader could take a name, in lower case. */
export function readingsOf(name: string): string[] {
    const plain = plainSpelling(name);
    return [plain, plain.replace(CAMEL_HUMP, ' ')].map((text) =>
        text
            .toLowerCase()
            .replace(SPELT_OUT, (letters) => letters.replace(/[^a-z\d]/g, ''))
    );
}

/** Digits and signs may part words or stand for letters, but "A55" is a room. */
export function wordsIn(reading: string): string[] {
    const disguised = (reading.match(/[a-z\d@$!*]+/g) ?? []).filter((word) =>
        /[a-z].*[a-z]/.test(word)
    );
    return [...(reading.match(/[a-z]+/g) ?? []), ...disguised];
}
