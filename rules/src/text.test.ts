import fc from 'fast-check';
import { expect, test } from 'vitest';

import { SEEDED } from '../test/sydney';
import { tidyInviteCode } from './squads/inviteCode';
import {
    emailProblem,
    initialOf,
    nicknameKey,
    subjectNameKey,
    textProblem,
    tidyEmail,
    tidyText,
} from './text';

test.each(['✨Mia✨', '李小龙', 'مريم', '  Mia  ', '👩‍👩‍👧‍👦'.repeat(20), '❤️❤️❤️'])(
    '%s is a nickname',
    (nickname) => {
        expect(textProblem('nickname', nickname)).toBeNull();
    }
);

test.each([
    ['Mi', /at least 3/],
    ['👩‍👩‍👧', /at least 3/],
    ['\u3164\u3164\u3164', /at least 3/],
    ['\u200b\u200b\u200bM', /at least 3/],
    ['x'.repeat(21), /at most 20/],
    [`Mia${'\u0301'.repeat(400)}`, /at most 20/],
    ['Mia\u202Eabc', /control/],
    ['Mia\0', /control/],
    ['Mia\ud83d', /control/],
])('%j is refused with its cause', (nickname, cause) => {
    expect(textProblem('nickname', nickname)).toMatch(cause);
});

test('nicknames clash across case, width and invisible marks', () => {
    const keys = ['Mia', 'MIA', 'Ｍｉａ', 'M\u200bia', '𝐌𝐢𝐚'].map(nicknameKey);
    expect(new Set(keys)).toEqual(new Set(['mia']));
    expect(nicknameKey('STRASSE')).toBe(nicknameKey('Straße'));
    expect(subjectNameKey('math 1001')).toBe(subjectNameKey('MATH1001'));
});

test('a note keeps its lines, and a title becomes one line', () => {
    expect(tidyText('note', ' one\r\ntwo ')).toBe('one\ntwo');
    expect(tidyText('taskTitle', 'one\n  two')).toBe('one two');
});

test('tidying twice changes nothing, so the app and the API agree', () => {
    fc.assert(
        fc.property(fc.string({ unit: 'binary' }), (typed) => {
            const tidy = tidyText('nickname', typed);
            expect(tidyText('nickname', tidy)).toBe(tidy);
            expect(textProblem('nickname', tidy)).toBe(
                textProblem('nickname', typed)
            );
        }),
        SEEDED
    );
});

test('addresses and codes are read as people type them', () => {
    expect(tidyEmail(' Student@Example.COM\u200b ')).toBe(
        'student@example.com'
    );
    expect(emailProblem("o'neil+hsc@school.nsw.edu.au")).toBeNull();
    for (const wrong of [
        'student',
        'a@b',
        'a b@example.com',
        'a@example.com\nbcc: b@example.com',
    ]) {
        expect(emailProblem(wrong)).toMatch(/e-mail address/);
    }
    expect(tidyInviteCode(' abcd–ef gh ')).toBe('ABCDEFGH');
    expect(['✨mia', '中文', '🙂🙂'].map(initialOf)).toEqual(['M', '中', '🙂']);
});
