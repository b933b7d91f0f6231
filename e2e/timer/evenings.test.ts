import { HOUR_MS } from '@study-timer-friends/rules';
import { expect, test } from 'vitest';

import { setUpWorld } from '../support/world';

const world = setUpWorld();

test('a pause for dinner saves the first part, and Resume starts the second', async () => {
    const student = await world.student('Diner');
    const phone = await student.phone();
    await phone.tap('Physics', 'radio');
    await phone.tap('Start');
    await world.pass(140);
    await phone.tap('Pause');
    await phone.see('Paused');
    await world.pass(90);
    await phone.see('+23 points');
    await phone.tap('Resume');
    await phone.role('heading', 'Physics').waitFor();
    await phone.kill();
    await world.pass(135);
    await phone.open();
    await phone.tap('Finish');
    await phone.see('45 points this week');
    await expect.poll(student.sessions).toMatchObject([
        { durationMin: 135, source: 'timed' },
        { durationMin: 140, source: 'timed' },
    ]);
    expect(await student.points()).toBe(45);
});

test('a late Take over ends the other timer where this one began', async () => {
    const student = await world.student('Latecomer');
    const [phone, tablet] = [await student.phone(), await student.phone()];
    await tablet.context.setOffline(true);
    await phone.tap('Start');
    await world.pass(30);
    await tablet.tap('Physics', 'radio');
    await tablet.tap('Start');
    await world.pass(20);
    await tablet.context.setOffline(false);
    await tablet.tap('Take over');
    await phone.see(/^Your 30 min of Chemistry ended then, and is saved\./);
    await world.pass(10);
    await tablet.tap('Finish');
    await expect.poll(phone.today).toBe('Today: 1 h');
    expect(await student.sessions()).toMatchObject([
        { durationMin: 30 },
        { durationMin: 30 },
    ]);

    await phone.tap(/^Another device took over/);
    await phone.tap(/^Correct this session/);
    await phone.tap('Delete session');
    await phone.tap('Delete');
    await expect.poll(phone.today).toBe('Today: 30 min');
    await phone.notSee('Another device took over');
});

test('the clock is set back an hour offline, and no minute is lost', async () => {
    const phone = await (await world.student('Rewound')).phone();
    await phone.tap('Start');
    await phone.context.setOffline(true);
    await world.pass(50);
    await expect.poll(phone.digits).toMatch(/^50:/);
    await phone.context.clock.setSystemTime(world.server.now() - HOUR_MS);
    await phone.tap('Finish');
    await phone.see('50 min');
});

test('Add past study proposes a free slot, names a clash, and counts it once', async () => {
    const student = await world.student('Doubler');
    await student.study('Wed 08:00', 0);
    await world.goTo('Wed 16:43');
    await student.study('Wed 16:00', 30);
    const phone = await student.phone();
    await phone.tab('Progress');
    await phone.see('No points: under 5 min');
    await phone.tap('Add past study');
    await phone.type('Minutes', '60');
    expect(await phone.field('Start time').inputValue()).toBe('15:00');
    await phone.type('Start time', '15:43');
    await phone.see(/^This overlaps Chemistry, 16:00–16:30\. .* adds 30 min/);
    await phone.tap('Add to history');
    await phone.see('30 min overlaps another session, and counts once');
    await phone.role('button', /^\d+ \w+, 1 h$/).waitFor();
    await phone.tab('Focus');
    expect(await phone.today()).toBe('Today: 1 h');
});
