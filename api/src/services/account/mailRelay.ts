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
// Such as "relaying denied", which is the operator's to put right.
const POLICY_STATUS = /\b5\.7\.\d/;

export function mailFailureOf(error: NodemailerError): MailFailure {
    const { code, command, response = '', responseCode } = error;
    if (responseCode) {
        const isBadMailbox =
            command === 'RCPT TO' &&
            BAD_MAILBOX_REPLIES.includes(responseCode) &&
            !POLICY_STATUS.test(response);
        return isBadMailbox ? 'addressRejected' : 'notSent';
    }
    const wasCutOff =
        code === 'ECONNECTION' ||
        error.timeoutType === 'SOCKET_TIMEOUT' ||
        ['read', 'write'].includes(error.syscall ?? '');
    return wasCutOff ? 'cutOff' : 'notSent';
}
