import { expect, test } from 'vitest';

import { memoryStorage } from '@/test/memoryStorage';

import { openCache } from './cache';
import { keys } from './resources/keys';

test('years of browsing keep the stored cache small, and the newest in it', async () => {
    const storage = memoryStorage();
    const { queryClient, save } = await openCache(storage);
    for (let month = 1; month <= 100; month += 1) {
        queryClient.setQueryData(
            [...keys.sessionRanges, month],
            ['x'.repeat(50_000)],
            { updatedAt: month }
        );
    }
    queryClient.setQueryData(keys.history, {
        pages: [['new'], ['old']],
        pageParams: [null, 'cursor'],
    });
    queryClient.setQueryData([...keys.lookup, 'schools'], ['A school']);
    await save();

    expect(storage.items.get('cache')!.length).toBeLessThan(600_000);
    const reopened = (await openCache(storage)).queryClient;
    expect(reopened.getQueryData([...keys.sessionRanges, 100])).toHaveLength(1);
    expect(reopened.getQueryData(keys.history)).toEqual({
        pages: [['new']],
        pageParams: [null],
    });
    expect(reopened.getQueriesData({ queryKey: keys.lookup })).toEqual([]);
});

test('data whose refresh failed is still there at the next launch', async () => {
    const storage = memoryStorage();
    const { queryClient, save } = await openCache(storage);
    queryClient.setQueryData(keys.tasks, ['Essay']);
    const queryFn = () => Promise.reject(new Error('Offline'));
    await queryClient.prefetchQuery({
        queryKey: keys.tasks,
        queryFn,
        staleTime: 0,
        retry: false,
    });
    await save();
    expect(
        (await openCache(storage)).queryClient.getQueryState(keys.tasks)
    ).toMatchObject({ data: ['Essay'], error: null });
});
