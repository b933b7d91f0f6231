import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { YIELDS_SPACE } from '@/device/shortcuts/contract';
import { metrics } from '@/theme';

import { type IconName, usePalette } from './Appearance';
import { circle } from './Dots';
import { Icon } from './Icon';
import { layout } from './layout';
import { Tap } from './Tap';
import { Text } from './Text';

interface Item {
    title: string;
    label: string;
    icon: IconName;
    /** Of things that wait there. */
    count: number;
    chosen: boolean;
    onPress(): void;
}

function RailTab({ title, label, icon, count, chosen, onPress }: Item) {
    const palette = usePalette();
    const tone = chosen ? 'link' : 'quiet';

    return (
        <Tap
            {...(chosen && YIELDS_SPACE)}
            role="tab"
            aria-label={label}
            aria-selected={chosen}
            onPress={onPress}
            style={[styles.tab, chosen && { backgroundColor: palette.ownRow }]}
        >
            <Icon name={icon} tone={tone} />
            <Text
                size={chosen ? 'strong' : 'row'}
                tone={tone}
                style={layout.fill}
            >
                {title}
            </Text>
            {count > 0 && (
                <View style={circle(18, palette.primary)}>
                    <Text size="footnote" tone="onPrimary" centred>
                        {count}
                    </Text>
                </View>
            )}
        </Tap>
    );
}

/** The tabs, down the side of a wide window. Its children go at its foot. */
export function Rail({
    items,
    children,
}: PropsWithChildren<{ items: Item[] }>) {
    const { divider } = usePalette();
    const { top, bottom } = useSafeAreaInsets();

    return (
        <View
            role="navigation"
            style={[
                styles.rail,
                { borderColor: divider, marginTop: top, marginBottom: bottom },
            ]}
        >
            <View role="tablist" style={styles.tabs}>
                {items.map((item) => (
                    <RailTab key={item.title} {...item} />
                ))}
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    rail: { width: metrics.rail, padding: 10, borderRightWidth: 1 },
    tabs: { flex: 1, gap: 4 },
    tab: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        paddingHorizontal: 12,
        borderRadius: metrics.radius,
    },
});
