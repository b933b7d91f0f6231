// Run once for each release. It saves what the app holds on a device that has
// been offline, with every sort of write waiting, in mobile-app/fixtures.
import { MINUTE_MS } from '@study-timer-friends/rules';
import { mkdirSync, writeFileSync } from 'node:fs';

import { version } from '../package.json';
import { launchChromium } from './support/browser';
import { openPhone } from './support/phone';
import { startServer } from './support/server';

const server = await startServer({ date: '2027-01-05', time: '16:00' });
const browser = await launchChromium();
try {
    const phone = await openPhone(browser, server);
    const pass = (minutes: number) =>
        server.moveClocks(server.now() + minutes * MINUTE_MS + 2000, [
            phone.context,
        ]);
    async function study(minutes: number) {
        await phone.tap('Start');
        await pass(minutes);
        await phone.tap('Finish');
    }

    await phone.signIn('sample@example.com');
    await phone.tap(/^High school/, 'radio');
    await phone.type('Nickname', 'Sample');
    await phone.tap('Continue');
    await phone.type('Find your school', 'james ruse');
    await phone.tap(/^James Ruse/);
    await phone.tap('Year 12', 'radio');
    await phone.tap('Chemistry', 'checkbox');
    await phone.tap('Physics', 'checkbox');
    await phone.tap('Save 2 subjects');
    await study(30);
    await phone.tap('Done');
    await phone.tab('League');
    await phone.see('Sample (you)');
    await phone.untilCached('"division"');

    await phone.context.setOffline(true);
    await phone.tab('Focus');
    await study(45);
    await phone.type('Note', '中文 notes');
    await phone.tap('Done');
    await phone.tap(/^Add your exam dates/);
    await phone.tap(/^Physics, Written exam/);
    await phone.tap('Save');
    await phone.back();
    await phone.tap(/Next exam/);
    await phone.tab('Subjects');
    await phone.tap(/^Chemistry/);
    await phone.tap('Add a paper I sat');
    await phone.type('Name', '2025 HSC');
    await phone.type('Mark', '68');
    await phone.tap('Save');
    await phone.back();
    await phone.back();
    await phone.tap('Set a daily goal');
    await phone.tap('2 h', 'radio');
    await phone.tap('Length: Open');
    await phone.tap('25 min', 'radio');
    await phone.tab('Plan');
    await phone.tap('Add task');
    await phone.type('Task', 'Prac report');
    await phone.type('Day', '2027-01-07');
    await phone.tap('Save');
    await phone.tap('Add task');
    await phone.type('Task', 'Past paper');
    await phone.tap('Physics', 'radio');
    await phone.tap('Save');
    await phone.tap('Start Past paper');
    await pass(10);
    await phone.tap('Pause');
    await phone.see('Paused');

    const { 'session-token': credentials, ...items } =
        await phone.page.evaluate<Record<string, string>>(
            '({ ...localStorage })'
        );
    const fixture = {
        now: server.now(),
        userId: credentials?.split(' ')[0],
        items,
    };
    mkdirSync('mobile-app/fixtures', { recursive: true });
    writeFileSync(
        `mobile-app/fixtures/${version}.json`,
        `${JSON.stringify(fixture, null, 4)}\n`
    );
} finally {
    await browser.close();
    await server.close();
}
