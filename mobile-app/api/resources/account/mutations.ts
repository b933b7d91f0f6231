import { useAccountData } from '@/api/AccountDataContext';
import { Refusal } from '@/api/errors';
import { keys } from '@/api/resources/keys';
import type { Me, OnboardingAnswers, ProfileChanges } from '@/api/types';

export const isNicknameRefusal = (error: unknown): error is Refusal =>
    error instanceof Refusal &&
    ['nickname_taken', 'name_not_allowed'].includes(error.code);

/** Changes that the server must check, and so need a connection. */
export function useProfileMutations() {
    const { client, profile, cache } = useAccountData();
    const save = (send: () => Promise<{ data: Me }>) =>
        cache.whileWriting(async () => {
            try {
                profile.setState({ me: (await send()).data });
            } catch (error) {
                // Its field was last told that it was free.
                if (isNicknameRefusal(error)) {
                    const asked = { queryKey: keys.nicknames };
                    cache.queryClient.setQueriesData(asked, error.message);
                }
                throw error;
            }
            cache.refetchAfterWrites('people');
        });
    return {
        onboard: (answers: OnboardingAnswers) =>
            save(() => client.completeOnboarding(null, answers)),
        async change(changes: ProfileChanges) {
            await save(() => client.updateMe(null, changes));
            if (changes.subjectChanges?.moves) {
                cache.refetchAfterWrites('sessions', 'tasks', 'exams');
            }
        },
    };
}
