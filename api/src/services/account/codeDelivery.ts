import { displayLongCode, LIMITS, MINUTE_MS } from '@study-timer-friends/rules';
import { randomInt } from 'node:crypto';
import { createTransport } from 'nodemailer';

import { loggable } from '@/errors';
import type { Log } from '@/services/ports';

import {
    type MailFailure,
    mailFailureOf,
    relayOptions,
    withoutAddresses,
} from './mailRelay';

export const CODE_CHANNELS = ['email', 'terminal', 'fixed'] as const;

export type CodeDelivery =
    | { kind: 'fixed' }
    | { kind: 'terminal'; print: (line: string) => unknown }
    | { kind: 'smtp'; url: string; from: string };

export interface Codes {
    code: string;
    longCode: string;
}

export interface CodeSender {
    channel: (typeof CODE_CHANNELS)[number];
    newCode(): string;
    /** Resolves with null once the code has gone. */
    send(email: string, codes: Codes): Promise<MailFailure | null>;
    /** A line for the operator, by the same way as the codes. */
    alert(email: string, line: string): Promise<MailFailure | null>;
    /** Whether the last mail to finish found the relay out of order. */
    isFailing(): boolean;
    close(): void;
}

const asCode = (value: number) =>
    String(value).padStart(LIMITS.signInCodeLength, '0');
const randomCode = () => asCode(randomInt(10 ** LIMITS.signInCodeLength));

const codeMail = ({ code, longCode }: Codes) => ({
    subject: `${code} is your Study Timer Friends code`,
    text: [
        `Your sign-in code is ${code}.`,
        `It works once, for ${LIMITS.codeLifeMin} minutes, on the device that asked for it.`,
        `If that does not work, choose "Use the long code". This one works once on any device, for ${LIMITS.codeWindowMin} minutes:`,
        displayLongCode(longCode),
        'If you did not ask for it, you can ignore this e-mail. Never tell anyone your code.',
    ].join('\n\n'),
});

function mailCodes(url: string, from: string, log: Log): CodeSender {
    const transport = createTransport(relayOptions(url), { from });
    let failing = false;

    async function post(
        address: string,
        mail: { subject: string; text: string }
    ) {
        // A dead code is not worth its place in the queue.
        const signal = AbortSignal.timeout(LIMITS.codeLifeMin * MINUTE_MS);
        // As an object, the address is never parsed into a list.
        const to = { name: '', address };
        const failure = await transport.sendMail({ ...mail, to, signal }).then(
            () => null,
            (error) => {
                const { command, responseCode, response } = error;
                const failure = mailFailureOf(error);
                // What is the operator's to put right is quoted.
                const reply =
                    failure === 'addressRejected'
                        ? undefined
                        : withoutAddresses(response);
                log.warn(
                    { command, responseCode, reply, error: loggable(error) },
                    'mail_failure'
                );
                return failure;
            }
        );
        failing = failure !== null && failure !== 'addressRejected';
        return failure;
    }

    return {
        channel: 'email',
        newCode: randomCode,
        send: (email, codes) => post(email, codeMail(codes)),
        alert: (email, line) =>
            post(email, {
                subject: 'Study Timer Friends: reports are waiting',
                text: line,
            }),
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
        async send(email, { code }) {
            await print?.(`Sign-in code for ${email}: ${code}`);
            return null;
        },
        async alert(_email, line) {
            await print?.(line);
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
