import type { FastifyInstance, InjectOptions } from 'fastify';
import type { OpenAPIV3 } from 'openapi-types';

import type { OperationMethods } from '../../mobile-app/api/generated/client';

export type Operation = keyof OperationMethods;
type Reply<Name extends Operation> = Awaited<
    ReturnType<OperationMethods[Name]>
>['data'];

/** Path parameters, query and body together. The route sorts them out. */
export type Input = Record<string, unknown>;

function readOperations(app: FastifyInstance) {
    const { paths } = app.swagger() as OpenAPIV3.Document;
    return Object.entries(paths).flatMap(([path, methods]) =>
        Object.entries(
            methods as Record<string, OpenAPIV3.OperationObject>
        ).map(([method, { operationId, security, requestBody }]) => ({
            name: operationId as Operation,
            method: method.toUpperCase() as 'GET' | 'POST' | 'PATCH' | 'DELETE',
            path,
            isOpen: security?.length === 0,
            hasBody: requestBody !== undefined,
        }))
    );
}

let operations: ReturnType<typeof readOperations> | undefined;

/** Every server has the same routes, so the first one's are kept. */
export function listOperations(app: FastifyInstance) {
    return (operations ??= readOperations(app));
}

// A generated object may have a `toString` that is no function.
const textOf = (value: unknown) =>
    typeof value === 'object' ? JSON.stringify(value) : String(value);

// Unlike encodeURIComponent, this copes with a lone surrogate.
const queryOf = (input: Input) =>
    new URLSearchParams(
        Object.entries(input)
            .filter(([, value]) => value !== undefined)
            .map(([key, value]): [string, string] => [key, textOf(value)])
    ).toString();

export function requestFor(
    app: FastifyInstance,
    name: Operation,
    input: Input = {}
): InjectOptions {
    const { method, path, hasBody } = listOperations(app).find(
        (operation) => operation.name === name
    )!;
    const rest = { ...input };
    const url = path.replace(/\{(\w+)\}/g, (_, key: string) => {
        delete rest[key];
        return queryOf({ '': textOf(input[key]) }).slice(1);
    });
    return hasBody
        ? { method, url, payload: rest }
        : { method, url: `${url}?${queryOf(rest)}` };
}

export function createClient(app: FastifyInstance, token?: string) {
    const inject = (request: InjectOptions) =>
        app.inject({
            ...request,
            headers: {
                ...(token && { authorization: `Bearer ${token}` }),
                ...request.headers,
            },
        });
    const send = (name: Operation, input?: Input) =>
        inject(requestFor(app, name, input));

    return {
        inject,
        send,
        /** The reply to a call that must succeed. */
        async call<Name extends Operation>(name: Name, input?: Input) {
            const { statusCode, body } = await send(name, input);
            if (statusCode !== (body ? 200 : 204)) {
                throw new Error(`${name} gave ${statusCode} ${body}`);
            }
            return (body ? JSON.parse(body) : undefined) as Reply<Name>;
        },
        /** `200`, `204`, or a refusal such as `409 squad_full`. */
        async outcome(name: Operation, input?: Input) {
            const reply = await send(name, input);
            return reply.statusCode < 400
                ? String(reply.statusCode)
                : `${reply.statusCode} ${reply.json().error.code}`;
        },
    };
}

export function tally(values: (string | number)[]) {
    const counts: Record<string, number> = {};
    for (const value of values) counts[value] = (counts[value] ?? 0) + 1;
    return counts;
}

export function times<T>(count: number, make: (index: number) => Promise<T>) {
    return Promise.all(
        Array.from({ length: count }, (_, index) => make(index))
    );
}
