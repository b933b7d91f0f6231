import {
    type SittingPart,
    standingsInSitting,
} from '@study-timer-friends/rules';

import type { Account } from '@/repositories/account/users';
import * as sessionRows from '@/repositories/sessions/sessions';
import type { ServiceContext } from '@/services/context';
import { recountAround } from '@/services/league/scores';

/** The sessions of a sitting whose stored standing the others have changed. */
export function restatedParts<Part extends SittingPart>(parts: Part[]) {
    const standings = standingsInSitting(parts);
    return parts.flatMap((part) => {
        const standing = standings.get(part.id);
        const isSame =
            !standing ||
            (standing.durationMin === part.durationMin &&
                standing.uncountedReason === part.uncountedReason &&
                standing.countableMin === part.countableMin);
        return isSame ? [] : [{ part, standing }];
    });
}

/**
 * Call it, under the user's lock, once a session has been saved, changed or
 * deleted. `versions` are what it was and what it is. Its sitting follows, and
 * each week in which any of that counts, or counted, is recounted.
 */
export async function settleSitting(
    context: ServiceContext,
    account: Account,
    sittingId: string,
    versions: SittingPart[]
) {
    const { database } = context;
    const parts = await sessionRows.listInSitting(
        database,
        account.id,
        sittingId
    );
    const touched = [...versions];
    for (const { part, standing } of restatedParts(parts)) {
        await sessionRows.update(database, part, standing);
        touched.push(part, { ...part, ...standing });
    }
    await recountAround(
        context,
        account,
        touched.filter(({ uncountedReason }) => !uncountedReason)
    );
}
