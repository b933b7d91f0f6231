import { useState } from 'react';

import type { IconName } from '@/components/kit/Appearance';
import { Button } from '@/components/kit/Button';
import {
    ConfirmAction,
    type Confirmation,
} from '@/components/kit/ConfirmSheet';
import { Group } from '@/components/kit/Group';
import { Row } from '@/components/kit/Row';
import { Sheet } from '@/components/kit/Sheet';
import type { Person, SafetyActions } from '@/viewModels';

import { ReportForm } from './ReportForm';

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
    /** For someone who is blocked already. */
    onlyReport?: boolean;
    onClose(): void;
}

/** The ⋯ menu. Its steps share one sheet, since iOS shows one modal at a time. */
export function PersonMenu(props: Props) {
    const { person, safety, extraActions = [], onClose } = props;
    const [step, setStep] = useState<
        PersonAction | 'report' | 'reportAndBlock' | null
    >(props.onlyReport ? 'report' : null);
    const block: PersonAction = {
        icon: 'account-cancel-outline',
        menuTitle: 'Block',
        title: `Block ${person.nickname}?`,
        description:
            'They vanish from your squads and boards, and can’t cheer you, add you or join a squad that you run. You can undo this in Settings.',
        actionTitle: 'Block',
        action: () => safety.block(person),
    };

    if (typeof step === 'string') {
        return (
            <Sheet
                holdsTyping
                title={`Report ${person.nickname}`}
                description="Only a moderator sees this."
                onClose={onClose}
            >
                <ReportForm {...props} alsoBlock={step === 'reportAndBlock'} />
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
                {step.menuTitle === block.menuTitle && (
                    <Group>
                        <Button
                            kind="destructive"
                            title="Block and report"
                            onPress={() => setStep('reportAndBlock')}
                        />
                    </Group>
                )}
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
