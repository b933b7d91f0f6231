import { useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';

import { type TapPoint, useTapGuard } from '@/hooks/useTapGuard';

import { type IconName, usePalette } from './Appearance';
import { Row } from './Row';
import { Tap } from './Tap';

interface Props {
    title: string;
    detail?: string;
    icon?: IconName;
    on: boolean;
    onChange(on: boolean): void;
}

export function SwitchRow({ on, onChange, ...row }: Props) {
    const palette = usePalette();
    // react-native-web colours the thumb of a switch that is on by this prop.
    const webThumb = { activeThumbColor: palette.onPrimary };
    // A phone's switch takes its own touches, and does not say where they fell.
    const touched = useRef<TapPoint>(undefined);
    const admits = useTapGuard();
    function onNativeSwitch(next: boolean) {
        if (admits(touched.current)) onChange(next);
        touched.current = undefined;
    }
    return (
        <Tap
            role="none"
            accessible={false}
            tabIndex={-1}
            onPress={() => onChange(!on)}
            onTouchStart={({ nativeEvent }) => {
                touched.current = nativeEvent;
            }}
        >
            <Row
                {...row}
                tail={
                    <Switch
                        {...webThumb}
                        aria-label={row.title}
                        value={on}
                        // In a browser its click goes on to the row.
                        onValueChange={
                            Platform.OS === 'web' ? undefined : onNativeSwitch
                        }
                        thumbColor={palette.onPrimary}
                        trackColor={{
                            true: palette.primary,
                            false: palette.faint,
                        }}
                        style={styles.switch}
                    />
                }
            />
        </Tap>
    );
}

const styles = StyleSheet.create({
    switch: { marginHorizontal: 10 },
});
