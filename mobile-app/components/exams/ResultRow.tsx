import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/kit/Row';
import { Text } from '@/components/kit/Text';

export interface ResultLine {
    id: string;
    title: string;
    detail: string;
    mark: { text: string; percent: number } | null;
}

/** A paper that has been sat, with its mark or the offer of one. */
export function ResultRow({
    title,
    detail,
    mark,
    onPress,
}: ResultLine & { onPress(): void }) {
    return (
        <Row
            title={title}
            detail={detail}
            endIcon={null}
            end={
                mark ? (
                    <View style={styles.mark}>
                        <Text size="strong">{mark.percent}%</Text>
                        <Text size="footnote" tone="quiet">
                            {mark.text}
                        </Text>
                    </View>
                ) : (
                    <Text size="secondary" tone="link">
                        Add mark
                    </Text>
                )
            }
            onPress={onPress}
        />
    );
}

const styles = StyleSheet.create({ mark: { alignItems: 'flex-end' } });
