import { StyleSheet } from 'react-native';

import { usePalette } from './Appearance';
import { Text, type Tone } from './Text';

export function Badge({ title, tone }: { title: string; tone: Tone }) {
    const borderColor = usePalette()[tone];
    return (
        <Text
            size="footnote"
            tone={tone}
            style={[styles.badge, { borderColor }]}
        >
            {title}
        </Text>
    );
}

const styles = StyleSheet.create({
    badge: {
        borderWidth: 1,
        borderRadius: 6,
        paddingHorizontal: 6,
        fontWeight: '600',
    },
});
