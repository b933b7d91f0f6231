// What is left of a timer that was taken over: first the server's interim
// record of it, and then its device's own.
import {
    cutSpan,
    isWhollyVoided,
    LIMITS,
    localDate,
    measureSpan,
    shiftIntervals,
    type Span,
    spanUntil,
    untilLastFocus,
    weekKeyOf,
} from '@study-timer-friends/rules';

import * as examRows from '@/repositories/exams/exams';
import * as sessionRows from '@/repositories/sessions/sessions';
import * as cheerRows from '@/repositories/squads/cheers';
import * as subjectRows from '@/repositories/studies/subjects';
import * as takeOverRows from '@/repositories/timer/takeOvers';
import * as timerRows from '@/repositories/timer/timers';
import type { Account } from '@/services/account/accounts';
import type { ServiceContext } from '@/services/context';
import { recountAround } from '@/services/league/scores';
import { judgeOnArrival } from '@/services/sessions/grace';
import {
    type PostedSession,
    saveIfNew,
} from '@/services/sessions/sessionSaving';

type TakeOver = takeOverRows.TakeOver;
type Part = Span &
    Pick<
        sessionRows.SessionRow,
        'subjectId' | 'taskId' | 'note' | 'timezone' | 'interimEdits'
    >;

// A full week must not cost the user the part, nor Take over be a way round the limit.
const WEEK_LIMIT = LIMITS.sessionsPerWeek + 100;

const lastingReason = (reason: TakeOver['uncountedReason']) =>
    reason === 'too_short' ? null : reason;

/** Saves the part as a session if it has a whole minute, or else a tombstone. */
async function savePart(
    context: ServiceContext,
    account: Account,
    takeOver: TakeOver,
    { interimEdits, ...part }: Part
) {
    const { database } = context;
    const { userId, timerId: id, endedAt, countableMin } = takeOver;
    const span = untilLastFocus(cutSpan(part, endedAt));
    const measured = measureSpan(span, takeOver.uncountedReason);
    const date = localDate(part.startedAt, part.timezone);
    const isCapped = measured.durationMin > (countableMin ?? Infinity);
    const row: sessionRows.NewSession = {
        ...part,
        ...measured,
        userId,
        id,
        source: 'timed',
        localDate: date,
        weekKey: weekKeyOf(date),
        countableMin: isCapped ? countableMin : null,
    };
    const saved =
        measured.durationMin > 0 &&
        (await saveIfNew(context, account, row, {
            isLocked: true,
            weekLimit: WEEK_LIMIT,
        }));
    if (!saved) {
        await sessionRows.insertTombstone(database, { userId, id, endedAt });
        return null;
    }
    await sessionRows.update(database, row, {
        takenOverAt: endedAt,
        interimEdits,
    });
    return saved.session;
}

/** Ends a live timer, and saves what the server knows of it. */
export async function saveInterim(
    context: ServiceContext,
    account: Account,
    timer: timerRows.TimerRow,
    endedAt: number
) {
    const { userId, id, subjectId, startedAt } = timer;
    // Judged once, at its longest, so that the device's record is not made late.
    const longest = { id, startedAt, endedAt, pauses: [] };
    const { uncountedReason, countableMin } = await judgeOnArrival(
        context,
        account,
        { ...longest, source: 'timed' }
    );
    const takeOver = {
        userId,
        timerId: id,
        subjectId,
        startedAt,
        endedAt,
        uncountedReason: lastingReason(uncountedReason),
        countableMin,
    };
    await takeOverRows.insert(context.database, takeOver);
    await timerRows.remove(context.database, userId, id);
    await savePart(context, account, takeOver, {
        ...spanUntil(timer, endedAt),
        subjectId,
        taskId: null,
        note: null,
        timezone: account.timezone,
        interimEdits: [],
    });
}

/** The posted start differs only if the device's clock was ahead. */
function startingAt(startedAt: number, posted: Span): Span {
    const by = startedAt - posted.startedAt;
    const pauses = shiftIntervals(posted.pauses, by);
    return { startedAt, endedAt: posted.endedAt + by, pauses };
}

/**
 * Puts the device's record in place of the interim one, less what the user has
 * corrected meanwhile. Null if it has no whole minute.
 */
export async function saveOwnRecord(
    context: ServiceContext,
    account: Account,
    takeOver: TakeOver,
    interim: sessionRows.SessionRow | undefined,
    posted: PostedSession
) {
    const { database } = context;
    const { userId, timerId: id } = takeOver;
    const corrected: Partial<sessionRows.SessionRow> = Object.fromEntries(
        interim?.interimEdits?.map((field) => [field, interim[field]]) ?? []
    );
    const { subjectId, taskId, note } = { ...posted, ...corrected };
    const [subject] = await subjectRows.findUsable(database, {
        userId,
        id: subjectId,
    });
    const span = startingAt(takeOver.startedAt, posted);
    // A moderator may have voided the interim one. If it only lay over voided
    // time, the device's record may not.
    const { uncountedReason } =
        interim && !isWhollyVoided(interim) ? interim : takeOver;
    // It goes with the interim one's row.
    const practice = await examRows.findPractice(database, userId, id);

    await sessionRows.remove(database, userId, id);
    await sessionRows.removeTombstone(database, userId, id);
    const session = await savePart(
        context,
        account,
        { ...takeOver, uncountedReason: lastingReason(uncountedReason) },
        {
            ...cutSpan(span, corrected.endedAt ?? Infinity),
            subjectId: subject?.id ?? takeOver.subjectId,
            taskId,
            note,
            timezone: (interim ?? account).timezone,
            interimEdits: null,
        }
    );
    if (!session) await cheerRows.removeForTimer(database, userId, id);
    else if (practice) await examRows.savePractice(database, practice);
    if (interim?.uncountedReason === null) {
        await recountAround(context, account, interim);
    }
    return session;
}

export async function wasTakenOver(
    { database }: ServiceContext,
    userId: string,
    id: string
) {
    const session = await sessionRows.find(database, { userId, id });
    return session
        ? session.takenOverAt !== null
        : takeOverRows.exists(database, userId, id);
}
