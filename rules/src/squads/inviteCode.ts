import { JOIN_PATH } from '../pages';

export const INVITE_CODE_LENGTH = 8;

/** Leaves out 0, O, 1, I and L, which are mistaken for one another. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export function tidyInviteCode(typed: string): string {
    return typed
        .normalize('NFKC')
        .replace(/[\s\p{Pd}]/gu, '')
        .toUpperCase();
}

/** `ABCD-EFGH`, for reading aloud. */
export function displayInviteCode(code: string): string {
    return `${code.slice(0, 4)}-${code.slice(4)}`;
}

export function inviteLink(origin: string, code: string): string {
    return `${origin.replace(/\/$/, '')}${JOIN_PATH}/${code}`;
}

const CODE_IN_LINK = new RegExp(`${JOIN_PATH}/([A-Z\\d-]+)`, 'gi');

/** Perhaps mistyped. The last link counts, since a squad's name can look like one. */
export function inviteCodeInLink(text: string): string | null {
    const code = [...text.matchAll(CODE_IN_LINK)].at(-1)?.[1];
    return tidyInviteCode(code ?? '') || null;
}

const HALF = `[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH / 2}}`;
// Only looks ahead, so that a plain word cannot use up the start of the code.
const CODE_IN_TEXT = new RegExp(`\\b(?=(${HALF}[-\\s]?${HALF})\\b)`, 'gi');

/** Plain words can fit the alphabet, but seldom with a digit, a dash or capitals. */
const likenessToCode = (text: string) =>
    [/\d/, /-/, /^[^a-z]+$/, /^\S+$/].filter((sign) => sign.test(text)).length;

/** The code so far as it is typed, or the one in a pasted message. Empty if it holds none. */
export function findInviteCode(typed: string): string {
    const linked = inviteCodeInLink(typed);
    if (linked?.length === INVITE_CODE_LENGTH) return linked;

    const text = typed.normalize('NFKC').replace(/\s*\p{Pd}\s*/gu, '-');
    const tidy = tidyInviteCode(text);
    if (tidy.length <= INVITE_CODE_LENGTH) return tidy.replace(/[^A-Z\d]/g, '');
    // A key too many.
    if (/^[A-Z\d]{9}$/i.test(text)) return tidy.slice(0, INVITE_CODE_LENGTH);

    const [best] = [...text.matchAll(CODE_IN_TEXT)]
        .map((match) => match[1]!)
        .filter((candidate) => likenessToCode(candidate) > 1)
        .sort((a, b) => likenessToCode(b) - likenessToCode(a));
    return tidyInviteCode(best ?? '');
}
