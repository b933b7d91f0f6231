import { StyleSheet, type TextInputProps, View } from 'react-native';
import { TextInput } from 'react-native-paper';

import { useUpdateHold } from '@/hooks/useUpdateHold';
import { metrics, typeScale } from '@/theme';

import { usePalette } from './Appearance';
import { Text } from './Text';

export function Problem({ message }: { message: string | null | undefined }) {
    if (!message) return null;
    return (
        <Text role="alert" size="footnote" tone="negative" style={styles.note}>
            {message}
        </Text>
    );
}

interface Props extends Omit<
    TextInputProps,
    'selectionColor' | 'cursorColor' | 'style'
> {
    label: string;
    error?: string | null;
    hint?: string;
    hintTone?: 'quiet' | 'positive';
}

export function Field({ label, error, hint, hintTone, ...input }: Props) {
    const palette = usePalette();
    useUpdateHold(Boolean(input.value));
    return (
        <View style={styles.field}>
            <Text size="secondary" tone="quiet" style={styles.note}>
                {label}
            </Text>
            <TextInput
                {...input}
                mode="outlined"
                aria-label={label}
                aria-invalid={Boolean(error)}
                error={Boolean(error)}
                placeholderTextColor={palette.quiet}
                outlineStyle={styles.outline}
                contentStyle={input.multiline && styles.lines}
                style={[
                    { backgroundColor: palette.card },
                    input.multiline ? styles.text : styles.line,
                ]}
            />
            <Problem message={error} />
            {!error && hint && (
                <Text
                    size="footnote"
                    tone={hintTone ?? 'quiet'}
                    style={styles.note}
                >
                    {hint}
                </Text>
            )}
        </View>
    );
}

const { fontSize } = typeScale.row;
const styles = StyleSheet.create({
    field: { gap: 6 },
    note: { paddingHorizontal: 8 },
    outline: { borderRadius: metrics.radius },
    line: { fontSize, height: metrics.rowHeight },
    text: { fontSize },
    lines: { minHeight: 76, paddingTop: 12, paddingBottom: 12 },
});
