import { expect, test } from 'vitest';

import { memoryStorage } from '@/test/memoryStorage';

import { openLedger } from './ledger';

test('a write that version 1 had set aside keeps its reason', async () => {
    const write = { kind: 'task.delete', id: 'task' };
    const queue = [
        { key: 'a', write, refusal: 'That task is gone.' },
        { key: 'b', write, refusal: null },
    ];
    const state = { timer: null, queue, takenOver: null };
    const storage = memoryStorage(
        new Map([['ledger', JSON.stringify({ version: 1, state })]])
    );
    expect((await openLedger(storage, () => {})).getState().queue).toEqual([
        {
            key: 'a',
            write,
            refusal: { code: 'unknown', message: 'That task is gone.' },
        },
        { key: 'b', write, refusal: null },
    ]);
});
