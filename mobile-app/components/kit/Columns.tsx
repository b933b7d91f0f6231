import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useIsWide } from '@/hooks/windowShape';
import { metrics } from '@/theme';

import { layout } from './layout';

/**
 * Sets each Column beside the other on a wide window. On a narrow one, neither
 * takes part in the layout, so resizing keeps what has been typed.
 */
export function Columns({ children }: PropsWithChildren) {
    return (
        <View style={useIsWide() ? styles.columns : styles.absent}>
            {children}
        </View>
    );
}

export function Column({ style, children }: ViewProps) {
    return (
        <View
            style={
                useIsWide()
                    ? [layout.fill, styles.column, style]
                    : styles.absent
            }
        >
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    absent: { display: 'contents' },
    columns: { flexGrow: 1, flexDirection: 'row', gap: 2 * metrics.gutter },
    column: { gap: 20 },
});
