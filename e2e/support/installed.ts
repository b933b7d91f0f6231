import { WORKER_FILE } from '@study-timer-friends/rules';
import { createHash } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import type { Page } from 'playwright-core';
import { expect, onTestFinished } from 'vitest';

import { filesOf } from '../../scripts/web/files';
import { addServiceWorker } from '../../scripts/web/worker';
import { scratchFolder } from '../../testing/scratch';
import { WEB_EXPORT } from './server';

/** The export as a later release would have it, with every chunk under a new name. */
export async function makeNextBuild(): Promise<string> {
    const { path: folder, remove } = scratchFolder();
    onTestFinished(remove);
    const renamed = (text: string) =>
        text.replace(/[\da-f]{32}(?=\.js)/g, (hash) =>
            createHash('md5').update(hash).digest('hex')
        );
    for (const { name, content } of filesOf(WEB_EXPORT)) {
        if (name === WORKER_FILE || /\.(br|gz)$/.test(name)) continue;
        const copy = join(folder, renamed(name));
        mkdirSync(dirname(copy), { recursive: true });
        writeFileSync(
            copy,
            /\.(html|js)$/.test(name)
                ? renamed(String(content)).replace(/<meta name="build".*?>/, '')
                : content
        );
    }
    await addServiceWorker(folder);
    return folder;
}

export const buildOf = (page: Page) =>
    page.locator('meta[name="build"]').getAttribute('content');

export const untilInstalled = (page: Page) =>
    expect
        .poll(() => page.evaluate('navigator.serviceWorker.controller?.state'))
        .toBe('activated');

const nextWorkerState = (page: Page) =>
    page.evaluate(async () => {
        const registration = await navigator.serviceWorker.ready;
        return new Promise<string>((resolve) => {
            registration.onupdatefound = () => {
                const worker = registration.installing!;
                worker.onstatechange = () =>
                    /activated|redundant/.test(worker.state) &&
                    resolve(worker.state);
            };
        });
    });

/** A headless page is always visible, so this only tells it otherwise. */
export const setHidden = (page: Page, hidden: boolean) =>
    page.evaluate((hidden) => {
        Object.defineProperties(document, {
            hidden: { value: hidden, configurable: true },
            visibilityState: {
                value: hidden ? 'hidden' : 'visible',
                configurable: true,
            },
        });
        document.dispatchEvent(new Event('visibilitychange'));
    }, hidden);

// A check that is asked for while another is under way gets that one's answer.
const RECHECK = { interval: 500 };

/** Returns to the page until it has found a worker whose install fails. */
export async function untilUpdateFails(page: Page) {
    let state: string | undefined;
    void nextWorkerState(page).then((reached) => (state = reached));
    await expect
        .poll(() => setHidden(page, false).then(() => state), RECHECK)
        .toBe('redundant');
}

/**
 * A request that lands as the old worker steps down revives it, and the new one
 * then waits for it to fall idle. This stands in for that quiet spell.
 */
async function retireOldWorker(page: Page) {
    const isOutstaying = await page.evaluate(
        async () => (await navigator.serviceWorker.ready).waiting !== null
    );
    if (!isOutstaying) return;
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('ServiceWorker.enable');
    await devTools.send('ServiceWorker.stopAllWorkers');
    await devTools.detach();
}

/** Leaves the page until a launch would get a newer build than it has. */
export async function untilUpdated(page: Page) {
    const build = await buildOf(page);
    async function served() {
        await retireOldWorker(page);
        await setHidden(page, true);
        return page.evaluate(async () => (await fetch('/index.html')).text());
    }
    await expect.poll(served, RECHECK).not.toContain(build);
}

export const keptFiles = (page: Page) =>
    page.evaluate(async () => {
        const cache = await caches.open((await caches.keys())[0]!);
        return (await cache.keys()).map(({ url }) => new URL(url).pathname);
    });
