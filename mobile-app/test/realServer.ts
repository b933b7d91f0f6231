import { addDays, MINUTE_MS } from '@study-timer-friends/rules';
import type { AxiosAdapter } from 'axios';
import { afterAll, afterEach, beforeAll, beforeEach, vi } from 'vitest';

import { buildServer } from '../../api/src/server';
import { at } from '../../testing/clock';
import { openTestDatabase } from '../../testing/database';
import * as students from '../../testing/students';

export { SYDNEY } from '../../testing/clock';
export const CHEMISTRY = {
    subjectId: students.CHEMISTRY,
    subjectName: 'Chemistry',
};
export const PHYSICS = { subjectId: students.PHYSICS, subjectName: 'Physics' };

export type RealServer = ReturnType<typeof setUpRealServer>;
export type Student = Awaited<ReturnType<RealServer['student']>>;

/** The real API on a real database, called in process, on a clock that we move. */
export function setUpRealServer() {
    let app: Awaited<ReturnType<typeof buildServer>>;
    let discard: () => Promise<void>;

    const transport: AxiosAdapter = async (config) => {
        const query = Object.entries(config.params ?? {}).filter(
            ([, value]) => value !== undefined
        );
        const reply = await app.inject({
            method: config.method as 'get',
            url: config.url,
            query: Object.fromEntries(
                query.map(([name, value]) => [name, String(value)])
            ),
            headers: config.headers.toJSON(true) as Record<string, string>,
            payload: config.data,
        });
        const headers = reply.headers as Record<string, string>;
        return {
            status: reply.statusCode,
            statusText: '',
            headers,
            data: reply.body,
            config,
        };
    };

    const server = {
        now: 0,
        /** The Tuesday that the present test plays on. */
        date: '2027-01-05',
        transport,
        goTo(time: string, daysLater = 0) {
            server.now = at(`${addDays(server.date, daysLater)} ${time}`);
        },
        pass(minutes: number) {
            server.now += Math.round(minutes * MINUTE_MS);
        },
        nextWeek() {
            server.date = addDays(server.date, 7);
            server.goTo('16:00');
        },
        async signIn(email: string) {
            const { token, id } = await students.signIn(app, { email });
            return { token, userId: id };
        },
        async student(answers?: students.Answers) {
            const student = await students.signUp(app, answers);
            return {
                ...student,
                userId: student.id,
                /** Posts `body`, or without one reads. */
                ask: (path: string, body?: object) =>
                    student.ask(`${body ? 'POST' : 'GET'} ${path}`, body),
            };
        },
    };

    beforeAll(async () => {
        server.goTo('16:00');
        const opened = await openTestDatabase();
        discard = opened.discard;
        app = await buildServer({
            database: opened.database,
            clock: () => server.now,
            codeDelivery: { kind: 'fixed' },
        });
        await app.ready();
    });
    beforeEach(() => {
        server.nextWeek();
        // The sender's retries then happen only when a test says so.
        vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    });
    afterEach(() => void vi.useRealTimers());
    afterAll(async () => {
        await app.close();
        await discard();
    });
    return server;
}
