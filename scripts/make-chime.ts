// Writes the phones' chime as a 16-bit WAV: `npx tsx scripts/make-chime.ts`.
import { writeFileSync } from 'node:fs';

import { chimeSamples, SAMPLE_RATE } from '../mobile-app/device/chime/samples';

const BYTES_PER_SAMPLE = 2;
const PCM = 1;
const MONO = 1;

function littleEndian(value: number, bytes: number): Buffer {
    const buffer = Buffer.alloc(bytes);
    buffer.writeIntLE(value, 0, bytes);
    return buffer;
}

function chunk(name: string, parts: Buffer[]): Buffer {
    const body = Buffer.concat(parts);
    return Buffer.concat([
        Buffer.from(name),
        littleEndian(body.length, 4),
        body,
    ]);
}

const format = chunk('fmt ', [
    littleEndian(PCM, 2),
    littleEndian(MONO, 2),
    littleEndian(SAMPLE_RATE, 4),
    littleEndian(SAMPLE_RATE * BYTES_PER_SAMPLE, 4),
    littleEndian(BYTES_PER_SAMPLE, 2),
    littleEndian(BYTES_PER_SAMPLE * 8, 2),
]);
const data = chunk(
    'data',
    Array.from(chimeSamples(), (sample) =>
        littleEndian(Math.round(sample * 0x7fff), BYTES_PER_SAMPLE)
    )
);

writeFileSync(
    new URL('../mobile-app/assets/chime.wav', import.meta.url),
    chunk('RIFF', [Buffer.from('WAVE'), format, data])
);
console.log('Wrote chime.wav');
