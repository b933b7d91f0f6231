// Plays the track in step with the timer. Nothing here can change the timer.
import { SECOND_MS } from '@study-timer-friends/rules';

import { SOUND_LOCK } from '@/device/chime/browserSound';
import { CHIME_SECONDS } from '@/device/chime/samples';

import type { LockScreenFace } from './face';
import { makeTrack, TAIL_MS } from './track';

// Above what a seek takes, or each would call for another.
const DRIFT_MS = 750;
// A seek this near a chime could skip it, or sound it again.
const NEAR_CHIME_MS = (CHIME_SECONDS + 1) * SECOND_MS;

export const lengthOf = ({ signalsMs }: LockScreenFace) =>
    signalsMs.at(-1) ?? 0;

/** Since the track's start. The last stage counts up from the length's end. */
export const elapsedOf = (face: LockScreenFace) =>
    face.state === 'paused'
        ? face.elapsedMs
        : lengthOf(face) + Date.now() - face.stages.at(-1)!.zeroAt;

/** Where to move a track that is at `atMs`, or null if it is in its place. */
export function seekFor(face: LockScreenFace, atMs: number): number | null {
    const elapsedMs = Math.max(0, elapsedOf(face));
    const endMs = lengthOf(face);
    if (endMs === 0) return null;
    if (elapsedMs > endMs + NEAR_CHIME_MS) {
        const isInTail =
            atMs >= endMs && atMs < endMs + TAIL_MS - NEAR_CHIME_MS;
        return isInTail ? null : endMs + NEAR_CHIME_MS;
    }
    const isNearChime = face.signalsMs.some(
        (chimeMs) => Math.abs(elapsedMs - chimeMs) < NEAR_CHIME_MS
    );
    return Math.abs(atMs - elapsedMs) > (isNearChime ? NEAR_CHIME_MS : DRIFT_MS)
        ? elapsedMs
        : null;
}

/** Of several tabs, the latest to play goes on, and no other chimes meanwhile. */
function holdSoundLockWhilePlaying(audio: HTMLAudioElement) {
    let plays = 0;
    const untilSilent = () =>
        new Promise<void>((release) => {
            if (audio.paused) release();
            audio.onpause = audio.onemptied = () => release();
        });
    audio.addEventListener('play', () => {
        const play = ++plays;
        navigator.locks
            ?.request(SOUND_LOCK, { steal: true }, untilSilent)
            .catch(() => play === plays && audio.pause());
    });
}

/** One element for every track, since an iPhone lets only that which was tapped play. */
export function createTrackPlayer() {
    const audio = new Audio();
    let loaded: string | null = null;
    holdSoundLockWhilePlaying(audio);

    function unload() {
        URL.revokeObjectURL(audio.src);
        audio.removeAttribute('src');
        audio.load();
        loaded = null;
    }

    return {
        audio,
        unload,
        /** True if that took a new file. */
        load({ sound, signalsMs }: LockScreenFace): boolean {
            const key = JSON.stringify([sound, signalsMs]);
            if (!sound || key === loaded) return false;
            URL.revokeObjectURL(audio.src);
            audio.src = URL.createObjectURL(makeTrack(sound, signalsMs));
            audio.loop = signalsMs.length === 0;
            loaded = key;
            return true;
        },
        keepInStep(face: LockScreenFace) {
            // A seek before it has loaded stalls WebKit for good.
            if (audio.seeking || audio.readyState < audio.HAVE_METADATA) return;
            const toMs = seekFor(face, audio.currentTime * SECOND_MS);
            if (toMs !== null) audio.currentTime = toMs / SECOND_MS;
        },
    };
}
