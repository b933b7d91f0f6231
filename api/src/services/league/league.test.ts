import { describe, expect, it } from 'vitest';

import { tally } from '../../../test/client';
import {
    BIOLOGY,
    CHEMISTRY,
    setUpApi,
    universityStudent,
} from '../../../test/harness';
import { studentsWith, universityLines } from '../../../test/league';

const api = setUpApi();

const ranks = ({ items }: { items: { rank: number }[] }) =>
    items.map(({ rank }) => rank);

describe('divisions', () => {
    it('share a rank between ties, and reset on Monday', async () => {
        const [top, tied] = await studentsWith(api, 200, 60, 65, 30);
        expect(ranks(await tied.division())).toEqual([1, 2, 2, 4]);
        const { weekKey, ...score } = await top.division();
        expect(score).toMatchObject({ points: 33, tier: 'Silver', rank: 1 });

        api.goTo('Mon+1 00:00');
        expect(await top.division()).toMatchObject({
            points: 0,
            tier: 'Bronze',
            rank: null,
            items: [],
        });
        expect((await tied.call('getLastWeek')).result).toEqual({
            weekKey,
            final: false,
            closesAt: api.iso('Mon+1 12:00'),
            seen: false,
            hidden: false,
            points: 10,
            tier: 'Bronze',
            minutes: 60,
            rank: 2,
            size: 4,
            offBoards: null,
            personalBest: false,
        });
    });

    it('keep segments apart, and a seat lasts the week', async () => {
        const [mia] = await studentsWith(api, 30);
        const uni = await universityStudent(api, 'monash');
        await uni.study('Tue 08:00', 30);
        await mia.call('updateMe', { segment: 'friends' });
        await mia.study('Tue 10:00', 30);
        expect(await mia.division()).toMatchObject({
            segment: 'highschool',
            items: [{ userId: mia.id, points: 10 }],
        });
        expect((await mia.board()).own?.minutes).toBe(60);
        expect((await uni.division()).items).toMatchObject([
            { userId: uni.id },
        ]);

        api.goTo('Mon+1 12:00');
        await mia.study('Mon+1 08:00', 30);
        expect((await mia.division()).segment).toBe('friends');
    });

    it('rank only those whom the viewer may see', async () => {
        const [shy, blocked, mia] = await studentsWith(api, 90, 60, 30);
        await shy.call('updateMe', { shareLeaderboards: false });
        await mia.call('blockUser', { userId: blocked.id });
        expect(await mia.division()).toMatchObject({
            rank: 1,
            items: [{ userId: mia.id }],
        });
        expect(await shy.division()).toMatchObject({
            hidden: true,
            points: 15,
            rank: 1,
        });
    });

    it('seat 300 first sessions at once in ten divisions of 30', async () => {
        const students = await studentsWith(
            api,
            ...Array<number>(300).fill(30)
        );
        const divisions = await Promise.all(students.map((s) => s.division()));
        expect(tally(divisions.map(({ items }) => items.length))).toEqual({
            30: 300,
        });
        const leaders = tally(divisions.map(({ items }) => items[0]!.userId));
        expect(Object.values(leaders)).toEqual(Array(10).fill(30));
    });
});

describe('subject boards', () => {
    it('open at three who share, and follow the toggle at once', async () => {
        const [shy, mia, zoe] = await studentsWith(api, 90, 60, 30);
        await shy.call('updateMe', { shareLeaderboards: false });
        expect(await mia.board()).toMatchObject({
            open: false,
            participants: 2,
            items: [],
            own: { minutes: 60, rank: null },
        });
        await shy.call('updateMe', { shareLeaderboards: true });
        expect((await mia.board()).own).toEqual({ minutes: 60, rank: 2 });

        await zoe.call('blockUser', { userId: shy.id });
        expect(await zoe.board()).toMatchObject({
            open: true,
            items: [{ userId: mia.id }, { userId: zoe.id }],
            own: { rank: 2 },
        });
    });

    it('show the top 50, and the user’s own rank below them', async () => {
        const minutes = Array.from({ length: 60 }, (_, index) => 200 - index);
        const students = await studentsWith(api, ...minutes, 145);
        const mia = students[58]!;
        const board = await mia.board();
        expect(board.items).toHaveLength(50);
        expect(board).toMatchObject({ participants: 61, own: { rank: 60 } });
        expect((await students[60]!.board()).own?.rank).toBe(56);

        await mia.call('blockUser', { userId: students[0].id });
        await mia.call('blockUser', { userId: students[57]!.id });
        expect(await mia.board()).toMatchObject({
            participants: 59,
            own: { rank: 58 },
        });
        await mia.study('Mon 08:00', 100);
        expect((await mia.board()).own).toEqual({ minutes: 242, rank: 1 });
    });

    it('match units by name within one university', async () => {
        const students = [
            await universityStudent(api, 'monash', ['FIT 1045']),
            await universityStudent(api, 'monash', ['fit1045']),
            await universityStudent(api, 'deakin', ['FIT1045']),
            await api.student({ segment: 'friends', units: ['FIT1045'] }),
        ];
        for (const student of students) await student.study('Tue 08:00', 30);
        const boards = await Promise.all(students.map((one) => one.board()));
        expect(boards.map((board) => board.participants)).toEqual([2, 2, 1, 1]);
    });

    it('are separate for each segment', async () => {
        await studentsWith(api, 30, 30, 30);
        const friend = await api.student({
            segment: 'friends',
            subjectIds: [CHEMISTRY],
        });
        expect((await friend.board(CHEMISTRY)).participants).toBe(0);
    });

    it('are served only for the subjects on the user’s list', async () => {
        const mia = await api.student();
        const biology = () =>
            mia.outcome('getSubjectBoard', { subjectId: BIOLOGY });
        expect(await biology()).toBe('400 unknown_subject');
        await mia.call('updateMe', { subjectChanges: { addIds: [BIOLOGY] } });
        await mia.study('Tue 08:00', 30, { subjectId: BIOLOGY });
        expect((await mia.board(BIOLOGY)).own?.minutes).toBe(30);
        await mia.call('updateMe', {
            subjectChanges: { removeIds: [BIOLOGY] },
        });
        expect(await biology()).toBe('400 unknown_subject');
    });
});

it('totals each university, less those who hide or go', async () => {
    const viewer = await api.student();
    const [ada, ben, cai] = [
        await universityStudent(api, 'monash'),
        await universityStudent(api, 'monash'),
        await universityStudent(api, 'deakin'),
    ];
    await Promise.all([
        ada.study('Tue 08:00', 40),
        ben.study('Tue 08:00', 30),
        cai.study('Tue 08:00', 60),
    ]);
    const totals = () => universityLines(viewer);
    expect(await totals()).toEqual([
        '1 Monash University 70/2',
        '2 Deakin University 60/1',
    ]);
    await ben.call('updateMe', { shareLeaderboards: false });
    await cai.call('deleteMe');
    expect(await totals()).toEqual(['1 Monash University 40/1']);
});

it('takes each of a blocked pair off the other’s boards', async () => {
    const [blocker, blocked, third] = await studentsWith(api, 90, 60, 30);
    await blocker.call('blockUser', { userId: blocked.id });
    for (const viewer of [blocker, blocked]) {
        const items = [{ userId: viewer.id, rank: 1 }, { userId: third.id }];
        expect(await viewer.division()).toMatchObject({ items });
        expect(await viewer.board()).toMatchObject({ items, participants: 2 });
    }
    await blocker.call('unblockUser', { userId: blocked.id });
    expect((await blocked.division()).rank).toBe(2);
});

it('moves this week’s hours, and no earlier week’s, to a corrected university', async () => {
    const [moving, staying, joined] = [
        await universityStudent(api, 'monash'),
        await universityStudent(api, 'monash'),
        await universityStudent(api, 'deakin'),
    ];
    await moving.study('Tue 08:00', 50);
    api.goTo('Wed+1 12:00');
    await moving.study('Tue+1 08:00', 60);
    await staying.study('Tue+1 08:00', 30);
    await joined.study('Tue+1 08:00', 20);
    await moving.call('updateMe', { universityId: joined.me.universityId });
    expect(await universityLines(moving)).toEqual([
        '1 Deakin University 80/2',
        '2 Monash University 30/1',
    ]);
    expect((await joined.board()).participants).toBe(2);
    expect((await staying.board()).participants).toBe(1);

    await Promise.all([
        staying.call('updateMe', { universityId: joined.me.universityId }),
        joined.call('updateMe', { universityId: staying.me.universityId }),
    ]);
    expect(await universityLines(moving)).toEqual([
        '1 Deakin University 90/2',
        '2 Monash University 20/1',
    ]);
    api.goTo('Sun 12:00');
    expect(await universityLines(moving)).toEqual(['1 Monash University 50/1']);
});
