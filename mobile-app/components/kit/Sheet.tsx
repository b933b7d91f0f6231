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
import { metrics } from '@/theme';

import { usePalette } from './Appearance';
import { Button } from './Button';
import { layout } from './layout';
import { BareTap } from './Tap';
import { Text } from './Text';

const SLIDE = { distance: 240, duration: 200 };

interface Props {
    title: string;
    description?: string;
    onClose(): void;
    closeTitle?: string;
    /** Typed text must not be lost to Back or a stray tap on the backdrop. */
    holdsTyping?: boolean;
}

/** Shown for as long as it is mounted. */
export function Sheet(props: PropsWithChildren<Props>) {
    const { title, description, onClose, closeTitle = 'Cancel' } = props;
    useUpdateHold();
    const palette = usePalette();
    const { top, bottom } = useSafeAreaInsets();
    const from = useReducedMotion() ? 0 : SLIDE.distance;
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

    return (
        <Modal
            transparent
            // The timer's sheets open in landscape too.
            supportedOrientations={['portrait', 'landscape']}
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={title}
            onRequestClose={onBack}
        >
            <KeyboardAvoidingView
                behavior="padding"
                style={[layout.fill, { backgroundColor: palette.backdrop }]}
            >
                <BareTap
                    aria-hidden
                    disabled={props.holdsTyping}
                    tabIndex={-1}
                    onPress={onClose}
                    style={[layout.fill, { minHeight: top + metrics.gutter }]}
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
                    ]}
                >
                    <ScrollView
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={layout.padded}
                    >
                        <View style={[layout.centredStack, styles.head]}>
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
                </Animated.View>
            </KeyboardAvoidingView>
        </Modal>
    );
}

const styles = StyleSheet.create({
    sheet: {
        flexShrink: 1,
        borderTopLeftRadius: metrics.sheetRadius,
        borderTopRightRadius: metrics.sheetRadius,
    },
    head: { paddingVertical: 4 },
});
