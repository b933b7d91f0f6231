import { z } from 'zod';

import * as timers from '@/services/timer/timers';

import { instant, pauses, textId, uuid } from './fields';
import type { Routes } from './routes';

const activeTimer = z
    .object({
        id: z.string(),
        deviceId: z.string(),
        subjectId: z.string(),
        subjectName: z.string(),
        startedAt: instant,
        pausedAt: instant.nullable(),
        pauses,
        state: z.enum(['running', 'paused']),
    })
    .meta({ id: 'ActiveTimer' });

const start = z.object({
    id: uuid,
    deviceId: textId,
    subjectId: textId,
    startedAt: instant,
});

const tap = z.object({ id: uuid, at: instant.optional() });

export const timerRoutes: Routes = async (app, { context }) => {
    const response = { 200: activeTimer };

    app.get(
        '/timer',
        {
            schema: {
                operationId: 'getTimer',
                querystring: z.object({ id: uuid.optional() }),
                response: {
                    200: z.object({
                        timer: activeTimer.nullable(),
                        endedAt: instant.nullable(),
                    }),
                },
            },
        },
        ({ caller, query }) => timers.read(context, caller.id, query.id)
    );

    app.post(
        '/timer/start',
        { schema: { operationId: 'startTimer', body: start, response } },
        ({ caller, body }) => timers.start(context, caller.id, body)
    );

    app.post(
        '/timer/take-over',
        {
            schema: {
                operationId: 'takeOverTimer',
                body: start
                    .extend(tap.shape)
                    .extend({ runningSince: instant.optional() }),
                response,
            },
        },
        ({ caller, body }) => timers.takeOver(context, caller.id, body)
    );

    for (const action of ['pause', 'resume'] as const) {
        app.post(
            `/timer/${action}`,
            { schema: { operationId: `${action}Timer`, body: tap, response } },
            ({ caller, body }) => timers[action](context, caller.id, body)
        );
    }

    for (const action of ['finish', 'discard'] as const) {
        app.post(
            `/timer/${action}`,
            { schema: { operationId: `${action}Timer`, body: tap } },
            ({ caller, body }) => timers[action](context, caller.id, body.id)
        );
    }
};
