import { expect, test } from 'vitest';

import { examTitle, kindFromName, kindName } from './kinds';

test.each([
    ['VIC', 12, 'SAC'],
    ['QLD', 11, 'Internal assessment'],
    ['VIC', 8, 'Assessment'],
    [null, null, 'Assessment'],
] as const)(
    'in %s, year %s, an assessment is a %s',
    (schoolState, yearGroup, name) => {
        expect(kindName('assessment', { schoolState, yearGroup })).toBe(name);
    }
);

test.each([
    ['Written exam', 'final', 'Physics'],
    ['Written exam', 'trial', 'Physics Trial'],
    ['Paper 1', 'trial', 'Physics Paper 1 trial'],
    ['Mock', 'trial', 'Physics Mock'],
    ['SAC 2', 'assessment', 'Physics SAC 2'],
] as const)('%s, as a %s, is %s', (name, kind, title) => {
    expect(examTitle('Physics', { name, kind })).toBe(title);
});

test('takes no trial from the middle of a word', () => {
    expect(kindFromName('Industrial Technology exam')).toBe('final');
});
