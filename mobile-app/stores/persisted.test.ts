import { afterEach, expect, test, vi } from 'vitest';

import { memoryStorage } from '@/test/memoryStorage';

import { openAccountStorage } from './account/accountStorage';
import { type KeyValueStorage, openPersisted } from './persisted';

const open = (storage: KeyValueStorage, onSave?: (kept: boolean) => void) =>
    openPersisted({
        storage,
        key: 'tally',
        initial: { count: 0 },
        migrations: [],
        onSave,
    });

afterEach(() => void vi.useRealTimers());

test('a read that fails rejects, and overwrites nothing', async () => {
    const storage = memoryStorage();
    (await open(storage)).setState({ count: 3 });
    const getItem = () => Promise.reject(new Error('Locked'));
    await expect(open({ ...storage, getItem })).rejects.toThrow('Locked');
    expect((await open(storage)).getState()).toEqual({ count: 3 });
});

test('text that cannot be parsed is set aside before it is replaced', async () => {
    const storage = memoryStorage(new Map([['tally', '{"version":1,"sta']]));
    (await open(storage)).setState({ count: 1 });
    expect(storage.items.get('tally.unreadable')).toBe('{"version":1,"sta');
});

test('a newer release’s data is left alone', async () => {
    const storage = memoryStorage(
        new Map([['tally', '{"version":2,"state":{}}']])
    );
    await expect(open(storage)).rejects.toThrow(/Update the app/);
});

test('a write that fails is reported, and tried again', async () => {
    vi.useFakeTimers();
    const storage = memoryStorage();
    const setItem = vi
        .fn(storage.setItem)
        .mockRejectedValueOnce(new Error('Full'));
    const kept: boolean[] = [];
    (await open({ ...storage, setItem }, (ok) => kept.push(ok))).setState({
        count: 1,
    });
    await vi.runAllTimersAsync();
    expect(kept).toEqual([false, true]);
    expect((await open(storage)).getState()).toEqual({ count: 1 });
});

test('a closed account cannot overwrite what its next sign-in stores', async () => {
    const device = memoryStorage();
    const earlier = openAccountStorage(device, 'one');
    const late = await open(earlier);
    await earlier.close([]);
    (await open(openAccountStorage(device, 'one'))).setState({ count: 2 });
    late.setState({ count: 1 });
    expect((await open(openAccountStorage(device, 'one'))).getState()).toEqual({
        count: 2,
    });
});

test('each store migrates from its own version, one step after another', async () => {
    const storage = memoryStorage(
        new Map([
            ['old', '{"version":1,"state":{"hours":2}}'],
            ['newer', '{"version":2,"state":{"minutes":5}}'],
        ])
    );
    const migrations = [
        ({ hours }: { hours: number }) => ({ minutes: hours * 60 }),
        ({ minutes }: { minutes: number }) => ({ seconds: minutes * 60 }),
    ];
    const openAt = (key: string) =>
        openPersisted({ storage, key, initial: { seconds: 0 }, migrations });
    expect((await openAt('newer')).getState()).toEqual({ seconds: 300 });
    (await openAt('old')).setState(({ seconds }) => ({ seconds: seconds + 1 }));
    expect(storage.items.get('old')).toBe(
        '{"version":3,"state":{"seconds":7201}}'
    );
});
