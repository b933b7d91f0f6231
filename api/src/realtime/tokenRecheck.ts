import { SECOND_MS } from '@study-timer-friends/rules';
import type { Server, Socket } from 'socket.io';

import { type Caller, selectLiveTokens } from '@/services/account/tokens';
import type { ServiceContext } from '@/services/context';

import type { OnFailure } from './connections';

export const RECHECK_INTERVAL_MS = 5 * SECOND_MS;

const tokenHashOf = ({ data }: Socket) => (data as Caller).tokenHash;

/**
 * Word of a sign-out is lost while the relay reconnects, so each process also
 * checks its own sockets' tokens. Returns the function that stops it.
 */
export function recheckTokens(
    io: Server,
    context: ServiceContext,
    onFailure: OnFailure
) {
    async function recheck() {
        const sockets = [...io.sockets.sockets.values()];
        if (sockets.length === 0) return;
        const live = await selectLiveTokens(context, sockets.map(tokenHashOf));
        for (const socket of sockets) {
            if (!live.has(tokenHashOf(socket))) socket.disconnect(true);
        }
    }
    const timer = setInterval(
        () => recheck().catch(onFailure),
        RECHECK_INTERVAL_MS
    ).unref();
    return async () => clearInterval(timer);
}
