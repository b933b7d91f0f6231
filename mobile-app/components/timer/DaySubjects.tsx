import { formatMinutes } from '@study-timer-friends/rules';
import { StyleSheet, View } from 'react-native';

import { SubjectDot } from '@/components/kit/Dots';
import { layout } from '@/components/kit/layout';
import { Text } from '@/components/kit/Text';
import { SubjectShares } from '@/components/sessions/SubjectShares';
import { useIsWide } from '@/hooks/windowShape';
import type { DayTotal } from '@/viewModels';
import { unbroken } from '@/wording';

interface Props {
    day: DayTotal | null;
    /** How many lines there is room for under the total. */
    lines: number;
}

/** Today's total and its subjects, for someone with no goal to fill a ring. */
export function DaySubjects({ day, lines }: Props) {
    const isWide = useIsWide();
    const total = day ? formatMinutes(day.minutes) : '–';
    const all = day?.bySubject ?? [];
    // Without room for their names, the subjects below give the colours.
    const shown = all.length > lines ? [] : all;
    return (
        <View style={[styles.day, isWide && styles.wideDay]}>
            <View
                accessible
                role="group"
                aria-label={`Today: ${total}`}
                style={styles.total}
            >
                <Text size="footnote" tone="quiet">
                    Today
                </Text>
                <Text
                    size={isWide ? 'hero' : 'title'}
                    maxFontSizeMultiplier={1.3}
                >
                    {total}
                </Text>
            </View>
            {all.length > 0 && (
                <SubjectShares subjects={all} style={styles.shares} />
            )}
            {shown.map(({ id, colour, name, minutes }) => (
                <View key={id} style={layout.line}>
                    <SubjectDot colour={colour} />
                    <Text
                        size="secondary"
                        numberOfLines={1}
                        style={layout.fill}
                    >
                        {name}
                    </Text>
                    <Text size="secondary" tone="quiet">
                        {unbroken(formatMinutes(minutes))}
                    </Text>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    day: { width: 280, maxWidth: '100%', gap: 4 },
    wideDay: { width: 380, gap: 10 },
    total: { alignItems: 'center' },
    shares: { marginVertical: 4 },
});
