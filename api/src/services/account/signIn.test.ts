import { DAY_MS, HOUR_MS, MINUTE_MS } from '@study-timer-friends/rules';
import { describe, expect, it } from 'vitest';

import { createClient, tally, times } from '../../../test/client';
import { dumpTables, runSql } from '../../../test/database';
import { setUpApi } from '../../../test/harness';
import { SIGN_IN_LIMITS } from './signInLimits';

const api = setUpApi();
const guest = () => createClient(api.app);

/** A server with random codes, and the calls of one device for one address. */
async function printingServer(email: string) {
    const lines: string[] = [];
    const client = createClient(
        await api.secondServer({
            codeDelivery: { kind: 'terminal', print: (l) => lines.push(l) },
        })
    );
    const device = (deviceId?: string) => ({
        ask: () => client.outcome('requestCode', { email, deviceId }),
        async getCode() {
            await client.call('requestCode', { email, deviceId });
            return lines.at(-1)!.slice(-6);
        },
        enter: (code: string) =>
            client.outcome('verifyCode', { email, deviceId, code }),
    });
    /** A code that was never sent. */
    const wrong = () =>
        ['111111', '222222'].find((code) => !lines.join().includes(code))!;
    return { device, wrong };
}

/** Leaves the tests' IP address this many more calls of one kind. */
function leaveRoomFor(limit: 'requests' | 'tries', calls: number) {
    return runSql(
        api.database,
        `update sign_in_windows set calls = ${SIGN_IN_LIMITS[limit].calls - calls}
            where key like '${limit}:%'`
    );
}

describe('sign-in codes', () => {
    it('treats an address as one whatever its case, and is new until onboarded', async () => {
        const first = await api.signIn(' Mia@Example.com ');
        const again = await api.signIn('mia@example.com');
        expect(again).toMatchObject({ id: first.id, isNew: true });
        const student = await api.student();
        expect((await api.signIn(student.email)).isNew).toBe(false);
    });

    it('works once, and forgives spaces', async () => {
        const input = { email: 'once@example.com', code: ' 000 000 ' };
        await guest().call('requestCode', input);
        const tries = await times(3, () =>
            guest().outcome('verifyCode', input)
        );
        expect(tally(tries)).toEqual({ 200: 1, '400 code_expired': 2 });
    });

    it('allows five tries, even when they race', async () => {
        const email = 'tries@example.com';
        await guest().call('requestCode', { email });
        const tries = await times(8, () =>
            guest().outcome('verifyCode', { email, code: '111111' })
        );
        expect(tally(tries)).toEqual({
            '400 wrong_code': 5,
            '400 code_expired': 3,
        });
        expect(
            await guest().outcome('verifyCode', { email, code: '000000' })
        ).toBe('400 code_expired');
    });

    it('expires after ten minutes', async () => {
        const input = { email: 'slow@example.com', code: '000000' };
        await guest().call('requestCode', input);
        api.now += 10 * MINUTE_MS;
        expect(await guest().outcome('verifyCode', input)).toBe(
            '400 code_expired'
        );
    });

    it('prints a random code in terminal mode', async () => {
        const lines: string[] = [];
        const client = createClient(
            await api.secondServer({
                codeDelivery: { kind: 'terminal', print: (l) => lines.push(l) },
            })
        );
        const email = 'print@example.com';
        await client.call('requestCode', { email });
        await client.call('requestCode', { email });
        await client.call('requestCode', { email });
        expect(new Set(lines).size).toBeGreaterThan(1);
        expect(lines[2]).toMatch(/^Sign-in code for print@example.com: \d{6}$/);
        const code = lines[2]!.slice(-6);
        expect(await client.outcome('verifyCode', { email, code })).toBe('200');
    });
});

describe('several codes', () => {
    it('each last their ten minutes, and using one ends them all', async () => {
        const { device } = await printingServer('resend@example.com');
        const [phone, tablet] = [device('phone'), device('tablet')];
        const lapsed = await phone.getCode();
        api.now += MINUTE_MS;
        const slow = await phone.getCode();
        api.now += 9 * MINUTE_MS;
        const [latest, tablets] = [
            await phone.getCode(),
            await tablet.getCode(),
        ];
        expect(await phone.enter(lapsed)).toBe('400 wrong_code');
        expect(await phone.enter(slow)).toBe('200');
        expect(await phone.enter(latest)).toBe('400 code_expired');
        expect(await tablet.enter(tablets)).toBe('400 code_expired');
    });

    it('get five guesses each, which asking again does not renew', async () => {
        const { device, wrong } = await printingServer('guess@example.com');
        const phone = device('phone');
        const first = await phone.getCode();
        await times(3, () => phone.enter(wrong()));
        const second = await phone.getCode();
        await times(2, () => phone.enter(wrong()));
        expect(await phone.enter(first)).toBe('400 wrong_code');
        expect(await phone.enter(second)).toBe('200');
    });

    it.each(['his', undefined])(
        'are safe from a classmate whose device is %s',
        async (id) => {
            const { device, wrong } = await printingServer(`${id}@example.com`);
            const [own, other] = [device('own'), device(id)];
            const code = await own.getCode();
            await times(10, other.ask);
            await times(8, () => other.enter(wrong()));
            expect(await other.enter(code)).toBe('400 code_expired');
            await leaveRoomFor('tries', 0);
            expect(await own.ask()).toBe('429 too_many_codes');
            expect(await own.enter(code)).toBe('200');
        }
    );

    it('allow fifty guesses an hour, however many devices ask', async () => {
        const { device, wrong } = await printingServer('many@example.com');
        const guesses = await times(15, async (index) => {
            const another = device(`device-${index}`);
            await another.ask();
            return times(6, () => another.enter(wrong()));
        });
        expect(tally(guesses.flat())['400 wrong_code']).toBe(50);
    });

    it('sign in once when two devices race', async () => {
        const { device } = await printingServer('race@example.com');
        const devices = [device('phone'), device('tablet')];
        const codes = [
            await devices[0]!.getCode(),
            await devices[1]!.getCode(),
        ];
        const outcomes = await times(2, (at) => devices[at]!.enter(codes[at]!));
        expect(outcomes.sort()).toEqual(['200', '400 code_expired']);
    });

    it('are forgotten once they have expired', async () => {
        await guest().call('requestCode', { email: 'unused@example.com' });
        api.now += HOUR_MS;
        await api.secondServer();
        expect(await dumpTables(api.database)).toMatchObject({
            sign_in_codes: '',
            sign_in_windows: '',
        });
    });
});

describe('limits', () => {
    it('sends ten codes an hour to an address, across processes', async () => {
        const clients = [guest(), createClient(await api.secondServer())];
        const input = { email: 'eager@example.com' };
        const outcomes = await times(12, (index) =>
            clients[index % 2]!.outcome('requestCode', input)
        );
        expect(tally(outcomes)).toEqual({ 200: 10, '429 too_many_codes': 2 });
        api.now += HOUR_MS;
        expect(await guest().outcome('requestCode', input)).toBe('200');
    });

    it('lets a school of 1,000 sign in from one IP address', async () => {
        const ids = new Set<string>();
        for (let classroom = 0; classroom < 40; classroom += 1) {
            await times(25, async () => ids.add((await api.signIn()).id));
        }
        expect(ids.size).toBe(1000);
    });

    it('limits an IP address, and believes only a trusted proxy', async () => {
        await api.signIn();
        await leaveRoomFor('requests', 0);
        await leaveRoomFor('tries', 0);
        const proxied = await api.secondServer({ trustProxy: '127.0.0.1' });
        for (const url of ['/auth/request-code', '/auth/verify']) {
            const request = {
                method: 'POST',
                url,
                headers: { 'x-forwarded-for': '203.0.113.9' },
                payload: { email: 'proxy@example.com', code: '000000' },
            } as const;
            expect((await api.app.inject(request)).statusCode).toBe(429);
            expect((await proxied.inject(request)).statusCode).toBe(200);
        }
    });

    it('charges the IP address nothing for a refused call', async () => {
        const email = 'pestered@example.com';
        await api.signIn();
        await times(10, () => guest().call('requestCode', { email }));
        await leaveRoomFor('requests', 1);
        await leaveRoomFor('tries', 1);
        const codeless = { email: 'codeless@example.com', code: '000000' };
        const outcomes: string[] = [];
        for (let round = 0; round < 10; round += 1) {
            outcomes.push(
                await guest().outcome('requestCode', { email }),
                await guest().outcome('verifyCode', codeless)
            );
        }
        expect(tally(outcomes)).toEqual({
            '429 too_many_codes': 10,
            '400 code_expired': 10,
        });
        expect((await api.signIn()).isNew).toBe(true);
    });

    it('charges an address nothing while its IP address is full', async () => {
        const input = { email: 'patient@example.com' };
        await api.signIn();
        await leaveRoomFor('requests', 0);
        await times(10, () => guest().outcome('requestCode', input));
        api.now += 10 * MINUTE_MS;
        expect(await guest().outcome('requestCode', input)).toBe('200');
    });

    it('allows an account 1,200 calls a minute', async () => {
        const [busy, other] = [await api.signIn(), await api.signIn()];
        const { headers } = await busy.send('getMe');
        expect(headers['x-ratelimit-limit']).toBe('1200');
        const outcomes = await times(1205, () => busy.outcome('getCredits'));
        expect(tally(outcomes)).toEqual({
            200: 1199,
            '429 too_many_requests': 6,
        });
        expect(await other.outcome('getCredits')).toBe('200');
    });
});

describe('tokens', () => {
    it('are stored hashed, and sign-out revokes only its own', async () => {
        const phone = await api.signIn();
        const tablet = await api.signIn(phone.email);
        expect(JSON.stringify(await dumpTables(api.database))).not.toContain(
            phone.token
        );
        await phone.call('signOut');
        expect(await phone.outcome('getMe')).toBe('401 unauthorized');
        expect(await tablet.outcome('getMe')).toBe('200');
    });

    it('are revoked, with their sockets, by signing out other devices', async () => {
        const [phone, stranger] = [await api.signIn(), await api.signIn()];
        const lost = await api.signIn(phone.email);
        const [kept, cut] = [await phone.connect(), await lost.connect()];
        await phone.call('signOutOthers');
        expect(await cut.disconnected).toBe('io server disconnect');
        expect(await lost.outcome('getMe')).toBe('401 unauthorized');
        expect(await kept.ask('presence:set')).toEqual({});
        expect(await phone.outcome('getMe')).toBe('200');
        expect(await stranger.outcome('getMe')).toBe('200');
    });

    it('last 180 days from their last use', async () => {
        const account = await api.signIn();
        for (const [days, outcome] of [
            [179, '200'],
            [179, '200'],
            [180, '401 unauthorized'],
        ] as const) {
            api.now += days * DAY_MS;
            expect(await account.outcome('getMe')).toBe(outcome);
        }
    });
});
