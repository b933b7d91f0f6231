import { DAY_MS, weekKeyAt } from '@study-timer-friends/rules';

import { Refusal } from '@/errors';
import * as userRows from '@/repositories/account/users';
import * as mateRows from '@/repositories/squads/squadMates';
import * as squadRows from '@/repositories/squads/squads';
import type { ServiceContext } from '@/services/context';

import { runningSince } from './presence';

/** The viewer's own row is always whole. Others need Stay, no block, and the toggle. */
function maySee(viewerId: string, mate: mateRows.Mate, toggle: boolean) {
    if (mate.userId === viewerId) return true;
    return toggle && !mate.pending && !mate.blocksViewer;
}

export function visibleRunningSince(
    viewerId: string,
    mate: mateRows.Mate,
    now: number
) {
    const visible = maySee(viewerId, mate, mate.sharePresence);
    return visible ? runningSince(mate.timer, now) : null;
}

/** Everyone in a squad, for one of its members. Not yet fit to send. */
export async function readMates(
    { database, clock }: ServiceContext,
    viewerId: string,
    squadId: string
) {
    // A day back is early enough for a mate in any zone.
    const sinceWeek = weekKeyAt(clock() - DAY_MS, 'UTC');
    const mates = await mateRows.listInSquad(database, {
        viewerId,
        squadId,
        sinceWeek,
    });
    const own = mates.find(({ userId }) => userId === viewerId);
    if (!own) throw new Refusal('not_a_member');
    return { mates, own };
}

function memberAsSeenBy(
    viewerId: string,
    mate: mateRows.DetailedMate,
    weekKey: string,
    now: number
) {
    const { userId, nickname, role, pending, minutesByWeek } = mate;
    const since = visibleRunningSince(viewerId, mate, now);
    const minutes = minutesByWeek?.[weekKey] ?? 0;
    return {
        userId,
        nickname,
        role,
        pending,
        studying: since !== null,
        runningSince: since,
        weekMinutes: maySee(viewerId, mate, mate.shareTotals) ? minutes : null,
        cheered: since !== null && mate.cheered,
    };
}

/** The admin may have left the squad since. */
async function findAdder(
    { database }: ServiceContext,
    { addedBy }: mateRows.Mate
) {
    const adder = addedBy && (await userRows.find(database, addedBy));
    return adder ? { userId: adder.id, nickname: adder.nickname! } : null;
}

export async function readSquad(
    context: ServiceContext,
    viewerId: string,
    squadId: string
) {
    // Read before the members, or one just removed could get the new code.
    const squad = await squadRows.find(context.database, squadId);
    if (!squad) throw new Refusal('not_a_member');
    const { mates, own } = await readMates(context, viewerId, squadId);
    const now = context.clock();
    // The viewer's, for mates in every zone, so that ranks compare one week.
    const weekKey = weekKeyAt(now, own.timezone);
    return {
        ...squad,
        role: own.role,
        pending: own.pending,
        addedBy: await findAdder(context, own),
        weekKey,
        blockedCount: mates.filter((mate) => mate.blockedByViewer).length,
        lastMember: mates.every((mate) => mate === own || mate.pending),
        members: mates
            .filter(({ blockedByViewer }) => !blockedByViewer)
            .map((mate) => memberAsSeenBy(viewerId, mate, weekKey, now)),
    };
}

export async function listSquads(
    { database, clock }: ServiceContext,
    viewerId: string
) {
    const now = clock();
    const mates = await mateRows.listInAllSquads(database, { viewerId });
    const shown = mates.filter(({ blockedByViewer }) => !blockedByViewer);
    const items = shown
        .filter(({ userId }) => userId === viewerId)
        .map(({ squadId, squadName, pending }) => {
            const members = shown.filter((mate) => mate.squadId === squadId);
            const studying = members.filter(
                (mate) => visibleRunningSince(viewerId, mate, now) !== null
            );
            return {
                id: squadId,
                name: squadName,
                memberCount: members.length,
                studyingCount: studying.length,
                studying: studying.map(({ userId, nickname }) => ({
                    userId,
                    nickname,
                })),
                pending,
            };
        });
    return { items };
}
