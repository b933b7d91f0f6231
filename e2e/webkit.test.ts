import { MINUTE_MS, paperLength } from '@study-timer-friends/rules';
import { Key } from 'selenium-webdriver';
import { expect, onTestFinished, test } from 'vitest';

import { SYDNEY } from '../testing/clock';
import { lacksPrograms } from './support/desktop';
import { startServer } from './support/server';
import { openWebKit } from './support/webkit';

const EMAIL = 'safari@example.com';

test.skipIf(lacksPrograms('WebKitWebDriver'))(
    'in WebKit, a student signs up, times a round, corrects it, dates an exam, makes a sticker and reopens offline',
    async () => {
        const server = await startServer({ date: '2027-05-05', time: '16:00' });
        onTestFinished(() => server.close());
        const { driver, see, tap, type, digits } = await openWebKit(SYDNEY);

        await driver.get(server.url);
        await type('E-mail', EMAIL);
        await tap('Send code');
        await see(/^Enter the code/);
        await type('Sign-in code', server.codeFor(EMAIL));
        await tap(/^High school/);
        await type('Nickname', 'Safari');
        await tap('Continue');
        await type('Find your school', 'sydney girls');
        await tap(/^Sydney Girls/);
        await tap('Year 12');
        await tap('Chemistry');
        await tap('Save 1 subject');
        const student = await server.signIn(EMAIL);

        await tap('Length: Open');
        await tap('50 min');
        await tap('Start');
        await expect
            .poll(() => student.ask('GET /timer'))
            .toMatchObject({ timer: { state: 'running' } });
        // This browser's clock cannot be moved, so the app takes the server's.
        await server.moveClocks(server.now() + 40 * MINUTE_MS, []);
        await driver.navigate().refresh();
        await tap(/^Tap for sound/);
        await expect.poll(digits).toMatch(/^09:\d\d$/);
        await expect
            .poll(() => driver.executeScript('return document.body.innerText'))
            .not.toContain('Tap for sound');

        await tap('Finish');
        await see('40 min');
        await tap(/^Correct this session/);
        await tap('I stopped earlier');
        await type('Stopped at', Key.TAB, '31');
        await tap('Save');
        await expect
            .poll(() => student.ask('GET /sessions'))
            .toMatchObject({
                items: [{ endedAt: expect.stringContaining('T06:31') }],
            });

        await driver.executeScript(`
            navigator.canShare = () => true;
            navigator.share = async ({ files }) => {
                const picture = await createImageBitmap(files[0]);
                const pen = new OffscreenCanvas(picture.width, picture.height).getContext('2d');
                pen.drawImage(picture, 0, 0);
                const alphaAt = (x, y) => pen.getImageData(x, y, 1, 1).data[3];
                window.shared = [picture.width, alphaAt(0, 0), alphaAt(420, 80)];
            };
        `);
        await tap('Share sticker');
        await tap('Share');
        await expect
            .poll(() => driver.executeScript('return window.shared'))
            .toEqual([840, 0, 255]);

        await driver.get(server.url);
        await tap(/^Add your exam dates/);
        await tap(/^Chemistry, Written exam/);
        await type('Date', '10', Key.TAB, '10', Key.TAB, '2027');
        await tap('Save');
        await expect
            .poll(() => student.ask('GET /exams'))
            .toMatchObject({ items: [{ date: '2027-10-10' }] });

        await expect
            .poll(() =>
                driver.executeScript(
                    'return navigator.serviceWorker.controller?.state'
                )
            )
            .toBe('activated');
        await server.stop();
        await driver.get(server.url);
        await tap('Start');
        await expect.poll(digits).toMatch(/^49:\d\d$/);
    }
);

test.skipIf(lacksPrograms('WebKitWebDriver'))(
    'in WebKit, the track of a 3-hour paper plays from its place, in under 100 MB',
    async () => {
        const server = await startServer({ date: '2027-05-05', time: '16:00' });
        onTestFinished(() => server.close());
        const { id, token } = await server.signUp({ nickname: 'Paper' });
        const { driver, tap, see, memoryMb } = await openWebKit(SYDNEY);
        await driver.get(server.url);
        await driver.executeScript(
            `localStorage['session-token'] = '${id} ${token}'`
        );
        await driver.navigate().refresh();
        await tap('Start');

        // As another tab would. With a mouse, the app offers no Lock Screen.
        const change = (store: string, edit: string) =>
            driver.executeScript(`
                const key = 'account.${id}.${store}';
                const stored = JSON.parse(localStorage[key]);
                ${edit};
                localStorage[key] = JSON.stringify(stored);
                dispatchEvent(new StorageEvent('storage', { key }));
            `);
        const length = { ...paperLength(5, 180), carriedMs: 100 * MINUTE_MS };
        await change(
            'ledger',
            `stored.state.timer.length = ${JSON.stringify(length)}`
        );
        await driver.executeScript(`
            window.Audio = class extends Audio {
                constructor() { super(); window.track = this; }
            };
        `);
        await (await see('Writing time')).click();
        const before = memoryMb();

        await change('preferences', `stored.state.cardSound = 'noise'`);
        await (await see('Writing time')).click();
        const second = () =>
            driver.executeScript<number>(
                'return track.played.length && track.played.end(track.played.length - 1)'
            );
        await expect.poll(second).toBeGreaterThan(100 * 60);
        await expect.poll(second).toBeGreaterThan((await second()) + 2);

        expect(memoryMb() - before).toBeLessThan(100);
    }
);
