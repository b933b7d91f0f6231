import type { Socket } from 'socket.io-client';

import type { Account } from '@/account/account';
import { keys } from '@/api/resources/keys';
import type { Squad } from '@/api/types';

interface Presence {
    userId: string;
    studying: boolean;
    runningSince: string | null;
}

interface ServerEvents {
    'presence:update'(presence: Presence): void;
    'cheer:received'(cheer: { nickname: string }): void;
    'squads:changed'(): void;
    'timer:changed'(): void;
    'sessions:changed'(): void;
}

/** Tests pass a fake emitter in place of a socket. */
type EventSource = Pick<Socket<ServerEvents>, 'on'>;

export interface Reactions {
    /** Events are lost while the link is down, so everything is asked again. */
    onConnect(): void;
    onTimerChanged(): void;
    onCheer(nickname: string): void;
}

/** Maps the server's events to the cache and the stores. */
export function listenForEvents(
    source: EventSource,
    { cache: { queryClient }, status }: Account,
    reactions: Reactions
) {
    function refetch(...queryKeys: (readonly string[])[]) {
        for (const queryKey of queryKeys) {
            void queryClient.invalidateQueries({ queryKey });
        }
    }

    source.on('connect', () => {
        status.setState({ socketConnected: true });
        reactions.onConnect();
    });
    source.on('disconnect', () => status.setState({ socketConnected: false }));
    source.on('presence:update', ({ userId, studying, runningSince }) => {
        queryClient.setQueriesData<Squad>(
            { queryKey: keys.squadDetails },
            (squad) =>
                squad && {
                    ...squad,
                    members: squad.members.map((member) =>
                        // She may share with one of our squads and not another.
                        member.userId === userId && !member.pending
                            ? { ...member, studying, runningSince }
                            : member
                    ),
                }
        );
        refetch(keys.squads);
    });
    source.on('cheer:received', ({ nickname }) => {
        refetch(keys.cheers);
        reactions.onCheer(nickname);
    });
    source.on('squads:changed', () =>
        refetch(keys.squads, keys.league, keys.blocks)
    );
    source.on('sessions:changed', () => refetch(keys.sessions, keys.league));
    source.on('timer:changed', reactions.onTimerChanged);
}
