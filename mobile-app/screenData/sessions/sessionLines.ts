/** Turns sessions into the plain data that more than one screen shows. */
import {
    formatMinutes,
    LIMITS,
    type UncountedReason,
    wholeMinutes,
} from '@study-timer-friends/rules';

import { joinBySubject } from '@/api/resources/sessions/joined';
import {
    type KnownSession,
    totalMinutes,
} from '@/api/resources/sessions/known';
import type { PracticePaper } from '@/api/types';
import { timesText } from '@/device/clockText';
import { markText, practiceTitle } from '@/screenData/exams/examWords';
import type {
    SessionLine,
    StudyDay,
    SubjectTag,
    SubjectTotal,
} from '@/viewModels';
import { dayTitle } from '@/wording';

export type FindSubject = (id: string) => SubjectTag | undefined;

export function subjectTagOf(
    { subjectId, subjectName }: { subjectId: string; subjectName: string },
    find: FindSubject
): SubjectTag {
    return (
        find(subjectId) ?? { id: subjectId, name: subjectName, colour: null }
    );
}

export const choiceOf = ({ id, name }: SubjectTag) => ({
    subjectId: id,
    subjectName: name,
});

const WHY_NO_POINTS: Record<UncountedReason, string | null> = {
    // Its badge says so.
    added: null,
    too_short: `No points: under ${LIMITS.minCountedMin} min`,
    synced_late: 'No points: synced after its week',
    clock: 'No points: the clock was wrong',
    voided: 'No points: removed by a moderator',
};

function caveatsOf({ uncountedReason, overlapMin }: KnownSession): string[] {
    return [
        uncountedReason && WHY_NO_POINTS[uncountedReason],
        overlapMin > 0
            ? `${formatMinutes(overlapMin)} overlaps another session, and counts once`
            : null,
    ].filter((caveat) => caveat !== null);
}

export function sessionLineOf(
    session: KnownSession,
    find: FindSubject
): SessionLine {
    const { id, localDate, durationMin, note, waiting, timezone } = session;
    const pausedMin = wholeMinutes(session.pausedMs);
    return {
        id,
        localDate,
        durationMin,
        note,
        waiting,
        subject: subjectTagOf(session, find),
        times: timesText(session.startedAt, session.endedAt, timezone),
        pausedText: pausedMin > 0 ? `${formatMinutes(pausedMin)} paused` : null,
        added: session.source === 'added',
        refused: session.refusal !== null,
        caveats: caveatsOf(session),
    };
}

export function groupSessions(
    sessions: KnownSession[],
    by: 'localDate' | 'subjectId'
): [string, [KnownSession, ...KnownSession[]]][] {
    const groups = new Map<string, [KnownSession, ...KnownSession[]]>();
    for (const session of sessions) {
        const group = groups.get(session[by]);
        if (group) group.push(session);
        else groups.set(session[by], [session]);
    }
    return [...groups];
}

function paperTextOf(paper: PracticePaper | undefined) {
    if (!paper) return undefined;
    return `${practiceTitle(paper)} · ${paper.mark ? markText(paper.mark) : 'no mark yet'}`;
}

export function studyDaysOf(
    sessions: KnownSession[],
    today: string,
    find: FindSubject,
    papers: PracticePaper[]
): StudyDay[] {
    const bySession = new Map(papers.map((paper) => [paper.sessionId, paper]));
    return groupSessions(sessions, 'localDate')
        .map(([date, ofDay]) => ({
            date,
            title: dayTitle(date, today),
            minutes: totalMinutes(ofDay),
            sessions: joinBySubject(ofDay).map((session) => ({
                ...sessionLineOf(session, find),
                paperText: paperTextOf(bySession.get(session.id)),
            })),
        }))
        .filter((day) => day.sessions.length > 0);
}

/** Most studied first. */
export function subjectTotalsOf(
    sessions: KnownSession[],
    find: FindSubject
): SubjectTotal[] {
    return groupSessions(sessions, 'subjectId')
        .map(([, ofSubject]) => ({
            ...subjectTagOf(ofSubject[0], find),
            minutes: totalMinutes(ofSubject),
        }))
        .filter(({ minutes }) => minutes > 0)
        .sort((a, b) => b.minutes - a.minutes);
}
