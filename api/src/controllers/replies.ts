import type {
    FastifyError,
    FastifyInstance,
    FastifyReply,
    FastifyRequest,
    FastifySerializerCompiler,
} from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import type { z } from 'zod';

import { loggable, Refusal } from '@/errors';
import { refusalFor } from '@/services/failures';
import type { Clock } from '@/services/ports';

/** Fastify's own complaints about a request, in the API's terms. */
function requestRefusal(error: FastifyError): Refusal | null {
    const { statusCode = 500, code = '', validationContext } = error;
    if (hasZodFastifySchemaValidationErrors(error)) {
        const { keyword, instancePath, message } = error.validation[0]!;
        const field = instancePath.slice(1, 80) || validationContext;
        // The rules' own messages already name what is wrong.
        return new Refusal(
            'invalid_input',
            keyword === 'custom' ? message : `Check ${field}. ${message}`
        );
    }
    if (statusCode === 404) return new Refusal('not_found');
    if (statusCode === 413) return new Refusal('body_too_large');
    if (statusCode === 415) return new Refusal('not_json');
    if (statusCode >= 500) return null;
    return code.includes('JSON')
        ? new Refusal('invalid_input', 'The request is not valid JSON.')
        : new Refusal('invalid_input');
}

/** The pattern and not the URL, which can hold a nickname or a search. */
const routeOf = ({ method, routeOptions }: FastifyRequest) =>
    `${method} ${routeOptions.url}`;

export function sendError(
    error: FastifyError,
    request: FastifyRequest,
    reply: FastifyReply
) {
    const refusal =
        error instanceof Refusal
            ? error
            : (requestRefusal(error) ?? refusalFor(error));
    if (refusal.status >= 500) {
        const route = routeOf(request);
        request.log.error({ route, error: loggable(error) }, refusal.code);
    }
    reply.code(refusal.status).send(refusal.toBody());
}

/** For long lists that hold no `instant`: zod compiles parsing, but not encoding. */
export const serializeWithoutCodecs: FastifySerializerCompiler<z.ZodType> =
    ({ schema }) =>
    (reply) =>
        JSON.stringify(schema.parse(reply));

/** The app sets its clock by the stamp, and knows the API by it. */
export function stamp(reply: FastifyReply, clock: Clock) {
    reply.header('x-server-time', Math.round(clock()));
    if (!reply.hasHeader('cache-control')) {
        reply.header('cache-control', 'no-store');
    }
}

export function shapeReplies(app: FastifyInstance, clock: Clock) {
    app.setErrorHandler(sendError);
    app.setNotFoundHandler(() => {
        throw new Refusal('not_found');
    });
    let closing = false;
    app.addHook('preClose', async () => {
        closing = true;
    });
    app.addHook('onSend', (request, reply, payload, done) => {
        stamp(reply, clock);
        // Kept alive, this connection would hold up the shutdown.
        if (closing) reply.header('connection', 'close');
        const empty = payload === undefined && request.method !== 'HEAD';
        if (empty && reply.statusCode === 200) reply.code(204);
        if (app.log.level === 'debug') {
            const status = reply.statusCode;
            request.log.debug({ route: routeOf(request), status }, 'reply');
        }
        done();
    });
}
