import { StyleSheet, View } from 'react-native';

import { metrics } from '@/theme';

import { usePalette } from './Appearance';
import { Tap } from './Tap';
import { Text } from './Text';

interface Props<T> {
    label: string;
    options: readonly { value: T; title: string; spoken?: string }[];
    value: T | null;
    onChange(value: T): void;
    /** Tabs switch what is shown; otherwise it is a choice to be saved. */
    tabs?: boolean;
}

export function Segments<T>({ label, options, tabs, ...props }: Props<T>) {
    const palette = usePalette();
    return (
        <View
            role={tabs ? 'tablist' : 'radiogroup'}
            aria-label={label}
            style={[styles.track, { backgroundColor: palette.well }]}
        >
            {options.map(({ value, title, spoken }) => {
                const chosen = value === props.value;
                return (
                    <Tap
                        key={title}
                        role={tabs ? 'tab' : 'radio'}
                        aria-label={spoken}
                        aria-selected={tabs ? chosen : undefined}
                        aria-checked={tabs ? undefined : chosen}
                        onPress={() => props.onChange(value)}
                        style={[
                            styles.segment,
                            { borderColor: palette.well },
                            chosen && { backgroundColor: palette.thumb },
                        ]}
                    >
                        <Text
                            centred
                            size="secondary"
                            tone={chosen ? 'text' : 'quiet'}
                            maxFontSizeMultiplier={1.3}
                            style={chosen && styles.chosen}
                        >
                            {title}
                        </Text>
                    </Tap>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    track: { flexDirection: 'row', borderRadius: metrics.radius },
    segment: {
        flexGrow: 1,
        flexShrink: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: metrics.radius,
        borderWidth: 3,
    },
    chosen: { fontWeight: '600' },
});
