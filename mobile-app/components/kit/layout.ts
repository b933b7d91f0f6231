import { StyleSheet } from 'react-native';

import { metrics } from '@/theme';

export const layout = StyleSheet.create({
    fill: { flex: 1 },
    shrink: { flexShrink: 1 },
    grow: { flexGrow: 1 },
    column: { width: '100%', maxWidth: metrics.column, alignSelf: 'center' },
    twoColumns: {
        width: '100%',
        maxWidth: 2 * metrics.column,
        alignSelf: 'center',
    },
    pageContent: { flexGrow: 1, padding: metrics.gutter, gap: 20 },
    line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    wrappingLine: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        gap: 6,
    },
    spread: { justifyContent: 'space-between' },
    stack: { gap: 8 },
    underText: { paddingTop: 6, paddingBottom: 2 },
    centredStack: { alignItems: 'center', gap: 8 },
    middle: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
    padded: { padding: metrics.gutter, gap: 12 },
});
