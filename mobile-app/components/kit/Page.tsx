import {
    type PropsWithChildren,
    type ReactNode,
    useRef,
    useState,
} from 'react';
import {
    KeyboardAvoidingView,
    ScrollView,
    StyleSheet,
    View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFocusedFieldInView } from '@/hooks/useFocusedFieldInView';
import { useUpdateHold } from '@/hooks/useUpdateHold';
import { useIsWide } from '@/hooks/windowShape';
import { metrics } from '@/theme';

import { usePalette } from './Appearance';
import { layout } from './layout';
import { PullToRefresh } from './PullToRefresh';

interface Props {
    /** Stays in reach of the thumb, above the keyboard. */
    footer?: ReactNode;
    /** The tab bar already keeps clear of the home bar. */
    inTab?: boolean;
    /** Like a tab, it holds no unsaved choices, so a new version may reload it. */
    reloadable?: boolean;
    /** For children that scroll by themselves. They lie side by side. */
    unscrolled?: boolean;
    /** Takes the width of two columns, where the window has it. */
    columns?: boolean;
    /** Lets the page be pulled down to refresh. */
    onRefresh?(): Promise<unknown>;
}

export function Page(props: PropsWithChildren<Props>) {
    const { footer, inTab, unscrolled, onRefresh, children } = props;
    useUpdateHold(!inTab && !props.reloadable);
    const { bottom } = useSafeAreaInsets();
    const fieldInView = useFocusedFieldInView();
    const frame = useRef<View>(null);
    const [top, setTop] = useState(0);
    const { divider } = usePalette();
    const isSplit = useIsWide() && props.columns;
    const width = isSplit ? layout.twoColumns : layout.column;
    return (
        <View
            ref={frame}
            style={[layout.fill, !inTab && { paddingBottom: bottom }]}
            onLayout={() => frame.current?.measureInWindow((_, y) => setTop(y))}
        >
            <KeyboardAvoidingView
                behavior="padding"
                keyboardVerticalOffset={top}
                style={layout.fill}
            >
                {unscrolled ? (
                    <View style={[width, styles.panes]}>{children}</View>
                ) : (
                    <ScrollView
                        {...fieldInView}
                        tabIndex={0}
                        refreshControl={
                            onRefresh && <PullToRefresh onRefresh={onRefresh} />
                        }
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={[width, layout.pageContent]}
                    >
                        {children}
                    </ScrollView>
                )}
                {footer && (
                    <View
                        style={[
                            width,
                            isSplit && [styles.ruled, { borderColor: divider }],
                        ]}
                    >
                        <View
                            style={[
                                styles.footer,
                                isSplit && styles.underFirstColumn,
                            ]}
                        >
                            {footer}
                        </View>
                    </View>
                )}
            </KeyboardAvoidingView>
        </View>
    );
}

const styles = StyleSheet.create({
    panes: { flex: 1, flexDirection: 'row' },
    footer: { padding: metrics.gutter, paddingTop: 8, gap: 8 },
    // Or the second column would seem to stop short for no reason.
    ruled: { borderTopWidth: 1 },
    underFirstColumn: { width: '50%', paddingTop: metrics.gutter },
});
