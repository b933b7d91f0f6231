import { LIMITS, MINUTE_MS } from '@study-timer-friends/rules';
import { randomInt } from 'node:crypto';
import { createTransport } from 'nodemailer';

import { loggable } from '@/errors';
import type { Log } from '@/services/ports';

import { type MailFailure, mailFailureOf, relayOptions } from './mailRelay';

export const CODE_CHANNELS = ['email', 'terminal', 'fixed'] as const;

export type CodeDelivery =
    | { kind: 'fixed' }
    | { kind: 'terminal'; print: (line: string) => unknown }
    | { kind: 'smtp'; url: string; from: string };

export interface CodeSender {
    channel: (typeof CODE_CHANNELS)[number];
    newCode(): string;
    /** Resolves with null once the code has gone. */
    send(email: string, code: string): Promise<MailFailure | null>;
    /** Whether the last mail to finish found the relay out of order. */
    isFailing(): boolean;
    close(): void;
}

const asCode = (value: number) =>
    String(value).padStart(LIMITS.signInCodeLength, '0');
const randomCode = () => asCode(randomInt(10 ** LIMITS.signInCodeLength));

const codeMail = (email: string, code: string) => ({
    // As an object, the address is never parsed into a list.
    to: { name: '', address: email },
    subject: `${code} is your Study Timer Friends code`,
    text: [
        `Your sign-in code is ${code}.`,
        `It works once, for ${LIMITS.codeLifeMin} minutes, on the device that asked for it.`,
        'If you did not ask for it, you can ignore this e-mail. Never tell anyone your code.',
    ].join('\n\n'),
});

function mailCodes(url: string, from: string, log: Log): CodeSender {
    const transport = createTransport(relayOptions(url), { from });
    let failing = false;
    return {
        channel: 'email',
        newCode: randomCode,
        async send(email, code) {
            // A dead code is not worth its place in the queue.
            const signal = AbortSignal.timeout(LIMITS.codeLifeMin * MINUTE_MS);
            const failure = await transport
                .sendMail({ ...codeMail(email, code), signal })
                .then(
                    () => null,
                    (error) => {
                        const { command, responseCode } = error;
                        log.warn(
                            { command, responseCode, error: loggable(error) },
                            'mail_failure'
                        );
                        return mailFailureOf(error);
                    }
                );
            failing = failure !== null && failure !== 'addressRejected';
            return failure;
        },
        isFailing: () => failing,
        close: () => transport.close({ force: true }),
    };
}

function localCodes(
    channel: CodeSender['channel'],
    newCode: () => string,
    print?: (line: string) => unknown
): CodeSender {
    return {
        channel,
        newCode,
        async send(email, code) {
            await print?.(`Sign-in code for ${email}: ${code}`);
            return null;
        },
        isFailing: () => false,
        close() {},
    };
}

export function createCodeSender(delivery: CodeDelivery, log: Log): CodeSender {
    switch (delivery.kind) {
        case 'fixed':
            return localCodes('fixed', () => asCode(0));
        case 'terminal':
            return localCodes('terminal', randomCode, delivery.print);
        case 'smtp':
            return mailCodes(delivery.url, delivery.from, log);
    }
}
