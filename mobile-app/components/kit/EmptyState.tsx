import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from './Appearance';
import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';

interface Props {
    icon: IconName;
    title: string;
    description?: string;
}

/** Nothing to show: why, and (as children) what to do next. */
export function EmptyState({
    icon,
    title,
    ...props
}: PropsWithChildren<Props>) {
    return (
        <View style={[layout.middle, styles.blank]}>
            <Icon name={icon} size={56} tone="faint" />
            <Text role="heading" aria-level={2} size="figure" centred>
                {title}
            </Text>
            {props.description && (
                <Text
                    size="secondary"
                    tone="quiet"
                    centred
                    style={styles.words}
                >
                    {props.description}
                </Text>
            )}
            {props.children && (
                <View style={styles.actions}>{props.children}</View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    blank: { gap: 8, paddingVertical: 20 },
    words: { maxWidth: 300 },
    actions: { alignSelf: 'stretch', gap: 8, paddingTop: 12 },
});
