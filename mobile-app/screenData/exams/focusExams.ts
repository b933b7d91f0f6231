import { daysBetween, sitsFinalExams } from '@study-timer-friends/rules';
import { useStore } from 'zustand';

import { useAccount } from '@/account/AccountContext';
import { useProfile } from '@/api/resources/account/queries';
import type { FocusExams } from '@/components/timer/FocusScreen';

import { useRecentStudy } from './recentStudy';
import { useTimetable } from './timetable';

const DONE_SHOWN_DAYS = 14;

/** What Focus says of the user's exams: the next day's papers, that they are over, or an offer. */
export function useFocusExams(): FocusExams {
    const { preferences } = useAccount();
    const { yearGroup } = useProfile();
    const dismissed = useStore(
        preferences,
        (state) => state.examOfferDismissed
    );
    const { ahead, done, today, load } = useTimetable();
    const last = ahead.length === 0 ? done.at(-1) : undefined;
    const hasNone = load.hasData && ahead.length + done.length === 0;
    return {
        next: ahead
            .filter(({ date }) => date === ahead[0]?.date)
            .map(({ line }) => line),
        suggestion: useRecentStudy(ahead).suggestion,
        allDone:
            last !== undefined &&
            daysBetween(last.date, today) <= DONE_SHOWN_DAYS,
        offered: hasNone && sitsFinalExams(yearGroup) && !dismissed,
        onDismissOffer: () =>
            preferences.setState({ examOfferDismissed: true }),
    };
}
