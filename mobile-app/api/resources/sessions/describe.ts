import { formatDate, localDate } from '@study-timer-friends/rules';

import type { AccountData } from '@/api/accountData';
import { zoneOf } from '@/api/resources/account/profileStore';
import { timeText } from '@/device/clockText';

import { findCachedSession } from './cache';

function findSession({ ledger, cache }: AccountData, id: string) {
    for (const { write } of ledger.getState().queue) {
        if (write.kind === 'session.post' && write.id === id) {
            return { ...write, ...write.span };
        }
    }
    const saved = findCachedSession(cache.queryClient, id);
    return saved && { ...saved, startedAt: Date.parse(saved.startedAt) };
}

/** Such as "Chemistry at 16:00 on Tue 5 Jan", whether it is saved or waiting. */
export function nameSession(account: AccountData, id: string): string {
    const session = findSession(account, id);
    if (!session) return 'a session';
    const { subjectName, startedAt } = session;
    const zone = zoneOf(account.profile.getState());
    const day = formatDate(localDate(startedAt, zone), 'ddd D MMM');
    return `${subjectName} at ${timeText(startedAt, zone)} on ${day}`;
}
