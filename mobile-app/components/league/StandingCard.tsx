import { climbFrom } from '@study-timer-friends/rules';
import { StyleSheet, View } from 'react-native';

import { Group } from '@/components/kit/Group';
import { Icon } from '@/components/kit/Icon';
import { layout } from '@/components/kit/layout';
import { Meter } from '@/components/kit/Meter';
import { Tap } from '@/components/kit/Tap';
import { Text } from '@/components/kit/Text';
import { metrics, tierColours } from '@/theme';
import type { Climb } from '@/viewModels';
import { counted } from '@/wording';

import { TierBadge } from './TierBadge';

export interface StandingData {
    week: Climb;
    rankText: string | null;
    race: { text: string; leading: boolean } | null;
    timeLeft: string;
    /** The user's points include sessions that the boards have not seen. */
    includesWaiting: boolean;
    /** The server's sessions for this week have never reached this device. */
    partial: boolean;
}

export function StandingCard({
    week,
    rankText,
    race,
    ...props
}: StandingData & { onOpenPoints(): void }) {
    const footnote = [
        props.partial &&
            'This week hasn’t loaded, so only study on this device is counted here.',
        props.includesWaiting &&
            'Includes changes waiting to sync. The boards catch up once they do.',
    ].find((caveat) => caveat !== false);
    return (
        <Group footnote={footnote}>
            <Tap
                accessibilityHint="Shows each session’s points"
                onPress={() => props.onOpenPoints()}
                style={[styles.part, styles.standing]}
            >
                <View style={layout.line}>
                    <TierBadge tier={week.tier} size={44} />
                    <View style={layout.fill}>
                        <Text size="figure">
                            {counted(week.points, 'point')}
                        </Text>
                        <Text size="secondary" tone="quiet">
                            {rankText
                                ? `${week.tier} · ${rankText}`
                                : week.tier}
                        </Text>
                    </View>
                    <Icon name="chevron-right" tone="faint" size={22} />
                </View>
                <Meter
                    fraction={climbFrom(week.minutes)?.fraction ?? 1}
                    colour={tierColours[week.tier][1]}
                />
                <View
                    style={[layout.wrappingLine, layout.spread, styles.notes]}
                >
                    <Text size="footnote" tone="quiet">
                        {week.climbText}
                    </Text>
                    <Text size="footnote" tone="quiet">
                        Resets in {props.timeLeft}
                    </Text>
                </View>
            </Tap>
            {race && (
                <View style={[layout.line, styles.part]}>
                    <Icon
                        name={race.leading ? 'crown' : 'arrow-up-bold'}
                        tone={race.leading ? 'positive' : 'link'}
                        size={20}
                    />
                    <Text size="secondary" style={[layout.fill, styles.race]}>
                        {race.text}
                    </Text>
                </View>
            )}
        </Group>
    );
}

const styles = StyleSheet.create({
    part: { paddingHorizontal: metrics.gutter, paddingVertical: 9 },
    standing: { gap: 5 },
    notes: { rowGap: 0 },
    race: { fontWeight: '600' },
});
