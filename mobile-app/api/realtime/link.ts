import { io } from 'socket.io-client';

import type { Account } from '@/account/account';
import { API_URL } from '@/api/client';

import { listenForEvents, type Reactions } from './events';

const LONGEST_BACKOFF_MS = 15_000;

/** The account's one socket. It carries news, and never a write. */
export function openLink(account: Account, reactions: Reactions) {
    const socket = io(API_URL || '/', {
        auth: { token: account.token },
        transports: ['websocket'],
        reconnectionDelayMax: LONGEST_BACKOFF_MS,
        forceNew: true,
    });
    listenForEvents(socket, account, reactions);

    // Socket.IO does not reconnect by itself when the server sent it away.
    let retry: ReturnType<typeof setTimeout> | undefined;
    let closed = false;
    function retryIfSentAway() {
        if (socket.active || closed) return;
        // An ordinary call finds out whether the token still holds.
        reactions.onTimerChanged();
        clearTimeout(retry);
        retry = setTimeout(() => socket.connect(), LONGEST_BACKOFF_MS);
    }
    socket.on('disconnect', retryIfSentAway);
    socket.on('connect_error', retryIfSentAway);

    return {
        announcePresence() {
            if (socket.connected) socket.emit('presence:set');
        },
        /** Skips the backoff, and drops a connection that is known dead. */
        reconnect(evenIfConnected: boolean) {
            if (socket.connected && !evenIfConnected) return;
            closed = true;
            socket.disconnect();
            closed = false;
            socket.connect();
        },
        close() {
            closed = true;
            clearTimeout(retry);
            socket.disconnect();
        },
    };
}
