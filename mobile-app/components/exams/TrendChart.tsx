import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { usePalette } from '@/components/kit/Appearance';
import { layout } from '@/components/kit/layout';
import { Text } from '@/components/kit/Text';
import { metrics, subjectColour } from '@/theme';
import { counted } from '@/wording';

const HEIGHT = 68;
const DOT = 4;
// Or a rise of one mark would look like a leap.
const LEAST_RANGE = 30;

export interface Trend {
    title: string;
    /** How many marks it has, of which the latest are drawn. */
    count: number;
    /** Oldest first. */
    percents: number[];
}

function pointsOf(percents: number[]) {
    const [least, most] = [Math.min(...percents), Math.max(...percents)];
    const scale = (HEIGHT - 4 * DOT) / Math.max(most - least, LEAST_RANGE);
    return percents.map((percent, index) => ({
        x: `${(100 * (index + 0.5)) / percents.length}%`,
        y: HEIGHT / 2 - (percent - (least + most) / 2) * scale,
    }));
}

export function TrendChart({
    title,
    count,
    percents,
    colour,
}: Trend & { colour: number | null }) {
    const ink = subjectColour(usePalette(), colour);
    const points = pointsOf(percents);
    return (
        <View
            accessible
            role="img"
            aria-label={`${title}, oldest first: ${percents.join('%, ')}%`}
            style={styles.chart}
        >
            <View style={[layout.line, layout.spread]}>
                <Text style={layout.shrink}>{title}</Text>
                <Text size="footnote" tone="quiet">
                    {count > percents.length
                        ? `Last ${percents.length} of ${count}`
                        : counted(count, 'mark')}
                </Text>
            </View>
            <Svg width="100%" height={HEIGHT}>
                {points.map(({ x, y }, index) => {
                    const next = points[index + 1];
                    return (
                        <Fragment key={index}>
                            {next && (
                                <Line
                                    x1={x}
                                    y1={y}
                                    x2={next.x}
                                    y2={next.y}
                                    stroke={ink}
                                    strokeWidth={2}
                                />
                            )}
                            <Circle cx={x} cy={y} r={DOT} fill={ink} />
                        </Fragment>
                    );
                })}
            </Svg>
            <View style={styles.figures}>
                {percents.map((percent, index) => {
                    const isLatest = index === percents.length - 1;
                    return (
                        <Text
                            key={index}
                            centred
                            size="footnote"
                            tone={isLatest ? 'text' : 'quiet'}
                            maxFontSizeMultiplier={1.2}
                            style={layout.fill}
                        >
                            {percent}
                            {isLatest && '%'}
                        </Text>
                    );
                })}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    chart: { paddingHorizontal: metrics.gutter, paddingVertical: 12, gap: 2 },
    figures: { flexDirection: 'row' },
});
