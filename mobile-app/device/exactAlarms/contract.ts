export interface ExactAlarms {
    /** False while the system may deliver a reminder up to an hour late. */
    areAllowed(): Promise<boolean>;
    /** Opens the setting that allows them. Null where there is none. */
    openSetting: (() => void) | null;
}
