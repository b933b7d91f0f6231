import { StyleSheet } from 'react-native';

import { usePalette } from '@/components/kit/Appearance';
import { SubjectDot } from '@/components/kit/Dots';
import { Icon } from '@/components/kit/Icon';
import { layout } from '@/components/kit/layout';
import { Tap } from '@/components/kit/Tap';
import { Text } from '@/components/kit/Text';
import { metrics } from '@/theme';
import type { TimerFace } from '@/viewModels';

import { SmallDigits } from './Digits';
import { STATE_LOOKS } from './stateLooks';

/** The running timer, put aside above the tabs. */
export function TimerBar({
    subject,
    state,
    stateTitle,
    read,
    onShow,
}: TimerFace & { onShow(): void }) {
    const palette = usePalette();
    const backgroundColor =
        state === 'paused' ? palette.pausedPage : palette.ownRow;
    return (
        <Tap
            aria-label={`Show timer: ${subject.name}`}
            onPress={onShow}
            style={[layout.line, styles.bar, { backgroundColor }]}
        >
            <SubjectDot colour={subject.colour} />
            <Text size="secondary" numberOfLines={1} style={layout.fill}>
                {state === 'running'
                    ? subject.name
                    : `${stateTitle} · ${subject.name}`}
            </Text>
            <SmallDigits read={read} tone={STATE_LOOKS[state].digits} />
            <Icon name="chevron-up" />
        </Tap>
    );
}

const styles = StyleSheet.create({
    bar: { paddingHorizontal: metrics.gutter },
});
