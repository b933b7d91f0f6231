import { expect, test } from 'vitest';

import type { Phone } from './support/phone';
import { setUpWorld } from './support/world';

const world = setUpWorld();

const isAt = (phone: Phone, path: string) =>
    expect.poll(() => phone.page.url()).toBe(world.server.url + path);
// Not goBack(), which waits for a page that an open sheet never lets come.
const pressBack = (phone: Phone) => phone.page.evaluate(() => history.back());

test('Back, Forward and reload keep the user’s place, and the next person starts afresh', async () => {
    const mia = await world.student('Mia');
    const session = await mia.study('Wed 09:00', 30);
    await mia.call('PATCH', `/sessions/${session.id}`, { note: 'Secret' });
    await mia.study('Tue 09:00', 60);
    const phone = await mia.phone();
    await phone.tab('Plan');
    await phone.tab('Progress');
    await phone.tap(/Secret/);
    const address = `/app/sessions/${world.date('Wed')}/${session.id}`;
    await isAt(phone, address);
    await phone.page.reload();
    await phone.see('+5 points');
    await pressBack(phone);
    await phone.see('By subject');
    await pressBack(phone);
    await phone.see('Nothing planned yet');
    await phone.page.goForward();
    await phone.see('By subject');

    await world.pass(7 * 24 * 60);
    await phone.page.goto(
        `${world.server.url}/app/league/weeks/${session.weekKey}`
    );
    await phone.see('Top subject');
    await phone.back();
    await isAt(phone, '/app/league/weeks');
    await phone.back();
    await isAt(phone, '/app/league');

    await phone.tap('Settings');
    await phone.tap('Sign out');
    await phone.tap('Sign out');
    await phone.type('E-mail', 'zoe@example.com');
    await phone.tap('Send code');
    await isAt(phone, '/app/code');
    await phone.type('Sign-in code', world.server.codeFor('zoe@example.com'));
    await phone.tap(/^University/, 'radio');
    await phone.type('Nickname', 'Zoe');
    await phone.tap('Continue');
    await phone.tap(/^Australian National University/);
    await phone.page.reload();
    await phone.type('Name a unit', 'MATH1013');
    await phone.tap(/^Save/);
    await phone.see('0 min');
    await phone.page.goForward();
    await isAt(phone, '/app');
    await phone.see('0 min');
});

test('Back closes a sheet, hides the timer and leaves the summary, and loses nothing', async () => {
    const ada = await world.student('Ada');
    const phone = await ada.phone();
    await phone.tap('Start');
    await phone.role('button', 'Pause').waitFor();
    await pressBack(phone);
    await phone.tap(/^Show timer/);
    await world.pass(30);
    await phone.tap('Finish');
    await phone.tap('Share sticker');
    await phone.see('Download sticker');
    await pressBack(phone);
    await phone.see('+5 points');
    await pressBack(phone);
    await phone.tap(/^Length: /);
    await phone.page.evaluate(() => history.forward());
    await phone.tap('Cancel');
    await isAt(phone, '/app');

    await phone.tab('Plan');
    await phone.tap('Add task');
    await pressBack(phone);
    await phone.notSee('Cancel');
    await phone.tab('Squads');
    await phone.tap('Create');
    await phone.type('Squad name', 'Library');
    await pressBack(phone);
    await phone.tap('Create squad');
    await phone.tap('Leave squad');
    await phone.tap('Leave');
    await isAt(phone, '/app/squads');
    await pressBack(phone);
    await isAt(phone, '/app/plan');
    await pressBack(phone);

    await world.timeSession(phone, 6);
    await phone.see('Session saved');
    await pressBack(phone);
    await phone.notSee('Session saved');
    await phone.see('36 min');
    await expect.poll(ada.points).toBe(6);
    await pressBack(phone);
    await expect.poll(() => phone.page.url()).toBe('about:blank');
});
