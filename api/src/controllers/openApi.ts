import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import {
    jsonSchemaTransform,
    jsonSchemaTransformObject,
} from 'fastify-type-provider-zod';

const NO_CONTENT = { 204: { type: 'null', description: 'Done' } };

/** Makes `app.swagger()` describe each route that has an operation id. */
export async function describeRoutes(app: FastifyInstance) {
    await app.register(swagger, {
        openapi: {
            openapi: '3.1.0',
            info: { title: 'Study Timer Friends', version: '1' },
            components: {
                securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
            },
            security: [{ token: [] }],
        },
        transform(route) {
            const { schema, url } = jsonSchemaTransform(route);
            const hide = !schema?.operationId;
            return { url, schema: { hide, response: NO_CONTENT, ...schema } };
        },
        transformObject: jsonSchemaTransformObject,
    });
}
