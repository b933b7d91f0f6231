// Safari's engine, as WebKitGTK, driven by what a person can see.
import { execSync, spawnSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Builder, By, type WebDriver } from 'selenium-webdriver';
import { expect, onTestFinished } from 'vitest';

import { SECOND_TAP } from '../../mobile-app/hooks/secondTap';
import { freePort } from '../../testing/scratch';
import { FAILURES, PHONE } from './browser';
import { runBeside, startDesktop } from './desktop';

// Or its toolbar keeps the window wider than a phone.
const NARROW = 'button,entry,toolbar,toolitem{padding:0;margin:0;min-width:0}';

// Runs in the page. The last match that shows, by its label or else its words.
const FIND = `
    const [selector, pattern] = [arguments[0], new RegExp(arguments[1])];
    return [...document.querySelectorAll(selector)].findLast((element) =>
        element.getClientRects().length > 0 &&
        !element.closest('[aria-hidden=true], [aria-disabled=true]') &&
        pattern.test(element.getAttribute('aria-label') ??
            element.innerText.replace(/[\\uE000-\\uF8FF\\u{F0000}-\\u{FFFFF}]/gu, '').trim())
    ) ?? null;
`;
const CONTROLS =
    'button, [role=button], [role=radio], [role=checkbox], [role=tab]';

async function startDriver(timezone: string) {
    const desktop = await startDesktop();
    const styles = join(desktop.HOME, '.config/gtk-3.0');
    mkdirSync(styles, { recursive: true });
    writeFileSync(join(styles, 'gtk.css'), NARROW);

    const port = await freePort();
    const url = `http://127.0.0.1:${port}`;
    const env = { ...desktop, TZ: timezone };
    const { pid } = runBeside(
        'WebKitWebDriver',
        ['--host=127.0.0.1', `--port=${port}`],
        env
    );
    await expect.poll(() => fetch(`${url}/status`)).toMatchObject({ ok: true });

    const [binary] = String(
        execSync('ls /usr/lib/*/webkit2gtk-4.1/MiniBrowser')
    ).split('\n');
    const driver: WebDriver = await new Builder()
        .usingServer(url)
        .withCapabilities({
            browserName: 'MiniBrowser',
            'webkitgtk:browserOptions': { binary, args: ['--automation'] },
        })
        .build();
    onTestFinished(async ({ task }) => {
        if (task.result?.state === 'fail') {
            mkdirSync(FAILURES, { recursive: true });
            writeFileSync(
                join(FAILURES, `${task.id}.png`),
                await driver.takeScreenshot(),
                'base64'
            );
        }
        await driver.quit();
    });
    await driver.manage().window().setRect(PHONE);
    return { driver, pid };
}

/** Of a process and all that it started, with shared pages counted once. */
function memoryMbUnder(pid: number): number {
    const [, kb] = /^Pss:\s+(\d+)/m.exec(
        readFileSync(`/proc/${pid}/smaps_rollup`, 'utf8')
    )!;
    const children =
        String(spawnSync('pgrep', ['-P', String(pid)]).stdout).match(/\d+/g) ??
        [];
    return children
        .map(Number)
        .reduce((sum, child) => sum + memoryMbUnder(child), Number(kb) / 1024);
}

export async function openWebKit(timezone: string) {
    const { driver, pid } = await startDriver(timezone);
    const find = (selector: string, name: string | RegExp) =>
        driver.wait(
            By.js(
                FIND,
                selector,
                typeof name === 'string' ? `^${name}$` : name.source
            ),
            30_000,
            `Nothing reads ${name}`
        ) as ReturnType<WebDriver['findElement']>;

    return {
        driver,
        memoryMb: () => memoryMbUnder(pid!),
        see: (words: string | RegExp) => find('div, h1, h2', words),
        async tap(name: string | RegExp) {
            await find(CONTROLS, name);
            // Past a sheet's slide, and past what the app takes for a double tap.
            await driver.sleep(SECOND_TAP.withinMs);
            await (await find(CONTROLS, name)).click();
        },
        type: async (label: string, ...keys: string[]) =>
            (await find('input', label)).sendKeys(...keys),
        digits: () => driver.findElement(By.css('[role=timer]')).getText(),
    };
}
