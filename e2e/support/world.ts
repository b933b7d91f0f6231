import { MINUTE_MS } from '@study-timer-friends/rules';
import { randomUUID } from 'node:crypto';
import type { Browser } from 'playwright-core';
import { afterAll, afterEach, beforeAll, beforeEach, expect } from 'vitest';

import { testWeek } from '../../testing/clock';
import {
    BIOLOGY,
    CHEMISTRY,
    PHYSICS,
    timedSession,
} from '../../testing/students';
import { FAILURES, launchChromium, SHORT_VISITS } from './browser';
import { openPhone, type Phone, type PhoneOptions } from './phone';
import { startServer, type TestServer } from './server';

// The clocks agree only to a second, and 29:59 is not half an hour.
const SLACK_MS = 2000;

const THREE_SCIENCES = { subjectIds: [CHEMISTRY, PHYSICS, BIOLOGY] };

// One for all of a worker's files. It ends with the worker.
let launched: Promise<Browser> | undefined;

/**
 * A server for one test file, and a browser. Each test starts at 16:00 on the
 * Wednesday of a week that no other has used, so its boards are empty.
 */
export function setUpWorld() {
    let browser: Browser;
    const week = testWeek('2027-05-03');
    const phones: Phone[] = [];

    const world = {
        server: null as unknown as TestServer,
        date: week.date,
        at: week.at,
        /** Moves the server's clock and every phone's together. */
        setNow: (at: number) =>
            world.server.moveClocks(
                at,
                phones.map(({ context }) => context)
            ),
        goTo: (moment: string) => world.setNow(world.at(moment)),
        pass: (minutes: number) =>
            world.setNow(world.server.now() + minutes * MINUTE_MS + SLACK_MS),

        async phone(options?: PhoneOptions) {
            const phone = await openPhone(
                options?.browser ?? browser,
                world.server,
                options
            );
            phones.push(phone);
            return phone;
        },

        /** An account that has finished onboarding: Year 12 unless told. */
        async student(nickname: string, answers: object = THREE_SCIENCES) {
            const student = await world.server.signUp({ ...answers, nickname });
            const { ask, email, me } = student;
            return {
                ...student,
                call: (method: string, path: string, body?: object) =>
                    ask(`${method} ${path}`, body),
                points: async () => (await student.division()).points,
                study: (start: string, minutes: number, subject = 0) =>
                    ask(
                        'POST /sessions',
                        timedSession(
                            me.subjects[subject]!.id,
                            week.at(start),
                            minutes
                        )
                    ),
                /** The student's phone, signed in and on Focus. */
                async phone(options?: PhoneOptions) {
                    // As signing in leaves it, which its own tests go through.
                    const { token } = await world.server.signIn(email);
                    const stored = {
                        deviceId: randomUUID(),
                        'session-token': `${student.id} ${token}`,
                    };
                    const phone = await world.phone({ ...options, stored });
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
            (launched ??= launchChromium(SHORT_VISITS)),
            startServer({ date: week.date('Mon'), time: '09:00' }),
        ]);
    });
    beforeEach(async () => {
        week.moveToUnused();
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
    afterAll(() => world.server.close());
    return world;
}
