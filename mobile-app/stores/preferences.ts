import { type KeyValueStorage, openPersisted } from './persisted';

/** Choices that stay on this device. */
export interface Preferences {
    subjectId: string | null;
    /** What Start counts down from, or null for an open timer. */
    lengthMin: number | null;
    ownLengthMin: number | null;
    dailyGoalMin: number | null;
    notificationsOn: boolean;
    /** The latest week whose result the user has been shown. */
    seenResultOf: string | null;
    examOfferDismissed: boolean;
    lockScreenTipDismissed: boolean;
    signalTipDismissed: boolean;
    installHintDismissed: boolean;
}

const initial: Preferences = {
    subjectId: null,
    lengthMin: null,
    ownLengthMin: null,
    dailyGoalMin: null,
    notificationsOn: true,
    seenResultOf: null,
    examOfferDismissed: false,
    lockScreenTipDismissed: false,
    signalTipDismissed: false,
    installHintDismissed: false,
};

export function openPreferences(storage: KeyValueStorage) {
    return openPersisted({
        storage,
        key: 'preferences',
        initial,
        migrations: [],
    });
}
