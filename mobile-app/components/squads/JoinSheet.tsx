import { findInviteCode, INVITE_CODE_LENGTH } from '@study-timer-friends/rules';
import { useState } from 'react';

import { Button } from '@/components/kit/Button';
import { CodeCells } from '@/components/kit/CodeCells';
import { Problem } from '@/components/kit/Field';
import { Sheet } from '@/components/kit/Sheet';
import { useSubmit } from '@/hooks/useSubmit';

interface Props {
    onJoin(inviteCode: string): Promise<void>;
    onClose(): void;
}

export function JoinSheet({ onJoin, onClose }: Props) {
    const [code, setCode] = useState('');
    const { submit, busy, error } = useSubmit(async (complete: string) => {
        await onJoin(complete);
        onClose();
    }, code);
    return (
        <Sheet
            title="Join a squad"
            description="Type a friend’s code, or paste their invite."
            holdsTyping={code !== ''}
            onClose={onClose}
        >
            <CodeCells
                label="Invite code"
                length={INVITE_CODE_LENGTH}
                autoCapitalize="characters"
                keyboardType="ascii-capable"
                value={code}
                invalid={error !== null}
                tidy={findInviteCode}
                onChange={setCode}
                onComplete={submit}
            />
            <Problem message={error} />
            <Button
                title="Join"
                busy={busy}
                disabled={code.length < INVITE_CODE_LENGTH}
                onPress={() => submit(code)}
            />
        </Sheet>
    );
}
