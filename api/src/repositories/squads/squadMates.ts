import { NEUTRAL_SQUAD_NAME, type Stopwatch } from '@study-timer-friends/rules';
import { sql, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import {
    activeTimers,
    blocks,
    cheers,
    memberships,
    squads,
    users,
    weeklyScores,
} from '@/db/schema';
import { prepared } from '@/repositories/prepared';
import { sittingIdOf } from '@/repositories/sessions/sittings';
import { epochMs, jsonObject, named } from '@/repositories/sqlParts';

import type { Membership } from './squads';

export type MateTimer = Stopwatch & { sittingId: string; carriedMs: number };

const timerJson = sql`(
    select ${jsonObject({
        sittingId: sittingIdOf(activeTimers),
        carriedMs: sql`coalesce(${activeTimers.progress} -> 'carriedMs', '0')`,
        pauses: activeTimers.pauses,
        startedAt: epochMs(activeTimers.startedAt),
        pausedAt: epochMs(activeTimers.pausedAt),
    })}
    from ${activeTimers} where ${activeTimers.userId} = ${users.id})`;

/** A member of one of the viewer's squads, before any privacy is applied. */
export interface Mate extends Pick<
    Membership,
    'squadId' | 'userId' | 'role' | 'adminOrder' | 'pending' | 'addedBy'
> {
    squadName: string;
    nickname: string;
    sharePresence: boolean;
    timer: MateTimer | null;
    blockedByViewer: boolean;
    blocksViewer: boolean;
    suspended: boolean;
    cheered: boolean;
}

export interface DetailedMate extends Mate {
    timezone: string;
    shareTotals: boolean;
    minutesByWeek: Record<string, number> | null;
}

// The viewer's membership of a squad, and each membership of that squad.
const own = alias(memberships, 'own');
const mate = alias(memberships, 'mate');
const PAIRS = sql`${memberships} ${own}
    join ${memberships} ${mate} on ${mate.squadId} = ${own.squadId}`;
const MATES = sql`${PAIRS} join ${users} on ${users.id} = ${mate.userId}
    join ${squads} on ${squads.id} = ${own.squadId}`;

const hasBlocked = (blockerId: SQLWrapper, blockedId: SQLWrapper) => sql`
    exists (select from ${blocks} where ${blocks.blockerId} = ${blockerId}
        and ${blocks.blockedId} = ${blockedId})`;

// A suspended account shares nothing, whatever its switches say.
const SHARES_PRESENCE = sql`(${users.sharePresence} and not ${users.suspended})`;
const SHARES_TOTALS = sql`(${users.shareTotals} and not ${users.suspended})`;

/** A squad's name as that membership's holder is shown it. */
export const shownName = (
    held: typeof memberships | typeof own
) => sql<string>`case
    when ${held.hidesName} or ${hasBlocked(held.userId, squads.namedBy)}
    then ${NEUTRAL_SQUAD_NAME} else ${squads.name} end`;

const MATE_COLUMNS = named({
    squadId: mate.squadId,
    squadName: shownName(own),
    userId: mate.userId,
    role: mate.role,
    pending: mate.pending,
    nickname: users.nickname,
    addedBy: mate.addedBy,
    sharePresence: SHARES_PRESENCE,
    timer: timerJson,
    blockedByViewer: hasBlocked(own.userId, mate.userId),
    blocksViewer: hasBlocked(mate.userId, own.userId),
    adminOrder: mate.adminOrder,
    suspended: users.suspended,
    cheered: sql`exists (select from ${cheers}
        where ${cheers.toUserId} = ${mate.userId}
            and ${cheers.fromUserId} = ${own.userId}
            and ${cheers.timerId} = (
                select ${sittingIdOf(activeTimers)} from ${activeTimers}
                where ${activeTimers.userId} = ${mate.userId}))`,
});

export const listInAllSquads = prepared<{ viewerId: string }, Mate>(
    'list_mates_in_all_squads',
    ({ viewerId }) => sql`
        select ${MATE_COLUMNS} from ${MATES}
        where ${own.userId} = ${viewerId}
        order by ${own.joinOrder}`
);

/** Empty unless the viewer is in that squad. */
export const listInSquad = prepared<
    { viewerId: string; squadId: string; sinceWeek: string },
    DetailedMate
>(
    'list_mates_in_squad',
    ({ viewerId, squadId, sinceWeek }) => sql`
        select ${MATE_COLUMNS}, ${named({
            timezone: users.timezone,
            shareTotals: SHARES_TOTALS,
            minutesByWeek: sql`(
                select json_object_agg(
                    ${weeklyScores.weekKey}, ${weeklyScores.minutes})
                from ${weeklyScores}
                where ${weeklyScores.userId} = ${mate.userId}
                    and ${weeklyScores.weekKey} >= ${sinceWeek})`,
        })}
        from ${MATES}
        where ${own.userId} = ${viewerId} and ${own.squadId} = ${squadId}
        order by ${mate.joinOrder}`
);

/** A student's timer, and the mates who may see it while presence is shared. */
export const readPresence = prepared<
    { userId: string },
    { sharePresence: boolean; timer: MateTimer | null; audience: string[] }
>(
    'read_presence',
    ({ userId }) => sql`
        select ${SHARES_PRESENCE} as "sharePresence", ${timerJson} as timer,
            to_json(array(
                select ${mate.userId} from ${PAIRS}
                where ${own.userId} = ${users.id}
                    and not ${own.pending} and not ${mate.pending}
                except select ${users.id}
                except select ${blocks.blockedId} from ${blocks}
                    where ${blocks.blockerId} = ${users.id}
                except select ${blocks.blockerId} from ${blocks}
                    where ${blocks.blockedId} = ${users.id}
            )) as audience
        from ${users} where ${users.id} = ${userId}`
);

const viewer = alias(users, 'viewer');

/** Everyone who has one of these students' weekly totals in a squad, their own included. */
export const listTotalViewers = prepared<
    { userIds: string[] },
    { id: string; timezone: string }
>(
    'list_total_viewers',
    ({ userIds }) => sql`
        select distinct ${mate.userId} as id, ${viewer.timezone} as timezone
        from ${PAIRS} join ${users} on ${users.id} = ${own.userId}
            join ${users} ${viewer} on ${viewer.id} = ${mate.userId}
        where ${own.userId} = any (${userIds}::uuid[])
            and (${mate.userId} = ${own.userId}
                or ${SHARES_TOTALS} and not ${own.pending} and not ${mate.pending}
                and not ${hasBlocked(own.userId, mate.userId)}
                and not ${hasBlocked(mate.userId, own.userId)})`
);

/** Everyone who shares a squad with the student, the student included. */
export const listIds = prepared<{ userId: string }, { id: string }>(
    'list_mate_ids',
    ({ userId }) => sql`
        select distinct ${mate.userId} as id from ${PAIRS}
        where ${own.userId} = ${userId}`
);
