import {
    type NavigationContainerRef,
    StackActions,
} from '@react-navigation/native';
import { type PropsWithChildren, useDeferredValue, useEffect } from 'react';
import {
    Keyboard,
    Platform,
    StyleSheet,
    View,
    type ViewStyle,
} from 'react-native';

import { Cover } from '@/components/kit/Cover';
import { layout } from '@/components/kit/layout';
import { useBackButton } from '@/hooks/useBackButton';
import { useWaitingInvite } from '@/screenData/squads/invite';
import {
    useJustFinished,
    useTimerPresentation,
} from '@/screenData/timer/timer';

import { InviteRoute } from './invite';
import type { AppParams } from './params';

import './readyForTaps';

import { Summary } from './summary';
import { ForgottenTimerRoute, RunningTimerRoute } from './timer';

const OUT_OF_TAB_ORDER = Platform.select({
    web: { visibility: 'hidden' } as ViewStyle,
});

interface Props {
    navigation: NavigationContainerRef<AppParams>;
}

function ArrivalRoute({
    navigation,
    session,
    dismiss,
    carryOn,
}: Props & NonNullable<ReturnType<typeof useJustFinished>>) {
    function onDone() {
        navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Focus' }));
        dismiss();
    }
    function onShareSticker() {
        onDone();
        navigation.navigate('SessionSummary', session);
        // Apart, or a browser's Back would skip the summary.
        setTimeout(() => navigation.navigate('ShareSticker', session));
    }
    useBackButton(onDone);
    return (
        <Cover title="Session saved">
            <Summary {...{ session, onDone, onShareSticker, carryOn }} />
        </Cover>
    );
}

function useFace({ navigation }: Props) {
    const shown = useTimerPresentation();
    const finished = useJustFinished();
    const invite = useWaitingInvite();
    if (invite)
        return (
            <InviteRoute key={invite} navigation={navigation} code={invite} />
        );
    if (finished) return <ArrivalRoute navigation={navigation} {...finished} />;
    if (!shown || shown.face === 'bar') return null;
    const Face =
        shown.face === 'full' ? RunningTimerRoute : ForgottenTimerRoute;
    return <Face key={shown.timer.id} timer={shown.timer} />;
}

/**
 * The timer, its summary and an invite lie over the navigators, not in them:
 * Back cannot remove the timer, and no tap waits for a navigator to render.
 */
export function TimerCover({ children, ...props }: PropsWithChildren<Props>) {
    const face = useFace(props);
    const covering = face !== null;
    const hidden = useDeferredValue(covering) && covering;
    useEffect(() => {
        if (covering) Keyboard.dismiss();
    }, [covering]);
    return (
        <View style={layout.fill}>
            <View
                // Or hiding it would rebuild the native navigators inside.
                collapsable={false}
                aria-hidden={hidden}
                style={[layout.fill, hidden && OUT_OF_TAB_ORDER]}
            >
                {children}
            </View>
            {covering && <View style={StyleSheet.absoluteFill}>{face}</View>}
        </View>
    );
}
