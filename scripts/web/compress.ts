import { writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

import { filesOf } from './files';

const COMPRESSIBLE = /\.(css|html|ico|js|json|svg|ttf|webmanifest)$/;

// Brotli's default is already its smallest.
const COMPRESSORS = {
    br: (content: Buffer) => promisify(brotliCompress)(content),
    gz: (content: Buffer) => promisify(gzip)(content, { level: 9 }),
};

/** Puts compressed copies beside the files, for the server to send as they are. */
export async function compressExport(folder: string): Promise<void> {
    const copies = filesOf(folder)
        .filter(({ name }) => COMPRESSIBLE.test(name))
        .flatMap(({ path, content }) =>
            Object.entries(COMPRESSORS).map(async ([ending, compress]) =>
                writeFile(`${path}.${ending}`, await compress(content))
            )
        );
    await Promise.all(copies);
}
