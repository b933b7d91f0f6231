import { EXAM_KINDS, LIMITS } from '@study-timer-friends/rules';
import { z } from 'zod';

import * as exams from '@/services/exams/exams';
import * as practice from '@/services/exams/practice';

import {
    calendarDate,
    idParams,
    itemsOf,
    textId,
    typedText,
    uuid,
} from './fields';
import { serializeWithoutCodecs } from './replies';
import type { Routes } from './routes';

const mark = z.object({ score: z.number(), outOf: z.int() });

const exam = z
    .object({
        id: z.string(),
        subjectId: z.string(),
        kind: z.enum(EXAM_KINDS),
        name: z.string(),
        date: z.string(),
        startTime: z.string().nullable(),
        readingMin: z.int().nullable(),
        workingMin: z.int().nullable(),
        sat: z.boolean(),
        mark: mark.nullable(),
    })
    .meta({ id: 'Exam' });

const details = z.object({
    subjectId: textId,
    kind: z.enum(EXAM_KINDS).optional(),
    name: typedText('paperName'),
    date: calendarDate,
    startTime: z
        .string()
        .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Expected a time as HH:mm')
        .nullish(),
    readingMin: z.int().min(0).max(LIMITS.maxReadingMin).nullish(),
    workingMin: z.int().min(1).max(LIMITS.maxWorkingMin).nullish(),
    sat: z.boolean().optional(),
    mark: mark.nullish(),
});

const practicePaper = z
    .object({
        id: z.string(),
        sessionId: z.string().nullable(),
        subjectId: z.string(),
        name: z.string().nullable(),
        paper: z.string().nullable(),
        date: z.string(),
        startedAt: z.string().meta({ format: 'date-time' }),
        minutes: z.int().nullable(),
        mark: mark.nullable(),
    })
    .meta({ id: 'PracticePaper' });

const paperDetails = z.object({
    name: typedText('paperName').nullish(),
    paper: typedText('paperName').nullish(),
    mark: mark.nullish(),
});

const loggedDetails = paperDetails.extend({
    subjectId: textId,
    name: typedText('paperName'),
    date: calendarDate,
    minutes: z.int().min(1).max(LIMITS.maxAddedMin).nullish(),
});

export const examRoutes: Routes = async (app, { context }) => {
    app.setSerializerCompiler(serializeWithoutCodecs);

    app.get(
        '/exams',
        {
            schema: {
                operationId: 'listExams',
                response: { 200: itemsOf(exam) },
            },
        },
        ({ caller }) => exams.list(context, caller.id)
    );

    app.post(
        '/exams',
        {
            schema: {
                operationId: 'createExam',
                body: details.extend({ id: uuid }),
                response: { 200: exam },
            },
        },
        ({ caller, body }) => exams.create(context, caller.id, body)
    );

    app.patch(
        '/exams/:id',
        {
            schema: {
                operationId: 'updateExam',
                params: idParams,
                body: details.partial(),
                response: { 200: exam },
            },
        },
        ({ caller, params, body }) =>
            exams.update(context, caller.id, params.id, body)
    );

    app.delete(
        '/exams/:id',
        { schema: { operationId: 'deleteExam', params: idParams } },
        ({ caller, params }) => exams.remove(context, caller.id, params.id)
    );

    app.get(
        '/practice-papers',
        {
            schema: {
                operationId: 'listPracticePapers',
                response: { 200: itemsOf(practicePaper) },
            },
        },
        ({ caller }) => practice.list(context, caller.id)
    );

    app.post(
        '/practice-papers',
        {
            schema: {
                operationId: 'logPracticePaper',
                body: loggedDetails.extend({ id: uuid }),
                response: { 200: practicePaper },
            },
        },
        ({ caller, body }) => practice.log(context, caller.id, body)
    );

    app.patch(
        '/practice-papers/:id',
        {
            schema: {
                operationId: 'updateLoggedPaper',
                params: idParams,
                body: loggedDetails.partial(),
                response: { 200: practicePaper },
            },
        },
        ({ caller, params, body }) =>
            practice.updateLogged(context, caller.id, params.id, body)
    );

    app.delete(
        '/practice-papers/:id',
        { schema: { operationId: 'deletePracticePaper', params: idParams } },
        ({ caller, params }) => practice.remove(context, caller.id, params.id)
    );

    app.post(
        '/sessions/:id/practice-paper',
        {
            schema: {
                operationId: 'savePracticePaper',
                params: idParams,
                body: paperDetails,
            },
        },
        ({ caller, params, body }) =>
            practice.saveTimed(context, caller.id, params.id, body)
    );
};
