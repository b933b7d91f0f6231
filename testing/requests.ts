import type { FastifyInstance } from 'fastify';
import { Agent } from 'undici';

/** A server's URL, or a server in this process. */
export type ApiTarget = string | FastifyInstance;

export type Json = ReturnType<typeof JSON.parse>;

/** `route` is like `POST /sessions`. */
export type Call = [route: string, token?: string, body?: object];

export function requestParts(...[route, token, body]: Call) {
    const [method, path] = route.split(' ') as [
        'GET' | 'POST' | 'PATCH' | 'DELETE',
        string,
    ];
    const headers: Record<string, string> = {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { 'content-type': 'application/json' }),
    };
    return { method, path, headers, body: JSON.stringify(body) };
}

// Far lighter than `fetch`, which shows in the tests that make thousands of calls.
const connections = new Agent();

/** Resolves for any status. */
export async function send(api: ApiTarget, ...request: Call) {
    const parts = requestParts(...request);
    if (typeof api !== 'string') {
        const { statusCode, body } = await api.inject(parts);
        return { status: statusCode, body };
    }
    const reply = await connections.request({ origin: api, ...parts });
    return { status: reply.statusCode, body: await reply.body.text() };
}

/** Returns the reply's JSON, and throws unless it is a success. */
export async function call<Reply = Json>(api: ApiTarget, ...request: Call) {
    const { status, body } = await send(api, ...request);
    if (status >= 300) throw new Error(`${request[0]}: ${status} ${body}`);
    return JSON.parse(body || 'null') as Reply;
}
