import type { Mark } from '@study-timer-friends/rules';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/components/kit/Appearance';
import { layout } from '@/components/kit/layout';
import { Row } from '@/components/kit/Row';
import { IconTap } from '@/components/kit/Tap';
import { Text } from '@/components/kit/Text';
import { subjectColour } from '@/theme';
import type { SubjectTag } from '@/viewModels';

import { Countdown } from './Countdown';

const MARKS_DRAWN = 6;
const BAR_HEIGHT = 28;

export interface Track {
    subject: SubjectTag;
    days: number;
    lines: string[];
    /** Oldest first. */
    marks: Mark[];
    onStart(): void;
}

function MarkBars({ marks, subject }: Track) {
    const palette = usePalette();
    const backgroundColor = subjectColour(palette, subject.colour);
    const percents = marks
        .slice(-MARKS_DRAWN)
        .map(({ score, outOf }) => Math.round((100 * score) / outOf));
    return (
        <View
            accessible
            role="img"
            aria-label={`Practice marks, oldest first: ${percents.join('%, ')}%`}
            style={[layout.wrappingLine, layout.underText]}
        >
            {percents.map((percent, index) => (
                <View key={index} style={styles.mark}>
                    <View
                        style={[
                            styles.track,
                            { backgroundColor: palette.track },
                        ]}
                    >
                        <View
                            style={{ height: `${percent}%`, backgroundColor }}
                        />
                    </View>
                    <Text size="footnote" tone="quiet">
                        {percent}
                        {index === percents.length - 1 && '%'}
                    </Text>
                </View>
            ))}
        </View>
    );
}

/** How one subject stands against its next paper. */
export function TrackRow(track: Track) {
    const { subject, days, lines, marks } = track;
    return (
        <Row
            lead={<Countdown days={days} />}
            title={subject.name}
            detail={lines.join('\n')}
            tail={
                <IconTap
                    icon="play-circle"
                    size={32}
                    tone="link"
                    label={`Start ${subject.name}`}
                    onPress={() => track.onStart()}
                />
            }
        >
            {marks.length > 0 && <MarkBars {...track} />}
        </Row>
    );
}

const styles = StyleSheet.create({
    mark: { alignItems: 'flex-start' },
    track: {
        width: 22,
        height: BAR_HEIGHT,
        justifyContent: 'flex-end',
        borderRadius: 3,
        overflow: 'hidden',
    },
});
