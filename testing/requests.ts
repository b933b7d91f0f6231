import type { FastifyInstance } from 'fastify';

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

/** Resolves for any status. */
export function send(url: string, ...request: Call) {
    const { path, ...options } = requestParts(...request);
    return fetch(url + path, options);
}

async function exchange(api: ApiTarget, request: Call) {
    if (typeof api !== 'string') return api.inject(requestParts(...request));
    const reply = await send(api, ...request);
    return { statusCode: reply.status, body: await reply.text() };
}

/** Returns the reply's JSON, and throws unless it is a success. */
export async function call<Reply = Json>(api: ApiTarget, ...request: Call) {
    const { statusCode, body } = await exchange(api, request);
    if (statusCode >= 300)
        throw new Error(`${request[0]}: ${statusCode} ${body}`);
    return JSON.parse(body || 'null') as Reply;
}
