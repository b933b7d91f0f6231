import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/kit/layout';
import { QuietLine } from '@/components/kit/QuietLine';
import { Text } from '@/components/kit/Text';
import {
    type StudyingData,
    StudyingFriends,
} from '@/components/squads/StudyingFriends';
import { useTicking } from '@/hooks/useTicking';

interface Props {
    /** Follows the clock: what the time is worth, or how the break stands. */
    readProgress(): string;
    todayText: string | null;
    studying: StudyingData | null;
    cheerLine: string | null;
    /** In landscape they share a line. */
    sideways: boolean;
}

/** The quiet lines under the digits. */
export function TimerAsides({
    todayText,
    studying,
    cheerLine,
    sideways,
    ...props
}: Props) {
    const progress = useTicking(props.readProgress, 250);
    return (
        <View
            style={
                sideways
                    ? [layout.wrappingLine, styles.sideways]
                    : layout.centredStack
            }
        >
            {[progress, todayText].map(
                (line, index) =>
                    line && (
                        <Text key={index} size="secondary" tone="quiet" centred>
                            {sideways ? line.replace('\n', ' · ') : line}
                        </Text>
                    )
            )}
            {studying && <StudyingFriends {...studying} />}
            {cheerLine && <QuietLine icon="hand-clap" text={cheerLine} />}
        </View>
    );
}

const styles = StyleSheet.create({
    sideways: { justifyContent: 'center', columnGap: 24, rowGap: 0 },
});
