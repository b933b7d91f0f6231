import { expect, test } from 'vitest';

import { setUpWorld } from '../support/world';

const world = setUpWorld();

test('finished in airplane mode, it syncs once', async () => {
    const student = await world.student('Flyer');
    const phone = await student.phone();
    await phone.context.setOffline(true);
    await world.timeSession(phone, 30);
    await phone.see('+5 points');
    await phone.see('Waiting to sync');
    await phone.tap('Done');
    await phone.see('1 session waiting to sync');
    expect(await phone.today()).toBe('Today: 30 min');
    expect(await student.sessions()).toEqual([]);

    await phone.context.setOffline(false);
    await phone.notSee('1 session waiting to sync');
    expect(await phone.today()).toBe('Today: 30 min');
    expect(await student.sessions()).toHaveLength(1);
    expect(await student.points()).toBe(5);
});

test('the server saves, three replies are lost, and there is one session', async () => {
    const student = await world.student('Unlucky');
    const phone = await student.phone();
    let posts = 0;
    await phone.context.route('**/sessions', async (route) => {
        posts += 1;
        const response = await route.fetch();
        await (posts <= 3 ? route.abort() : route.fulfill({ response }));
    });
    await world.timeSession(phone, 30);
    await phone.tap('Done');
    await expect.poll(() => posts).toBe(4);
    await phone.tab('Progress');
    await phone.role('button', /^Chemistry 16:00–16:30 30 min/).waitFor();
    expect(await phone.page.getByText('16:00–16:30').count()).toBe(1);
    expect(await student.sessions()).toHaveLength(1);
});

test.each([false, true])(
    'a cold start opens on Focus with no API (wifi sign-in page: %s)',
    async (signInPage) => {
        const student = await world.student(`Cold ${signInPage}`);
        await student.study('Wed 09:00', 45);
        const phone = await student.phone();
        await expect.poll(phone.today).toBe('Today: 45 min');
        await phone.untilCached('"durationMin":45');
        await phone.cutApi(signInPage);
        // The second launch reads what the first, whose fetches all failed, stored.
        for (const total of ['55 min', '1 h 5 min']) {
            await phone.kill();
            await phone.open();
            await phone.tap('Biology', 'radio');
            await world.timeSession(phone, 10);
            await phone.tap('Done');
            expect(await phone.today()).toBe(`Today: ${total}`);
        }
        await phone.context.unrouteAll();
        await phone.page.reload();
        await expect.poll(student.sessions).toHaveLength(3);
    }
);

test('on wifi that is connected but dead, the timer answers and the session goes later', async () => {
    const student = await world.student('Stalled');
    const phone = await student.phone();
    let dead = true;
    await phone.context.route(
        /\/(timer|sessions)/,
        (route) => dead || route.continue()
    );
    await world.timeSession(phone, 30);
    await phone.see('+5 points');
    await phone.tap('Done');
    await phone.see('1 session waiting to sync');
    dead = false;
    await expect.poll(student.sessions, { timeout: 60_000 }).toHaveLength(1);
    await phone.notSee('1 session waiting to sync');
});

test('a filter that blocks one kind of call does not make the app hammer the API', async () => {
    const phone = await (await world.student('Filtered')).phone();
    const triedAt: number[] = [];
    await phone.context.route('**/me', (route) => {
        if (route.request().method() !== 'PATCH') return route.continue();
        triedAt.push(performance.now());
        return route.fulfill({
            status: 403,
            contentType: 'text/html',
            body: 'Blocked',
        });
    });
    await phone.tap('Settings');
    await phone.tap('Dark', 'radio');
    await expect.poll(() => triedAt.length).toBeGreaterThan(3);
    expect(triedAt[3]! - triedAt[0]!).toBeGreaterThan(1000);
});

test('the user’s timer and queue wait for them, unseen by the next account', async () => {
    const [first, second] = [
        await world.student('Owner'),
        await world.student('Sibling'),
    ];
    const phone = await first.phone();
    async function signOut() {
        await phone.tap('Settings');
        await phone.tap('Sign out');
        await phone.tap('Sign out');
        await phone.role('button', 'Send code').waitFor();
    }
    await phone.context.setOffline(true);
    await world.timeSession(phone, 30);
    await phone.tap('Done');
    await phone.tap('Start');
    await phone.tap('Hide timer');
    await signOut();
    await expect.poll(() => phone.page.title()).toBe('Study Timer Friends');
    await phone.context.setOffline(false);

    await phone.signIn(second.email);
    await expect.poll(phone.today).toBe('Today: 0 min');
    await signOut();
    expect([await first.sessions(), await second.sessions()]).toEqual([[], []]);

    await phone.signIn(first.email);
    await phone.page.getByRole('timer').waitFor();
    await expect.poll(first.sessions).toMatchObject([{ durationMin: 30 }]);
});

test('a 401 returns to Welcome, and deleting the account leaves nothing on the device', async () => {
    const student = await world.student('Leaver');
    const phone = await student.phone();
    await phone.tap('Start');
    await phone.context.route(
        '**/timer/pause',
        (route) =>
            route.continue({
                headers: {
                    ...route.request().headers(),
                    authorization: 'Bearer lapsed',
                },
            }),
        { times: 1 }
    );
    await phone.tap('Pause');
    await phone.see(/^You were signed out/);
    await phone.signIn(student.email);
    await phone.see('Paused');
    await phone.tap('Hide timer');
    await phone.tap('Settings');
    await phone.tap('Delete account');
    await phone.tap('Delete for good');
    await phone.see('Your account has been deleted.');
    await expect
        .poll(() => phone.page.evaluate(() => JSON.stringify(localStorage)))
        .not.toContain(student.id);
});
