import { useEffect, useState } from 'react';

import { signInWith } from '@/account/signIn';
import { logAppFault, Refusal } from '@/api/errors';
import type { SignInCalls } from '@/api/resources/signIn';
import type { SignInCode } from '@/components/screens/SignInCode';
import type { Welcome } from '@/components/screens/Welcome';
import { toast } from '@/toast';

import type { ScreenData } from './ScreenData';

export type CodeDelivery = 'email' | 'terminal' | 'fixed';

const DELIVERY_HINTS: Record<CodeDelivery, string> = {
    email: 'We’ll e-mail you a code. No password, and nobody else sees your address.',
    terminal:
        'This server sends no e-mail: your code is printed in its terminal.',
    fixed: 'This is a practice server that stores nothing. The code is 000000.',
};

export function useWelcomeData(
    calls: SignInCalls,
    onSent: (sent: { email: string; delivery: CodeDelivery }) => void
): ScreenData<typeof Welcome, 'notice'> {
    const [delivery, setDelivery] = useState<CodeDelivery>('email');
    useEffect(() => {
        calls.readDelivery().then(
            setDelivery,
            // Sending the code will say what is wrong.
            logAppFault('Asking how codes are sent')
        );
    }, [calls]);
    return {
        deliveryHint: DELIVERY_HINTS[delivery],
        async onSendCode(email: string) {
            onSent({ email, delivery: await calls.requestCode(email) });
        },
    };
}

export function useSignInCodeData(
    calls: SignInCalls,
    { email, delivery }: { email: string; delivery: CodeDelivery }
): ScreenData<typeof SignInCode> {
    return {
        instruction:
            delivery === 'email'
                ? `Enter the code that we sent to ${email}. It lasts 10 minutes.`
                : `Enter the code for ${email}. ${DELIVERY_HINTS[delivery]}`,
        async onVerify(code: string) {
            await signInWith(await calls.verifyCode(email, code));
        },
        isSpent: (error: unknown) => error instanceof Refusal,
        async onResend() {
            await calls.requestCode(email);
            toast('A new code is on its way.');
        },
    };
}
