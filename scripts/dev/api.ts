// The API of `npm run dev`, which is given a port and a throwaway data folder.
import { readdirSync } from 'node:fs';

import { openDatabase } from '@/db/database';
import { buildServer } from '@/server';

const [port, dataDir] = process.argv.slice(2) as [string, string];
const isFirstStart = readdirSync(dataDir).length === 0;
const app = await buildServer({
    database: await openDatabase({ kind: 'embedded', dataDir }),
    clock: Date.now,
    codeDelivery: { kind: 'fixed' },
    logger: { level: 'warn' },
    demo: isFirstStart,
});
await app.listen({ host: '127.0.0.1', port: Number(port) });
console.log('The API is ready.');
