import { expect, test } from 'vitest';

import type { Phone } from './support/phone';
import { setUpWorld } from './support/world';

const world = setUpWorld();

async function addTask(phone: Phone, title: string, subject?: string) {
    await phone.tap('Add task');
    await phone.type('Task', title);
    if (subject) await phone.tap(subject, 'radio');
    await phone.tap('Save');
}

async function drag(phone: Phone, title: string, byPoints: number) {
    const handle = phone.role('button', `Reorder ${title}`);
    await handle.hover();
    const { x, y } = (await handle.boundingBox())!;
    await phone.page.mouse.down();
    await phone.page.waitForTimeout(300);
    await phone.page.mouse.move(x + 20, y + 20 + byPoints, { steps: 20 });
    await phone.page.waitForTimeout(300);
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
    await phone.tap('Edit Essay');
    await phone.type('Task', 'Essay plan');
    await phone.tap('Save');
    await phone.tap('Done: Flashcards', 'checkbox');
    await drag(phone, 'Past paper', -150);
    await phone.context.setOffline(false);
    await expect
        .poll(
            async () =>
                (await student.call('GET', `/tasks?date=${world.date('Wed')}`))
                    .items
        )
        .toMatchObject([
            { title: 'Past paper' },
            { title: 'Essay plan' },
            { title: 'Flashcards', done: true },
        ]);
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
    const { items } = await student.call(
        'GET',
        `/tasks?date=${world.date('Wed')}`
    );
    await expect
        .poll(student.sessions)
        .toMatchObject([{ taskId: items[0].id, subjectName: 'Chemistry' }]);

    await world.goTo('Thu 08:00');
    await phone.tab('Plan');
    await phone.see('2 unfinished tasks from earlier');
    await phone.tap('Bring to today');
    await phone.see('0 of 2 done');
});
