import { formatMinutes, weekEndsAt } from '@study-timer-friends/rules';
import { useState } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/account/AccountContext';
import { useLastWeek } from '@/api/resources/league';
import { useProfile, useToday } from '@/api/resources/profile/queries';
import { useWeekOf } from '@/api/resources/sessions/queries';
import type { League } from '@/components/screens/League';
import { useTicking } from '@/hooks/useTicking';
import type { SubjectTag } from '@/viewModels';
import { counted, ordinal, timeLeft } from '@/wording';

import {
    useDivisionBoard,
    useSubjectLeaders,
    useUniversityLeaders,
} from './leagueBoards';
import { useSafetyActions } from './safety';
import type { ScreenData } from './ScreenData';

const rankText = (rank: number | null, size: number) =>
    rank === null ? null : `${ordinal(rank)} of ${size}`;

function useLastWeekResult() {
    const { preferences } = useAccount();
    const result = useLastWeek().data?.result;
    const seen = useStore(preferences, (state) => state.seenResultOf);
    if (!result) return { lastWeek: null, onLastWeekSeen() {} };
    const parts = [
        rankText(result.rank, result.size),
        counted(result.points, 'point'),
        formatMinutes(result.minutes),
    ];
    return {
        lastWeek: {
            tier: result.tier,
            summary: parts.filter(Boolean).join(' · '),
            unseen: seen !== result.weekKey,
        },
        onLastWeekSeen: () =>
            preferences.setState({ seenResultOf: result.weekKey }),
    };
}

export function useLeagueData(): ScreenData<
    typeof League,
    'onOpenFocus' | 'onOpenSettings'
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
    const boards = {
        division: useDivisionBoard(),
        subjects: useSubjectLeaders(subject, tab === 'subjects'),
        universities: useUniversityLeaders(tab === 'universities'),
    };
    const left = useTicking(() =>
        timeLeft(Math.max(0, weekEndsAt(today, timezone) - account.clock.now()))
    );
    const { rank, lines } = boards.division;
    return {
        standing: standing && {
            week: standing,
            rankText: rankText(rank, lines.length),
            timeLeft: left,
            partial: !load.hasData,
            includesWaiting: sessions.some(
                (one) => one.waiting && one.source === 'timed'
            ),
        },
        ...useLastWeekResult(),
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
