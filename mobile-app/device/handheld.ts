import { Platform } from 'react-native';

/** A phone or a tablet, whether the app is native or in its browser. */
export const isHandheld = () =>
    Platform.OS !== 'web' || matchMedia('(pointer: coarse)').matches;
