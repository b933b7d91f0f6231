import { formatMinutes } from '@study-timer-friends/rules';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/kit/layout';
import { Text } from '@/components/kit/Text';
import { palettes, stickerColours, subjectColour } from '@/theme';
import type { YearFacts } from '@/viewModels';
import { counted, hoursText, unbroken } from '@/wording';

const SUBJECTS_DRAWN = 7;
// In characters, as "1200 h" is.
const WIDEST_HERO = 6;

function Words({ style, ...props }: ComponentProps<typeof Text>) {
    return (
        <Text {...props} allowFontScaling={false} style={[styles.ink, style]} />
    );
}

/** It is captured as a PNG that is transparent around its cards. */
export function YearSticker({
    year,
    minutes,
    days,
    papers,
    bestWeek,
    subjects,
}: YearFacts) {
    const total = hoursText(minutes);
    const most = subjects[0]?.minutes ?? 1;
    const counts = [
        counted(days, 'day'),
        papers > 0 && counted(papers, 'paper'),
    ];
    return (
        <View style={styles.sticker}>
            <View style={[styles.card, styles.label]}>
                <Words centred size="footnote">
                    My {year}
                </Words>
                <Words
                    centred
                    size={total.length > WIDEST_HERO ? 'title' : 'hero'}
                >
                    {total}
                </Words>
                <Words centred size="strong">
                    {counts.filter(Boolean).join(' · ')}
                </Words>
                {bestWeek && (
                    <Words centred size="footnote">
                        Best week {formatMinutes(bestWeek.minutes)}
                    </Words>
                )}
            </View>
            <View style={[styles.card, layout.stack]}>
                {subjects.slice(0, SUBJECTS_DRAWN).map((subject) => (
                    <View key={subject.id}>
                        <View style={[layout.line, layout.spread]}>
                            <Words size="footnote" style={layout.shrink}>
                                {subject.name}
                            </Words>
                            <Words size="footnote">
                                {unbroken(hoursText(subject.minutes))}
                            </Words>
                        </View>
                        <View
                            style={[
                                styles.bar,
                                {
                                    width: `${(100 * subject.minutes) / most}%`,
                                    backgroundColor: subjectColour(
                                        palettes.dark,
                                        subject.colour
                                    ),
                                },
                            ]}
                        />
                    </View>
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    sticker: { width: 280, padding: 12, gap: 8 },
    card: {
        paddingHorizontal: 16,
        paddingVertical: 12,
        borderRadius: 20,
        backgroundColor: stickerColours.outline,
    },
    label: { borderWidth: 2, borderColor: stickerColours.ink },
    ink: { color: stickerColours.ink },
    bar: { minWidth: 6, height: 6, marginTop: 2, borderRadius: 3 },
});
