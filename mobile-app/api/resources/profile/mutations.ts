import { useAccountData } from '@/api/AccountDataContext';
import type { Me, OnboardingAnswers, ProfileChanges } from '@/api/types';

/** Changes that the server must check, and so need a connection. */
export function useProfileMutations() {
    const { client, profile, cache } = useAccountData();
    const save = (send: () => Promise<{ data: Me }>) =>
        cache.whileWriting(async () => {
            profile.setState({ me: (await send()).data });
            cache.refetchAfterWrites('people');
        });
    return {
        onboard: (answers: OnboardingAnswers) =>
            save(() => client.completeOnboarding(null, answers)),
        change: (changes: ProfileChanges) =>
            save(() => client.updateMe(null, changes)),
    };
}
