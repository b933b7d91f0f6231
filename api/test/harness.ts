import { toIso } from '@study-timer-friends/rules';
import type { FastifyInstance } from 'fastify';
import { afterAll, afterEach, beforeAll, beforeEach } from 'vitest';

import type { Database } from '@/db/database';
import { buildServer, type ServerOptions } from '@/server';

import { testWeek } from '../../testing/clock';
import { openTestDatabase } from '../../testing/database';
import {
    type Account,
    newTimer,
    signIn,
    signUp,
    timedSession,
} from '../../testing/students';
import { createClient, type Input } from './client';
import { queriesAnswered } from './database';
import { openSocket } from './sockets';

export { SYDNEY } from '../../testing/clock';
export { BIOLOGY, CHEMISTRY, PHYSICS } from '../../testing/students';

export type Api = ReturnType<typeof setUpApi>;
export type Student = Awaited<ReturnType<Api['student']>>;

/**
 * One server and database for a test file. Each test starts at noon on the
 * Wednesday of a week that no other has used, so its boards are empty.
 */
export function setUpApi() {
    const week = testWeek('2027-06-07');
    let discard: () => Promise<void>;
    const cleanUps: (() => unknown)[] = [];

    const api = {
        now: 0,
        app: null as unknown as FastifyInstance,
        database: null as unknown as Database,

        at: week.at,
        iso: (moment: string) => toIso(api.at(moment)),
        goTo(moment: string) {
            api.now = api.at(moment);
        },
        skipWeeks() {
            week.moveToUnused();
            api.goTo('Wed 12:00');
        },

        /** Another process on the same database, closed after the test. */
        async secondServer(options: Partial<ServerOptions> = {}) {
            const app = await serve(options);
            cleanUps.push(() => app.close());
            return app;
        },

        signIn: async (email?: string) =>
            withClient(await signIn(api.app, { email })),

        /** A Year 12 student in Sydney, unless `answers` says otherwise. */
        async student(answers?: Input, login?: { email: string }) {
            const account = withClient(await signUp(api.app, answers, login));
            const { subjectId } = account;
            const session = (start: string, minutes: number, rest?: Input) => ({
                ...timedSession(subjectId, api.at(start), minutes),
                ...rest,
            });
            const timer = (rest?: Input) => ({
                ...newTimer(subjectId, api.now),
                ...rest,
            });
            return {
                ...account,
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

    function withClient<Holder extends Account>(account: Holder) {
        async function connect(app = api.app) {
            const socket = await openSocket(app, account.token);
            cleanUps.push(() => socket.close());
            // The server checks the token once more after the handshake.
            await queriesAnswered(api.database);
            return socket;
        }
        return { ...account, ...createClient(api.app, account.token), connect };
    }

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

/** News of totals goes out in order, so a bystander's comes after all before it. */
export async function totalsNewsSent(api: Api) {
    const bystander = await api.student({ segment: 'friends' });
    await squadOf(bystander);
    const socket = await bystander.connect();
    await bystander.study('Wed 09:00', 30);
    await socket.hears('totals:changed');
}
