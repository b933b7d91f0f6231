import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/kit/Button';
import { ConfirmSheet } from '@/components/kit/ConfirmSheet';
import { layout } from '@/components/kit/layout';
import type { MainButton } from '@/viewModels';
import { startRoundText } from '@/wording';

export interface TimerControlsData {
    mainButton: MainButton;
    round: number;
    canPause: boolean;
    /** Why Finish should ask first, at this moment, or null. */
    readFinishWarning(): string | null;
    onPause(): void;
    onTakeBreak(): void;
    onResume(): void;
    onFinish(): void;
}

export const CONTROLS_HEIGHT = 60;

function mainButtonProps(props: TimerControlsData) {
    const onward = { icon: 'play', onPress: props.onResume } as const;
    const nextRound = { ...onward, title: startRoundText(props.round) };
    const buttons = {
        pause: {
            kind: 'secondary',
            title: 'Pause',
            icon: 'pause',
            disabled: !props.canPause,
            onPress: props.onPause,
        },
        takeBreak: {
            title: 'Take a break',
            icon: 'coffee-outline',
            onPress: props.onTakeBreak,
        },
        resume: { ...onward, title: 'Resume' },
        skipBreak: { ...nextRound, kind: 'secondary' },
        startRound: nextRound,
    } as const;
    return buttons[props.mainButton];
}

export function TimerControls({
    compact,
    receded,

    ...props
}: TimerControlsData & { compact: boolean; receded: boolean }) {
    const [warning, setWarning] = useState<string | null>(null);
    const style = compact ? styles.compact : [layout.fill, styles.tall];
    // They lose their fill, and still answer the first tap.
    const quiet = receded && ({ kind: 'quiet' } as const);

    function finish() {
        const reason = props.readFinishWarning();
        if (reason) setWarning(reason);
        else props.onFinish();
    }
    return (
        <>
            <Button
                {...mainButtonProps(props)}
                {...quiet}

                style={[style, !compact && styles.main]}
            />
            <Button
                kind="secondary"
                title="Finish"
                icon="check"
                onPress={finish}
                {...quiet}

                style={style}
            />
            {warning && (
                <ConfirmSheet
                    harmless
                    title="Finish before pens down?"
                    description={warning}
                    actionTitle="Finish now"
                    action={props.onFinish}
                    onClose={() => setWarning(null)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    main: { flex: 1.4 },
    tall: { minHeight: CONTROLS_HEIGHT },
    compact: { minHeight: 44, minWidth: 116, paddingVertical: 0 },
});
