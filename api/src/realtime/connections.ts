import { MINUTE_MS } from '@study-timer-friends/rules';
import type { Server, Socket } from 'socket.io';

import { Refusal } from '@/errors';
import { authenticate, type Caller } from '@/services/account/tokens';
import type { ServiceContext } from '@/services/context';
import { refusalFor } from '@/services/failures';
import { announcePresence } from '@/services/squads/presence';

import { tokenRoom, userRoom } from './publisher';

export type OnFailure = (error: unknown) => void;

const EVENTS_PER_MINUTE = 120;

function explain(error: unknown, onFailure: OnFailure): Refusal {
    const refusal = refusalFor(error);
    if (refusal.status >= 500) onFailure(error);
    return refusal;
}

/** `presence:set` announces the stored timer, so its payload is never read. */
function answerEvents(
    socket: Socket,
    context: ServiceContext,
    userId: string,
    onFailure: OnFailure
) {
    let window = { endsAt: 0, events: 0 };

    async function handle(name: unknown) {
        const now = context.clock();
        if (now >= window.endsAt)
            window = { endsAt: now + MINUTE_MS, events: 0 };
        window.events += 1;
        if (window.events > EVENTS_PER_MINUTE) {
            throw new Refusal('too_many_requests');
        }
        if (name !== 'presence:set') {
            throw new Refusal('not_found', 'That event is not known.');
        }
        await announcePresence(context, userId);
        return {};
    }

    socket.onAny(async (name: unknown, ...rest: unknown[]) => {
        const reply = await handle(name).catch((error: unknown) =>
            explain(error, onFailure).toBody()
        );
        const acknowledge = rest.at(-1);
        if (typeof acknowledge === 'function') acknowledge(reply);
    });
}

export function acceptSockets(
    io: Server,
    context: ServiceContext,
    onFailure: OnFailure
) {
    const identify = (socket: Socket) =>
        authenticate(context, socket.handshake.auth.token);

    io.use((socket, next) => {
        identify(socket).then(
            (caller) => {
                socket.data = caller;
                next();
            },
            (error: unknown) => next(new Error(explain(error, onFailure).code))
        );
    });

    io.on('connection', (socket) => {
        const { id, tokenHash }: Caller = socket.data;
        void socket.join([userRoom(id), tokenRoom(tokenHash)]);
        answerEvents(socket, context, id, onFailure);
        // A sign-out during the handshake found no socket to disconnect.
        identify(socket).catch(() => socket.conn.close());
    });
}
