import { type TouchEvent, useRef, useState } from 'react';
import { View } from 'react-native';

import { useRefreshing } from '@/hooks/useRefreshing';

import { BusyIndicator } from './BusyIndicator';
import { Icon } from './Icon';
import { layout } from './layout';
import type { PullToRefreshProps } from './PullToRefresh';

const OPEN_HEIGHT = 48;
const FINGER_PER_POINT = 2;

const fingerY = ({ touches }: TouchEvent) => touches[0]?.clientY ?? 0;

/** react-native-web's RefreshControl does nothing. */
export function PullToRefresh({ onRefresh, children }: PullToRefreshProps) {
    const { refreshing, refresh } = useRefreshing(onRefresh);
    const startY = useRef<number | null>(null);
    const [pulled, setPulled] = useState(0);

    function begin(event: TouchEvent) {
        const scroller = event.currentTarget.lastElementChild;
        // A sheet's touches bubble here too, from outside the scroller.
        const atTop =
            scroller?.scrollTop === 0 &&
            scroller.contains(event.target as Node);
        startY.current = atTop && !refreshing ? fingerY(event) : null;
    }
    function follow(event: TouchEvent) {
        if (startY.current === null) return;
        const distance = (fingerY(event) - startY.current) / FINGER_PER_POINT;
        setPulled(Math.max(0, Math.min(distance, OPEN_HEIGHT)));
    }
    function release() {
        if (pulled === OPEN_HEIGHT) refresh();
        setPulled(0);
    }

    return (
        <div
            style={{
                display: 'flex',
                flexDirection: 'column',
                flex: 1,
                minHeight: 0,
            }}
            onTouchStart={begin}
            onTouchMove={follow}
            onTouchEnd={release}
            onTouchCancel={() => setPulled(0)}
        >
            {(refreshing || pulled > 0) && (
                <View style={{ height: refreshing ? OPEN_HEIGHT : pulled }}>
                    <View style={layout.middle}>
                        {refreshing ? (
                            <BusyIndicator aria-label="Refreshing" />
                        ) : (
                            <Icon
                                name={
                                    pulled === OPEN_HEIGHT
                                        ? 'refresh'
                                        : 'arrow-down'
                                }
                            />
                        )}
                    </View>
                </View>
            )}
            {children}
        </div>
    );
}
