import { EventEmitter } from 'node:events';
import { expect, test, vi } from 'vitest';

import type { AccountData } from '@/api/accountData';
import { openCache } from '@/api/cache';
import { keys } from '@/api/resources/keys';
import type { Squad } from '@/api/types';
import { createStatusStore } from '@/stores/status';
import { memoryStorage } from '@/test/memoryStorage';

import { listenForEvents } from './events';

const LIVE = {
    userId: 'mate',
    studying: true,
    runningSince: '2027-01-05T05:00:00.000Z',
};

async function listen() {
    const emitter = new EventEmitter();
    const cache = await openCache(memoryStorage());
    const { queryClient } = cache;
    const status = createStatusStore(0);
    const reactions = {
        onConnect: vi.fn(),
        onTimerChanged: vi.fn(),
        onProfileChanged: vi.fn(),
        onCheer: vi.fn(),
    };
    listenForEvents(
        emitter as never,
        { cache, status } as AccountData,
        reactions
    );
    return { emitter, cache, queryClient, status, reactions };
}

test('presence lights the user’s dot, except in a squad where Stay is pending', async () => {
    const { emitter, queryClient } = await listen();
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

test('dots are off while disconnected, and each connection catches up', async () => {
    const { emitter, status, reactions } = await listen();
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
    ['tasks:changed', [keys.tasks]],
    ['profile:changed', [keys.league, keys.squads]],
    ['totals:changed', [keys.squads]],
    ['cheer:received', [keys.cheers]],
])(
    '%s refetches what it changes, and nothing else',
    async (event, expected) => {
        const { emitter, queryClient } = await listen();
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
    }
);

test('a cheer and another device’s timer reach their handlers', async () => {
    const { emitter, reactions } = await listen();
    emitter.emit('cheer:received', { nickname: 'Mate' });
    emitter.emit('timer:changed');
    expect(reactions.onCheer).toHaveBeenCalledWith('Mate');
    expect(reactions.onTimerChanged).toHaveBeenCalledOnce();
});

test('a write and its echo from the server cost one refetch', async () => {
    const { emitter, cache, queryClient } = await listen();
    const invalidate = vi.spyOn(queryClient, 'invalidateQueries');
    await cache.whileWriting(async () => {
        emitter.emit('sessions:changed');
        cache.refetchAfterWrites('sessions');
    });
    expect(invalidate.mock.calls).toEqual([
        [{ queryKey: keys.sessions }],
        [{ queryKey: keys.league }],
    ]);
});

test('echoes of the user’s profile changes wait for every write, and cost one fetch', async () => {
    const { emitter, cache, reactions } = await listen();
    await cache.whileWriting(async () => {
        await cache.whileWriting(
            async () => void emitter.emit('profile:changed')
        );
        emitter.emit('profile:changed');
        expect(reactions.onProfileChanged).not.toHaveBeenCalled();
    });
    expect(reactions.onProfileChanged).toHaveBeenCalledOnce();
});
