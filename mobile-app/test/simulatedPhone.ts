import { scoreWeek, weekKeyOf } from '@study-timer-friends/rules';
import type { AxiosAdapter } from 'axios';
import { randomUUID } from 'node:crypto';

import { type Account, openAccount } from '@/account/account';
import { syncAccount } from '@/account/syncAccount';
import type { Sender } from '@/api/queue/sender';
import { knownSessions, totalMinutes } from '@/api/resources/sessions/known';
import {
    scoringRange,
    sessionRangeQuery,
} from '@/api/resources/sessions/queries';
import type { Credentials } from '@/stores/account/credentials';
import { openClock } from '@/stores/clock';

import { memoryStorage } from './memoryStorage';
import { type RealServer, type Student, SYDNEY } from './realServer';

export type Network =
    'online' | 'offline' | 'losing replies' | 'sign-in page' | 'overloaded';

export type SimulatedPhone = Awaited<ReturnType<typeof simulatePhone>>;

/** The app's real stores, queue and client, on a device that can misbehave. */
export async function simulatePhone(
    server: RealServer,
    student: Student,
    disk = memoryStorage(),
    network: Network = 'online'
) {
    const deviceId = randomUUID();
    let sender: Sender | undefined;
    let life = { stepsLeft: Infinity };

    const phone = {
        disk,
        account: null as unknown as Account,
        network,
        /** Fails the matching calls only. */
        failing: null as RegExp | null,
        clockErrorMs: 0,
        calls: [] as string[],
        unauthorised: false,

        get timer() {
            return phone.account.timer;
        },
        get ledger() {
            return phone.account.ledger.getState();
        },
        get dead() {
            return life.stepsLeft <= 0;
        },
        /** The process dies after that many more calls and storage writes. */
        dieAfter(steps: number) {
            life.stepsLeft = steps;
        },
        settled: () => sender!.settled(),
        sync: () => sender!.sync(),
        async reconnect() {
            phone.network = 'online';
            await phone.sync();
            await phone.refetch();
        },
        addTask(title: string) {
            const id = phone.account.newId();
            const fields = { title, subjectId: null, date: server.date };
            phone.account.writes.add({ kind: 'task.create', id, fields });
            return id;
        },
        async kill() {
            phone.dieAfter(0);
            sender?.stop();
            await sender?.settled();
        },

        async launch(credentials: Credentials = student) {
            await phone.kill();
            const thisLife = (life = { stepsLeft: Infinity });
            const alive = () => thisLife.stepsLeft-- > 0;
            const deviceStorage = {
                ...disk,
                async setItem(key: string, value: string) {
                    if (alive()) await disk.setItem(key, value);
                },
            };
            const transport: AxiosAdapter = async (config) => {
                const { network } = phone;
                const call = `${config.method?.toUpperCase()} ${config.url}`;
                if (!alive() || network === 'offline')
                    throw new Error('No route');
                phone.calls.push(call);
                const reply = { statusText: '', headers: {}, config };
                if (network === 'sign-in page') {
                    return {
                        ...reply,
                        status: 200,
                        data: '<h1>Library wifi</h1>',
                    };
                }
                if (network === 'overloaded' || phone.failing?.test(call)) {
                    const error = {
                        code: 'database_unavailable',
                        message: 'Busy.',
                    };
                    const headers = { 'x-server-time': String(server.now) };
                    return { ...reply, headers, status: 503, data: { error } };
                }
                const real = await server.transport(config);
                if (network === 'losing replies') throw new Error('Timed out');
                return real;
            };
            phone.account = await openAccount({
                ...credentials,
                deviceId,
                deviceStorage,
                clock: await openClock(deviceStorage, {
                    deviceNow: () => server.now + phone.clockErrorMs,
                    steadyNow: () => server.now,
                }),
                newId: randomUUID,
                transport,
                onUnauthorised: () => void (phone.unauthorised = true),
            });
            const { profile } = phone.account;
            if (!profile.getState().me) profile.setState({ me: student.me });
            // As on every screen, this week's sessions are being watched.
            const { queryClient } = phone.account.cache;
            queryClient
                .getQueryCache()
                .build(
                    queryClient,
                    queryClient.defaultQueryOptions(weekQuery())
                );
            sender = syncAccount(phone.account);
            await phone.sync();
        },

        async refetch() {
            const { cache } = phone.account;
            await cache.queryClient.prefetchQuery({
                ...weekQuery(),
                staleTime: 0,
                retry: false,
            });
            await cache.save();
        },
        /** What history would show now. */
        shown() {
            const { cache, clock } = phone.account;
            const saved = cache.queryClient.getQueryData(weekQuery().queryKey);
            return knownSessions(
                saved ?? [],
                phone.ledger.queue,
                clock.now(),
                SYDNEY
            );
        },
        today: (date = server.date) =>
            totalMinutes(phone.shown().filter((one) => one.localDate === date)),
        score: () => scoreWeek(phone.shown(), weekKeyOf(server.date)),
    };
    const weekQuery = () =>
        sessionRangeQuery(phone.account, scoringRange(server.date));

    await phone.launch();
    return phone;
}
