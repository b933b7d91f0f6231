import { RefreshControl, type ViewProps } from 'react-native';

import { useRefreshing } from '@/hooks/useRefreshing';

import { usePalette } from './Appearance';

/** A scroll view's `refreshControl`, which may hand it a style and children. */
export interface PullToRefreshProps extends ViewProps {
    onRefresh(): Promise<unknown>;
}

export function PullToRefresh({ onRefresh, ...props }: PullToRefreshProps) {
    const { quiet, card } = usePalette();
    const { refreshing, refresh } = useRefreshing(onRefresh);
    return (
        <RefreshControl
            {...props}
            refreshing={refreshing}
            onRefresh={refresh}
            tintColor={quiet}
            colors={[quiet]}
            progressBackgroundColor={card}
        />
    );
}
