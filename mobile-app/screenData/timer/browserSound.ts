import { useState } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/account/AccountContext';
import type { CardSoundChoice } from '@/components/timer/CardSound';
import { browserSound } from '@/device/chime/browserSound';
import { hasMediaCard } from '@/device/handheld';
import { useDebounced } from '@/hooks/useDebounced';

// A sound takes a moment to start, and the notice must outlast the tap on it.
const SETTLING_MS = 600;

export function useCardSound(): CardSoundChoice | null {
    const { preferences } = useAccount();
    const sound = useStore(preferences, (state) => state.cardSound);
    if (!hasMediaCard()) return null;
    return {
        sound,
        onChange: (cardSound) => preferences.setState({ cardSound }),
    };
}

export function useCardOffer() {
    const { preferences } = useAccount();
    const choice = useCardSound();
    const dismissed = useStore(
        preferences,
        (state) => state.cardOfferDismissed
    );
    // Once it is on, later sittings do not ask again.
    const [wasOn] = useState(Boolean(choice?.sound));
    if (!choice || dismissed || wasOn) return null;
    return {
        ...choice,
        onDismiss: () => preferences.setState({ cardOfferDismissed: true }),
    };
}

const SILENCES = {
    track: 'Your timer is still running, but a locked phone won’t chime.',
    chime: 'Until you do, this browser won’t chime.',
};

export function useSilenced() {
    const { isChimeBlocked, isTrackPlaying, playTrack } =
        useStore(browserSound);
    const chime = isChimeBlocked && !isTrackPlaying ? SILENCES.chime : null;
    const detail = useDebounced(
        playTrack ? SILENCES.track : chime,
        SETTLING_MS,
        null
    );
    // The touch itself is all that the chime needs.
    return detail === null ? null : { detail, onPress: () => playTrack?.() };
}
