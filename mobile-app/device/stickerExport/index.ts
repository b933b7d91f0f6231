import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Linking, PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { STICKER_SCALE, type StickerExport } from './contract';

function sizeOf(view: View): Promise<{ width: number; height: number }> {
    return new Promise((resolve) =>
        view.measure((_x, _y, width, height) => resolve({ width, height }))
    );
}

async function captureFile(view: View): Promise<string> {
    const { width, height } = await sizeOf(view);
    // view-shot takes its size in points on iOS, and in pixels on Android.
    const scale =
        STICKER_SCALE / (Platform.OS === 'ios' ? PixelRatio.get() : 1);
    const path = await captureRef(view, {
        format: 'png',
        width: width * scale,
        height: height * scale,
    });
    // iOS leaves the scheme out.
    return path.startsWith('file://') ? path : `file://${path}`;
}

export const stickerExport: StickerExport = {
    async destination() {
        const hasInstagram = await Linking.canOpenURL('instagram://app').catch(
            () => false
        );
        return hasInstagram ? 'share' : 'photos';
    },

    // A phone's share sheet can wait for the capture.
    prepare: async (view) => ({
        async share() {
            await shareAsync(await captureFile(view), {
                mimeType: 'image/png',
                UTI: 'public.png',
                dialogTitle: 'Share your sticker',
            });
        },

        async save() {
            const writeOnly = true;
            const { granted } = await requestPermissionsAsync(writeOnly);
            if (!granted) return 'denied';
            await Asset.create(await captureFile(view));
            return 'saved';
        },
    }),
};
