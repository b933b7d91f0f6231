import { type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AfterFirstFrame } from '@/components/kit/AfterFirstFrame';
import { useIsDark, usePalette } from '@/components/kit/Appearance';
import { Button } from '@/components/kit/Button';
import { Icon } from '@/components/kit/Icon';
import { layout } from '@/components/kit/layout';
import { IconTap } from '@/components/kit/Tap';
import { Text } from '@/components/kit/Text';
import { SubjectSheet } from '@/components/studies/SubjectSheet';
import { useAnyOrientation } from '@/device/orientation';
import { YIELDS_SPACE } from '@/device/shortcuts/contract';
import { useScreenAwake } from '@/device/useScreenAwake';
import { useBackButton } from '@/hooks/useBackButton';
import { useUntouched } from '@/hooks/useUntouched';
import { useIsSideways } from '@/hooks/windowShape';
import { metrics, SUBJECT_WASH, subjectColour } from '@/theme';
import type { SubjectTag, TimerFace } from '@/viewModels';

import { CardSoundButton, type CardSoundChoice } from './CardSound';
import { Digits } from './Digits';
import { LengthMeter } from './LengthMeter';
import { STATE_LOOKS, stateIcon } from './stateLooks';
import {
    CONTROLS_HEIGHT,
    TimerControls,
    type TimerControlsData,
} from './TimerControls';

const RECEDE_AFTER_MS = 8000;

interface Props extends TimerFace, TimerControlsData {
    taskTitle: string | null;
    hasLength: boolean;

    canDiscard: boolean;
    /** Null when there is nothing to switch to. */
    switching: {
        subjects: SubjectTag[];
        readHint(): string;
        onChoose(subject: SubjectTag): void;
    } | null;
    /** Null but in a phone's browser. */
    cardSound: CardSoundChoice | null;
    asides(sideways: boolean): ReactNode;
    /** Whatever the user needs to be told meanwhile. */
    children: ReactNode;

    onDiscard(): void;
    onMinimise(): void;
}

function SubjectSwitch({
    switching,
    subject,
}: Pick<Props, 'switching' | 'subject'>) {
    const [hint, setHint] = useState<string | null>(null);
    if (!switching) return null;
    return (
        <>
            <IconTap
                icon="swap-horizontal"
                label="Switch subject"
                onPress={() => setHint(switching.readHint())}
            />
            {hint && (
                <SubjectSheet
                    title="Switch subject"
                    description={hint}
                    subjects={switching.subjects}
                    chosenId={subject.id}
                    onChoose={switching.onChoose}
                    onClose={() => setHint(null)}
                />
            )}
        </>
    );
}

function Title({
    subject,
    taskTitle,
    roundTitle,
    centred,
}: Props & { centred?: boolean }) {
    const caption = [roundTitle, taskTitle].filter(Boolean).join(' · ');
    return (
        <>
            <Text
                role="heading"
                aria-level={1}
                size="figure"
                centred={centred}
                numberOfLines={centred ? 2 : 1}
                style={layout.shrink}
            >
                {subject.name}
            </Text>
            {caption !== '' && (
                <Text
                    size="secondary"
                    tone="quiet"
                    centred={centred}
                    numberOfLines={2}
                    style={layout.shrink}
                >
                    {caption}
                </Text>
            )}
        </>
    );
}

export function RunningTimerScreen(props: Props) {
    const { subject, state, stateTitle, read } = props;
    const look = STATE_LOOKS[state];
    const palette = usePalette();
    const insets = useSafeAreaInsets();
    const sideways = useIsSideways();
    const isDark = useIsDark();
    const colour = subjectColour(palette, subject.colour);
    const isRunning = state === 'running';
    const icon = stateIcon(props);
    const { isUntouched, handlers } = useUntouched(RECEDE_AFTER_MS);
    // Only while nothing is being asked of the user.
    const receded = isUntouched && props.mainButton === 'pause' && !icon;

    useBackButton(props.onMinimise);
    useScreenAwake();
    useAnyOrientation();
    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(
            {
                running: `Timing ${subject.name}`,
                paused: 'Timer paused',
                break: 'On a break',
            }[state]
        );
    }, [state, subject.name]);

    const frame = {
        backgroundColor: palette[look.page],
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
    };
    return (
        <View {...handlers} style={[layout.fill, frame]}>
            {isRunning && (
                <View
                    style={[
                        StyleSheet.absoluteFill,
                        styles.wash,
                        { backgroundColor: colour },
                    ]}
                />
            )}
            <View style={[layout.line, styles.bar]}>
                <IconTap
                    icon="chevron-down"
                    label="Hide timer"
                    shortcut="Escape"
                    onPress={props.onMinimise}
                />
                <View style={[layout.line, layout.fill]}>
                    {sideways && <Title {...props} />}
                </View>
                {props.canDiscard && (
                    <Button
                        kind="destructive"
                        title="Discard"
                        onPress={props.onDiscard}
                    />
                )}
                {props.cardSound && <CardSoundButton {...props.cardSound} />}
                <SubjectSwitch {...props} />
                {sideways && (
                    <TimerControls {...props} compact receded={receded} />
                )}
            </View>

            <ScrollView
                {...YIELDS_SPACE}
                tabIndex={0}
                contentContainerStyle={layout.pageContent}
            >
                <View style={[layout.middle, styles.face]}>
                    {!sideways && <Title {...props} centred />}
                    <Digits
                        read={read}
                        tone={look.digits}
                        // On a light page, some subjects' colours are too faint to read.
                        colour={isRunning && isDark ? colour : undefined}
                    />
                    {props.hasLength && (
                        <LengthMeter
                            read={read}
                            colour={isRunning ? colour : palette[look.digits]}
                            height={sideways ? 12 : 20}
                        />
                    )}
                    {stateTitle && (
                        <View style={layout.line}>
                            {icon && (
                                <Icon
                                    name={icon}
                                    tone={look.title}
                                    size={sideways ? 28 : 40}
                                />
                            )}
                            <Text
                                aria-live="polite"
                                size="heading"
                                tone={look.title}
                            >
                                {stateTitle}
                            </Text>
                        </View>
                    )}
                    <View style={!sideways && styles.asides}>
                        <AfterFirstFrame>
                            {props.asides(sideways)}
                        </AfterFirstFrame>
                    </View>
                </View>

                <AfterFirstFrame>{props.children}</AfterFirstFrame>
            </ScrollView>
            {!sideways && (
                <View style={[layout.column, layout.line, styles.controls]}>
                    <TimerControls
                        {...props}
                        compact={false}
                        receded={receded}
                    />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { minHeight: 56, paddingHorizontal: metrics.gutter / 2 },
    wash: { opacity: SUBJECT_WASH, pointerEvents: 'none' },
    face: { gap: 4 },
    // Room for all four lines, so that the digits stay put as friends come and go.
    asides: { minHeight: 104, paddingTop: 4 },
    controls: {
        minHeight: CONTROLS_HEIGHT,
        paddingHorizontal: metrics.gutter,
        marginTop: 8,
        marginBottom: metrics.gutter,
    },
});
