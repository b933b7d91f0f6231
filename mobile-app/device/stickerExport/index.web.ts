import type { View } from 'react-native';

import { chunkLoader } from '@/device/loadChunk';
import { shareFile, sharesFilesOf } from '@/device/shareFile';

import { STICKER_SCALE, type StickerExport } from './contract';

const PNG = 'image/png';

// view-shot paints a white ground in a browser, so this calls its engine.
const loadEngine = chunkLoader(() => import('html2canvas'));

async function render(view: View) {
    const { default: html2canvas } = await loadEngine().catch(() => {
        throw new Error(
            'The sticker needs a connection the first time. Get online, then try again.'
        );
    });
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
