import { LIMITS } from '@study-timer-friends/rules';
import { z } from 'zod';

import * as exams from '@/services/exams/exams';
import { listPractice, savePractice } from '@/services/exams/practice';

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

const exam = z
    .object({
        id: z.string(),
        subjectId: z.string(),
        name: z.string(),
        date: z.string(),
        startTime: z.string().nullable(),
        readingMin: z.int().nullable(),
        workingMin: z.int().nullable(),
    })
    .meta({ id: 'Exam' });

const details = z.object({
    subjectId: textId,
    name: typedText('paperName'),
    date: calendarDate,
    startTime: z
        .string()
        .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Expected a time as HH:mm')
        .nullish(),
    readingMin: z.int().min(0).max(LIMITS.maxReadingMin).nullish(),
    workingMin: z.int().min(1).max(LIMITS.maxWorkingMin).nullish(),
});

const mark = z.object({ score: z.number(), outOf: z.int() });

const practicePaper = z
    .object({
        sessionId: z.string(),
        subjectId: z.string(),
        startedAt: z.string().meta({ format: 'date-time' }),
        mark: mark.nullable(),
    })
    .meta({ id: 'PracticePaper' });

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
        ({ caller }) => listPractice(context, caller.id)
    );

    app.post(
        '/sessions/:id/practice-paper',
        {
            schema: {
                operationId: 'savePracticePaper',
                params: idParams,
                body: z.object({ mark: mark.nullish() }),
            },
        },
        ({ caller, params, body }) =>
            savePractice(context, caller.id, params.id, body)
    );
};
