import { DAY_MS, HOUR_MS, MINUTE_MS } from '@study-timer-friends/rules';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createClient, tally, times } from '../../../test/client';
import { dumpTables, runSql } from '../../../test/database';
import { setUpApi } from '../../../test/harness';
import { SIGN_IN_LIMITS } from './signIn';

const api = setUpApi();
const guest = () => createClient(api.app);

async function mailServer() {
    const mail = {
        refusing: false,
        inbox: [] as { to: string[]; text: string }[],
    };
    const server = new SMTPServer({
        authOptional: true,
        disabledCommands: ['STARTTLS'],
        disableReverseLookup: true,
        onRcptTo: ({ address }, _session, done) =>
            done(mail.refusing ? new Error(`No mail for ${address}`) : null),
        async onData(stream, { envelope }, done) {
            const text = Buffer.concat(await stream.toArray()).toString();
            const to = envelope.rcptTo.map(({ address }) => address);
            mail.inbox.push({ to, text });
            done();
        },
    });
    await new Promise<void>((done) => server.listen(0, '127.0.0.1', done));
    const { port } = server.server.address() as AddressInfo;
    const stop = () => new Promise<void>((done) => server.close(done));
    onTestFinished(async () => {
        if (server.server.listening) await stop();
    });
    const logs: string[] = [];
    const app = await api.secondServer({
        logger: { stream: { write: (line) => logs.push(line) } },
        codeDelivery: {
            kind: 'smtp',
            url: `smtp://127.0.0.1:${port}`,
            from: 'codes@example.com',
        },
    });
    const lastCode = () => /code is (\d{6})/.exec(mail.inbox.at(-1)!.text)![1];
    return { mail, logs, stop, lastCode, client: createClient(app) };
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

describe('e-mail', () => {
    it('sends the code to that one address', async () => {
        const { client, mail, lastCode } = await mailServer();
        const email = "o'neil+hsc@example.com";
        expect(await client.call('requestCode', { email })).toEqual({
            codeDelivery: 'email',
        });
        expect(mail.inbox.map(({ to }) => to)).toEqual([[email]]);
        const code = lastCode();
        expect(await client.outcome('verifyCode', { email, code })).toBe('200');
    });

    it('says when mail fails, and keeps her last code and her allowance', async () => {
        const { client, mail, logs, stop, lastCode } = await mailServer();
        const email = 'unlucky@example.com';
        await client.call('requestCode', { email });
        mail.refusing = true;
        for (let attempt = 0; attempt < 12; attempt += 1) {
            if (attempt === 2) await stop();
            expect(await client.outcome('requestCode', { email })).toBe(
                '503 mail_unavailable'
            );
        }
        const code = lastCode();
        expect(await client.outcome('verifyCode', { email, code })).toBe('200');
        expect(logs.join()).toContain('mail_unavailable');
        expect(logs.join()).not.toContain('unlucky');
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
        await runSql(
            api.database,
            `update sign_in_windows set calls = case
                when key like 'requests:%' then ${SIGN_IN_LIMITS.requests.calls}
                else ${SIGN_IN_LIMITS.tries.calls} end`
        );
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
