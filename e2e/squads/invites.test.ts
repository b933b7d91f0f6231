import { expect, test } from 'vitest';

import { setUpWorld } from '../support/world';

const world = setUpWorld();

async function squadOf(nickname: string) {
    const admin = await world.student(nickname);
    const squad = await admin.call('POST', '/squads', { name: 'Library' });
    const path = `/squads/${squad.id}`;
    return {
        link: `${world.server.url}/join/${squad.inviteCode}`,
        members: async () => (await admin.call('GET', path)).members,
        remove: (id: string) => admin.call('DELETE', `${path}/members/${id}`),
    };
}

test('a new student follows an invite link through sign-up into the squad', async () => {
    const { link, members } = await squadOf('Founder');
    const phone = await world.phone();
    await phone.page.goto(link);
    await phone.see(/^You’re invited/);
    expect(phone.page.url()).toBe(link);
    await phone.type('E-mail', 'new@example.com');
    await phone.tap('Send code');
    await phone.field('Sign-in code').waitFor();
    await phone.kill();
    await phone.open();
    await phone.type('Sign-in code', world.server.codeFor('new@example.com'));
    await phone.tap(/^Studying with friends/, 'radio');
    await phone.type('Nickname', 'Newcomer');
    await phone.page.reload();
    await phone.tap('Continue');
    await phone.see('Join Library?');
    expect(await members()).toHaveLength(1);

    await phone.role('button', 'Join squad').dblclick();
    await phone.see('Founder');
    expect(await members()).toHaveLength(2);
    await phone.page.reload();
    await phone.see('Members');
    await phone.back();
    await phone.see('2 members');
});

test('an invite waits for the network, spares the user’s timer, and says why it cannot be used', async () => {
    const { link, remove } = await squadOf('Host');
    const guest = await world.student('Guest');
    const phone = await guest.phone();
    await phone.tap('Start');
    await world.pass(10);
    await phone.page.route('**/squads/preview', (route) => route.abort());
    await phone.page.goto(link);
    await phone.see('You’re offline');
    await phone.page.unrouteAll();
    await phone.page.reload();
    await phone.tap('Join squad');
    await phone.see('Members');

    await phone.page.goto(link);
    await phone.see('You’re already in Library');
    await phone.tap('Open squad');
    await remove(guest.id);
    await phone.see('You’re no longer in this squad');
    await phone.page.goto(link);
    await phone.see('This invite doesn’t work');
    await phone.page.evaluate(() => history.back());
    await expect.poll(phone.digits).toMatch(/^10:/);
});
