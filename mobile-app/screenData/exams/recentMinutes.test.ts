import { expect, test } from 'vitest';

import { recentMinutes } from './recentMinutes';

const chemistry = (localDate: string, minutes: number) => ({
    subjectId: 'chemistry',
    localDate,
    minutes,
});

test('recent study is 14 days, today included', () => {
    const sessions = [chemistry('2027-01-07', 30), chemistry('2027-01-06', 45)];
    expect(recentMinutes(sessions, '2027-01-20').get('chemistry')).toBe(30);
});
