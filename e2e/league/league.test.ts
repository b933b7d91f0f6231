import { expect, test } from 'vitest';

import { setUpWorld } from '../support/world';

const world = setUpWorld();

test.each(['online', 'offline'])(
    'on Monday points read 0 and the tier Bronze, %s',
    async (network) => {
        const student = await world.student(`Monday ${network}`);
        await student.study('Wed 09:00', 240);
        const phone = await student.phone();
        await world.goTo('Sun 23:58');
        await phone.tab('League');
        await phone.see('40 points');
        await phone.see('Silver · 1st of 1');
        await phone.see(/^Only you so far/);
        await phone.context.setOffline(network === 'offline');

        await world.goTo('Mon+1 00:00');
        if (network === 'offline') {
            await phone.see('0 points');
            await phone.see('3 h to Silver');
        }
        await phone.notSee('40 pts');
        await world.goTo('Mon+1 12:00');
        await phone.context.setOffline(false);
        await phone.text('You finished in Silver').waitFor({ timeout: 45_000 });
        await phone.see('1st of 1 · 40 points · 4 h');
        await phone.role('img', 'Wednesday: 4 h').waitFor();
        await phone.see('Top subject');
        expect(await student.call('GET', '/league/division')).toMatchObject({
            points: 0,
            tier: 'Bronze',
        });

        await phone.tab('Focus');
        await phone.see('0 points this week');
        await phone.tab('League');
        await phone.see('No division yet');
        await phone.see('0 points');
        await phone.see('3 h to Silver');
        await phone.tap(/^Past weeks/);
        await phone.tap(/Silver · 1st of 1 · 4\sh$/);
        await phone.tap('Every session’s points');
        await phone.see('+40');
    }
);

test('each appears only in their own segment’s division', async () => {
    const pupil = await world.student('Pupil');
    const undergrad = await world.student('Undergrad', {
        segment: 'university',
        universityId: 'anu',
        units: ['Calculus'],
    });
    for (const [student, own, other] of [
        [pupil, 'Pupil', 'Undergrad'],
        [undergrad, 'Undergrad', 'Pupil'],
    ] as const) {
        const phone = await student.phone();
        await world.timeSession(phone, 30);
        await phone.tap('Done');
        await phone.tab('League');
        await phone.see(`${own} (you)`);
        expect(await phone.page.getByText(other).count()).toBe(0);
        if (student === pupil) continue;
        await phone.tap('Universities', 'tab');
        await phone.see('ANU');
        await phone.see('Australian National University');
        await phone.see('1 student');
    }
    expect((await pupil.call('GET', '/league/division')).items).toMatchObject([
        { nickname: 'Pupil' },
    ]);
});

test('a subject board opens at three people, and hiding is explained', async () => {
    const viewer = await world.student('Viewer');
    await viewer.study('Wed 09:00', 30);
    await (await world.student('Second')).study('Wed 09:00', 60);
    const phone = await viewer.phone();
    await phone.tab('League');
    await phone.tap('Subjects', 'tab');
    await phone.see(/2 so far\. You’re on 30 min/);
    await (await world.student('Third')).study('Wed 09:00', 90);
    await phone.page.reload();
    await phone.tab('League');
    await phone.tap('Subjects', 'tab');
    await phone.see('3 people timed it this week');
    await phone.see('Viewer (you)');

    await phone.tap('Settings');
    await phone.tap('Show me on leaderboards', 'switch');
    await phone.back();
    await phone.see('You’re hidden from boards');
    await phone.see('5 points');
    await expect
        .poll(() => viewer.call('GET', '/me'))
        .toMatchObject({ shareLeaderboards: false });
});

test('a session past midnight belongs to the day it started', async () => {
    const student = await world.student('Owl');
    await student.study('Tue 23:00', 120);
    const phone = await student.phone();
    await phone.see('20 points this week');
    expect(await phone.today()).toBe('Today: 0 min');
    await phone.tab('Progress');
    await phone.see('Yesterday');
    expect(await phone.page.getByLabel(/^\d+ \w+, \d/).count()).toBe(1);
    await phone.role('button', /^\d+ \w+, 2 h$/).waitFor();
});
