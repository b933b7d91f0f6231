import {
    focusLength,
    HOUR_MS,
    type Length,
    MINUTE_MS,
    paperLength,
    pauseStopwatch,
    resumeTimer,
    SECOND_MS,
    startSitting,
    takeBreak,
} from '@study-timer-friends/rules';
import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { WaveFile } from 'wavefile';

import { signalDrafts } from '@/device/pushGateway/signals';

import { faceOf, type ShownTimer } from './face';
import { makeTrack, TAIL_MS } from './track';
import { elapsedOf, seekFor } from './trackPlayer';

const timerOf = (length: Length | null): ShownTimer => ({
    ...startSitting('timer', 0, length),
    subjectName: 'Chemistry',
});

function faceAt(timer: ShownTimer, now: number) {
    vi.setSystemTime(now);
    return faceOf(timer, { now, offsetMs: 0, zone: 'UTC' });
}

/** How far the sound swings in each second, from 0 to 1, by another reader of WAV. */
async function swingsOf(track: Blob): Promise<number[]> {
    const wave = new WaveFile(new Uint8Array(await track.arrayBuffer()));
    const { sampleRate } = wave.fmt as { sampleRate: number };
    const { samples } = wave.data as { samples: Uint8Array };
    expect([wave.bitDepth, wave.chunkSize]).toEqual(['8', track.size - 8]);
    return Array.from({ length: samples.length / sampleRate }, (_, second) => {
        const part = samples.subarray(
            second * sampleRate,
            (second + 1) * sampleRate
        );
        return (Math.max(...part) - Math.min(...part)) / 255;
    });
}

afterEach(() => void vi.useRealTimers());

describe.each(['quiet', 'noise'] as const)('the %s track', (sound) => {
    it.each([
        ['an open timer', timerOf(null), []],
        ['a length', timerOf(focusLength(25)), [25]],
        ['a break', takeBreak(timerOf(focusLength(25)), 25 * MINUTE_MS), [5]],
        ['a paper', timerOf(paperLength(5, 30)), [5, 25, 35]],
    ])('of %s has each chime at its second', async (_, timer, minutes) => {
        const { signalsMs } = faceAt(timer, 26 * MINUTE_MS);
        const swings = await swingsOf(makeTrack(sound, signalsMs));
        const loud = swings.flatMap((swing, second) =>
            swing > 0.4 ? [second] : []
        );
        expect(loud).toEqual(minutes.map((minute) => 60 * minute));
        expect(swings).toHaveLength(60 * (minutes.at(-1) ?? 0) + 300);
        expect(swings[30]! > 0.05).toBe(sound === 'noise');
    });
});

it('keeps a 3-hour paper under 50 MB', () => {
    const { signalsMs } = faceAt(timerOf(paperLength(15, 180)), 0);
    expect(makeTrack('noise', signalsMs).size).toBeLessThan(50e6);
});

it('has its chimes where the timer has its signals, after any pause or switch', () => {
    const lengths = fc.oneof(
        fc.integer({ min: 1, max: 180 }).map((minutes) => focusLength(minutes)),
        fc
            .tuple(fc.nat(15), fc.integer({ min: 1, max: 180 }))
            .map((minutes) => paperLength(...minutes))
    );
    const spans = fc.nat(20 * MINUTE_MS);
    fc.assert(
        fc.property(
            lengths,
            spans,
            spans,
            spans,
            (length, carriedMs, ranMs, pausedMs) => {
                const paused = pauseStopwatch(
                    timerOf({ ...length, carriedMs }),
                    ranMs
                );
                const now = ranMs + pausedMs;
                expect(elapsedOf(faceAt(paused, now))).toBe(carriedMs + ranMs);

                const timer = resumeTimer(paused, now);
                const face = faceAt(timer, now);
                const heardAt = face.signalsMs
                    .map((ms) => now + ms - elapsedOf(face))
                    .filter((at) => at > now);
                expect(heardAt).toEqual(
                    signalDrafts(timer, 'UTC')
                        .map(({ at }) => at)
                        .filter((at) => at > now)
                );
            }
        ),
        { seed: 2027 }
    );
});

it('is moved when it drifts, but not across a chime, and stays in its tail in overtime', () => {
    const end = 25 * MINUTE_MS;
    const seek = (now: number, atMs: number) =>
        seekFor(faceAt(timerOf(focusLength(25)), now), atMs);
    expect(seek(MINUTE_MS, MINUTE_MS - 500)).toBeNull();
    expect(seek(MINUTE_MS, MINUTE_MS - SECOND_MS)).toBe(MINUTE_MS);
    expect(seek(end - 500, end + 500)).toBeNull();
    expect(seek(end + 500, end - 500)).toBeNull();
    expect(seek(HOUR_MS, end + MINUTE_MS)).toBeNull();
    for (const outside of [0, end - SECOND_MS, end + TAIL_MS - SECOND_MS]) {
        expect(seek(HOUR_MS, outside)).toBe(end + 3 * SECOND_MS);
    }
});
