import { StyleSheet, View } from 'react-native';

import { usePalette } from './Appearance';
import type { Tone } from './Text';

interface Props {
    fraction: number;
    colour: string;
    height?: number;
    trackTone?: Tone;
}

/** Decoration: the figure that it shows is always beside it in words. */
export function Meter({ height = 6, trackTone = 'track', ...props }: Props) {
    const track = usePalette()[trackTone];
    const width = `${Math.min(props.fraction, 1) * 100}%` as const;
    const shape = { height, borderRadius: height / 2 };
    return (
        <View style={[shape, styles.track, { backgroundColor: track }]}>
            <View style={[shape, { width, backgroundColor: props.colour }]} />
        </View>
    );
}

const styles = StyleSheet.create({
    track: { overflow: 'hidden' },
});
