import type { FastifyInstance } from 'fastify';

import { Refusal } from '@/errors';

/** Takes JSON only, but lets a call with no body name any content type. */
export function acceptJsonBodies(app: FastifyInstance) {
    const parseJson = app.getDefaultJsonParser('error', 'error');
    app.removeAllContentTypeParsers();
    app.addContentTypeParser<string>(
        '*',
        { parseAs: 'string' },
        (request, body, done) => {
            const type = request.headers['content-type'] ?? '';
            if (body === '') done(null, undefined);
            else if (/^application\/json/i.test(type)) {
                parseJson(request, body, done);
            } else done(new Refusal('not_json'));
        }
    );
}
