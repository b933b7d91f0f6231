import { expect, it } from 'vitest';

import { findInviteCode } from './inviteCode';

it.each([
    'Join my squad: M8ET-E72K',
    'M8ET-E72K is the code, see u there',
    'hey get that M8ET E72K then start',
    'code is m8ete72k',
    'Get revved: “M8ET – E72K”.',
    'https://example.com/join/M8ETE72K',
    'Squad BEST-TEAM has the code M8ET-E72K',
    'Join “BEST-TEAM” on Study Timer Friends: https://7788-2345.example/join/M8ETE72K',
    'Join “/join/22222222”: studytimerfriends://join/m8et-e72k?from=chat',
    ' m8et–e72k ',
    'M8ETE72KX',
])('finds the code in %j', (pasted) => {
    expect(findInviteCode(pasted)).toBe('M8ETE72K');
});

it('keeps a code that is half typed, and takes no plain words for one', () => {
    expect(findInviteCode('m8et-e')).toBe('M8ETE');
    expect(findInviteCode('Join my squad, we have strategy')).toBe('');
});
