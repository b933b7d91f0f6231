import type { TimerReading } from '@study-timer-friends/rules';
import { StyleSheet, View } from 'react-native';

import { Meter } from '@/components/kit/Meter';
import { useTicking } from '@/hooks/useTicking';

// Finer than the eye can tell, and far fewer renders than ticks.
const STEPS = 400;

interface Props {
    read(): TimerReading;
    colour: string;
    height: number;
}

export function LengthMeter({ read, colour, height }: Props) {
    const step = useTicking(() => {
        const reading = read();
        return 'fraction' in reading
            ? Math.round(reading.fraction * STEPS)
            : STEPS;
    });
    return (
        <View style={styles.meter}>
            <Meter
                fraction={step / STEPS}
                colour={colour}
                height={height}
                trackTone="thumb"
            />
        </View>
    );
}

const styles = StyleSheet.create({
    meter: { width: '92%', maxWidth: 720, paddingBottom: 10 },
});
