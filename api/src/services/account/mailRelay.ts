import { SECOND_MS } from '@study-timer-friends/rules';
import type { NodemailerError } from 'nodemailer';
import { parseConnectionUrl } from 'nodemailer/lib/shared';

import { isLoopback } from '@/loopback';

const POOL = {
    // Relays limit connections, and a whole class asks at once.
    maxConnections: 10,
    idleTimeout: 10 * SECOND_MS,
    // Soon enough to tell the student who is waiting that the relay is down.
    connectionTimeout: 7 * SECOND_MS,
    greetingTimeout: 7 * SECOND_MS,
    socketTimeout: 60 * SECOND_MS,
};

/** Nodemailer's options for SMTP_URL, whose query may tune the pool. */
export function relayOptions(url: string) {
    const given = parseConnectionUrl(url);
    // A well-known service stands for a host of its own.
    const isLocal = !given.service && isLoopback(given.host ?? '');
    return {
        ...POOL,
        ...given,
        ...(given.auth && !isLocal && { requireTLS: true }),
        pool: true as const,
    };
}

/** `cutOff`: the relay fell silent, and may have taken the mail all the same. */
export type MailFailure = 'addressRejected' | 'notSent' | 'cutOff';

const BAD_MAILBOX_REPLIES = [501, 550, 551, 553];
// A relay gives the same numbers for its own settings and for the sender, so
// only a reply that plainly blames the mailbox is put to the student.
const MAILBOX_STATUS = /\b5\.(1\.(1|2|3|6|10)|2\.1)\b/;
const MAILBOX_WORDS =
    /no such|unknown (user|recipient)|(user|recipient) unknown|mailbox|does not exist|unroute?able|invalid (recipient|address)/i;
const OPERATOR_WORDS = /\b5\.(7\.\d+|1\.[78])\b|sender/i;

/** A reply quotes the address, which is not for the log, and may hold any word. */
export const withoutAddresses = (reply = '') =>
    reply.replace(/\S+@\S+/g, 'ADDRESS');

function blamesMailbox(response: string): boolean {
    const reply = withoutAddresses(response);
    if (OPERATOR_WORDS.test(reply)) return false;
    return (
        MAILBOX_STATUS.test(reply) ||
        (MAILBOX_WORDS.test(reply) && !/relay/i.test(reply))
    );
}

export function mailFailureOf(error: NodemailerError): MailFailure {
    const { code, command, response = '', responseCode } = error;
    if (responseCode) {
        const isBadMailbox =
            command === 'RCPT TO' &&
            BAD_MAILBOX_REPLIES.includes(responseCode) &&
            blamesMailbox(response);
        return isBadMailbox ? 'addressRejected' : 'notSent';
    }
    const wasCutOff =
        code === 'ECONNECTION' ||
        error.timeoutType === 'SOCKET_TIMEOUT' ||
        ['read', 'write'].includes(error.syscall ?? '');
    return wasCutOff ? 'cutOff' : 'notSent';
}
