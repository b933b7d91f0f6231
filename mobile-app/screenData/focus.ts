import { sitsFinalExams } from '@study-timer-friends/rules';
import { useStore } from 'zustand';

import { useAccount } from '@/account/AccountContext';
import {
    useProfile,
    useSubjectLookup,
    useToday,
} from '@/api/resources/profile/queries';
import { totalMinutes } from '@/api/resources/sessions/known';
import { useWeekOf } from '@/api/resources/sessions/queries';
import type { Focus } from '@/components/screens/Focus';
import { timeText } from '@/device/clockText';
import { haptic } from '@/device/haptics';
import type { SubjectTag } from '@/viewModels';

import { upcomingExams } from './present/exams';
import { choiceOf, subjectTotalsOf } from './present/sessions';
import type { ScreenData } from './ScreenData';
import { startTimerOn } from './startTimer';
import { useSyncState } from './syncState';
import { useTakenOverNotice } from './takenOver';
import { useElsewhere, useTimerIsAside } from './timer';

export function useFocusData(): ScreenData<
    typeof Focus,
    'onOpenSession' | 'onOpenExams' | 'onOpenLeague' | 'onOpenSync'
> {
    const account = useAccount();
    const { preferences } = account;
    const { subjects, yearGroup, timezone } = useProfile();
    const find = useSubjectLookup();
    const today = useToday();
    const { sessions, standing, load } = useWeekOf(today);
    const { subjectId, examOfferDismissed } = useStore(preferences);
    const elsewhere = useElsewhere();

    const timing = useTimerIsAside();

    const chosen = subjects.find(({ id }) => id === subjectId) ?? subjects[0];
    const ofToday = sessions.filter((session) => session.localDate === today);
    const [nextExam] = upcomingExams(subjects, today);
    return {
        subjects,
        chosenId: chosen?.id ?? null,
        todayMinutes: standing && totalMinutes(ofToday),
        todayTotals: subjectTotalsOf(ofToday, find),
        week: standing,
        weekLoad: load,
        nextExam: nextExam ?? null,
        offersExams:
            sitsFinalExams(yearGroup) && !nextExam && !examOfferDismissed,
        sync: useSyncState(),
        elsewhereText: timing
            ? null
            : elsewhere &&
              `${elsewhere.subjectName}, since ${timeText(elsewhere.startedAt, timezone)}. Taking over saves that session.`,
        takenOver: useTakenOverNotice(),
        onChoose({ id }: SubjectTag) {
            haptic('tap');
            preferences.setState({ subjectId: id });
        },
        onStart: () => chosen && startTimerOn(account, chosen),
        onTakeOver() {
            if (chosen && account.timer.startInstead(choiceOf(chosen)))
                haptic('start');
        },
        timing,
        onShowTimer: account.timer.show,
        onDismissExamOffer: () =>
            preferences.setState({ examOfferDismissed: true }),
        onDismissTakenOver: account.timer.dismissTakenOver,
    };
}
