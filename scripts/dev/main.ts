// npm run dev: the API and the browser app at one address, each following its source.
import concurrently from 'concurrently';
import { createProxyServer } from 'httpxy';
import { createServer, type IncomingMessage } from 'node:http';
import type { Socket } from 'node:net';

import definition from '../../mobile-app/api/generated/openapi.json';
import { scratchFolder } from '../../testing/scratch';

const PORT = Number(process.env.PORT ?? 3000);
const [API_PORT, METRO_PORT] = [PORT + 1, PORT + 2];

const rootOf = (path: string) => path.split(/[/?]/)[1];
const API_ROOTS = new Set([
    ...Object.keys(definition.paths).map(rootOf),
    'socket.io',
]);

const targetOf = ({ url = '/' }: IncomingMessage) => ({
    target: API_ROOTS.has(rootOf(url))
        ? `http://127.0.0.1:${API_PORT}`
        : `http://localhost:${METRO_PORT}`,
});

// The app calls the server that sent its page, as it does in production.
const proxy = createProxyServer({});
createServer((request, reply) => {
    proxy
        .web(request, reply, targetOf(request))
        .catch(() => reply.writeHead(502, { refresh: '1' }).end('Starting...'));
})
    .on('upgrade', (request, socket: Socket, head) => {
        proxy
            .ws(request, socket, targetOf(request), head)
            .catch(() => socket.destroy());
    })
    .listen(PORT, '127.0.0.1')
    .unref();

console.log(
    `Open http://127.0.0.1:${PORT}, and sign in as demo@example.com with the code 000000.`
);

// It outlasts the API's restarts, so that a change signs nobody out.
const data = scratchFolder();
await concurrently(
    [
        {
            name: 'api',
            command: `tsx watch --clear-screen=false --tsconfig api/tsconfig.json scripts/dev/api.ts ${API_PORT} "${data.path}"`,
        },
        {
            name: 'app',
            command: `expo start --web --localhost --port ${METRO_PORT}`,
            cwd: 'mobile-app',
            env: {
                BROWSER: 'none',
                EXPO_OFFLINE: '1',
                EXPO_NO_DOTENV: '1',
                EXPO_PUBLIC_API_URL: '',
            },
        },
    ],
    { killOthersOn: ['failure', 'success'] }
).result.catch(() => (process.exitCode = 1));
data.remove();
process.exit();
