import { expect, test } from 'vitest';

import { setUpWorld } from '../support/world';

const world = setUpWorld();

test('a 30-minute session is in history, and points rise by 5', async () => {
    const student = await world.student('Thirty');
    const phone = await student.phone();
    await phone.tap('Physics', 'radio');
    await world.timeSession(phone, 30);
    await phone.see('+5 points');
    await phone.type('Note', '<b>Optics</b> & waves');
    await phone.tap('Done');
    expect(await phone.today()).toBe('Today: 30 min');
    await phone.tab('Progress');
    await phone
        .role('button', /^Physics 16:00–16:30 <b>Optics<\/b> & waves 30 min/)
        .waitFor();
    await phone.tab('League');
    await phone.see('5 points');
    expect(await student.points()).toBe(5);
    await expect
        .poll(student.sessions)
        .toMatchObject([{ note: '<b>Optics</b> & waves' }]);
});

test('killed at 16:10 and reopened at 16:30, it reads 30:00', async () => {
    const phone = await (await world.student('Killed')).phone();
    await phone.tap('Start');
    await world.pass(10);
    await phone.kill();
    await world.pass(20);
    await phone.open();
    expect(await phone.digits()).toMatch(/^30:[0-2]\d$/);
    await expect.poll(() => phone.page.title()).toMatch(/30:\d\d.*Chemistry/);
    await phone.tap('Finish');
    await expect.poll(() => phone.page.title()).toBe('Study Timer Friends');
});

test('reopened after 6 hours, the user gives the end and it is added', async () => {
    const student = await world.student('Forgetful');
    const phone = await student.phone();
    await phone.tap('Start');
    await phone.kill();
    await world.pass(361);
    await phone.open();
    await phone.type('Stopped at', '23:30');
    await phone.see(/^Choose a time between 16:00 and 22:01/);
    await phone.type('Stopped at', '17:00');
    await phone.tap('Save');
    await phone.see('Added');
    await phone.see('No points');
    await expect
        .poll(student.sessions)
        .toMatchObject([{ durationMin: 60, source: 'added' }]);
    expect(await student.points()).toBe(0);
});

test('left in the foreground, it warns at 3 hours and counts 360 minutes', async () => {
    const student = await world.student('Marathon');
    const phone = await student.phone();
    await phone.tap('Start');
    await world.pass(180);
    await phone.see(/^Over 3 hours of focus/);
    await world.pass(200);
    await phone.see('Still studying?');
    await phone.tap('Finish');
    await phone.tap('Just now');
    await phone.see('+60 points');
    await phone.see('You reached Silver');
    await phone.see('At most 6 hours count in one go.');
    await expect.poll(student.points).toBe(60);
});

test('Discard lasts a minute, a pause freezes, and a double tap acts once', async () => {
    const student = await world.student('Fidget');
    const phone = await student.phone();
    await phone.role('button', 'Start').dblclick();
    await phone.tap('Discard');
    await phone.tap('Start');
    await world.pass(2);
    await phone.notSee('Discard');
    await phone.role('button', 'Pause').dblclick();
    await phone.see('Paused');
    const frozen = await phone.digits();
    await world.pass(20);
    await phone.page.reload();
    expect(await phone.digits()).toBe(frozen);
    await phone.tap('Resume');
    await phone.tap('Finish');
    await phone.see(/count for points from 5 minutes/);
    await expect
        .poll(student.sessions)
        .toMatchObject([{ durationMin: 2, counted: false }]);
});

test('three ten-minute summaries show +1, +2, +2', async () => {
    const student = await world.student('Tens');
    const phone = await student.phone();
    for (const earned of ['+1 point', '+2 points', '+2 points']) {
        await world.timeSession(phone, 10);
        await phone.see(earned);
        await phone.tap('Done');
    }
    await expect.poll(student.points).toBe(5);
});

test('the user corrects the end and the subject, then deletes it', async () => {
    const student = await world.student('Careful');
    const phone = await student.phone();
    await world.timeSession(phone, 180);
    await phone.tap(/^Correct this session/);
    await phone.tap('I stopped earlier');
    await phone.type('Stopped at', '16:42');
    await phone.tap('Save');
    await phone.see('+7 points');
    await phone.tap('Change subject');
    await phone.tap('Biology', 'radio');
    await expect
        .poll(student.sessions)
        .toMatchObject([
            { durationMin: 42, source: 'timed', subjectName: 'Biology' },
        ]);
    await phone.tap('Delete session');
    await phone.tap('Delete');
    await phone.see('0 points this week');
    await expect.poll(student.sessions).toEqual([]);
});

test('Take over saves the other device’s session and tells it at once', async () => {
    const student = await world.student('Roamer');
    const [phone, tablet] = [await student.phone(), await student.phone()];
    await phone.tap('Start');
    await tablet.see('Timing on another device');
    await world.pass(24);
    await tablet.tap('Take over');
    await phone.see('Another device took over');
    await expect.poll(phone.today).toBe('Today: 24 min');
    await expect.poll(() => phone.page.title()).toBe('Study Timer Friends');
    await tablet.tap('Switch subject');
    await tablet.tap('Physics', 'radio');
    await world.pass(12);
    await tablet.tap('Finish');
    await expect.poll(phone.today).toBe('Today: 36 min');
    expect(await student.sessions()).toMatchObject([
        { subjectName: 'Physics' },
        { subjectName: 'Chemistry' },
    ]);
});

test('two browser tabs share one timer and lose nothing', async () => {
    const student = await world.student('Tabbed');
    const phone = await student.phone();
    const firstTab = phone.page;
    await phone.open();
    await phone.tap('Start');
    await firstTab.getByRole('timer').waitFor();
    await world.pass(30);
    await phone.tap('Finish');
    await firstTab.getByLabel('Today: 30 min').waitFor();
    await expect.poll(student.sessions).toHaveLength(1);
});

test('a tick changes only the digits, and touches neither storage nor the network', async () => {
    const phone = await (await world.student('Still')).phone();
    await phone.tap('Start');
    await expect.poll(phone.digits).toMatch(/^00:0[3-9]/);
    await phone.untilQuiet();
    const requests: string[] = [];
    phone.page.on('request', (request) => requests.push(request.url()));
    const touched = await phone.page.evaluate(async () => {
        const seen = new Set<string>();
        Storage.prototype.setItem = (key) => void seen.add(`storage ${key}`);
        new MutationObserver((changes) => {
            for (const { target } of changes) {
                const element =
                    target instanceof Element ? target : target.parentElement;
                seen.add(element?.getAttribute('role') ?? 'other element');
            }
        }).observe(document.body, {
            subtree: true,
            childList: true,
            characterData: true,
            attributes: true,
        });
        const digits = document.querySelector('[role=timer]')!;
        for (const shown = new Set(); shown.size < 4;) {
            shown.add(digits.textContent);
            await new Promise(requestAnimationFrame);
        }
        return [...seen];
    });
    expect(touched).toEqual(['timer']);
    expect(requests).toEqual([]);
});
