import { z } from 'zod';

import { readYear } from '@/services/progress/studyYear';

import { serializeWithoutCodecs } from './replies';
import type { Routes } from './routes';

const studyYear = z
    .object({
        minutes: z.record(z.string(), z.record(z.string(), z.int())),
        firstDate: z.string().nullable(),
        lastDates: z.record(z.string(), z.string()),
    })
    .meta({ id: 'StudyYear' });

const year = z.preprocess((text) => Number(text), z.int().min(1970).max(2999));

export const progressRoutes: Routes = async (app, { context }) => {
    app.setSerializerCompiler(serializeWithoutCodecs);

    app.get(
        '/years/:year',
        {
            schema: {
                operationId: 'getStudyYear',
                params: z.object({ year }),
                response: { 200: studyYear },
            },
        },
        ({ caller, params }) => readYear(context, caller.id, params.year)
    );
};
