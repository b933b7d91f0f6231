import type { Server, Socket } from 'socket.io';

import { Refusal } from '@/errors';
import { authenticate, type Caller } from '@/services/account/tokens';
import type { ServiceContext } from '@/services/context';
import { refusalFor } from '@/services/failures';
import { publishPresence, readPresence } from '@/services/squads/presence';

import { trackActivity } from './activity';
import { tokenRoom, userRoom } from './publisher';

export type OnFailure = (error: unknown) => void;

// For an account, in each process.
const SOCKETS = 10;
const EVENTS_PER_MINUTE = 120;

function explain(error: unknown, onFailure: OnFailure): Refusal {
    const refusal = refusalFor(error);
    if (refusal.status >= 500) onFailure(error);
    return refusal;
}

/** `presence:set` announces the stored timer, so its payload is never read. */
function eventHandler(context: ServiceContext) {
    const activityOf = trackActivity(context.clock);
    return async (userId: string, name: unknown) => {
        const activity = activityOf(userId);
        activity.events += 1;
        if (activity.events > EVENTS_PER_MINUTE) {
            throw new Refusal('too_many_requests');
        }
        if (name !== 'presence:set') {
            throw new Refusal('not_found', 'That event is not known.');
        }
        const { since, mates } = await readPresence(context, userId);
        const told = since === activity.announcedSince ? [] : mates;
        activity.announcedSince = since;
        publishPresence(context, [userId, ...told], userId, since);
        return {};
    };
}

export function acceptSockets(
    io: Server,
    context: ServiceContext,
    onFailure: OnFailure
) {
    const handle = eventHandler(context);
    const identify = (socket: Socket) =>
        authenticate(context, socket.handshake.auth.token);

    async function admit(socket: Socket) {
        const caller = await identify(socket);
        const room = userRoom(caller.id);
        if ((io.sockets.adapter.rooms.get(room)?.size ?? 0) >= SOCKETS) {
            throw new Refusal('too_many_requests');
        }
        socket.data = caller;
        // Joined at once, so that the next handshake counts this one.
        await socket.join([room, tokenRoom(caller.tokenHash)]);
    }

    io.use((socket, next) => {
        admit(socket).then(
            () => next(),
            (error: unknown) => next(new Error(explain(error, onFailure).code))
        );
    });

    io.on('connection', (socket) => {
        const { id }: Caller = socket.data;
        socket.onAny(async (name: unknown, ...rest: unknown[]) => {
            const reply = await handle(id, name).catch((error: unknown) =>
                explain(error, onFailure).toBody()
            );
            const acknowledge = rest.at(-1);
            if (typeof acknowledge === 'function') acknowledge(reply);
        });
        // A sign-out during the handshake found no socket to disconnect.
        identify(socket).catch(() => socket.conn.close());
    });
}
