import { forgetDeletedAccounts } from '@/services/account/deletedAccounts';
import { forgetExpiredCodes } from '@/services/account/signIn';
import { forgetOrphanedTokens } from '@/services/account/tokens';
import { forgetOldSightings } from '@/services/sessions/grace';

import type { ServiceContext } from './context';

/** Deletes the records that are kept only for a while. */
export async function forgetExpired(context: ServiceContext) {
    await forgetExpiredCodes(context);
    await forgetOrphanedTokens(context);
    await forgetOldSightings(context);
    await forgetDeletedAccounts(context);
}
