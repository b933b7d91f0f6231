import { BackHandler } from 'react-native';

import type { OnBack, RewindHistory, WatchBack } from './contract';

export const watchBack: WatchBack = () => {};

export const onBack: OnBack = (handler) => {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        handler();
        return true;
    });
    return () => listener.remove();
};

/** A phone's entries go with their navigator. */
export const rewindHistory: RewindHistory | null = null;
