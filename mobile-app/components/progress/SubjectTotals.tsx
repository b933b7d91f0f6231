import { formatMinutes } from '@study-timer-friends/rules';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts/dist/BarChart';

import { AfterFirstFrame } from '@/components/kit/AfterFirstFrame';
import { usePalette } from '@/components/kit/Appearance';
import { SubjectDot } from '@/components/kit/Dots';
import { Group, GroupHeading } from '@/components/kit/Group';
import { layout } from '@/components/kit/layout';
import { Loaded } from '@/components/kit/Loaded';
import { Row } from '@/components/kit/Row';
import { Segments } from '@/components/kit/Segments';
import { useIsWide } from '@/hooks/windowShape';
import { metrics, subjectColour, typeScale } from '@/theme';
import type { Load, SubjectTotal } from '@/viewModels';

// By its own path, since the index would bundle every other chart too.

const CHART = { height: 110, axisWidth: 40, sections: 2, widestBar: 36 };

// In a browser the chart would be a stop for the keyboard.
const INERT = { inert: true };

type Period = 'week' | 'month';

export interface TotalsData {
    period: Period;
    monthName: string;
    totals: SubjectTotal[];
    load: Load;
    /** The subjects whose rows lead to their pages. */
    pageIds: string[];
    onPeriod(period: Period): void;
}

function Chart({ totals }: Pick<TotalsData, 'totals'>) {
    const palette = usePalette();
    const screen = useWindowDimensions().width;
    const room = useIsWide() ? (screen - metrics.rail) / 2 : screen;
    const width =
        Math.min(room, metrics.column) - 5 * metrics.gutter - CHART.axisWidth;
    const slot = width / totals.length;
    const barWidth = Math.min(CHART.widestBar, slot * 0.7);
    // An empty bar, since in a browser `initialSpacing` is applied twice.
    const lead = { value: 0, barWidth: (slot - barWidth) / 2, spacing: 0 };
    const mostHours = Math.max(...totals.map(({ minutes }) => minutes / 60));
    return (
        <BarChart
            data={[
                lead,
                ...totals.map(({ minutes, colour }) => ({
                    value: minutes / 60,
                    frontColor: subjectColour(palette, colour),
                })),
            ]}
            height={CHART.height}
            width={width}
            barWidth={barWidth}
            spacing={slot - barWidth}
            initialSpacing={0}
            endSpacing={0}
            barBorderTopLeftRadius={4}
            barBorderTopRightRadius={4}
            noOfSections={CHART.sections}
            maxValue={
                Math.max(1, Math.ceil(mostHours / CHART.sections)) *
                CHART.sections
            }
            // The library pads its labels to the decimals of the data.
            formatYLabel={(hours) => `${Number(hours)} h`}
            yAxisLabelWidth={CHART.axisWidth}
            yAxisThickness={0}
            yAxisTextStyle={{ ...typeScale.footnote, color: palette.quiet }}
            xAxisColor={palette.divider}
            xAxisLabelsHeight={0}
            rulesColor={palette.divider}
            rulesType="solid"
            disablePress
            disableScroll
        />
    );
}

export function SubjectTotals({
    totals,
    load,
    ...props
}: TotalsData & { onOpenSubject(id: string): void }) {
    const minutes = totals.reduce((sum, total) => sum + total.minutes, 0);
    const cardHeight =
        totals.length && CHART.height + totals.length * metrics.rowHeight;
    return (
        <View style={layout.stack}>
            <GroupHeading
                title="By subject"
                aside={load.hasData ? formatMinutes(minutes) : undefined}
            />
            <Segments<Period>
                tabs
                label="Period"
                options={[
                    { value: 'week', title: 'This week' },
                    { value: 'month', title: props.monthName },
                ]}
                value={props.period}
                onChange={props.onPeriod}
            />
            {!load.hasData ? (
                <Loaded load={load} />
            ) : (
                // The card's room is kept for it, so that little moves as it arrives.
                <View style={{ minHeight: cardHeight }}>
                    <AfterFirstFrame>
                        <Group>
                            {totals.length > 0 ? (
                                // The rows below say the same in words.
                                <View
                                    aria-hidden
                                    {...INERT}
                                    style={styles.chart}
                                >
                                    <Chart totals={totals} />
                                </View>
                            ) : (
                                <Row
                                    title="No study in this period"
                                    tone="quiet"
                                />
                            )}
                            {totals.map((total) => (
                                <Row
                                    key={total.id}
                                    lead={<SubjectDot colour={total.colour} />}
                                    title={total.name}
                                    value={formatMinutes(total.minutes)}
                                    onPress={
                                        props.pageIds.includes(total.id)
                                            ? () =>
                                                  props.onOpenSubject(total.id)
                                            : undefined
                                    }
                                />
                            ))}
                        </Group>
                    </AfterFirstFrame>
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    chart: {
        padding: metrics.gutter,
        paddingBottom: 8,
        pointerEvents: 'none',
    },
});
