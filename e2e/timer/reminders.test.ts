import { expect, test } from 'vitest';

import { PHYSICS } from '../../testing/students';
import { setUpWorld } from '../support/world';

const world = setUpWorld();

test('a refusal names its subject, offers no useless retry, and hides no other notice', async () => {
    const phone = await (await world.student('Refused')).phone();
    await phone.tap(/^Add your exam dates/);
    await phone.tap(/^Physics, Written exam/);
    await phone.context.route('**/exams', (route) =>
        route.continue({
            postData: route.request().postData()?.replace(PHYSICS, 'withdrawn'),
        })
    );
    await phone.tap('Save');
    await phone.back();
    await phone.see('1 change couldn’t be saved');
    await phone.context.setOffline(true);
    await phone.see('You’re offline');

    await phone.tap(/^1 change couldn’t be saved/);
    await phone.see('Adding Written exam for Physics');
    expect(await phone.role('button', 'Try again').count()).toBe(0);
    await phone.tap('Give up');
    await phone.tap('Give up');
    await phone.see('Everything is synced');
});

const FAILURES = {
    'the API’s 500': () => ({
        status: 500,
        headers: { 'x-server-time': String(world.server.now()) },
        json: { error: { code: 'internal', message: 'It went wrong.' } },
    }),
    'a proxy’s 502 page': () => ({ status: 502, body: '<h1>Bad Gateway</h1>' }),
};

test.each(Object.entries(FAILURES))(
    '%s is not called being offline',
    async (_, failure) => {
        const student = await world.student(`Error ${failure().status}`);
        const phone = await student.phone();
        await phone.context.route('**/*', (route) =>
            route.request().resourceType() === 'xhr'
                ? route.fulfill(failure())
                : route.continue()
        );
        await phone.tab('League');
        await phone.tab('Universities');
        await phone.see('That didn’t load');
        await phone.tab('Focus');
        await phone.see('The server is having trouble');
        await world.timeSession(phone, 30);
        await phone.tap('Done');
        await phone.see(/^Safe on this device\. The server is having trouble/);
        expect(await phone.text(/offline|online/i).count()).toBe(0);
        await phone.context.unrouteAll();
        await expect.poll(student.points, { timeout: 60_000 }).toBe(5);
    }
);

test('once the user’s account is deleted, another device erases its copy and says so', async () => {
    const student = await world.student('Gone');
    const phone = await student.phone();
    await world.timeSession(phone, 30);
    await phone.type('Note', 'Too long to send. '.repeat(100));
    await student.ask('DELETE /me');
    await phone.see(/its data has been erased from this device/);
    const stored = await phone.page.evaluate(() =>
        JSON.stringify(localStorage)
    );
    expect(stored).not.toContain(student.id);
});

test('Sign out warns of an unsent privacy change, even with a timer running', async () => {
    const phone = await (await world.student('Shy')).phone();
    await phone.tap('Start');
    await phone.tap('Hide timer');
    await phone.context.setOffline(true);
    await phone.tap('Settings');
    await phone.tap('Show me on leaderboards', 'switch');
    await phone.tap('Sign out');
    await phone.see(
        /^You turned off “Show me on leaderboards”, but that hasn’t synced[^]+Your timer keeps counting/
    );
});

test('the chart’s axis reads in whole hours', async () => {
    const student = await world.student('Charted');
    await student.study('Wed 09:00', 50);
    const phone = await student.phone();
    await phone.tab('Progress');
    await expect
        .poll(() => phone.page.getByText(/^[\d.]+ h$/).allInnerTexts())
        .toEqual(['2 h', '1 h', '0 h']);
});
