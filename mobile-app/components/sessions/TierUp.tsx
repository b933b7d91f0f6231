import type { Tier } from '@study-timer-friends/rules';
import { useEffect, useState } from 'react';
import { Animated, Platform, View } from 'react-native';

import { layout } from '@/components/kit/layout';
import { Text } from '@/components/kit/Text';
import { TierBadge } from '@/components/league/TierBadge';
import { useReducedMotion } from '@/device/reducedMotion';

export function TierUp({ tier }: { tier: Tier }) {
    const from = useReducedMotion() ? 1 : 0.4;
    const [scale] = useState(() => new Animated.Value(from));
    useEffect(() => {
        Animated.spring(scale, {
            toValue: 1,
            bounciness: 14,
            useNativeDriver: Platform.OS !== 'web',
        }).start();
    }, [scale]);
    return (
        <View aria-live="polite" style={layout.centredStack}>
            <Animated.View style={{ transform: [{ scale }] }}>
                <TierBadge tier={tier} size={104} />
            </Animated.View>
            <Text size="heading" centred>
                You reached {tier}
            </Text>
        </View>
    );
}
