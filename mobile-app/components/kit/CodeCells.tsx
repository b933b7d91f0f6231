import { StyleSheet, type TextInputProps, View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';

import { metrics } from '@/theme';

import { usePalette } from './Appearance';
import { Text } from './Text';

interface Props extends Pick<
    TextInputProps,
    'keyboardType' | 'autoComplete' | 'textContentType' | 'autoCapitalize'
> {
    label: string;
    length: number;
    value: string;
    invalid: boolean;
    /** Picks the code out of whatever was typed or pasted. */
    tidy(typed: string): string;
    onChange(code: string): void;
    onComplete(code: string): void;
}

// A paste can hold spaces, dashes or the words around the code.
const LONGEST_PASTE = 1000;

export function CodeCells(props: Props) {
    const { label, length, invalid, tidy, onChange, onComplete, ...input } =
        props;
    const palette = usePalette();
    const restingBorder = invalid ? palette.negative : palette.divider;
    return (
        <CodeField
            {...input}
            autoFocus
            autoCorrect={false}
            aria-label={label}
            cellCount={length}
            maxLength={LONGEST_PASTE}
            rootStyle={styles.cells}
            textInputStyle={styles.unseen}
            onChangeText={(typed) => {
                // A whole code that is pasted lands after what is there, and replaces it.
                const added = typed.startsWith(props.value)
                    ? tidy(typed.slice(props.value.length))
                    : '';
                const code = (
                    added.length >= length ? added : tidy(typed)
                ).slice(0, length);
                onChange(code);
                if (code.length === length) onComplete(code);
            }}
            renderCell={({ index, symbol, isFocused }) => (
                <View
                    key={index}
                    aria-hidden
                    style={[
                        styles.cell,
                        {
                            backgroundColor: palette.card,
                            borderColor: isFocused
                                ? palette.primary
                                : restingBorder,
                        },
                    ]}
                >
                    <Text size="figure" maxFontSizeMultiplier={1.3}>
                        {symbol}
                    </Text>
                </View>
            )}
        />
    );
}

const styles = StyleSheet.create({
    // The cells draw the code; the input over them only takes it.
    unseen: { color: 'transparent' },
    cells: { gap: 6, justifyContent: 'center' },
    cell: {
        flex: 1,
        maxWidth: 52,
        height: 56,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: metrics.radius,
        borderWidth: 2,
    },
});
