import { expect, test } from 'vitest';

import type { Phone } from './support/phone';
import { setUpWorld } from './support/world';

const world = setUpWorld();

async function openSession(phone: Phone) {
    await phone.tab('Progress');
    await phone.tap(/^Chemistry \d\d:\d\d–/);
}

/** Clears the first part of a date or time, as Backspace does. */
const halfType = (phone: Phone, label: string) =>
    phone.field(label).press('Backspace');

const canTap = (phone: Phone, name: string) =>
    phone.role('button', name).isEnabled();

test('a note that is too long outlasts Back and a kill, with its error', async () => {
    const student = await world.student('Wordy');
    await student.study('Wed 09:00', 45);
    const phone = await student.phone();
    const essay = 'Equilibrium. '.repeat(100);
    await openSession(phone);
    await phone.type('Note', essay);
    await phone.back();
    await phone.see(/^Your note isn’t saved yet/);

    await phone.kill();
    await phone.open();
    await openSession(phone);
    expect(await phone.field('Note').inputValue()).toBe(essay);
    await phone.see(/can have at most \d+ characters\.$/);
    expect(await canTap(phone, 'Done')).toBe(false);
    await phone.type('Note', 'Equilibrium');
    await phone.tap('Done');
    await expect
        .poll(student.sessions)
        .toMatchObject([{ note: 'Equilibrium' }]);
});

test('a note typed just before a kill is saved at the next launch', async () => {
    const student = await world.student('Cut off');
    const phone = await student.phone();
    await world.timeSession(phone, 30);
    await phone.type('Note', 'Redox');
    await phone.kill();
    await phone.open();
    await expect.poll(student.sessions).toMatchObject([{ note: 'Redox' }]);
});

test('past study with an impossible or half-typed start says why, and saves nothing', async () => {
    const student = await world.student('Typist');
    const phone = await student.phone();
    await phone.tab('Progress');
    await phone.tap('Add past study');
    await phone.type('Date', world.date('Fri'));
    await phone.type('Minutes', '30');
    await phone.see(/^That’s too late\. Choose .+ or earlier\.$/);
    expect(await phone.field('Date').inputValue()).toBe(world.date('Fri'));
    expect(await canTap(phone, 'Add to history')).toBe(false);

    await phone.type('Date', world.date('Mon'));
    await halfType(phone, 'Start time');
    await phone.type('Minutes', '40');
    await phone.see('That time is incomplete.');
    expect(await canTap(phone, 'Add to history')).toBe(false);

    await phone.type('Start time', '10:15');
    await phone.tap('Add to history');
    const startedAt = new Date(world.at('Mon 10:15')).toISOString();
    await expect.poll(student.sessions).toMatchObject([{ startedAt }]);
});

test('so do an exam date and an earlier end', async () => {
    const phone = await (await world.student('Examinee')).phone();
    await world.timeSession(phone, 30);
    await phone.tap(/^Correct this session/);
    await phone.tap('I stopped earlier');
    await halfType(phone, 'Stopped at');
    await phone.see('That time is incomplete.');
    expect(await canTap(phone, 'Save')).toBe(false);
    await phone.tap('Cancel');
    await phone.tap('Done');

    await phone.tap(/^Add your exam dates/);
    await phone.tap(/^Physics, Written exam/);
    await phone.type('Date', '2017-10-20');
    await phone.see(/^That’s too early\. Choose .+ or later\.$/);
    expect(await canTap(phone, 'Save')).toBe(false);
    await halfType(phone, 'Date');
    await phone.see('That date is incomplete, or doesn’t exist.');
    expect(await canTap(phone, 'Save')).toBe(false);
});
