import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/kit/Button';
import { ConfirmSheet } from '@/components/kit/ConfirmSheet';
import { layout } from '@/components/kit/layout';
import type { MainButton } from '@/viewModels';
import { startRoundText } from '@/wording';

export interface MainButtonData {
    mainButton: MainButton;
    round: number;
    canPause: boolean;
    onPause(): void;
    onTakeBreak(): void;
    onResume(): void;
}

export interface TimerControlsData extends MainButtonData {
    /** Why Finish should ask first, at this moment, or null. */
    readFinishWarning(): string | null;
    onFinish(): void;
}

export const CONTROLS_HEIGHT = 60;

export function mainButtonProps(props: MainButtonData) {
    const onward = { icon: 'play', onPress: props.onResume } as const;
    const nextRound = { ...onward, title: startRoundText(props.round) };
    const buttons = {
        pause: {
            kind: 'raised',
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
        skipBreak: { ...nextRound, kind: 'raised' },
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
                shortcut="Space"
                style={[style, !compact && styles.main]}
            />
            <Button
                kind="raised"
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
