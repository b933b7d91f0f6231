import type { NavigationContainerRef } from '@react-navigation/native';
import { type PropsWithChildren, useEffect } from 'react';
import {
    Keyboard,
    Platform,
    StyleSheet,
    View,
    type ViewStyle,
} from 'react-native';

import { layout } from '@/components/kit/layout';
import { useWaitingInvite } from '@/screenData/squads/invite';
import {
    useJustFinished,
    useTimerPresentation,
} from '@/screenData/timer/timer';

import type { AppParams } from './params';
import { JustFinishedRoute } from './sessions';
import { InviteRoute } from './squads';
import {
    ForgottenTimerRoute,
    RunningTimerRoute,
    UnattendedTimerRoute,
} from './timer';

const OUT_OF_TAB_ORDER = Platform.select({
    web: { visibility: 'hidden' } as ViewStyle,
});

const TIMER_FACES = {
    full: RunningTimerRoute,
    forgotten: ForgottenTimerRoute,
    asking: UnattendedTimerRoute,
};

interface Props {
    navigation: NavigationContainerRef<AppParams>;
}

function useOverlay({ navigation }: Props) {
    const shown = useTimerPresentation();
    const finished = useJustFinished();
    const invite = useWaitingInvite();
    if (invite)
        return (
            <InviteRoute key={invite} navigation={navigation} code={invite} />
        );
    if (finished)
        return <JustFinishedRoute navigation={navigation} {...finished} />;
    if (!shown || shown.face === 'bar') return null;
    const Face = TIMER_FACES[shown.face];
    return <Face key={shown.timer.sitting.id} timer={shown.timer} />;
}

/**
 * The timer, its summary and an invite lie over the navigators, not in them:
 * Back cannot remove the timer, and no tap waits for a navigator to render.
 */
export function Overlays({ children, ...props }: PropsWithChildren<Props>) {
    const face = useOverlay(props);
    const covering = face !== null;

    useEffect(() => {
        if (covering) Keyboard.dismiss();
    }, [covering]);
    return (
        <View style={layout.fill}>
            <View
                // Or hiding it would rebuild the native navigators inside.
                collapsable={false}
                aria-hidden={covering}
                style={[layout.fill, covering && OUT_OF_TAB_ORDER]}
            >
                {children}
            </View>
            {covering && <View style={StyleSheet.absoluteFill}>{face}</View>}
        </View>
    );
}
