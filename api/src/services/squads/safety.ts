import { Refusal } from '@/errors';
import * as safetyRows from '@/repositories/safety';
import * as userRows from '@/repositories/users';
import type { ServiceContext } from '@/services/context';

import { announcePresence, listMateIds, publishPresence } from './presence';

async function requireOther(
    { database }: ServiceContext,
    userId: string,
    otherId: string
) {
    if (otherId === userId) {
        throw new Refusal(
            'invalid_input',
            'Choose someone other than yourself.'
        );
    }
    const other = await userRows.find(database, otherId);
    if (!other?.nickname) throw new Refusal('user_not_found');
}

/** Only a squad mate has a screen to update, so a stranger hears nothing. */
async function tellPair(
    context: ServiceContext,
    userId: string,
    otherId: string
): Promise<boolean> {
    const areMates = (await listMateIds(context, userId)).includes(otherId);
    const audience = areMates ? [userId, otherId] : [userId];
    context.publisher.publish(audience, 'squads:changed', {});
    return areMates;
}

export async function listBlocks({ database }: ServiceContext, userId: string) {
    return { items: await safetyRows.listBlocked(database, userId) };
}

export async function block(
    context: ServiceContext,
    blockerId: string,
    blockedId: string
) {
    await requireOther(context, blockerId, blockedId);
    const at = context.clock();
    await safetyRows.insertBlock(context.database, {
        blockerId,
        blockedId,
        at,
    });
    if (await tellPair(context, blockerId, blockedId)) {
        publishPresence(context, [blockerId], blockedId, null);
        publishPresence(context, [blockedId], blockerId, null);
    }
}

export async function unblock(
    context: ServiceContext,
    blockerId: string,
    blockedId: string
) {
    await safetyRows.removeBlock(context.database, blockerId, blockedId);
    if (await tellPair(context, blockerId, blockedId)) {
        await announcePresence(context, blockerId);
        await announcePresence(context, blockedId);
    }
}

export async function report(
    context: ServiceContext,
    reporterId: string,
    details: { userId: string } & Pick<safetyRows.NewReport, 'reason' | 'text'>
) {
    await requireOther(context, reporterId, details.userId);
    await safetyRows.insertReport(context.database, {
        reporterId,
        reportedId: details.userId,
        reason: details.reason,
        text: details.text || null,
        at: context.clock(),
    });
}
