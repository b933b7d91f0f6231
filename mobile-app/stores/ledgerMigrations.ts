// Each step names the shape that it reads, since today's types have moved on.
import { paperFromDate } from './exams/examDatesOfVersion1';
import { withKind } from './exams/examKinds';
import type { Migration } from './persisted';

interface Version1Entry {
    key: string;
    write: { changes?: { examDates?: Record<string, string | null> } };
    refusal: string | null;
}

interface Version1 {
    timer: object | null;
    queue: Version1Entry[];
    takenOver: { startedAt: number } | null;
}

/** An exam date was a setting, and is now a write to that subject's paper. */
function examWritesOf(examDates: Record<string, string | null>): object[] {
    return Object.entries(examDates).flatMap(([subjectId, date]): object[] => {
        const { id, ...fields } = paperFromDate(subjectId, date ?? '');
        if (date === null) return [{ kind: 'exam.delete', id }];
        // The server may have this paper already, with an older date.
        return [
            { kind: 'exam.create', id, fields },
            { kind: 'exam.edit', id, changes: { date } },
        ];
    });
}

function entriesOf({ key, write, refusal: message }: Version1Entry): object[] {
    const examDates = write.changes?.examDates;
    if (!examDates) {
        return [
            {
                key,
                write,
                refusal: message === null ? null : { code: 'unknown', message },
            },
        ];
    }
    return examWritesOf(examDates).map((examWrite, index) => ({
        key: `${key}-${index}`,
        write: examWrite,
        refusal: null,
    }));
}

/** A timer opens as Open, a refusal gains a code, and a Take over its age. */
function toVersion2(ledger: Version1) {
    return {
        ...ledger,
        timer: ledger.timer && { ...ledger.timer, length: null },
        takenOver: ledger.takenOver && {
            ...ledger.takenOver,
            learnedAt: ledger.takenOver.startedAt,
            outcome: 'saved',
        },
        queue: ledger.queue.flatMap(entriesOf),
    };
}

interface Version2Timer {
    id: string;
    startedAt: number;
    pausedAt?: number | null;
}

interface Version2 {
    timer: Version2Timer | null;
    lapsed?: Version2Timer | null;
    queue: { write: Version2Timer & { kind: string; at?: number } }[];
}

const asWholeSitting = (timer: Version2Timer) => ({
    length: null,
    taskId: null,
    taskTitle: null,
    pauses: [],
    pausedAt: null,
    ...timer,
    sitting: { id: timer.id, startedAt: timer.startedAt },
    carriedMs: 0,
    round: 1,
    breakMs: null,
});

/** An opening holds its whole timer. A Take over from version 1 has only the time of its tap. */
function withTimer(write: Version2['queue'][number]['write']) {
    if (!['timer.start', 'timer.takeOver'].includes(write.kind)) return write;
    return { runningSince: write.at, ...write, timer: asWholeSitting(write) };
}

/** Each timer becomes a sitting of its own, and one that lapsed has ended by a pause. */
function toVersion3({ lapsed, ...ledger }: Version2) {
    const at = lapsed?.pausedAt;
    return {
        ...ledger,
        timer: ledger.timer && asWholeSitting(ledger.timer),
        ended: lapsed
            ? { timer: asWholeSitting(lapsed), at, tappedAt: at, by: 'pause' }
            : null,
        pastIds: ledger.queue.flatMap(({ write }) =>
            write.kind.startsWith('session.') ? write.id : []
        ),
        queue: ledger.queue.map((entry) => ({
            ...entry,
            write: withTimer(entry.write),
        })),
    };
}

interface Version3 {
    queue: { write: { kind: string; id?: string; fields: { name: string } } }[];
}

/** An unsent paper gains its kind. */
function toVersion4(ledger: Version3) {
    const isMadeAfter = (index: number, id?: string) =>
        ledger.queue
            .slice(index)
            .some(
                ({ write }) => write.kind === 'exam.create' && write.id === id
            );
    const queue = ledger.queue.flatMap((entry, index) => {
        const { write } = entry;
        // Version 1 could clear a date and set it again, but a deleted id now stays deleted.
        if (write.kind === 'exam.delete' && isMadeAfter(index, write.id))
            return [];
        return write.kind === 'exam.create'
            ? { ...entry, write: { ...write, fields: withKind(write.fields) } }
            : entry;
    });
    return { ...ledger, queue };
}

export const LEDGER_MIGRATIONS: Migration[] = [
    toVersion2,
    toVersion3,
    toVersion4,
];
