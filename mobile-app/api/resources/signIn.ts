import { createClient } from '@/api/client';
import type { Clock } from '@/stores/clock';

export type SignInCalls = ReturnType<typeof createSignInCalls>;

/** The calls that need no account. */
export function createSignInCalls(clock: Clock) {
    const client = createClient({ clock });
    return {
        readDelivery: async () => (await client.getHealth()).data.codeDelivery,
        requestCode: async (email: string) =>
            (await client.requestCode(null, { email })).data.codeDelivery,
        async verifyCode(email: string, code: string) {
            const { data } = await client.verifyCode(null, { email, code });
            return { userId: data.userId, token: data.token };
        },
    };
}
