import { MINUTE_MS, toIso } from '@study-timer-friends/rules';
import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { tally, times } from '../../test/client';
import { onPostgres, runSql } from '../../test/database';
import { setUpApi, squadOf, type Student } from '../../test/harness';
import { openSocket } from '../../test/sockets';
import { RECHECK_INTERVAL_MS } from './tokenRecheck';

const api = setUpApi();

const live = ({ id }: Student) => ({
    userId: id,
    studying: true,
    runningSince: toIso(api.now),
});
const idle = ({ id }: Student) => ({
    userId: id,
    studying: false,
    runningSince: null,
});

it.each([undefined, 'wrong', 7, { $ne: null }, 'a\0b'])(
    'refuses the token %j',
    async (token) => {
        await expect(openSocket(api.app, token)).rejects.toThrow(
            'unauthorized'
        );
    }
);

it('announces the stored timer once, whatever presence:set claims', async () => {
    const [ada, ben] = [await api.student(), await api.student()];
    await squadOf(ada, ben);
    const [adas, bens] = [await ada.connect(), await ben.connect()];
    for (const claim of [live(ada), live(ben), null, 'a\0b', [[[]]]]) {
        expect(await adas.ask('presence:set', claim)).toEqual({});
    }
    const heard = await bens.drain(ben.id);
    expect(heard.filter(([name]) => name === 'presence:update')).toEqual([
        ['presence:update', idle(ada)],
    ]);
});

it('announces a change of the user’s timer, and no retry of it', async () => {
    const [ada, ben] = [await api.student(), await api.student()];
    await squadOf(ada, ben);
    const bens = await ben.connect();
    await bens.drain(ben.id);
    const timer = ada.timer();
    for (const tap of ['startTimer', 'takeOverTimer', 'pauseTimer'] as const) {
        await ada.call(tap, timer);
        await ada.call(tap, timer);
    }
    const heard = await bens.drain(ben.id);
    expect(heard.filter(([name]) => name === 'presence:update')).toEqual([
        ['presence:update', live(ada)],
        ['presence:update', idle(ada)],
    ]);
});

it('lets an account hold ten sockets, whatever its tokens', async () => {
    const phone = await api.student();
    const tablet = await api.signIn(phone.email);
    const first = await phone.connect();
    const outcomes = await times(30, (index) =>
        (index % 2 ? phone : tablet).connect().then(
            () => 'connected',
            (error: Error) => error.message
        )
    );
    expect(tally(outcomes)).toEqual({ connected: 9, too_many_requests: 21 });
    await (await api.student()).connect();
    first.close();
    await vi.waitFor(() => phone.connect(), { timeout: 30_000 });
});

it('shares 120 events a minute among an account’s sockets, old and new', async () => {
    const [ada, ben] = [await api.student(), await api.student()];
    const sockets = await times(4, () => ada.connect());
    await times(120, (index) => sockets[index % 4]!.ask('presence:set'));
    for (const socket of sockets) socket.close();
    const fresh = await ada.connect();
    expect(await fresh.ask('presence:set')).toMatchObject({
        error: { code: 'too_many_requests' },
    });
    expect(await (await ben.connect()).ask('presence:set')).toEqual({});
    api.now += MINUTE_MS;
    expect(await fresh.ask('presence:set')).toEqual({});
});

it('drops a socket whose token went with no word of it', async () => {
    vi.useFakeTimers({ toFake: ['setInterval'] });
    onTestFinished(() => void vi.useRealTimers());
    const app = await api.secondServer();
    const [ada, ben] = [await api.student(), await api.student()];
    const [adas, bens] = [await ada.connect(app), await ben.connect(app)];
    await adas.ask('presence:set');
    await runSql(
        api.database,
        `delete from tokens where user_id = '${ada.id}'`
    );
    vi.advanceTimersByTime(RECHECK_INTERVAL_MS);
    expect(await adas.disconnected).toBe('io server disconnect');
    expect(await bens.ask('presence:set')).toEqual({});
});

it('tells only a student’s own devices of profile and task changes', async () => {
    const [ada, ben] = [await api.student(), await api.student()];
    await squadOf(ada, ben);
    const [adas, bens] = [await ada.connect(), await ben.connect()];
    const task = { id: randomUUID(), title: 'Essay', date: '2030-01-01' };
    await ada.call('updateMe', { theme: 'dark' });
    await ada.call('updateMe', { theme: 'dark' });
    await ada.call('updateMe', { subjectChanges: { addNames: ['Chess'] } });
    await ada.call('createTask', task);
    await ada.call('updateTask', { id: task.id, done: true });
    await ada.call('reorderTasks', { date: task.date, ids: [task.id] });
    await ada.call('deleteTask', { id: task.id });
    expect(await adas.drain(ada.id)).toEqual([
        ...Array(2).fill(['profile:changed', {}]),
        ...Array(4).fill(['tasks:changed', {}]),
    ]);
    const toMate = await bens.drain(ben.id);
    expect(toMate.filter(([name]) => name.endsWith(':changed'))).toEqual([]);

    const newcomer = await api.signIn();
    const waiting = await newcomer.connect();
    await newcomer.call('completeOnboarding', {
        segment: 'friends',
        nickname: 'Newcomer',
        timezone: 'UTC',
    });
    await waiting.hears('profile:changed');
});

it('refuses unknown events, floods and huge messages', async () => {
    const socket = await (await api.student()).connect();
    expect((await socket.ask('nonsense')).error.code).toBe('not_found');
    const replies = await times(125, () => socket.ask('presence:set'));
    expect(tally(replies.map(({ error }) => error?.code ?? 'ok'))).toEqual({
        ok: 119,
        too_many_requests: 6,
    });
    await expect(socket.ask('presence:set', 'x'.repeat(9000))).rejects.toThrow(
        'disconnected'
    );
});

describe.each([
    { where: 'one server', elsewhere: false },
    ...(onPostgres ? [{ where: 'another server', elsewhere: true }] : []),
])('a socket on $where', ({ elsewhere }) => {
    /** Ada acts on the first server, and Ben listens. */
    async function mates() {
        const app = elsewhere ? await api.secondServer() : api.app;
        const [ada, ben] = [await api.student(), await api.student()];
        const squad = await squadOf(ada, ben);
        return { ada, ben, app, squad, socket: await ben.connect(app) };
    }

    it('sees a mate start, and the user’s session end the timer', async () => {
        const { ada, socket } = await mates();
        const { id } = await ada.start();
        await socket.hears('presence:update', live(ada));
        await ada.study('Wed 12:00', 0, { id });
        await socket.hears('presence:update', idle(ada));
    });

    it('loses the dot of a user who stops sharing, or blocks', async () => {
        for (const hide of ['updateMe', 'blockUser'] as const) {
            const { ada, ben, socket } = await mates();
            await ada.start();
            await socket.hears('presence:update', live(ada));
            await ada.call(hide, { sharePresence: false, userId: ben.id });
            await socket.hears('presence:update', idle(ada));
            await socket.hears('squads:changed');
        }
    });

    it('receives a cheer', async () => {
        const { ada, ben, squad, socket } = await mates();
        await ben.start();
        await ada.call('sendCheer', { squadId: squad.id, toUserId: ben.id });
        await socket.hears('cheer:received', {
            fromUserId: ada.id,
            nickname: ada.nickname,
            squadId: squad.id,
        });
    });

    it('hears of Take over on the user’s own other device', async () => {
        const { ben, app } = await mates();
        await ben.start();
        const socket = await ben.connect(app);
        await ben.call('takeOverTimer', ben.timer());
        await socket.hears('timer:changed');
        await socket.hears('sessions:changed');
    });

    it('is disconnected by its own sign-out, and by deletion', async () => {
        const { ben, app, socket } = await mates();
        const tablet = await api.signIn(ben.email);
        const tabletSocket = await tablet.connect(app);
        await ben.call('signOut');
        expect(await socket.disconnected).toBe('io server disconnect');
        expect(await tabletSocket.ask('presence:set')).toEqual({});
        await tablet.call('deleteMe');
        expect(await tabletSocket.disconnected).toBe('io server disconnect');
    });
});

it('tells nothing to a removed member, or about one who has not stayed', async () => {
    const [ada, ben, cai] = [
        await api.student(),
        await api.student(),
        await api.student(),
    ];
    const { id } = await squadOf(ada, ben);
    const [adas, bens] = [await ada.connect(), await ben.connect()];
    await bens.drain(ben.id);
    await ada.call('removeSquadMember', { id, userId: ben.id });
    await ada.call('addSquadMember', { id, nickname: cai.nickname });
    await ada.start();
    await cai.start();
    expect(await bens.drain(ben.id)).toEqual([['squads:changed', {}]]);
    expect(JSON.stringify(await adas.drain(ada.id))).not.toContain(cai.id);
    await cai.call('stayInSquad', { id });
    await adas.hears('presence:update', live(cai));
});
