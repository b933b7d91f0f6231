import { SessionSummary } from '@/components/screens/SessionSummary';
import { ShareSticker } from '@/components/screens/ShareSticker';
import { useSessionSummaryData } from '@/screenData/sessionSummary';
import { useStickerData } from '@/screenData/sticker';

import type { AppRoute } from './params';

export function SessionSummaryRoute({
    navigation,
    route,
}: AppRoute<'SessionSummary'>) {
    const session = route.params;
    return (
        <SessionSummary
            {...useSessionSummaryData(session)}
            onShareSticker={() => navigation.navigate('ShareSticker', session)}
            onDone={navigation.goBack}
        />
    );
}

export function ShareStickerRoute({ route }: AppRoute<'ShareSticker'>) {
    return <ShareSticker {...useStickerData(route.params)} />;
}
