import { sitsFinalExams } from '@study-timer-friends/rules';
import { useStore } from 'zustand';

import { useAccount } from '@/account/AccountContext';
import { useProfile, useToday } from '@/api/resources/profile/queries';
import { useWeekOf } from '@/api/resources/sessions/queries';
import type { Focus } from '@/components/screens/Focus';
import { timeText } from '@/device/clockText';

import { useDayTotal } from './dayTotals';
import { useStudyingLine } from './friends';
import { upcomingExams } from './present/exams';
import type { ScreenData } from './ScreenData';
import { useDailyGoal, useStarterData } from './starter';
import { useSyncState } from './syncState';
import { useTakenOverNotice } from './takenOver';
import { useElsewhere, useTimerAside } from './timer';

export function useFocusData(): ScreenData<
    typeof Focus,
    'onOpenSession' | 'onOpenExams' | 'onOpenLeague' | 'onOpenSync'
> {
    const { preferences, timer: commands } = useAccount();
    const { subjects, yearGroup, timezone } = useProfile();
    const today = useToday();
    const { standing, load } = useWeekOf(today);
    const offerDismissed = useStore(
        preferences,
        (state) => state.examOfferDismissed
    );
    const timer = useTimerAside();
    const elsewhere = useElsewhere();
    const starter = useStarterData(elsewhere !== null);
    const [nextExam] = upcomingExams(subjects, today);
    return {
        today: {
            day: useDayTotal(timer),
            goal: useDailyGoal(),
            studyingLine: useStudyingLine(),
        },
        starter: timer ? null : starter,
        week: standing,
        weekLoad: load,
        nextExam: nextExam ?? null,
        offersExams: sitsFinalExams(yearGroup) && !nextExam && !offerDismissed,
        sync: useSyncState(),
        elsewhereText: timer
            ? null
            : elsewhere &&
              `${elsewhere.subjectName}, since ${timeText(elsewhere.startedAt, timezone)}. Taking over saves that session.`,
        takenOver: useTakenOverNotice(),
        onDismissExamOffer: () =>
            preferences.setState({ examOfferDismissed: true }),
        onDismissTakenOver: commands.dismissTakenOver,
    };
}
