import {
    isLongCode,
    LONG_CODE_LENGTH,
    tidySignInCode,
} from '@study-timer-friends/rules';
import { useState } from 'react';

import { Button } from '@/components/kit/Button';
import { Field } from '@/components/kit/Field';
import { Sheet } from '@/components/kit/Sheet';
import { useSubmit } from '@/hooks/useSubmit';

interface Props {
    onVerify(code: string): Promise<void>;
    onClose(): void;
}

export function LongCodeSheet({ onVerify, onClose }: Props) {
    const [typed, setTyped] = useState('');
    const { submit, busy, error } = useSubmit(() => {
        const code = tidySignInCode(typed);
        if (!isLongCode(code))
            throw new Error(`The long code has ${LONG_CODE_LENGTH} letters.`);
        return onVerify(code);
    }, typed);

    return (
        <Sheet
            title="Use the long code"
            description="It’s in each sign-in e-mail of the past hour, whoever asked for it."
            holdsTyping={typed !== ''}
            onClose={onClose}
        >
            <Field
                autoFocus
                autoCapitalize="characters"
                autoCorrect={false}
                label="Long code"
                value={typed}
                error={error}
                onChangeText={setTyped}
                onSubmitEditing={() => submit()}
            />
            <Button title="Sign in" busy={busy} onPress={submit} />
        </Sheet>
    );
}
