import { StyleSheet, View } from 'react-native';

import { usePalette } from './Appearance';

/** Decoration: the figure that it shows is always beside it in words. */
export function Meter(props: { fraction: number; colour: string }) {
    const { track } = usePalette();
    const width = `${Math.min(props.fraction, 1) * 100}%` as const;
    return (
        <View style={[styles.meter, { backgroundColor: track }]}>
            <View
                style={[styles.meter, { width, backgroundColor: props.colour }]}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    meter: { height: 6, borderRadius: 3 },
});
