import { climbFrom } from '@study-timer-friends/rules';
import { View } from 'react-native';

import { Group } from '@/components/Group';
import { layout } from '@/components/layout';
import { Meter } from '@/components/Marks';
import { Text } from '@/components/Text';
import { tierColours } from '@/theme';
import type { WeekStanding } from '@/viewModels';
import { counted } from '@/wording';

import { Ladder } from './Ladder';
import { TierBadge } from './TierBadge';
import { climbWords } from './TierProgress';

export interface StandingData {
    week: WeekStanding;
    rankText: string | null;
    timeLeft: string;
    /** Her points include sessions that the boards have not seen. */
    includesWaiting: boolean;
    /** The server's sessions for this week have never reached this device. */
    partial: boolean;
}

export function StandingCard({ week, rankText, ...props }: StandingData) {
    const footnote = [
        props.partial &&
            'This week hasn’t loaded, so only study on this device is counted here.',
        props.includesWaiting &&
            'Includes changes waiting to sync. The boards catch up once they do.',
    ].find((caveat) => caveat !== false);
    return (
        <Group footnote={footnote}>
            <View style={layout.padded}>
                <View style={layout.line}>
                    <TierBadge tier={week.tier} size={64} />
                    <View style={layout.fill}>
                        <Text size="title">
                            {counted(week.points, 'point')}
                        </Text>
                        <Text size="secondary" tone="quiet">
                            {rankText
                                ? `${week.tier} · ${rankText}`
                                : week.tier}
                        </Text>
                    </View>
                </View>
                <View style={layout.stack}>
                    <Meter
                        fraction={climbFrom(week.minutes)?.fraction ?? 1}
                        colour={tierColours[week.tier][1]}
                    />
                    <View style={[layout.wrappingLine, layout.spread]}>
                        <Text size="footnote">{climbWords(week.minutes)}</Text>
                        <Text size="footnote" tone="quiet">
                            Resets in {props.timeLeft}
                        </Text>
                    </View>
                </View>
                <Ladder points={week.points} />
            </View>
        </Group>
    );
}
