import {
    REPORT_REASONS,
    type ReportReason,
    textProblem,
} from '@study-timer-friends/rules';
import { useState } from 'react';

import { Button } from '@/components/kit/Button';
import { Field, Problem } from '@/components/kit/Field';
import { Group } from '@/components/kit/Group';
import { Row } from '@/components/kit/Row';
import { useSubmit } from '@/hooks/useSubmit';
import type { Person, SafetyActions } from '@/viewModels';

const REASON_TITLES: Record<ReportReason, string> = {
    spam: 'Spam',
    harassment: 'Harassment',
    cheating: 'Cheating',
    other: 'Something else',
};

interface Props {
    person: Person;
    safety: SafetyActions;
    alsoBlock: boolean;
    onClose(): void;
}

export function ReportForm({ person, safety, alsoBlock, onClose }: Props) {
    const [reason, setReason] = useState<ReportReason | null>(null);
    const [text, setText] = useState('');
    const textError = textProblem('reportText', text);
    const { submit, busy, error } = useSubmit(async () => {
        if (!reason) throw new Error('Choose a reason first.');
        await safety.report(person, reason, text);

        if (alsoBlock) await safety.block(person);
        onClose();
    }, [reason, text]);
    return (
        <>
            <Group>
                {REPORT_REASONS.map((value) => (
                    <Row
                        key={value}
                        title={REASON_TITLES[value]}
                        choice={{ role: 'radio', checked: reason === value }}
                        onPress={() => setReason(value)}
                    />
                ))}
            </Group>
            <Field
                multiline
                label="What happened (optional)"
                value={text}
                error={textError}
                onChangeText={setText}
            />
            <Problem message={error} />
            <Button
                title={alsoBlock ? 'Send report and block' : 'Send report'}
                busy={busy}
                disabled={textError !== null}
                onPress={submit}
            />
        </>
    );
}
