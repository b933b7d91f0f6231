import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

interface TextRule {
    label: string;
    min: number;
    max: number;
    multiline?: boolean;
}

/** Every text that a person types, declared once for the forms and the API. */
export const TEXT_RULES = {
    nickname: { label: 'A nickname', min: 3, max: 20 },
    subjectName: { label: 'A name', min: 1, max: 40 },
    schoolName: { label: 'A school name', min: 1, max: 80 },
    institutionName: { label: 'A name', min: 1, max: 80 },
    squadName: { label: 'A squad name', min: 1, max: 30 },
    paperName: { label: 'A paper’s name', min: 1, max: 40 },
    taskTitle: { label: 'A task', min: 1, max: 80 },
    note: { label: 'A note', min: 0, max: 500, multiline: true },
    reportText: { label: 'A report', min: 0, max: 500, multiline: true },
} satisfies Record<string, TextRule>;
export type TextKind = keyof typeof TEXT_RULES;

// Room for the longest emoji, but not for a tower of combining marks.
const UNITS_PER_CHARACTER = 16;
const UNSTORABLE = /(?![\n\t])[\p{Cc}\p{Cs}]/u;
const DIRECTION_OVERRIDE = /[\u202A-\u202E\u2066-\u2069]/;
const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\u2800]/gu;

/** Blanks at either end, and characters that draw nothing, do not count. */
function visibleLength(text: string): number {
    const drawn = [...splitGraphemes(text)].filter(
        (one) => one.replace(INVISIBLE, '') !== ''
    );
    return countGraphemes(drawn.join('').trim());
}

/** The form in which typed text is checked and stored. */
export function tidyText(kind: TextKind, typed: string): string {
    const rule: TextRule = TEXT_RULES[kind];
    const text = typed.normalize('NFC').trim();
    return rule.multiline
        ? text.replace(/\r\n?/g, '\n')
        : text.replace(/\s+/g, ' ');
}

/** Why the text cannot be saved, in words for its author, or null. */
export function textProblem(kind: TextKind, typed: string): string | null {
    const { label, min, max, multiline }: TextRule = TEXT_RULES[kind];
    const text = tidyText(kind, typed);
    if (
        UNSTORABLE.test(text) ||
        (!multiline && DIRECTION_OVERRIDE.test(text))
    ) {
        return `${label} cannot hold hidden control characters.`;
    }
    if (text.length > max * UNITS_PER_CHARACTER || countGraphemes(text) > max) {
        return `${label} can have at most ${max} characters.`;
    }
    if (visibleLength(text) >= min) return null;
    return min === 1
        ? `${label} cannot be blank.`
        : `${label} needs at least ${min} characters.`;
}

/** Nicknames with the same key are the same nickname. */
export function nicknameKey(nickname: string): string {
    return nickname
        .normalize('NFKC')
        .replace(INVISIBLE, '')
        .toLowerCase()
        .toUpperCase()
        .toLowerCase()
        .replace(/\s+/g, ' ')
        .trim();
}

/** Self-named subjects with the same key share a board. */
export function subjectNameKey(name: string): string {
    return nicknameKey(name).replaceAll(' ', '');
}

/** The first letter or digit, or else the first character, for an avatar. */
export function initialOf(name: string): string {
    const characters = [...splitGraphemes(name)];
    const letter = characters.find((one) => /[\p{L}\p{N}]/u.test(one));
    return (letter ?? characters[0] ?? '').toUpperCase();
}

export function tidyEmail(typed: string): string {
    return typed.normalize('NFKC').replace(INVISIBLE, '').trim().toLowerCase();
}

const EMAIL = /^[\w.!#$%&'*+/=?^`{|}~-]+@[a-z\d-]+(\.[a-z\d-]+)+$/;

export function emailProblem(typed: string): string | null {
    const email = tidyEmail(typed);
    return email.length <= 254 && EMAIL.test(email)
        ? null
        : 'Enter an e-mail address, like name@example.com.';
}
