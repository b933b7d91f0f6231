import type { View } from 'react-native';

import { appUpdates } from '@/device/appUpdates';
import { shareFile, sharesFilesOf } from '@/device/shareFile';

import { STICKER_SCALE, type StickerExport } from './contract';

const PNG = 'image/png';

// view-shot paints a white ground in a browser, so this calls its engine.
async function render(view: View) {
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
    const picture = await new Promise<Blob | null>((done) =>
        canvas.toBlob(done, PNG)
    );
    if (!picture) throw new Error('The sticker could not be drawn. Try again.');
    return new Uint8Array(await picture.arrayBuffer());
}

export const stickerExport: StickerExport = {
    destination: async () => (sharesFilesOf(PNG) ? 'browserShare' : 'download'),

    async prepare(view) {
        const bytes = await render(view);
        const share = () =>
            shareFile({ name: 'study-sticker.png', mimeType: PNG, bytes });
        return { share, save: () => share().then(() => 'saved') };
    },
};
