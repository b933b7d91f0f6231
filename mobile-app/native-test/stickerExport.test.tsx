import { expect, it, jest } from '@jest/globals';
import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Linking, View } from 'react-native';

import { stickerExport } from '@/device/stickerExport';

import { media } from './fakes/media';

const AT_THREE_TIMES = { format: 'png', width: 900, height: 600 };

function mountSticker() {
    const ref = createRef<View>();
    render(<View ref={ref} collapsable={false} />);
    const view = ref.current as View;
    view.measure = (report) => report(0, 0, 300, 200, 0, 0);
    // The test renderer gives views no native tag.
    return stickerExport.prepare(Object.assign(view, { _nativeTag: 1 }));
}

it.each([
    [true, 'share'],
    [false, 'photos'],
])('with Instagram installed %s, offers %s', async (installed, destination) => {
    jest.mocked(Linking.canOpenURL).mockImplementation(
        async (url) => installed && url.startsWith('instagram://')
    );
    expect(await stickerExport.destination()).toBe(destination);
});

it('hands the share sheet a PNG at three times the view', async () => {
    await (await mountSticker()).share();
    expect(media.shared).toEqual([
        { ...AT_THREE_TIMES, mimeType: 'image/png' },
    ]);
});

it('saves to Photos without asking to read them', async () => {
    expect(await (await mountSticker()).save()).toBe('saved');
    expect(media.photos).toEqual([AT_THREE_TIMES]);
    expect(media.askedToRead).toBe(false);
});

it('reports a refusal', async () => {
    media.allowsPhotos = false;
    expect(await (await mountSticker()).save()).toBe('denied');
});
