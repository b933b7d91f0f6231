// The second code in a sign-in e-mail: 72 bits, so that it needs no limit on tries.

export const LONG_CODE_LENGTH = 16;
/** No digits, which a phone would offer as the short code, and no I, L or O. */
export const LONG_CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ';

export const displayLongCode = (code: string) => code.match(/.{4}/g)!.join('-');

/** Either code, without what typing or pasting adds. */
export const tidySignInCode = (typed: string) =>
    typed
        .normalize('NFKC')
        .replace(/[\s\p{Pd}.]/gu, '')
        .toUpperCase();

export const isLongCode = (code: string) =>
    code.length === LONG_CODE_LENGTH && /^[A-Z]+$/.test(code);
