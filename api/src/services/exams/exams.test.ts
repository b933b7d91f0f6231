import { addDays, LIMITS, paperLength } from '@study-timer-friends/rules';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';

import { setUpApi } from '../../../test/harness';

const api = setUpApi();

const ENGLISH = 'hsc-english-advanced';

const paper = (name: string, date: string, startTime?: string) => ({
    id: randomUUID(),
    subjectId: ENGLISH,
    name,
    date,
    startTime,
});

it('lists a subject’s real papers, and none for a subject with no row', async () => {
    const mia = await api.student({ units: ['Debating'] });
    expect((await mia.call('listPapers', { id: ENGLISH })).items).toEqual([
        { name: 'Paper 1', readingMin: 10, workingMin: 90 },
        { name: 'Paper 2', readingMin: 5, workingMin: 120 },
    ]);
    const own = mia.me.subjects.find((subject) => subject.own)!;
    expect((await mia.call('listPapers', { id: own.id })).items).toEqual([]);
});

it('keeps many papers for a subject, soonest first, however often one is posted', async () => {
    const mia = await api.student();
    const first = paper('Paper 1', '2026-10-13', '09:50');
    for (const one of [
        paper('Paper 2', '2026-10-14'),
        paper('Speech', '2026-10-13'),
        first,
        { ...first, name: 'Retry' },
    ]) {
        await mia.call('createExam', one);
    }
    expect((await mia.call('listExams')).items).toMatchObject([
        { ...first, readingMin: null, workingMin: null },
        { name: 'Speech', startTime: null },
        { name: 'Paper 2' },
    ]);
});

it('changes only what is sent, and deletes', async () => {
    const mia = await api.student();
    const { id } = await mia.call('createExam', {
        ...paper('Trial', '2026-08-03', '09:00'),
        workingMin: 90,
    });
    expect(await mia.call('updateExam', { id, startTime: null })).toMatchObject(
        {
            name: 'Trial',
            startTime: null,
            workingMin: 90,
        }
    );
    await mia.call('deleteExam', { id });
    await mia.call('deleteExam', { id });
    expect(await mia.outcome('updateExam', { id, name: 'Gone' })).toBe(
        '404 exam_not_found'
    );
});

it.each([
    [{ startTime: '24:00' }, 'invalid_input'],
    [{ date: '2026-02-30' }, 'invalid_input'],
    [{ workingMin: 0 }, 'invalid_input'],
    [{ name: ' ' }, 'invalid_input'],
    [{ subjectId: 'no' }, 'unknown_subject'],
])('refuses %j', async (change, code) => {
    const mia = await api.student();
    expect(
        await mia.outcome('createExam', {
            ...paper('Trial', '2026-08-03'),
            ...change,
        })
    ).toBe(`400 ${code}`);
});

it('stops at its limit', async () => {
    const mia = await api.student();
    for (let count = 0; count < LIMITS.examsPerUser; count += 1) {
        await mia.call('createExam', paper('Quiz', '2026-08-03'));
    }
    expect(await mia.outcome('createExam', paper('Quiz', '2026-08-03'))).toBe(
        '409 too_many_exams'
    );
});

it('keeps a mark through a retry, lets the user’s change or clear it, and deletes it with its session', async () => {
    const mia = await api.student();
    const { id } = await mia.study('Tue 16:00', 185);
    async function markAfter(body: object) {
        await mia.call('savePracticePaper', { id, ...body });
        return (await mia.call('listPracticePapers')).items.map(
            ({ mark }) => mark
        );
    }
    const mark = { score: 78.5, outOf: 100 };
    expect(await markAfter({})).toEqual([null]);
    expect(await markAfter({ mark })).toEqual([mark]);
    expect(await markAfter({})).toEqual([mark]);
    expect(
        await mia.outcome('savePracticePaper', {
            id,
            mark: { score: 101, outOf: 100 },
        })
    ).toBe('400 invalid_input');
    expect(await markAfter({ mark: null })).toEqual([null]);
    await mia.call('deleteSession', { id });
    expect((await mia.call('listPracticePapers')).items).toEqual([]);
    expect(await mia.outcome('savePracticePaper', { id })).toBe(
        '404 session_not_found'
    );
});

it('keeps a mark when the device that was taken over sends its own record', async () => {
    const mia = await api.student();
    const { id } = await mia.start({ startedAt: api.iso('Wed 09:00') });
    await mia.call('takeOverTimer', mia.timer());
    const mark = { score: 78, outOf: 100 };
    await mia.call('savePracticePaper', { id, mark });
    await mia.study('Wed 09:00', 185, { id });
    expect((await mia.call('listPracticePapers')).items).toMatchObject([
        { sessionId: id, mark },
    ]);
});

it('is a final unless told, and takes a result that can be changed or cleared', async () => {
    const mia = await api.student();
    expect(
        await mia.call('createExam', paper('Paper 1', '2026-10-13'))
    ).toMatchObject({ kind: 'final', sat: false, mark: null });
    const { id } = await mia.call('createExam', {
        ...paper('SAC 1', '2026-02-20'),
        kind: 'assessment',
    });
    const mark = { score: 42.5, outOf: 50 };
    await mia.call('updateExam', { id, mark, sat: true });
    expect(await mia.call('updateExam', { id, name: 'SAC 2' })).toMatchObject({
        kind: 'assessment',
        sat: true,
        mark,
    });
    expect(
        await mia.outcome('updateExam', { id, mark: { score: 51, outOf: 50 } })
    ).toBe('400 invalid_input');
    expect((await mia.call('listExams')).items[0]).toMatchObject({ mark });
    expect((await mia.call('updateExam', { id, mark: null })).mark).toBeNull();
});

it.each([
    ['createExam', 'deleteExam', 'listExams', 'exam_not_found'],
    ['createTask', 'deleteTask', 'listTasks', 'task_not_found'],
    [
        'logPracticePaper',
        'deletePracticePaper',
        'listPracticePapers',
        'paper_not_found',
    ],
] as const)(
    'a late %s revives nothing, even if the deletion overtook it',
    async (create, remove, list, code) => {
        const mia = await api.student();
        const date = '2026-08-03';
        const record = () => ({ ...paper('Trial', date), title: 'Essay' });
        const [retried, overtaken] = [record(), record()];
        await mia.call(create, retried);
        for (const late of [retried, overtaken]) {
            await mia.call(remove, { id: late.id });
            expect(await mia.outcome(create, late)).toBe(`404 ${code}`);
        }
        expect((await mia.call(list, { date })).items).toEqual([]);
    }
);

it('names a timed paper, and counts its whole sitting as the time taken', async () => {
    const mia = await api.student();
    const { id, sitting, localDate } = await mia.study('Tue 16:00', 50);
    await mia.study('Tue 18:00', 25, { sitting });
    await mia.call('savePracticePaper', { id, paper: 'Exam 1' });
    await mia.call('savePracticePaper', { id, name: '2023 VCAA' });
    expect((await mia.call('listPracticePapers')).items).toMatchObject([
        {
            id,
            sessionId: id,
            name: '2023 VCAA',
            paper: 'Exam 1',
            date: localDate,
            minutes: 75,
        },
    ]);
});

it('knows which paper a timer was when it saves that timer itself', async () => {
    const mia = await api.student();
    const length = { ...paperLength(15, 60), paper: 'Exam 1' };
    const progress = {
        length,
        carriedMs: 0,
        round: 1,
        breakMs: null,
        taskId: null,
        taskTitle: null,
    };
    await mia.start({ startedAt: api.iso('Wed 11:00'), progress });
    await mia.call('takeOverTimer', mia.timer());
    expect((await mia.call('listPracticePapers')).items).toMatchObject([
        { paper: 'Exam 1' },
    ]);
});

it('logs a paper that was not timed once, among the rest, and for no points', async () => {
    const mia = await api.student();
    const timed = await mia.study('Tue 16:00', 30);
    await mia.call('savePracticePaper', { id: timed.id });
    const logged = {
        id: randomUUID(),
        subjectId: ENGLISH,
        name: '2023 HSC',
        date: addDays(timed.localDate, 1),
        mark: { score: 31, outOf: 40 },
    };
    await mia.call('logPracticePaper', logged);
    await mia.call('updateLoggedPaper', {
        id: logged.id,
        paper: 'Paper 1',
        minutes: 100,
    });
    await mia.call('logPracticePaper', logged);
    expect((await mia.call('listPracticePapers')).items).toMatchObject([
        {
            ...logged,
            sessionId: null,
            paper: 'Paper 1',
            minutes: 100,
            startedAt: expect.stringContaining(logged.date),
        },
        { sessionId: timed.id, name: null, paper: null },
    ]);
    expect((await mia.division()).points).toBe(5);
    expect((await mia.call('listSessions')).items).toHaveLength(1);
});

it('takes a timed paper off the log for good, and keeps its session', async () => {
    const mia = await api.student();
    const { id } = await mia.study('Tue 16:00', 30);
    await mia.call('savePracticePaper', { id });
    await mia.call('deletePracticePaper', { id });
    await mia.call('savePracticePaper', { id });
    expect((await mia.call('listPracticePapers')).items).toEqual([]);
    expect((await mia.division()).points).toBe(5);
});
