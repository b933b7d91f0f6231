// Pictures every screen: npm run screenshots -- [light|dark] [WIDTHxHEIGHT]
import { metrics } from '../mobile-app/theme';
import { SYDNEY } from '../testing/clock';
import { launchChromium } from './support/browser';
import { openPhone, type Phone } from './support/phone';
import { startServer } from './support/server';
import { tourOnboarding, tourSampleAccount } from './support/tour';

const [scheme = 'dark', size = '390x844'] = process.argv.slice(2);
const [width = 0, height = 0] = size.split('x').map(Number);
const options = {
    colorScheme: scheme === 'light' ? 'light' : 'dark',
    viewport: { width, height },
    locale: 'en-AU',
    deviceScaleFactor: 2,
    hasTouch: width < metrics.wide,
} as const;

const picture = (phone: Phone) => async (screen: string) => {
    await phone.page.mouse.move(0, 0);
    await phone.untilQuiet();
    await phone.page.screenshot({
        path: `e2e/screenshots/${scheme}-${width}/${screen}.png`,
    });
};

// The demo fills its days in the server's own zone.
process.env.TZ = SYDNEY;
const server = await startServer({
    date: '2027-09-23',
    time: '21:15',
    demo: true,
});
const browser = await launchChromium();
try {
    const newcomer = await openPhone(browser, server, options);
    await tourOnboarding(newcomer, 'Banksia', picture(newcomer));
    const regular = await openPhone(browser, server, options);
    await tourSampleAccount(regular, server, picture(regular));
} finally {
    await browser.close();
    await server.close();
}
