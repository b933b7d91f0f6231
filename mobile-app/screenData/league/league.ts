import { weekEndsAt } from '@study-timer-friends/rules';
import { useState } from 'react';

import { useAccount } from '@/account/AccountContext';
import { useProfile, useToday } from '@/api/resources/account/queries';
import { useLastWeek, useLeagueRefresh } from '@/api/resources/league/queries';
import { useWeekOf } from '@/api/resources/sessions/queries';
import type { LeagueScreen } from '@/components/league/LeagueScreen';
import { useTicking } from '@/hooks/useTicking';
import type { ScreenData } from '@/screenData/ScreenData';
import { useSafetyActions } from '@/screenData/squads/safety';
import {
    useJustFinished,
    useTimerPresentation,
} from '@/screenData/timer/timer';
import type { SubjectTag } from '@/viewModels';
import { timeLeft } from '@/wording';

import { useClimb } from './climb';
import {
    useDivisionBoard,
    useSubjectLeaders,
    useUniversityLeaders,
} from './leagueBoards';
import { closingWords, resultSummary } from './leagueWords';

function useIsCovered() {
    const face = useTimerPresentation()?.face ?? 'bar';
    return useJustFinished() !== null || face !== 'bar';
}

export function useLeagueData(
    focused: boolean
): ScreenData<
    typeof LeagueScreen,
    | 'onOpenFocus'
    | 'onOpenSettings'
    | 'onOpenPoints'
    | 'onOpenPastWeeks'
    | 'onMenuOpen'
> {
    const account = useAccount();
    const { subjects, timezone, shareLeaderboards } = useProfile();
    const today = useToday();
    const { standing, sessions, load } = useWeekOf(today);
    const [tab, onTab] = useState<'division' | 'subjects' | 'universities'>(
        'division'
    );
    const [subjectId, setSubjectId] = useState<string | null>(null);
    const subject = subjects.find(({ id }) => id === subjectId) ?? subjects[0];
    const watched = !useIsCovered() && focused;
    const lastWeek = useLastWeek(watched).data?.result;
    const boards = {
        division: useDivisionBoard(watched, lastWeek?.minutes),
        subjects: useSubjectLeaders(subject, {
            shown: tab === 'subjects',
            watched,
        }),
        universities: useUniversityLeaders({
            shown: tab === 'universities',
            watched,
        }),
    };
    const left = useTicking(() =>
        timeLeft(Math.max(0, weekEndsAt(today, timezone) - account.clock.now()))
    );
    const { rankText, race, offBoards, segmentChange } = boards.division;
    const week = useClimb(standing);
    return {
        standing: week && {
            week,
            rankText,
            race,
            timeLeft: left,
            partial: !load.hasData,
            includesWaiting: sessions.some(
                (one) => one.waiting && one.source === 'timed'
            ),
        },
        lastWeekText: lastWeek
            ? `Last week: ${resultSummary(lastWeek)}`
            : undefined,
        lastWeekCloses: lastWeek ? closingWords(lastWeek, timezone) : null,
        segmentChange,
        offBoards,
        onRefresh: useLeagueRefresh(),
        hidden: !shareLeaderboards,
        tab,
        onTab,
        board: boards[tab],
        subjects,
        subjectId: subject?.id ?? '',
        onSubject: ({ id }: SubjectTag) => setSubjectId(id),
        safety: useSafetyActions(),
    };
}
