import type { Server } from 'socket.io';

import type { Publisher } from '@/services/context';

export const userRoom = (userId: string) => `user:${userId}`;
export const tokenRoom = (tokenHash: string) => `token:${tokenHash}`;

export function createPublisher(io: Server): Publisher {
    return {
        publish(userIds, name, payload) {
            // To Socket.IO, no rooms means everyone.
            if (userIds.length === 0) return;
            io.to(userIds.map(userRoom)).emit(name as string, payload);
        },
        disconnectUser: (userId) =>
            io.in(userRoom(userId)).disconnectSockets(true),
        disconnectToken: (tokenHash) =>
            io.in(tokenRoom(tokenHash)).disconnectSockets(true),
    };
}
