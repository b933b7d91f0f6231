import { createTransport } from 'nodemailer';
import type { SMTPServerOptions } from 'smtp-server';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createClient, tally, times } from '../../../test/client';
import { setUpApi } from '../../../test/harness';
import { startMailServer } from '../../../test/mailServer';
import { relayOptions } from './mailRelay';

const api = setUpApi();

async function mailingServer(relay?: SMTPServerOptions) {
    const mail = await startMailServer(relay);
    const logs: string[] = [];
    const client = createClient(
        await api.secondServer({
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
        for (const refusal of ['451 Try later', '550 5.7.1 Relaying denied']) {
            mail.refusal = refusal;
            expect(await ask(email)).toBe('503 mail_unavailable');
        }
        await mail.stop();
        for (let attempt = 0; attempt < 12; attempt += 1) {
            expect(await ask(email)).toBe('503 mail_unavailable');
        }
        expect(await enter(email)).toBe('200');
        expect(logs.join()).toContain('mail_unavailable');
        expect(logs.join()).not.toContain('unlucky');
    });

    it('tells the user to check an address that the relay rejects', async () => {
        const { mail, logs, ask, enter } = await mailingServer();
        const email = 'mistyped@example.com';
        mail.refusal = '550 5.1.1 No such user';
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
