import {
    byStart,
    isLive,
    MINUTE_MS,
    spanFocusMs,
    takenOverAt,
    type TakeOver,
    withoutCarried,
} from '@study-timer-friends/rules';

import { Refusal } from '@/errors';
import type { Account } from '@/repositories/account/users';
import * as sessionRows from '@/repositories/sessions/sessions';
import * as takeOverRows from '@/repositories/timer/takeOvers';
import * as timerRows from '@/repositories/timer/timers';
import { withAccount } from '@/services/account/accounts';
import type { ServiceContext } from '@/services/context';
import { cutsClosedWeek, recutAround } from '@/services/sessions/corrections';
import { findTimerEnd } from '@/services/sessions/sessionHistory';
import { announceTimer } from '@/services/squads/presence';
import { requireSubject } from '@/services/studies/subjects';

import { saveInterim } from './interimSaves';
import {
    begin,
    believable,
    isNewerThan,
    type Start,
    watchOf,
    withState,
} from './timers';

type TakeOverTap = Start & { at?: number; runningSince?: number };

/** Stores the tap, and cuts what it ends: saved sessions, and the user's timer. */
async function apply(context: ServiceContext, account: Account, tap: TakeOver) {
    const { database } = context;
    const isNew =
        !(await cutsClosedWeek(context, account.id, tap)) &&
        (await takeOverRows.insertIfNew(database, account.id, tap));
    if (isNew) await recutAround(context, account, tap);

    const timer = await timerRows.find(database, account.id);
    const endedAt =
        timer &&
        takenOverAt(
            timer,
            await takeOverRows.listSince(database, account.id, timer.startedAt)
        );
    if (!timer || !endedAt) return { isNew, remaining: timer };
    await saveInterim(context, account, timer, endedAt);
    await timerRows.remove(database, account.id, timer.id);
    return { isNew, remaining: undefined };
}

/** Whether the timer that took over has itself finished, or been taken over since. */
async function isOver(context: ServiceContext, userId: string, start: Start) {
    const { database, clock } = context;
    const session = await sessionRows.find(database, { userId, id: start.id });
    if (
        !session?.interimEdits &&
        (await findTimerEnd(context, userId, start.id)) !== null
    )
        return true;
    const watch = watchOf(start, clock());
    const timer = { ...start, ...watch, sitting: start.sitting ?? start };
    return (
        takenOverAt(
            timer,
            await takeOverRows.listSince(database, userId, watch.startedAt)
        ) !== null
    );
}

/** Offline, a device takes over from what it last saw, and the other may have stopped since. */
async function fromWhatWasSaved(
    { database }: ServiceContext,
    userId: string,
    start: Start
): Promise<Start> {
    const { sitting, progress, startedAt, deviceId } = start;
    if (!sitting || !progress) return start;
    const earlier = (
        await sessionRows.listInSitting(database, userId, sitting.id)
    )
        .filter((part) => part.startedAt < startedAt)
        .sort(byStart);
    const unstudiedMs = earlier.reduce(
        (ms, part) => ms - spanFocusMs(part),
        progress.carriedMs
    );
    const isAfterOther = (earlier.at(-1)?.deviceId ?? deviceId) !== deviceId;
    if (!isAfterOther || unstudiedMs < MINUTE_MS) return start;
    const roundMs = Math.min(
        unstudiedMs,
        Math.max(0, progress.length?.carriedMs ?? 0)
    );
    return {
        ...start,
        progress: withoutCarried(progress, unstudiedMs, roundMs),
    };
}

async function tell(context: ServiceContext, userId: string) {
    context.publisher.publish([userId], 'sessions:changed', {});
    await announceTimer(context, userId);
}

/** Ends the other timer even if this one has finished since the user chose. */
export async function takeOver(
    context: ServiceContext,
    userId: string,
    start: TakeOverTap
) {
    const { outcome, isNew } = await withAccount(
        context,
        userId,
        async (account) => {
            const now = context.clock();
            const stored = await timerRows.find(context.database, userId);
            // With no time of its own, a retry would pass for a second tap.
            if (stored?.id === start.id && start.at === undefined)
                return { outcome: stored, isNew: false };

            await requireSubject(context, userId, start.subjectId);
            const startedAt = believable(start.startedAt, now);
            const { isNew, remaining } = await apply(context, account, {
                id: start.id,
                sittingId: start.sitting?.id ?? start.id,
                deviceId: start.deviceId,
                startedAt,
                runningSince: start.runningSince ?? startedAt,
                at: believable(start.at ?? now, now),
                endsOnly: null,
            });
            const isOwn = remaining?.id === start.id;
            if (isOwn && !isNewerThan(remaining, start, now))
                return { outcome: remaining, isNew };
            if (await isOver(context, userId, start))
                return { outcome: new Refusal('timer_ended'), isNew };
            if (remaining && !isOwn && isLive(remaining, now))
                return { outcome: new Refusal('timer_running'), isNew };
            const carriedOn = await fromWhatWasSaved(context, userId, start);
            return {
                outcome: await begin(context, account, carriedOn),
                isNew: true,
            };
        }
    );
    if (isNew) await tell(context, userId);
    // Refused only now, since the tap stands whatever becomes of its timer.
    if (outcome instanceof Refusal) throw outcome;
    return withState(outcome);
}

/** Finish, for a sitting on another device. It is a Take over that starts nothing. */
export async function finishElsewhere(
    context: ServiceContext,
    userId: string,
    {
        id,
        deviceId,
        sittingId,
        ...tap
    }: { id: string; deviceId: string; sittingId: string; at: number }
) {
    const { isNew } = await withAccount(context, userId, (account) => {
        const at = believable(tap.at, context.clock());
        const moments = { at, startedAt: at, runningSince: at };
        return apply(context, account, {
            id,
            sittingId,
            deviceId,
            ...moments,
            endsOnly: sittingId,
        });
    });
    if (isNew) await tell(context, userId);
}
