import { lookAlike } from './looks';
import { plainSpelling, readingsOf, wordsIn } from './words';

/** Shown in place of the nickname of someone whose account was deleted. */
export const DELETED_ACCOUNT = 'Deleted account';

const AS_WHOLE_NAME = [
    'You',
    'Admin',
    'Mod',
    'Staff',
    'Support',
    'System',
    'Official',
    'Study Timer Friends',
    DELETED_ACCOUNT,
];

// A squad may well be "Business Admin".
const AS_WORD = {
    nickname: ['moderator', 'moderators', 'admin', 'administrator'],
    squadName: ['moderator', 'moderators'],
};

const OWN_ROW_MARK = /[([{<]\s*y[o0]u\s*[)\]}>]/i;

const bare = (name: string) => plainSpelling(name).replace(/[^\p{L}\d]/gu, '');

/** Whether a name could pass for words of the app's own. */
export function posesAsLabel(kind: keyof typeof AS_WORD, name: string) {
    const words = readingsOf(name).flatMap(wordsIn);
    return (
        OWN_ROW_MARK.test(plainSpelling(name)) ||
        AS_WHOLE_NAME.some((label) => lookAlike(bare(name), bare(label))) ||
        AS_WORD[kind].some((label) =>
            words.some((word) => lookAlike(word, label))
        )
    );
}
