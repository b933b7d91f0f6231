/** The last three are why shields that the user wants are not up. */
export type ShieldStatus = 'up' | 'down' | 'no-apps' | 'no-access' | 'failed';

export interface AppShield {
    /** A sentence for the student where this device cannot block apps. */
    unavailableReason: string | null;
    /** Prompts for Screen Time access, and says whether it was given. */
    authorise(): Promise<boolean>;
    isAuthorised(): boolean;
    hasSelection(): boolean;
    /** Shields until that instant, or lifts. */
    holdUntil(until: number | null): Promise<ShieldStatus>;
}

export interface ShieldPickerProps {
    onClose: () => void;
}
