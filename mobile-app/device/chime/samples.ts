// Three rising bell notes. scripts/make-chime.ts saves them for the phones.
export const SAMPLE_RATE = 22_050;
export const CHIME_SECONDS = 2;

const NOTES_HZ = [659.25, 830.61, 987.77];
const NOTE_GAP_SECONDS = 0.22;
const LOUDNESS = 0.45;

function bell(hertz: number, seconds: number): number {
    if (seconds < 0) return 0;
    const turn = 2 * Math.PI * hertz * seconds;
    // Starting at full strength would click.
    const attack = Math.min(1, seconds / 0.005);
    const overtone = 0.25 * Math.sin(2 * turn) * Math.exp(-4 * seconds);
    return attack * (Math.sin(turn) + overtone) * Math.exp(-3.5 * seconds);
}

/** Mono, from -1 to 1. */
export function chimeSamples(rate = SAMPLE_RATE): Float32Array {
    return Float32Array.from({ length: rate * CHIME_SECONDS }, (_, index) =>
        NOTES_HZ.reduce(
            (sum, hertz, note) =>
                sum +
                LOUDNESS * bell(hertz, index / rate - note * NOTE_GAP_SECONDS),
            0
        )
    );
}
