import rateLimit from '@fastify/rate-limit';
import { MINUTE_MS } from '@study-timer-friends/rules';

import { Refusal } from '@/errors';
import { requireProfile } from '@/services/account/accounts';
import { authenticate } from '@/services/account/tokens';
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

const CALLS_PER_MINUTE = 1200;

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

const signedInRoutes: Routes = async (app, options) => {
    app.decorateRequest('caller');
    app.addHook('onRequest', async (request) => {
        const bearer = /^Bearer (\S+)$/i.exec(
            request.headers.authorization ?? ''
        );
        request.caller = await authenticate(
            options.context,
            bearer?.[1],
            request.routeOptions.config
        );
    });
    await app.register(rateLimit, {
        max: CALLS_PER_MINUTE,
        timeWindow: MINUTE_MS,
        keyGenerator: ({ caller }) => caller.id,
        errorResponseBuilder: () => new Refusal('too_many_requests'),
    });
    // The console cannot call the API, so any request follows up a voiding.
    app.addHook('preHandler', async ({ caller }) => {
        if (caller.weeksAreMarked) await recountMarkedWeeks(options.context);
        // So that the caller's own read never misses a long pause.
        if ((caller.timerSaveAt ?? Infinity) <= options.context.clock())
            await saveLongPause(options.context, caller.id);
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
