import { DAY_MS, LIMITS } from '@study-timer-friends/rules';
import { z } from 'zod';

import * as takeOvers from '@/services/timer/takeOvers';
import * as timers from '@/services/timer/timers';

import {
    instant,
    pauses,
    postedPauses,
    round,
    sitting,
    textId,
    typedText,
    uuid,
} from './fields';
import type { Routes } from './routes';
import { session } from './sessions';

const duration = z
    .number()
    .min(0)
    .max(366 * DAY_MS);

const length = z.object({
    phases: z
        .array(
            z.object({
                kind: z.enum(['focus', 'reading', 'writing']),
                minutes: z.int().min(1).max(LIMITS.maxLengthMin),
            })
        )
        .max(2)
        .refine((phases) => phases.length > 0, 'A length needs a phase.'),
    carriedMs: z.number(),
    breakMin: z.int().min(1).max(LIMITS.maxBreakMin).optional(),
    paper: typedText('paperName').optional(),
});

const progress = z.object({
    carriedMs: duration,
    length: length.nullable(),
    round,
    breakMs: duration.nullable(),
    taskId: uuid.nullable(),
    taskTitle: typedText('taskTitle').nullable(),
});

const takeOver = z.object({
    id: z.string(),
    sittingId: z.string(),
    deviceId: z.string(),
    startedAt: instant,
    runningSince: instant,
    at: instant,
    endsOnly: z.string().nullable(),
});

export const activeTimer = z
    .object({
        id: z.string(),
        deviceId: z.string(),
        subjectId: z.string(),
        subjectName: z.string(),
        startedAt: instant,
        pausedAt: instant.nullable(),
        pauses,
        state: z.enum(['running', 'paused']),
        sitting,
        progress: progress.nullable(),
    })
    .meta({ id: 'ActiveTimer' });

const start = z.object({
    id: uuid,
    deviceId: textId,
    subjectId: textId,
    startedAt: instant,
    pauses: postedPauses.optional(),
    pausedAt: instant.nullish(),
    sitting: sitting.optional(),
    progress: progress.optional(),
});

const tap = z.object({ id: uuid, at: instant.optional() });

export const timerRoutes: Routes = async (app, { context }) => {
    const response = { 200: activeTimer };

    app.get(
        '/timer',
        {
            schema: {
                operationId: 'getTimer',
                querystring: z
                    .object({ id: uuid, deviceId: textId, since: instant })
                    .partial(),
                response: {
                    200: z.object({
                        timer: activeTimer.nullable(),
                        endedAt: instant.nullable(),
                        takeOvers: z.array(takeOver).optional(),
                        shortened: z.array(session).optional(),
                    }),
                },
            },
        },
        ({ caller, query }) => timers.read(context, caller.id, query)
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
        ({ caller, body }) => takeOvers.takeOver(context, caller.id, body)
    );

    app.post(
        '/timer/finish-elsewhere',
        {
            schema: {
                operationId: 'finishTimerElsewhere',
                body: z.object({
                    id: uuid,
                    deviceId: textId,
                    sittingId: uuid,
                    at: instant,
                }),
            },
        },
        ({ caller, body }) =>
            takeOvers.finishElsewhere(context, caller.id, body)
    );

    for (const action of ['pause', 'resume'] as const) {
        app.post(
            `/timer/${action}`,
            {
                schema: {
                    operationId: `${action}Timer`,
                    body: tap.extend({ progress: progress.optional() }),
                    response,
                },
            },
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
