import { useAccountData } from '@/api/AccountDataContext';
import { createClient } from '@/api/client';
import { Busy } from '@/api/errors';
import {
    type AwaitedCode,
    forgetAwaitedCode,
    rememberAwaitedCode,
} from '@/stores/account/awaitedCode';
import type { Clock } from '@/stores/clock';

import { createContactCalls } from './contact';

export type SignInCalls = ReturnType<typeof createSignInCalls>;

/** The calls that need no account. A code works only with its device's id. */
export function createSignInCalls(clock: Clock, deviceId: string) {
    const client = createClient({ clock });
    async function awaitCode(awaited: AwaitedCode) {
        await rememberAwaitedCode(awaited, clock.now());
        return awaited;
    }
    return {
        ...createContactCalls(client),
        readDelivery: async () => (await client.getHealth()).data.codeDelivery,
        async requestCode(email: string) {
            const { data } = await client.requestCode(null, {
                email,
                deviceId,
            });
            return awaitCode({ email, delivery: data.codeDelivery });
        },
        awaitCode,
        async verifyCode(email: string, code: string) {
            const { data } = await client.verifyCode(null, {
                email,
                deviceId,
                code,
            });
            await forgetAwaitedCode();
            return { userId: data.userId, token: data.token };
        },
    };
}

/** No new code can be had for now, though one that the user holds still works. */
export const isCodeLimit = (error: unknown): error is Busy =>
    error instanceof Busy && error.status === 429;

export function useSignOutOthers() {
    const { client } = useAccountData();
    return () => client.signOutOthers();
}
