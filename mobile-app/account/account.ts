import { type AccountOptions, openAccountData } from '@/api/accountData';
import { openStudiesDraft } from '@/stores/studies/studiesDraft';
import { createTimerCommands } from '@/timer/commands';
import { reopenSummary, settle } from '@/timer/endings';
import { followClock } from '@/timer/followClock';

import { createNotes } from './sessions/notes';

export type Account = Awaited<ReturnType<typeof openAccount>>;

/**
 * Everything that belongs to one signed-in person. Nothing here is global, so
 * none of it can reach whoever signs in next.
 */
export async function openAccount(options: AccountOptions) {
    const data = await openAccountData(options);
    followClock(data);
    reopenSummary(data);
    settle(data);
    const notes = createNotes(data);
    notes.saveAll();
    return {
        ...data,
        notes,
        timer: createTimerCommands(data),
        studiesDraft: await openStudiesDraft(data.storage),
    };
}
