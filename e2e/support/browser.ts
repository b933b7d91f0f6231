import { execSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { chromium } from 'playwright-core';

/** Where a test that fails leaves its last screens. */
export const FAILURES = fileURLToPath(
    new URL('../screenshots/failed', import.meta.url)
);

export const PHONE = { width: 390, height: 844 };

// The headless shell draws no browser window, which saves a third of the work.
const BROWSERS = ['chromium-headless-shell', 'chromium', 'google-chrome'];

/** For pages that last seconds: few processes, and no eager or optimised compiling. */
export const SHORT_VISITS = [
    '--disable-site-isolation-trials',
    '--disable-gpu',
    '--in-process-gpu',
    '--js-flags=--max-lazy --max-opt=1 --single-threaded-gc --min-semi-space-size=16',
];

/** Chromium from the PATH, unless CHROMIUM_PATH names another. With a desktop, it has a window. */
export function launchChromium(
    flags: string[] = [],
    desktop?: NodeJS.ProcessEnv
) {
    const names = desktop ? BROWSERS.slice(1) : BROWSERS;
    const executablePath =
        process.env.CHROMIUM_PATH ??
        execSync(names.map((name) => `command -v ${name}`).join(' || '))
            .toString()
            .trim();
    return chromium.launch({
        executablePath,
        args: ['--disable-quic', ...flags],
        headless: !desktop,
        env: desktop,
    });
}

/** A tall phone has a notch and a home bar, a small one a status bar. */
export function safeAreasOf({ width, height }: typeof PHONE) {
    if (width > 500) return {};
    return height > 800 ? { top: 47, bottom: 34 } : { top: 20 };
}
