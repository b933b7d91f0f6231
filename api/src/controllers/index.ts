import rateLimit from '@fastify/rate-limit';
import { MINUTE_MS } from '@study-timer-friends/rules';
import type { FastifyRequest } from 'fastify';

import { Refusal } from '@/errors';
import { requireProfile } from '@/services/account/accounts';
import { authenticate } from '@/services/account/tokens';
import type { ServiceContext } from '@/services/context';
import { recountMarkedWeeks } from '@/services/league/scores';
import { saveLongPause } from '@/services/timer/interimSaves';

import { exportRoutes } from './account/export';
import { accountRoutes, settingsRoutes } from './account/profile';
import { signInRoutes } from './account/signIn';
import { examRoutes } from './exams';
import { leagueRoutes } from './league';
import { taskRoutes } from './plan';
import { progressRoutes } from './progress';
import type { Routes } from './routes';
import { sessionRoutes } from './sessions';
import { safetyRoutes } from './squads/safety';
import { squadRoutes } from './squads/squads';
import { catalogueRoutes } from './studies';
import { timerRoutes } from './timer';
import { createTurns } from './turns';

const CALLS_PER_MINUTE = 1200;
// The app sends its writes one at a time.
const WAITING_WRITES = 60;

const profileRoutes: Routes = async (app, options) => {
    app.addHook('onRequest', async ({ caller }) => {
        requireProfile(caller);
    });
    app.register(settingsRoutes, options);
    app.register(sessionRoutes, options);
    app.register(timerRoutes, options);
    app.register(taskRoutes, options);
    app.register(examRoutes, options);
    app.register(progressRoutes, options);
    app.register(leagueRoutes, options);
    app.register(squadRoutes, options);
    app.register(safetyRoutes, options);
};

async function identify(context: ServiceContext, request: FastifyRequest) {
    const bearer = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '');
    request.caller = await authenticate(
        context,
        bearer?.[1],
        request.routeOptions.config
    );
}

async function catchUp(context: ServiceContext, { caller }: FastifyRequest) {
    // The console cannot call the API, so any request follows up a voiding.
    if (caller.weeksAreMarked) await recountMarkedWeeks(context);
    // So that the caller's own read never misses a long pause.
    if ((caller.timerSaveAt ?? Infinity) <= context.clock())
        await saveLongPause(context, caller.id);
}

const signedInRoutes: Routes = async (app, options) => {
    const { context } = options;
    app.decorateRequest('caller');
    app.addHook('onRequest', (request) => identify(context, request));
    await app.register(rateLimit, {
        max: CALLS_PER_MINUTE,
        timeWindow: MINUTE_MS,
        keyGenerator: ({ caller }) => caller.id,
        errorResponseBuilder: () => new Refusal('too_many_requests'),
    });
    const reading = createTurns({ atOnce: 2, longestLine: CALLS_PER_MINUTE });
    const writing = createTurns({ atOnce: 1, longestLine: WAITING_WRITES });
    app.addHook('onRoute', (route) => {
        const { handler } = route;
        const inTurn = ['GET', 'HEAD'].includes(String(route.method))
            ? reading
            : writing;
        route.handler = (request, reply) =>
            inTurn(request.caller.id, async (waited) => {
                // What went before may have changed the account, or ended it.
                if (waited && inTurn === writing)
                    await identify(context, request);
                await catchUp(context, request);
                return handler.call(app, request, reply);
            });
    });

    app.register(accountRoutes, options);
    app.register(exportRoutes, options);
    app.register(catalogueRoutes, options);
    app.register(profileRoutes, options);
};

/** Each guard is a hook that covers every route registered beneath it. */
export const apiRoutes: Routes = async (app, options) => {
    app.register(signInRoutes, options);
    app.register(signedInRoutes, options);
};
