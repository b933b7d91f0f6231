import { addDays, instantAt, MINUTE_MS } from '@study-timer-friends/rules';
import type { AxiosAdapter } from 'axios';
import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeAll, beforeEach, vi } from 'vitest';

import { openDatabase } from '../../api/src/db/database';
import { buildServer } from '../../api/src/server';

export const SYDNEY = 'Australia/Sydney';
export const CHEMISTRY = {
    subjectId: 'hsc-chemistry',
    subjectName: 'Chemistry',
};
export const PHYSICS = { subjectId: 'hsc-physics', subjectName: 'Physics' };

export type RealServer = ReturnType<typeof setUpRealServer>;
export type Student = Awaited<ReturnType<RealServer['student']>>;

/** The real API on a real database, called in process, on a clock that we move. */
export function setUpRealServer() {
    let app: Awaited<ReturnType<typeof buildServer>>;
    let database: Awaited<ReturnType<typeof openDatabase>>;
    let students = 0;

    async function call(token: string | null, url: string, payload?: object) {
        const headers = token ? { authorization: `Bearer ${token}` } : {};
        const reply = await app.inject({
            method: payload ? 'POST' : 'GET',
            url,
            headers,
            payload,
        });
        if (reply.statusCode >= 400) throw new Error(`${url}: ${reply.body}`);
        return reply.body ? reply.json() : null;
    }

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
            server.now = instantAt(
                addDays(server.date, daysLater),
                time,
                SYDNEY
            );
        },
        pass(minutes: number) {
            server.now += Math.round(minutes * MINUTE_MS);
        },
        nextWeek() {
            server.date = addDays(server.date, 7);
            server.goTo('16:00');
        },
        async signIn(email: string) {
            await call(null, '/auth/request-code', { email });
            const { token, userId } = await call(null, '/auth/verify', {
                email,
                code: '000000',
            });
            return { token: token as string, userId: userId as string };
        },
        async student() {
            const email = `${randomUUID()}@example.com`;
            const credentials = await server.signIn(email);
            const ask = (url: string, payload?: object) =>
                call(credentials.token, url, payload);
            const me = await ask('/me/onboarding', {
                segment: 'highschool',
                nickname: `Student ${(students += 1)}`,
                timezone: SYDNEY,
                schoolName: 'Sample High',
                schoolState: 'NSW',
                yearGroup: 12,
                subjectIds: [CHEMISTRY.subjectId, PHYSICS.subjectId],
            });
            return {
                ...credentials,
                email,
                me,
                ask,
                sessions: async () => (await ask('/sessions?limit=500')).items,
                division: () => ask('/league/division'),
            };
        },
    };

    beforeAll(async () => {
        server.goTo('16:00');
        database = await openDatabase({ kind: 'memory' });
        app = await buildServer({
            database,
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
        await database.close();
    });
    return server;
}
