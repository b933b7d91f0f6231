import { execSync } from 'node:child_process';
import { chromium } from 'playwright-core';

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

/** Chromium from the PATH, unless CHROMIUM_PATH names another. */
export function launchChromium(flags: string[] = []) {
    const executablePath =
        process.env.CHROMIUM_PATH ??
        execSync(BROWSERS.map((name) => `command -v ${name}`).join(' || '))
            .toString()
            .trim();
    return chromium.launch({
        executablePath,
        args: ['--disable-quic', ...flags],
    });
}

/** A tall phone has a notch and a home bar, a small one a status bar. */
export function safeAreasOf({ width, height }: typeof PHONE) {
    if (width > 500) return {};
    return height > 800 ? { top: 47, bottom: 34 } : { top: 20 };
}
