import { formatStopwatch, wholeMinutes } from '@study-timer-friends/rules';
import { useWindowDimensions } from 'react-native';

import { Text, type Tone } from '@/components/Text';
import { useTicking } from '@/hooks/useTicking';
import { counted } from '@/wording';

// Often enough that each second turns on time.
const CHECK_EVERY_MS = 100;
/** Widths in ems, with room for the widest system font. */
const WIDTH = { digit: 0.64, colon: 0.34 };
const MARGIN = 52;

interface Props {
    readMs(): number;
    tone: Tone;
}

/** The only thing that renders on a tick. */
export function Digits({ readMs, tone }: Props) {
    const reading = useTicking(() => formatStopwatch(readMs()), CHECK_EVERY_MS);
    const minutes = useTicking(() => wholeMinutes(readMs()), CHECK_EVERY_MS);
    const { width, height } = useWindowDimensions();
    const colons = reading.split(':').length - 1;
    const ems = (reading.length - colons) * WIDTH.digit + colons * WIDTH.colon;
    const fontSize = Math.min((width - MARGIN) / ems, height / 4);
    return (
        <Text
            role="timer"
            aria-label={`${counted(minutes, 'minute')} of focus`}
            centred
            tone={tone}
            allowFontScaling={false}
            style={{ fontSize, lineHeight: fontSize * 1.15, fontWeight: '500' }}
        >
            {reading}
        </Text>
    );
}

export function SmallDigits({ readMs, tone }: Props) {
    const reading = useTicking(() => formatStopwatch(readMs()), CHECK_EVERY_MS);
    return (
        <Text size="secondary" tone={tone}>
            {reading}
        </Text>
    );
}
