import type { View } from 'react-native';

export interface ReadySticker {
    share(): Promise<void>;
    save(): Promise<'saved' | 'denied'>;
}

export interface StickerExport {
    /** `photos` where Instagram is absent. A browser has only the last two. */
    destination(): Promise<'share' | 'photos' | 'browserShare' | 'download'>;
    /**
     * Call before the tap that shares it, and again if it changes. The view
     * needs `collapsable={false}` and no background.
     */
    prepare(view: View): Promise<ReadySticker>;
}

/** Pixels in the sticker for each point of its view. */
export const STICKER_SCALE = 3;
