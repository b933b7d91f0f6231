import {
    REPORT_REASONS,
    type ReportReason,
    textProblem,
} from '@study-timer-friends/rules';
import { useState } from 'react';

import type { IconName } from '@/components/Appearance';
import { Button } from '@/components/Button';
import { ConfirmAction, type Confirmation } from '@/components/ConfirmSheet';
import { Field, Problem } from '@/components/Field';
import { Group } from '@/components/Group';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { useSubmit } from '@/hooks/useSubmit';
import type { Person, SafetyActions } from '@/viewModels';

const REASON_TITLES: Record<ReportReason, string> = {
    spam: 'Spam',
    harassment: 'Harassment',
    cheating: 'Cheating',
    other: 'Something else',
};

export interface PersonAction extends Confirmation {
    icon: IconName;
    /** The menu's own word for it. */
    menuTitle: string;
}

interface Props {
    person: Person;
    safety: SafetyActions;
    /** What an admin may also do. */
    extraActions?: PersonAction[];
    onClose(): void;
}

function ReportForm({ person, safety, onClose }: Props) {
    const [reason, setReason] = useState<ReportReason | null>(null);
    const [text, setText] = useState('');
    const textError = textProblem('reportText', text);
    const { submit, busy, error } = useSubmit(async () => {
        if (!reason) throw new Error('Choose a reason first.');
        await safety.report(person, reason, text);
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
                title="Send report"
                busy={busy}
                disabled={textError !== null}
                onPress={submit}
            />
        </>
    );
}

/** The ⋯ menu. Its steps share one sheet, since iOS shows one modal at a time. */
export function PersonMenu(props: Props) {
    const { person, safety, extraActions = [], onClose } = props;
    const [step, setStep] = useState<PersonAction | 'report' | null>(null);
    const block: PersonAction = {
        icon: 'account-cancel-outline',
        menuTitle: 'Block',
        title: `Block ${person.nickname}?`,
        description:
            'They vanish from your squads and boards, and can’t cheer or add you. You can undo this in Settings.',
        actionTitle: 'Block',
        action: () => safety.block(person),
    };

    if (step === 'report') {
        return (
            <Sheet
                holdsTyping
                title={`Report ${person.nickname}`}
                description="Only a moderator sees this."
                onClose={onClose}
            >
                <ReportForm {...props} />
            </Sheet>
        );
    }
    if (step) {
        return (
            <Sheet
                title={step.title}
                description={step.description}
                onClose={onClose}
            >
                <ConfirmAction {...step} onDone={onClose} />
            </Sheet>
        );
    }
    return (
        <Sheet title={person.nickname} onClose={onClose}>
            <Group>
                {[...extraActions, block].map((action) => (
                    <Row
                        key={action.menuTitle}
                        icon={action.icon}
                        title={action.menuTitle}
                        tone={action.harmless ? 'link' : 'negative'}
                        onPress={() => setStep(action)}
                    />
                ))}
                <Row
                    icon="flag-outline"
                    title="Report"
                    tone="negative"
                    onPress={() => setStep('report')}
                />
            </Group>
        </Sheet>
    );
}
