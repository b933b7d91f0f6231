// Web Audio needs no download, and obeys an iPhone's silent switch.
import { chimeSamples, SAMPLE_RATE } from './samples';

let context: AudioContext | undefined;

/** A page may sound only after a tap, so call this well before the chime. */
export function prepareChime(): void {
    if (context || typeof AudioContext === 'undefined') return;
    const made = (context = new AudioContext());
    for (const gesture of ['pointerup', 'keydown']) {
        window.addEventListener(gesture, () => void made.resume());
    }
}

function play(output: AudioContext): Promise<unknown> {
    const samples = chimeSamples();
    const source = output.createBufferSource();
    source.buffer = output.createBuffer(1, samples.length, SAMPLE_RATE);
    source.buffer.getChannelData(0).set(samples);
    source.connect(output.destination);
    source.start();
    return new Promise((done) => (source.onended = done));
}

/** False when the browser will not let this page sound. */
export function playChime(): boolean {
    const output = context;
    if (output?.state !== 'running') return false;
    // Of several open tabs, the first sounds. Plain http has no locks.
    if (!navigator.locks) void play(output);
    else {
        void navigator.locks.request(
            'chime',
            { ifAvailable: true },
            (lock) => lock && play(output)
        );
    }
    return true;
}
