import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/components/kit/Appearance';
import { SubjectDot } from '@/components/kit/Dots';
import { Icon } from '@/components/kit/Icon';
import { layout } from '@/components/kit/layout';
import { IconTap, Tap } from '@/components/kit/Tap';
import { Text } from '@/components/kit/Text';
import { useIsWide } from '@/hooks/windowShape';
import { metrics } from '@/theme';
import type { TimerFace } from '@/viewModels';

import { SmallDigits } from './Digits';
import { STATE_LOOKS } from './stateLooks';
import { type MainButtonData, mainButtonProps } from './TimerControls';

interface Props extends TimerFace {
    main: MainButtonData | null;
    onShow(): void;
}

function MainIcon(main: MainButtonData) {
    const button = mainButtonProps(main);
    if ('disabled' in button && button.disabled) return null;
    const { title, icon, onPress } = button;
    return (
        <IconTap
            label={title}
            icon={icon}
            tone="text"
            shortcut="Space"
            onPress={() => onPress()}
            style={styles.main}
        />
    );
}

/** The running timer, put aside above the tabs or at the foot of the rail. */
export function TimerBar({
    subject,
    state,
    stateTitle,
    read,
    main,
    onShow,
}: Props) {
    const palette = usePalette();
    const inRail = useIsWide();
    const backgroundColor =
        state === 'paused' ? palette.pausedPage : palette.ownRow;

    return (
        <View style={[styles.bar, inRail && styles.card, { backgroundColor }]}>
            <Tap
                aria-label={`Show timer: ${subject.name}`}
                onPress={onShow}
                style={inRail ? styles.stacked : [layout.line, styles.inLine]}
            >
                <View style={[layout.line, !inRail && layout.fill]}>
                    <SubjectDot colour={subject.colour} />
                    <Text
                        size="secondary"
                        numberOfLines={inRail ? 2 : 1}
                        style={layout.fill}
                    >
                        {state === 'running'
                            ? subject.name
                            : `${stateTitle} · ${subject.name}`}
                    </Text>
                </View>
                <SmallDigits
                    read={read}
                    tone={STATE_LOOKS[state].digits}
                    size={inRail ? 'figure' : 'secondary'}
                />
                {!inRail && <Icon name="chevron-up" />}
            </Tap>
            {main && <MainIcon {...main} />}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', alignItems: 'flex-end' },
    card: { borderRadius: metrics.radius },
    inLine: { flex: 1, paddingHorizontal: metrics.gutter },
    stacked: { flex: 1, gap: 4, paddingVertical: 10, paddingLeft: 12 },
    main: { marginRight: 4 },
});
