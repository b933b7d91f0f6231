// An add is remembered for a week, so that removing it again hides nobody.
import { DAY_MS, LIMITS } from '@study-timer-friends/rules';

import { Refusal } from '@/errors';
import * as userRows from '@/repositories/account/users';
import * as addRows from '@/repositories/squads/adds';
import * as safetyRows from '@/repositories/squads/safety';
import type { ServiceContext } from '@/services/context';

import { listMateIds } from './presence';

const REMEMBERED_MS = 7 * DAY_MS;

/** Refuses one too many. The caller holds the added student's row. */
export async function recordAdd(
    { database, clock }: ServiceContext,
    add: { userId: string; adderId: string; squadName: string }
) {
    const adder = (await userRows.find(database, add.adderId))!;
    const forms = await userRows.listAtMailbox(database, adder.email);
    const recent = await addRows.listSince(
        database,
        add.userId,
        clock() - REMEMBERED_MS
    );
    const made = recent.filter(({ adderId }) =>
        forms.some(({ id }) => id === adderId)
    );
    if (made.length >= LIMITS.addsPerPairWeek) {
        throw new Refusal(
            'too_many_adds',
            `You have added them ${LIMITS.addsPerPairWeek} times this week. Send them the invite link.`
        );
    }
    await addRows.insert(database, {
        ...add,
        nickname: adder.nickname!,
        at: clock(),
    });
}

/** Those whom the user could block or report from nowhere else. */
export async function listAdders(context: ServiceContext, userId: string) {
    const { database, clock } = context;
    const adds = await addRows.listSince(
        database,
        userId,
        clock() - REMEMBERED_MS
    );
    if (adds.length === 0) return { items: [] };
    const blocked = await safetyRows.listBlocked(database, userId);
    const known = new Set([
        ...(await listMateIds(context, userId)),
        ...blocked.map((one) => one.userId),
    ]);
    const items = adds
        .filter(({ adderId }) => !known.has(adderId) && known.add(adderId))
        .map(({ adderId, nickname }) => ({ userId: adderId, nickname }));
    return { items };
}

export const forgetOldAdds = ({ database, clock }: ServiceContext) =>
    addRows.removeUpTo(database, clock() - REMEMBERED_MS);
