import { HOUR_MS } from '@study-timer-friends/rules';
import Fastify, {
    type FastifyInstance,
    type FastifyLoggerOptions,
    LogController,
} from 'fastify';
import {
    serializerCompiler,
    validatorCompiler,
} from 'fastify-type-provider-zod';

import { apiRoutes } from '@/controllers';
import { acceptJsonBodies } from '@/controllers/bodies';
import { describeRoutes } from '@/controllers/openApi';
import { sendError, shapeReplies, stamp } from '@/controllers/replies';
import type { Database } from '@/db/database';
import { seedDemo } from '@/demo/seedDemo';
import { loggable } from '@/errors';
import { acceptSockets } from '@/realtime/connections';
import { attachSocketServer } from '@/realtime/socketServer';
import { recheckTokens } from '@/realtime/tokenRecheck';
import {
    type CodeDelivery,
    createCodeSender,
} from '@/services/account/codeDelivery';
import { storedAddressKey } from '@/services/account/deletedAccounts';
import type { ServiceContext } from '@/services/context';
import { createHistogramCache } from '@/services/league/histogramCache';
import { createTotalsNews } from '@/services/squads/totalsNews';
import {
    forgetExpired,
    watchForDueWork,
    watchForReports,
} from '@/services/upkeep';

import { fillMissingLooks } from './services/account/names/names';
import type { Clock } from './services/ports';
import { createCatalogueService } from './services/studies/catalogue';

export type { CodeDelivery };

export interface ServerOptions {
    database: Database;
    clock: Clock;
    codeDelivery: CodeDelivery;
    /** The proxies whose `X-Forwarded-For` names the client. */
    trustProxy?: boolean | string;
    /** Logs failures, and at level `debug` a line for each request. */
    logger?: boolean | Pick<FastifyLoggerOptions, 'level' | 'stream'>;
    /** Seeds sample accounts. Only for a database that is thrown away. */
    demo?: boolean;
    /** Domains and whole addresses, in lower case. Without it, anyone may sign up. */
    allowedAddresses?: string[];
    /** The operator's address, for the Privacy page and for news of reports. */
    contactEmail?: string;
    /** In place of the key that the server makes and keeps in the database. */
    addressKey?: string;
}

const MAX_BODY_BYTES = 64 * 1024;

/** On a timer, since a server that nobody calls must still forget. */
async function scheduleUpkeep(app: FastifyInstance, context: ServiceContext) {
    const run = () =>
        forgetExpired(context).catch((error: unknown) =>
            app.log.error({ error: loggable(error) }, 'upkeep_failure')
        );
    const timer = setInterval(run, HOUR_MS).unref();
    app.addHook('preClose', async () => clearInterval(timer));
    await run();
}

/** The API and its sockets, not yet listening. The caller closes the database. */
export async function buildServer({
    database,
    clock,
    codeDelivery,
    trustProxy = false,
    logger = false,
    demo = false,
    allowedAddresses,
    contactEmail,
    addressKey,
}: ServerOptions): Promise<FastifyInstance> {
    const catalogue = createCatalogueService(database);
    await catalogue.seed();

    const app: FastifyInstance = Fastify({
        trustProxy,
        logger,
        // Fastify's own lines about a request would hold its URL and address.
        logController: new LogController({ disableRequestLogging: true }),
        bodyLimit: MAX_BODY_BYTES,
        routerOptions: { maxParamLength: 200 },
        return503OnClosing: false,
        frameworkErrors(error, request, reply) {
            stamp(reply, clock);
            sendError(error, request, reply);
        },
    });
    app.setValidatorCompiler(validatorCompiler);
    app.setSerializerCompiler(serializerCompiler);
    acceptJsonBodies(app);
    shapeReplies(app, clock);
    await describeRoutes(app);

    const onFailure = (error: unknown) =>
        app.log.error({ error: loggable(error) }, 'realtime_failure');
    const { io, publisher } = await attachSocketServer(
        app,
        database.postgresUrl,
        onFailure
    );
    const context: ServiceContext = {
        database,
        clock,
        catalogue,
        codeSender: createCodeSender(codeDelivery, app.log),
        publisher,
        histograms: createHistogramCache(database, clock),
        totalsNews: createTotalsNews(database, publisher, clock, onFailure),
        addressKey: addressKey ?? (await storedAddressKey(database)),
        allowedAddresses: allowedAddresses ? new Set(allowedAddresses) : null,
        contactEmail: contactEmail ?? null,
    };
    const stopAlerts = watchForReports(context, onFailure);
    app.addHook('onClose', async () => {
        // First, so that no alert is left waiting for a silent relay.
        context.codeSender.close();
        await stopAlerts();
    });
    await fillMissingLooks(context);
    app.addHook('onClose', context.totalsNews.stop);
    app.addHook('preClose', await watchForDueWork(context, onFailure));
    acceptSockets(io, context, onFailure);
    app.addHook('preClose', recheckTokens(io, context, onFailure));
    await app.register(apiRoutes, { context });
    await scheduleUpkeep(app, context);

    if (demo) await seedDemo(context);
    return app;
}
