import { type PropsWithChildren, useEffect, useState } from 'react';
import { Animated, Platform, View } from 'react-native';

import { layout } from '@/components/kit/layout';
import { Text } from '@/components/kit/Text';
import { useReducedMotion } from '@/device/reducedMotion';

/** An emblem that springs in, over what it is for. The first title leads. */
export function Celebration({
    titles,
    children,
}: PropsWithChildren<{ titles: string[] }>) {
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
                {children}
            </Animated.View>
            {titles.map((title, index) => (
                <Text
                    key={title}
                    size={index === 0 ? 'heading' : 'strong'}
                    centred
                >
                    {title}
                </Text>
            ))}
        </View>
    );
}
