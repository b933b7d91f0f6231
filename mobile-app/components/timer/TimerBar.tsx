import type { TimerReading } from '@study-timer-friends/rules';
import { StyleSheet } from 'react-native';

import { usePalette } from '@/components/kit/Appearance';
import { SubjectDot } from '@/components/kit/Dots';
import { Icon } from '@/components/kit/Icon';
import { layout } from '@/components/kit/layout';
import { Tap } from '@/components/kit/Tap';
import { Text } from '@/components/kit/Text';
import { metrics } from '@/theme';
import type { SubjectTag } from '@/viewModels';

import { SmallDigits } from './Digits';

interface Props {
    subject: SubjectTag;
    paused: boolean;
    read(): TimerReading;
    onShow(): void;
}

/** The running timer, put aside above the tabs. */
export function TimerBar({ subject, paused, read, onShow }: Props) {
    const palette = usePalette();
    const backgroundColor = paused ? palette.pausedPage : palette.ownRow;
    return (
        <Tap
            aria-label={`Show timer: ${subject.name}`}
            onPress={onShow}
            style={[layout.line, styles.bar, { backgroundColor }]}
        >
            <SubjectDot colour={subject.colour} />
            <Text size="secondary" numberOfLines={1} style={layout.fill}>
                {paused ? `Paused · ${subject.name}` : subject.name}
            </Text>
            <SmallDigits read={read} tone={paused ? 'caution' : 'text'} />
            <Icon name="chevron-up" />
        </Tap>
    );
}

const styles = StyleSheet.create({
    bar: { paddingHorizontal: metrics.gutter },
});
