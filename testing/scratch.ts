import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export function scratchFolder() {
    const path = mkdtempSync(join(tmpdir(), 'study-timer-'));
    return {
        path,
        remove: () => rmSync(path, { recursive: true, force: true }),
    };
}

/** For a server that must come back on the same port after a restart. */
export async function freePort(): Promise<number> {
    const probe = createServer().listen(0, '127.0.0.1');
    await once(probe, 'listening');
    const { port } = probe.address() as AddressInfo;
    await once(probe.close(), 'close');
    return port;
}
