import { SUBJECT_COLOURS } from '@study-timer-friends/rules';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import {
    BIOLOGY,
    CHEMISTRY,
    PHYSICS,
    setUpApi,
    type Student,
    universityStudent,
} from '../../../test/harness';

const api = setUpApi();
const JUNIOR_ENGLISH = 'ac-english';
const ENGLISH = 'hsc-english-advanced';

const names = (count: number, prefix = 'Unit') =>
    Array.from({ length: count }, (_, index) => `${prefix} ${index}`);
const change = (student: Student, subjectChanges: object) =>
    student.call('updateMe', { subjectChanges });
const paperIn = (subjectId: string) => ({
    id: randomUUID(),
    subjectId,
    name: 'Trial',
    date: '2030-08-01',
});
const historyOf = async (student: Student) =>
    (await student.call('listSessions')).items;

describe('moving to the matching course', () => {
    it('takes the user’s hours, tasks, exams, colour and place, and nobody else’s', async () => {
        const year10 = {
            yearGroup: 10,
            subjectIds: ['ac-science', JUNIOR_ENGLISH, 'ac-music'],
        };
        const [mia, zoe] = [
            await api.student(year10),
            await api.student(year10),
        ];
        const english = { subjectId: JUNIOR_ENGLISH };
        for (const one of [mia, zoe]) await one.study('Tue 16:00', 30, english);
        const task = { id: randomUUID(), title: 'Essay', date: '2030-01-01' };
        await mia.call('createTask', { ...task, ...english });
        await mia.call('createExam', paperIn(JUNIOR_ENGLISH));

        const moves = [{ fromId: JUNIOR_ENGLISH, toId: ENGLISH }];
        const me = await change(mia, { moves });
        expect(me.subjects[1]).toMatchObject({
            id: ENGLISH,
            colour: 1,
            curriculum: 'HSC',
        });
        expect(me.droppedSubjects).toEqual([]);
        expect(await change(mia, { moves })).toEqual(me);
        expect(await historyOf(mia)).toMatchObject([{ subjectId: ENGLISH }]);
        expect(await mia.call('listTasks', { date: task.date })).toMatchObject({
            items: [{ subjectId: ENGLISH }],
        });
        expect(await mia.call('listExams')).toMatchObject({
            items: [{ subjectId: ENGLISH }],
        });
        expect((await mia.board(ENGLISH)).own).toMatchObject({ minutes: 30 });
        expect((await zoe.board(JUNIOR_ENGLISH)).participants).toBe(1);
        expect((await mia.division()).points).toBe(5);
        expect(await historyOf(zoe)).toMatchObject([english]);
    });

    it('is not undone by the own record of a timer that was taken over', async () => {
        const mia = await api.student();
        const { id } = await mia.start({ startedAt: api.iso('Wed 11:00') });
        await mia.call('takeOverTimer', mia.timer());
        await change(mia, { moves: [{ fromId: CHEMISTRY, toId: BIOLOGY }] });
        await mia.study('Wed 11:00', 60, { id });
        expect((await mia.board(BIOLOGY)).own).toMatchObject({ minutes: 60 });
    });

    it('folds the user’s own Chemistry into the catalogue’s, and still takes a late session', async () => {
        const mia = await api.student({ units: ['Chemistry'] });
        const own = { subjectId: mia.me.subjects[2]!.id };
        await mia.study('Tue 16:00', 30, own);
        await mia.study('Tue 17:00', 30);
        const me = await change(mia, {
            moves: [{ fromId: own.subjectId, toId: CHEMISTRY }],
        });
        expect(me.subjects).toEqual(mia.me.subjects.slice(0, 2));
        expect((await mia.board()).own).toMatchObject({ minutes: 60 });
        await mia.study('Tue 18:00', 30, own);
        expect((await mia.division()).points).toBe(15);
    });

    it('is followed by a timer’s session, its mark and all else that comes late, through a second move', async () => {
        const mia = await api.student();
        const { id } = await mia.start({ startedAt: api.iso('Wed 11:00') });
        await change(mia, { moves: [{ fromId: CHEMISTRY, toId: ENGLISH }] });
        await change(mia, { moves: [{ fromId: ENGLISH, toId: BIOLOGY }] });
        const moved = { subjectId: BIOLOGY };

        expect(await mia.study('Wed 11:00', 60, { id })).toMatchObject({
            ...moved,
            subjectName: 'Biology',
        });
        await mia.call('savePracticePaper', {
            id,
            mark: { score: 7, outOf: 10 },
        });
        expect((await mia.call('listPracticePapers')).items).toMatchObject([
            moved,
        ]);
        expect((await mia.board(BIOLOGY)).own).toMatchObject({ minutes: 60 });
        // With a seat in the week, this one takes the usual path.
        expect(await mia.study('Wed 09:00', 30)).toMatchObject(moved);
        const late = { ...paperIn(CHEMISTRY), title: 'Essay' };
        for (const name of [
            'createExam',
            'createTask',
            'logPracticePaper',
        ] as const) {
            expect(await mia.call(name, late)).toMatchObject(moved);
        }
        expect(
            await mia.call('updateSession', { id, subjectId: CHEMISTRY })
        ).toMatchObject(moved);
        expect(await mia.start()).toMatchObject(moved);
        expect((await mia.call('getMe')).droppedSubjects).toEqual([]);
    });

    it('is not followed once the user has taken the old course again', async () => {
        const mia = await api.student();
        await change(mia, { moves: [{ fromId: CHEMISTRY, toId: BIOLOGY }] });
        await change(mia, { addIds: [CHEMISTRY] });
        expect(await mia.study('Tue 16:00', 30)).toMatchObject({
            subjectId: CHEMISTRY,
        });
        await change(mia, { removeIds: [CHEMISTRY] });
        expect(await mia.study('Tue 17:00', 30)).toMatchObject({
            subjectId: CHEMISTRY,
        });
    });

    it('takes the records of a subject dropped long ago, to one of the user’s own', async () => {
        const mia = await api.student({ units: ['Debating'] });
        const own = { subjectId: mia.me.subjects[2]!.id };
        await mia.study('Tue 16:00', 30);
        await mia.call('logPracticePaper', paperIn(CHEMISTRY));
        const { subjects, droppedSubjects } = await change(mia, {
            removeIds: [CHEMISTRY],
        });
        expect(droppedSubjects).toMatchObject([{ id: CHEMISTRY }]);
        expect(
            await change(mia, {
                moves: [{ fromId: CHEMISTRY, toId: own.subjectId }],
            })
        ).toMatchObject({ subjects, droppedSubjects: [] });
        expect(await historyOf(mia)).toMatchObject([own]);
        expect((await mia.call('listPracticePapers')).items).toMatchObject([
            own,
        ]);
    });

    it.each([
        [[{ fromId: CHEMISTRY, toId: 'nothing' }], 'unknown_subject'],
        [
            [
                { fromId: CHEMISTRY, toId: PHYSICS },
                { fromId: PHYSICS, toId: BIOLOGY },
            ],
            'invalid_input',
        ],
    ])('refuses %j', async (moves, code) => {
        const mia = await api.student();
        expect(
            await mia.outcome('updateMe', { subjectChanges: { moves } })
        ).toBe(`400 ${code}`);
        expect(await mia.call('getMe')).toEqual(mia.me);
    });
});

describe('renaming a unit', () => {
    it('keeps its id and hours, and joins the user’s classmates’ board', async () => {
        const mia = await universityStudent(api, 'monash', ['Calcluus', 'Law']);
        const zoe = await universityStudent(api, 'monash', ['Calculus']);
        for (const one of [mia, zoe]) await one.study('Tue 16:00', 30);
        const renames = [{ id: mia.subjectId, name: 'Calculus' }];
        const me = await change(mia, { renames });
        expect(me.subjects).toMatchObject([
            { id: mia.subjectId, name: 'Calculus', colour: 0 },
            { name: 'Law' },
        ]);
        expect(await change(mia, { renames })).toEqual(me);
        expect(await historyOf(mia)).toMatchObject([
            { subjectName: 'Calculus' },
        ]);
        expect((await zoe.board()).participants).toBe(2);
    });

    it('gathers the hours of a dropped unit of that name', async () => {
        const mia = await universityStudent(api, 'monash', ['Law', 'Lwa']);
        const { id } = mia.me.subjects[1]!;
        await mia.study('Tue 16:00', 30);
        await change(mia, { removeIds: [mia.subjectId] });
        await change(mia, { renames: [{ id, name: 'Law' }] });
        expect(await change(mia, { addNames: ['Art'] })).toMatchObject({
            subjects: [{ id, name: 'Law' }, { name: 'Art' }],
            droppedSubjects: [],
        });
        expect(await historyOf(mia)).toMatchObject([{ subjectId: id }]);
    });

    it('refuses a name that the user has, and a subject that is not their own', async () => {
        const mia = await api.student({ units: ['Latin', 'Chess'] });
        const other = await universityStudent(api, 'monash');
        const rename = (id: string) =>
            mia.outcome('updateMe', {
                subjectChanges: { renames: [{ id, name: 'latin' }] },
            });
        expect(await rename(mia.me.subjects[3]!.id)).toBe('400 invalid_input');
        expect(await rename(CHEMISTRY)).toBe('400 unknown_subject');
        expect(await rename(other.subjectId)).toBe('400 unknown_subject');
    });
});

describe('dropped subjects', () => {
    it('are listed only while used, and a session from offline brings one back', async () => {
        const mia = await api.student({ segment: 'friends', units: ['Art'] });
        const me = await mia.call('updateMe', { units: ['Music'] });
        expect(me.droppedSubjects).toEqual([]);
        await mia.study('Tue 16:00', 30);
        expect((await mia.call('getMe')).droppedSubjects).toMatchObject([
            { id: mia.subjectId, name: 'Art' },
        ]);
    });

    it('stay listed for an exam alone', async () => {
        const mia = await api.student();
        await mia.call('createExam', paperIn(PHYSICS));
        const me = await change(mia, { removeIds: [PHYSICS] });
        expect(me.droppedSubjects).toMatchObject([{ id: PHYSICS }]);
    });

    it('are forgotten oldest first, and never while used', async () => {
        const mia = await api.student({
            segment: 'friends',
            units: ['Used', 'Unused'],
        });
        await mia.study('Tue 16:00', 30);
        const rounds = [];
        for (const round of names(12, 'Round')) {
            rounds.push(
                await mia.call('updateMe', { units: names(30, `${round}:`) })
            );
        }
        expect(rounds.at(-1)!.droppedSubjects).toMatchObject([
            { name: 'Used' },
        ]);
        const post = (subjectId: string) =>
            mia.outcome(
                'postSession',
                mia.session('Tue 18:00', 30, { subjectId })
            );
        expect(await post(mia.me.subjects[1]!.id)).toBe('400 unknown_subject');
        expect(await post(rounds[1]!.subjects[0]!.id)).toBe('200');
    });

    it('keep their colour from a new one, until the palette runs out', async () => {
        const units = names(SUBJECT_COLOURS - 1);
        const mia = await api.student({ segment: 'friends', units });
        await mia.study('Tue 16:00', 30);
        const { subjects } = await change(mia, {
            removeIds: [mia.subjectId],
            addNames: ['Art', 'Music'],
        });
        expect(subjects.slice(-2)).toMatchObject([
            { colour: SUBJECT_COLOURS - 1 },
            { colour: 0 },
        ]);
    });
});

it('lets an unlisted institution compete, off the universities board', async () => {
    const mia = await universityStudent(api, 'monash');
    await mia.study('Tue 16:00', 30);
    const board = async () => (await mia.call('getUniversityBoard')).items;
    expect(
        await mia.call('updateMe', { universityName: 'Box Hill TAFE' })
    ).toMatchObject({
        universityId: null,
        universityName: 'Box Hill TAFE',
    });
    await mia.study('Tue 17:00', 30);
    expect(await board()).toEqual([]);
    expect(await mia.division()).toMatchObject({
        segment: 'university',
        points: 10,
    });
    expect((await mia.board()).own).toMatchObject({ minutes: 60 });

    const { universityId } = mia.me;
    expect(await mia.call('updateMe', { universityId })).toEqual(mia.me);
    expect(await board()).toMatchObject([{ universityId, minutes: 60 }]);
});
