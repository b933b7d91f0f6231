import { expect, test } from 'vitest';

import { paperOffers } from './paperOffers';

test.each([
    [[], 'SAC 1'],
    [['SAC 1', 'Prac report'], 'SAC 3'],
    [['SAC 3'], 'SAC 4'],
    [['2027 essay'], 'SAC 2'],
])('after %j, the next assessment begins as %s', (names, next) => {
    const [offer] = paperOffers({
        schooling: { schoolState: 'VIC', yearGroup: 12 },
        today: '2027-05-03',
        listed: [],
        dated: names.map((name) => ({
            name,
            kind: 'assessment',
            date: '2027-04-01',
        })),
        ahead: [],
    });
    expect(offer?.paper.name).toBe(next);
});
