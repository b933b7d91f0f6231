import type { ReactNode } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import { type Palette, typeScale } from '@/theme';

import { usePalette } from './Appearance';

export type Tone = Exclude<keyof Palette, 'subjects'>;

interface Props extends TextProps {
    children: ReactNode;
    size?: keyof typeof typeScale;
    tone?: Tone;
    centred?: boolean;
}

const sizes = StyleSheet.create(typeScale);
const styles = StyleSheet.create({
    base: { fontVariant: ['tabular-nums'] },
    centred: { textAlign: 'center' },
});

export function Text({
    size = 'row',
    tone = 'text',
    centred,
    style,
    ...props
}: Props) {
    const color = usePalette()[tone];
    return (
        <PaperText
            {...props}
            style={[
                styles.base,
                sizes[size],
                centred && styles.centred,
                { color },
                style,
            ]}
        />
    );
}
