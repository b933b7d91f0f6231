import type { Server } from 'socket.io';

import type { Publisher } from '@/services/ports';

export const userRoom = (userId: string) => `user:${userId}`;
export const tokenRoom = (tokenHash: string) => `token:${tokenHash}`;

/** Something that each process does to its own sockets. */
export type Dispatch =
    | { kind: 'event'; userIds: string[]; name: string; payload: object }
    | { kind: 'disconnect'; room: string };

export function deliver(io: Server, dispatch: Dispatch) {
    if (dispatch.kind === 'disconnect') {
        io.local.in(dispatch.room).disconnectSockets(true);
        return;
    }
    const rooms = dispatch.userIds
        .map(userRoom)
        .filter((room) => io.sockets.adapter.rooms.has(room));
    // To Socket.IO, no rooms means everyone.
    if (rooms.length === 0) return;
    io.local.to(rooms).emit(dispatch.name, dispatch.payload);
}

/** `relay` takes a dispatch to the other processes, if there can be any. */
export function createPublisher(
    io: Server,
    relay?: (dispatch: Dispatch) => void
): Publisher {
    function send(dispatch: Dispatch) {
        deliver(io, dispatch);
        relay?.(dispatch);
    }
    return {
        publish(userIds, name, payload) {
            if (userIds.length === 0) return;
            send({ kind: 'event', userIds, name, payload });
        },
        disconnectUser: (userId) =>
            send({ kind: 'disconnect', room: userRoom(userId) }),
        disconnectToken: (tokenHash) =>
            send({ kind: 'disconnect', room: tokenRoom(tokenHash) }),
    };
}
