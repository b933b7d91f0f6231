import { INVITE_CODE_LENGTH, tidyInviteCode } from '@study-timer-friends/rules';
import { z } from 'zod';

import {
    idParams,
    instant,
    itemsOf,
    person,
    typedText,
    uuid,
} from '@/controllers/fields';
import type { Routes } from '@/controllers/routes';
import { sendCheer } from '@/services/squads/cheers';
import * as squads from '@/services/squads/squads';
import { listSquads, readSquad } from '@/services/squads/squadViews';

const standing = { role: z.enum(['admin', 'member']), pending: z.boolean() };

const squadMember = person
    .extend({
        ...standing,
        removable: z.boolean(),
        studying: z.boolean(),
        runningSince: instant.nullable(),
        weekMinutes: z.int().nullable(),
        cheered: z.boolean(),
    })
    .meta({ id: 'SquadMember' });

const squad = z
    .object({
        id: z.string(),
        name: z.string(),
        inviteCode: z.string(),
        ...standing,
        addedBy: person.nullable(),
        weekKey: z.string(),
        blockedCount: z.int(),
        runByBlocked: z.boolean(),
        blockedRemovable: z.boolean(),
        mustNameAdmin: z.boolean(),
        lastMember: z.boolean(),
        members: z.array(squadMember),
    })
    .meta({ id: 'Squad' });

const squadSummary = z
    .object({
        id: z.string(),
        name: z.string(),
        memberCount: z.int(),
        studyingCount: z.int(),
        studying: z.array(person.extend({ cheered: z.boolean() })),
        pending: z.boolean(),
        addedBy: person.nullable(),
    })
    .meta({ id: 'SquadSummary' });

const invitePreview = z.object({
    name: z.string(),
    joinedId: z.string().nullable(),
    runByBlocked: z.boolean(),
});

const named = z.object({ name: typedText('squadName') });

const inviteCode = z
    .string()
    .overwrite(tidyInviteCode)
    .refine(
        (code) => code.length === INVITE_CODE_LENGTH && /^[A-Z\d]+$/.test(code),
        `An invite code has ${INVITE_CODE_LENGTH} letters and digits.`
    );

export const squadRoutes: Routes = async (app, { context }) => {
    const response = { 200: squad };
    const params = idParams;

    app.get(
        '/squads',
        {
            schema: {
                operationId: 'listSquads',
                response: { 200: itemsOf(squadSummary) },
            },
        },
        ({ caller }) => listSquads(context, caller.id)
    );

    app.post(
        '/squads',
        {
            schema: {
                operationId: 'createSquad',
                body: named.extend({ id: uuid.optional() }),
                response,
            },
        },
        ({ caller, body }) => squads.create(context, caller.id, body)
    );

    app.post(
        '/squads/join',
        {
            schema: {
                operationId: 'joinSquad',
                body: z.object({ inviteCode }),
                response,
            },
        },
        ({ caller, body }) => squads.join(context, caller.id, body.inviteCode)
    );

    // A POST, which keeps the code out of a proxy's log.
    app.post(
        '/squads/preview',
        {
            schema: {
                operationId: 'previewInvite',
                body: z.object({ inviteCode }),
                response: { 200: invitePreview },
            },
        },
        ({ caller, body }) =>
            squads.previewInvite(context, caller.id, body.inviteCode)
    );

    app.get(
        '/squads/:id',
        { schema: { operationId: 'getSquad', params, response } },
        ({ caller, params }) => readSquad(context, caller.id, params.id)
    );

    app.patch(
        '/squads/:id',
        {
            schema: {
                operationId: 'renameSquad',
                params,
                body: named,
                response,
            },
        },
        ({ caller, params, body }) =>
            squads.rename(context, caller.id, params.id, body.name)
    );

    app.post(
        '/squads/:id/members',
        {
            schema: {
                operationId: 'addSquadMember',
                params,
                body: z.object({ nickname: typedText('nickname') }),
                response,
            },
        },
        ({ caller, params, body }) =>
            squads.addMember(context, caller.id, params.id, body.nickname)
    );

    app.delete(
        '/squads/:id/members/:userId',
        {
            schema: {
                operationId: 'removeSquadMember',
                params: params.extend({ userId: uuid }),
            },
        },
        ({ caller, params }) =>
            params.userId === caller.id
                ? squads.leave(context, caller.id, params.id)
                : squads.expel(context, caller.id, params.id, params.userId)
    );

    app.delete(
        '/squads/:id/blocked-members',
        { schema: { operationId: 'removeBlockedMembers', params } },
        ({ caller, params }) =>
            squads.expelBlocked(context, caller.id, params.id)
    );

    app.post(
        '/squads/:id/admins',
        {
            schema: {
                operationId: 'makeSquadAdmin',
                params,
                body: z.object({ userId: uuid }),
                response,
            },
        },
        ({ caller, params, body }) =>
            squads.makeAdmin(context, caller.id, params.id, body.userId)
    );

    app.delete(
        '/squads/:id/admins/:userId',
        {
            schema: {
                operationId: 'demoteSquadAdmin',
                params: params.extend({ userId: uuid }),
                response,
            },
        },
        ({ caller, params }) =>
            squads.demoteAdmin(context, caller.id, params.id, params.userId)
    );

    app.post(
        '/squads/:id/stay',
        { schema: { operationId: 'stayInSquad', params, response } },
        ({ caller, params }) => squads.stay(context, caller.id, params.id)
    );

    app.post(
        '/cheers',
        {
            schema: {
                operationId: 'sendCheer',
                body: z.object({ squadId: uuid, toUserId: uuid }),
            },
        },
        ({ caller, body }) => sendCheer(context, caller.id, body)
    );
};
