import type { CardSound } from '@/device/lockScreen/face';

import { type KeyValueStorage, openPersisted } from './persisted';

/** Choices that stay on this device. */
export interface Preferences {
    subjectId: string | null;
    /** The date on which the user last picked one on Focus. For that day, no suggestion replaces it. */
    pickedOn: string | null;

    /** The length that the user last typed, which the Length sheet keeps on offer. */
    ownLengthMin: number | null;
    /** Version 1's choices, until they are queued for the account. */
    forAccount: { lengthMin?: number; dailyGoalMin?: number } | null;
    notificationsOn: boolean;
    /** Null until the user asks for the timer on a browser's Lock Screen. */
    cardSound: CardSound | null;
    /** The latest week whose result the user has been shown. */
    seenResultOf: string | null;
    examOfferDismissed: boolean;
    lockScreenTipDismissed: boolean;
    signalTipDismissed: boolean;
    cardOfferDismissed: boolean;
    installHintDismissed: boolean;
}

const initial: Preferences = {
    subjectId: null,
    pickedOn: null,

    ownLengthMin: null,
    forAccount: null,
    notificationsOn: true,
    cardSound: null,
    seenResultOf: null,
    examOfferDismissed: false,
    lockScreenTipDismissed: false,
    signalTipDismissed: false,
    cardOfferDismissed: false,
    installHintDismissed: false,
};

interface Version1 {
    lengthMin?: number | null;
    dailyGoalMin?: number | null;
}

/** The length and the daily goal now belong to the account. */
function toVersion2({ lengthMin, dailyGoalMin, ...rest }: Version1) {
    const forAccount = {
        ...(lengthMin && { lengthMin }),
        ...(dailyGoalMin && { dailyGoalMin }),
    };
    return {
        ...rest,
        forAccount: lengthMin || dailyGoalMin ? forAccount : null,
    };
}

export function openPreferences(storage: KeyValueStorage) {
    return openPersisted({
        storage,
        key: 'preferences',
        initial,
        migrations: [toVersion2],
    });
}
