// One WAV file with a countdown's chimes inside it, since a locked phone may
// not run the page, or change its file. It lists two short blocks many times.
import { MINUTE_MS, SECOND_MS } from '@study-timer-friends/rules';

import { chimeSamples } from '@/device/chime/samples';

import type { CardSound } from './face';

// WebKit holds the whole file in memory. At a byte a sample, 3 hours is 43 MB,
// and the chime's highest overtone just fits.
const RATE = 4000;
// Signals fall on whole minutes, so each starts a block.
const BLOCK_MS = 20 * SECOND_MS;
const BLOCK_SAMPLES = (RATE * BLOCK_MS) / SECOND_MS;
/** Follows the last chime, and is played over for as long as the timer runs on. */
export const TAIL_MS = 5 * MINUTE_MS;

const FULL_SCALE = 127;
const NOISE = { loudness: 0.16, smoothing: 0.7 };

function softNoise(): Float32Array {
    const samples = Float32Array.from(
        { length: BLOCK_SAMPLES },
        () => 2 * Math.random() - 1
    );
    const smoothed = new Float32Array(BLOCK_SAMPLES);
    let level = 0;
    // Twice round, so that the block's end runs into its start.
    for (let index = 0; index < 2 * BLOCK_SAMPLES; index += 1) {
        const at = index % BLOCK_SAMPLES;
        level += (1 - NOISE.smoothing) * (samples[at]! - level);
        smoothed[at] = NOISE.loudness * level;
    }
    return smoothed;
}

const GROUNDS: Record<CardSound, () => Float32Array> = {
    // A steady level makes no sound, yet Chrome does not take it for silence,
    // which would let it freeze the page.
    quiet: () => new Float32Array(BLOCK_SAMPLES).fill(1 / FULL_SCALE),
    noise: softNoise,
};

/** Eight-bit samples are unsigned. */
const blockOf = (samples: Float32Array) =>
    new Blob([
        new Uint8ClampedArray(
            samples.map((sample) => 128 + FULL_SCALE * sample)
        ),
    ]);

function headerFor(samples: number): BlobPart[] {
    const [isPcm, channels, bytesPerSample] = [1, 1, 1];
    return [
        'RIFF',
        Uint32Array.of(36 + samples),
        'WAVEfmt ',
        Uint32Array.of(16),
        Uint16Array.of(isPcm, channels),
        Uint32Array.of(RATE, RATE * bytesPerSample),
        Uint16Array.of(bytesPerSample, 8 * bytesPerSample),
        'data',
        Uint32Array.of(samples),
    ];
}

export function makeTrack(sound: CardSound, chimesMs: number[]): Blob {
    const ground = GROUNDS[sound]();
    const chime = chimeSamples(RATE);
    const plain = blockOf(ground);
    const chiming = blockOf(
        ground.map((sample, at) => sample + (chime[at] ?? 0))
    );
    const length = ((chimesMs.at(-1) ?? 0) + TAIL_MS) / BLOCK_MS;
    const blocks = Array.from({ length }, (_, index) =>
        chimesMs.includes(index * BLOCK_MS) ? chiming : plain
    );
    return new Blob([...headerFor(length * BLOCK_SAMPLES), ...blocks], {
        type: 'audio/wav',
    });
}
