import { STATES } from '@study-timer-friends/rules';
import { z } from 'zod';

import { Refusal } from '@/errors';

import { itemsOf, textId, yearGroup } from './fields';
import type { Routes } from './routes';

const school = z
    .object({
        id: z.string(),
        name: z.string(),
        suburb: z.string(),
        state: z.enum(STATES),
    })
    .meta({ id: 'School' });

const university = z
    .object({ id: z.string(), name: z.string(), shortName: z.string() })
    .meta({ id: 'University' });

const catalogueSubject = z
    .object({
        id: z.string(),
        name: z.string(),
        curriculum: z.string(),
        learningArea: z.string(),
        aliases: z.array(z.string()),
    })
    .meta({ id: 'CatalogueSubject' });

const search = z.object({ q: z.string().max(200).default('') });

const flag = z.preprocess(
    (text) => z.stringbool().safeParse(text).data ?? text,
    z.boolean()
);

const subjectFilter = z.object({
    yearGroup: z.preprocess((text) => Number(text), yearGroup),
    ib: flag.optional(),
    senior: flag.optional(),
});

const cataloguePaper = z
    .object({ name: z.string(), readingMin: z.int(), workingMin: z.int() })
    .meta({ id: 'CataloguePaper' });

export const catalogueRoutes: Routes = async (app, { context }) => {
    const { catalogue } = context;

    app.get(
        '/schools',
        {
            schema: {
                operationId: 'searchSchools',
                querystring: search,
                response: { 200: itemsOf(school) },
            },
        },
        async ({ query }) => ({ items: await catalogue.searchSchools(query.q) })
    );

    app.get(
        '/universities',
        {
            schema: {
                operationId: 'searchUniversities',
                querystring: search,
                response: { 200: itemsOf(university) },
            },
        },
        async ({ query }) => ({
            items: await catalogue.searchUniversities(query.q),
        })
    );

    app.get(
        '/schools/:id/subjects',
        {
            schema: {
                operationId: 'listSchoolSubjects',
                params: z.object({ id: textId }),
                querystring: subjectFilter,
                response: { 200: itemsOf(catalogueSubject) },
            },
        },
        async ({ params, query }) => {
            const found = await catalogue.findSchool(params.id);
            if (!found) throw new Refusal('unknown_school');
            const { state } = found;
            return { items: await catalogue.subjectsFor({ ...query, state }) };
        }
    );

    app.get(
        '/subjects/:id/papers',
        {
            schema: {
                operationId: 'listPapers',
                params: z.object({ id: textId }),
                response: { 200: itemsOf(cataloguePaper) },
            },
        },
        async ({ params }) => ({ items: catalogue.papersOf(params.id) })
    );

    app.get(
        '/subjects',
        {
            schema: {
                operationId: 'listSubjects',
                querystring: subjectFilter.extend({ state: z.enum(STATES) }),
                response: { 200: itemsOf(catalogueSubject) },
            },
        },
        async ({ query }) => ({ items: await catalogue.subjectsFor(query) })
    );

    app.get(
        '/credits',
        {
            schema: {
                operationId: 'getCredits',
                response: {
                    200: itemsOf(
                        z.object({ title: z.string(), text: z.string() })
                    ),
                },
            },
        },
        async () => ({ items: await catalogue.credits() })
    );
};
