import { addDays, formatDate, monthAround } from '@study-timer-friends/rules';
import { expect, test } from 'vitest';

import { at } from '../testing/clock';
import { CHEMISTRY, timedSession } from '../testing/students';
import { setUpWorld } from './support/world';

const world = setUpWorld();

/** Offline, with a first page of history that stops short of last month. */
async function offlineWithOlderStudy(nickname: string) {
    const student = await world.student(nickname);
    const firstOfMonth = monthAround(world.date('Wed')).from;
    const oldDate = addDays(firstOfMonth, -20);
    const add = (moment: string) =>
        student.ask('POST /sessions', {
            ...timedSession(CHEMISTRY, at(moment), 10),
            source: 'added',
        });
    await add(`${oldDate} 09:00`);
    for (let count = 10; count < 26; count += 1) {
        await add(`${world.date('Tue')} 09:${count}`);
        await add(`${world.date('Wed')} 09:${count}`);
    }
    const phone = await student.phone();
    await phone.tab('Progress');
    await phone.see('09:25–09:35');
    await phone.context.setOffline(true);
    return { phone, oldDate };
}

test('a month that has not loaded says so, before and after adding to it', async () => {
    const { phone, oldDate } = await offlineWithOlderStudy('Unopened');
    const day = formatDate(oldDate, 'D MMMM');
    await phone.tap('Previous month');
    await phone.see('This month hasn’t loaded');
    await phone.tab(formatDate(oldDate, 'MMMM'));
    await phone.see('You’re offline');
    expect(await phone.text('No study in this period').count()).toBe(0);

    await phone.tap(`${day}, not loaded`);
    await phone.tap('Add past study');
    await phone.type('Minutes', '20');
    await phone.tap('Add to history');
    await phone.see('This day hasn’t loaded');

    await phone.tap(/^Chemistry 17:40/);
    await phone.see('No points');
    expect(await phone.text(/points? that week/).count()).toBe(0);
    await phone.tap('Share sticker');
    await phone.see('You’re offline');
    expect(await phone.role('button', 'Download sticker').count()).toBe(0);

    await phone.context.setOffline(false);
    await phone.role('button', 'Download sticker').waitFor();
    await phone.back();
    await phone.back();
    await phone.see('09:00–09:10');
});

test('a week that begins offline is known to be empty', async () => {
    const { phone } = await offlineWithOlderStudy('Fresh week');
    await phone.tab('Focus');
    await world.goTo('Mon+1 07:00');
    await phone.see('0 points this week');
    await expect.poll(phone.today).toBe('Today: 0 min');
    expect(await phone.text('This week hasn’t loaded').count()).toBe(0);
});
