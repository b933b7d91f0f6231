import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';

import { metrics } from '../mobile-app/theme';
import { launchChromium } from './support/browser';
import { unseenStops } from './support/keyboard';
import { openPhone, type Phone } from './support/phone';
import { startServer } from './support/server';
import { tourOnboarding, tourSampleAccount } from './support/tour';

const TIMEOUT_MS = 420_000;

async function axeFaults(page: Page) {
    // The builder would send and compile a megabyte again for each screen.
    const isLoaded = await page.evaluate(() => 'axe' in window);
    const axeSource = isLoaded ? ';' : undefined;
    const { violations } = await new AxeBuilder({ page, axeSource })
        .setLegacyMode()
        .options({ resultTypes: ['violations'] })
        .analyze();
    return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) =>
            nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`)
        );
}

async function smallTargets(page: Page) {
    const roles = ['button', 'radio', 'checkbox', 'tab'] as const;
    const found = roles.map((role) =>
        page.getByRole(role).evaluateAll((controls) =>
            controls
                // One that left after it was found would measure nothing.
                .filter((control) => control.isConnected)
                .filter((control) => {
                    const { width, height } = control.getBoundingClientRect();
                    return Math.min(width, height) < 43.5;
                })
                .map(
                    (control) =>
                        `under 44 points: ${control.ariaLabel ?? control.textContent}`
                )
        )
    );
    return (await Promise.all(found)).flat();
}

test.each([
    ['light', 320, 568],
    ['dark', 390, 844],
    ['light', 1366, 768],
] as const)(
    'no screen has a serious fault, a small target or unseen focus, in %s at %i wide',
    async (colorScheme, width, height) => {
        const server = await startServer({
            date: '2027-09-23',
            time: '17:00',
            demo: true,
        });
        const browser = await launchChromium();
        const faults: string[] = [];
        const check = (phone: Phone) => async (screen: string) => {
            await phone.untilQuiet();
            const found = [
                ...(await axeFaults(phone.page)),
                ...(await smallTargets(phone.page)),
                ...(width >= metrics.wide ? await unseenStops(phone.page) : []),
                ...phone.crashes,
            ];
            faults.push(...found.map((fault) => `${screen}: ${fault}`));
        };
        try {
            const options = { colorScheme, viewport: { width, height } };
            const newcomer = await openPhone(browser, server, options);
            await tourOnboarding(newcomer, 'Newcomer', check(newcomer));
            const regular = await openPhone(browser, server, options);
            await tourSampleAccount(regular, server, check(regular));
        } finally {
            await browser.close();
            await server.close();
        }
        expect(faults).toEqual([]);
    },
    TIMEOUT_MS
);
