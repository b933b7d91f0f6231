import { initialOf } from '@study-timer-friends/rules';
import { StyleSheet, View } from 'react-native';

import { subjectColour } from '@/theme';

import { usePalette } from './Appearance';
import { Text, type Tone } from './Text';

const circle = (size: number, backgroundColor: string) => ({
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor,
});

export function SubjectDot(props: { colour: number | null; size?: number }) {
    const colour = subjectColour(usePalette(), props.colour);
    return <View style={circle(props.size ?? 12, colour)} />;
}

export function LiveDot({ label }: { label: string }) {
    const { positive } = usePalette();
    return <View role="img" aria-label={label} style={circle(10, positive)} />;
}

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

export function Badge({ title, tone }: { title: string; tone: Tone }) {
    const borderColor = usePalette()[tone];
    return (
        <Text
            size="footnote"
            tone={tone}
            style={[styles.badge, { borderColor }]}
        >
            {title}
        </Text>
    );
}

/** Decoration: the figure that it shows is always beside it in words. */
export function Meter(props: { fraction: number; colour: string }) {
    const { track } = usePalette();
    const width = `${Math.min(props.fraction, 1) * 100}%` as const;
    return (
        <View style={[styles.meter, { backgroundColor: track }]}>
            <View
                style={[styles.meter, { width, backgroundColor: props.colour }]}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    avatar: { alignItems: 'center', justifyContent: 'center' },
    badge: {
        borderWidth: 1,
        borderRadius: 6,
        paddingHorizontal: 6,
        fontWeight: '600',
    },
    meter: { height: 6, borderRadius: 3 },
});
