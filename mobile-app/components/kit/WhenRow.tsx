import { formatDate } from '@study-timer-friends/rules';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DateTimeInput } from '@/device/DateTimeInput';
import type { TypingFault } from '@/device/DateTimeInput/contract';
import { useTapGuard } from '@/hooks/useTapGuard';

import { type IconName, useIsDark, usePalette } from './Appearance';
import { Problem } from './Field';
import { Row } from './Row';

interface Props {
    title: string;
    icon?: IconName;
    mode: 'date' | 'time';
    value: string;
    min?: string;
    max?: string;
    onChange(value: string): void;
    /** While false, `value` is not what the user sees, and must not be saved. */
    onValidChange(valid: boolean): void;
}

const INCOMPLETE = {
    date: 'That date is incomplete, or doesn’t exist.',
    time: 'That time is incomplete.',
};

function explain(fault: TypingFault, mode: Props['mode']): string {
    if (fault.kind === 'incomplete') return INCOMPLETE[mode];
    const limit = formatDate(fault.limit, 'D MMMM YYYY');
    return fault.kind === 'early'
        ? `That’s too early. Choose ${limit} or later.`
        : `That’s too late. Choose ${limit} or earlier.`;
}

/** A row with the system's date or time picker. */
export function WhenRow({ title, icon, onValidChange, ...input }: Props) {
    const palette = usePalette();
    const dark = useIsDark();
    const admitsTap = useTapGuard();
    const [fault, setFault] = useState<TypingFault | null>(null);
    return (
        <View>
            <Row
                title={title}
                icon={icon}
                tail={
                    <View style={styles.input}>
                        <DateTimeInput
                            {...input}
                            label={title}
                            dark={dark}
                            admitsTap={admitsTap}
                            textColour={palette[fault ? 'negative' : 'text']}
                            fillColour={palette.inset}
                            onFault={(next) => {
                                setFault(next);
                                onValidChange(next === null);
                            }}
                        />
                    </View>
                }
            />
            {fault && (
                <View style={styles.problem}>
                    <Problem message={explain(fault, input.mode)} />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    input: { paddingVertical: 6 },
    problem: { paddingHorizontal: 8, paddingBottom: 10 },
});
