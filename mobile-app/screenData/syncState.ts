import {
    formatDate,
    formatMinutes,
    localDate,
    spanFocusMs,
    wholeMinutes,
} from '@study-timer-friends/rules';
import { useStore } from 'zustand';

import { useAccount } from '@/account/AccountContext';
import { useQueuedUnhurried } from '@/api/queue/pending';
import { isTimerWrite, type TimerWrite, type Write } from '@/api/queue/writes';
import { useZone } from '@/api/resources/profile/queries';
import type { SyncState } from '@/viewModels';

type Change = Exclude<Write, TimerWrite>;

/** Timer events only report presence, so they are not hers to worry about. */
const isChange = (write: Write): write is Change => !isTimerWrite(write);

export function useSyncState(): SyncState {
    const { status } = useAccount();
    const queue = useQueuedUnhurried(isChange);
    return {
        offline: !useStore(status, ({ reachable }) => reachable),
        storageFailing: useStore(status, (state) => state.storageFailing),
        waitingSessions: queue.filter(
            ({ write, refusal }) => write.kind === 'session.post' && !refusal
        ).length,
        refused: queue.filter(({ refusal }) => refusal).length,
    };
}

function describe(change: Change, zone: string): string {
    switch (change.kind) {
        case 'session.post': {
            const { span, subjectName } = change;
            const length = formatMinutes(wholeMinutes(spanFocusMs(span)));
            const day = formatDate(
                localDate(span.startedAt, zone),
                'ddd D MMM'
            );
            return `${subjectName}, ${length} on ${day}`;
        }
        case 'session.edit':
            return 'A change to a session';
        case 'session.delete':
            return 'Removing a session';
        case 'task.create':
            return `New task: ${change.fields.title}`;
        case 'task.edit':
            return `A change to ${change.changes.title ?? 'a task'}`;
        case 'task.delete':
            return 'Removing a task';
        case 'task.reorder':
            return 'The order of your tasks';
        case 'settings.edit':
            return change.changes.examDates ? 'An exam date' : 'A setting';
    }
}

export function useSyncQueueData() {
    const { writes } = useAccount();
    const zone = useZone();
    const changes = useQueuedUnhurried(isChange).map((queued) => ({
        key: queued.key,
        title: describe(queued.write, zone),
        reason: queued.refusal ?? '',
        retry: () => writes.retry(queued.key),
        abandon: () => writes.abandon(queued),
    }));
    return {
        waiting: changes.filter(({ reason }) => !reason),
        refused: changes.filter(({ reason }) => reason),
    };
}
