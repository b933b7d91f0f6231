import type { Locator } from 'playwright-core';
import { expect, test } from 'vitest';

import { untilTapOver } from './support/deliberateTap';
import type { Phone } from './support/phone';
import { setUpWorld } from './support/world';

const world = setUpWorld();

/** Twice at one place, `across` the button's width, whatever is there by then. */
async function doubleTap(phone: Phone, name: string, across = 0.5) {
    const button = phone.role('button', name);
    const rest = () => untilTapOver(phone.page);
    await button.waitFor();
    await rest();
    const { x, y, width, height } = (await button.boundingBox())!;
    await phone.page.mouse.dblclick(x + width * across, y + height / 2, {
        delay: 40,
    });
    await rest();
}

const isChosen = (tab: Locator) => tab.getAttribute('aria-selected');

test('a second tap on the timer or its summary does nothing', async () => {
    const student = await world.student('Twice');
    const phone = await student.phone();
    await doubleTap(phone, 'Start');
    await doubleTap(phone, 'Discard', 0.8);
    await phone.role('button', 'Start').waitFor();
    expect(await phone.role('heading', 'Settings').count()).toBe(0);

    await phone.tap('Start');
    await world.pass(10);
    await doubleTap(phone, 'Pause');
    await phone.see('Paused');
    await doubleTap(phone, 'Finish');
    await phone.see('+1 point');
    await doubleTap(phone, 'Done');
    expect(await isChosen(phone.role('tab', 'Focus'))).toBe('true');

    await world.timeSession(phone, 10);
    await phone.tap(/^Correct this session/);
    await phone.tap('Delete session');
    await doubleTap(phone, 'Delete');
    expect(await phone.page.getByRole('timer').count()).toBe(0);
    await expect.poll(student.sessions).toHaveLength(1);
});

test('a second tap neither reopens a sheet, closes a new one, nor goes back twice', async () => {
    const phone = await (await world.student('Sheets')).phone();
    const sheets = phone.page.getByRole('dialog');
    await phone.tab('Plan');
    await doubleTap(phone, 'Add task');
    await phone.type('Task', 'Past paper');
    await doubleTap(phone, 'Save');
    await phone.see('Past paper');
    expect(await sheets.count()).toBe(0);

    await phone.tap('Settings');
    await phone.tap(/Privacy/);
    await doubleTap(phone, 'Go back');
    await phone.role('heading', 'Settings').waitFor();
});

test('quick taps that the user means all count, and so does the keyboard', async () => {
    const phone = await (await world.student('Quick')).phone();
    await phone.role('tab', 'Progress').click();
    await phone.role('button', 'Previous month').click({ clickCount: 3 });
    const earlier = new Date(`${world.date('Wed').slice(0, 7)}-15`);
    earlier.setMonth(earlier.getMonth() - 3);
    const month = earlier.toLocaleString('en-AU', { month: 'long' });
    await phone.role('heading', new RegExp(`^${month} `)).waitFor();

    await phone.role('tab', 'Focus').click();
    await phone.role('radio', 'Physics').click();
    await phone.role('button', 'Start').click();
    await phone.role('heading', 'Physics').waitFor();
    await phone.role('button', 'Pause').press('Enter');
    await phone.role('button', 'Resume').press('Enter');
    await phone.role('button', 'Pause').waitFor();
});
