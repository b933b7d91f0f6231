import { useWindowDimensions } from 'react-native';

const SIDEWAYS_BELOW = 500;

/** A phone on its side, and not a laptop. */
export function useIsSideways(): boolean {
    const { width, height } = useWindowDimensions();
    return width > height && height < SIDEWAYS_BELOW;
}
