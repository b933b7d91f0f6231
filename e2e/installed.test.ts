import { WORKER_FILE } from '@study-timer-friends/rules';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer, type RequestListener } from 'node:http';
import { join } from 'node:path';
import type { BrowserContextOptions } from 'playwright-core';
import { expect, onTestFinished, test } from 'vitest';

import {
    buildOf,
    keptFiles,
    makeNextBuild,
    setHidden,
    untilInstalled,
    untilUpdated,
    untilUpdateFails,
} from './support/installed';
import type { Phone } from './support/phone';
import { setUpWorld } from './support/world';

const world = setUpWorld();

async function afterOneVisit(name: string, options?: BrowserContextOptions) {
    const student = await world.student(name);
    const phone = await student.phone({ ...options, serviceWorkers: 'allow' });
    await untilInstalled(phone.page);
    const log = await phone.page.evaluate<string>('localStorage.log');
    expect(JSON.parse(log).state.entries).toEqual([]);
    return { student, phone };
}

/** Has something else answer at the server's address for a while. */
async function inPlaceOfServer(answer: RequestListener, act: () => unknown) {
    await world.server.stop();
    const wifi = createServer(answer).listen(world.server.port, '127.0.0.1');
    await once(wifi, 'listening');
    try {
        await act();
    } finally {
        wifi.close().closeAllConnections();
        await once(wifi, 'close');
    }
}

async function downloadSticker(phone: Phone) {
    await phone.tap('Share sticker');
    const download = phone.page.waitForEvent('download');
    await phone.tap('Download sticker');
    return readFileSync(await (await download).path());
}

test('with the server stopped, the app reopens, finishes and makes a sticker, and the session arrives once', async () => {
    const { student, phone } = await afterOneVisit('Reopener');
    await phone.tap('Start');
    await world.server.stop();
    await phone.kill();
    await world.pass(30);

    await phone.open();
    expect(await phone.digits()).toMatch(/^30:\d\d$/);
    await phone.tap('Finish');
    await phone.see('+5 points');
    expect((await downloadSticker(phone)).toString('ascii', 1, 4)).toBe('PNG');
    const api = phone.page.evaluate(() => fetch('/health'));
    await expect(api).rejects.toThrow('Failed to fetch');
    const apiPage = (await phone.context.newPage()).goto(
        `${world.server.url}/sessions`
    );
    await expect(apiPage).rejects.toThrow('ERR_CONNECTION_REFUSED');

    const neverAnswer = () => {};
    await inPlaceOfServer(neverAnswer, async () => {
        for (const path of ['/join/ABCDEFGH?from=chat', '/app', '/']) {
            const reply = await phone.page.goto(world.server.url + path);
            expect(reply?.fromServiceWorker()).toBe(true);
        }
        await phone.tap('Not now');
        await phone.see('1 session waiting to sync');
    });

    await world.server.restart();
    await phone.notSee('1 session waiting to sync');
    expect(await student.sessions()).toMatchObject([{ durationMin: 30 }]);
    expect(await student.points()).toBe(5);
});

test('a new build waits for the user’s typing, and then arrives with the timer running', async () => {
    const { student, phone } = await afterOneVisit('Upgrader');
    const { page } = phone;
    const first = await buildOf(page);
    const firstFiles = await keptFiles(page);
    const next = await makeNextBuild();
    onTestFinished(() => world.server.restart());

    // The worker gets through, and each file that it asks for does not.
    for (const status of [200, 502]) {
        await inPlaceOfServer(
            ({ url }, reply) =>
                url === `/${WORKER_FILE}`
                    ? reply
                          .writeHead(200, { 'content-type': 'text/javascript' })
                          .end(readFileSync(join(next, WORKER_FILE)))
                    : reply.writeHead(status).end('<h1>Library wifi</h1>'),
            () => untilUpdateFails(page)
        );
    }
    expect(await keptFiles(page)).toEqual(firstFiles);

    await world.timeSession(phone, 30);
    await phone.type('Note', 'Half a thou');
    await world.server.restart(next);
    await untilUpdated(page);

    const secondTab = await phone.context.newPage();
    await secondTab.goto(world.server.url);
    const second = await buildOf(secondTab);
    expect(second).not.toBe(first);
    await secondTab
        .getByRole('button', { name: 'Done', exact: true })
        .waitFor();
    await secondTab.close();

    await setHidden(page, false);
    expect(await phone.field('Note').inputValue()).toBe('Half a thou');
    // Its chunk is one that the server no longer has.
    await downloadSticker(phone);
    await phone.back();
    await phone.back();
    await phone.tap('Start');
    await world.pass(12);
    expect(await buildOf(page)).toBe(first);

    await Promise.all([page.waitForEvent('load'), setHidden(page, true)]);
    expect(await buildOf(page)).toBe(second);
    expect(await phone.digits()).toMatch(/^12:\d\d$/);
    await expect.poll(() => keptFiles(page)).toHaveLength(firstFiles.length);
    await phone.tap('Finish');
    await expect.poll(student.points).toBe(7);
});

test('with no worker, a page whose chunk is gone moves to the new build', async () => {
    const phone = await (await world.student('Stranded')).phone();
    const first = await buildOf(phone.page);
    await world.timeSession(phone, 30);
    await phone.untilQuiet();
    await world.server.restart(await makeNextBuild());
    onTestFinished(() => world.server.restart());

    await Promise.all([
        phone.page.waitForEvent('load'),
        phone.tap('Share sticker'),
    ]);
    expect(await buildOf(phone.page)).not.toBe(first);
    await phone.role('button', 'Download sticker').waitFor();
});

test('a tab that cannot read what a newer build stored stops, and leaves it whole', async () => {
    const student = await world.student('Behind');
    const phone = await student.phone();
    await phone.tap('Start');
    await expect
        .poll(async () => (await student.ask('GET /timer')).timer)
        .not.toBeNull();
    const key = `account.${student.id}.ledger`;
    const newer = JSON.stringify({ version: 99, state: {} });
    const newerTab = await phone.context.newPage();
    await newerTab.goto(`${world.server.url}/health`);
    await newerTab.evaluate(([key, text]) => localStorage.setItem(key, text), [
        key,
        newer,
    ] as const);

    await phone.see(/^A newer version of the app saved this data/);
    expect(await newerTab.evaluate((key) => localStorage[key], key)).toBe(
        newer
    );
});

test('a phone’s browser reminds the user through the worker, and a tap opens the timer', async () => {
    const { phone } = await afterOneVisit('Reminded', {
        hasTouch: true,
        isMobile: true,
    });
    const { page } = phone;
    const shown: string[][] = [];
    await page.exposeFunction('noteShown', (...notice: string[]) =>
        shown.push(notice)
    );
    // The headless shell has no notification tray. A phone has no constructor.
    await page.evaluate(`
        window.Notification = { permission: 'granted' };
        ServiceWorkerRegistration.prototype.showNotification =
            (title, { tag }) => noteShown(title, tag);
        undefined`);
    await phone.tap('Length: Open');
    await phone.tap('25 min', 'radio');
    // Only the page's clock runs on, and a reply from the server would undo that.
    await phone.cutApi();
    await phone.tap('Start');
    await phone.see('Show on Lock Screen');
    await phone.tap('Hide timer');
    await page.clock.fastForward('25:00');
    await expect.poll(() => shown).toEqual([['Time’s up', 'time-up']]);

    await phone.context.serviceWorkers()[0]!.evaluate(`
        dispatchEvent(Object.assign(new Event('notificationclick'), {
            notification: { tag: 'time-up', close() {} },
            waitUntil() {},
        }))`);
    await phone.role('button', 'Hide timer').waitFor();
});

test('an iPhone is told how to install, once, and never with study left to sync', async () => {
    const student = await world.student('Installer');
    const phone = await student.phone({ hasTouch: true, isMobile: true });
    const hint = 'Put it on your Home Screen';
    await phone.context.addInitScript('navigator.standalone = false');
    await phone.page.reload();
    await phone.see(hint);

    await phone.context.setOffline(true);
    await world.timeSession(phone, 30);
    await phone.tap('Done');
    await phone.see('1 session waiting to sync');
    expect(await phone.text(hint).count()).toBe(0);

    await phone.context.setOffline(false);
    await phone.tap(`Dismiss: ${hint}`);
    await phone.page.reload();
    await phone.role('button', 'Start').waitFor();
    expect(await phone.text(hint).count()).toBe(0);
});
