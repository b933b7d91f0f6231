import { expect, test } from 'vitest';

import { setUpWorld } from '../support/world';

const world = setUpWorld();

test('25 minutes reads right after a reload, runs into overtime, and saves its true length', async () => {
    const student = await world.student('Pomodoro');
    const phone = await student.phone();
    await phone.tap('Length: Open');
    await phone.tap('25 min', 'radio');
    await phone.tap('Start');
    await world.pass(12.5);
    await phone.page.reload();
    expect(await phone.digits()).toMatch(/^12:[0-2]\d$/);
    await world.pass(15.5);
    await phone.see('Overtime');
    expect(await phone.digits()).toMatch(/^\+03:\d\d$/);
    await phone.tap('Finish');
    await phone.see('+4 points');
    await expect.poll(student.sessions).toMatchObject([{ durationMin: 28 }]);

    await world.pass(6);
    await phone.tap('Start again');
    expect(await phone.digits()).toMatch(/^(25:00|24:\d\d)$/);
    await phone.tap('Discard');
    await phone.tap('Length: 25 min');
    await phone.type('Your own, in minutes', '0');
    await phone.tap('Save');
    await phone.see('Enter whole minutes, from 1 to 300.');
    await phone.type('Your own, in minutes', ' 40 mins');
    await phone.tap('Save');
    await phone.role('button', 'Length: 40 min').waitFor();
});

test('switching subject after 10 of 15 minutes gives 10 and 5', async () => {
    const student = await world.student('Switcher');
    const phone = await student.phone();
    await phone.tap('Start');
    await world.pass(10);
    await phone.tap('Switch subject');
    await phone.tap('Physics', 'radio');
    await phone.role('heading', 'Physics').waitFor();
    await world.pass(5);
    await phone.see('Today 15 min');
    await phone.tap('Finish');
    await expect.poll(student.sessions).toMatchObject([
        { subjectName: 'Physics', durationMin: 5 },
        { subjectName: 'Chemistry', durationMin: 10 },
    ]);
    const [second, first] = await student.sessions();
    expect(second.startedAt).toBe(first.endedAt);
});

test('a mate’s start shows on the user’s timer within 5 s, and a cheer sent to an offline device stays', async () => {
    const [student, mate] = [
        await world.student('Beside'),
        await world.student('Deskmate'),
    ];
    const squad = await student.ask('POST /squads', { name: 'Library' });
    await mate.ask('POST /squads/join', { inviteCode: squad.inviteCode });
    const [phone, matePhone] = [await student.phone(), await mate.phone()];
    await phone.tap('Start');
    await matePhone.see('Beside is studying now');
    await matePhone.tap('Start');
    await phone.text('Deskmate is studying now').waitFor({ timeout: 5000 });

    await phone.context.setOffline(true);
    await phone.notSee('Deskmate is studying now');
    await mate.ask('POST /cheers', { squadId: squad.id, toUserId: student.id });
    await phone.context.setOffline(false);
    await phone.see('Cheered on by Deskmate');
    await phone.see('Deskmate is studying now');
    await mate.ask('PATCH /me', { sharePresence: false });
    await phone.notSee('Deskmate is studying now');
});

test('Focus counts the running timer toward the user’s goal, and keeps last night until 4 am', async () => {
    const student = await world.student('Owl');
    const phone = await student.phone();
    await phone.tap('Set a daily goal');
    await phone.tap('4 h', 'radio');
    await world.goTo('Wed 20:00');
    await phone.tap('Start');
    await world.pass(90);
    await phone.tap('Hide timer');
    await phone.see('2 h 30 min to your goal');
    expect(await phone.role('radio', 'Physics').count()).toBe(0);
    await phone.tap(/^Show timer/);
    await world.pass(160);
    await phone.tap('Pause');
    await phone.tap('Just now');
    await phone.see(/^Break 00:\d\d\sSaved at 00:40 unless you resume$/);
    await phone.tap('Finish');
    await phone.see('Goal of 4 h reached');
    await phone.tap('Done');
    await phone.see('Last night 4 h 10 min');
    await world.goTo('Thu 04:00');
    await phone.notSee(/^Last night/);
});

test('seven long subjects and Start are all in sight, with no scrolling', async () => {
    const subjectIds = [
        'hsc-english-advanced',
        'hsc-english-extension-1',
        'hsc-mathematics-advanced',
        'hsc-mathematics-extension-1',
        'hsc-earth-and-environmental-science',
        'hsc-health-and-movement-science',
        'hsc-modern-history',
    ];
    const student = await world.student('Sevens', { subjectIds });
    const phone = await student.phone();
    await phone.see('0 points this week');
    const start = (await phone.role('button', 'Start').boundingBox())!;
    const week = (await phone.text('0 points this week').boundingBox())!;
    const chips = await phone.page.getByRole('radio').all();
    expect(chips).toHaveLength(7);
    for (const chip of chips) {
        const { y, height } = (await chip.boundingBox())!;
        expect(y).toBeGreaterThan(week.y + week.height);
        expect(y + height).toBeLessThan(start.y);
    }
    await phone.tap('Modern History', 'radio');
    expect(await phone.role('button', 'Start').innerText()).toContain(
        'Modern History'
    );
});
