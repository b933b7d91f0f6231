import {
    kindName,
    localDate,
    localTime,
    type Mark,
    percentOf,
    splitExams,
    wholeMinutes,
} from '@study-timer-friends/rules';

import type { Account } from '@/services/account/accounts';
import * as profiles from '@/services/account/profiles';
import type { ServiceContext } from '@/services/context';
import * as exams from '@/services/exams/exams';
import * as practice from '@/services/exams/practice';

import { type Columns, csvOf } from './csv';
import { type ExportedSession, sessionPages } from './sessionPages';

// Each time is on the wall of the zone in which its session was saved.
const SESSION_COLUMNS: Columns<ExportedSession> = {
    Date: ({ startedAt, timezone }) => localDate(startedAt, timezone),
    Start: ({ startedAt, timezone }) => localTime(startedAt, timezone),
    End: ({ endedAt, timezone }) => localTime(endedAt, timezone),
    Minutes: ({ durationMin }) => durationMin,
    Subject: ({ subjectName }) => subjectName,
    Note: ({ note }) => note,
    'Paused minutes': ({ pausedMs }) => wholeMinutes(pausedMs),
    Type: ({ source }) => (source === 'added' ? 'Added' : 'Timed'),
    'Earns points': ({ counted }) => (counted ? 'Yes' : 'No'),
    'Time zone': ({ timezone }) => timezone,
};

export const sessionsCsv = (context: ServiceContext, { id }: Account) =>
    csvOf(SESSION_COLUMNS, sessionPages(context, id));

interface MarkedPaper {
    date: string;
    subjectId: string;
    type: string;
    name: string | null;
    paper?: string | null;
    minutes?: number | null;
    mark: Mark | null;
}

/** Every practice paper, and every exam that has been sat or marked, newest first. */
export async function marksCsv(
    context: ServiceContext,
    { id, timezone }: Account
) {
    const me = await profiles.read(context, id);
    const names = new Map(
        [...me.subjects, ...me.droppedSubjects].map(({ id, name }) => [
            id,
            name,
        ])
    );
    const { ahead, done } = splitExams(
        (await exams.list(context, id)).items,
        context.clock(),
        timezone
    );
    const results = [...done, ...ahead.filter(({ mark }) => mark)];
    const practised = (await practice.list(context, id, null)).items;
    const papers: MarkedPaper[] = [
        ...results.map((exam) => ({ ...exam, type: kindName(exam.kind, me) })),
        ...practised.map((paper) => ({ ...paper, type: 'Practice' })),
    ];
    const columns: Columns<MarkedPaper> = {
        Date: ({ date }) => date,
        Subject: ({ subjectId }) => names.get(subjectId) ?? subjectId,
        Type: ({ type }) => type,
        Name: ({ name }) => name,
        Paper: ({ paper }) => paper,
        Mark: ({ mark }) => mark?.score,
        'Out of': ({ mark }) => mark?.outOf,
        Percent: ({ mark }) => mark && percentOf(mark),
        Minutes: ({ minutes }) => minutes,
    };
    return csvOf(columns, [
        papers.sort((a, b) => b.date.localeCompare(a.date)),
    ]);
}
