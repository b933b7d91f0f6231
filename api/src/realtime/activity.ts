import { MINUTE_MS } from '@study-timer-friends/rules';

import type { Clock } from '@/services/ports';

/** What one account's sockets have done in its current minute. */
interface Activity {
    endsAt: number;
    events: number;
    /** The presence that the user last asked to announce. */
    announcedSince?: number | null;
}

/** Kept by account, so that more sockets, or new ones, buy nothing. */
export function trackActivity(clock: Clock) {
    const byAccount = new Map<string, Activity>();
    return (userId: string): Activity => {
        const now = clock();
        // A map keeps its order, so the minutes that have ended come first.
        for (const [id, { endsAt }] of byAccount) {
            if (endsAt > now) break;
            byAccount.delete(id);
        }
        const activity = byAccount.get(userId) ?? {
            endsAt: now + MINUTE_MS,
            events: 0,
        };
        byAccount.set(userId, activity);
        return activity;
    };
}
