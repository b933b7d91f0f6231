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
import { metrics } from '@/theme';

import { layout } from './layout';
import { PullToRefresh } from './PullToRefresh';

interface Props {
    /** Stays in reach of the thumb, above the keyboard. */
    footer?: ReactNode;
    /** The tab bar already keeps clear of the home bar. */
    inTab?: boolean;
    /** Like a tab, it holds no unsaved choices, so a new version may reload it. */
    reloadable?: boolean;
    /** For a child that scrolls by itself. */
    unscrolled?: boolean;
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
                    children
                ) : (
                    <ScrollView
                        {...fieldInView}
                        tabIndex={0}
                        refreshControl={
                            onRefresh && <PullToRefresh onRefresh={onRefresh} />
                        }
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={layout.pageContent}
                    >
                        {children}
                    </ScrollView>
                )}
                {footer && <View style={styles.footer}>{footer}</View>}
            </KeyboardAvoidingView>
        </View>
    );
}

const styles = StyleSheet.create({
    footer: { padding: metrics.gutter, paddingTop: 8, gap: 8 },
});
