import { expect, test } from 'vitest';

import type { Squad } from '@/api/types';

import { presentMembers } from './squadMembers';

type Member = Squad['members'][number];

const member = (userId: string, rest: Partial<Member>): Member => ({
    userId,
    nickname: userId,
    role: 'member',
    pending: false,
    studying: false,
    runningSince: null,
    weekMinutes: null,
    cheered: false,
    ...rest,
});

const SQUAD = {
    weekKey: '2027-W01',
    members: [
        member('added', { pending: true }),
        member('private', {}),
        member('idle', { weekMinutes: 0 }),
        member('tied', { weekMinutes: 30 }),
        member('live', { weekMinutes: 30 }),
        member('leader', { weekMinutes: 45, role: 'admin' }),
    ],
};

const linesIn = (weekKey: string) =>
    presentMembers(SQUAD, {
        userId: 'idle',
        weekKey,
        studyingIds: ['live'],
    }).map(({ userId, detail }) => `${userId}: ${detail}`);

test('whoever is studying comes first, then hours, with ranks by hours', () => {
    expect(linesIn('2027-W01')).toEqual([
        'live: 2nd · 30 min this week',
        'leader: 1st · 45 min this week · Admin',
        'tied: 2nd · 30 min this week',
        'idle: 0 min this week',
        'added: Hasn’t chosen to stay yet',
        'private: Total not shared',
    ]);
});

test('totals and ranks end with the week, even with no network', () => {
    const lines = linesIn('2027-W02');
    expect(lines).toContain('leader: 0 min this week · Admin');
    expect(lines).toContain('private: Total not shared');
});
