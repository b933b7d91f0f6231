import type { KeyValueStorage } from '@/stores/persisted';

export const ACCOUNT_KEYS = [
    'ledger',
    'otherDevice',
    'preferences',
    'noteDrafts',
    'studiesDraft',
    'profile',
    'cache',
];

export const accountKey = (userId: string, key: string) =>
    `account.${userId}.${key}`;

/**
 * One account's corner of device storage. Once closed it writes nothing, so a
 * late reply cannot overwrite what a later sign-in has stored.
 */
export function openAccountStorage(device: KeyValueStorage, userId: string) {
    let open = true;
    return {
        getItem: (key: string) => device.getItem(accountKey(userId, key)),
        async setItem(key: string, value: string) {
            if (open) await device.setItem(accountKey(userId, key), value);
        },
        async removeItem(key: string) {
            if (open) await device.removeItem(accountKey(userId, key));
        },
        async close(erasing: string[]) {
            open = false;
            await Promise.all(
                erasing.map((key) => device.removeItem(accountKey(userId, key)))
            );
        },
    };
}
