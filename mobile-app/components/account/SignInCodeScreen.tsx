import { LIMITS } from '@study-timer-friends/rules';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/kit/Button';
import { CodeCells } from '@/components/kit/CodeCells';
import { Problem } from '@/components/kit/Field';
import { layout } from '@/components/kit/layout';
import { Page } from '@/components/kit/Page';
import { Text } from '@/components/kit/Text';
import { useSubmit } from '@/hooks/useSubmit';

import { LongCodeSheet } from './LongCodeSheet';

interface Props {
    instruction: string;
    /** Why no new code was sent on the user's way here. */
    initialProblem: string | null;
    /** Only an e-mail has one. */
    hasLongCode: boolean;
    onVerify(code: string): Promise<void>;
    /** Whether that failure means that the code is no good. */
    isSpent(error: unknown): boolean;
    onResend(): Promise<void>;
}

function digitsOf(typed: string): string {
    return typed.normalize('NFKC').replace(/\D/g, '');
}

export function SignInCodeScreen({
    instruction,
    initialProblem,
    hasLongCode,
    onVerify,
    isSpent,
    onResend,
}: Props) {
    const [code, setCode] = useState('');
    const [problem, setProblem] = useState(initialProblem);
    const [usingLong, setUsingLong] = useState(false);
    const verify = useSubmit((complete: string) =>
        onVerify(complete).catch((error) => {
            if (isSpent(error)) setCode('');
            throw error;
        })
    );
    const resend = useSubmit(() => {
        verify.setError(null);
        setProblem(null);
        setCode('');
        return onResend();
    });
    return (
        <Page>
            <Text tone="quiet" centred>
                {instruction}
            </Text>
            <CodeCells
                label="Sign-in code"
                length={LIMITS.signInCodeLength}
                keyboardType="number-pad"
                autoComplete="one-time-code"
                textContentType="oneTimeCode"
                value={code}
                invalid={verify.error !== null}
                tidy={digitsOf}
                onChange={setCode}
                onComplete={verify.submit}
            />
            <View style={layout.centredStack}>
                <Problem message={verify.error ?? resend.error ?? problem} />
                {verify.error && code.length === LIMITS.signInCodeLength && (
                    <Button
                        title="Try again"
                        onPress={() => verify.submit(code)}
                    />
                )}
                <Button
                    kind="plain"
                    title={verify.busy ? 'Checking' : 'Send a new code'}
                    busy={verify.busy || resend.busy}
                    onPress={resend.submit}
                />
                {hasLongCode && (
                    <Button
                        kind="plain"
                        title="Use the long code"
                        onPress={() => setUsingLong(true)}
                    />
                )}
            </View>
            {usingLong && (
                <LongCodeSheet
                    onVerify={onVerify}
                    onClose={() => setUsingLong(false)}
                />
            )}
        </Page>
    );
}
