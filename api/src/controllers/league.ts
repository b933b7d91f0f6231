import {
    OFF_BOARDS_REASONS,
    SEGMENTS,
    TIERS,
} from '@study-timer-friends/rules';
import { z } from 'zod';

import * as league from '@/services/league/league';
import * as results from '@/services/league/results';
import { readSubjectBoard } from '@/services/league/subjectBoards';

import { itemsOf, person, textId } from './fields';
import { serializeWithoutCodecs } from './replies';
import type { Routes } from './routes';

const weekKey = z.string();
const minutes = z.int();
const rank = z.int();
const score = { points: z.int(), tier: z.enum(TIERS) };
const offBoards = z.enum(OFF_BOARDS_REASONS).nullable();

const division = z
    .object({
        weekKey,
        segment: z.enum(SEGMENTS),
        ...score,
        minutes,
        rank: rank.nullable(),
        hidden: z.boolean(),
        offBoards,
        items: z.array(person.extend({ ...score, rank })),
    })
    .meta({ id: 'Division' });

const subjectBoard = z
    .object({
        weekKey,
        open: z.boolean(),
        participants: z.int(),
        items: z.array(person.extend({ minutes, rank })),
        own: z.object({ minutes, rank: rank.nullable() }).nullable(),
    })
    .meta({ id: 'SubjectBoard' });

const universityBoard = z
    .object({
        weekKey,
        items: z.array(
            z.object({
                universityId: z.string(),
                name: z.string(),
                shortName: z.string(),
                minutes,
                activeStudents: z.int(),
                rank,
            })
        ),
    })
    .meta({ id: 'UniversityBoard' });

const weekResult = z
    .object({
        weekKey,
        ...score,
        minutes,
        rank,
        size: z.int(),
        final: z.boolean(),
        closesAt: z.iso.datetime(),
        seen: z.boolean(),
        hidden: z.boolean(),
        offBoards,
        personalBest: z.boolean(),
    })
    .meta({ id: 'WeekResult' });

const askedWeek = z
    .string()
    .regex(/^\d{4}-W\d\d$/, 'Expected a week, such as 2027-W05');

export const leagueRoutes: Routes = async (app, { context }) => {
    app.setSerializerCompiler(serializeWithoutCodecs);

    app.get(
        '/league/division',
        { schema: { operationId: 'getDivision', response: { 200: division } } },
        ({ caller }) => league.readDivision(context, caller)
    );

    app.get(
        '/league/subjects/:subjectId',
        {
            schema: {
                operationId: 'getSubjectBoard',
                params: z.object({ subjectId: textId }),
                response: { 200: subjectBoard },
            },
        },
        ({ caller, params }) =>
            readSubjectBoard(context, caller, params.subjectId)
    );

    app.get(
        '/league/universities',
        {
            schema: {
                operationId: 'getUniversityBoard',
                response: { 200: universityBoard },
            },
        },
        ({ caller }) => league.readUniversities(context, caller)
    );

    app.get(
        '/league/last-week',
        {
            schema: {
                operationId: 'getLastWeek',
                response: { 200: z.object({ result: weekResult.nullable() }) },
            },
        },
        ({ caller }) => results.readLastWeek(context, caller)
    );

    app.get(
        '/league/weeks',
        {
            schema: {
                operationId: 'listWeeks',
                querystring: z.object({ cursor: askedWeek.optional() }),
                response: {
                    200: itemsOf(weekResult).extend({
                        nextCursor: z.string().nullable(),
                    }),
                },
            },
        },
        ({ caller, query }) => results.listWeeks(context, caller, query.cursor)
    );

    app.post(
        '/league/weeks/:weekKey/seen',
        {
            schema: {
                operationId: 'markRecapSeen',
                params: z.object({ weekKey: askedWeek }),
            },
        },
        ({ caller, params }) =>
            results.markRecapSeen(context, {
                userId: caller.id,
                weekKey: params.weekKey,
            })
    );
};
