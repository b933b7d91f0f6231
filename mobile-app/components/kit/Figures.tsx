import { StyleSheet, View } from 'react-native';

import { metrics } from '@/theme';
import { unbroken } from '@/wording';

import { Text } from './Text';

export interface Figure {
    value: string;
    caption: string;
}

/** Numbers with their captions, two to a line. */
export function Figures({ figures }: { figures: Figure[] }) {
    return (
        <View style={styles.grid}>
            {figures.map(({ value, caption }) => (
                <View key={caption} style={styles.cell}>
                    <Text size="figure">{value.replace(' min', unbroken)}</Text>
                    <Text size="footnote" tone="quiet">
                        {caption}
                    </Text>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        gap: 12,
        padding: metrics.gutter,
    },
    cell: { flexBasis: '40%', flexGrow: 1 },
});
