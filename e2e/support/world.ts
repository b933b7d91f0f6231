import {
    addDays,
    instantAt,
    MINUTE_MS,
    toIso,
} from '@study-timer-friends/rules';
import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import type { Browser, BrowserContextOptions } from 'playwright-core';
import { afterAll, afterEach, beforeAll, beforeEach, expect } from 'vitest';

import { launchChromium, SYDNEY } from './browser';
import { openPhone, type Phone } from './phone';
import { startServer, type TestServer } from './server';

const FAILURES = fileURLToPath(
    new URL('../screenshots/failed', import.meta.url)
);
const DAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

// The clocks agree only to a second, and 29:59 is not half an hour.
const SLACK_MS = 2000;

const YEAR_12 = {
    segment: 'highschool',
    schoolName: 'Sample High',
    schoolState: 'NSW',
    yearGroup: 12,
    subjectIds: ['hsc-chemistry', 'hsc-physics', 'hsc-biology'],
};

/**
 * A server and a browser for one test file. Each test starts at 16:00 on the
 * Wednesday of a week that no other has used, so its boards are empty.
 */
export function setUpWorld() {
    let browser: Browser;
    let monday = '2027-05-03';
    const phones: Phone[] = [];

    const world = {
        server: null as unknown as TestServer,
        /** `Tue` in this test's week, `Mon+1` in the next. */
        date: (day: string) =>
            addDays(
                monday,
                DAYS.indexOf(day.slice(0, 3)) + 7 * Number(day.slice(3))
            ),
        at(moment: string) {
            const [day = '', time = ''] = moment.split(' ');
            return instantAt(world.date(day), time, SYDNEY);
        },
        /** Moves the server's clock and every phone's together. */
        setNow: (at: number) =>
            world.server.moveClocks(
                at,
                phones.map(({ context }) => context)
            ),
        goTo: (moment: string) => world.setNow(world.at(moment)),
        pass: (minutes: number) =>
            world.setNow(world.server.now() + minutes * MINUTE_MS + SLACK_MS),

        async phone(options?: BrowserContextOptions) {
            const phone = await openPhone(browser, world.server, options);
            phones.push(phone);
            return phone;
        },

        /** An account that has finished onboarding: Year 12 unless told. */
        async student(nickname: string, answers: object = YEAR_12) {
            const email = `${randomUUID()}@example.com`;
            const token = await world.server.tokenFor(email);
            const call = (
                method: 'GET' | 'POST' | 'PATCH',
                path: string,
                body?: object
            ) => world.server.call(token, method, path, body);
            const me = await call('POST', '/me/onboarding', {
                ...answers,
                nickname,
                timezone: SYDNEY,
            });
            return {
                id: me.id as string,
                email,
                call,
                sessions: async () => (await call('GET', '/sessions')).items,
                points: async () =>
                    (await call('GET', '/league/division')).points,
                study: (start: string, minutes: number, subject = 0) =>
                    call('POST', '/sessions', {
                        id: randomUUID(),
                        subjectId: me.subjects[subject].id,
                        source: 'timed',
                        startedAt: toIso(world.at(start)),
                        endedAt: toIso(world.at(start) + minutes * MINUTE_MS),
                    }),
                /** A phone of hers, signed in and on Focus. */
                async phone(options?: BrowserContextOptions) {
                    const phone = await world.phone(options);
                    await phone.signIn(email);
                    await phone.role('button', 'Start').waitFor();
                    return phone;
                },
            };
        },

        async timeSession(phone: Phone, minutes: number) {
            await phone.tap('Start');
            await world.pass(minutes);
            await phone.tap('Finish');
        },
    };

    beforeAll(async () => {
        [browser, world.server] = await Promise.all([
            launchChromium(),
            startServer({ date: monday, time: '09:00' }),
        ]);
    });
    beforeEach(async () => {
        monday = addDays(monday, 21);
        await world.goTo('Wed 16:00');
    });
    afterEach(async ({ task }) => {
        const used = phones.splice(0);
        if (task.result?.state === 'fail') {
            const open = used.filter(({ page }) => !page.isClosed());
            for (const [index, { page }] of open.entries()) {
                await page.screenshot({
                    path: `${FAILURES}/${task.id}-${index}.png`,
                });
            }
        }
        await Promise.all(used.map(({ context }) => context.close()));
        expect(used.flatMap(({ crashes }) => crashes)).toEqual([]);
    });
    afterAll(async () => {
        await browser.close();
        await world.server.close();
    });
    return world;
}
