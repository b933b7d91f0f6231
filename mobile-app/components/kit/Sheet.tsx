import { type PropsWithChildren, useEffect, useState } from 'react';
import {
    Animated,
    KeyboardAvoidingView,
    Modal,
    Platform,
    ScrollView,
    StyleSheet,
    View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useReducedMotion } from '@/device/reducedMotion';
import { useBackButton } from '@/hooks/useBackButton';
import { useUpdateHold } from '@/hooks/useUpdateHold';
import { useIsWide } from '@/hooks/windowShape';
import { metrics } from '@/theme';

import { usePalette } from './Appearance';
import { Button } from './Button';
import { Problem } from './Field';
import { layout } from './layout';
import { BareTap } from './Tap';
import { Text } from './Text';

const SLIDE = { distance: 240, duration: 200 };

// A browser's dialog focuses the first thing with any tab index, even -1.
const NO_TAB_INDEX: object = { tabIndex: Platform.OS === 'web' ? null : -1 };

interface Props {
    title: string;
    description?: string;
    onClose(): void;
    closeTitle?: string;
    /** Typed text must not be lost to Back or a stray tap on the backdrop. */
    holdsTyping?: boolean;
}

/** Shown for as long as it is mounted. On a wide window it is a dialog. */
export function Sheet(props: PropsWithChildren<Props>) {
    const { title, description, onClose, closeTitle = 'Cancel' } = props;
    useUpdateHold();
    const palette = usePalette();
    const { top, bottom } = useSafeAreaInsets();
    const isDialog = useIsWide();
    const [isWarned, setWarned] = useState(false);
    const from = useReducedMotion() || isDialog ? 0 : SLIDE.distance;
    const [translateY] = useState(() => new Animated.Value(from));
    useEffect(() => {
        Animated.timing(translateY, {
            // Or Plan's list would put off a reset, and then drop a dragged row.
            isInteraction: false,
            toValue: 0,
            duration: SLIDE.duration,
            useNativeDriver: Platform.OS !== 'web',
        }).start();
    }, [translateY]);
    const onBack = () => props.holdsTyping || onClose();
    useBackButton(onBack);

    function onEscape() {
        if (props.holdsTyping && !isWarned) setWarned(true);
        else onClose();
    }

    return (
        <Modal
            transparent
            // The timer's sheets open in landscape too.
            supportedOrientations={['portrait', 'landscape']}
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={title}
            onRequestClose={Platform.OS === 'web' ? onEscape : onBack}
        >
            <KeyboardAvoidingView
                behavior="padding"
                style={[
                    styles.frame,
                    isDialog && styles.dialogFrame,
                    {
                        backgroundColor: palette.backdrop,
                        paddingTop: top + metrics.gutter,
                    },
                ]}
            >
                <BareTap
                    {...NO_TAB_INDEX}
                    aria-hidden
                    disabled={props.holdsTyping}
                    onPress={onClose}
                    style={StyleSheet.absoluteFill}
                />
                <Animated.View
                    style={[
                        layout.column,
                        styles.sheet,
                        {
                            backgroundColor: palette.raised,
                            paddingBottom: bottom,
                            transform: [{ translateY }],
                        },
                        isDialog && styles.dialog,
                    ]}
                >
                    <ScrollView
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={layout.padded}
                    >
                        {/* Takes the focus first, so that a held Enter confirms nothing. */}
                        <View
                            tabIndex={-1}
                            style={[layout.centredStack, styles.head]}
                        >
                            <Text
                                role="heading"
                                aria-level={2}
                                size="strong"
                                centred
                            >
                                {title}
                            </Text>
                            {description && (
                                <Text size="secondary" tone="quiet" centred>
                                    {description}
                                </Text>
                            )}
                        </View>
                        {props.children}
                        <Button
                            kind="plain"
                            title={closeTitle}
                            onPress={onClose}
                        />
                    </ScrollView>
                    {isWarned && props.holdsTyping && (
                        <View style={styles.warning}>
                            <Problem message="Press Escape again to discard your changes." />
                        </View>
                    )}
                </Animated.View>
            </KeyboardAvoidingView>
        </Modal>
    );
}

const styles = StyleSheet.create({
    frame: { flex: 1, justifyContent: 'flex-end' },
    dialogFrame: { justifyContent: 'center' },
    dialog: {
        marginBottom: metrics.gutter,
        paddingBottom: 0,
        borderRadius: metrics.sheetRadius,
    },
    sheet: {
        flexShrink: 1,
        borderTopLeftRadius: metrics.sheetRadius,
        borderTopRightRadius: metrics.sheetRadius,
    },
    warning: { alignItems: 'center', paddingBottom: metrics.gutter },
    head: { paddingVertical: 4 },
});
