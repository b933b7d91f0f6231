import { formatMinutes, LIMITS } from '@study-timer-friends/rules';

import {
    useDivision,
    useSubjectBoard,
    useUniversityBoard,
} from '@/api/resources/league';
import { useLoad } from '@/api/resources/load';
import { useProfile } from '@/api/resources/profile/queries';
import type { BoardLine, SubjectTag } from '@/viewModels';
import { counted, SEGMENT_NAMES } from '@/wording';

function personLine(
    row: { userId: string; nickname: string; rank: number | null },
    ownId: string,
    score: string,
    detail = ''
): BoardLine {
    const { userId: id, nickname: name, rank } = row;
    return { id, name, rank, score, detail, own: id === ownId };
}

export function useDivisionBoard() {
    const me = useProfile();
    const query = useDivision();
    const division = query.data;
    const lines = (division?.items ?? []).map((row) =>
        personLine(row, me.id, `${row.points} pts`, row.tier)
    );
    const segment = division?.segment ?? me.segment ?? 'friends';
    return {
        rank: division?.rank ?? null,
        load: useLoad(query),
        lines,
        ownLine: null,
        empty: {
            title: 'No division yet',
            description: `Time a session of ${LIMITS.minCountedMin} minutes or more to take your place this week.`,
        },
        footnote:
            lines.length === 1
                ? `Only you so far. Others join as they finish their first session of the week, up to ${LIMITS.divisionSeats}.`
                : `${SEGMENT_NAMES[segment]} league`,
    };
}

export function useSubjectLeaders(
    subject: SubjectTag | undefined,
    shown: boolean
) {
    const me = useProfile();
    const query = useSubjectBoard(
        subject?.id ?? '',
        shown && subject !== undefined
    );
    const { items = [], own, participants = 0 } = query.data ?? {};
    const lines = items.map((row) =>
        personLine(row, me.id, formatMinutes(row.minutes))
    );
    const self = { userId: me.id, nickname: me.nickname ?? '' };
    const sofar =
        participants === 0 ? 'Nobody has yet.' : `${participants} so far.`;
    const ownTime = own ? ` You’re on ${formatMinutes(own.minutes)}.` : '';
    return {
        load: useLoad(query),
        lines,
        ownLine:
            own && !lines.some((line) => line.own)
                ? personLine(
                      { ...self, rank: own.rank },
                      me.id,
                      formatMinutes(own.minutes)
                  )
                : null,
        empty: {
            title: 'This board needs more people',
            description: `It opens once ${LIMITS.boardOpensAt} have timed ${subject?.name ?? 'it'} this week. ${sofar}${ownTime}`,
        },
        footnote: `${counted(participants, 'person', 'people')} timed it this week`,
    };
}

export function useUniversityLeaders(shown: boolean) {
    const { universityId } = useProfile();
    const query = useUniversityBoard(shown);
    return {
        load: useLoad(query),
        lines: (query.data?.items ?? []).map((row) => ({
            id: row.universityId,
            name: row.shortName,
            rank: row.rank,
            score: formatMinutes(row.minutes),
            detail: `${row.name} · ${counted(row.activeStudents, 'student')}`,
            own: row.universityId === universityId,
        })),
        ownLine: null,
        empty: {
            title: 'No universities yet',
            description:
                'They’re ranked by the hours that their students time this week.',
        },
        footnote: null,
    };
}
