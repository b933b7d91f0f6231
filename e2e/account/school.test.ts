import { expect, onTestFinished, test } from 'vitest';

import { startMailServer } from '../../api/test/mailServer';
import { call } from '../../testing/requests';
import { WEB_EXPORT } from '../support/server';
import { setUpWorld } from '../support/world';

const world = setUpWorld();

async function restartWith(
    changes: Parameters<typeof world.server.restart>[1]
) {
    await world.server.restart(WEB_EXPORT, changes);
    onTestFinished(() => world.server.restart());
}

test('an account that is shut out is told why, can export, and keeps what it had not sent', async () => {
    const student = await world.student('Outsider');
    const phone = await student.phone();
    await phone.context.setOffline(true);
    await world.timeSession(phone, 30);
    await restartWith({ allowedAddresses: ['school.edu.au'] });
    await phone.context.setOffline(false);
    await phone.see(/^Use your address that ends in @school\.edu\.au/);

    await phone.tap('Export your data');
    await phone.tap(/^Everything/, 'radio');
    const download = phone.page.waitForEvent('download');
    await phone.tap('Save file');
    expect((await download).suggestedFilename()).toMatch(/json$/);

    await world.server.restart();
    await expect.poll(student.points, { timeout: 60_000 }).toBe(5);
    await phone.notSee('This address can’t be used here');
});

test('a student whose codes a classmate has used up signs in with a long one', async () => {
    const mail = await startMailServer();
    await restartWith({
        codeDelivery: {
            kind: 'smtp',
            url: mail.url,
            from: 'codes@example.com',
        },
    });
    const email = 'locked@example.com';
    for (let attempt = 0; attempt < 10; attempt += 1) {
        await call(world.server.url, 'POST /auth/request-code', undefined, {
            email,
            deviceId: 'classmate',
        });
    }

    const phone = await world.phone();
    await phone.type('E-mail', email);
    await phone.tap('Send code');
    await phone.see(/the long code in any of those e-mails/);
    await phone.tap('Use the long code');
    await phone.type('Long code', mail.longCodesFor(email)[3]!);
    await phone.tap('Sign in');
    await phone.field('Nickname').waitFor();
});

test('signing out with a second tab open leaves nothing of the student on a shared laptop', async () => {
    const student = await world.student('Sharing');
    await student.study('Tue 09:00', 30);
    const laptop = await student.phone();
    const other = laptop.page;
    await laptop.untilCached('durationMin');
    // As a tab that hears late would, with a reply that was on its way.
    await other.addInitScript(`{
    const stored = Object.entries(localStorage).filter(([key]) => /\\.(profile|cache)$/.test(key));
    addEventListener('storage', ({ key }) => {
        if (key === 'signInSignal') Object.assign(localStorage, Object.fromEntries(stored));
    });
}`);
    await other.reload();
    await laptop.open();
    await laptop.tap('Settings');
    await laptop.tap('Sign out');
    await laptop.tap('Sign out');

    for (const page of [laptop.page, other])
        await page.getByLabel('E-mail').waitFor();
    const left = await other.evaluate(() => JSON.stringify(localStorage));
    for (const trace of [student.email, 'Sample High', 'durationMin'])
        expect(left).not.toContain(trace);
});
