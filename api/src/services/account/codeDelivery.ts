import { LIMITS, SECOND_MS } from '@study-timer-friends/rules';
import { randomInt } from 'node:crypto';
import { createTransport } from 'nodemailer';

export const CODE_CHANNELS = ['email', 'terminal', 'fixed'] as const;
export const CODE_LIFE_MIN = 10;

export type CodeDelivery =
    | { kind: 'fixed' }
    | { kind: 'terminal'; print: (line: string) => void }
    | { kind: 'smtp'; url: string; from: string };

export interface CodeSender {
    channel: (typeof CODE_CHANNELS)[number];
    /** Makes a code, delivers it, and returns it. */
    send(email: string): Promise<string>;
}

// A student is waiting, and nodemailer would wait for minutes.
const MAIL_TIMEOUT_MS = 8 * SECOND_MS;

const asCode = (value: number) =>
    String(value).padStart(LIMITS.signInCodeLength, '0');

function randomCodes(
    channel: CodeSender['channel'],
    deliver: (email: string, code: string) => unknown
): CodeSender {
    return {
        channel,
        async send(email) {
            const code = asCode(randomInt(10 ** LIMITS.signInCodeLength));
            await deliver(email, code);
            return code;
        },
    };
}

function mailCodes(url: string, from: string): CodeSender {
    const transport = createTransport({
        url,
        connectionTimeout: MAIL_TIMEOUT_MS,
        greetingTimeout: MAIL_TIMEOUT_MS,
        socketTimeout: MAIL_TIMEOUT_MS,
    });
    return randomCodes('email', (email, code) =>
        transport.sendMail({
            from,
            // As an object, the address is never parsed into a list.
            to: { name: '', address: email },
            subject: `${code} is your Study Timer Friends code`,
            text: [
                `Your sign-in code is ${code}.`,
                `It works once, for ${CODE_LIFE_MIN} minutes.`,
                'If you did not ask for it, you can ignore this e-mail.',
            ].join('\n\n'),
        })
    );
}

export function createCodeSender(delivery: CodeDelivery): CodeSender {
    switch (delivery.kind) {
        case 'fixed':
            return { channel: 'fixed', send: async () => asCode(0) };
        case 'terminal':
            return randomCodes('terminal', (email, code) =>
                delivery.print(`Sign-in code for ${email}: ${code}`)
            );
        case 'smtp':
            return mailCodes(delivery.url, delivery.from);
    }
}
