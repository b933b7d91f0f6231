import type { Stopwatch } from '@study-timer-friends/rules';
import { sql } from 'drizzle-orm';

import type { Membership } from './squads';
import { epochMs, statement } from './statement';

export type MateTimer = Stopwatch & { id: string };

const timerJson = sql`(
    select json_build_object('id', id, 'pauses', pauses,
        'startedAt', ${epochMs('started_at')},
        'pausedAt', ${epochMs('paused_at')})
    from active_timers where user_id = users.id)`;

/** A member of one of the viewer's squads, before any privacy is applied. */
export interface Mate extends Pick<
    Membership,
    'squadId' | 'userId' | 'role' | 'pending'
> {
    sharePresence: boolean;
    timer: MateTimer | null;
    blockedByViewer: boolean;
    blocksViewer: boolean;
}

export interface DetailedMate extends Mate {
    nickname: string;
    timezone: string;
    shareTotals: boolean;
    minutesByWeek: Record<string, number> | null;
    cheered: boolean;
}

// Both statements call the viewer's membership `own`, and the mate's `mate`.
const MATE_COLUMNS = sql`
    mate.squad_id as "squadId", mate.user_id as "userId", mate.role,
    mate.pending, share_presence as "sharePresence", ${timerJson} as timer,
    exists (select from blocks where blocker_id = own.user_id
        and blocked_id = mate.user_id) as "blockedByViewer",
    exists (select from blocks where blocker_id = mate.user_id
        and blocked_id = own.user_id) as "blocksViewer"`;

const MATES = sql`memberships own
    join memberships mate using (squad_id)
    join users on users.id = mate.user_id`;

export const listInAllSquads = statement<
    { viewerId: string },
    Mate & { squadName: string }
>(
    'list_mates_in_all_squads',
    ({ viewerId }) => sql`
        select ${MATE_COLUMNS}, squads.name as "squadName"
        from ${MATES} join squads on squads.id = own.squad_id
        where own.user_id = ${viewerId}
        order by own.join_order`
);

/** Empty unless the viewer is in that squad. */
export const listInSquad = statement<
    { viewerId: string; squadId: string; sinceWeek: string },
    DetailedMate
>(
    'list_mates_in_squad',
    ({ viewerId, squadId, sinceWeek }) => sql`
        select ${MATE_COLUMNS}, nickname, timezone,
            share_totals as "shareTotals",
            (select json_object_agg(week_key, minutes) from weekly_scores
                where user_id = mate.user_id and week_key >= ${sinceWeek})
                as "minutesByWeek",
            exists (select from cheers
                where to_user_id = mate.user_id and from_user_id = own.user_id
                    and timer_id = (select id from active_timers
                        where user_id = mate.user_id)) as cheered
        from ${MATES}
        where own.user_id = ${viewerId} and own.squad_id = ${squadId}
        order by mate.join_order`
);

/** Her timer, and the mates who may see it while she shares her presence. */
export const readPresence = statement<
    { userId: string },
    { sharePresence: boolean; timer: MateTimer | null; audience: string[] }
>(
    'read_presence',
    ({ userId }) => sql`
        select share_presence as "sharePresence", ${timerJson} as timer,
            to_json(array(
                select mate.user_id
                from memberships own join memberships mate using (squad_id)
                where own.user_id = users.id and not own.pending
                except select users.id
                except select blocked_id from blocks where blocker_id = users.id
                except select blocker_id from blocks where blocked_id = users.id
            )) as audience
        from users where id = ${userId}`
);

/** Everyone who shares a squad with her, herself included. */
export const listIds = statement<{ userId: string }, { id: string }>(
    'list_mate_ids',
    ({ userId }) => sql`
        select distinct mate.user_id as id
        from memberships own join memberships mate using (squad_id)
        where own.user_id = ${userId}`
);
