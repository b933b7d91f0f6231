import { formatMinutes } from '@study-timer-friends/rules';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { usePalette } from '@/components/Appearance';
import { layout } from '@/components/layout';
import { Text } from '@/components/Text';
import { subjectColour } from '@/theme';
import type { SubjectTotal } from '@/viewModels';

const STROKE = 12;
const GAP = STROKE + 5;

interface Props {
    size: number;
    minutes: number | null;
    /** How today divides between her subjects. */
    totals: SubjectTotal[];
}

export function DayRing({ size, minutes, totals }: Props) {
    const palette = usePalette();
    const radius = (size - STROKE) / 2;
    const around = 2 * Math.PI * radius;
    const ring = { cx: size / 2, cy: size / 2, r: radius, fill: 'none' };
    const gap = totals.length > 1 ? GAP : 0;
    const lengthOf = (part: SubjectTotal[]) =>
        (part.reduce((sum, total) => sum + total.minutes, 0) / (minutes || 1)) *
        (around - gap * totals.length);
    const total = minutes === null ? '–' : formatMinutes(minutes);

    // From "0 min" to "10 h 25 min", it has to stay clear of the ring.
    const fontSize = size * Math.min(0.16, 1.3 / total.length);

    return (
        <View style={{ width: size, height: size }}>
            <View aria-hidden style={styles.fromTheTop}>
                <Svg width={size} height={size}>
                    {totals.length === 0 && (
                        <Circle
                            {...ring}
                            stroke={palette.track}
                            strokeWidth={STROKE}
                        />
                    )}
                    {totals.map((subject, index) => (
                        <Circle
                            {...ring}
                            key={subject.id}
                            stroke={subjectColour(palette, subject.colour)}
                            strokeWidth={STROKE}
                            strokeLinecap="round"
                            strokeDasharray={[lengthOf([subject]), around]}
                            strokeDashoffset={
                                -(
                                    lengthOf(totals.slice(0, index)) +
                                    gap * (index + 0.5)
                                )
                            }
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
                <Text size="secondary" tone="quiet" maxFontSizeMultiplier={1.3}>
                    Today
                </Text>
                <Text
                    size="title"
                    allowFontScaling={false}
                    style={{ fontSize }}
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
