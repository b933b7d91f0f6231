import { formatDate, formatMinutes, monthOf } from '@study-timer-friends/rules';
import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DateData } from 'react-native-calendars';
// By its own path, since the index would bundle the agenda and timeline too.
import Calendar from 'react-native-calendars/src/calendar';

import { usePalette } from '@/components/kit/Appearance';
import { circle } from '@/components/kit/Dots';
import { Group } from '@/components/kit/Group';
import { layout } from '@/components/kit/layout';
import { IconTap, Tap } from '@/components/kit/Tap';
import { Text } from '@/components/kit/Text';
import { metrics } from '@/theme';

const MONDAY = 1;
const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

// A day's dot grows at each of these.
const DOT_STEPS_MIN = [60, 120, 240];
const DOT = { least: 4, step: 3 };

const dotSize = (minutes: number) =>
    DOT.least +
    DOT.step * DOT_STEPS_MIN.filter((step) => minutes >= step).length;

export interface MonthData {
    /** The first day of the month shown. */
    month: string;
    today: string;
    /** Until then, a day without a dot may still have study. */
    loaded: boolean;
    minutesByDate: Map<string, number>;
    examDates: Set<string>;
    onShiftMonth(by: 1 | -1): void;
}

type Props = MonthData & { onOpenDay(date: string): void; onOpenExams(): void };

// The library memoises its days, so fresh data has to reach them this way.
const MonthContext = createContext<Props | null>(null);

function Day({ date }: { date?: DateData }) {
    const palette = usePalette();
    const month = useContext(MonthContext);
    if (!date || !month) return null;
    const { dateString, day } = date;
    const minutes = month.minutesByDate.get(dateString);
    const isToday = dateString === month.today;
    const ahead = dateString > month.today;
    const known = minutes === undefined ? 'no study' : formatMinutes(minutes);
    const studied = month.loaded ? known : 'not loaded';
    const hasExam = month.examDates.has(dateString);
    const ink = isToday
        ? 'onPrimary'
        : ahead || !month.loaded
          ? 'quiet'
          : 'text';
    return (
        <Tap
            aria-label={`${formatDate(dateString, 'D MMMM')}, ${studied}${hasExam ? ', exam' : ''}`}
            disabled={ahead && !hasExam}
            onPress={() =>
                ahead ? month.onOpenExams() : month.onOpenDay(dateString)
            }
            style={[
                styles.day,
                { borderColor: hasExam ? palette.caution : 'transparent' },
                isToday && { backgroundColor: palette.primary },
            ]}
        >
            <Text size="secondary" tone={ink} maxFontSizeMultiplier={1.3}>
                {day}
            </Text>
            <View style={styles.dotRoom}>
                {minutes !== undefined && (
                    <View
                        style={circle(
                            dotSize(minutes),
                            palette[isToday ? 'onPrimary' : 'positive']
                        )}
                    />
                )}
            </View>
        </Tap>
    );
}

const NoHeader = () => null;
const SEE_THROUGH = {
    calendarBackground: 'transparent',
    weekVerticalMargin: 1,
};

export function MonthCalendar(props: Props) {
    const { month, today, examDates, onShiftMonth } = props;

    const isLatest = [today, ...examDates].every(
        (date) => monthOf(date) <= monthOf(month)
    );
    const hasExams = [...examDates].some(
        (date) => monthOf(date) === monthOf(month)
    );
    return (
        <Group footnote={hasExams ? 'A ring marks an exam.' : undefined}>
            <View style={styles.card}>
                <View style={layout.line}>
                    <IconTap
                        icon="chevron-left"
                        label="Previous month"
                        onPress={() => onShiftMonth(-1)}
                    />
                    <Text
                        role="heading"
                        aria-level={2}
                        size="strong"
                        centred
                        style={layout.fill}
                    >
                        {formatDate(month, 'MMMM YYYY')}
                    </Text>
                    <IconTap
                        icon="chevron-right"
                        label="Next month"
                        tone={isLatest ? 'track' : 'quiet'}
                        disabled={isLatest}
                        onPress={() => onShiftMonth(1)}
                    />
                </View>
                <View aria-hidden style={styles.weekdays}>
                    {WEEKDAYS.map((name) => (
                        <Text
                            key={name}
                            size="footnote"
                            tone="quiet"
                            centred
                            maxFontSizeMultiplier={1.2}
                            style={layout.fill}
                        >
                            {name}
                        </Text>
                    ))}
                </View>
                <MonthContext value={props}>
                    <Calendar
                        key={month}
                        current={month}
                        firstDay={MONDAY}
                        hideExtraDays
                        customHeader={NoHeader}
                        dayComponent={Day}
                        theme={SEE_THROUGH}
                    />
                </MonthContext>
            </View>
        </Group>
    );
}

const styles = StyleSheet.create({
    card: { paddingVertical: 4 },
    weekdays: { flexDirection: 'row', paddingHorizontal: 5, paddingBottom: 4 },
    day: {
        width: metrics.touch,
        alignItems: 'center',
        justifyContent: 'center',
        paddingTop: 2,

        borderWidth: 2,
        borderRadius: metrics.touch / 2,
    },
    dotRoom: { height: dotSize(Infinity), justifyContent: 'center' },
});
