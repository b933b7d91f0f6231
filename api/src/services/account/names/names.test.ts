import { expect, it } from 'vitest';

import { tally } from '../../../../test/client';
import { runSql } from '../../../../test/database';
import { setUpApi, squadOf } from '../../../../test/harness';

const api = setUpApi();

const CYRILLIC = { M: '\u041C', m: '\u043C', a: '\u0430', o: '\u043E' };

it('counts a look-alike as taken, and a different name as free', async () => {
    for (const nickname of ['Mia_Chen', 'Ella', 'Zoe'])
        await api.student({ nickname });
    const other = await api.student();
    for (const nickname of [
        `${CYRILLIC.M}ia_Chen`,
        `${CYRILLIC.m}ia_chen`,
        `${CYRILLIC.M}IA_CHEN`,
        'rnia_Chen',
        'EIla',
        'Z0e',
    ]) {
        expect(
            await other.call('checkNickname', { nickname }),
            nickname
        ).toEqual({ available: false });
        expect(await other.outcome('updateMe', { nickname })).toBe(
            '409 nickname_taken'
        );
    }
    for (const nickname of [
        'Elia',
        'Zoë',
        'Mia_Chan',
        'Мария',
        'Akshit',
        'Badminton',
        'Youssef',
    ]) {
        expect(await other.outcome('updateMe', { nickname }), nickname).toBe(
            '200'
        );
    }
});

it('gives a look to one of those who race for it', async () => {
    const { a, o } = CYRILLIC;
    const claims = [];
    for (const nickname of ['Noah', `N${o}ah`, `No${a}h`, `N${o}${a}h`]) {
        claims.push({ student: await api.student(), nickname });
    }
    const outcomes = await Promise.all(
        claims.map(({ student, nickname }) =>
            student.outcome('updateMe', { nickname })
        )
    );
    expect(tally(outcomes)).toEqual({ 200: 1, '409 nickname_taken': 3 });
});

it("refuses the app's own labels and abuse, wherever a name is set", async () => {
    const [student, newcomer] = [await api.student(), await api.signIn()];
    const { id } = await squadOf(student);
    const refused = '400 name_not_allowed';
    for (const name of [
        'Mia_Chen (you)',
        'Moderator',
        `${CYRILLIC.M}oderator`,
        'TheM0derator',
        'Moderator_1',
        'admin',
        'Study Timer Friends',
        'Shithead',
    ]) {
        const input = {
            id,
            name,
            nickname: name,
            segment: 'friends',
            timezone: 'UTC',
        };
        const outcomes = [
            await newcomer.outcome('checkNickname', input),
            await newcomer.outcome('completeOnboarding', input),
            await student.outcome('updateMe', { nickname: name }),
            await student.outcome('createSquad', { name }),
            await student.outcome('renameSquad', input),
        ];
        expect(tally(outcomes), name).toEqual({ [refused]: 5 });
    }
    expect(await student.outcome('updateMe', { nickname: 'Mia · Admin' })).toBe(
        refused
    );
    expect(
        await student.outcome('renameSquad', { id, name: 'Business Admin' })
    ).toBe('200');
});

it('keeps names that were already stored, and guards them from look-alikes', async () => {
    const [student, other] = [await api.student(), await api.student()];
    const { id } = await squadOf(student);
    for (const [userId, nickname] of [
        [student.id, 'Moderator'],
        [other.id, 'Oscar'],
    ]) {
        await runSql(
            api.database,
            `update users set nickname = '${nickname}', nickname_key = lower('${nickname}'),
                nickname_looks = null where id = '${userId}'`
        );
    }
    await runSql(
        api.database,
        `update squads set name = 'Admin' where id = '${id}'`
    );
    await api.secondServer();

    expect(
        await student.outcome('updateMe', {
            nickname: 'Moderator',
            yearGroup: 11,
        })
    ).toBe('200');
    expect(await student.outcome('renameSquad', { id, name: 'Admin' })).toBe(
        '200'
    );
    expect(await student.outcome('updateMe', { nickname: '0scar' })).toBe(
        '409 nickname_taken'
    );
});
