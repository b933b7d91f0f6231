import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AfterFirstFrame } from '@/components/AfterFirstFrame';
import { usePalette } from '@/components/Appearance';
import { Button } from '@/components/Button';
import { Digits } from '@/components/focus/Digits';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { SubjectDot } from '@/components/Marks';
import { Page } from '@/components/Page';
import { IconTap } from '@/components/Tap';
import { Text } from '@/components/Text';
import { useScreenAwake } from '@/device/useScreenAwake';
import { useBackButton } from '@/hooks/useBackButton';
import { metrics } from '@/theme';
import type { SubjectTag } from '@/viewModels';

interface Props {
    subject: SubjectTag;
    taskTitle: string | null;
    paused: boolean;
    canPause: boolean;
    canDiscard: boolean;
    /** What the time so far is worth. */
    worth: ReactNode;
    /** Whatever she needs to be told meanwhile. */
    children: ReactNode;
    readMs(): number;
    onPause(): void;
    onResume(): void;
    onFinish(): void;
    onDiscard(): void;
    onMinimise(): void;
}

export function RunningTimer({ subject, paused, ...props }: Props) {
    useScreenAwake();
    useBackButton();
    const palette = usePalette();
    const { top } = useSafeAreaInsets();
    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(
            paused ? 'Timer paused' : `Timing ${subject.name}`
        );
    }, [paused, subject.name]);

    const controls = (
        <View style={[layout.column, layout.line, styles.controls]}>
            <AfterFirstFrame>
                <Button
                    kind={paused ? 'primary' : 'secondary'}
                    title={paused ? 'Resume' : 'Pause'}
                    icon={paused ? 'play' : 'pause'}
                    disabled={!paused && !props.canPause}
                    onPress={paused ? props.onResume : props.onPause}
                    style={[layout.fill, styles.controls]}
                />
                <Button
                    kind="secondary"
                    title="Finish"
                    icon="check"
                    onPress={props.onFinish}
                    style={[layout.fill, styles.controls]}
                />
            </AfterFirstFrame>
        </View>
    );
    const backgroundColor = paused ? palette.pausedPage : palette.page;
    return (
        <View style={[layout.fill, { backgroundColor, paddingTop: top }]}>
            <View style={styles.bar}>
                <AfterFirstFrame>
                    <IconTap
                        icon="chevron-down"
                        label="Hide timer"
                        onPress={props.onMinimise}
                    />
                    {props.canDiscard && (
                        <Button
                            kind="destructive"
                            title="Discard"
                            onPress={props.onDiscard}
                        />
                    )}
                </AfterFirstFrame>
            </View>
            <Page footer={controls}>
                <View style={[layout.middle, styles.face]}>
                    <View style={layout.line}>
                        <SubjectDot colour={subject.colour} size={14} />
                        <Text
                            role="heading"
                            aria-level={1}
                            size="figure"
                            centred
                            style={layout.shrink}
                        >
                            {subject.name}
                        </Text>
                    </View>
                    {props.taskTitle && (
                        <Text size="secondary" tone="quiet" centred>
                            {props.taskTitle}
                        </Text>
                    )}
                    <Digits
                        readMs={props.readMs}
                        tone={paused ? 'caution' : 'text'}
                    />
                    <View style={[layout.line, styles.state]}>
                        {paused ? (
                            <>
                                <Icon
                                    name="pause-circle"
                                    tone="caution"
                                    size={28}
                                />
                                <Text size="heading" tone="caution">
                                    Paused
                                </Text>
                            </>
                        ) : (
                            <AfterFirstFrame>{props.worth}</AfterFirstFrame>
                        )}
                    </View>
                </View>
                <AfterFirstFrame>{props.children}</AfterFirstFrame>
            </Page>
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {
        minHeight: 56,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        paddingLeft: metrics.gutter / 2,
    },
    face: { gap: 4 },
    state: { minHeight: 32 },
    controls: { minHeight: 60 },
});
