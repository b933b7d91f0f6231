import {
    DAY_MS,
    type ScoredSpan,
    toIso,
    weekInAnyZone,
} from '@study-timer-friends/rules';
import { sql, type SQLWrapper } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { sessions, subjects } from '@/db/schema';
import { type Params, prepared } from '@/repositories/prepared';
import { BUDGETED_PAUSES } from '@/repositories/sessions/budgetedPauses';
import { epochMs, named } from '@/repositories/sqlParts';

import { type HeldSeat, seatJson, type UserWeek } from './seats';

export interface CountedSession extends ScoredSpan {
    localDate: string;
    sittingId: string | null;
    sittingStartedAt: number | null;
    /** Set for a self-named subject. */
    ownName: string | null;
}

export interface WeekRecords {
    seat: HeldSeat | null;
    sessions: CountedSession[];
}

export type WeekBounds = ReturnType<typeof boundsOf>;

/** The instants that keep a scan of the week's sessions on its index. */
export function boundsOf({ userId, weekKey }: UserWeek) {
    const { from, to } = weekInAnyZone(weekKey);
    return {
        userId,
        weekKey,
        earliestStart: toIso(from - 7 * DAY_MS),
        weekFrom: toIso(from),
        weekTo: toIso(to),
    };
}

const ownNameOf = (subjectId: SQLWrapper) => sql`(
    select ${subjects.name} from ${subjects}
    where ${subjects.id} = ${subjectId} and ${subjects.ownerUserId} is not null)`;

const COUNTED_SESSION = named({
    id: sessions.id,
    pauses: BUDGETED_PAUSES,
    counted: sql`true`,
    countableMin: sessions.countableMin,
    voidedTime: sessions.voidedTime,
    localDate: sessions.localDate,
    subjectId: sessions.subjectId,
    weekKey: sessions.weekKey,
    startedAt: epochMs(sessions.startedAt),
    endedAt: epochMs(sessions.endedAt),
    ownName: ownNameOf(sessions.subjectId),
    sittingId: sessions.sittingId,
    sittingStartedAt: epochMs(sessions.sittingStartedAt),
});

/** The user's seat, and each counted session that touches the week in any zone. */
export const weekRecords = (week: Params<WeekBounds>) => sql`
    ${seatJson(week)} as seat, (
        select coalesce(json_agg(session), '[]') from (
            select ${COUNTED_SESSION} from ${sessions}
            where ${sessions.userId} = ${week.userId}
                and ${sessions.uncountedReason} is null
                and ${sessions.startedAt}
                    between ${week.earliestStart} and ${week.weekTo}
                and ${sessions.endedAt} >= ${week.weekFrom}) session) as sessions`;

const readWeekStatement = prepared<WeekBounds, WeekRecords>(
    'read_week',
    (week) => sql`select ${weekRecords(week)}`
);

export async function readWeek(database: Database, week: UserWeek) {
    const [records] = await readWeekStatement(database, boundsOf(week));
    return records!;
}
