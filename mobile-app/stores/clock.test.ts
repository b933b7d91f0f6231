import { expect, test } from 'vitest';

import { memoryStorage } from '@/test/memoryStorage';

import { openClock } from './clock';

const TIMEOUT_MS = 10_000;

/** The offset after one call that left at 0 on the device's clock. */
async function offsetAfter(tripMs: number, serverTime: number) {
    let deviceNow = 0;
    const clock = await openClock(memoryStorage(), () => deviceNow);
    const noteReply = clock.timeRequest();
    deviceNow = tripMs;
    noteReply(serverTime, TIMEOUT_MS);
    return clock.now() - deviceNow;
}

test('a wrong clock is corrected to the middle of the round trip', async () => {
    expect(await offsetAfter(200, 600_100)).toBe(600_000);
});

test('slow wifi does not move a clock that may be right', async () => {
    expect(await offsetAfter(8000, 50)).toBe(0);
    expect(await offsetAfter(8000, 7950)).toBe(0);
});

test('a reply read after the phone slept does not move it either', async () => {
    expect(await offsetAfter(3_600_000, 50)).toBe(0);
});
