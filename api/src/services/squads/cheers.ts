import { Refusal } from '@/errors';
import * as sessionRows from '@/repositories/sessions/sessions';
import * as cheerRows from '@/repositories/squads/cheers';
import type { ServiceContext } from '@/services/context';

import { readMates, visibleRunningSince } from './squadViews';

/** A repeat succeeds, and is neither stored nor announced. */
export async function sendCheer(
    context: ServiceContext,
    fromUserId: string,
    { squadId, toUserId }: { squadId: string; toUserId: string }
) {
    const { mates, own } = await readMates(context, fromUserId, squadId);
    const mate = mates.find(({ userId }) => userId === toUserId);
    if (!mate) throw new Refusal('member_not_found');
    if (mate === own) {
        throw new Refusal('invalid_input', 'You cannot cheer yourself.');
    }
    if (own.pending)
        throw new Refusal('not_stayed', 'Stay in this squad first.');
    if (mate.blockedByViewer || mate.blocksViewer) throw new Refusal('blocked');

    const at = context.clock();
    if (!mate.timer || visibleRunningSince(own, mate, at) === null) {
        throw new Refusal('not_studying');
    }
    const cheer = { toUserId, timerId: mate.timer.sittingId, fromUserId, at };
    if (!(await cheerRows.insertIfNew(context.database, cheer))) return;
    context.publisher.publish([toUserId], 'cheer:received', {
        fromUserId,
        nickname: own.nickname,
        squadId,
    });
}

/** A sitting's cheers, by its own id or that of any of its sessions. */
export async function listCheers(
    { database }: ServiceContext,
    userId: string,
    id: string
) {
    const session = await sessionRows.find(database, { userId, id });
    const sittingId = session?.sitting.id ?? id;
    return { items: await cheerRows.listSenders(database, userId, sittingId) };
}
