import { useEffect, useEffectEvent } from 'react';

import { onBack } from '@/device/backButton';

/** Takes Back, Android's or a browser's. With no handler it does nothing. */
export function useBackButton(handler?: () => void) {
    const handle = useEffectEvent(() => handler?.());
    useEffect(() => onBack(() => handle()), []);
}
