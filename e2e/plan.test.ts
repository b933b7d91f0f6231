import { MINUTE_MS } from '@study-timer-friends/rules';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import type { Student } from '../testing/students';
import type { Phone } from './support/phone';
import { setUpWorld } from './support/world';

const world = setUpWorld();

async function todaysTasks({ ask }: Student) {
    return (await ask(`GET /tasks?date=${world.date('Wed')}`)).items;
}

async function addTask(phone: Phone, title: string, subject?: string) {
    await phone.tap('Add task');
    await phone.type('Task', title);
    if (subject) await phone.tap(subject, 'radio');
    await phone.tap('Save');
}

/** Drags a task up past another, moving on as soon as the screen responds. */
async function dragAbove(
    phone: Phone,
    title: string,
    other: string,
    onPress?: () => Promise<void>
) {
    const handleOf = (task: string) => phone.role('button', `Reorder ${task}`);
    const boxOf = async (task: string) => (await handleOf(task).boundingBox())!;
    const rowColour = () =>
        handleOf(title).evaluate(
            (handle) => getComputedStyle(handle.parentElement!).backgroundColor
        );
    const [resting, { x, y }] = await Promise.all([rowColour(), boxOf(other)]);

    await handleOf(title).hover();
    await phone.page.mouse.down();
    await onPress?.();
    await expect.poll(rowColour).not.toBe(resting);
    await phone.page.mouse.move(x + 20, y, { steps: 20 });
    await expect.poll(async () => (await boxOf(other)).y).toBeGreaterThan(y);
    await phone.page.mouse.up();
}

test('tasks are added, edited, ticked, dragged and deleted offline, then sync', async () => {
    const student = await world.student('Planner');
    const phone = await student.phone();
    await phone.tab('Plan');
    await phone.see('Nothing planned yet');
    await phone.context.setOffline(true);
    for (const title of ['Essay', 'Flashcards', 'Mistake', 'Past paper'])
        await addTask(phone, title);
    await phone.tap('Edit Mistake');
    await phone.tap('Delete task');
    await phone.tap('Delete');
    await phone.tap('Edit Essay');
    await phone.type('Task', 'Essay plan');
    await phone.tap('Save');
    await phone.tap('Done: Flashcards', 'checkbox');
    await dragAbove(phone, 'Past paper', 'Essay plan');
    await phone.context.setOffline(false);
    await expect
        .poll(() => todaysTasks(student))
        .toMatchObject([
            { title: 'Past paper' },
            { title: 'Essay plan' },
            { title: 'Flashcards', done: true },
        ]);
});

test('a drag survives the end of an animation that began before it', async () => {
    const student = await world.student('Hasty');
    const phone = await student.phone();
    await phone.tab('Plan');
    for (const title of ['Essay', 'Flashcards', 'Mistake'])
        await addTask(phone, title);

    // However slow the machine, the sheet is still sliding when the drag begins.
    const { clock } = phone.context;
    await clock.pauseAt(world.server.now() + MINUTE_MS);
    await phone.tap('Edit Mistake');
    await phone.tap('Delete task');
    await phone.role('button', 'Delete').press('Enter');
    await dragAbove(phone, 'Flashcards', 'Essay', () =>
        clock.runFor(1000).then(() => clock.resume())
    );
    await expect
        .poll(() => todaysTasks(student))
        .toMatchObject([{ title: 'Flashcards' }, { title: 'Essay' }]);
});

test('a drag still works after a notice has moved the rows', async () => {
    const student = await world.student('Shifted');
    const phone = await student.phone();
    await phone.tab('Plan');
    await addTask(phone, 'Essay');
    const leftover = {
        id: randomUUID(),
        title: 'Old',
        date: world.date('Tue'),
    };
    await student.ask('POST /tasks', leftover);
    await phone.see('1 unfinished task from earlier');
    await addTask(phone, 'Flashcards');
    await dragAbove(phone, 'Flashcards', 'Essay');
    await expect
        .poll(() => todaysTasks(student))
        .toMatchObject([{ title: 'Flashcards' }, { title: 'Essay' }, leftover]);
});

test('Play links the session, asks for a missing subject, and leftovers carry over', async () => {
    const student = await world.student('Doer');
    const phone = await student.phone();
    await phone.tab('Plan');
    await addTask(phone, 'Titrations', 'Chemistry');
    await addTask(phone, 'Read ahead');
    await phone.tap('Start Read ahead');
    await phone.tap('Biology', 'radio');
    await phone.role('heading', 'Biology').waitFor();
    await phone.tap('Discard');
    await phone.tap('Start Titrations');
    await world.pass(20);
    await phone.tap('Finish');
    await phone.tap('Done');
    const items = await todaysTasks(student);
    await expect
        .poll(student.sessions)
        .toMatchObject([{ taskId: items[0].id, subjectName: 'Chemistry' }]);

    await world.goTo('Thu 08:00');
    await phone.tab('Plan');
    await phone.see('2 unfinished tasks from earlier');
    await phone.tap('Bring to today');
    await phone.see('0 of 2 done');
});

test('Delete task asks first, and leftovers can be dismissed', async () => {
    const student = await world.student('Tidy');
    const phone = await student.phone();
    await phone.tab('Plan');
    for (const title of ['Essay', 'Flashcards']) await addTask(phone, title);
    await phone.tap('Edit Essay');
    await phone.type('Task', 'Essay plan');
    await phone.tap('Delete task');
    await phone.tap('Keep');
    await phone.tap('Save');

    await world.goTo('Thu 08:00');
    await phone.see('Essay plan, Flashcards');
    await phone.tap('Dismiss: 2 unfinished tasks from earlier');
    await phone.tap('Delete');
    await phone.notSee('2 unfinished tasks from earlier');
    await expect.poll(() => todaysTasks(student)).toEqual([]);
});
