import {
    type AustralianState,
    MINUTE_MS,
    textProblem,
    tidyText,
} from '@study-timer-friends/rules';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';

import { useAccountData } from '@/api/AccountDataContext';
import { Refusal } from '@/api/errors';
import { keys } from '@/api/resources/keys';
import { useDebounced } from '@/hooks/useDebounced';

const TYPING_PAUSE_MS = 120;
const briefly = { gcTime: 5 * MINUTE_MS };

export function useSchoolSearch(typed: string) {
    const { client } = useAccountData();
    const q = useDebounced(typed.trim(), TYPING_PAUSE_MS);
    return useQuery({
        ...briefly,
        queryKey: [...keys.lookup, 'schools', q],
        queryFn: async () => (await client.searchSchools({ q })).data.items,
        enabled: q !== '',
        placeholderData: keepPreviousData,
    });
}

export function useUniversitySearch(typed: string) {
    const { client } = useAccountData();
    const q = useDebounced(typed.trim(), TYPING_PAUSE_MS);
    return useQuery({
        ...briefly,
        queryKey: [...keys.lookup, 'universities', q],
        queryFn: async () =>
            (await client.searchUniversities({ q })).data.items,
        placeholderData: keepPreviousData,
    });
}

type CourseFilter = {
    state: AustralianState;
    yearGroup: number;
    ib: boolean;
    senior: boolean;
};

export function useCourses(filter: CourseFilter | null) {
    const { client } = useAccountData();
    return useQuery({
        ...briefly,
        queryKey: [...keys.lookup, 'courses', filter],
        queryFn: filter
            ? async () => (await client.listSubjects(filter)).data.items
            : skipToken,
        placeholderData: keepPreviousData,
    });
}

/** Null if it is free. Undefined until the server has answered for exactly this nickname. */
export function useNicknameProblem(typed: string): string | null | undefined {
    const { client } = useAccountData();
    const settled = useDebounced(typed, 2 * TYPING_PAUSE_MS);
    const nickname = tidyText('nickname', settled);
    const { data } = useQuery({
        gcTime: 0,
        queryKey: [...keys.nicknames, nickname],
        queryFn: () =>
            client.checkNickname({ nickname }).then(
                ({ data }) =>
                    data.available
                        ? null
                        : 'That nickname is taken. Try another.',
                (error) => {
                    if (error instanceof Refusal) return error.message;
                    throw error;
                }
            ),
        enabled: textProblem('nickname', nickname) === null,
    });
    return settled === typed ? data : undefined;
}

export function useCredits() {
    const { client } = useAccountData();
    return useQuery({
        ...briefly,
        queryKey: [...keys.lookup, 'credits'],
        queryFn: async () => (await client.getCredits()).data.items,
    });
}
