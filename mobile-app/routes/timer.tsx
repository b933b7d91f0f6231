import { type PropsWithChildren, useEffect } from 'react';
import {
    BackHandler,
    Keyboard,
    Platform,
    StyleSheet,
    View,
    type ViewStyle,
} from 'react-native';

import {
    useForgottenTimerData,
    useRunningTimerData,
    useTimerBarData,
    useTimerPresentation,
} from '@/api/screenData/timer';
import { TimerBar } from '@/components/focus/TimerBar';
import { layout } from '@/components/layout';
import { ForgottenTimer } from '@/components/screens/ForgottenTimer';
import { RunningTimer } from '@/components/screens/RunningTimer';
import type { Timer } from '@/stores/ledger';
import type { SessionLink } from '@/viewModels';

interface Props {
    timer: Timer;
    onSaved(session: SessionLink): void;
}

function RunningTimerRoute({ timer, onSaved }: Props) {
    return <RunningTimer {...useRunningTimerData(timer, onSaved)} />;
}

function ForgottenTimerRoute({ timer, onSaved }: Props) {
    return <ForgottenTimer {...useForgottenTimerData(timer, onSaved)} />;
}

function TimerBarRoute({ timer }: Pick<Props, 'timer'>) {
    return <TimerBar {...useTimerBarData(timer)} />;
}

export function MinimisedTimer() {
    const shown = useTimerPresentation();
    return shown?.face === 'bar' && <TimerBarRoute timer={shown.timer} />;
}

/** Lies over the navigators, not in them, so no back gesture can reach it. */
export function TimerCover({
    onSaved,
    children,
}: PropsWithChildren<Pick<Props, 'onSaved'>>) {
    const shown = useTimerPresentation();
    const covering = shown !== null && shown.face !== 'bar';
    useEffect(() => {
        if (!covering || Platform.OS === 'web') return;
        Keyboard.dismiss();
        const back = BackHandler.addEventListener(
            'hardwareBackPress',
            () => true
        );
        return () => back.remove();
    }, [covering]);

    const Face =
        shown?.face === 'forgotten' ? ForgottenTimerRoute : RunningTimerRoute;
    return (
        <View style={layout.fill}>
            <View
                // Or hiding it would rebuild the native navigators inside.
                collapsable={false}
                aria-hidden={covering}
                style={[layout.fill, covering && outOfTabOrder]}
            >
                {children}
            </View>
            {covering && (
                <View style={StyleSheet.absoluteFill}>
                    <Face
                        key={shown.timer.id}
                        timer={shown.timer}
                        onSaved={onSaved}
                    />
                </View>
            )}
        </View>
    );
}

const outOfTabOrder = Platform.select({
    web: { visibility: 'hidden' } as ViewStyle,
});
