import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes Android's Back from the navigators. With no handler it does nothing. */
export function useBackButton(handler?: () => void) {
    const onBack = useEffectEvent(() => {
        handler?.();
        return true;
    });
    useEffect(() => {
        if (Platform.OS !== 'android') return;
        const listener = BackHandler.addEventListener('hardwareBackPress', () =>
            onBack()
        );
        return () => listener.remove();
    }, []);
}
