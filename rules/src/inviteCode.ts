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
