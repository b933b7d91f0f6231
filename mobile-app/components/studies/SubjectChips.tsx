import { ScrollView, StyleSheet, View } from 'react-native';

import { usePalette } from '@/components/kit/Appearance';
import { SubjectDot } from '@/components/kit/Dots';
import { Icon } from '@/components/kit/Icon';
import { layout } from '@/components/kit/layout';
import { Tap } from '@/components/kit/Tap';
import { Text } from '@/components/kit/Text';
import { YIELDS_SPACE } from '@/device/shortcuts/contract';
import { metrics, subjectColour } from '@/theme';
import type { SubjectTag } from '@/viewModels';

interface Props {
    subjects: (SubjectTag & { shortName?: string })[];
    chosenId: string | null;
    onChoose(subject: SubjectTag): void;
    centred?: boolean;
    /** Two to a line, so that their height follows from their number. */
    inColumns?: boolean;
    /** One line that scrolls sideways, where height is scarce. */
    oneLine?: boolean;
    /** Space on the chosen one then starts the timer. */
    leadsToStart?: boolean;
}

export function SubjectChips(props: Props) {
    const palette = usePalette();
    const chips = (
        <View
            role="radiogroup"
            aria-label="Subject"
            style={[
                styles.chips,
                props.centred && styles.centred,
                props.inColumns && styles.columns,
            ]}
        >
            {props.subjects.map((subject) => {
                const chosen = subject.id === props.chosenId;
                const colour = subjectColour(palette, subject.colour);
                return (
                    <Tap
                        key={subject.id}
                        {...(chosen && props.leadsToStart && YIELDS_SPACE)}
                        role="radio"
                        aria-checked={chosen}
                        aria-label={subject.name}
                        onPress={() => props.onChoose(subject)}
                        style={[
                            layout.line,
                            styles.chip,
                            props.inColumns && styles.cell,
                            {
                                backgroundColor: palette.card,
                                borderColor: chosen ? colour : palette.card,
                            },
                        ]}
                    >
                        <View style={styles.mark}>
                            {chosen ? (
                                <Icon
                                    name="check-circle"
                                    size={18}
                                    colour={colour}
                                />
                            ) : (
                                <SubjectDot colour={subject.colour} />
                            )}
                        </View>
                        <Text
                            size="secondary"
                            numberOfLines={2}
                            style={[layout.shrink, styles.name]}
                        >
                            {subject.shortName ?? subject.name}
                        </Text>
                    </Tap>
                );
            })}
        </View>
    );
    return props.oneLine ? (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.strip}
        >
            {chips}
        </ScrollView>
    ) : (
        chips
    );
}

const styles = StyleSheet.create({
    chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    strip: { flexGrow: 0 },
    centred: { justifyContent: 'center' },
    chip: {
        maxWidth: '100%',
        gap: 6,
        paddingLeft: 10,
        paddingRight: 14,
        borderRadius: metrics.touch / 2,
        borderWidth: 2,
    },
    columns: { gap: 6 },
    cell: {
        flexBasis: '40%',
        flexGrow: 1,
        paddingRight: 8,
        borderRadius: metrics.radius,
    },
    name: { lineHeight: 18 },
    mark: { width: 18, alignItems: 'center' },
});
