import type { ServerEvents } from '@study-timer-friends/rules';

/** Milliseconds since the epoch: the server's only source of the time. */
export type Clock = () => number;

/** Takes nothing private: pass an error through `loggable`. */
export interface Log {
    warn(details: object, event: string): void;
}

/** Reaches open sockets. Call it only after the transaction has committed. */
export interface Publisher {
    publish<Name extends keyof ServerEvents>(
        userIds: string[],
        name: Name,
        payload: ServerEvents[Name]
    ): void;
    disconnectUser(userId: string): void;
    disconnectToken(tokenHash: string): void;
}
