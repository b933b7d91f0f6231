import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';

import { tally, times } from '../../../test/client';
import { setUpApi, type Student } from '../../../test/harness';

const api = setUpApi();
const [YESTERDAY, TODAY] = ['2030-03-04', '2030-03-05'];

const draft = (title: string, date = TODAY) => ({
    id: randomUUID(),
    title,
    date,
});

async function titles(student: Student) {
    const { items } = await student.call('listTasks', { date: TODAY });
    return items.map(({ title }) => title).join('');
}

it('appends, edits and deletes, and a retry undoes nothing', async () => {
    const mia = await api.student();
    const [first, second] = [draft('a'), draft('b')];
    await mia.call('createTask', first);
    await mia.call('createTask', second);
    const changes = { title: 'A', done: true, subjectId: mia.subjectId };
    await mia.call('updateTask', { id: first.id, ...changes });
    expect(await mia.call('createTask', first)).toMatchObject(changes);
    expect(await titles(mia)).toBe('Ab');
    await mia.call('deleteTask', { id: second.id });
    await mia.call('deleteTask', { id: second.id });
    expect(await titles(mia)).toBe('A');
    expect(await mia.outcome('updateTask', second)).toBe('404 task_not_found');
});

it('reorders the ids it knows, and keeps the others after them', async () => {
    const mia = await api.student();
    await mia.call('reorderTasks', { date: TODAY, ids: [randomUUID()] });
    const tasks = [...'abcd'].map((title) => draft(title));
    for (const task of tasks) await mia.call('createTask', task);
    const ids = [tasks[2]!.id, randomUUID(), tasks[0]!.id, tasks[2]!.id];
    await mia.call('reorderTasks', { date: TODAY, ids });
    expect(await titles(mia)).toBe('cabd');
});

it('lists unfinished earlier tasks, and brings one to today', async () => {
    const mia = await api.student();
    const [open, done] = [draft('o', YESTERDAY), draft('d', YESTERDAY)];
    for (const task of [open, done, draft('t'), draft('f', '2030-03-06')]) {
        await mia.call('createTask', task);
    }
    await mia.call('updateTask', { id: done.id, done: true });
    expect(await titles(mia)).toBe('to');
    expect(
        await mia.call('updateTask', { id: open.id, date: TODAY })
    ).toMatchObject({ date: TODAY, order: 1 });
});

it('lists later days only when asked, soonest first', async () => {
    const mia = await api.student();
    const dates = { c: '2030-04-01', b: '2030-03-06', a: TODAY };
    for (const [title, date] of Object.entries(dates))
        await mia.call('createTask', draft(title, date));
    const { items } = await mia.call('listTasks', {
        date: TODAY,
        include: 'later',
    });
    expect(items.map(({ title }) => title)).toEqual(['a', 'b', 'c']);
    expect(await titles(mia)).toBe('a');
});

it('holds 200 tasks a day', async () => {
    const mia = await api.student();
    const addAtOnce = (count: number) =>
        times(count, () => mia.outcome('createTask', draft('x')));
    for (let round = 0; round < 3; round += 1) await addAtOnce(50);
    expect(tally(await addAtOnce(52))).toEqual({
        200: 50,
        '409 too_many_tasks': 2,
    });
    const { id } = await mia.call('createTask', draft('y', YESTERDAY));
    expect(await mia.outcome('updateTask', { id, date: TODAY })).toBe(
        '409 too_many_tasks'
    );
});

it('changes only the fields that are sent', async () => {
    const mia = await api.student();
    const { subjectId } = mia;
    const task = await mia.call('createTask', { ...draft('a'), subjectId });
    await mia.call('updateTask', { id: task.id, title: 'Newer' });
    expect(await mia.call('updateTask', { id: task.id, done: true })).toEqual({
        ...task,
        title: 'Newer',
        done: true,
    });
});
