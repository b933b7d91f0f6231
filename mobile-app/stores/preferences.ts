import { type KeyValueStorage, openPersisted } from './persisted';

/** Choices that stay on this device. */
export interface Preferences {
    subjectId: string | null;
    notificationsOn: boolean;
    /** The latest week whose result she has been shown. */
    seenResultOf: string | null;
    examOfferDismissed: boolean;
    lockScreenTipDismissed: boolean;
}

const initial: Preferences = {
    subjectId: null,
    notificationsOn: true,
    seenResultOf: null,
    examOfferDismissed: false,
    lockScreenTipDismissed: false,
};

export function openPreferences(storage: KeyValueStorage) {
    return openPersisted({
        storage,
        key: 'preferences',
        initial,
        migrations: [],
    });
}
