import type { View } from 'react-native';

import { appUpdates } from '@/device/appUpdates';

import { STICKER_SCALE, type StickerExport } from './contract';

// view-shot paints a white ground in a browser, so this calls its engine.
async function download(view: View) {
    const { default: html2canvas } = await import('html2canvas').catch(
        (error) => {
            // The server may have replaced it with a newer build's.
            appUpdates.takeNow();
            throw error;
        }
    );
    // In a browser, a view's ref is its element.
    const canvas = await html2canvas(view as unknown as HTMLElement, {
        backgroundColor: null,
        scale: STICKER_SCALE,
        logging: false,
    });
    const link = document.createElement('a');
    link.href = canvas.toDataURL('image/png');
    link.download = 'study-sticker.png';
    link.click();
}

export const stickerExport: StickerExport = {
    destination: async () => 'download',
    share: download,
    async save(view) {
        await download(view);
        return 'saved';
    },
};
