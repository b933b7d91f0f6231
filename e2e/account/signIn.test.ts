import { expect, test } from 'vitest';

import { send } from '../../testing/requests';
import type { Phone } from '../support/phone';
import { setUpWorld } from '../support/world';

const world = setUpWorld();

async function askForCode(phone: Phone, email: string) {
    await phone.type('E-mail', email);
    await phone.tap('Send code');
    await phone.field('Sign-in code').waitFor();
    return world.server.codeFor(email);
}

async function reopen(phone: Phone) {
    await phone.kill();
    await phone.open();
}

async function enter(phone: Phone, code: string) {
    await phone.type('Sign-in code', code);
    await phone.role('button', 'Start').waitFor();
}

test('the user closes the app to read their mail, and the first of two codes works', async () => {
    const { email } = await world.student('Reader');
    const phone = await world.phone();
    const first = await askForCode(phone, email);
    await phone.tap('Send a new code');
    await phone.see(/^A new code is on its way/);
    await reopen(phone);
    await phone.see(new RegExp(email));
    await enter(phone, first);
    expect(
        await phone.page.evaluate(() => localStorage.awaitedCode)
    ).toBeUndefined();
});

test('the code screen is not kept once the user goes back, or its code has expired', async () => {
    const phone = await world.phone();
    await askForCode(phone, 'mistyped@example.com');
    await reopen(phone);
    await phone.back();
    await phone.field('E-mail').waitFor();
    await reopen(phone);
    await askForCode(phone, 'late@example.com');
    await world.pass(10);
    await reopen(phone);
    await phone.field('E-mail').waitFor();
    expect(
        await phone.page.evaluate(() => JSON.stringify(localStorage))
    ).not.toContain('@example.com');
});

test('a classmate uses up the user’s codes and guesses, and theirs still works', async () => {
    const { email } = await world.student('Pestered');
    const phone = await world.phone();
    const code = await askForCode(phone, email);
    const his = { email, deviceId: 'classmate', code: '000000' };
    for (const route of ['POST /auth/request-code', 'POST /auth/verify']) {
        for (let count = 0; count < 10; count += 1) {
            await send(world.server.url, route, undefined, his);
        }
    }
    await phone.tap('Send a new code');
    await phone.see(/^Too many codes went to that address/);
    await phone.back();
    await askForCode(phone, email);
    await phone.see(/^Too many codes went to that address/);
    await enter(phone, code);
});

test('Sign out other devices sends a forgotten one back to Welcome', async () => {
    const student = await world.student('Careful');
    const [phone, library] = [await student.phone(), await student.phone()];
    await phone.tap('Settings');
    await phone.tap('Sign out other devices');
    await phone.tap('Sign them out');
    await phone.see('Your other devices are signed out.');
    await library.see(/^You were signed out/);
    await reopen(phone);
    await phone.role('button', 'Start').waitFor();
});
