import { Refusal } from '@/errors';
import * as tombstoneRows from '@/repositories/account/tombstones';
import type { ServiceContext } from '@/services/context';

import { changeOwn } from './ownChanges';

// Tasks, exams and practice papers: private records whose ids a device makes.

const KINDS = {
    task: { event: 'tasks:changed', gone: 'task_not_found' },
    exam: { event: 'exams:changed', gone: 'exam_not_found' },
    paper: { event: 'exams:changed', gone: 'paper_not_found' },
} as const;

interface Key {
    userId: string;
    kind: keyof typeof KINDS;
    id: string;
}

export const wasRemoved = ({ database }: ServiceContext, key: Key) =>
    tombstoneRows.exists(database, key);

/** Creates it once, however often it is posted, and never after its deletion. */
export function createOwn<Row>(
    context: ServiceContext,
    key: Key,
    steps: { find(): Promise<Row | undefined>; create(): Promise<Row> }
) {
    const { event, gone } = KINDS[key.kind];
    return changeOwn(context, key.userId, event, async () => {
        const stored = await steps.find();
        if (stored) return stored;
        if (await wasRemoved(context, key)) throw new Refusal(gone);
        return steps.create();
    });
}

/** Even an unknown id is remembered, since its POST may still be on the way. */
export function removeOwn(
    context: ServiceContext,
    key: Key,
    remove: () => Promise<void>
) {
    return changeOwn(context, key.userId, KINDS[key.kind].event, async () => {
        await remove();
        await tombstoneRows.insert(context.database, key);
    });
}
