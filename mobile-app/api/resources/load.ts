import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { Unreachable } from '@/api/errors';
import type { Load } from '@/viewModels';

import { isLoaded } from './loadState';

type QueryState = Pick<
    UseQueryResult,
    | 'dataUpdatedAt'
    | 'isPlaceholderData'
    | 'error'
    | 'failureReason'
    | 'isFetching'
> & {
    refetch: () => unknown;
};

/** What a screen needs to say about a query that is slow or has failed. */
export function useLoad(query: QueryState) {
    const { isFetching, refetch } = query;
    // The first failure is shown while the second try is still under way.
    const error = query.error ?? query.failureReason;
    const hasData = isLoaded(query) || query.isPlaceholderData;
    return useMemo(
        (): Load => ({
            hasData,
            busy: isFetching,
            failure: error && {
                offline: error instanceof Unreachable,
                message: error.message,
            },
            retry: () => void refetch(),
        }),
        [hasData, isFetching, error, refetch]
    );
}
