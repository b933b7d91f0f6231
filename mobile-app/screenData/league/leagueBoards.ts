import {
    formatMinutes,
    LIMITS,
    type Segment,
    type Tier,
    withRanks,
} from '@study-timer-friends/rules';

import { useProfile } from '@/api/resources/account/queries';
import {
    type Interest,
    useDivision,
    useSubjectBoard,
    useUniversityBoard,
} from '@/api/resources/league/queries';
import { useLoad } from '@/api/resources/load';
import type { Me } from '@/api/types';
import type { BoardLine, SubjectTag } from '@/viewModels';
import { counted, placeText, SEGMENT_NAMES } from '@/wording';

import { useIsTiming } from './climb';
import { raceWords } from './leagueWords';

function personLine(
    row: { userId: string; nickname: string; rank: number | null; tier?: Tier },
    ownId: string,
    score: string
): BoardLine {
    const { userId: id, nickname: name, rank, tier } = row;
    return { id, name, rank, score, tier, own: id === ownId };
}

/** A seat keeps its segment, and its university, until the week ends. */
function segmentChangeWords(
    seated: Segment,
    { segment, universityId, universityName }: Me
) {
    if (!segment || segment === seated) return null;
    return {
        title: `This week you stay in the ${SEGMENT_NAMES[seated]} league`,
        detail: universityId
            ? `From Monday, your hours count for ${universityName}.`
            : `From Monday, you’re in the ${SEGMENT_NAMES[segment]} league.`,
    };
}

export function useDivisionBoard(watched: boolean, lastWeekMinutes?: number) {
    const me = useProfile();
    const isTiming = useIsTiming();
    const query = useDivision({ shown: true, watched });
    const division = query.data;
    const { items = [], rank, minutes = 0, offBoards = null } = division ?? {};
    const rivals = items.filter(({ userId }) => userId !== me.id);
    // Off the boards, the user follows the others with no rank, and takes no medal.
    const rows = offBoards
        ? [
              ...withRanks(
                  rivals.map(({ rank, ...row }) => row),
                  ({ points }) => points
              ),
              ...items
                  .filter(({ userId }) => userId === me.id)
                  .map((row) => ({ ...row, rank: null })),
          ]
        : items;
    const lines = rows.map((row) => ({
        ...personLine(row, me.id, `${row.points} pts`),
        scoreless: row.points === 0,
    }));
    const segment = division?.segment ?? me.segment ?? 'friends';
    return {
        offBoards,
        segmentChange: segmentChangeWords(segment, me),
        rankText: rank && !offBoards ? placeText(rank, lines.length) : null,
        race:
            rank && !offBoards
                ? raceWords({ minutes, isTiming, lastWeekMinutes }, rivals)
                : null,
        load: useLoad(query),
        lines,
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

interface Entrant {
    userId: string;
    nickname: string;
    minutes: number;
    rank: number | null;
}

/** The leaders, and a viewer who is further down, or hidden from everyone else. */
function withViewer(leaders: Entrant[], viewer?: Entrant | null): Entrant[] {
    if (
        !viewer ||
        leaders.length === 0 ||
        leaders.some(({ userId }) => userId === viewer.userId)
    )
        return leaders;
    if (viewer.rank === null || viewer.rank > leaders.length)
        return [...leaders, viewer];
    return withRanks(
        [...leaders, viewer].map(({ rank, ...row }) => row),
        ({ minutes }) => minutes
    );
}

export function useSubjectLeaders(
    subject: SubjectTag | undefined,
    { shown, watched }: Interest
) {
    const me = useProfile();
    const query = useSubjectBoard(subject?.id ?? '', {
        shown: shown && subject !== undefined,
        watched,
    });
    const { items = [], own, participants = 0 } = query.data ?? {};
    const lines = withViewer(
        items,
        own && { ...own, userId: me.id, nickname: me.nickname ?? '' }
    ).map((row) => personLine(row, me.id, formatMinutes(row.minutes)));

    const sofar =
        participants === 0 ? 'Nobody has yet.' : `${participants} so far.`;
    const ownTime = own ? ` You’re on ${formatMinutes(own.minutes)}.` : '';
    return {
        load: useLoad(query),
        lines,
        empty: {
            title: 'This board needs more people',
            description: `It opens once ${LIMITS.boardOpensAt} have timed ${subject?.name ?? 'it'} this week. ${sofar}${ownTime}`,
        },
        footnote: `${counted(participants, 'person', 'people')} timed it this week`,
    };
}

export function useUniversityLeaders(interest: Interest) {
    const { universityId, universityName } = useProfile();
    const query = useUniversityBoard(interest);
    return {
        load: useLoad(query),
        lines: (query.data?.items ?? []).map((row) => ({
            id: row.universityId,
            name: row.name,
            rank: row.rank,
            score: formatMinutes(row.minutes),
            university: {
                shortName: row.shortName,
                students: counted(row.activeStudents, 'student'),
            },
            own: row.universityId === universityId,
        })),
        empty: {
            title: 'No universities yet',
            description:
                'They’re ranked by the hours that their students time this week.',
        },
        footnote:
            universityName && !universityId
                ? `${universityName} isn’t listed, so it isn’t on this board.`
                : null,
    };
}
