import { initialOf } from '@study-timer-friends/rules';
import { StyleSheet, View } from 'react-native';

import { usePalette } from './Appearance';
import { circle } from './Dots';
import { Text } from './Text';

interface AvatarProps {
    name: string;
    size?: number;
    own?: boolean;
}

export function Avatar({ name, size = 36, own }: AvatarProps) {
    const palette = usePalette();
    const fill = own ? palette.primary : palette.avatar;
    return (
        <View aria-hidden style={[styles.avatar, circle(size, fill)]}>
            <Text
                size="strong"
                tone={own ? 'onPrimary' : 'onAvatar'}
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
});
