import { StyleSheet, View } from 'react-native';

import { DateTimeInput } from '@/device/DateTimeInput';

import { type IconName, useIsDark, usePalette } from './Appearance';
import { Row } from './Row';

interface Props {
    title: string;
    icon?: IconName;
    mode: 'date' | 'time';
    value: string;
    min?: string;
    max?: string;
    onChange(value: string): void;
}

/** A row with the system's date or time picker. */
export function WhenRow({ title, icon, ...input }: Props) {
    const palette = usePalette();
    const dark = useIsDark();
    return (
        <Row
            title={title}
            icon={icon}
            tail={
                <View style={styles.input}>
                    <DateTimeInput
                        {...input}
                        label={title}
                        dark={dark}
                        textColour={palette.text}
                        fillColour={palette.inset}
                    />
                </View>
            }
        />
    );
}

const styles = StyleSheet.create({ input: { paddingVertical: 6 } });
