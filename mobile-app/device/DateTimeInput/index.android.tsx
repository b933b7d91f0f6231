import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import type { FC } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';

import { wallTimeText } from '@/device/clockText';
import { uses24Hours } from '@/device/hourCycle';

import type { DateTimeInputProps } from './contract';
import { pickerValues } from './pickerValues';

const MONDAY = 1;

/** A button that opens the system's dialog: Android has no inline picker. */
export const DateTimeInput: FC<DateTimeInputProps> = (props) => {
    const values = pickerValues(props);
    const shown =
        props.mode === 'time'
            ? wallTimeText(props.value)
            : dayjs(values.value).format('ddd D MMM YYYY');

    return (
        // eslint-disable-next-line no-restricted-syntax -- this layer is below Tap
        <Pressable
            accessibilityRole="button"
            accessibilityLabel={props.label}
            accessibilityValue={{ text: shown }}
            onPress={(event) =>
                props.admitsTap(event?.nativeEvent) &&
                DateTimePickerAndroid.open({
                    ...values,
                    firstDayOfWeek: MONDAY,
                    is24Hour: uses24Hours(),
                })
            }
            style={({ pressed }) => [
                styles.button,
                { backgroundColor: props.fillColour },
                pressed && styles.pressed,
            ]}
        >
            <Text style={[styles.text, { color: props.textColour }]}>
                {shown}
            </Text>
        </Pressable>
    );
};

const styles = StyleSheet.create({
    button: {
        minHeight: 44,
        justifyContent: 'center',
        paddingHorizontal: 12,
        borderRadius: 8,
    },
    pressed: { opacity: 0.6 },
    text: { fontSize: 17, fontVariant: ['tabular-nums'] },
});
