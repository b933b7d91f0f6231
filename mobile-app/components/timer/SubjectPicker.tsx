import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SubjectDot } from '@/components/kit/Dots';
import { Group } from '@/components/kit/Group';
import { Row } from '@/components/kit/Row';
import { Text } from '@/components/kit/Text';
import { SubjectChips } from '@/components/studies/SubjectChips';
import { SubjectSheet } from '@/components/studies/SubjectSheet';
import { metrics } from '@/theme';

import type { StarterData } from './Starter';

const CHIP_ROW_HEIGHT = metrics.touch + 6;
const REASON_HEIGHT = 44;
export const FOLDED_PICKER_HEIGHT = 68;

export const pickerHeight = ({ subjects, suggestion }: StarterData) =>
    Math.ceil(subjects.length / 2) * CHIP_ROW_HEIGHT +
    (suggestion ? REASON_HEIGHT : 0);

const suggestionText = ({ suggestion }: StarterData) =>
    suggestion ? `${suggestion.title}\n${suggestion.reason}` : undefined;

export function SubjectPicker(starter: StarterData) {
    const { subjects, chosenId, suggestion, onChoose } = starter;

    return (
        <View style={styles.picker}>
            {suggestion && (
                <Text size="footnote" tone="quiet" centred>
                    {suggestionText(starter)}
                </Text>
            )}
            <SubjectChips
                inColumns
                leadsToStart
                {...{ subjects, chosenId, onChoose }}
            />
        </View>
    );
}

/** One row that opens the rest, for a screen too short for them all. */
export function FoldedSubjectPicker(starter: StarterData) {
    const { subjects, chosenId, suggestion, onChoose } = starter;
    const [isChoosing, setChoosing] = useState(false);
    const chosen = subjects.find(({ id }) => id === chosenId);
    if (!chosen) return null;

    return (
        <>
            <Group>
                <Row
                    label={`Subject: ${chosen.name}`}
                    lead={<SubjectDot colour={chosen.colour} />}
                    title={chosen.shortName}
                    detail={
                        suggestion?.id === chosenId
                            ? suggestion.reason
                            : undefined
                    }
                    endIcon="unfold-more-horizontal"
                    endTone="link"
                    onPress={() => setChoosing(true)}
                />
            </Group>
            {isChoosing && (
                <SubjectSheet
                    title="Subject"
                    description={suggestionText(starter)}
                    {...{ subjects, chosenId, onChoose }}
                    onClose={() => setChoosing(false)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    picker: { gap: 8, marginBottom: 4 },
});
