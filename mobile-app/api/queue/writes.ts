import type { SessionSource, Span } from '@study-timer-friends/rules';

export interface SubjectChoice {
    subjectId: string;
    subjectName: string;
}

export type TimerWrite =
    | { kind: 'timer.start'; id: string; subjectId: string; startedAt: number }
    | {
          kind: 'timer.takeOver';
          id: string;
          subjectId: string;
          startedAt: number;
          at: number;
      }
    | {
          kind:
              'timer.pause' | 'timer.resume' | 'timer.finish' | 'timer.discard';
          id: string;
          at: number;
      };

export interface SessionPost extends SubjectChoice {
    kind: 'session.post';
    id: string;
    source: SessionSource;
    span: Span;
    taskId: string | null;
}

export interface SessionChanges {
    subject?: SubjectChoice;
    endedAt?: number;
    note?: string;
}

export type SessionWrite =
    | SessionPost
    | { kind: 'session.edit'; id: string; changes: SessionChanges }
    | { kind: 'session.delete'; id: string };

export interface TaskFields {
    title: string;
    subjectId: string | null;
    date: string;
}

export type TaskChanges = Partial<TaskFields & { done: boolean }>;

export type TaskWrite =
    | { kind: 'task.create'; id: string; fields: TaskFields }
    | { kind: 'task.edit'; id: string; changes: TaskChanges }
    | { kind: 'task.delete'; id: string }
    | { kind: 'task.reorder'; date: string; ids: string[] };

export interface SettingsChanges {
    sharePresence?: boolean;
    shareTotals?: boolean;
    shareLeaderboards?: boolean;
    appBlockingOn?: boolean;
    theme?: 'system' | 'light' | 'dark';
    examDates?: Record<string, string | null>;
}

export interface SettingsWrite {
    kind: 'settings.edit';
    changes: SettingsChanges;
}

/** Every change that may wait for the network. This is a stored format. */
export type Write = TimerWrite | SessionWrite | TaskWrite | SettingsWrite;

export const isTimerWrite = (write: Write): write is TimerWrite =>
    write.kind.startsWith('timer.');
export const isSessionWrite = (write: Write): write is SessionWrite =>
    write.kind.startsWith('session.');
export const isTaskWrite = (write: Write): write is TaskWrite =>
    write.kind.startsWith('task.');

export const isSettingsWrite = (write: Write): write is SettingsWrite =>
    write.kind === 'settings.edit';

/** Writes that share a record are sent in order. */
export function recordsOf(write: Write): string[] {
    if (isTimerWrite(write)) return ['timer'];
    if (isSessionWrite(write)) return [`session:${write.id}`];
    if (isSettingsWrite(write)) return ['settings'];
    const ids = write.kind === 'task.reorder' ? write.ids : [write.id];
    return ids.map((id) => `task:${id}`);
}

/** The records whose later writes must wait for this one. */
export function recordsHeldBy(write: Write): string[] {
    // Or her squad would see a timer that she had chosen to hide.
    const hides =
        isSettingsWrite(write) && write.changes.sharePresence === false;
    return hides ? [...recordsOf(write), 'timer'] : recordsOf(write);
}

export const createsRecord = ({ kind }: Write) =>
    kind === 'session.post' || kind === 'task.create';

export const deletesRecord = ({ kind }: Write) =>
    kind === 'session.delete' || kind === 'task.delete';
