import { useToday } from '@/api/resources/account/queries';
import { useWeekOf } from '@/api/resources/sessions/queries';
import type { FocusScreen } from '@/components/timer/FocusScreen';
import { useInstallHint } from '@/screenData/account/installHint';
import { useSyncState } from '@/screenData/account/syncState';
import { useFocusExams } from '@/screenData/exams/focusExams';
import { useTimetable } from '@/screenData/exams/timetable';
import { useClimb } from '@/screenData/league/climb';
import type { ScreenData } from '@/screenData/ScreenData';
import { useStudyingFriends } from '@/screenData/squads/studyingFriends';

import { useDayTotal } from './dayTotals';
import { useDailyGoal, useStarterData } from './starter';
import { useTakenOverNotice } from './takenOver';
import { useTimerAside } from './timer';

export function useFocusData(): ScreenData<
    typeof FocusScreen,
    | 'otherTimer'
    | 'onOpenSession'
    | 'onOpenExams'
    | 'onAddPapers'
    | 'onOpenYear'
    | 'onOpenLeague'
    | 'onOpenSync'
> {
    const today = useToday();
    const { standing, load } = useWeekOf(today);
    const timer = useTimerAside();

    const timetable = useTimetable();
    const starter = useStarterData(timetable);
    return {
        today: {
            day: useDayTotal(timer),
            goal: useDailyGoal(),
            studying: useStudyingFriends(),
        },
        starter: timer ? null : starter,
        week: useClimb(standing),
        weekLoad: load,
        exams: useFocusExams(timetable),
        installHint: useInstallHint(),
        sync: useSyncState(),
        takenOver: useTakenOverNotice(),
    };
}
