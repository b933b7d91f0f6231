import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { usePalette } from '@/components/kit/Appearance';
import { subjectColour } from '@/theme';
import type { SubjectTotal } from '@/viewModels';

interface Props {
    subjects: SubjectTotal[];
    style?: StyleProp<ViewStyle>;
}

/** One bar, split by each subject's minutes. */
export function SubjectShares({ subjects, style }: Props) {
    const palette = usePalette();
    return (
        <View style={[styles.shares, style]}>
            {subjects.map(({ id, colour, minutes: flex }) => (
                <View
                    key={id}
                    style={{
                        flex,
                        backgroundColor: subjectColour(palette, colour),
                    }}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    shares: {
        flexDirection: 'row',
        gap: 2,
        height: 14,
        borderRadius: 7,
        overflow: 'hidden',
    },
});
