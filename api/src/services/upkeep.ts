import { SECOND_MS } from '@study-timer-friends/rules';

import { forgetDeletedAccounts } from '@/services/account/deletedAccounts';
import { forgetExpiredCodes } from '@/services/account/signIn';
import { forgetOrphanedTokens } from '@/services/account/tokens';

import { followModerator } from './account/moderation';
import type { ServiceContext } from './context';
import { saveLongPauses } from './timer/interimSaves';
import { forgetOldSightings } from './timer/sightings';

/** Deletes the records that are kept only for a while. */
export async function forgetExpired(context: ServiceContext) {
    await forgetExpiredCodes(context);
    await forgetOrphanedTokens(context);
    await forgetOldSightings(context);
    await forgetDeletedAccounts(context);
}

const LOOK_EVERY_MS = 2 * SECOND_MS;

/** Does the work that no request brings. Returns what stops it. */
export async function watchForDueWork(
    context: ServiceContext,
    onFailure: (error: unknown) => void
) {
    let looking: Promise<void> | null = null;
    const look = () =>
        (looking ??= followModerator(context)
            .catch(onFailure)
            .then(() => saveLongPauses(context, onFailure))
            .catch(onFailure)
            .finally(() => (looking = null)));
    await look();
    const timer = setInterval(look, LOOK_EVERY_MS).unref();
    return async () => {
        clearInterval(timer);
        await looking;
    };
}
