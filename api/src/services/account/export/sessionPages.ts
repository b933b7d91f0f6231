import { setImmediate } from 'node:timers/promises';

import type { ServiceContext } from '@/services/context';
import * as history from '@/services/sessions/sessionHistory';

const PAGE_SIZE = 250;

export type ExportedSession = ReturnType<typeof history.toReply>;

/** All of the user's sessions, newest first. Other requests are served between pages. */
export async function* sessionPages(context: ServiceContext, userId: string) {
    let cursor: { startedAt: number; id: string } | undefined;
    do {
        const page = await history.list(context, userId, {
            cursor,
            limit: PAGE_SIZE,
        });
        yield page.items;
        cursor = page.next;
        await setImmediate();
    } while (cursor);
}
