import {
    daysBetween,
    finalThatEndsYear,
    sitsFinalExams,
    yearOf,
} from '@study-timer-friends/rules';
import { useStore } from 'zustand';

import { useAccount } from '@/account/AccountContext';
import { useProfile } from '@/api/resources/account/queries';
import type { FocusExams } from '@/components/timer/FocusCard';

import { nounOf } from './examWords';
import type { Timetable } from './timetable';

const DONE_SHOWN_DAYS = 14;

/** What Focus says of the user's exams: the next day's papers, that they are over, or an offer. */
export function useFocusExams({
    ahead,
    done,
    today,
    load,
}: Timetable): FocusExams {
    const { preferences } = useAccount();
    const me = useProfile();
    const dismissed = useStore(
        preferences,
        (state) => state.examOfferDismissed
    );

    const [first] = ahead;
    const lastFinal = finalThatEndsYear({ ahead, done }, today);
    const isAsked = load.hasData && !first && !lastFinal && !dismissed;
    const firstOffer = sitsFinalExams(me.yearGroup)
        ? 'Add your exam dates'
        : null;
    return {
        next: ahead
            .filter(({ date }) => date === first?.date)
            // Start is the one way to begin here.
            .map(({ line }) => ({ ...line, onPractise: null })),
        nextCaption: `Next ${nounOf(first?.kind ?? 'final', me)}`,

        endedYear:
            lastFinal && daysBetween(lastFinal.date, today) <= DONE_SHOWN_DAYS
                ? yearOf(lastFinal.date)
                : null,
        offer: isAsked
            ? done.length > 0
                ? 'Add your next dates'
                : firstOffer
            : null,
        onDismissOffer: () =>
            preferences.setState({ examOfferDismissed: true }),
    };
}
