// Web Audio needs no download, and obeys an iPhone's silent switch.
import { onTouch } from '@/device/touches';

import { browserSound, SOUND_LOCK } from './browserSound';
import { chimeSamples, SAMPLE_RATE } from './samples';

let context: AudioContext | undefined;
let isNeeded = false;

const isBlocked = () => isNeeded && context?.state !== 'running';
const report = () => browserSound.setState({ isChimeBlocked: isBlocked() });

function makeContext() {
    context = new AudioContext();
    context.onstatechange = report;
}

/** After a lock or a call, an iPhone's old context may never run again. */
function renewIfBlocked() {
    if (!isBlocked()) return;
    void context?.close();
    makeContext();
    context?.resume().catch(report);
}

/** A page may sound only after a tap, so say so well before the chime. */
export function keepChimeReady(needed: boolean): void {
    if (typeof AudioContext === 'undefined') return;
    isNeeded = needed;
    if (needed && !context) {
        makeContext();
        onTouch(renewIfBlocked);
    }
    // With no tap this may wait for ever. It is enough on a return to the app.
    if (isBlocked()) context?.resume().catch(report);
    report();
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
    if (browserSound.getState().isTrackPlaying) return true;
    const output = context;
    if (output?.state !== 'running') return false;
    // Of several open tabs, the first sounds.
    if (!navigator.locks) void play(output);
    else {
        navigator.locks
            .request(
                SOUND_LOCK,
                { ifAvailable: true },
                (lock) => lock && play(output)
            )
            // A track that starts meanwhile takes the lock.
            .catch(() => {});
    }
    return true;
}
