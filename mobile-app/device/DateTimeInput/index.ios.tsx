import DateTimePicker from '@react-native-community/datetimepicker';
import type { FC } from 'react';
import { StyleSheet } from 'react-native';

import { brand } from '@/theme';

import type { DateTimeInputProps } from './contract';
import { pickerValues } from './pickerValues';

/** The system's compact control, which brings its own colours and hours. */
export const DateTimeInput: FC<DateTimeInputProps> = (props) => (
    <DateTimePicker
        {...pickerValues(props)}
        display="compact"
        themeVariant={props.dark ? 'dark' : 'light'}
        accentColor={brand.primary}
        accessibilityLabel={props.label}
        style={styles.control}
    />
);

const styles = StyleSheet.create({ control: { minHeight: 44 } });
