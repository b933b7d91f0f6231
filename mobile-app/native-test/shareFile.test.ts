import { expect, it, jest } from '@jest/globals';
import { File } from 'expo-file-system';

import { shareFile } from '@/device/shareFile';

import { ExpoSharing } from './fakes/media';

it('hands the share sheet the newest bytes, under the file’s name', async () => {
    const shared: unknown[] = [];
    jest.spyOn(ExpoSharing, 'shareAsync').mockImplementation(
        async (url, { mimeType }) => {
            const file = new File(url);
            shared.push([file.name, mimeType, [...(await file.bytes())]]);
        }
    );
    for (const bytes of [Uint8Array.of(239, 187, 191), Uint8Array.of(65)]) {
        await shareFile({ name: 'marks.csv', mimeType: 'text/csv', bytes });
    }
    expect(shared).toEqual([
        ['marks.csv', 'text/csv', [239, 187, 191]],
        ['marks.csv', 'text/csv', [65]],
    ]);
});
