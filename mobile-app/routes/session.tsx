import { useSessionSummaryData } from '@/api/screenData/sessionSummary';
import { useStickerData } from '@/api/screenData/sticker';
import { SessionSummary } from '@/components/screens/SessionSummary';
import { ShareSticker } from '@/components/screens/ShareSticker';

import type { AppRoute } from './params';

export function SessionSummaryRoute({
    navigation,
    route,
}: AppRoute<'SessionSummary'>) {
    const { id, localDate, justFinished } = route.params;
    return (
        <SessionSummary
            key={id}
            {...useSessionSummaryData(route.params)}
            onShareSticker={() =>
                navigation.navigate('ShareSticker', { id, localDate })
            }
            onDone={() =>
                justFinished
                    ? navigation.popTo('Tabs', { screen: 'Focus' })
                    : navigation.goBack()
            }
        />
    );
}

export function ShareStickerRoute({ route }: AppRoute<'ShareSticker'>) {
    return <ShareSticker {...useStickerData(route.params)} />;
}
