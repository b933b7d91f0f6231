import { LIMITS, type Mark, toIso } from '@study-timer-friends/rules';

import { Refusal } from '@/errors';
import * as practiceRows from '@/repositories/exams/practice';
import * as sessionRows from '@/repositories/sessions/sessions';
import { changeOwn } from '@/services/account/ownChanges';
import {
    createOwn,
    removeOwn,
    wasRemoved,
} from '@/services/account/ownRecords';
import type { ServiceContext } from '@/services/context';
import { requireSubject } from '@/services/studies/subjects';

import { inColumns, markOf, UNMARKED, type WithMark } from './marks';

type LoggedRow = practiceRows.LoggedPaperRow;
type LoggedPaper = WithMark<Omit<LoggedRow, 'userId'>>;
type PaperChanges = Partial<Omit<LoggedPaper, 'id'>>;

const BLANK = { paper: null, minutes: null, ...UNMARKED };

function toReply(row: practiceRows.ListedPaper) {
    const { id, subjectId, name, paper, date, startedAt, minutes } = row;
    return {
        id,
        sessionId: startedAt === null ? null : id,
        subjectId,
        name,
        paper,
        date,
        // Apps from before papers could be logged sort every one by this.
        startedAt: toIso(startedAt ?? Date.parse(date)),
        minutes,
        mark: markOf(row),
    };
}

const loggedReply = (row: LoggedRow) => toReply({ ...row, startedAt: null });

/** Newest first. A null limit lists them all. */
export async function list(
    { database }: ServiceContext,
    userId: string,
    limit: number | null = LIMITS.practicePapersListed
) {
    return {
        items: (await practiceRows.list(database, { userId, limit })).map(
            toReply
        ),
    };
}

/** Records a session as a practice paper. What is left out stays as it is. */
export function saveTimed(
    context: ServiceContext,
    userId: string,
    sessionId: string,
    details: { name?: string | null; paper?: string | null; mark?: Mark | null }
) {
    const { database } = context;
    const row = { ...inColumns(details), userId, sessionId };
    return changeOwn(context, userId, 'exams:changed', async () => {
        if (!(await sessionRows.find(database, { userId, id: sessionId }))) {
            throw new Refusal('session_not_found');
        }
        const key = { userId, kind: 'paper', id: sessionId } as const;
        if (!(await wasRemoved(context, key)))
            await practiceRows.saveTimed(database, row);
    });
}

async function saveLogged(context: ServiceContext, paper: LoggedRow) {
    const subject = await requireSubject(
        context,
        paper.userId,
        paper.subjectId
    );
    const filed = { ...paper, subjectId: subject.id };
    await practiceRows.saveLogged(context.database, filed);
    return filed;
}

/** A paper that was sat without the timer. It is no session, and earns nothing. */
export function log(
    context: ServiceContext,
    userId: string,
    draft: PaperChanges &
        Pick<LoggedPaper, 'id' | 'subjectId' | 'name' | 'date'>
) {
    const { database } = context;
    const key = { userId, kind: 'paper', id: draft.id } as const;
    return createOwn(context, key, {
        find: () => practiceRows.findLogged(database, userId, draft.id),
        async create() {
            const count = await practiceRows.countLogged(database, userId);
            if (count >= LIMITS.loggedPapersPerUser)
                throw new Refusal('too_many_papers');
            return saveLogged(context, {
                ...BLANK,
                ...inColumns(draft),
                userId,
            });
        },
    }).then(loggedReply);
}

export function updateLogged(
    context: ServiceContext,
    userId: string,
    id: string,
    changes: PaperChanges
) {
    return changeOwn(context, userId, 'exams:changed', async () => {
        const stored = await practiceRows.findLogged(
            context.database,
            userId,
            id
        );
        if (!stored) throw new Refusal('paper_not_found');
        return loggedReply(
            await saveLogged(context, { ...stored, ...inColumns(changes) })
        );
    });
}

/** A timed one leaves the log, and its session stays. */
export function remove(context: ServiceContext, userId: string, id: string) {
    return removeOwn(context, { userId, kind: 'paper', id }, async () => {
        await practiceRows.removeLogged(context.database, userId, id);
        await practiceRows.removeTimed(context.database, userId, id);
    });
}
