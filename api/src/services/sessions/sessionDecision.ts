import {
    type Closed,
    cutByTakeOvers,
    cutSpan,
    datedAt,
    endingBy,
    focusSeenInTime,
    isWhollyVoided,
    judgeSession,
    measureSpan,
    MINUTE_MS,
    openUntil,
    type SessionSource,
    shiftIntervals,
    type Sitting,
    type Span,
    spanFocusMs,
    spanOf,
    type TakeOver,
    weekKeyAt,
    withoutTime,
} from '@study-timer-friends/rules';

import { merged } from '@/merged';
import type * as arrivalRecords from '@/repositories/sessions/arrivalRecords';
import type { DecidedSession } from '@/repositories/sessions/newSessions';
import type * as sessionRows from '@/repositories/sessions/sessions';
import { sittingColumnsOf } from '@/repositories/sessions/sittings';

// Pure decisions: what is stored for a record of study, given what is known.

type Stored = sessionRows.StoredSession;

/** Study as a device timed it, or as the server heard of it. */
export interface TimedRecord extends Span, Closed {
    id: string;
    /** Not sent by release 0.2.0, whose every session stands alone. */
    sitting?: Sitting;
    deviceId: string | null;
    subjectId: string;
    source: SessionSource;
    taskId: string | null;
    note: string | null;
    round: number;
    /** The timer that went on from it, on the same device. */
    next?: { id: string; startedAt: number };
    /** Given when the server saves a timer itself. */
    interim?: { takenOverAt: number | null };
}

/** How much of a saved session came in time for its week. */
function focusInTime(session: Stored): number {
    if (session.uncountedReason === 'synced_late') return 0;
    return Math.min(
        spanFocusMs(session),
        (session.countableMin ?? Infinity) * MINUTE_MS
    );
}

/** A device's record, less what the user has corrected on the server's. */
export function inPlaceOf(interim: Stored, record: TimedRecord): TimedRecord {
    // The starts differ only if the device's clock was ahead.
    const by = interim.startedAt - record.startedAt;
    const span = {
        startedAt: interim.startedAt,
        endedAt: record.endedAt + by,
        pauses: shiftIntervals(record.pauses, by),
    };
    return {
        ...record,
        ...withoutTime(span, interim.interimRemovals ?? []),
        ...Object.fromEntries(
            interim.interimEdits!.map((field) => [field, interim[field]])
        ),
        sitting: record.sitting && interim.sitting,
        deviceId: record.deviceId ?? interim.deviceId,
    };
}

interface Circumstances {
    userId: string;
    timezone: string;
    now: number;
    records: arrivalRecords.ArrivalRecords;
    /** The server's record that this one replaces. */
    replaced?: Stored;
}

/** The latest moment up to which a Take over saved its sitting in time. */
function savedUntilFor(
    record: TimedRecord,
    { records, timezone }: Circumstances
) {
    const weekKey = weekKeyAt(datedAt(record), timezone);
    const earlier = records.sitting.filter(
        (part) => part.startedAt <= record.startedAt && part.weekKey <= weekKey
    );
    return Math.max(0, ...earlier.map(({ savedUntil }) => savedUntil ?? 0));
}

/** An answer to "When did you stop?" cannot undo what a Take over has saved as timed. */
function asTimed(record: TimedRecord, savedUntil: number, now: number) {
    const { id, startedAt, deviceId } = record;
    const wasSaved = record.source === 'added' && savedUntil > startedAt;
    const source = wasSaved ? 'timed' : record.source;
    const sitting = (source === 'timed' && record.sitting) || { id, startedAt };
    const span = wasSaved ? cutSpan(record, savedUntil) : endingBy(record, now);
    const closedAt = Math.min(openUntil(record), now);
    return { id, deviceId, source, sitting, closedAt, ...spanOf(span) };
}

type TimedSpan = ReturnType<typeof asTimed>;

function afterTakeOvers(
    record: TimedRecord,
    timed: TimedSpan,
    { records, replaced }: Circumstances
) {
    const isSpared = timed.source === 'added' || replaced?.keptWhole;
    const cut = cutByTakeOvers(timed, isSpared ? [] : records.takeOvers);
    const takenOverAt =
        record.interim?.takenOverAt ??
        cut.takenOverAt ??
        replaced?.takenOverAt ??
        null;
    // Seconds are worth a row only to a sitting that may go on.
    const leastMs = record.sitting || takenOverAt === null ? 1 : MINUTE_MS;
    const isEmptied =
        spanFocusMs(cut.span) < leastMs && Boolean(takenOverAt ?? replaced);
    return {
        span: isEmptied ? cutSpan(cut.span, timed.startedAt) : cut.span,
        takenOverAt,
        uncut: cut.takenOverAt === null ? null : spanOf(timed),
    };
}

/** Late or not, it keeps what the server had saved or heard of in time. */
function judge(
    timed: TimedSpan,
    savedUntil: number,
    { records, replaced, now, timezone }: Circumstances
) {
    const seenFocusMs = Math.max(
        records.seenFocusMs ?? 0,
        replaced ? focusInTime(replaced) : 0,
        spanFocusMs(cutSpan(timed, savedUntil))
    );
    const judged = Object.assign(
        judgeSession(timed, now, timezone, seenFocusMs || null),
        { voidedTime: records.voidedTime }
    );
    // One that only lay over voided time may have study of its own by now.
    const wasVoided =
        replaced?.uncountedReason === 'voided' && !isWhollyVoided(replaced);
    if (wasVoided || (!judged.uncountedReason && isWhollyVoided(judged)))
        judged.uncountedReason = 'voided';
    return judged;
}

/** A Take over is judged at its longest, since the device may have resumed offline. */
function savedByTakeOver(
    { interim }: TimedRecord,
    timed: TimedSpan,
    { now, timezone }: Circumstances
) {
    if (!interim?.takenOverAt) return null;
    const longest = { ...timed, endedAt: interim.takenOverAt, pauses: [] };
    return focusSeenInTime(longest, now, timezone) === null
        ? null
        : interim.takenOverAt;
}

/** The row to store, before its sitting's other sessions have their say. */
export function decideSession(
    record: TimedRecord,
    circumstances: Circumstances
): DecidedSession {
    const { userId, timezone, now, replaced } = circumstances;
    const { id, deviceId, subjectId, taskId, note, round, interim } = record;
    const savedUntil = savedUntilFor(record, circumstances);
    const timed = asTimed(record, savedUntil, now);
    const { span, takenOverAt, uncut } = afterTakeOvers(
        record,
        timed,
        circumstances
    );
    return Object.assign(
        judge(merged(timed, span), savedUntil, circumstances),
        sittingColumnsOf(timed),
        {
            userId,
            id,
            deviceId,
            subjectId,
            taskId,
            note,
            round,
            timezone,
            takenOverAt,
            uncut,
            source: timed.source,
            closedAt: timed.closedAt,
            arrivedAt: now,
            keptWhole: replaced?.keptWhole ?? false,
            savedUntil:
                savedByTakeOver(record, timed, circumstances) ??
                replaced?.savedUntil ??
                null,
            interimEdits: interim ? (replaced?.interimEdits ?? []) : null,
            interimRemovals: replaced?.interimRemovals ?? (interim ? [] : null),
        }
    );
}

/** A saved session's span and standing, once those taps have been applied to it. */
export function recut(
    session: Stored,
    taps: TakeOver[]
): Partial<sessionRows.SessionRow> {
    const timed = session.uncut ?? spanOf(session);
    const { span, takenOverAt } = cutByTakeOvers(
        { ...session, ...timed },
        session.keptWhole ? [] : taps
    );
    const { uncountedReason, arrivedAt, timezone } = session;
    const mayGain =
        spanFocusMs(span) > spanFocusMs(session) &&
        uncountedReason !== 'voided' &&
        uncountedReason !== 'clock';
    return {
        // What comes back to it is judged by when its record arrived.
        ...(mayGain
            ? judgeSession(
                  { ...session, ...span },
                  arrivedAt!,
                  timezone,
                  focusInTime(session)
              )
            : measureSpan(span, uncountedReason)),
        uncut: takenOverAt === null ? null : timed,
        takenOverAt: takenOverAt ?? session.takenOverAt,
    };
}
