import { Refusal } from '@/errors';
import * as userRows from '@/repositories/account/users';
import * as safetyRows from '@/repositories/squads/safety';
import * as squadRows from '@/repositories/squads/squads';
import { DELETED_ACCOUNT } from '@/services/account/names/labels';
import type { ServiceContext } from '@/services/context';
import { keepResultsBetween } from '@/services/league/results';

import { withdrawAdds } from './memberships';
import { announcePresence, listMateIds, publishPresence } from './presence';

/** Room for several reports' worth of text. */
const LONGEST_REPORT = 4000;

/** Holds both people's rows, so that no add, join or deletion slips between. */
async function withPair(
    context: ServiceContext,
    userId: string,
    otherId: string,
    work: () => Promise<void>
) {
    if (otherId === userId) {
        throw new Refusal(
            'invalid_input',
            'Choose someone other than yourself.'
        );
    }
    const { database } = context;
    await database.transaction(async () => {
        for (const id of [userId, otherId].sort()) {
            const [account] = await userRows.lock(database, { userId: id });
            if (!account?.segment) throw new Refusal('user_not_found');
        }
        await work();
    });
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
    const blocked = await safetyRows.listBlocked(database, userId);
    // Or blocking someone would be a way to follow them to a new account.
    const items = blocked.map(({ userId, nickname, carriedOver }) => ({
        userId,
        nickname: carriedOver ? DELETED_ACCOUNT : nickname,
    }));
    return { items };
}

export async function block(
    context: ServiceContext,
    blockerId: string,
    blockedId: string
) {
    const { database, clock } = context;
    await withPair(context, blockerId, blockedId, async () => {
        await keepResultsBetween(context, blockerId, blockedId);
        await safetyRows.insertBlock(database, {
            blockerId,
            blockedId,
            at: clock(),
        });
        await withdrawAdds(context, [
            ...(await squadRows.listAddsFrom(database, blockedId, blockerId)),
            ...(await squadRows.listAddsFrom(database, blockerId, blockedId)),
        ]);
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
    await keepResultsBetween(context, blockerId, blockedId);
    await safetyRows.removeBlock(context.database, blockerId, blockedId);
    if (await tellPair(context, blockerId, blockedId)) {
        await announcePresence(context, blockerId);
        await announcePresence(context, blockedId);
    }
}

/** A pair has one open report. A further one adds its words to that. */
export function report(
    context: ServiceContext,
    reporterId: string,
    {
        userId: reportedId,
        reason,
        text,
    }: { userId: string } & Pick<safetyRows.NewReport, 'reason' | 'text'>
) {
    const { database, clock } = context;
    return withPair(context, reporterId, reportedId, async () => {
        const open = await safetyRows.findOpenReport(
            database,
            reporterId,
            reportedId
        );
        if (!open) {
            return safetyRows.insertReport(database, {
                reporterId,
                reportedId,
                reason,
                text: text || null,
                at: clock(),
            });
        }
        const entry = `[${reason}] ${text ?? ''}`.trim();
        const isRepeat = `[${open.reason}] ${open.text ?? ''}`.includes(entry);
        if (isRepeat) return;
        const whole = open.text ? `${open.text}\n${entry}` : entry;
        if (whole.length > LONGEST_REPORT)
            throw new Refusal('already_reported');
        await safetyRows.setReportText(database, open.id, whole);
    });
}
