import { focusMs, hasExpired, toIso } from '@study-timer-friends/rules';

import * as mateRows from '@/repositories/squads/squadMates';
import type { ServiceContext } from '@/services/context';

/** Now minus the sitting's focus time, or null unless the timer is running. */
export function runningSince(timer: mateRows.MateTimer | null, now: number) {
    if (!timer || timer.pausedAt !== null || hasExpired(timer, now))
        return null;
    return now - timer.carriedMs - focusMs(timer, now);
}

export function publishPresence(
    { publisher }: ServiceContext,
    audience: string[],
    userId: string,
    since: number | null
) {
    publisher.publish(audience, 'presence:update', {
        userId,
        studying: since !== null,
        runningSince: since === null ? null : toIso(since),
    });
}

/** The user's stored presence, and the mates who may know it. */
export async function readPresence(
    { database, clock }: ServiceContext,
    userId: string
) {
    const [stored] = await mateRows.readPresence(database, { userId });
    return {
        since: runningSince(stored?.timer ?? null, clock()),
        mates: stored?.sharePresence ? stored.audience : [],
    };
}

/** Tells the user's own devices, and each mate who may know, what is stored. */
export async function announcePresence(
    context: ServiceContext,
    userId: string
) {
    const { since, mates } = await readPresence(context, userId);
    publishPresence(context, [userId, ...mates], userId, since);
}

/** Puts out the user's dot for those who could see it until now. */
export async function withdrawPresence(
    context: ServiceContext,
    userId: string
) {
    const [stored] = await mateRows.readPresence(context.database, { userId });
    publishPresence(context, stored?.audience ?? [], userId, null);
}

export async function announceTimer(context: ServiceContext, userId: string) {
    context.publisher.publish([userId], 'timer:changed', {});
    await announcePresence(context, userId);
}

export async function listMateIds(
    { database }: ServiceContext,
    userId: string
) {
    const mates = await mateRows.listIds(database, { userId });
    return mates.map(({ id }) => id);
}
