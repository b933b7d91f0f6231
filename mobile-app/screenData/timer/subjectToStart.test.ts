import { expect, test } from 'vitest';

import { subjectToStart } from './subjectToStart';

const today = '2027-10-20';
const subjects = ['english', 'maths', 'art', 'music'].map((id) => ({ id }));
const final = (subjectId: string, date: string) => ({
    subjectId,
    date,
    kind: 'final' as const,
});
const timetable = {
    today,
    done: [
        final('english', '2027-10-13'),
        final('maths', '2027-10-18'),
        final('art', '2026-11-01'),
    ],
    ahead: [final('maths', '2027-10-22')],
};

test.each([
    ['english', today, 'maths', 'english'],
    ['art', '2027-10-19', 'maths', 'maths'],
    ['dropped', today, 'maths', 'maths'],
    ['art', null, undefined, 'art'],
    ['english', null, undefined, 'maths'],
])(
    'last %s, picked on %s, with %s suggested: starts %s',
    (subjectId, pickedOn, suggestedId, expected) => {
        const { ordered, chosen } = subjectToStart(subjects, timetable, {
            subjectId,
            pickedOn,
            suggestedId,
        });
        expect(chosen?.id).toBe(expected);
        expect(ordered.map(({ id }) => id)).toEqual([
            'maths',
            'art',
            'music',
            'english',
        ]);
    }
);
