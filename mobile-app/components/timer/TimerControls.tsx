import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/kit/Button';
import { ConfirmSheet } from '@/components/kit/ConfirmSheet';
import { layout } from '@/components/kit/layout';

export interface TimerControlsData {
    paused: boolean;
    canPause: boolean;
    /** Why Finish should ask first, at this moment, or null. */
    readFinishWarning(): string | null;
    onPause(): void;
    onResume(): void;
    onFinish(): void;
}

export const CONTROLS_HEIGHT = 60;

export function TimerControls({
    paused,
    compact,
    ...props
}: TimerControlsData & { compact: boolean }) {
    const [warning, setWarning] = useState<string | null>(null);
    const style = compact ? styles.compact : [layout.fill, styles.tall];
    function finish() {
        const reason = props.readFinishWarning();
        if (reason) setWarning(reason);
        else props.onFinish();
    }
    return (
        <>
            <Button
                kind={paused ? 'primary' : 'secondary'}
                title={paused ? 'Resume' : 'Pause'}
                icon={paused ? 'play' : 'pause'}
                disabled={!paused && !props.canPause}
                onPress={paused ? props.onResume : props.onPause}
                style={style}
            />
            <Button
                kind="secondary"
                title="Finish"
                icon="check"
                onPress={finish}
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
    tall: { minHeight: CONTROLS_HEIGHT },
    compact: { minHeight: 44, minWidth: 116, paddingVertical: 0 },
});
