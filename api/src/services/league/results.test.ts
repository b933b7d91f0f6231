import { describe, expect, it } from 'vitest';

import { tally, times } from '../../../test/client';
import { runSql } from '../../../test/database';
import {
    setUpApi,
    type Student,
    universityStudent,
} from '../../../test/harness';
import { studentsWith, universityLines } from '../../../test/league';

const api = setUpApi();

async function placeOf(student: Student) {
    const { result } = await student.call('getLastWeek');
    const { items } = await student.call('listWeeks');
    expect(items[0]).toEqual(result);
    return `${result?.rank} of ${result?.size}`;
}

async function firstSessionOf(student: Student) {
    return (await student.call('listSessions')).items.at(-1)!;
}

describe('a finished week', () => {
    type Change = (winner: Student, second: Student) => Promise<unknown>;
    const CHANGES: Record<string, Change> = {
        'is blocked': (winner, second) =>
            second.call('blockUser', { userId: winner.id }),
        'blocks the user': (winner, second) =>
            winner.call('blockUser', { userId: second.id }),
        hides: (winner) =>
            winner.call('updateMe', { shareLeaderboards: false }),
        'deletes the session': async (winner) =>
            winner.call('deleteSession', {
                id: (await firstSessionOf(winner)).id,
            }),
        'deletes the account': (winner) => winner.call('deleteMe'),
        async 'is blocked, then goes'(winner, second) {
            await second.call('blockUser', { userId: winner.id });
            await winner.call('deleteMe');
        },
    };

    it.each(Object.keys(CHANGES))(
        'keeps its places when the winner %s',
        async (change) => {
            const [winner, second, third] = await studentsWith(
                api,
                120,
                90,
                60,
                30
            );
            api.goTo('Tue+1 09:00');
            await CHANGES[change]!(winner, second);
            expect(await placeOf(second)).toBe('2 of 4');
            expect(await placeOf(third)).toBe('3 of 4');
        }
    );

    it('is ranked among those whom the user saw as it ended', async () => {
        const [shy, blocked, gone, mia] = await studentsWith(
            api,
            120,
            90,
            60,
            30,
            10
        );
        await shy.call('updateMe', { shareLeaderboards: false });
        await mia.call('blockUser', { userId: blocked.id });
        await gone.call('blockUser', { userId: mia.id });
        api.goTo('Mon+1 00:00');
        expect(await placeOf(mia)).toBe('1 of 2');

        await shy.call('updateMe', { shareLeaderboards: true });
        await mia.call('unblockUser', { userId: blocked.id });
        await gone.call('deleteMe');
        expect(await placeOf(mia)).toBe('1 of 2');
        expect(await placeOf(blocked)).toBe('1 of 3');
    });

    it('takes a session that crossed midnight, and corrections until Monday 12:00', async () => {
        const [leader, owl] = await studentsWith(api, 90, 60);
        api.goTo('Mon+1 00:40');
        await owl.call('updateMe', { shareLeaderboards: false });
        const { id } = await owl.study('Sun 23:30', 60);
        expect(await placeOf(leader)).toBe('2 of 2');
        await owl.call('updateSession', { id, endedAt: api.iso('Sun 23:45') });
        expect(await placeOf(leader)).toBe('1 of 2');

        api.goTo('Mon+1 12:00');
        await leader.call('deleteSession', {
            id: (await firstSessionOf(leader)).id,
        });
        expect(await placeOf(owl)).toBe('2 of 2');
        expect((await leader.call('getLastWeek')).result).toMatchObject({
            points: 0,
            rank: 1,
        });
    });

    it('follows a moderator', async () => {
        const [cheat, mia] = await studentsWith(api, 300, 60);
        const { id, weekKey } = await firstSessionOf(cheat);
        const inConsole = (name: string, target: string) =>
            runSql(api.database, `select ${name}('${cheat.id}', '${target}')`);
        api.goTo('Tue+1 09:00');
        await inConsole('take_off_boards', weekKey);
        expect(await placeOf(mia)).toBe('1 of 1');
        await inConsole('put_back_on_boards', weekKey);
        expect(await placeOf(mia)).toBe('2 of 2');
        await inConsole('void_session', id);
        expect(await placeOf(mia)).toBe('1 of 2');
    });

    it.each([
        [true, '2 of 2'],
        [false, '1 of 1'],
    ])(
        'is put back as the user shared it (%s), whatever is shared now',
        async (shared, place) => {
            const [keen, mia] = await studentsWith(api, 300, 60);
            const { weekKey } = await firstSessionOf(keen);
            const rule = (name: string) =>
                runSql(
                    api.database,
                    `select ${name}('${keen.id}', '${weekKey}')`
                );
            await keen.call('updateMe', { shareLeaderboards: shared });
            await rule('take_off_boards');
            api.goTo('Tue+1 09:00');
            await keen.call('updateMe', { shareLeaderboards: !shared });
            await rule('put_back_on_boards');
            expect(await placeOf(mia)).toBe(place);
        }
    );
});

it('lets classmates go, hide and change university all at once', async () => {
    const students = await times(12, (index) =>
        universityStudent(api, index % 2 ? 'monash' : 'sydney')
    );
    await times(12, (index) => students[index]!.study('Tue 08:00', 30));
    api.goTo('Tue+1 12:00');
    await times(12, (index) => students[index]!.study('Tue+1 08:00', 30));
    const outcomes = await times(12, (index) => {
        const { outcome } = students[index]!;
        if (index % 3 === 0) return outcome('deleteMe');
        const { universityId } = students[index - (index % 3) + 1]!.me;
        return outcome('updateMe', { shareLeaderboards: false, universityId });
    });
    expect(tally(outcomes)).toEqual({ 200: 8, 204: 4 });
    expect(await universityLines(students[1]!)).toEqual([]);
});

it('lists finished weeks newest first, a page at a time, with each personal best', async () => {
    const mia = await api.student();
    const minutesIn = (week: number) => [60, 30, 90, 90][week] ?? 10;
    for (let week = 0; week <= 22; week += 1) {
        api.goTo(`Wed+${week} 12:00`);
        await mia.study(`Tue+${week} 08:00`, minutesIn(week));
    }
    const first = await mia.call('listWeeks');
    const rest = await mia.call('listWeeks', { cursor: first.nextCursor });
    expect([first.items.length, rest.nextCursor]).toEqual([20, null]);
    const weeks = [...first.items, ...rest.items].reverse();
    expect(weeks.map(({ minutes }) => minutes)).toEqual(
        Array.from({ length: 22 }, (_, week) => minutesIn(week))
    );
    expect(weeks.filter(({ personalBest }) => personalBest)).toEqual([
        weeks[2],
    ]);
    expect(await mia.call('listWeeks', { cursor: '2999-W01' })).toEqual(first);

    api.goTo('Wed+24 12:00');
    expect((await mia.call('getLastWeek')).result).toBeNull();
});
