import {
    DAY_MS,
    NEUTRAL_SQUAD_NAME,
    weekKeyAt,
} from '@study-timer-friends/rules';

import { Refusal } from '@/errors';
import * as userRows from '@/repositories/account/users';
import * as mateRows from '@/repositories/squads/squadMates';
import * as squadRows from '@/repositories/squads/squads';
import type { ServiceContext } from '@/services/context';

import { canRun, mustNameAdmin, outranks } from './admins';
import { runningSince } from './presence';

/** The viewer's own row is always whole. Others need Stay on both sides, no block, and the toggle. */
function maySee(own: mateRows.Mate, mate: mateRows.Mate, toggle: boolean) {
    if (mate === own) return true;
    return toggle && !own.pending && !mate.pending && !mate.blocksViewer;
}

export function visibleRunningSince(
    own: mateRows.Mate,
    mate: mateRows.Mate,
    now: number
) {
    return maySee(own, mate, mate.sharePresence)
        ? runningSince(mate.timer, now)
        : null;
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
    own: mateRows.Mate,
    mate: mateRows.DetailedMate,
    weekKey: string,
    now: number
) {
    const { userId, nickname, role, pending, minutesByWeek } = mate;
    const since = visibleRunningSince(own, mate, now);
    const minutes = minutesByWeek?.[weekKey] ?? 0;
    return {
        userId,
        nickname,
        role,
        pending,
        removable: outranks(own, mate),
        studying: since !== null,
        runningSince: since,
        weekMinutes: maySee(own, mate, mate.shareTotals) ? minutes : null,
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
    const blocked = mates.filter((mate) => mate.blockedByViewer);
    return {
        id: squad.id,
        name: own.squadName,
        inviteCode: own.pending ? '' : squad.inviteCode,
        role: own.role,
        pending: own.pending,
        addedBy: await findAdder(context, own),
        weekKey,
        blockedCount: blocked.length,
        runByBlocked: blocked.some(canRun),
        blockedRemovable: blocked.some((mate) => outranks(own, mate)),
        mustNameAdmin: mustNameAdmin(
            mates,
            own,
            (mate) => mate.blockedByViewer
        ),
        lastMember: mates.every((mate) => mate === own || mate.pending),
        members: mates
            .filter(({ blockedByViewer }) => !blockedByViewer)
            .map((mate) => memberAsSeenBy(own, mate, weekKey, now)),
    };
}

export async function listSquads(context: ServiceContext, viewerId: string) {
    const now = context.clock();
    const mates = await mateRows.listInAllSquads(context.database, {
        viewerId,
    });
    const shown = mates.filter(({ blockedByViewer }) => !blockedByViewer);
    const items = [];
    for (const own of shown.filter(({ userId }) => userId === viewerId)) {
        const members = shown.filter((mate) => mate.squadId === own.squadId);
        const studying = members.filter(
            (mate) => visibleRunningSince(own, mate, now) !== null
        );
        items.push({
            id: own.squadId,
            // A stranger's words wait until the user asks to see them.
            name: own.pending ? NEUTRAL_SQUAD_NAME : own.squadName,
            memberCount: members.length,
            studyingCount: studying.length,
            studying: studying.map(({ userId, nickname, cheered }) => ({
                userId,
                nickname,
                cheered,
            })),
            pending: own.pending,
            addedBy: await findAdder(context, own),
        });
    }
    return { items };
}

/** The user's squads of which that person is an admin, for whoever is about to block them. */
export async function listRunBy(
    { database }: ServiceContext,
    viewerId: string,
    adminId: string
) {
    const mates = await mateRows.listInAllSquads(database, { viewerId });
    const items = mates
        .filter((mate) => mate.userId === adminId && canRun(mate))
        .flatMap((admin) => {
            const own = mates.find(
                ({ userId, squadId }) =>
                    userId === viewerId && squadId === admin.squadId
            )!;
            return own.pending
                ? []
                : {
                      id: own.squadId,
                      name: own.squadName,
                      removable: outranks(own, admin),
                  };
        });
    return { items };
}
