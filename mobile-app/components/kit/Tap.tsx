import {
    Pressable,
    type PressableProps,
    type StyleProp,
    StyleSheet,
    type ViewStyle,
} from 'react-native';

import type { Shortcut } from '@/device/shortcuts/contract';
import { useTapGuard } from '@/hooks/useTapGuard';
import { metrics } from '@/theme';

import type { IconName } from './Appearance';
import { Icon } from './Icon';
import type { Tone } from './Text';

type TapProps = Omit<PressableProps, 'style'> & {
    style?: StyleProp<ViewStyle>;
    shortcut?: Shortcut;
};

/** A Pressable that the second half of a double tap cannot fall on. */
export function BareTap({ onPress, ...props }: PressableProps) {
    const admits = useTapGuard(props['aria-label']);
    return (
        // eslint-disable-next-line no-restricted-syntax
        <Pressable
            {...props}
            onPress={(event) => admits(event?.nativeEvent) && onPress?.(event)}
        />
    );
}

/** Anything that can be pressed: thumb-sized, and dimmed under the finger. */
export function Tap({ style, shortcut, ...props }: TapProps) {
    return (
        <BareTap
            role="button"
            aria-keyshortcuts={shortcut}
            {...props}
            style={({ pressed }) => [
                styles.target,
                style,
                pressed && styles.pressed,
            ]}
        />
    );
}

interface IconTapProps extends TapProps {
    icon: IconName;
    label: string;
    tone?: Tone;
    size?: number;
}

export function IconTap({
    icon,
    label,
    tone,
    size,
    style,
    ...props
}: IconTapProps) {
    return (
        <Tap {...props} aria-label={label} style={[styles.centre, style]}>
            <Icon name={icon} tone={tone} size={size} />
        </Tap>
    );
}

const styles = StyleSheet.create({
    target: { minHeight: metrics.touch, minWidth: metrics.touch },
    pressed: { opacity: 0.6 },
    centre: { alignItems: 'center', justifyContent: 'center' },
});
