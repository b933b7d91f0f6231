import {
    Children,
    Fragment,
    isValidElement,
    type PropsWithChildren,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { metrics } from '@/theme';

import { usePalette } from './Appearance';
import { layout } from './layout';
import { Text } from './Text';

interface HeadingProps {
    title: string;
    /** A total, shown at the right of the title. */
    aside?: string;
}

export function GroupHeading({ title, aside }: HeadingProps) {
    return (
        <View style={[layout.line, styles.caption]}>
            <Text
                role="heading"
                aria-level={2}
                size="strong"
                style={layout.fill}
            >
                {title}
            </Text>
            {aside && (
                <Text size="secondary" tone="quiet">
                    {aside}
                </Text>
            )}
        </View>
    );
}

type Props = PropsWithChildren<Partial<HeadingProps> & { footnote?: string }>;

/** A card of rows with a line between each two. */
export function Group({ title, aside, footnote, children }: Props) {
    const { card } = usePalette();
    return (
        <View style={layout.stack}>
            {title && <GroupHeading title={title} aside={aside} />}
            <View style={[styles.card, { backgroundColor: card }]}>
                {Children.toArray(children).map((row, index) => (
                    <Fragment key={isValidElement(row) ? row.key : index}>
                        {index > 0 && <Divider style={styles.divider} />}
                        {row}
                    </Fragment>
                ))}
            </View>
            {footnote && (
                <Text size="footnote" tone="quiet" style={styles.caption}>
                    {footnote}
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    card: { borderRadius: metrics.radius, overflow: 'hidden' },
    caption: { paddingHorizontal: 8 },
    divider: { marginLeft: metrics.gutter, height: 1 },
});
