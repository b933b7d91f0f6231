import { useAccount } from '@/account/AccountContext';
import { useProfile, useToday } from '@/api/resources/profile/queries';
import { useWeekOf } from '@/api/resources/sessions/queries';
import type { Focus } from '@/components/screens/Focus';
import { timeText } from '@/device/clockText';

import { useDayTotal } from './dayTotals';
import { useFocusExams } from './focusExams';
import { useStudyingLine } from './friends';
import { useInstallHint } from './installHint';
import type { ScreenData } from './ScreenData';
import { useDailyGoal, useStarterData } from './starter';
import { useSyncState } from './syncState';
import { useTakenOverNotice } from './takenOver';
import { useElsewhere, useTimerAside } from './timer';

export function useFocusData(): ScreenData<
    typeof Focus,
    | 'onOpenSession'
    | 'onOpenExams'
    | 'onAddPapers'
    | 'onOpenLeague'
    | 'onOpenSync'
> {
    const { timer: commands } = useAccount();
    const { timezone } = useProfile();
    const today = useToday();
    const { standing, load } = useWeekOf(today);
    const timer = useTimerAside();
    const elsewhere = useElsewhere();
    const starter = useStarterData(elsewhere !== null);
    return {
        today: {
            day: useDayTotal(timer),
            goal: useDailyGoal(),
            studyingLine: useStudyingLine(),
        },
        starter: timer ? null : starter,
        week: standing,
        weekLoad: load,
        exams: useFocusExams(),
        installHint: useInstallHint(),
        sync: useSyncState(),
        elsewhereText: timer
            ? null
            : elsewhere &&
              `${elsewhere.subjectName}, since ${timeText(elsewhere.startedAt, timezone)}. Taking over saves that session.`,
        takenOver: useTakenOverNotice(),
        onDismissTakenOver: commands.dismissTakenOver,
    };
}
