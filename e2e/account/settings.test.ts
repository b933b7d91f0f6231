import { expect, test } from 'vitest';

import { setUpWorld } from '../support/world';

const world = setUpWorld();

test('the theme changes at once offline, and follows the user to another device', async () => {
    const student = await world.student('Night');
    const inkOn =
        (phone: Awaited<ReturnType<typeof student.phone>>, text: string) =>
        () =>
            phone.text(text).evaluate((words) => getComputedStyle(words).color);
    const phone = await student.phone({ colorScheme: 'light' });
    await phone.context.setOffline(true);
    await phone.tap('Settings');
    expect(await inkOn(phone, 'Theme')()).toBe('rgb(17, 17, 20)');
    await phone.tap('Dark', 'radio');
    await expect.poll(inkOn(phone, 'Theme')).toBe('rgb(246, 246, 246)');
    await phone.see(/^Your change is waiting to sync/);

    await phone.see('Sync');
    await phone.context.setOffline(false);
    await phone.notSee('Sync');
    await expect
        .poll(() => student.call('GET', '/me'))
        .toMatchObject({ theme: 'dark' });
    const tablet = await student.phone({ colorScheme: 'light' });
    await expect.poll(inkOn(tablet, 'Physics')).toBe('rgb(246, 246, 246)');
});

test('a change that needs the server says so, and keeps what the user typed', async () => {
    const phone = await (await world.student('Before')).phone();
    await phone.context.setOffline(true);
    await phone.tap('Settings');
    await phone.tap(/^Nickname/);
    await phone.type('Nickname', 'After');
    await phone.tap('Save');
    await phone.see(/^This needs a connection/);
    await phone.page.keyboard.press('Escape');
    await phone.context.setOffline(false);
    await phone.tap('Save');
    await phone.role('button', 'Nickname After').waitFor();
});

test('a refused session is kept, explained, and can be tried again', async () => {
    const student = await world.student('Refused');
    const phone = await student.phone();
    await phone.context.route(
        '**/sessions',
        (route) =>
            route.continue({
                postData: {
                    ...route.request().postDataJSON(),
                    subjectId: 'no-such-subject',
                },
            }),
        { times: 1 }
    );
    await world.timeSession(phone, 30);
    await phone.see('Not saved');
    await phone.tap('Done');
    await phone.tap(/^1 change couldn’t be saved/);
    await phone.see('That subject could not be found.');
    await phone.tap('Try again');
    await phone.see('Everything is synced');
    expect(await student.points()).toBe(5);
});

test('an export that the server refuses says why, and another file still comes', async () => {
    const student = await world.student('Hoarder');
    for (let count = 0; count < 30; count += 1)
        await student.ask('GET /export/account.json');
    const phone = await student.phone();
    await phone.tap('Settings');
    await phone.tap('Export your data');
    await phone.tap(/^Everything/, 'radio');
    await phone.see(/^Too many requests/);
    await phone.tap(/^Marks/, 'radio');
    const download = phone.page.waitForEvent('download');
    await phone.tap('Save file');
    expect((await download).suggestedFilename()).toBe('marks.csv');
});
