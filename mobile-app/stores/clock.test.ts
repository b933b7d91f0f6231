import { HOUR_MS, MINUTE_MS } from '@study-timer-friends/rules';
import { expect, test } from 'vitest';

import { memoryStorage } from '@/test/memoryStorage';

import { openClock } from './clock';

const TIMEOUT_MS = 10_000;

/** The offset after one call that left at 0 on the device's clock. */
async function offsetAfter(tripMs: number, serverTime: number) {
    let deviceNow = 0;
    const read = () => deviceNow;
    const clock = await openClock(memoryStorage(), {
        deviceNow: read,
        steadyNow: read,
    });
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

async function openOnDevice() {
    const storage = memoryStorage();
    const device = { trueNow: 10 * HOUR_MS, errorMs: 0, sleptMs: 0 };
    const open = () =>
        openClock(storage, {
            deviceNow: () => device.trueNow + device.errorMs,
            steadyNow: () => device.trueNow - device.sleptMs,
        });
    return { device, open, clock: await open() };
}

test.each([-HOUR_MS, 5 * HOUR_MS])(
    'a clock moved by %i ms and then put right reads true',
    async (errorMs) => {
        const { device, clock } = await openOnDevice();
        for (device.errorMs of [errorMs, 0]) {
            device.trueNow += 10 * MINUTE_MS;
            clock.now();
        }
        expect(clock.now()).toBe(device.trueNow);
    }
);

test('time spent asleep is believed, and a clock set back after it is not', async () => {
    const { device, clock } = await openOnDevice();
    device.trueNow += 50 * MINUTE_MS;
    device.sleptMs += 50 * MINUTE_MS;
    expect(clock.now()).toBe(device.trueNow);
    device.errorMs = -HOUR_MS;
    expect(clock.now()).toBe(device.trueNow);
});

test('set back with the app closed, it carries on from when the app was left', async () => {
    const { device, clock, open } = await openOnDevice();
    device.trueNow += 50 * MINUTE_MS;
    clock.remember();
    device.errorMs = -HOUR_MS;
    expect((await open()).now()).toBe(device.trueNow);
});
