import { SESSION_SOURCES, UNCOUNTED_REASONS } from '@study-timer-friends/rules';
import { z } from 'zod';

import * as corrections from '@/services/sessions/corrections';
import { postSession } from '@/services/sessions/sessionArrival';
import * as history from '@/services/sessions/sessionHistory';
import { listCheers } from '@/services/squads/cheers';

import {
    calendarDate,
    idParams,
    instant,
    interval,
    itemsOf,
    pauses,
    person,
    postedPauses,
    round,
    sitting,
    textId,
    typedText,
    uuid,
} from './fields';
import type { Routes } from './routes';

export const session = z
    .object({
        id: z.string(),
        userId: z.string(),
        subjectId: z.string(),
        subjectName: z.string(),
        taskId: z.string().nullable(),
        startedAt: instant,
        endedAt: instant,
        pauses,
        pausedMs: z.int(),
        durationMin: z.int(),
        source: z.enum(SESSION_SOURCES),
        counted: z.boolean(),
        uncountedReason: z.enum(UNCOUNTED_REASONS).nullable(),
        countableMin: z.int().nullable(),
        voidedTime: pauses.nullable(),
        note: z.string().nullable(),
        localDate: z.string(),
        weekKey: z.string(),
        timezone: z.string(),
        sitting,
        round: z.int(),
        provisional: z.boolean(),
        takenOverAt: instant.nullable(),
        cutMin: z.int(),
    })
    .meta({ id: 'Session' });

const posted = z.object({
    id: uuid,
    subjectId: textId,
    source: z.enum(SESSION_SOURCES),
    startedAt: instant,
    endedAt: instant,
    pauses: postedPauses.optional(),
    taskId: uuid.nullish(),
    note: typedText('note').nullish(),
    sitting: sitting.optional(),
    round: round.optional(),
    deviceId: textId.optional(),
    closedAt: instant.optional(),
    next: z.object({ id: uuid, startedAt: instant }).optional(),
});

/** The start and id of a page's last session. Clients treat it as opaque. */
const cursor = z
    .string()
    .regex(
        /^\d{1,14}_[\da-f]{8}(-[\da-f]{4}){4}[\da-f]{8}$/,
        'Expected the nextCursor of an earlier page'
    )
    .transform((text) => {
        const [startedAt, id = ''] = text.split('_');
        return { startedAt: Number(startedAt), id };
    });

const pageSize = z.preprocess((text) => Number(text), z.int().min(1).max(500));
const DEFAULT_PAGE_SIZE = 50;

export const sessionRoutes: Routes = async (app, { context }) => {
    app.post(
        '/sessions',
        {
            schema: {
                operationId: 'postSession',
                body: posted,
                response: { 200: session },
            },
        },
        ({ caller, body }) =>
            postSession(context, caller, {
                ...body,
                pauses: body.pauses ?? [],
                taskId: body.taskId ?? null,
                note: body.note || null,
                round: body.round ?? 1,
                deviceId: body.deviceId ?? null,
            })
    );

    app.get(
        '/sessions',
        {
            schema: {
                operationId: 'listSessions',
                querystring: z
                    .object({
                        cursor,
                        limit: pageSize,
                        from: calendarDate,
                        to: calendarDate,
                    })
                    .partial(),
                response: {
                    200: itemsOf(session).extend({
                        nextCursor: z.string().nullable(),
                    }),
                },
            },
        },
        async ({ caller, query }) => {
            const { items, next } = await history.list(context, caller.id, {
                ...query,
                limit: query.limit ?? DEFAULT_PAGE_SIZE,
            });
            const nextCursor = next ? `${next.startedAt}_${next.id}` : null;
            return { items, nextCursor };
        }
    );

    app.patch(
        '/sessions/:id',
        {
            schema: {
                operationId: 'updateSession',
                params: idParams,
                body: posted
                    .pick({ subjectId: true, endedAt: true, note: true })
                    .extend({
                        pause: interval,
                        previousNote: typedText('note'),
                        keptWhole: z.literal(true),
                    })
                    .partial(),
                response: { 200: session },
            },
        },
        ({ caller, params, body }) =>
            corrections.correct(context, caller.id, params.id, body)
    );

    app.delete(
        '/sessions/:id',
        { schema: { operationId: 'deleteSession', params: idParams } },
        ({ caller, params }) =>
            corrections.remove(context, caller.id, params.id)
    );

    app.get(
        '/sessions/:id/cheers',
        {
            schema: {
                operationId: 'listSessionCheers',
                params: idParams,
                response: { 200: itemsOf(person) },
            },
        },
        ({ caller, params }) => listCheers(context, caller.id, params.id)
    );
};
