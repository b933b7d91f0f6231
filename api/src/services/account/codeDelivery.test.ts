import { MINUTE_MS } from '@study-timer-friends/rules';
import { setTimeout } from 'node:timers/promises';
import { createTransport } from 'nodemailer';
import type { SMTPServerOptions } from 'smtp-server';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createClient, tally, times } from '../../../test/client';
import { runSql } from '../../../test/database';
import { setUpApi } from '../../../test/harness';
import { startMailServer } from '../../../test/mailServer';
import { relayOptions } from './mailRelay';

const api = setUpApi();

async function mailingServer(relay?: SMTPServerOptions) {
    const mail = await startMailServer(relay);
    const logs: string[] = [];
    const client = createClient(
        await api.secondServer({
            contactEmail: 'teacher@example.com',
            logger: { stream: { write: (line) => logs.push(line) } },
            codeDelivery: {
                kind: 'smtp',
                url: mail.url,
                from: 'codes@example.com',
            },
        })
    );
    return {
        mail,
        logs,
        client,
        ask: (email: string) => client.outcome('requestCode', { email }),
        enter: (email: string, code = mail.codesFor(email).at(-1)) =>
            client.outcome('verifyCode', { email, code }),
    };
}

describe('e-mail', () => {
    it('sends the code to that one address', async () => {
        const { client, mail, enter } = await mailingServer();
        const email = "o'neil+hsc@example.com";
        expect(await client.call('requestCode', { email })).toEqual({
            codeDelivery: 'email',
        });
        expect(mail.inbox.map(({ to }) => to)).toEqual([[email]]);
        expect(mail.inbox[0]!.text).toContain('From: codes@example.com');
        expect(await enter(email)).toBe('200');
    });

    it('says when mail fails, and keeps the user’s last code and their allowance', async () => {
        const { mail, logs, ask, enter } = await mailingServer();
        const email = 'unlucky@example.com';
        await ask(email);
        for (const refusal of [
            '451 Try later',
            '550 5.7.1 Relaying denied',
            '550 relay not permitted',
            '550 Sender verify failed',
            '553 5.1.8 Sender address rejected',
        ]) {
            mail.refusal = refusal;
            expect(await ask(email)).toBe('503 mail_unavailable');
        }
        await mail.stop();
        for (let attempt = 0; attempt < 12; attempt += 1) {
            expect(await ask(email)).toBe('503 mail_unavailable');
        }
        expect(await enter(email)).toBe('200');
        expect(logs.join()).toContain('mail_unavailable');
        expect(logs.join()).toContain('550 Sender verify failed');
        expect(logs.join()).not.toContain('unlucky');
    });

    it.each([
        '550 5.1.1 No such user',
        '550 Requested action not taken: mailbox unavailable',
        '550 5.1.1 User unknown in relay recipient table',
    ])('tells the user to check an address that gets %s', async (refusal) => {
        const { mail, logs, ask, enter } = await mailingServer();
        const email = 'mistyped@example.com';
        mail.refusal = refusal;
        expect(await ask(email)).toBe('400 address_rejected');
        expect(await enter(email, '111111')).toBe('400 code_expired');
        expect(logs.join()).toContain('"responseCode":550');
        expect(logs.join()).not.toContain('mistyped');
    });

    it('gives no free guesses at codes that could not be sent', async () => {
        const email = 'hunted@example.com';
        const { ask, enter } = await mailingServer({
            async onRcptTo(_address, _session, done) {
                await enter(email, '111111');
                done(new Error('No such user'));
            },
        });
        for (let attempt = 0; attempt < 10; attempt += 1) await ask(email);
        expect(await ask(email)).toBe('429 too_many_codes');
    });

    it('serves 150 at once through a relay that allows 50 connections', async () => {
        const { mail, ask } = await mailingServer({ maxClients: 50 });
        const outcomes = await times(150, (at) => ask(`${at}@example.com`));
        expect(tally(outcomes)).toEqual({ 200: 150 });
        await expect
            .poll(() => mail.inbox.length, { timeout: 60_000 })
            .toBe(150);
    });

    it('counts and honours a code whose relay outlasts the request', async () => {
        const { mail, ask, enter } = await mailingServer();
        const email = 'slow@example.com';
        mail.beforeReply = () => new Promise(() => {});
        expect(tally(await times(12, () => ask(email)))).toEqual({
            200: 10,
            '429 too_many_codes': 2,
        });
        expect(await enter(email)).toBe('200');
    });

    it('counts and honours a code whose relay is cut off', async () => {
        const { mail, ask, enter } = await mailingServer();
        const email = 'cut@example.com';
        mail.beforeReply = mail.hangUp;
        for (let attempt = 0; attempt < 10; attempt += 1) {
            expect(await ask(email)).toBe('503 mail_unavailable');
        }
        expect(await ask(email)).toBe('429 too_many_codes');
        expect(await enter(email)).toBe('200');
    });
});

describe('when a classmate has used up the user’s codes', () => {
    async function lockedOut(email: string) {
        const server = await mailingServer();
        for (let attempt = 0; attempt < 10; attempt += 1) {
            await server.client.call('requestCode', {
                email,
                deviceId: 'classmate',
            });
        }
        expect(await server.ask(email)).toBe('429 too_many_codes');
        return { ...server, codes: server.mail.longCodesFor(email) };
    }

    it('each mail’s long code works once, on any device, for the hour', async () => {
        const email = 'locked@example.com';
        const { enter, codes } = await lockedOut(email);
        api.now += 59 * MINUTE_MS;
        await api.secondServer();
        expect(await enter(email, ` ${codes[0]!.toLowerCase()} `)).toBe('200');
        expect(await enter(email, codes[0])).toBe('400 wrong_code');
        expect(await enter('other@example.com', codes[1])).toBe(
            '400 wrong_code'
        );
        expect(await enter(email, codes[1])).toBe('200');

        api.now += MINUTE_MS;
        expect(await enter(email, codes[2])).toBe('400 wrong_code');
    });

    it('their guesses spoil no long code, and the user’s sign-in earns them no more', async () => {
        const email = 'guessed@example.com';
        const { ask, client, enter, codes } = await lockedOut(email);
        const guess = (code: string) =>
            client.outcome('verifyCode', {
                email,
                deviceId: 'classmate',
                code,
            });
        await times(20, () => guess('AAAA-AAAA-AAAA-AAAA'));
        expect(await enter(email, codes[0])).toBe('200');
        expect([await ask(email), await guess('123456')]).toEqual([
            '429 too_many_codes',
            '400 code_expired',
        ]);
    });
});

it('mails an account’s long code when a classmate has used up the school’s limit, and does not say so', async () => {
    const { mail, client, ask, enter } = await mailingServer();
    const { email } = await api.student();
    await runSql(
        api.database,
        `update sign_in_windows set calls = 3000 where key like 'requests:%'`
    );
    const stranger = 'nobody@example.com';
    const replies = await Promise.all(
        [email, stranger].map(
            async (email) => (await client.send('requestCode', { email })).body
        )
    );
    expect(replies[0]).toBe(replies[1]);
    expect(await ask(stranger)).toBe('429 too_many_requests');

    await expect
        .poll(() => mail.inbox, { timeout: 20_000 })
        .toMatchObject([{ to: [email] }]);
    expect([await enter(email), await enter(stranger, '123456')]).toEqual(
        Array(2).fill('400 code_expired')
    );
    expect(await enter(email, mail.longCodesFor(email)[0])).toBe('200');
});

it('tells the operator of reports once in ten minutes, from any process, with no student’s words', async () => {
    const { mail } = await mailingServer();
    await api.secondServer({
        contactEmail: 'teacher@example.com',
        codeDelivery: {
            kind: 'smtp',
            url: mail.url,
            from: 'codes@example.com',
        },
    });
    const pest = await api.student({ nickname: 'Secret pest' });
    const report = async () =>
        (await api.student()).call('reportUser', {
            userId: pest.id,
            reason: 'harassment',
            text: 'Secret words',
        });
    const untilMails = (count: number) =>
        expect.poll(() => mail.inbox, { timeout: 20_000 }).toHaveLength(count);

    await report();
    await untilMails(1);
    await report();
    api.now += 9 * MINUTE_MS;
    // Longer than each process takes to look again.
    await setTimeout(2500);
    expect(mail.inbox).toHaveLength(1);

    api.now += MINUTE_MS;
    await untilMails(2);
    expect(mail.inbox[1]).toEqual({
        to: ['teacher@example.com'],
        text: expect.stringContaining('moderator: 2.'),
    });
    expect(JSON.stringify(mail.inbox)).not.toMatch(/Secret|harassment|Student/);
});

it('stops at once during an alert that the relay sits on, and sends it again later', async () => {
    const mail = await startMailServer();
    mail.beforeReply = () => new Promise(() => {});
    const options = {
        contactEmail: 'teacher@example.com',
        codeDelivery: {
            kind: 'smtp',
            url: mail.url,
            from: 'codes@example.com',
        },
    } as const;
    const untilMails = (count: number) =>
        expect.poll(() => mail.inbox, { timeout: 20_000 }).toHaveLength(count);
    const app = await api.secondServer(options);
    const [mia, pest] = [await api.student(), await api.student()];
    await mia.call('reportUser', { userId: pest.id, reason: 'spam' });
    await untilMails(1);

    const stopped = app.close().then(() => 'stopped');
    expect(await Promise.race([stopped, setTimeout(9000, 'held up')])).toBe(
        'stopped'
    );

    mail.beforeReply = () => {};
    api.now += 10 * MINUTE_MS;
    await api.secondServer(options);
    await untilMails(2);
});

describe('a relay with no TLS', () => {
    it.each([
        ['smtp://me:secret@127.0.0.1', ['secret'], 'sent'],
        ['smtp://me:secret@localhost', ['secret'], 'sent'],
        ['smtp://me:secret@[::1]', ['secret'], 'sent'],
        ['smtp://relay.example', [], 'sent'],
        ['smtp://me:secret@relay.example', [], 'ETLS'],
        ['smtp://me:secret@127.relay.example', [], 'ETLS'],
        ['smtp://me:secret@relay.example?requireTLS=false', [], 'ETLS'],
        ['smtp://me:secret@relay.example?ignoreTLS=true', [], 'ETLS'],
    ])('at %s is given the passwords %j', async (url, given, outcome) => {
        const passwords: unknown[] = [];
        const { port } = await startMailServer({
            allowInsecureAuth: true,
            onAuth({ username, password }, _session, done) {
                passwords.push(password);
                done(null, { user: username });
            },
        });
        // Whatever host the URL names, the test's own relay plays it.
        const options = { ...relayOptions(url), host: '127.0.0.1', port };
        const transport = createTransport(options);
        onTestFinished(() => transport.close());
        const result = await transport
            .sendMail({ from: 'a@example.com', to: 'b@example.com', text: '' })
            .then(
                () => 'sent',
                ({ code }) => code
            );
        expect([passwords, result]).toEqual([given, outcome]);
    });
});
