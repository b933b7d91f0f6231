import type { More } from '@/hooks/useShortList';

import { Row } from './Row';

/** Ends a list that has been cut short. */
export function MoreRow({ hidden, onPress, what }: More & { what: string }) {
    return (
        <Row
            tone="link"
            title={`Show earlier ${what}`}
            value={String(hidden)}
            endIcon="chevron-down"
            onPress={onPress}
        />
    );
}
