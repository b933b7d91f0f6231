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
