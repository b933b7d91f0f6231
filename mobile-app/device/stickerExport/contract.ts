import type { View } from 'react-native';

export interface StickerExport {
    /** `photos` where Instagram is absent. */
    destination(): Promise<'share' | 'photos' | 'download'>;
    /** The view needs `collapsable={false}` and no background. */
    share(view: View): Promise<void>;
    save(view: View): Promise<'saved' | 'denied'>;
}

/** Pixels in the sticker for each point of its view. */
export const STICKER_SCALE = 3;
