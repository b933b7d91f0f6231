import { createStore } from 'zustand';

/** Held by the one tab that is sounding. Plain http has no locks. */
export const SOUND_LOCK = 'chime';

/** Whether a browser will sound the next signal. On a phone it never changes. */
export const browserSound = createStore<{
    /** A signal is ahead, and the page may not chime until it is touched. */
    isChimeBlocked: boolean;
    /** The Lock Screen's track, which has the chimes in it. */
    isTrackPlaying: boolean;
    /** Null unless the track should be playing, and is not. */
    playTrack: (() => void) | null;
}>(() => ({ isChimeBlocked: false, isTrackPlaying: false, playTrack: null }));
