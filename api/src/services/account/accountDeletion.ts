import * as userRows from '@/repositories/account/users';
import { keepNamesHidden } from '@/repositories/squads/squads';
import type { ServiceContext } from '@/services/context';
import { leaveLeague } from '@/services/league/results';
import { vacateAllSquads } from '@/services/squads/memberships';
import { listMateIds } from '@/services/squads/presence';

import { withAccount } from './accounts';
import { holdRecord } from './deletedAccounts';
import { forgetEmail } from './signIn';
import { orphanTokens } from './tokens';

export async function deleteAccount(context: ServiceContext, userId: string) {
    const { database, publisher } = context;
    const mateIds = await withAccount(context, userId, async (account) => {
        await leaveLeague(context, account);
        const user = (await userRows.find(database, userId))!;
        const mateIds = await listMateIds(context, userId);
        await vacateAllSquads(context, userId);
        await keepNamesHidden(database, userId);
        await forgetEmail(context, user.email);
        await holdRecord(context, user);
        await orphanTokens(context, userId);
        await userRows.remove(database, userId);
        return mateIds.filter((id) => id !== userId);
    });
    publisher.disconnectUser(userId);
    publisher.publish(mateIds, 'squads:changed', {});
}
