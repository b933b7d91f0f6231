import { REPORT_REASONS } from '@study-timer-friends/rules';
import { z } from 'zod';

import { itemsOf, person, typedText, uuid } from '@/controllers/fields';
import type { Routes } from '@/controllers/routes';
import { listAdders } from '@/services/squads/adds';
import { report } from '@/services/squads/reports';
import * as safety from '@/services/squads/safety';
import { listRunBy } from '@/services/squads/squadViews';

const other = z.object({ userId: uuid });

const squadRunBy = z.object({
    id: z.string(),
    name: z.string(),
    removable: z.boolean(),
});

export const safetyRoutes: Routes = async (app, { context }) => {
    app.get(
        '/blocks',
        {
            schema: {
                operationId: 'listBlocks',
                response: { 200: itemsOf(person) },
            },
        },
        ({ caller }) => safety.listBlocks(context, caller.id)
    );

    app.post(
        '/blocks',
        { schema: { operationId: 'blockUser', body: other } },
        ({ caller, body }) => safety.block(context, caller.id, body.userId)
    );

    app.delete(
        '/blocks/:userId',
        { schema: { operationId: 'unblockUser', params: other } },
        ({ caller, params }) =>
            safety.unblock(context, caller.id, params.userId)
    );

    app.get(
        '/people/:userId/squads',
        {
            schema: {
                operationId: 'listSquadsRunBy',
                params: other,
                response: { 200: itemsOf(squadRunBy) },
            },
        },
        ({ caller, params }) => listRunBy(context, caller.id, params.userId)
    );

    app.get(
        '/adders',
        {
            schema: {
                operationId: 'listAdders',
                response: { 200: itemsOf(person) },
            },
        },
        ({ caller }) => listAdders(context, caller.id)
    );

    app.post(
        '/reports',
        {
            schema: {
                operationId: 'reportUser',
                body: other.extend({
                    reason: z.enum(REPORT_REASONS),
                    text: typedText('reportText').nullish(),
                }),
            },
        },
        ({ caller, body }) => report(context, caller.id, body)
    );
};
