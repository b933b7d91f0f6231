import {
    addDays,
    instantAt,
    MINUTE_MS,
    toIso,
} from '@study-timer-friends/rules';
import type { FastifyInstance } from 'fastify';
import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeAll, beforeEach } from 'vitest';

import type { Database } from '@/db/database';
import { buildServer, type ServerOptions } from '@/server';

import { createClient, type Input } from './client';
import { openTestDatabase } from './database';
import { openSocket } from './sockets';

export const SYDNEY = 'Australia/Sydney';
export const CHEMISTRY = 'hsc-chemistry';
export const PHYSICS = 'hsc-physics';
export const BIOLOGY = 'hsc-biology';

const DAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

const HIGH_SCHOOL = {
    segment: 'highschool',
    schoolName: 'Sample High',
    schoolState: 'NSW',
    yearGroup: 12,
    subjectIds: [CHEMISTRY, PHYSICS],
};

export type Api = ReturnType<typeof setUpApi>;
export type Student = Awaited<ReturnType<Api['student']>>;

/**
 * One server and database for a test file. Each test starts at noon on the
 * Wednesday of a week that no other has used, so its boards are empty.
 */
export function setUpApi() {
    let monday = '2027-06-07';
    let students = 0;
    let discard: () => Promise<void>;
    const cleanUps: (() => unknown)[] = [];

    const api = {
        now: 0,
        app: null as unknown as FastifyInstance,
        database: null as unknown as Database,

        /** `Tue 16:00` in this test's week, `Mon+1 09:00` in the next. */
        at(moment: string) {
            const [day = '', time = ''] = moment.split(' ');
            const days =
                DAYS.indexOf(day.slice(0, 3)) + 7 * Number(day.slice(3));
            return instantAt(addDays(monday, days), time, SYDNEY);
        },
        iso: (moment: string) => toIso(api.at(moment)),
        goTo(moment: string) {
            api.now = api.at(moment);
        },
        skipWeeks() {
            monday = addDays(monday, 21);
            api.goTo('Wed 12:00');
        },

        /** Another process on the same database, closed after the test. */
        async secondServer(options: Partial<ServerOptions> = {}) {
            const app = await serve(options);
            cleanUps.push(() => app.close());
            return app;
        },

        async signIn(email = `${randomUUID()}@example.com`) {
            const guest = createClient(api.app);
            await guest.call('requestCode', { email });
            const { token, userId, isNew } = await guest.call('verifyCode', {
                email,
                code: '000000',
            });
            const client = createClient(api.app, token);
            async function connect(app = api.app) {
                const socket = await openSocket(app, token);
                cleanUps.push(() => socket.close());
                return socket;
            }
            return { ...client, id: userId, email, token, isNew, connect };
        },

        /** A Year 12 student in Sydney, unless `answers` says otherwise. */
        async student(answers: Input = {}) {
            const account = await api.signIn();
            students += 1;
            const me = await account.call('completeOnboarding', {
                ...(!answers.segment && HIGH_SCHOOL),
                nickname: `Student ${students}`,
                timezone: SYDNEY,
                ...answers,
            });
            const subjectId = me.subjects[0]!.id;

            const session = (start: string, minutes: number, rest?: Input) => ({
                id: randomUUID(),
                subjectId,
                source: 'timed',
                startedAt: api.iso(start),
                endedAt: toIso(api.at(start) + minutes * MINUTE_MS),
                ...rest,
            });
            const timer = (rest?: Input) => ({
                id: randomUUID(),
                deviceId: 'phone',
                subjectId,
                startedAt: toIso(api.now),
                ...rest,
            });
            return {
                ...account,
                me,
                nickname: me.nickname!,
                subjectId,
                session,
                timer,
                study: (...details: Parameters<typeof session>) =>
                    account.call('postSession', session(...details)),
                start: (rest?: Input) =>
                    account.call('startTimer', timer(rest)),
                division: () => account.call('getDivision'),
                board: (id = subjectId) =>
                    account.call('getSubjectBoard', { subjectId: id }),
            };
        },
    };

    async function serve(options: Partial<ServerOptions> = {}) {
        const app = await buildServer({
            database: api.database,
            clock: () => api.now,
            codeDelivery: { kind: 'fixed' },
            ...options,
        });
        await app.listen({ host: '127.0.0.1', port: 0 });
        return app;
    }

    beforeAll(async () => {
        ({ database: api.database, discard } = await openTestDatabase());
        api.app = await serve();
    });
    beforeEach(api.skipWeeks);
    afterEach(async () => {
        for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
    });
    afterAll(async () => {
        await api.app.close();
        await discard();
    });
    return api;
}

export async function universityStudent(
    api: Api,
    search: string,
    units = ['Calculus']
) {
    const reader = await api.signIn();
    const { items } = await reader.call('searchUniversities', { q: search });
    const universityId = items[0]!.id;
    return api.student({ segment: 'university', universityId, units });
}

/** A squad that the first student made and the rest joined by code. */
export async function squadOf(admin: Student, ...members: Student[]) {
    const squad = await admin.call('createSquad', { name: 'Library' });
    const { id, inviteCode } = squad;
    for (const member of members)
        await member.call('joinSquad', { inviteCode });
    return {
        id,
        inviteCode,
        /** One member's row, as another sees it. */
        async row(viewer: Student, member: Student) {
            const { members } = await viewer.call('getSquad', { id });
            return members.find(({ userId }) => userId === member.id);
        },
    };
}
