import { formatDate, formatMinutes } from '@study-timer-friends/rules';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/components/kit/Appearance';
import { Text } from '@/components/kit/Text';

const BAR = { shortest: 4, tallest: 84 };

export interface DayTotal {
    date: string;
    minutes: number;
}

/** Hours over minutes, to fit a bar. */
const stacked = (minutes: number) =>
    formatMinutes(minutes).replace(' h ', ' h\n');

/** Monday to Sunday. */
export function WeekBars({
    days,
    colour,
}: {
    days: DayTotal[];
    colour: string;
}) {
    const { track } = usePalette();
    const most = Math.max(1, ...days.map(({ minutes }) => minutes));
    const words = {
        size: 'footnote',
        tone: 'quiet',
        allowFontScaling: false,
    } as const;
    return (
        <View style={styles.bars}>
            {days.map(({ date, minutes }) => (
                <View
                    key={date}
                    accessible
                    role="img"
                    aria-label={`${formatDate(date, 'dddd')}: ${formatMinutes(minutes)}`}
                    style={styles.day}
                >
                    {minutes > 0 && (
                        <Text {...words} centred style={styles.length}>
                            {stacked(minutes)}
                        </Text>
                    )}
                    <View
                        style={[
                            styles.bar,
                            {
                                height: Math.max(
                                    BAR.shortest,
                                    (BAR.tallest * minutes) / most
                                ),
                                backgroundColor: minutes > 0 ? colour : track,
                            },
                        ]}
                    />
                    <Text {...words}>{formatDate(date, 'ddd')}</Text>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    bars: { flexDirection: 'row', alignItems: 'flex-end', padding: 12 },
    day: { flex: 1, alignItems: 'center', gap: 3 },
    length: { fontSize: 11, lineHeight: 13, marginHorizontal: -4 },
    bar: { width: 24, borderRadius: 5 },
});
