import { JOIN_PATH, WORKER_FILE } from '@study-timer-friends/rules';
import assert from 'node:assert/strict';

function linksIn(text: string, pattern: RegExp): string[] {
    const links = [...text.matchAll(pattern)].map(([, link]) => link!);
    assert.ok(links.length > 0, `Nothing matches ${pattern}.`);
    return links;
}

/** Checks that a server has all that a browser needs to install the app. */
export async function checkBrowserApp(url: string): Promise<void> {
    async function get(path: string, type: RegExp, options?: RequestInit) {
        const reply = await fetch(url + path, options);
        assert.equal(reply.status, 200, path);
        assert.match(reply.headers.get('content-type') ?? '', type, path);
        return reply;
    }
    const page = await (await get('/', /html/)).text();
    const invite = await get(`${JOIN_PATH}/ABCDEFGH`, /html/);
    assert.equal(await invite.text(), page);

    for (const script of linksIn(page, /<script src="([^"]+)"/g)) {
        for (const encoding of ['br', 'gzip']) {
            const reply = await get(script, /javascript/, {
                headers: { 'accept-encoding': encoding },
            });
            assert.match(reply.headers.get('cache-control') ?? '', /immutable/);
            assert.equal(reply.headers.get('content-encoding'), encoding);
            assert.ok(await reply.text());
        }
    }

    const [manifest] = linksIn(page, /rel="manifest" href="([^"]+)"/g);
    const described = await (await get(manifest!, /manifest\+json/)).text();
    for (const icon of [
        ...linksIn(described, /"src":"([^"]+)"/g),
        ...linksIn(page, /rel="apple-touch-icon" href="([^"]+)"/g),
    ]) {
        await (await get(icon, /png/)).arrayBuffer();
    }

    // One file that is missing or altered would keep the worker from installing.
    const worker = await (await get(`/${WORKER_FILE}`, /javascript/)).text();
    const hashes = linksIn(worker, /integrity:"(sha256-[^"]+)"/g);
    for (const [at, file] of linksIn(
        worker,
        /\{url:"(\/[^"]+)",revision/g
    ).entries()) {
        await get(file, /./, { integrity: hashes[at] });
    }
}
