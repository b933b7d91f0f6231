import { useWindowDimensions } from 'react-native';

import { metrics } from '@/theme';

const SIDEWAYS_BELOW = 500;

/** A phone on its side, and not a laptop. */
export function useIsSideways(): boolean {
    const { width, height } = useWindowDimensions();
    return width > height && height < SIDEWAYS_BELOW;
}

/** A laptop or a tablet, and not a large phone on its side. */
export function useIsWide(): boolean {
    const { width, height } = useWindowDimensions();
    return width >= metrics.wide && height >= SIDEWAYS_BELOW;
}
