import { formatMinutes } from '@study-timer-friends/rules';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/kit/Text';
import { stickerColours } from '@/theme';

const WIDTH = 280;
const BAR = { width: 24, tallest: 84, shortest: 8 };
const DAY_LETTERS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];

export interface StickerFacts {
    minutes: number;
    subjectName: string;
    /** Monday to Sunday. */
    week: { minutes: number; isThisSession: boolean }[];
}

/** Has no background of its own: it is captured as a transparent PNG. */
export function Sticker({ week, ...facts }: StickerFacts) {
    const most = Math.max(1, ...week.map(({ minutes }) => minutes));
    const words = { centred: true, allowFontScaling: false };
    return (
        <View style={styles.sticker}>
            <View style={styles.label}>
                <Text {...words} size="footnote" style={styles.ink}>
                    Focus time
                </Text>
                <Text
                    {...words}
                    size={facts.minutes < 60 ? 'hero' : 'title'}
                    style={styles.ink}
                >
                    {formatMinutes(facts.minutes)}
                </Text>
                <Text {...words} size="strong" style={styles.ink}>
                    {facts.subjectName}
                </Text>
            </View>
            <View style={styles.bars}>
                {week.map(({ minutes, isThisSession }, day) => (
                    <View key={day} style={styles.day}>
                        <View
                            style={[
                                styles.bar,
                                isThisSession && styles.highlight,
                                {
                                    height:
                                        BAR.shortest +
                                        (BAR.tallest * minutes) / most,
                                },
                            ]}
                        />
                        <View style={styles.letter}>
                            <Text {...words} size="footnote" style={styles.ink}>
                                {DAY_LETTERS[day]}
                            </Text>
                        </View>
                    </View>
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    sticker: { width: WIDTH, padding: 12, gap: 14, alignItems: 'center' },
    label: {
        maxWidth: '100%',
        paddingHorizontal: 20,
        paddingVertical: 12,
        borderRadius: 20,
        borderWidth: 2,
        borderColor: stickerColours.ink,
        backgroundColor: stickerColours.outline,
    },
    ink: { color: stickerColours.ink },
    bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 10 },
    day: { gap: 6 },
    bar: {
        width: BAR.width,
        borderRadius: 6,
        borderWidth: 2,
        borderColor: stickerColours.outline,
        backgroundColor: stickerColours.ink,
    },
    highlight: { backgroundColor: stickerColours.highlight },
    letter: {
        width: BAR.width,
        height: BAR.width,
        borderRadius: BAR.width / 2,
        justifyContent: 'center',
        backgroundColor: stickerColours.outline,
    },
});
