import { spanToIso, toIso } from '@study-timer-friends/rules';

import type { Account } from '@/account/account';
import { Refusal } from '@/api/errors';
import type {
    SessionWrite,
    TaskWrite,
    TimerWrite,
    Write,
} from '@/api/queue/writes';
import { isSessionWrite, isTaskWrite, isTimerWrite } from '@/api/queue/writes';
import { cacheSession } from '@/api/resources/sessions/cache';
import { cacheTaskWrite } from '@/api/resources/tasks/queries';
import type { Session } from '@/api/types';

function sendTimerWrite({ client, deviceId }: Account, write: TimerWrite) {
    const { id } = write;
    if ('startedAt' in write) {
        const startedAt = toIso(write.startedAt);
        const start = { id, deviceId, subjectId: write.subjectId, startedAt };
        return write.kind === 'timer.start'
            ? client.startTimer(null, start)
            : client.takeOverTimer(null, { ...start, at: toIso(write.at) });
    }
    const send = {
        'timer.pause': client.pauseTimer,
        'timer.resume': client.resumeTimer,
        'timer.finish': client.finishTimer,
        'timer.discard': client.discardTimer,
    }[write.kind];
    return send(null, { id, at: toIso(write.at) });
}

/** Resolves with the session as stored, or null once it is deleted. */
async function sendSessionWrite(
    { client }: Account,
    write: SessionWrite
): Promise<Session | null> {
    const { id } = write;
    switch (write.kind) {
        case 'session.post': {
            const { subjectId, source, taskId, span } = write;
            const body = { id, subjectId, source, taskId, ...spanToIso(span) };
            return (await client.postSession(null, body)).data;
        }
        case 'session.edit': {
            const { subject, endedAt, note } = write.changes;
            const body = {
                subjectId: subject?.subjectId,
                endedAt: endedAt === undefined ? undefined : toIso(endedAt),
                note,
            };
            return (await client.updateSession({ id }, body)).data;
        }
        case 'session.delete':
            await client.deleteSession({ id });
            return null;
    }
}

function sendTaskWrite({ client }: Account, write: TaskWrite) {
    switch (write.kind) {
        case 'task.create':
            return client.createTask(null, { id: write.id, ...write.fields });
        case 'task.edit':
            return client.updateTask({ id: write.id }, write.changes);
        case 'task.delete':
            return client.deleteTask({ id: write.id });
        case 'task.reorder':
            return client.reorderTasks(null, {
                date: write.date,
                ids: write.ids,
            });
    }
}

function deletedElsewhere(error: unknown): null {
    if (error instanceof Refusal && error.code === 'session_deleted') {
        return null;
    }
    throw error;
}

/**
 * Sends one write and stores its result on the device. Only then may it leave
 * the queue, or a kill in between would hide it until the next connection.
 */
export async function deliver(account: Account, write: Write): Promise<void> {
    const { cache, client, profile } = account;
    if (isTimerWrite(write)) {
        await sendTimerWrite(account, write);
    } else if (isSessionWrite(write)) {
        const session = await sendSessionWrite(account, write).catch(
            deletedElsewhere
        );
        await cacheSession(cache.queryClient, write.id, session);
        await cache.save();
    } else if (isTaskWrite(write)) {
        await sendTaskWrite(account, write);
        await cacheTaskWrite(cache.queryClient, write);
        await cache.save();
    } else {
        const { data } = await client.updateMe(null, write.changes);
        profile.setState({ me: data });
    }
}
