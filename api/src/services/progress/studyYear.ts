import { countOnce, DAY_MS, toIso } from '@study-timer-friends/rules';

import * as yearRows from '@/repositories/progress/studyYear';
import type { ServiceContext } from '@/services/context';

// Enough for any zone, and for a neighbour that overlaps the year's first or last session.
const MARGIN_MS = 3 * DAY_MS;

/** A calendar year's minutes, by subject and then by date, counted as History counts them. */
export async function readYear(
    { database }: ServiceContext,
    userId: string,
    year: number
) {
    const [spans, [bounds]] = await Promise.all([
        yearRows.listSpans(database, {
            userId,
            from: toIso(Date.UTC(year, 0) - MARGIN_MS),
            to: toIso(Date.UTC(year + 1, 0) + MARGIN_MS),
        }),
        yearRows.findBounds(database, { userId }),
    ]);
    const shares = countOnce(
        spans.map((span) =>
            Object.assign(span, {
                sitting: { id: span.sittingId, startedAt: span.startedAt },
            })
        )
    );
    const minutes: Record<string, Record<string, number>> = {};
    for (const { id, subjectId, localDate } of spans) {
        const share = shares.get(id)!.minutes;
        if (share === 0 || !localDate.startsWith(`${year}-`)) continue;
        const byDate = (minutes[subjectId] ??= {});
        byDate[localDate] = (byDate[localDate] ?? 0) + share;
    }
    return { minutes, ...bounds! };
}
