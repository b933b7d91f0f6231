import { MINUTE_MS } from '@study-timer-friends/rules';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';

import { CHEMISTRY, type Student } from '../testing/students';
import type { Phone, PhoneOptions } from './support/phone';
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
    await phone.role('button', 'Edit Titrations').waitFor();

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

test('a task waits for its own day, beside that week’s assessments', async () => {
    const student = await world.student('Ahead');
    for (const [name, day] of [
        ['Prac report', 'Fri'],
        ['Far off', 'Fri+1'],
    ] as const) {
        await student.ask('POST /exams', {
            id: randomUUID(),
            subjectId: CHEMISTRY,
            kind: 'assessment',
            name,
            date: world.date(day),
        });
    }
    const phone = await student.phone();
    await phone.tab('Plan');
    await phone.role('button', /Prac report/).waitFor();
    expect(await phone.role('button', /Far off/).count()).toBe(0);
    await phone.tap('Add task');
    await phone.type('Task', 'Homework');
    await phone.type('Day', world.date('Tue'));
    await phone.tap('Save');
    await phone.see('Choose today or a later day.');
    await phone.type('Day', world.date('Thu'));
    await phone.tap('Save');
    await phone.role('heading', 'Tomorrow').waitFor();
    await phone.untilQuiet();
    await phone.page.reload();
    await phone.role('heading', 'Tomorrow').waitFor();
    await phone.see('No tasks for today.');

    await world.goTo('Thu 08:00');
    await phone.role('button', 'Reorder Homework').waitFor();
    expect(await phone.text(/unfinished/).count()).toBe(0);
});

async function withLongPlan(nickname: string, options?: PhoneOptions) {
    const student = await world.student(nickname);
    const titles = Array.from({ length: 24 }, (_, index) => `Task ${index}`);
    const post = (title: string, day: string) =>
        student.ask('POST /tasks', {
            id: randomUUID(),
            title,
            date: world.date(day),
        });
    for (const title of titles) await post(title, 'Wed');
    await post('Old', 'Tue');
    const phone = await student.phone(options);
    await phone.tab('Plan');
    await phone.see('1 unfinished task from earlier');
    await phone.untilQuiet();
    const savedTitles = async () =>
        (await todaysTasks(student)).map(
            ({ title }: { title: string }) => title
        );
    return { phone, titles, savedTitles };
}

/** Whether a finger would land on the task, with nothing over it. */
const isInView = (phone: Phone, title: string) =>
    phone.role('button', `Edit ${title}`).evaluate((row) => {
        const { x, y, width, height } = row.getBoundingClientRect();
        return row.contains(
            document.elementFromPoint(x + width / 2, y + height / 2)
        );
    });

test('a task that is added to a long plan is shown', async () => {
    const { phone } = await withLongPlan('Busy');
    await addTask(phone, 'Newest');
    await expect.poll(() => isInView(phone, 'Newest')).toBe(true);
});

test('on its side, the notice scrolls away with the tasks', async () => {
    const { phone } = await withLongPlan('Sideways', {
        viewport: { width: 844, height: 390 },
    });
    await phone.text('1 unfinished task from earlier').hover();
    await phone.page.mouse.wheel(0, 180);
    await expect.poll(() => isInView(phone, 'Task 1')).toBe(true);
});

test.each([0, 30, 60])(
    'after a tap of %i ms on a handle, a swipe moves no task',
    async (heldMs) => {
        const { phone, titles, savedTitles } = await withLongPlan(
            `Brief${heldMs}`,
            { hasTouch: true }
        );
        const screen = await phone.context.newCDPSession(phone.page);
        const touch = (
            type: 'touchStart' | 'touchMove' | 'touchEnd',
            ...touchPoints: { x: number; y: number }[]
        ) => screen.send('Input.dispatchTouchEvent', { type, touchPoints });
        const { x, y } = (await phone
            .role('button', 'Reorder Task 3')
            .boundingBox())!;
        await Promise.all([
            touch('touchStart', { x: x + 20, y: y + 20 }),
            sleep(heldMs).then(() => touch('touchEnd')),
        ]);
        await sleep(300);

        await touch('touchStart', { x: 150, y: y + 20 });
        for (let moved = 10; moved <= 200; moved += 10)
            await touch('touchMove', { x: 150, y: y + 20 - moved });
        await touch('touchEnd');
        await expect
            .poll(
                async () =>
                    (await phone
                        .role('button', 'Reorder Task 5')
                        .boundingBox())!.y
            )
            .toBeLessThan(y);
        await phone.untilQuiet();
        expect(await savedTitles()).toEqual([...titles, 'Old']);
    }
);

test('a scrolled plan can be dragged twice', async () => {
    const { phone, savedTitles } = await withLongPlan('Twice');
    await phone
        .role('button', 'Edit Task 12')
        .evaluate((row) => row.scrollIntoView({ block: 'center' }));
    await dragAbove(phone, 'Task 12', 'Task 11');
    await expect
        .poll(async () => (await savedTitles()).slice(10, 14))
        .toEqual(['Task 10', 'Task 12', 'Task 11', 'Task 13']);
    await dragAbove(phone, 'Task 13', 'Task 11');
    await expect
        .poll(async () => (await savedTitles()).slice(10, 14))
        .toEqual(['Task 10', 'Task 12', 'Task 13', 'Task 11']);
});
