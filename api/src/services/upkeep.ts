import { SECOND_MS } from '@study-timer-friends/rules';

import { forgetDeletedAccounts } from '@/services/account/deletedAccounts';
import { forgetExpiredCodes } from '@/services/account/signIn';
import { forgetOrphanedTokens } from '@/services/account/tokens';
import { forgetOldAdds } from '@/services/squads/adds';
import { alertOperator } from '@/services/squads/reports';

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
    await forgetOldAdds(context);
}

const LOOK_EVERY_MS = 2 * SECOND_MS;

/** Runs `work` every so often, one run at a time. */
function repeat(work: () => Promise<unknown>) {
    let running: Promise<unknown> | null = null;
    const run = () => (running ??= work().finally(() => (running = null)));
    const timer = setInterval(run, LOOK_EVERY_MS).unref();
    return {
        run,
        async stop() {
            clearInterval(timer);
            await running;
        },
    };
}

/** Does the work that no request brings. Returns what stops it. */
export async function watchForDueWork(
    context: ServiceContext,
    onFailure: (error: unknown) => void
) {
    const due = repeat(() =>
        followModerator(context)
            .catch(onFailure)
            .then(() => saveLongPauses(context, onFailure))
            .catch(onFailure)
    );
    await due.run();
    return due.stop;
}

/** Apart, since a slow relay must hold up no timer. Returns what stops it. */
export const watchForReports = (
    context: ServiceContext,
    onFailure: (error: unknown) => void
) => repeat(() => alertOperator(context).catch(onFailure)).stop;
