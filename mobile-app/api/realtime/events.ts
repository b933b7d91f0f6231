import type { ServerListeners } from '@study-timer-friends/rules';
import type { Socket } from 'socket.io-client';

import type { AccountData } from '@/api/accountData';
import { cachePresence } from '@/api/resources/squads/squads';

/** Tests pass a fake emitter in place of a socket. */
type EventSource = Pick<Socket<ServerListeners>, 'on'>;

export interface Reactions {
    /** Events are lost while the link is down, so everything is asked again. */
    onConnect(): void;
    onTimerChanged(): void;
    onProfileChanged(): unknown;
    onCheer(nickname: string): void;
}

/** Maps the server's events to the cache and the stores. */
export function listenForEvents(
    source: EventSource,
    { cache, status }: AccountData,
    reactions: Reactions
) {
    source.on('connect', () => {
        status.setState({ socketConnected: true, shutOut: null });
        reactions.onConnect();
    });
    source.on('disconnect', () => status.setState({ socketConnected: false }));
    source.on('presence:update', (presence) => {
        cachePresence(cache.queryClient, presence);
        cache.refetchAfterWrites('squads');
    });
    source.on('cheer:received', ({ nickname }) => {
        void cache.refetch('cheers');
        reactions.onCheer(nickname);
    });
    source.on('squads:changed', () => void cache.refetch('people'));
    source.on('totals:changed', () => cache.refetchAfterWrites('squads'));
    source.on('sessions:changed', () => cache.refetchAfterWrites('sessions'));
    source.on('tasks:changed', () => cache.refetchAfterWrites('tasks'));
    source.on('exams:changed', () => cache.refetchAfterWrites('exams'));
    source.on('profile:changed', () => {
        cache.runAfterWrites(reactions.onProfileChanged);
        cache.refetchAfterWrites('league', 'squads');
    });
    source.on('timer:changed', reactions.onTimerChanged);
}
