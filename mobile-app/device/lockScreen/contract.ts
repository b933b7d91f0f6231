import type { LockScreenFace, LockScreenStatus } from '@/device/display';

export interface LockScreen {
    /** Shows that face and no other, or nothing. Safe to repeat. */
    show(face: LockScreenFace | null): Promise<LockScreenStatus>;
}
