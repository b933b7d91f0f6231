import { ShareSticker } from '@/components/sessions/ShareStickerScreen';
import { useStickerData } from '@/screenData/sessions/sticker';

import type { AppRoute } from './params';
import { Summary } from './summary';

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
    return <ShareSticker {...useStickerData(route.params)} />;
}
