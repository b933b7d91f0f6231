import { randomInt } from 'node:crypto';

export const randomText = (alphabet: string, length: number) =>
    Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
