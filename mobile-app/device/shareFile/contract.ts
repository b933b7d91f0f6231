export interface OutgoingFile {
    name: string;
    mimeType: string;
    bytes: Uint8Array<ArrayBuffer>;
}

/**
 * Opens the share sheet, or downloads the file where there is none. A browser
 * opens it only just after a tap, so have the file ready before.
 */
export type ShareFile = (file: OutgoingFile) => Promise<void>;
