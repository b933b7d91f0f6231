import { expect, test } from 'vitest';

import type { KnownSession } from '@/api/resources/sessions/known';

import { recentBySubject } from './recentBySubject';

const chemistry = (localDate: string, minutes: number) =>
    ({ subjectId: 'chemistry', localDate, minutes }) as KnownSession;

test('recent study is 14 days, and a session with no minute is not study', () => {
    const { minutes, lastDates } = recentBySubject(
        [
            chemistry('2027-01-20', 0),
            chemistry('2027-01-07', 30),
            chemistry('2027-01-06', 45),
        ],
        '2027-01-20'
    );
    expect(minutes.get('chemistry')).toBe(30);
    expect(lastDates.get('chemistry')).toBe('2027-01-07');
});
