import { useStore } from 'zustand';

import { useAccount } from '@/account/AccountContext';
import type { WeekStanding } from '@/viewModels';

import { climbWords } from './leagueWords';

export const useIsTiming = () =>
    useStore(useAccount().ledger, ({ timer }) => timer !== null);

/** A week's standing, with the way to its next tier. */
export function useClimb<Week extends WeekStanding | null>(week: Week) {
    const isTiming = useIsTiming();
    return (
        week && {
            ...week,
            climbText: climbWords({ minutes: week.minutes, isTiming }),
        }
    );
}
