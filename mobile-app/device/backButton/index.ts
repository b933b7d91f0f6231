import { BackHandler } from 'react-native';

import type { ForgetPlaces, OnBack, WatchBack } from './contract';

export const watchBack: WatchBack = () => {};

export const onBack: OnBack = (handler) => {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        handler();
        return true;
    });
    return () => listener.remove();
};

/** A phone's places go with their navigator. */
export const forgetPlaces: ForgetPlaces | null = null;
