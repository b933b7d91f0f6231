import {
    type NavigationContainerRef,
    StackActions,
} from '@react-navigation/native';
import type { ComponentProps } from 'react';

import { OverlayPage } from '@/components/kit/OverlayPage';
import { Achievements } from '@/components/sessions/Achievements';
import { SessionSummaryScreen } from '@/components/sessions/SessionSummaryScreen';
import { ShareStickerScreen } from '@/components/sessions/ShareStickerScreen';
import { Sticker } from '@/components/sessions/Sticker';
import { UnsentFinishScreen } from '@/components/timer/UnsentFinishScreen';
import { useBackButton } from '@/hooks/useBackButton';
import { useAchievementsData } from '@/screenData/sessions/achievements';
import { useSessionSummaryData } from '@/screenData/sessions/sessionSummary';
import { useStickerData } from '@/screenData/sessions/sticker';
import { useStickerSharing } from '@/screenData/sessions/stickerSharing';
import { useJustFinished } from '@/screenData/timer/timer';
import type { SessionLink } from '@/viewModels';

import type { AppParams, AppRoute } from './params';

export function SessionSummaryRoute({
    navigation,
    route,
}: AppRoute<'SessionSummary'>) {
    const session = route.params;
    return (
        <Summary
            session={session}
            onShareSticker={() => navigation.navigate('ShareSticker', session)}
            onDone={navigation.goBack}
        />
    );
}

export function ShareStickerRoute({ route }: AppRoute<'ShareSticker'>) {
    const data = useStickerData(route.params);
    return (
        <ShareStickerScreen {...data} {...useStickerSharing()}>
            {data.facts && <Sticker {...data.facts} />}
        </ShareStickerScreen>
    );
}

interface Props {
    session: SessionLink;
}

type Exits = Pick<
    ComponentProps<typeof SessionSummaryScreen>,
    'onShareSticker' | 'onDone' | 'carryOn'
>;

function AchievementsRoute({ session }: Props) {
    return <Achievements {...useAchievementsData(session)} />;
}

/** A session's summary, just after it ends or opened from history. */
function Summary({ session, ...exits }: Props & Exits) {
    return (
        <SessionSummaryScreen {...useSessionSummaryData(session)} {...exits}>
            <AchievementsRoute session={session} />
        </SessionSummaryScreen>
    );
}

/** The summary that follows Finish, which lies over the navigators. */
export function JustFinishedRoute({
    navigation,
    session,
    dismiss,
    carryOn,
    unsentFinish,
    wasForTask,
}: { navigation: NavigationContainerRef<AppParams> } & NonNullable<
    ReturnType<typeof useJustFinished>
>) {
    function onDone() {
        const screen = wasForTask ? 'Plan' : 'Focus';
        navigation.dispatch(StackActions.popTo('Tabs', { screen }));
        dismiss();
    }
    function onShareSticker() {
        onDone();
        navigation.navigate('SessionSummary', session);
        // Apart, or a browser's Back would skip the summary.
        setTimeout(() => navigation.navigate('ShareSticker', session));
    }
    useBackButton(onDone);
    if (unsentFinish)
        return <UnsentFinishScreen timeText={unsentFinish} onDone={onDone} />;
    return (
        <OverlayPage title="Session saved">
            <Summary {...{ session, onDone, onShareSticker, carryOn }} />
        </OverlayPage>
    );
}
