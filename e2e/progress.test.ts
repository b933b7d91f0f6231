import {
    addDays,
    formatDate,
    instantAt,
    toIso,
} from '@study-timer-friends/rules';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { SYDNEY } from '../testing/clock';
import { setUpWorld } from './support/world';

const world = setUpWorld();

test('added study has its badge in the calendar, and points stay', async () => {
    const student = await world.student('Adder');
    await student.study('Wed 07:00', 30);
    const phone = await student.phone();
    await phone.tab('Progress');
    await phone.tap('Add past study');
    await phone.type('Start time', '15:30');
    for (const [typed, cause] of [
        ['1.5', /whole minutes/],
        ['601', /1 to 600/],
        ['60', /future/],
    ] as const) {
        await phone.type('Minutes', typed);
        await phone.tap('Add to history');
        await phone.see(cause);
    }
    await phone.type('Start time', '10:00');
    await phone.tap('Add to history');
    await phone.tap(`${formatDate(world.date('Wed'), 'D MMMM')}, 1 h 30 min`);
    await phone.role('button', /^Chemistry 10:00–11:00 Added 1 h/).waitFor();
    await phone.back();
    await phone.tab('League');
    await phone.see('5 points');
    expect(await student.sessions()).toHaveLength(2);
    expect(await student.points()).toBe(5);
});

test('a session from an earlier week opens offline, from the history that lists it', async () => {
    const student = await world.student('Lookback');
    await student.study('Wed 09:00', 30);
    await world.goTo('Wed+1 16:00');
    const phone = await student.phone();
    await phone.tab('Progress');
    await phone.see('09:00–09:30');
    await phone.context.setOffline(true);
    await phone.tap(/^Chemistry 09:00/);
    await phone.see('+5 points');
    await phone.see('Offline. Showing what this device has.');
    expect(await phone.text('This session was deleted').count()).toBe(0);
});

test('history pages back to the user’s first session', async () => {
    const student = await world.student('Veteran');
    for (let daysAgo = 1; daysAgo <= 70; daysAgo += 1) {
        const startedAt = instantAt(
            addDays(world.date('Wed'), -daysAgo),
            '09:00',
            SYDNEY
        );
        await student.call('POST', '/sessions', {
            id: randomUUID(),
            subjectId: 'hsc-physics',
            source: 'added',
            startedAt: toIso(startedAt),
            endedAt: toIso(startedAt + 600_000),
            note: `Day ${daysAgo}`,
        });
    }
    const phone = await student.phone();
    await phone.tab('Progress');
    await phone.page.mouse.move(200, 400);
    await expect
        .poll(async () => {
            await phone.page.mouse.wheel(0, 2000);
            return phone.text('Day 70').count();
        })
        .toBe(1);
});

test('in October, 15:00 on 28 September is shown at 15:00', async () => {
    await world.setNow(instantAt('2027-10-12', '16:00', SYDNEY));
    const student = await world.student('Spring');
    const phone = await student.phone();
    await phone.tab('Progress');
    await phone.see('Start your first session');
    await phone.tap('Add past study');
    await phone.type('Date', '2027-09-28');
    await phone.type('Start time', '15:00');
    await phone.type('Minutes', ' 45 min');
    await phone.tap('Add to history');
    await phone.tap('Previous month');
    await phone.tap('28 September, 45 min');
    await phone.see('15:00–15:45');
    await expect
        .poll(student.sessions)
        .toMatchObject([{ startedAt: '2027-09-28T05:00:00.000Z' }]);
});
