import { displayInviteCode, LIMITS } from '@study-timer-friends/rules';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { signInWith } from '@/account/signIn';
import { logAppFault, Refusal } from '@/api/errors';
import { isCodeLimit, type SignInCalls } from '@/api/resources/account/signIn';
import type { SignInCodeScreen } from '@/components/account/SignInCodeScreen';
import type { WelcomeScreen } from '@/components/account/WelcomeScreen';
import { appHome } from '@/device/homeScreen';
import { copyAndSay } from '@/screenData/copyAndSay';
import type { ScreenData } from '@/screenData/ScreenData';
import {
    type AwaitedCode,
    type CodeDelivery,
    forgetAwaitedCode,
} from '@/stores/account/awaitedCode';
import { inviteStore } from '@/stores/squads/invite';
import { toast } from '@/toast';

/** `problem` says why no new code was sent. */
export type CodeRequest = AwaitedCode & { problem?: string };

const DELIVERY_HINTS: Record<CodeDelivery, string> = {
    email: 'We’ll e-mail you a code. No password, and nobody else sees your address.',
    terminal:
        'This server sends no e-mail: your code is printed in its terminal.',
    fixed: 'This is a practice server that stores nothing. The code is 000000.',
};

function useInvitation() {
    const { code } = useStore(inviteStore);
    if (code === null) return null;
    if (appHome === 'installed') return { handOn: null };
    const shown = displayInviteCode(code);
    const onCopy = () =>
        void copyAndSay(
            shown,
            'Code copied.',
            'That didn’t copy. Type the code instead.'
        );
    return { handOn: { code: shown, onCopy } };
}

export function useWelcomeData(
    calls: SignInCalls,
    onAsked: (request: CodeRequest) => void
): ScreenData<typeof WelcomeScreen, 'notice' | 'onOpenPrivacy'> {
    const [delivery, setDelivery] = useState<CodeDelivery>('email');
    useEffect(() => {
        calls.readDelivery().then(
            setDelivery,
            // Sending the code will say what is wrong.
            logAppFault('Asking how codes are sent')
        );
    }, [calls]);
    return {
        invited: useInvitation(),
        isInAnotherApp: appHome === 'another-app',
        deliveryHint: DELIVERY_HINTS[delivery],
        async onSendCode(email: string) {
            try {
                onAsked(await calls.requestCode(email));
            } catch (error) {
                if (!isCodeLimit(error)) throw error;
                const awaited = await calls.awaitCode({ email, delivery });
                onAsked({ ...awaited, problem: error.message });
            }
        },
    };
}

export function useSignInCodeData(
    calls: SignInCalls,
    { email, delivery, problem }: CodeRequest
): ScreenData<typeof SignInCodeScreen> {
    return {
        instruction:
            delivery === 'email'
                ? `Enter the code that we sent to ${email}. It lasts ${LIMITS.codeLifeMin} minutes.`
                : `Enter the code for ${email}. ${DELIVERY_HINTS[delivery]}`,
        initialProblem: problem ?? null,
        hasLongCode: delivery === 'email',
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

/** The user has gone back, perhaps to correct their address. */
export const leaveCodeScreen = () => void forgetAwaitedCode();
