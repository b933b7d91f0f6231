import { io } from 'socket.io-client';

import type { AccountData } from '@/api/accountData';
import { API_URL } from '@/api/client';

import { listenForEvents, type Reactions } from './events';

const LONGEST_BACKOFF_MS = 15_000;
const CONNECT_TIMEOUT_MS = 5000;

/** The account's one socket. It carries news, and never a write. */
export function openLink(
    account: AccountData,
    reactions: Reactions & { onUnavailable(): void }
) {
    const socket = io(API_URL || '/', {
        auth: { token: account.token },
        transports: ['websocket', 'polling'],
        tryAllTransports: true,
        reconnectionDelayMax: LONGEST_BACKOFF_MS,
        timeout: CONNECT_TIMEOUT_MS,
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
        // The profile says whether the account has been suspended.
        reactions.onProfileChanged();
        clearTimeout(retry);
        retry = setTimeout(() => socket.connect(), LONGEST_BACKOFF_MS);
    }
    socket.on('disconnect', retryIfSentAway);
    socket.on('connect_error', retryIfSentAway);

    // A filter may also hold a WebSocket open in silence, which only times out.
    socket.on('connect_error', ({ message }) => {
        if (message === 'timeout') socket.io.opts.transports?.reverse();
    });

    // Some school networks pass ordinary calls and no sockets.
    let outcomeAwaited = true;
    socket.on('connect', () => void (outcomeAwaited = false));
    socket.on('connect_error', () => {
        if (outcomeAwaited) reactions.onUnavailable();
        outcomeAwaited = false;
    });

    return {
        announcePresence() {
            if (socket.connected) socket.emit('presence:set');
        },
        isConnected: () => socket.connected,
        /** Skips the backoff. With a network, a failure calls `onUnavailable`. */
        reconnect({ hasNetwork = true } = {}) {
            outcomeAwaited = hasNetwork;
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
