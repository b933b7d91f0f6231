import { LIMITS, SEGMENTS, STATES, THEMES } from '@study-timer-friends/rules';
import { z } from 'zod';

import {
    instant,
    textId,
    timezone,
    typedText,
    yearGroup,
} from '@/controllers/fields';
import type { Routes } from '@/controllers/routes';
import { Refusal } from '@/errors';
import { deleteAccount } from '@/services/account/accountDeletion';
import * as profiles from '@/services/account/profiles';
import { signOut, signOutOthers } from '@/services/account/tokens';

const userSubject = z
    .object({
        id: z.string(),
        name: z.string(),
        own: z.boolean(),
        curriculum: z.string().nullable(),
        colour: z.int(),
    })
    .meta({ id: 'UserSubject' });

const minutesUpTo = (most: number) => z.int().min(1).max(most).nullable();

const preferences = z.object({
    sharePresence: z.boolean(),
    shareTotals: z.boolean(),
    shareLeaderboards: z.boolean(),
    appBlockingOn: z.boolean(),
    theme: z.enum(THEMES),
    dailyGoalMin: minutesUpTo(LIMITS.maxGoalMin),
    lengthMin: minutesUpTo(LIMITS.maxLengthMin),
    breakMin: minutesUpTo(LIMITS.maxBreakMin),
});

export const me = z
    .object({
        id: z.string(),
        email: z.string(),
        nickname: z.string().nullable(),
        segment: z.enum(SEGMENTS).nullable(),
        schoolId: z.string().nullable(),
        schoolName: z.string().nullable(),
        schoolState: z.enum(STATES).nullable(),
        yearGroup: z.int().nullable(),
        universityId: z.string().nullable(),
        universityName: z.string().nullable(),
        timezone: z.string(),
        ...preferences.shape,
        suspended: z.boolean(),
        createdAt: instant,
        subjects: z.array(userSubject),
        droppedSubjects: z.array(userSubject),
    })
    .meta({ id: 'Me' });

const answers = z.object({
    segment: z.enum(SEGMENTS),
    nickname: typedText('nickname'),
    timezone,
    schoolId: textId.nullish(),
    schoolName: typedText('schoolName').nullish(),
    schoolState: z.enum(STATES).nullish(),
    yearGroup: yearGroup.nullish(),
    universityId: textId.nullish(),
    universityName: typedText('institutionName').nullish(),
    subjectIds: z.array(textId).optional(),
    units: z.array(typedText('subjectName')).optional(),
});

const subjectChanges = z
    .object({
        addIds: z.array(textId),
        addNames: z.array(typedText('subjectName')),
        removeIds: z.array(textId),
        renames: z
            .array(z.object({ id: textId, name: typedText('subjectName') }))
            .max(LIMITS.subjectsPerUser),
        moves: z
            .array(z.object({ fromId: textId, toId: textId }))
            .max(LIMITS.subjectsPerUser),
    })
    .partial();

const changes = answers
    .extend(preferences.shape)
    .extend({
        subjectChanges,
    })
    .partial();

/** What an account may do before it has a profile. */
export const accountRoutes: Routes = async (app, { context }) => {
    const config = { allowSuspended: true, allowShutOut: true };

    app.post(
        '/auth/sign-out',
        { config, schema: { operationId: 'signOut' } },
        ({ caller }) => signOut(context, caller)
    );

    app.post(
        '/auth/sign-out-others',
        { schema: { operationId: 'signOutOthers' } },
        ({ caller }) => signOutOthers(context, caller)
    );

    app.get(
        '/me',
        {
            config: { allowSuspended: true },
            schema: { operationId: 'getMe', response: { 200: me } },
        },
        ({ caller }) => profiles.read(context, caller.id)
    );

    app.post(
        '/me/onboarding',
        {
            schema: {
                operationId: 'completeOnboarding',
                body: answers,
                response: { 200: me },
            },
        },
        ({ caller, body }) => profiles.onboard(context, caller.id, body)
    );

    app.delete(
        '/me',
        { config, schema: { operationId: 'deleteMe' } },
        ({ caller }) => deleteAccount(context, caller.id)
    );

    app.get(
        '/nicknames/check',
        {
            schema: {
                operationId: 'checkNickname',
                querystring: answers.pick({ nickname: true }),
                response: { 200: z.object({ available: z.boolean() }) },
            },
        },
        ({ caller, query }) =>
            profiles.checkNickname(context, caller.id, query.nickname)
    );
};

export const settingsRoutes: Routes = async (app, { context }) => {
    app.patch(
        '/me',
        {
            // Unknown fields are ignored, which would lose these without a word.
            async preValidation({ body }) {
                if (Object.hasOwn(Object(body), 'examDates')) {
                    throw new Refusal(
                        'invalid_input',
                        'Exam dates are now papers, at /exams. Update the app to save this one.'
                    );
                }
            },
            schema: {
                operationId: 'updateMe',
                body: changes,
                response: { 200: me },
            },
        },
        ({ caller, body }) => profiles.update(context, caller.id, body)
    );
};
