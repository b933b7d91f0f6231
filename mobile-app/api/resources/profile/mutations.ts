import { useAccountData } from '@/api/AccountDataContext';
import type { Me, OnboardingAnswers, ProfileChanges } from '@/api/types';

/** Changes that the server must check, and so need a connection. */
export function useProfileMutations() {
    const { client, profile, cache } = useAccountData();
    function store({ data: me }: { data: Me }) {
        profile.setState({ me });
        void cache.refetch('people');
    }
    return {
        onboard: (answers: OnboardingAnswers) =>
            client.completeOnboarding(null, answers).then(store),
        change: (changes: ProfileChanges) =>
            client.updateMe(null, changes).then(store),
    };
}
