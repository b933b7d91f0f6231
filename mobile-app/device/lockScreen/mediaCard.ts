// A locked phone shows a card for whatever is playing, and lets it play on.
import { LIMITS, SECOND_MS } from '@study-timer-friends/rules';

import { browserSound } from '@/device/chime/browserSound';
import { onTouch } from '@/device/touches';
import { logFault } from '@/log';

import type { LockScreenFace } from './face';
import { createTrackPlayer, elapsedOf, lengthOf } from './trackPlayer';
import { pausedLabel, savingLabel, subjectLabel, tickingLabel } from './words';

const ARTWORK = [
    { src: '/icons/512.png', sizes: '512x512', type: 'image/png' },
];

// WebKit now and then fails to open a track that opens at the next try.
const RETRIES_PER_TRACK = 3;

function wordsOf(face: LockScreenFace, isPlaying: boolean): string {
    if (face.state === 'paused')
        return `${pausedLabel(face.reading)} · ${savingLabel(face.actBy)}`;
    return isPlaying ? tickingLabel(face) : 'Sound off · timer still running';
}

/** Through the length or the break, and then up from zero, as the app's digits go. */
function positionOf(face: LockScreenFace): MediaPositionState {
    const [elapsedMs, lengthMs] = [
        Math.max(0, elapsedOf(face)),
        lengthOf(face),
    ];
    const isCounting = elapsedMs < lengthMs;
    const positionMs = isCounting ? elapsedMs : elapsedMs - lengthMs;
    const openEndMs = Math.max(
        LIMITS.timerLifeMs,
        positionMs + Math.max(0, face.liveUntil - Date.now())
    );
    return {
        duration: (isCounting ? lengthMs : openEndMs) / SECOND_MS,
        position: positionMs / SECOND_MS,
    };
}

function createCard() {
    const session = navigator.mediaSession;
    const player = createTrackPlayer();
    const { audio } = player;
    let face: LockScreenFace | null = null;
    // By a call, an earbud or the user's own music. Only the user undoes that:
    // a glance at the app must not stop a playlist, or fill a library with noise.
    let isStopped = false;
    let failures = 0;

    const isTicking = () => face !== null && face.state !== 'paused';

    function draw() {
        const isPlaying = !audio.paused;
        browserSound.setState({
            isTrackPlaying: isPlaying,
            playTrack: isTicking() && !isPlaying ? play : null,
        });
        if (!face) return;
        session.metadata = new MediaMetadata({
            title: subjectLabel(face),
            artist: wordsOf(face, isPlaying),
            artwork: ARTWORK,
        });
        session.playbackState = isPlaying ? 'playing' : 'paused';
        session.setPositionState(positionOf(face));
    }

    function play() {
        isStopped = false;
        if (face && isTicking()) {
            if (audio.error) audio.load();
            player.keepInStep(face);
            audio.play().catch((error: Error) => {
                // It waits for a touch, or a newer call has overtaken it.
                if (['NotAllowedError', 'AbortError'].includes(error.name))
                    return;
                logFault('Playing the Lock Screen’s sound', error);
            });
        }
        draw();
    }

    function show(next: LockScreenFace | null) {
        // A forgotten timer does not play all night.
        face = next && next.liveUntil > Date.now() ? next : null;
        if (!face) {
            player.unload();
            session.metadata = null;
            session.playbackState = 'none';
        } else if (player.load(face) || !isTicking()) {
            isStopped = false;
            failures = 0;
        }

        if (!isTicking()) audio.pause();
        // A tab that is out of sight does not take over from the one in use.
        if (!isStopped && !document.hidden) play();
        else draw();
    }

    audio.addEventListener('pause', () => {
        isStopped ||= isTicking() && audio.paused && !audio.ended;
        draw();
    });
    // The system may also start it, as after a call.
    audio.addEventListener('play', () =>
        isTicking() ? play() : audio.pause()
    );
    audio.addEventListener('ended', play);
    // A track that has failed is not paused, and would seem to be playing.
    audio.addEventListener('error', () => {
        failures += 1;
        if (failures <= RETRIES_PER_TRACK && !isStopped) play();
        else audio.pause();
    });

    audio.addEventListener(
        'loadedmetadata',
        () => face && player.keepInStep(face)
    );
    // A seek or a loop would have the card show the file's own position.
    audio.addEventListener('seeked', draw);
    audio.addEventListener('timeupdate', () => {
        if (face && face.liveUntil <= Date.now()) show(null);
        else if (face && !audio.paused) player.keepInStep(face);
    });
    onTouch(() => isTicking() && audio.paused && !isStopped && play());

    session.setActionHandler('play', play);
    session.setActionHandler('pause', () => audio.pause());
    // An iPhone shows the position only where it could be moved.
    for (const action of ['seekto', 'seekbackward', 'seekforward'] as const) {
        session.setActionHandler(action, draw);
    }
    return show;
}

let show: ReturnType<typeof createCard> | undefined;

/** Until it is first given a face, the page touches no sound. */
export function showMediaCard(face: LockScreenFace | null): void {
    if (face) show ??= createCard();
    show?.(face);
}
