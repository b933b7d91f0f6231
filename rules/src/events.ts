/** News that something of the user's changed, to be fetched again. */
type Changed = Record<string, never>;

/** What the server sends over its socket, by event name. */
export interface ServerEvents {
    'presence:update': {
        userId: string;
        studying: boolean;
        runningSince: string | null;
    };
    'cheer:received': { fromUserId: string; nickname: string; squadId: string };
    'squads:changed': Changed;
    'totals:changed': Changed;
    'timer:changed': Changed;
    'sessions:changed': Changed;
    'profile:changed': Changed;
    'tasks:changed': Changed;
    'exams:changed': Changed;
}

/** The same events in the shape that Socket.IO's types take. */
export type ServerListeners = {
    [Name in keyof ServerEvents]: (payload: ServerEvents[Name]) => void;
};
