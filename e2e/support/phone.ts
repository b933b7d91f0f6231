import type { Browser, BrowserContextOptions, Page } from 'playwright-core';

import { SYDNEY } from '../../testing/clock';
import { PHONE, safeAreasOf } from './browser';
import { tapDeliberately, watchTaps } from './deliberateTap';
import { watchCalls } from './quiet';
import type { TestServer } from './server';

const NOT_IN_A_HIDDEN_TAB = ':not([aria-hidden="true"] *)';

export type Phone = Awaited<ReturnType<typeof openPhone>>;

export interface PhoneOptions extends BrowserContextOptions {
    /** Playwright's clock replaces the page's timers, which a benchmark cannot have. */
    ownClock?: boolean;
    /** In place of the one that tests share. */
    browser?: Browser;
    /** What its local storage holds when the app first opens. */
    stored?: Record<string, string>;
}

/** One device with its own storage, driven by what a person can see. */
export async function openPhone(
    browser: Browser,
    server: TestServer,
    { ownClock, stored = {}, browser: _, ...options }: PhoneOptions = {}
) {
    const context = await browser.newContext({
        viewport: PHONE,
        timezoneId: SYDNEY,
        // A 24-hour device.
        locale: 'en-GB',
        // A click that is aimed at a sliding sheet can miss.
        reducedMotion: 'reduce',
        permissions: ['notifications', 'clipboard-read', 'clipboard-write'],
        // A request that a worker makes escapes the tests' routes.
        serviceWorkers: 'block',
        ...options,
    });
    context.setDefaultTimeout(20_000);
    // The headless shell never reports a change here. Without it, as in Safari
    // and Firefox, NetInfo listens to the `online` and `offline` events.
    await context.addInitScript('delete Navigator.prototype.connection');
    if (!ownClock) await context.clock.setSystemTime(server.now());
    await watchTaps(context);
    const untilQuiet = watchCalls(context);
    const crashes: Error[] = [];
    context.on('weberror', (failure) => crashes.push(failure.error()));

    await context.addInitScript(() =>
        document.addEventListener('securitypolicyviolation', (refused) => {
            const { violatedDirective, blockedURI } = refused;
            throw new Error(
                `The page’s ${violatedDirective} refused ${blockedURI}`
            );
        })
    );

    const named = (name: string | RegExp) => ({ name, exact: true });
    const phone = {
        context,
        crashes,
        page: null as unknown as Page,
        taps: 0,

        async open() {
            phone.page = await context.newPage();
            await phone.setSafeAreas(safeAreasOf(options.viewport ?? PHONE));
            await phone.page.goto(server.url);
        },
        async setSafeAreas(
            insets: Partial<Record<'top' | 'bottom' | 'left' | 'right', number>>
        ) {
            const devTools = await context.newCDPSession(phone.page);
            await devTools.send('Emulation.setSafeAreaInsetsOverride', {
                insets,
            });
        },
        /** Leaves the app's own files, which a phone has installed, and cuts the API. */
        async cutApi(signInPage = false) {
            await context.routeWebSocket(/socket\.io/, (socket) =>
                socket.close()
            );
            await context.route('**/*', (route) => {
                if (route.request().resourceType() !== 'xhr')
                    return route.continue();
                return signInPage
                    ? route.fulfill({
                          contentType: 'text/html',
                          body: '<h1>Library wifi</h1>',
                      })
                    : route.abort();
            });
        },
        untilQuiet: () => untilQuiet(phone.page),
        /** The cache is saved a moment after it changes. */
        async untilCached(words: string) {
            await phone.untilQuiet();
            await phone.page.waitForFunction(
                (text) =>
                    Object.entries(localStorage).some(
                        ([key, value]) =>
                            key.endsWith('.cache') && value.includes(text)
                    ),
                words
            );
        },
        /** As the system does: with no chance to tidy up. */
        kill: () => phone.page.close(),

        role: (role: Parameters<Page['getByRole']>[0], name: string | RegExp) =>
            phone.page.getByRole(role, named(name)).last(),
        text: (text: string | RegExp) =>
            phone.page
                .getByText(text, { exact: true })
                .and(phone.page.locator(NOT_IN_A_HIDDEN_TAB))
                .filter({ visible: true })
                .last(),
        field: (label: string) =>
            phone.page
                .getByLabel(label, { exact: true })
                .filter({ visible: true })
                .last(),
        see: (text: string | RegExp) => phone.text(text).waitFor(),
        notSee: (text: string | RegExp) =>
            phone.text(text).waitFor({ state: 'detached' }),
        async tap(
            name: string | RegExp,
            role: Parameters<Page['getByRole']>[0] = 'button'
        ) {
            phone.taps += 1;
            await tapDeliberately(phone.role(role, name));
        },
        tab: (name: string) => phone.tap(name, 'tab'),
        async back() {
            await tapDeliberately(phone.field('Go back'));
        },
        /** Counts a tap when the field did not have the keyboard already. */
        async type(label: string, text: string) {
            const field = phone.field(label);
            const focused = await field.evaluate(
                (input) => input === document.activeElement
            );
            if (!focused) phone.taps += 1;
            await field.fill(text);
        },
        async signIn(email: string) {
            await phone.type('E-mail', email);
            await phone.tap('Send code');
            await phone.field('Sign-in code').waitFor();
            await phone.type(
                'Sign-in code',
                server.codeFor(email.trim().toLowerCase())
            );
        },
        digits: () => phone.page.getByRole('timer').innerText(),
        today: () =>
            phone.page.getByLabel(/^Today: /).getAttribute('aria-label'),
    };
    // Playwright's `storageState` would start a page of its own for this.
    const storing = await context.addInitScript((items) => {
        if (location.host) Object.assign(localStorage, items);
    }, stored);
    await phone.open();
    await storing.dispose();
    return phone;
}
