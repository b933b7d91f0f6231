import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { Shortcut } from '@/device/shortcuts/contract';
import { metrics } from '@/theme';

import { type IconName, usePalette } from './Appearance';
import { BusyIndicator } from './BusyIndicator';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text, type Tone } from './Text';

const KINDS = {
    primary: { fill: 'primary', ink: 'onPrimary' },
    secondary: { fill: 'track', ink: 'text' },
    /** For a tinted page, on which grey is lost. */
    raised: { fill: 'thumb', ink: 'text' },
    plain: { fill: null, ink: 'link' },
    quiet: { fill: null, ink: 'quiet' },
    destructive: { fill: null, ink: 'negative' },
} satisfies Record<string, { fill: Tone | null; ink: Tone }>;

interface Props {
    title: string;
    onPress(): void;
    kind?: keyof typeof KINDS;
    icon?: IconName;
    busy?: boolean;
    disabled?: boolean;
    shortcut?: Shortcut;
    style?: StyleProp<ViewStyle>;
}

export function Button({ kind = 'primary', icon, busy, ...props }: Props) {
    const palette = usePalette();
    const { fill, ink } = KINDS[kind];
    return (
        <Tap
            onPress={() => props.onPress()}
            disabled={props.disabled || busy}
            shortcut={props.shortcut}
            aria-busy={busy}
            aria-label={props.title}
            style={[
                styles.button,
                fill && { backgroundColor: palette[fill] },
                props.disabled && styles.disabled,
                props.style,
            ]}
        >
            {busy ? (
                <BusyIndicator aria-hidden tone={ink} />
            ) : (
                icon && <Icon name={icon} tone={ink} size={22} />
            )}
            <Text size="strong" tone={ink} centred style={styles.title}>
                {props.title}
            </Text>
        </Tap>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: 52,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
        paddingHorizontal: 12,
        paddingVertical: 8,
        borderRadius: metrics.radius,
    },
    title: { flexShrink: 1 },
    disabled: { opacity: 0.45 },
});
