import { MINUTE_MS } from '@study-timer-friends/rules';

import { wasOffered } from '@/device/shareSheet';

import type { ShareFile } from './contract';

/** False where such a file would be downloaded. Plain http has no share sheet. */
export const sharesFilesOf = (type: string) =>
    navigator.canShare?.({ files: [new File([], 'file', { type })] }) ?? false;

function download(file: File) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(file);
    link.download = file.name;
    link.click();
    // Safari reads it only once its own question is answered.
    setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
}

export const shareFile: ShareFile = async ({ name, mimeType, bytes }) => {
    const file = new File([bytes], name, { type: mimeType });
    // Chrome refuses some types only when it is asked to share them.
    const offered =
        sharesFilesOf(mimeType) &&
        (await wasOffered(navigator.share({ files: [file] })));
    if (!offered) download(file);
};
