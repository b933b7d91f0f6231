import {
    formatStopwatch,
    type TimerReading,
    wholeMinutes,
} from '@study-timer-friends/rules';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text, type Tone } from '@/components/kit/Text';
import { useTicking } from '@/hooks/useTicking';
import { counted } from '@/wording';

// Often enough that each second turns on time.
const CHECK_EVERY_MS = 100;
/** Widths in ems, with room for the widest system font. */
const WIDTH = { digit: 0.64, colon: 0.34, plus: 0.84 };
const MARGIN = 52;
const SPOKEN = {
    open: 'of focus',
    counting: 'left',
    overtime: 'of overtime',
    break: 'of break left',
};

interface Props {
    read(): TimerReading;
    tone: Tone;
}

const digitsOf = ({ state, shownMs }: TimerReading) =>
    `${state === 'overtime' ? '+' : ''}${formatStopwatch(shownMs)}`;

const spoken = ({ state, shownMs }: TimerReading) =>
    `${counted(wholeMinutes(shownMs), 'minute')} ${SPOKEN[state]}`;

/** The only thing that renders on every tick. */
export function Digits({ read, tone, colour }: Props & { colour?: string }) {
    const digits = useTicking(() => digitsOf(read()), CHECK_EVERY_MS);
    const label = useTicking(() => spoken(read()), CHECK_EVERY_MS);
    const { width, height } = useWindowDimensions();
    const { left, right } = useSafeAreaInsets();
    const colons = digits.split(':').length - 1;
    const pluses = Number(digits.startsWith('+'));
    const ems =
        (digits.length - colons - pluses) * WIDTH.digit +
        colons * WIDTH.colon +
        pluses * WIDTH.plus;
    const tallest = height * (width > height ? 0.4 : 0.25);
    const fontSize = Math.min((width - left - right - MARGIN) / ems, tallest);
    return (
        <Text
            role="timer"
            aria-label={label}
            centred
            tone={tone}
            allowFontScaling={false}
            style={[
                { fontSize, lineHeight: fontSize * 1.1, fontWeight: '500' },
                colour ? { color: colour } : null,
            ]}
        >
            {digits}
        </Text>
    );
}

export function SmallDigits({
    read,
    tone,
    size = 'secondary',
}: Props & { size?: 'secondary' | 'figure' | 'title' }) {
    return (
        <Text size={size} tone={tone}>
            {useTicking(() => digitsOf(read()), CHECK_EVERY_MS)}
        </Text>
    );
}
