import { StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';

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
    return (
        <Row
            {...row}
            tail={
                // The switch is under 44 points high, so its margin counts too.
                <Tap
                    role="none"
                    accessible={false}
                    tabIndex={-1}
                    onPress={() => onChange(!on)}
                    style={styles.margin}
                >
                    <Switch
                        {...webThumb}
                        aria-label={row.title}
                        value={on}
                        onValueChange={onChange}
                        thumbColor={palette.onPrimary}
                        trackColor={{
                            true: palette.primary,
                            false: palette.faint,
                        }}
                    />
                </Tap>
            }
        />
    );
}

const styles = StyleSheet.create({
    margin: { justifyContent: 'center', paddingHorizontal: 10 },
});
