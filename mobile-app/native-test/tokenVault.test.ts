import { expect, it } from '@jest/globals';

import { tokenVault } from '@/device/tokenVault';

import { ExpoSecureStore, keychain } from './fakes/keychain';

it('keeps the token on this phone only, readable while it is locked', async () => {
    await tokenVault.write('a-token');
    expect(await tokenVault.read()).toBe('a-token');
    expect([...keychain.items.values()]).toMatchObject([
        {
            keychainAccessible:
                ExpoSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        },
    ]);
    await tokenVault.clear();
    expect(await tokenVault.read()).toBeNull();
});

it('does not pass off a read error as being signed out', async () => {
    await tokenVault.write('a-token');
    keychain.unreadable = true;
    await expect(tokenVault.read()).rejects.toThrow('not allowed');
});
