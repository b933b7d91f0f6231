import { useEffect, useState } from 'react';

import { signInWith } from '@/account/signIn';
import { Refusal } from '@/api/errors';
import type { Client } from '@/api/generated/client';
import { toast } from '@/toast';

export type CodeDelivery = 'email' | 'terminal' | 'fixed';

const DELIVERY_HINTS: Record<CodeDelivery, string> = {
    email: 'We’ll e-mail you a code. No password, and nobody else sees your address.',
    terminal:
        'This server sends no e-mail: your code is printed in its terminal.',
    fixed: 'This is a practice server that stores nothing. The code is 000000.',
};

export function useWelcomeData(
    client: Client,
    onSent: (sent: { email: string; delivery: CodeDelivery }) => void
) {
    const [delivery, setDelivery] = useState<CodeDelivery>('email');
    useEffect(() => {
        client.getHealth().then(
            ({ data }) => setDelivery(data.codeDelivery),
            // Sending the code will say what is wrong.
            () => undefined
        );
    }, [client]);
    return {
        deliveryHint: DELIVERY_HINTS[delivery],
        async onSendCode(email: string) {
            const { data } = await client.requestCode(null, { email });
            onSent({ email, delivery: data.codeDelivery });
        },
    };
}

export function useSignInCodeData(
    client: Client,
    { email, delivery }: { email: string; delivery: CodeDelivery }
) {
    return {
        instruction:
            delivery === 'email'
                ? `Enter the code that we sent to ${email}. It lasts 10 minutes.`
                : `Enter the code for ${email}. ${DELIVERY_HINTS[delivery]}`,
        async onVerify(code: string) {
            const { data } = await client.verifyCode(null, { email, code });
            await signInWith({ userId: data.userId, token: data.token });
        },
        isSpent: (error: unknown) => error instanceof Refusal,
        async onResend() {
            await client.requestCode(null, { email });
            toast('A new code is on its way.');
        },
    };
}
