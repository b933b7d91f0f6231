import type { LockScreenStatus } from '@/device/display';

import type { LockScreenFace } from './face';

export interface LockScreen {
    /** Shows that face and no other, or nothing. Safe to repeat. */
    show(
        face: LockScreenFace | null,
        mayBeGone?: boolean
    ): Promise<LockScreenStatus>;
}
