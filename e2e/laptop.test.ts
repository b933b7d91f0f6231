import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { keyboardOf } from './support/keyboard';
import type { Phone } from './support/phone';
import { setUpWorld } from './support/world';

const LAPTOP = { viewport: { width: 1366, height: 768 } };

const world = setUpWorld();

const boxOf = async (laptop: Phone, ...control: Parameters<Phone['role']>) =>
    (await laptop.role(...control).boundingBox())!;

test('a day’s study, by keyboard alone', async () => {
    const student = await world.student('Typist');
    const laptop = await world.phone(LAPTOP);
    const keys = keyboardOf(laptop.page);
    const dialog = laptop.page.getByRole('dialog');

    await laptop.see('Study Timer Friends');
    await keys.tabTo('E-mail');
    await keys.type(`${student.email}\n`);
    await laptop.field('Sign-in code').waitFor();
    await keys.type(world.server.codeFor(student.email));
    await laptop.see('Space starts, pauses and resumes.');

    await keys.choose('Plan');
    for (const title of ['Read two chapters', 'Past paper']) {
        await keys.choose('Add task');
        await dialog.waitFor();
        await keys.type(title);
        await keys.choose('Physics', 'Space');
        await keys.choose('Save');
        await laptop.see(title);
    }
    await keys.choose('Reorder Past paper');
    await keys.press('ArrowUp');
    await expect
        .poll(
            async () =>
                (await student.ask(`GET /tasks?date=${world.date('Wed')}`))
                    .items
        )
        .toMatchObject([
            { title: 'Past paper' },
            { title: 'Read two chapters' },
        ]);
    expect(await keys.focused()).toBe('Reorder Past paper');

    await keys.choose('Focus');
    await keys.choose(/^Length/);
    await keys.choose(/^25 min/, 'Space');
    await keys.choose('Biology', 'Space');
    await keys.press('Space');
    await laptop.role('heading', 'Biology').waitFor();
    await world.pass(10);
    await keys.press('Space');
    await laptop.see('Paused');
    await world.pass(3);
    await keys.press('Space');
    await world.pass(15);
    await laptop.see('Overtime');
    await keys.press('Space');
    await laptop.see('Round 1 done');
    await keys.press('Space');
    await laptop.see('Round 2');
    await world.pass(11);

    await keys.press('Escape');
    await keys.choose('Plan');
    await keys.choose('Done: Past paper', 'Space');
    await laptop.see('1 of 2 done');
    await keys.choose('Show timer: Biology');
    await keys.choose('Finish');
    await laptop.see('36 min');
    await keys.tabTo('Note');
    await keys.type('Cells and more cells');
    await keys.press('Escape');
    await laptop.see('Session saved');
    await keys.press('Escape');
    await laptop.notSee('Session saved');

    await keys.choose('League');
    await laptop.see('6 points');
    await keys.choose('Progress');
    await keys.choose(/^\d+ \w+, 36 min/);
    await laptop.role('heading', 'Day').waitFor();
    await keys.press('Escape');
    await keys.choose('Settings');
    await keys.choose('Share weekly totals', 'Space');

    await expect
        .poll(() => student.ask('GET /me'))
        .toMatchObject({ shareTotals: false });
    const day = world.date('Wed');
    await expect
        .poll(
            async () =>
                (await student.ask(`GET /sessions?from=${day}&to=${day}`)).items
        )
        .toContainEqual(
            expect.objectContaining({ note: 'Cells and more cells' })
        );
});

test('Space follows a click, and never acts under a dialog, in a field or by being held', async () => {
    const laptop = await (await world.student('Clicker')).phone(LAPTOP);
    const keys = keyboardOf(laptop.page);
    const { keyboard } = laptop.page;

    await laptop.tap(/^Length/);
    await laptop.page.getByRole('dialog').waitFor();
    await keys.press('Space');
    await keys.press('Escape');
    await laptop.tap('Physics', 'radio');
    for (let held = 0; held < 4; held += 1) await keyboard.down('Space');
    await keyboard.up('Space');
    await laptop.role('heading', 'Physics').waitFor();
    await world.pass(7);

    await laptop.tap('Hide timer');
    await laptop.tab('Plan');
    await laptop.tap('Add task');
    await keys.type('One more go\n');
    await laptop.see('One more go');
    await laptop.role('button', 'Pause').waitFor();

    await laptop.tab('League');
    await keys.press('Space');
    await laptop.see('Paused · Physics');
    await laptop.see('Timer paused.');
    await keys.press('Space');
    await laptop.notSee('Paused · Physics');
});

test('Escape asks before it loses what was typed, and Tab carries on from the opener', async () => {
    const laptop = await (await world.student('Escaper')).phone(LAPTOP);
    const keys = keyboardOf(laptop.page);
    await keys.choose('Plan');
    await keys.choose('Add task');
    await laptop.field('Task').waitFor();
    await keys.type('Half a thought');
    await keys.press('Escape');
    await laptop.see('Press Escape again to discard your changes.');
    expect(await laptop.field('Task').inputValue()).toBe('Half a thought');
    await keys.press('Escape');
    await laptop.page.getByRole('dialog').waitFor({ state: 'detached' });
    await keys.press('Tab');
    expect(await keys.focused()).toBe('Add task');

    await keys.choose('Settings');
    await keys.choose(/Subjects/);
    await keys.choose(/^Biology/, 'Space');
    await keys.press('Escape');
    await keys.choose('Keep editing');
    await keys.choose('League');
    await laptop.role('button', 'Keep editing').waitFor();
});

test('a wide window has a rail on every screen, two columns and dialogs, and resizing loses nothing', async () => {
    const student = await world.student('Widescreen');
    await student.study('Tue 16:00', 60);
    const laptop = await student.phone(LAPTOP);

    await laptop.tab('Progress');
    await laptop.tap('Previous month');
    const month = laptop.page.url();
    const history = await boxOf(laptop, 'heading', 'History');
    const arrow = await boxOf(laptop, 'button', 'Next month');
    expect(history.x).toBeGreaterThan(arrow.x + arrow.width);
    await laptop.tap('Settings');
    await laptop.tab('League');
    await laptop.see('10 points');
    await laptop.tab('Progress');
    await expect.poll(() => laptop.page.url()).toBe(month);
    await laptop.page.goBack();
    await laptop.see('10 points');

    await laptop.tap('Settings');
    await laptop.tap(/Nickname/);
    await laptop.type('Nickname', 'Narrower');
    const cancel = await boxOf(laptop, 'button', 'Cancel');
    expect(cancel.y).toBeLessThan(600);
    await laptop.page.setViewportSize({ width: 683, height: 768 });
    await expect
        .poll(async () => (await boxOf(laptop, 'button', 'Cancel')).y)
        .toBeGreaterThan(680);
    expect(await laptop.field('Nickname').inputValue()).toBe('Narrower');
    await laptop.tap('Cancel');
    await laptop.back();
    expect((await boxOf(laptop, 'tab', 'Focus')).y).toBeGreaterThan(700);

    await laptop.tab('Focus');
    await laptop.tap(/^Length/);
    await laptop.type('Your own, in minutes', '40');
    await laptop.page.setViewportSize(LAPTOP.viewport);
    await laptop.see('Space starts, pauses and resumes.');
    expect(await laptop.field('Your own, in minutes').inputValue()).toBe('40');
});

test('a hidden timer runs on through a stray sentence, and through Space on a form’s choice', async () => {
    const laptop = await (await world.student('Rambler')).phone(LAPTOP);
    const keys = keyboardOf(laptop.page);
    await laptop.tap('Start');
    await keys.press('Escape');
    await laptop.tab('Plan');
    await laptop.tap('Add task');
    await laptop.field('Task').waitFor();
    await keys.type('Essay\nRead chapter');
    await laptop.see('Essay');
    await laptop.tab('Progress');
    await laptop.tap('Add past study');
    await keys.choose('Chemistry', 'Space');
    expect(await keys.focused()).toBe('Chemistry');

    await world.pass(20);
    await laptop.tap(/^Show timer/);
    await expect.poll(laptop.digits).toMatch(/^20:/);
});

test('Space is the timer’s after a clicked dialog has closed, and on the digits', async () => {
    const laptop = await (await world.student('Mouser')).phone(LAPTOP);
    const keys = keyboardOf(laptop.page);
    await laptop.tap(/^Length/);
    await laptop.field('Your own, in minutes').click();
    await keys.type('40\n');
    await laptop.role('button', 'Length: 40 min').waitFor();
    await keys.press('Space');
    await laptop.tap('Switch subject');
    await laptop.page.getByRole('dialog').waitFor();
    await keys.press('Escape');
    await laptop.page.getByRole('dialog').waitFor({ state: 'detached' });
    await keys.press('Space');
    await laptop.see('Paused');

    await keys.tabTo('Switch subject');
    await keys.press('Tab');
    await keys.press('Space');
    await laptop.notSee('Paused');
});

test('the rail asks before it loses past study, and Back returns to the tab before', async () => {
    const laptop = await (await world.student('Railer')).phone(LAPTOP);
    await laptop.tab('Progress');
    await laptop.tap('Add past study');
    await laptop.type('Minutes', '95');
    await laptop.tap('Physics', 'radio');
    await laptop.page.keyboard.press('Escape');
    await laptop.tap('Keep editing');
    expect(await laptop.field('Minutes').inputValue()).toBe('95');
    await laptop.tab('Plan');
    await laptop.tap('Discard changes');
    await laptop.see('Nothing planned yet');

    await laptop.tap('Settings');
    await laptop.tab('League');
    await laptop.see('No division yet');
    await expect.poll(() => laptop.page.url()).toMatch(/league$/);
    await laptop.page.goBack();
    await laptop.see('Nothing planned yet');
});

test('a task that the arrow keys move stays in view', async () => {
    const student = await world.student('Sorter');
    for (let index = 0; index < 20; index += 1) {
        const task = { title: `Task ${index}`, date: world.date('Wed') };
        await student.ask('POST /tasks', { ...task, id: randomUUID() });
    }
    const laptop = await student.phone(LAPTOP);
    await laptop.tab('Plan');
    const keys = keyboardOf(laptop.page);
    await keys.tabTo('Reorder Task 2');
    for (let moves = 0; moves < 12; moves += 1) await keys.press('ArrowDown');

    await expect
        .poll(
            async () =>
                (await student.ask(`GET /tasks?date=${world.date('Wed')}`))
                    .items[14].title
        )
        .toBe('Task 2');
    await expect
        .poll(async () => (await boxOf(laptop, 'button', 'Reorder Task 2')).y)
        .toBeLessThan(640);
});

test.each([
    ['Take out a break', 'Break from'],
    ['I stopped earlier', 'Stopped at'],
])(
    'in a short window, Escape’s question about “%s” is in sight',
    async (correction, field) => {
        const student = await world.student(field.replace(' ', ''));
        const laptop = await student.phone({
            viewport: { width: 683, height: 312 },
        });
        await world.timeSession(laptop, 60);
        await laptop.tap(/^Correct this session/);
        await laptop.tap(correction);
        await laptop.type(field, '16:10');
        await laptop.role('button', 'Cancel').scrollIntoViewIfNeeded();
        await laptop.page.keyboard.press('Escape');

        const { y, height } = (await laptop
            .text(/^Press Escape again/)
            .boundingBox())!;
        expect(y).toBeGreaterThan(0);
        expect(y + height).toBeLessThan(312);
    }
);

test('Space on a timer that was left for hours asks when study stopped, and claims no pause', async () => {
    const laptop = await (await world.student('Dozer')).phone(LAPTOP);
    await laptop.tap('Start');
    await laptop.tap('Hide timer');
    await world.pass(270);
    await laptop.page.keyboard.press('Space');
    await laptop.see('When did you stop?');
    expect(await laptop.page.getByText('Timer paused.').count()).toBe(0);
});
