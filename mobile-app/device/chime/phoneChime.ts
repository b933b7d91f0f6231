import { SECOND_MS } from '@study-timer-friends/rules';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import sound from '@/assets/chime.wav';
import { haptic } from '@/device/haptics';

import { CHIME_SECONDS } from './samples';

const LOADING_SECONDS = 3;

/** Sounds over the user's music without stopping it, and only buzzes on silent. */
export async function playChime(): Promise<void> {
    haptic('success');
    await setAudioModeAsync({
        playsInSilentMode: false,
        interruptionMode: 'mixWithOthers',
    });
    const player = createAudioPlayer(sound);
    player.play();
    setTimeout(
        () => player.release(),
        (LOADING_SECONDS + CHIME_SECONDS) * SECOND_MS
    );
}
