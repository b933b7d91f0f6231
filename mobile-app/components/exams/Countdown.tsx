import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/kit/Text';

/** Days to an exam, as the lead of a row. */
export function Countdown({ days }: { days: number }) {
    return (
        <View style={styles.countdown}>
            {days > 0 && <Text size="figure">{days}</Text>}
            <Text
                size="footnote"
                tone={days === 0 ? 'caution' : 'quiet'}
                style={styles.unit}
            >
                {['Today', 'day'][days] ?? 'days'}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    countdown: { minWidth: 40, alignItems: 'center' },
    unit: { marginTop: -4 },
});
