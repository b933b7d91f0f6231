// Each step names the shape that it reads, since today's types have moved on.
import { paperFromDate } from './exams/examDatesOfVersion1';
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

interface Version2 {
    queue: { write: { kind: string; at?: number } }[];
}

/** A Take over queued by version 1 has only the time of its tap. */
function toVersion3(ledger: Version2) {
    return {
        ...ledger,
        queue: ledger.queue.map(({ write, ...entry }) => ({
            ...entry,
            write:
                write.kind === 'timer.takeOver'
                    ? { runningSince: write.at, ...write }
                    : write,
        })),
    };
}

export const LEDGER_MIGRATIONS: Migration[] = [toVersion2, toVersion3];
