import { initialOf } from '@study-timer-friends/rules';
import { StyleSheet, View } from 'react-native';

import { personColour } from '@/theme';

import { usePalette } from './Appearance';
import { circle } from './Dots';
import { Text } from './Text';

interface AvatarProps {
    name: string;
    size?: number;
    /** Picks the colour. Without one, the name does. */
    id?: string;
    /** Rings it, while they are studying. */
    live?: boolean;
}

export function Avatar({ name, id = name, size = 36, live }: AvatarProps) {
    const palette = usePalette();

    return (
        <View
            aria-hidden
            style={[styles.avatar, circle(size, personColour(id))]}
        >
            {live && (
                <View
                    style={[
                        styles.ring,
                        { borderColor: palette.positive, borderRadius: size },
                    ]}
                />
            )}
            <Text
                size="strong"
                tone="onAvatar"
                allowFontScaling={false}
                style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
            >
                {initialOf(name)}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    avatar: { alignItems: 'center', justifyContent: 'center' },
    ring: {
        position: 'absolute',
        top: -4,
        right: -4,
        bottom: -4,
        left: -4,
        borderWidth: 2,
    },
});
