import * as changeRows from '@/repositories/account/moderatorChanges';
import * as userRows from '@/repositories/account/users';
import * as squadRows from '@/repositories/squads/squads';
import type { ServiceContext } from '@/services/context';
import { reshareCurrentWeeks } from '@/services/league/scores';
import {
    keepSquadsRun,
    tellMembers,
    withdrawAdds,
} from '@/services/squads/memberships';
import { listMateIds } from '@/services/squads/presence';

import { fillMissingLooks } from './names/names';

async function followAccount(context: ServiceContext, userId: string) {
    const { database, publisher } = context;
    const account = await database.transaction(async () => {
        const [account] = await userRows.lock(database, { userId });
        if (!account) return null;
        await reshareCurrentWeeks(context, account);
        // First, since it takes all of the user's squads in their lock order.
        await keepSquadsRun(context, userId);
        if (account.suspended) {
            await withdrawAdds(
                context,
                await squadRows.listAddsFrom(database, userId)
            );
        }

        return account;
    });
    await fillMissingLooks(context);
    publisher.publish([userId], 'profile:changed', {});
    publisher.publish(await listMateIds(context, userId), 'squads:changed', {});
    if (account?.suspended) publisher.disconnectUser(userId);
}

/**
 * The console cannot call the API, so the API looks. A change is forgotten last,
 * so a failure repeats it, which is harmless.
 */
export async function followModerator(context: ServiceContext) {
    const { database } = context;
    for (const { id, userId, squadId } of await changeRows.list(database)) {
        if (userId) await followAccount(context, userId);
        if (squadId)
            tellMembers(
                context,
                await squadRows.listMemberships(database, squadId)
            );
        await changeRows.remove(database, id);
    }
}
