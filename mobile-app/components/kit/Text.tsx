import type { ReactNode } from 'react';
import { Text as PlainText, StyleSheet, type TextProps } from 'react-native';

import { metrics, type Palette, palettes, typeScale } from '@/theme';

import { useIsDark } from './Appearance';

export type Tone = Exclude<keyof Palette, 'subjects'>;

interface Props extends TextProps {
    children: ReactNode;
    size?: keyof typeof typeScale;
    tone?: Tone;
    centred?: boolean;
}

// From a style sheet, a browser colours each text by class, which is faster.
const inksOf = ({ subjects, ...colours }: Palette) =>
    StyleSheet.create(
        Object.fromEntries(
            Object.entries(colours).map(([tone, color]) => [tone, { color }])
        )
    );

const inks = { dark: inksOf(palettes.dark), light: inksOf(palettes.light) };
const sizes = StyleSheet.create(typeScale);
const styles = StyleSheet.create({
    base: {
        fontFamily: metrics.font,
        fontVariant: ['tabular-nums'],
        textAlign: 'left',
        writingDirection: 'ltr',
    },
    centred: { textAlign: 'center' },
});

export function Text({
    size = 'row',
    tone = 'text',
    centred,
    style,
    ...props
}: Props) {
    const ink = inks[useIsDark() ? 'dark' : 'light'][tone];
    return (
        <PlainText
            {...props}
            style={[
                styles.base,
                sizes[size],
                centred && styles.centred,
                ink,
                style,
            ]}
        />
    );
}
