import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/components/kit/Appearance';
import { Icon } from '@/components/kit/Icon';
import { layout } from '@/components/kit/layout';
import type { MinutesChoice } from '@/components/kit/MinutesSheet';
import { Tap } from '@/components/kit/Tap';
import { Text } from '@/components/kit/Text';
import { metrics } from '@/theme';
import type { SubjectTag } from '@/viewModels';

const BUTTON_HEIGHT = 60;

export interface StarterData {
    subjects: (SubjectTag & { shortName: string })[];
    chosenId: string | null;
    /** The subject to study next, and why. */
    suggestion: { id: string; title: string; reason: string } | null;
    length: MinutesChoice;
    /** The break after each round. Null for an open timer, which has none. */
    rest: (MinutesChoice & { text: string }) | null;

    onChoose(subject: SubjectTag): void;
    onStart(): void;
}

export const START_BAR_HEIGHT = BUTTON_HEIGHT + 2 * metrics.gutter;

/** The length and Start, which never scroll out of reach. */
export function StartBar({
    subjects,
    length,
    ...props
}: StarterData & { onLength(): void }) {
    const palette = usePalette();

    const lengthText = length.chosen ? `${length.chosen} min` : 'Open';
    const chosen = subjects.find(({ id }) => id === props.chosenId);
    return (
        <View style={layout.line}>
            <Tap
                aria-label={`Length: ${lengthText}`}
                onPress={() => props.onLength()}
                style={[
                    styles.button,
                    styles.length,
                    { backgroundColor: palette.track },
                ]}
            >
                <Icon
                    name={length.chosen ? 'timer-sand' : 'infinity'}
                    tone="text"
                    size={20}
                />
                <Text size="footnote">{lengthText}</Text>
            </Tap>
            <Tap
                aria-label="Start"
                shortcut="Space"
                accessibilityHint={chosen?.name}
                onPress={() => props.onStart()}
                style={[
                    styles.button,
                    layout.fill,
                    { backgroundColor: palette.primary },
                ]}
            >
                <View style={[layout.line, styles.action]}>
                    <Icon name="play" tone="onPrimary" size={22} />
                    <Text size="strong" tone="onPrimary">
                        Start
                    </Text>
                </View>
                <Text size="footnote" tone="onPrimary" numberOfLines={1}>
                    {chosen?.name}
                </Text>
            </Tap>
        </View>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: BUTTON_HEIGHT,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: 12,
        borderRadius: metrics.radius,
    },
    length: { minWidth: 80 },
    action: { gap: 4, marginLeft: -6 },
});
