import { useQuery } from '@tanstack/react-query';

import { keys } from '@/api/resources/keys';
import type { ShareStickerScreen } from '@/components/sessions/ShareStickerScreen';
import { stickerExport } from '@/device/stickerExport';
import type { ReadySticker } from '@/device/stickerExport/contract';
import type { ScreenData } from '@/screenData/ScreenData';
import { toast } from '@/toast';

async function saveToPhotos(sticker: ReadySticker) {
    if ((await sticker.save()) === 'denied') {
        throw new Error(
            'Allow this app to add to Photos in your phone’s Settings, then try again.'
        );
    }
    toast('Saved to Photos.');
}

const share = (sticker: ReadySticker) => sticker.share();

const OFFERS = {
    share: {
        hint: 'Its background is transparent. Choose Instagram, then Story.',
        actions: [
            { title: 'Share', run: share },
            { title: 'Save to Photos', run: saveToPhotos },
        ],
    },
    photos: {
        hint: 'Its background is transparent. Instagram isn’t on this phone, so save it for later.',
        actions: [
            { title: 'Save to Photos', run: saveToPhotos },
            { title: 'Share', run: share },
        ],
    },
    browserShare: {
        hint: 'Its background is transparent. Choose Instagram, then Story, or save the image for later.',
        actions: [{ title: 'Share', run: share }],
    },
    download: {
        hint: 'Its background is transparent, so it sits on any photo in your story.',
        actions: [{ title: 'Download sticker', run: share }],
    },
};

/** What this device can do with any sticker. */
export function useStickerSharing(): ScreenData<
    typeof ShareStickerScreen,
    'facts' | 'load' | 'children'
> {
    const { data: destination } = useQuery({
        queryKey: [...keys.lookup, 'sticker-destination'],
        queryFn: () => stickerExport.destination(),
    });
    return {
        prepare: stickerExport.prepare,
        ...(destination ? OFFERS[destination] : { hint: '', actions: [] }),
    };
}
