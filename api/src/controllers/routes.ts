import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import type { Caller } from '@/services/account/tokens';
import type { ServiceContext } from '@/services/context';

declare module 'fastify' {
    interface FastifyRequest {
        /** Set on every route that needs a token. */
        caller: Caller;
    }
    interface FastifyContextConfig {
        /** A suspended account may still call this route. */
        allowSuspended?: boolean;
        /** The same for an account whose address is no longer allowed. */
        allowShutOut?: boolean;
    }
}

/** One resource's routes. A route with no response schema answers 204. */
export type Routes = FastifyPluginAsyncZod<{ context: ServiceContext }>;
