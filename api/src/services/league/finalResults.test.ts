import { describe, expect, it } from 'vitest';

import { runSql } from '../../../test/database';
import {
    setUpApi,
    squadOf,
    type Student,
    totalsNewsSent,
} from '../../../test/harness';
import { studentsWith } from '../../../test/league';

const api = setUpApi();

// In June, two hours behind Sydney.
const PERTH = { timezone: 'Australia/Perth' };

const resultOf = async (student: Student) =>
    (await student.call('getLastWeek')).result!;

describe('a result', () => {
    it('waits for a timer that ran over midnight', async () => {
        const [leader, owl] = await studentsWith(api, 300, 180);
        api.goTo('Mon+1 00:00');
        expect(await resultOf(leader)).toMatchObject({ rank: 1, final: false });
        api.goTo('Mon+1 00:41');
        await owl.study('Sun 22:00', 161);

        api.goTo('Mon+1 12:00');
        expect(await resultOf(owl)).toMatchObject({
            rank: 1,
            points: 56,
            final: true,
        });
        expect((await leader.call('listWeeks')).items).toMatchObject([
            { rank: 2, final: true },
        ]);
    });

    it('is final at noon in its latest member’s zone, as it was when seated', async () => {
        const [sydney] = await studentsWith(api, 60);
        const perth = await api.student(PERTH);
        await perth.study('Tue 08:00', 30);
        await perth.call('updateMe', { timezone: 'Pacific/Auckland' });
        api.goTo('Mon+1 13:59');
        expect(await resultOf(sydney)).toMatchObject({
            final: false,
            closesAt: api.iso('Mon+1 14:00'),
        });

        await perth.call('deleteMe');
        expect((await resultOf(sydney)).final).toBe(false);
        api.goTo('Mon+1 14:00');
        expect((await resultOf(sydney)).final).toBe(true);
    });

    it('seats nobody once it is final', async () => {
        const [winner] = await studentsWith(api, 60, 30);
        const west = { timezone: 'Pacific/Honolulu' };
        const [first, second] = [
            await api.student(west),
            await api.student(west),
        ];
        api.goTo('Mon+1 12:30');
        await first.study('Mon+1 08:00', 120);
        await second.study('Mon+1 08:00', 90);

        expect(await resultOf(winner)).toMatchObject({ rank: 1, size: 2 });
        expect((await second.division()).items).toHaveLength(2);
    });

    it('is not moved by a member who has gone west, into a week that is still open', async () => {
        const [winner, traveller] = await studentsWith(api, 60, 30);
        await traveller.call('updateMe', { timezone: 'Pacific/Honolulu' });
        api.goTo('Mon+1 12:30');
        await traveller.study('Mon+1 08:00', 120);
        await traveller.call('updateMe', { shareLeaderboards: false });
        await traveller.call('blockUser', { userId: winner.id });
        expect(await resultOf(winner)).toMatchObject({
            rank: 1,
            size: 2,
            final: true,
        });
        await traveller.call('deleteMe');
        expect(await resultOf(winner)).toMatchObject({ rank: 1, size: 2 });
    });

    it('is seen once for the account', async () => {
        const [mia, other] = await studentsWith(api, 60, 30);
        api.goTo('Tue+1 09:00');
        const { weekKey, seen } = await resultOf(mia);
        await mia.call('markRecapSeen', { weekKey });
        expect([
            seen,
            (await resultOf(mia)).seen,
            (await resultOf(other)).seen,
        ]).toEqual([false, true, false]);
    });
});

it('gives someone who is hidden the same place on both boards, and shows nobody else', async () => {
    const [leader, shy] = await studentsWith(api, 120, 90, 60, 30);
    await shy.call('updateMe', { shareLeaderboards: false });
    expect([
        (await shy.division()).rank,
        (await shy.board()).own?.rank,
    ]).toEqual([2, 2]);
    expect((await leader.board()).items).toHaveLength(3);
    api.goTo('Tue+1 09:00');
    expect(await resultOf(shy)).toMatchObject({ rank: 2, hidden: true });
});

it('compares a squad over the viewer’s week, and tells only those who are shown it', async () => {
    const [sydney, perth] = [await api.student(), await api.student(PERTH)];
    const squad = await squadOf(sydney, perth);
    await sydney.study('Tue 08:00', 60);
    await perth.study('Tue 08:00', 120);
    await totalsNewsSent(api);
    api.goTo('Mon+1 00:30');
    const [eastern, western] = [await sydney.connect(), await perth.connect()];
    await perth.study('Sun 23:00', 30);

    const minutes = async (viewer: Student) => [
        (await squad.row(viewer, sydney))?.weekMinutes,
        (await squad.row(viewer, perth))?.weekMinutes,
    ];
    expect([await minutes(sydney), await minutes(perth)]).toEqual([
        [0, 0],
        [60, 150],
    ]);
    await western.hears('totals:changed');
    expect(await eastern.drain(sydney.id)).toEqual([]);
});

describe('deleting the account and signing up again', () => {
    async function again(student: Student) {
        await student.call('deleteMe');
        return api.student({}, { email: student.email });
    }

    it('does not undo a voiding, however often', async () => {
        const cheat = await api.student();
        const { id } = await cheat.study('Tue 08:00', 300);
        await runSql(
            api.database,
            `select void_session('${cheat.id}', '${id}')`
        );
        const returned = await again(await again(cheat));
        await returned.study('Tue 08:00', 330);
        expect((await returned.division()).points).toBe(5);
    });

    it('does not put a week back on the boards', async () => {
        const [cheat, mia] = await studentsWith(api, 300, 30);
        const { weekKey } = await cheat.division();
        await runSql(
            api.database,
            `select take_off_boards('${cheat.id}', '${weekKey}')`
        );
        const returned = await again(await again(cheat));
        await returned.study('Tue 08:00', 300);
        expect((await returned.division()).offBoards).toBe('moderator');
        expect((await mia.division()).items).toHaveLength(1);

        api.goTo('Wed+1 12:00');
        await returned.study('Tue+1 08:00', 30);
        expect((await returned.division()).offBoards).toBeNull();
    });
});
