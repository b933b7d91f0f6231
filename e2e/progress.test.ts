import {
    addDays,
    formatDate,
    instantAt,
    MINUTE_MS,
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

async function withOldStudy(nickname: string) {
    await world.setNow(instantAt('2027-11-17', '16:00', SYDNEY));
    const student = await world.student(nickname);
    const add = (date: string, minutes: number) => {
        const startedAt = instantAt(date, '09:00', SYDNEY);
        return student.call('POST', '/sessions', {
            id: randomUUID(),
            subjectId: 'hsc-physics',
            source: 'added',
            startedAt: toIso(startedAt),
            endedAt: toIso(startedAt + minutes * MINUTE_MS),
        });
    };
    // More than the first page of history, which then ends in October.
    for (let daysAgo = 0; daysAgo < 40; daysAgo += 1) {
        if (daysAgo !== 5)
            await add(
                addDays('2027-11-17', -daysAgo),
                daysAgo === 1 ? 240 : 70
            );
    }
    await add('2027-08-10', 60);
    const phone = await student.phone();
    await phone.tab('Progress');
    await phone.see('Studied on 27 of the last 28 days');
    return phone;
}

test('the calendar shows how much, and keeps its month', async () => {
    const phone = await withOldStudy('Steady');
    await phone.role('img', 'Week of 15 November: 6 h 20 min').waitFor();
    const dotOf = async (day: string) =>
        (await phone
            .role('button', day)
            .locator('div > div')
            .last()
            .boundingBox())!.width;
    expect(await dotOf('16 November, 4 h')).toBeGreaterThan(
        await dotOf('15 November, 1 h 10 min')
    );

    await phone.tap('Previous month');
    await phone.page.waitForURL(/progress\/2027-10$/);
    await phone.page.reload();
    await phone.tap('20 October, 1 h 10 min');
    await phone.page.goBack();
    await phone.tap('21 October, 1 h 10 min');
    await phone.page.reload();
    await phone.back();
    await phone.role('heading', 'October 2027').waitFor();
});

test('offline, a day in the history opens, and added study is checked later', async () => {
    const phone = await withOldStudy('Unsure');
    await phone.untilQuiet();
    await phone.context.setOffline(true);
    await phone.tap('Previous month');
    await phone.tap('25 October, not loaded');
    await phone.see('09:00–10:10');

    await phone.tap('Add past study');
    await phone.type('Date', '2027-08-10');
    await phone.type('Start time', '09:00');
    await phone.type('Minutes', '45');
    await phone.see('This day couldn’t be checked');
    await phone.tap('Add to history');
    await phone.see('Added. That day couldn’t be checked for overlaps yet.');
    await phone.context.setOffline(false);
    await phone.see(
        /^You added study on 10 August. This overlaps Physics, 09:00–10:00/
    );
});
