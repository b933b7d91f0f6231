import { formatMinutes } from '@study-timer-friends/rules';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { usePalette } from '@/components/kit/Appearance';
import { layout } from '@/components/kit/layout';
import { Text } from '@/components/kit/Text';
import { subjectColour } from '@/theme';
import type { DayTotal } from '@/viewModels';

/** How far round each subject reaches, last first, so that earlier ones lie on top. */
function arcsOf({ minutes, bySubject, goalMin }: DayTotal) {
    if (!goalMin) return [];
    let reached = 0;
    return bySubject
        .map(({ id, colour, minutes: own }) => {
            reached += own;
            return { id, colour, reach: reached / Math.max(goalMin, minutes) };
        })
        .reverse();
}

/** Fills toward the user's goal, in their subjects' colours.  */
export function DayRing({ size, day }: { size: number; day: DayTotal | null }) {
    const palette = usePalette();
    const strokeWidth = Math.round(size / 14);
    const r = (size - strokeWidth) / 2;
    const around = 2 * Math.PI * r;
    const ring = { cx: size / 2, cy: size / 2, r, strokeWidth, fill: 'none' };
    const total = day ? formatMinutes(day.minutes) : '–';

    // From "0 min" to "10 h 25 min", it has to stay clear of the ring.
    const fontSize = size * Math.min(0.18, 1.12 / total.length);

    return (
        <View style={{ width: size, height: size }}>
            <View aria-hidden style={styles.fromTheTop}>
                <Svg width={size} height={size}>
                    <Circle {...ring} stroke={palette.track} />
                    {day &&
                        arcsOf(day).map(({ id, colour, reach }) => (
                            <Circle
                                {...ring}
                                key={id}
                                stroke={subjectColour(palette, colour)}
                                strokeLinecap="round"
                                strokeDasharray={[reach * around, around]}
                            />
                        ))}
                </Svg>
            </View>
            <View
                accessible
                role="group"
                aria-label={`Today: ${total}`}
                style={[StyleSheet.absoluteFill, layout.middle]}
            >
                <Text size="footnote" tone="quiet" maxFontSizeMultiplier={1.3}>
                    Today
                </Text>
                <Text
                    size="title"
                    allowFontScaling={false}
                    style={{ fontSize, lineHeight: fontSize * 1.25 }}
                >
                    {total}
                </Text>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    fromTheTop: { transform: [{ rotate: '-90deg' }] },
});
