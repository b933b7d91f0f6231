import { MINUTE_MS, SECOND_MS } from '@study-timer-friends/rules';
import { expect, test } from 'vitest';

import type { Phone } from '../support/phone';
import { setUpWorld } from '../support/world';

const world = setUpWorld();

async function startFor(nickname: string, choices: object) {
    const student = await world.student(nickname);
    await student.ask('PATCH /me', choices);
    const phone = await student.phone();
    await phone.tap('Start');
    await phone.role('button', 'Finish').waitFor();
    await phone.untilQuiet();
    const startedAt = Date.parse(
        (await student.ask('GET /timer')).timer.startedAt
    );
    /** Moves to that many minutes and seconds after Start. */
    const reach = (minutes: number, seconds = 2) =>
        world.setNow(startedAt + minutes * MINUTE_MS + seconds * SECOND_MS);
    return { student, phone, reach };
}

async function switchTo(phone: Phone, subject: string) {
    await phone.tap('Switch subject');
    await phone.tap(subject, 'radio');
    await phone.role('heading', subject).waitFor();
}

async function slip(phone: Phone) {
    await phone.tap('Finish');
    await phone.tap('Keep going');
    await phone.role('button', 'Finish').waitFor();
}

test('a switch between whole minutes still reaches the hour, its points and the goal', async () => {
    const { student, phone, reach } = await startFor('Switcher', {
        lengthMin: 60,
        dailyGoalMin: 60,
    });
    await reach(20, 30);
    await switchTo(phone, 'Physics');
    await reach(60);
    await phone.tap('Finish');
    for (const words of [
        '1 h',
        '+10 points',
        'Goal of 1 h reached',
        'Chemistry',
        'Physics',
    ])
        await phone.see(words);
    await expect.poll(student.points).toBe(10);
});

test('a switch and a slip, finished at zero, are the whole length, and a reload keeps the summary', async () => {
    const { phone, reach } = await startFor('Slipper', { lengthMin: 50 });
    await reach(20, 40);
    await switchTo(phone, 'Physics');
    await reach(31, 20);
    await slip(phone);
    await reach(50);
    await phone.tap('Finish');
    await phone.see('50 min');
    await phone.page.reload();
    await phone.see('50 min');

    await phone.tap('Done');
    await phone.tab('Progress');
    await phone.role('button', /^Physics 16:20–16:50 30 min/).waitFor();
    await phone.role('button', /^Chemistry 16:00–16:20 20 min/).waitFor();
});

test('a part under 5 minutes counts with its sitting', async () => {
    const { student, phone, reach } = await startFor('Brief', {});
    await reach(20);
    await switchTo(phone, 'Physics');
    await reach(24);
    await slip(phone);
    await reach(50);
    await phone.tap('Finish');
    await phone.see('+8 points');
    await expect.poll(student.points).toBe(8);
});

test('overtime carries on through a switch and a slip, with no Discard', async () => {
    const { phone, reach } = await startFor('Overtime', { lengthMin: 50 });
    await reach(58, 7);
    for (const split of [() => switchTo(phone, 'Physics'), () => slip(phone)]) {
        await split();
        expect(await phone.digits()).toMatch(/^\+08:[0-3]\d$/);
        expect(await phone.role('button', 'Discard').count()).toBe(0);
    }
});

test('a round leads to a break, which waits, offline', async () => {
    const { student, phone, reach } = await startFor('Rounds', {
        lengthMin: 25,
    });
    await phone.context.setOffline(true);
    expect(await phone.page.getByText(/round/i).count()).toBe(0);
    await reach(26);
    await phone.tap('Take a break');
    await phone.see('Round 1 done');
    expect(await phone.digits()).toMatch(/^0(5:00|4:5\d)$/);

    await reach(36, 20);
    await phone.see('Break’s over');
    expect(await phone.digits()).toBe('00:00');
    await phone.tap('Start round 2');
    await phone.see('Round 2');
    await expect
        .poll(() => phone.page.title())
        .toMatch(/^2[45]:\d\d left · Chemistry · Round 2$/);

    await world.pass(10);
    await phone.tap('Finish');
    await phone.see('36 min');
    await phone.see('2 rounds · 10 min of breaks');
    await phone.context.setOffline(false);
    await expect.poll(student.points).toBe(6);
    await phone.tap('Done');
    await phone.tab('Progress');
    await phone
        .role('button', /^Chemistry 16:00–16:46 10 min paused 36 min/)
        .waitFor();
});

test('a chosen length and break reach another device, which shows the timer and takes it over', async () => {
    const student = await world.student('Roaming');
    const [phone, laptop] = [await student.phone(), await student.phone()];
    await phone.tap('Physics', 'radio');
    await phone.tap('Length: Open');
    await phone.tap('50 min', 'radio');
    await phone.tap('Length: 50 min');
    await phone.tap(/^Break/);
    await phone.tap('15 min', 'radio');
    await laptop.role('button', 'Length: 50 min').waitFor();

    await phone.tap('Start');
    await laptop.see('Timing on another device');
    await world.pass(30);
    await laptop.see(/^19:5\d$/);
    await laptop.cutApi();
    await laptop.page.reload();
    await laptop.see(/^Last seen at 16:\d\d\./);
    await laptop.tap('Take over');
    await laptop.role('heading', 'Physics').waitFor();
    await world.pass(20);
    await laptop.tap('Take a break');
    expect(await laptop.digits()).toMatch(/^1(5:00|4:5\d)$/);
});

test('Finish on another device ends the timer, and shows its summary', async () => {
    const student = await world.student('Remote');
    const [phone, laptop] = [await student.phone(), await student.phone()];
    await phone.tap('Start');
    await laptop.see('Timing on another device');
    await world.pass(30);
    await laptop.tap('Finish');
    await laptop.see('+5 points');
    await phone.see('Finished on another device');
});

test('a saved session that a late Take over shortens says so, and can be kept', async () => {
    const student = await world.student('Kept');
    const [phone, laptop] = [await student.phone(), await student.phone()];
    await phone.tap('Start');
    await laptop.see('Timing on another device');
    await laptop.context.setOffline(true);
    await world.pass(10);
    await laptop.tap('Take over');
    await world.pass(10);
    await laptop.tap('Finish');
    await world.pass(100);
    await phone.tap('Finish');
    await phone.see('+20 points');

    await laptop.context.setOffline(false);
    await phone.see(
        /^Your 10 min of Chemistry ended then, and is saved\. 1 h 50 min timed here/
    );
    await phone.tap('I kept studying here');
    await phone.see('+20 points');
    await phone.notSee('Another device took over');
    await expect.poll(student.points).toBe(20);
});

test('asleep with the screen on, Finish first asks when the study stopped', async () => {
    const phone = await (await world.student('Asleep')).phone();
    await world.goTo('Wed 22:00');
    await phone.tap('Start');
    await world.goTo('Thu 07:00');
    await phone.see('Still studying?');
    expect(await phone.page.getByText(/60 points/).count()).toBe(0);

    await phone.tap('Finish');
    await phone.role('button', 'Just now').waitFor();
    await phone.type('Stopped at', '23:30');
    await phone.tap('Save');
    await phone.see('+15 points');
});

test('a clock that jumps an hour ahead online leaves the digits true', async () => {
    const { phone, reach } = await startFor('Jumped', {});
    await reach(20);
    await phone.context.clock.setSystemTime(
        world.server.now() + 60 * MINUTE_MS
    );
    await phone.tap('Pause');
    await phone.tap('Resume');
    await expect.poll(phone.digits).toMatch(/^20:/);
    const first = await phone.digits();
    await expect.poll(phone.digits).not.toBe(first);
});

test('a forgotten break comes out of the middle, and Sunday’s summary asks for a connection', async () => {
    const student = await world.student('Sunday');
    await world.goTo('Sun 17:00');
    const phone = await student.phone();
    await phone.context.setOffline(true);
    await world.timeSession(phone, 60);
    await phone.see(/^Its points need a connection before midnight/);

    await phone.tap(/^Correct this session/);
    await phone.tap('Take out a break');
    await phone.type('Break from', '17:20');
    await phone.type('Until', '17:45');
    await phone.tap('Save');
    await phone.see('35 min');
    await phone.context.setOffline(false);
    await phone.notSee(/^Its points need/);
    await expect.poll(student.sessions).toMatchObject([{ durationMin: 35 }]);
});
