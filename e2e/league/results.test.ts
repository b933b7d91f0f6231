import { expect, test } from 'vitest';

import { setUpWorld } from '../support/world';

const world = setUpWorld();

/** League asks again every 20 seconds. */
const SLOWLY = { timeout: 45_000 };

test('a timer over midnight is counted before anyone is told who won, and each is told once', async () => {
    const [owl, leader] = [
        await world.student('Owl'),
        await world.student('Leader'),
    ];
    await owl.study('Tue 09:00', 180);
    await leader.study('Tue 09:00', 300);
    await world.goTo('Sun 22:00');
    const [timing, waiting] = [await owl.phone(), await leader.phone()];
    await timing.tap('Start');
    await timing.tap('Hide timer');
    await timing.tab('League');
    await waiting.tab('League');
    await waiting.tap(/^Past weeks/);
    await waiting.see('No finished weeks yet');

    await world.goTo('Mon+1 00:01');
    await timing.see(/^Last week: Silver · 2nd of 2 so far/);
    await timing.see('Final on Monday at 12:00');
    await world.goTo('Mon+1 00:41');
    await timing.tap(/^Show timer/);
    await timing.tap('Finish');
    await timing.tap('Done');
    await timing.tab('League');
    await timing.see(/^Last week: Silver · 1st of 2 so far/);
    await waiting.text(/^Silver · 2nd of 2 so far/).waitFor(SLOWLY);
    await waiting.back();
    expect(await waiting.text(/^You (won|finished)/).count()).toBe(0);

    await world.goTo('Mon+1 12:00');
    await timing.text('You won in Silver').waitFor(SLOWLY);
    await timing.see(/^1st of 2 · 56 points/);
    await waiting.text('You finished in Silver').waitFor(SLOWLY);
    await timing.tap('On to this week');
    await expect
        .poll(() => owl.ask('GET /league/last-week'))
        .toMatchObject({ result: { seen: true } });

    const laptop = await owl.phone();
    await laptop.tab('League');
    await laptop.see(/^Last week: Silver · 1st of 2 ·/);
});

test('Sydney waits for Perth’s Sunday evening', async () => {
    const sydney = await world.student('Sydney');
    const perth = await world.student('Perth', { timezone: 'Australia/Perth' });
    await sydney.study('Tue 09:00', 70);
    await perth.study('Tue 09:00', 60);
    await world.goTo('Mon+1 00:10');
    const phone = await sydney.phone();
    await phone.tab('League');
    await phone.see(/1st of 2 so far/);
    await phone.see('Final on Monday at 14:00');

    await world.goTo('Mon+1 01:30');
    await perth.study('Mon+1 00:20', 60);
    await world.goTo('Mon+1 14:00');
    await phone.text('You finished in Bronze').waitFor(SLOWLY);
    await phone.see('2nd of 2 · 11 points · 1 h 10 min');
    expect(await phone.role('img', /^Tuesday/).innerText()).toBe(
        '1 h\n10 min\nTue'
    );
});

test('a week that is off the boards says why, and invites a correction only while one would help', async () => {
    const student = await world.student('Marathon');
    await world.goTo('Sun 23:00');
    for (const start of ['00:00', '05:00', '10:00', '15:00'])
        await student.study(`Sun ${start}`, 300);
    await world.goTo('Mon+1 09:00');
    const phone = await student.phone();
    await phone.tab('League');
    await phone.tap(/^Past weeks/);
    await phone.tap(/Off the boards/);
    await phone.see(/Correct its sessions before the week is final/);
    await phone.tap('Every session’s points');
    await phone.see(/correct the end/);

    await world.goTo('Mon+1 16:00');
    await phone.page.goto(`${world.server.url}/app/league`);
    await phone.see(/^One day had over 18 hours, so the week was left off/);
    await phone.tap('Every session’s points');
    await phone.see('200 points');
    expect(await phone.text(/correct/i).count()).toBe(0);
});

test('no points, no medal; and someone hidden has one place on both boards', async () => {
    const shy = await world.student('Shy');
    const { id } = await shy.study('Tue 09:00', 90);
    await shy.call('PATCH', '/me', { shareLeaderboards: false });
    const rivals = [];
    for (const [nickname, minutes] of [
        ['First', 120],
        ['Third', 60],
        ['Fourth', 5],
    ] as const) {
        rivals.push(await world.student(nickname));
        await rivals.at(-1)!.study('Tue 09:00', minutes);
    }
    const phone = await shy.phone();
    await phone.tab('League');
    await phone.see(/^Only you see your place/);
    const ownPlace = phone.page
        .getByText('2nd', { exact: true })
        .locator('../../..');
    expect(await ownPlace.innerText()).toContain('Shy (you)');
    await phone.tap('Subjects', 'tab');
    await phone.see('1 h 30 min');
    expect(await ownPlace.innerText()).toContain('Shy (you)');

    await phone.tap('Division', 'tab');
    await shy.call('DELETE', `/sessions/${id}`);
    await phone.see('Bronze · 3rd of 4');
    expect(await phone.text('3rd').count()).toBe(0);
});

test('someone who starts university mid-week is told when their hours will count for it', async () => {
    const student = await world.student('Fresher');
    await student.study('Tue 09:00', 60);
    await student.call('POST', '/me/onboarding', {
        segment: 'university',
        nickname: 'Fresher',
        timezone: 'Australia/Sydney',
        universityId: 'anu',
        units: ['Calculus'],
    });
    const phone = await student.phone();
    await phone.tab('League');
    await phone.see(
        'From Monday, your hours count for Australian National University.'
    );
});
