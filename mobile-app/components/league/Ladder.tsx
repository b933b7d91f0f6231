import { TIER_POINTS, TIERS } from '@study-timer-friends/rules';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/kit/Text';

import { TierBadge } from './TierBadge';

const SPOKEN = TIERS.map((tier) => `${tier} ${TIER_POINTS[tier]}`).join(', ');

export function Ladder({ points }: { points: number }) {
    return (
        <View
            accessible
            role="img"
            aria-label={`Points for each tier: ${SPOKEN}`}
            style={styles.ladder}
        >
            {TIERS.map((tier) => {
                const reached = points >= TIER_POINTS[tier];
                const tone = reached ? 'text' : 'quiet';
                return (
                    <View key={tier} style={styles.rung}>
                        <TierBadge tier={tier} size={28} faded={!reached} />
                        <Text
                            tone={tone}
                            allowFontScaling={false}
                            style={styles.small}
                        >
                            {tier}
                        </Text>
                        <Text
                            tone="quiet"
                            allowFontScaling={false}
                            style={styles.small}
                        >
                            {TIER_POINTS[tier]}
                        </Text>
                    </View>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    ladder: { flexDirection: 'row', paddingVertical: 14, paddingHorizontal: 4 },
    rung: { flexGrow: 1, alignItems: 'center', gap: 1 },
    small: { fontSize: 11, lineHeight: 14 },
});
