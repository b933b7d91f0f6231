// One interface per ability. Every platform's file is typed by it, because tsc
// resolves an import to the file with no platform suffix and no other.
import type { View } from 'react-native';

import type { LockScreenFace, LockScreenStatus } from './display';
import type { NoticePlan } from './pushGateway/notices';

export type Unsubscribe = () => void;

export interface LockScreen {
    /** Shows that face and no other, or nothing. Safe to repeat. */
    show(face: LockScreenFace | null): Promise<LockScreenStatus>;
}

export type PushPermission =
    'granted' | 'undetermined' | 'denied' | 'unsupported';

export interface PushMessage {
    kind: string;
    title: string;
    body: string;
}

/** Local notifications only: no remote token is ever asked for. */
export interface PushGateway {
    /** Prompts for permission, and says whether it was given. */
    register(): Promise<boolean>;
    permission(): Promise<PushPermission>;
    /** Calls back when a notification is tapped. */
    onMessage(handler: (message: { kind: string }) => void): Unsubscribe;
    /** Shows one now, unless the plan withdraws its kind. Never rejects. */
    notify(message: PushMessage): Promise<void>;
    /** Replaces the plan. False when a permission kept some of it out. */
    follow(plan: NoticePlan): Promise<boolean>;
}

export interface AppShield {
    /** A sentence for the student where this device cannot block apps. */
    unavailableReason: string | null;
    /** Prompts for Screen Time access, and says whether it was given. */
    authorise(): Promise<boolean>;
    isAuthorised(): boolean;
    hasSelection(): boolean;
    /** Shields until that instant, or lifts. False when no shield went up. */
    holdUntil(until: number | null): Promise<boolean>;
}

export interface ShieldPickerProps {
    onClose: () => void;
}

export interface TokenVault {
    /** Rejects on a read error, which is not the same as signed out. */
    read(): Promise<string | null>;
    write(token: string): Promise<void>;
    clear(): Promise<void>;
}

export interface StickerExport {
    /** `photos` where Instagram is absent. */
    destination(): Promise<'share' | 'photos' | 'download'>;
    /** The view needs `collapsable={false}` and no background. */
    share(view: View): Promise<void>;
    save(view: View): Promise<'saved' | 'denied'>;
}

/** Pixels in the sticker for each point of its view. */
export const STICKER_SCALE = 3;

export interface DateTimeInputProps {
    mode: 'date' | 'time';
    /** `YYYY-MM-DD` or `HH:mm` on the wall, with no zone. */
    value: string;
    onChange: (value: string) => void;
    /** For screen readers. */
    label: string;
    min?: string;
    max?: string;
    dark: boolean;
    textColour: string;
    fillColour: string;
}
