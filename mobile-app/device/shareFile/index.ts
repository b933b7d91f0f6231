import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { ShareFile } from './contract';

export const sharesFilesOf = (_mimeType: string) => true;

export const shareFile: ShareFile = async ({ name, mimeType, bytes }) => {
    const file = new File(Paths.cache, name);
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
};
