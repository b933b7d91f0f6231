// What Safari, Firefox and the browsers inside other apps do, played in Chromium.
import { expect, test } from 'vitest';

import { PHONE } from './support/browser';
import { setHidden } from './support/installed';
import type { Phone } from './support/phone';
import { setUpWorld } from './support/world';

const world = setUpWorld();

const IPHONE =
    'Mozilla/5.0 (iPhone; CPU iPhone OS 18_4 like Mac OS X) AppleWebKit/605.1.15 Mobile/15E148';
const TOUCH = { hasTouch: true, isMobile: true };

async function reloadWith({ context, page }: Phone, script: string) {
    await context.addInitScript(script);
    await page.reload();
}

const UNTIL_TOUCHED = `
    let touched = false;
    addEventListener('pointerdown', () => (touched = true), true);
    window.wakeLocks = [];
    navigator.wakeLock.request = async () => {
        wakeLocks.push(touched ? 'given' : 'refused');
        if (!touched) throw new DOMException('', 'NotAllowedError');
        return { release() {} };
    };
    window.AudioContext = class {
        state = 'suspended';
        constructor() { window.sound = this; }
        async close() {}
        async resume() {
            if (!touched || this.state !== 'suspended') return;
            this.state = 'running';
            this.onstatechange();
        }
    };
`;

test('after a reload or a lock, the next touch brings back the wake lock and the chime', async () => {
    const phone = await (await world.student('Reloaded')).phone(TOUCH);
    const { page } = phone;
    await phone.tap('Length: Open');
    await phone.tap('25 min', 'radio');
    await phone.tap('Start');
    await reloadWith(phone, UNTIL_TOUCHED);
    await phone.see('Tap for sound');
    expect(await page.evaluate('wakeLocks')).toEqual(['refused']);

    await phone.text('Chemistry').tap();
    await phone.notSee('Tap for sound');
    await phone.text('Chemistry').tap();
    expect(await page.evaluate('wakeLocks')).toEqual(['refused', 'given']);

    await setHidden(page, true);
    await page.evaluate(`sound.state = 'interrupted'; sound.onstatechange()`);
    await setHidden(page, false);
    await phone.tap(/^Tap for sound/);
    await phone.notSee('Tap for sound');
    expect(await page.evaluate('sound.state')).toBe('running');
});

test.each([
    ['Safari', IPHONE, 1],
    [
        'Firefox',
        'Mozilla/5.0 (Android 15; Mobile; rv:140.0) Gecko/140.0 Firefox/140.0',
        0,
    ],
])(
    '%s is asked to keep storage only if it does so silently',
    async (name, userAgent, asks) => {
        const phone = await (await world.student(name)).phone({ userAgent });
        await reloadWith(
            phone,
            'window.asks = 0; navigator.storage.persist = async () => ++asks'
        );
        await phone.role('button', 'Start').waitFor();
        expect(await phone.page.evaluate('asks')).toBe(asks);
    }
);

const KEYBOARD = 336;

/** As on an iPhone: the page keeps its size, and slides up behind the keyboard. */
const raiseKeyboard = ({ page }: Phone, height = KEYBOARD, slid = 0) =>
    page.evaluate(`
        Object.defineProperties(visualViewport, {
            height: { value: ${PHONE.height - height}, configurable: true },
            pageTop: { value: ${slid}, configurable: true },
        });
        visualViewport.dispatchEvent(new Event('resize'));
    `);

async function edgesOf(phone: Phone, button: string, field: string) {
    const [low, high] = await Promise.all([
        phone.role('button', button).boundingBox(),
        phone.field(field).boundingBox(),
    ]);
    return { top: high!.y, bottom: low!.y + low!.height };
}

test('a footer’s and a sheet’s buttons stay above the keyboard', async () => {
    const newcomer = await world.phone(TOUCH);
    await newcomer.type('E-mail', 'typing@example.com');
    await raiseKeyboard(newcomer, KEYBOARD, 100);
    await newcomer.untilQuiet();
    const footer = await edgesOf(newcomer, 'Send code', 'E-mail');
    expect(footer.top).toBeGreaterThan(100);
    expect(footer.bottom).toBeLessThan(100 + PHONE.height - KEYBOARD);
    await raiseKeyboard(newcomer, 0);
    const lowered = await edgesOf(newcomer, 'Send code', 'E-mail');
    expect(lowered.bottom).toBeGreaterThan(PHONE.height - 60);

    const phone = await (await world.student('Typist')).phone(TOUCH);
    await phone.tab('Squads');
    await phone.tap('Join');
    await phone.type('Invite code', 'M8');
    await raiseKeyboard(phone);
    const sheet = await edgesOf(phone, 'Cancel', 'Invite code');
    expect(sheet.top).toBeGreaterThan(0);
    expect(sheet.bottom).toBeLessThan(PHONE.height - KEYBOARD);
});

test('an invite hands its code on to the installed app', async () => {
    const phone = await world.phone({ ...TOUCH, userAgent: IPHONE });
    await phone.page.goto(`${world.server.url}/join/m8ete72k`);
    await phone.see(/^Already have the app\?/);
    await phone.tap('Copy');
    await phone.see('Code copied.');
    expect(await phone.page.evaluate('navigator.clipboard.readText()')).toBe(
        'M8ET-E72K'
    );
    expect(await phone.text(/Safari or Chrome/).count()).toBe(0);

    await reloadWith(phone, 'navigator.standalone = true');
    await phone.see(/^You’re invited/);
    expect(await phone.role('button', 'Copy').count()).toBe(0);
});

test.each(['Instagram 350.0', 'Snapchat/13.1'])(
    'inside %s, it says how to leave, and does not offer to install',
    async (app) => {
        const userAgent = `${IPHONE} ${app}`;
        const phone = await world.phone({ ...TOUCH, userAgent });
        await phone.see('Open this in Safari or Chrome');

        const student = await world.student(app.slice(0, 8));
        const signedIn = await student.phone({ ...TOUCH, userAgent });
        await reloadWith(signedIn, 'navigator.standalone = false');
        await signedIn.role('button', 'Start').waitFor();
        await signedIn.untilQuiet();
        expect(await signedIn.text(/Home Screen/).count()).toBe(0);
    }
);

test('a browser that is too old is told so', async () => {
    const phone = await world.phone();
    await phone.context.addInitScript('delete Object.hasOwn');
    await phone.page.reload({ waitUntil: 'commit' });
    await phone.see(/This browser is too old/);
});

test.each([
    ['SignedIn', 'Retry'],
    ['html2canvas', 'Download sticker'],
])(
    'after a wifi sign-in page came as the %s chunk, %s recovers',
    async (chunk, retry) => {
        const phone = await (await world.student(chunk)).phone();
        await world.timeSession(phone, 30);
        await phone.tap('Share sticker');
        await phone.context.route(`**/${chunk}-*.js`, (route) =>
            route.fulfill({
                contentType: 'text/html',
                body: '<h1>Library wifi</h1>',
            })
        );
        await phone.page.reload();
        await phone.tap(retry);
        await phone.see(/offline|connection/i);
        expect(
            new Set(phone.crashes.splice(0).map(({ name }) => name))
        ).toEqual(new Set(['SyntaxError']));

        await phone.context.unrouteAll();
        const download = phone.page.waitForEvent('download');
        if (chunk === 'SignedIn') await phone.tap(retry);
        await phone.tap('Download sticker');
        expect((await download).suggestedFilename()).toBe('study-sticker.png');
    }
);
