import { execSync } from 'node:child_process';
import { chromium } from 'playwright-core';

export const PHONE = { width: 390, height: 844 };

/** Chromium from the PATH, unless CHROMIUM_PATH names another. */
export function launchChromium() {
    const executablePath =
        process.env.CHROMIUM_PATH ??
        execSync('command -v chromium || command -v google-chrome')
            .toString()
            .trim();
    return chromium.launch({ executablePath, args: ['--disable-quic'] });
}
