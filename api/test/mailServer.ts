import type { AddressInfo } from 'node:net';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** A real SMTP server on loopback with no TLS, stopped after the test. */
export async function startMailServer(options: SMTPServerOptions = {}) {
    const mail = {
        /** The reply to every recipient, such as `550 No such user`. */
        refusal: null as string | null,
        /** Runs once a mail has arrived, and before the server says so. */
        beforeReply: (): unknown => undefined,
        hangUp() {
            for (const connection of server.connections) connection.close();
        },
        inbox: [] as { to: string[]; text: string }[],
        codesFor: (email: string) => find(email, /code is (\d{6})/),
        longCodesFor: (email: string) =>
            find(email, /^((?:[A-Z]{4}-){3}[A-Z]{4})\r?$/m),
    };
    const find = (email: string, pattern: RegExp): string[] =>
        mail.inbox
            .filter(({ to }) => to.includes(email))
            .map(({ text }) => pattern.exec(text)![1]!);
    const server = new SMTPServer({
        authOptional: true,
        disabledCommands: ['STARTTLS'],
        disableReverseLookup: true,
        // Pooled connections would otherwise hold up the stop.
        closeTimeout: 1,
        onRcptTo({ address }, _session, done) {
            if (!mail.refusal) return done();
            const responseCode = Number(mail.refusal.slice(0, 3));
            const error = new Error(`${mail.refusal.slice(4)}: ${address}`);
            done(Object.assign(error, { responseCode }));
        },
        async onData(stream, { envelope }, done) {
            const text = Buffer.concat(await stream.toArray()).toString();
            const to = envelope.rcptTo.map(({ address }) => address);
            mail.inbox.push({ to, text });
            await mail.beforeReply();
            done();
        },
        ...options,
    });
    await new Promise<void>((done) => server.listen(0, '127.0.0.1', done));
    const { port } = server.server.address() as AddressInfo;
    const stop = () => new Promise<void>((done) => server.close(done));
    onTestFinished(async () => {
        if (server.server.listening) await stop();
    });
    return Object.assign(mail, { port, url: `smtp://127.0.0.1:${port}`, stop });
}
