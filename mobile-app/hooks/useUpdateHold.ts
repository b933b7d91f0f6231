import { useEffect } from 'react';

import { appUpdates } from '@/device/appUpdates';

/** Keeps a new version from reloading the page over what the user is in the middle of. */
export function useUpdateHold(held = true): void {
    useEffect(() => (held ? appUpdates.hold() : undefined), [held]);
}
