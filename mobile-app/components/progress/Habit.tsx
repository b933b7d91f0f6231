import { formatDate, formatMinutes } from '@study-timer-friends/rules';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/components/kit/Appearance';
import { Group } from '@/components/kit/Group';
import { layout } from '@/components/kit/layout';
import { Text } from '@/components/kit/Text';
import { metrics } from '@/theme';

const BAR = { shortest: 3, tallest: 64 };

export interface HabitData {
    weeks: { monday: string; minutes: number }[];
    daysStudied: number;
    outOfDays: number;
}

/** Keeps its height while `habit` loads, so that nothing below it moves. */
export function Habit({ habit }: { habit: HabitData | null }) {
    const { positive, track } = usePalette();
    const weeks = habit?.weeks ?? [];
    const most = Math.max(0, ...weeks.map(({ minutes }) => minutes));
    return (
        <Group
            title="Last 12 weeks"
            aside={most > 0 ? `Best: ${formatMinutes(most)}` : undefined}
        >
            <View style={styles.card}>
                <Text tone={habit ? 'text' : 'quiet'}>
                    {habit
                        ? `Studied on ${habit.daysStudied} of the last ${habit.outOfDays} days`
                        : 'These weeks haven’t loaded'}
                </Text>
                <View style={styles.bars}>
                    {weeks.map(({ monday, minutes }) => (
                        <View
                            key={monday}
                            accessible
                            role="img"
                            aria-label={`Week of ${formatDate(monday, 'D MMMM')}: ${formatMinutes(minutes)}`}
                            style={[
                                styles.bar,
                                {
                                    height: Math.max(
                                        BAR.shortest,
                                        (BAR.tallest * minutes) / (most || 1)
                                    ),
                                    backgroundColor:
                                        minutes > 0 ? positive : track,
                                },
                            ]}
                        />
                    ))}
                </View>
                <View aria-hidden style={layout.line}>
                    <Text size="footnote" tone="quiet" style={layout.fill}>
                        {weeks[0] && formatDate(weeks[0].monday, 'D MMM')}
                    </Text>
                    <Text size="footnote" tone="quiet">
                        This week
                    </Text>
                </View>
            </View>
        </Group>
    );
}

const styles = StyleSheet.create({
    card: { padding: metrics.gutter, paddingVertical: 12, gap: 8 },
    bars: {
        height: BAR.tallest,
        flexDirection: 'row',
        alignItems: 'flex-end',
        gap: 6,
    },
    bar: { flex: 1, borderRadius: 4 },
});
