import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from './Appearance';
import { layout } from './layout';
import { Text } from './Text';

/** A page that lies over the whole app, outside the navigators. */
export function OverlayPage({
    title,
    children,
}: PropsWithChildren<{ title?: string }>) {
    const { page } = usePalette();
    const { top } = useSafeAreaInsets();
    return (
        <View style={[layout.fill, { backgroundColor: page, paddingTop: top }]}>
            {title && (
                <Text
                    role="heading"
                    aria-level={1}
                    size="strong"
                    centred
                    style={styles.title}
                >
                    {title}
                </Text>
            )}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    title: { paddingTop: 20, paddingBottom: 8 },
});
