import {
    byStart,
    focusIntervals,
    type SessionCredit,
    subtractIntervals,
    totalMs,
    type WeekScore,
} from '@study-timer-friends/rules';

import { type KnownSession, totalMinutes } from './known';

/** Several sessions of one sitting, read as the one stretch of study that they were. */
export type JoinedSession = KnownSession & { parts: KnownSession[] };

const sum = <T>(items: T[], amount: (item: T) => number) =>
    items.reduce((total, item) => total + amount(item), 0);

/** It has the id, the subject and the day of the first. */
export function joinSessions(
    sessions: [KnownSession, ...KnownSession[]]
): JoinedSession {
    const parts = [...sessions].sort(byStart);
    const first = parts[0]!;
    if (parts.length === 1) return { ...first, parts };

    const endedAt = Math.max(...parts.map((part) => part.endedAt));
    const pauses = subtractIntervals(
        [{ from: first.startedAt, to: endedAt }],
        parts.flatMap(focusIntervals)
    );
    const counted = parts.some((part) => part.counted);
    return {
        ...first,
        parts,
        endedAt,
        pauses,
        counted,
        pausedMs: totalMs(pauses),
        durationMin: sum(parts, (part) => part.durationMin),
        minutes: totalMinutes(parts),
        overlapMin: sum(parts, (part) => part.overlapMin),
        round: Math.max(...parts.map(({ round }) => round)),
        uncountedReason: counted ? null : first.uncountedReason,
        taskId: parts.find(({ taskId }) => taskId)?.taskId ?? null,
        note: parts.find(({ note }) => note)?.note ?? '',
        waiting: parts.some(({ waiting }) => waiting),
        refusal: parts.find(({ refusal }) => refusal)?.refusal ?? null,
    };
}

/** The whole sitting that has this id, or holds the session that has it. */
export function findSitting(sessions: KnownSession[], id: string) {
    const sittingId = sessions.find((one) => one.id === id)?.sitting.id ?? id;
    const [first, ...rest] = sessions.filter(
        ({ sitting }) => sitting.id === sittingId
    );
    return first && joinSessions([first, ...rest]);
}

/**
 * History's rows, in the order given: a sitting's sessions on one subject are one.
 * Seconds that the app split off, or that a Take over left, are not a row.
 */
export function joinBySubject(sessions: KnownSession[]): JoinedSession[] {
    const runs: [KnownSession, ...KnownSession[]][] = [];
    const latestRuns = new Map<string, KnownSession[]>();
    for (const session of sessions) {
        const run = latestRuns.get(session.sitting.id);
        if (run?.[0]?.subjectId === session.subjectId) run.push(session);
        else
            latestRuns.set(session.sitting.id, runs[runs.push([session]) - 1]!);
    }
    const rows = runs.map(joinSessions);
    const isScrap = (row: JoinedSession) =>
        row.durationMin === 0 &&
        (row.wasTakenOver ||
            rows.some(
                (other) =>
                    other.sitting.id === row.sitting.id && other.durationMin > 0
            ));
    return rows.filter((row) => !isScrap(row));
}

/** What those sessions together gave their week, if any of them counted. */
export function creditOf(
    { parts }: JoinedSession,
    { credits }: WeekScore
): SessionCredit | undefined {
    const each = parts.flatMap(({ id }) => credits.get(id) ?? []);
    if (!each[0]) return undefined;
    const { pointsBefore } = each[0];
    return {
        minutes: sum(each, ({ minutes }) => minutes),
        overlapMin: sum(each, ({ overlapMin }) => overlapMin),
        pointsBefore,
        pointsAfter:
            pointsBefore +
            sum(each, (one) => one.pointsAfter - one.pointsBefore),
    };
}
