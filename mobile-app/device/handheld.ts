import { Platform } from 'react-native';

/** A phone or a tablet, whether the app is native or in its browser. */
export const isHandheld = () =>
    Platform.OS !== 'web' || matchMedia('(pointer: coarse)').matches;

/** A phone's browser, which reaches the Lock Screen only by playing a sound. */
export const hasMediaCard = () =>
    Platform.OS === 'web' && isHandheld() && 'mediaSession' in navigator;
