import { QueryClient } from '@tanstack/react-query';
import { EventEmitter } from 'node:events';
import { expect, test, vi } from 'vitest';

import type { Account } from '@/account/account';
import { keys } from '@/api/resources/keys';
import type { Squad } from '@/api/types';
import { createStatusStore } from '@/stores/status';

import { listenForEvents } from './events';

const LIVE = {
    userId: 'mate',
    studying: true,
    runningSince: '2027-01-05T05:00:00.000Z',
};

function listen() {
    const emitter = new EventEmitter();
    const queryClient = new QueryClient();
    const status = createStatusStore(0);
    const reactions = {
        onConnect: vi.fn(),
        onTimerChanged: vi.fn(),
        onCheer: vi.fn(),
    };
    listenForEvents(
        emitter as never,
        { cache: { queryClient }, status } as Account,
        reactions
    );
    return { emitter, queryClient, status, reactions };
}

test('presence lights her dot, except in a squad where she has not tapped Stay', () => {
    const { emitter, queryClient } = listen();
    const squads = { joined: false, added: true };
    for (const [id, pending] of Object.entries(squads)) {
        const members = [{ userId: 'mate', pending, studying: false }];
        queryClient.setQueryData([...keys.squadDetails, id], { members });
    }
    emitter.emit('presence:update', LIVE);
    const mateIn = (id: string) =>
        queryClient.getQueryData<Squad>([...keys.squadDetails, id])?.members[0];
    expect(mateIn('joined')).toMatchObject(LIVE);
    expect(mateIn('added')?.studying).toBe(false);
});

test('dots are off while disconnected, and each connection catches up', () => {
    const { emitter, status, reactions } = listen();
    const seen = ['connect', 'disconnect', 'connect'].map((event) => {
        emitter.emit(event);
        return status.getState().socketConnected;
    });
    expect(seen).toEqual([true, false, true]);
    expect(reactions.onConnect).toHaveBeenCalledTimes(2);
});

test.each([
    ['sessions:changed', [keys.sessions, keys.league]],
    ['squads:changed', [keys.league, keys.squads, keys.blocks]],
    ['cheer:received', [keys.cheers]],
])('%s refetches what it changes, and nothing else', (event, expected) => {
    const { emitter, queryClient } = listen();
    const all = [
        keys.sessions,
        keys.league,
        keys.squads,
        keys.blocks,
        keys.cheers,
        keys.tasks,
    ];
    for (const key of all) queryClient.setQueryData(key, []);
    emitter.emit(event, { nickname: 'Mate' });
    expect(
        all.filter((key) => queryClient.getQueryState(key)?.isInvalidated)
    ).toEqual(expected);
});

test('a cheer and another device’s timer reach their handlers', () => {
    const { emitter, reactions } = listen();
    emitter.emit('cheer:received', { nickname: 'Mate' });
    emitter.emit('timer:changed');
    expect(reactions.onCheer).toHaveBeenCalledWith('Mate');
    expect(reactions.onTimerChanged).toHaveBeenCalledOnce();
});
