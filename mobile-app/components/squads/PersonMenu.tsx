import { useEffect, useState } from 'react';

import type { IconName } from '@/components/kit/Appearance';
import {
    ConfirmAction,
    type Confirmation,
} from '@/components/kit/ConfirmSheet';
import { Group } from '@/components/kit/Group';
import { Spinner } from '@/components/kit/Loaded';
import { Row } from '@/components/kit/Row';
import { Sheet } from '@/components/kit/Sheet';
import type { Person, SafetyActions, SquadRun } from '@/viewModels';

import { BlockChoices } from './BlockChoices';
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
    /** Skips the menu. */
    firstStep?: 'block' | 'report';
    onClose(): void;
}

/** The ⋯ menu. Its steps share one sheet, since iOS shows one modal at a time. */
export function PersonMenu(props: Props) {
    const { person, safety, extraActions = [], onClose } = props;
    const [step, setStep] = useState<
        PersonAction | 'block' | 'report' | 'reportAndBlock' | null
    >(props.firstStep ?? null);
    // Asked for as the menu opens. With no answer, blocking will say what is wrong.
    const [asking] = useState(() => safety.listRunBy(person).catch(() => []));
    const [squads, setSquads] = useState<SquadRun[] | null>(null);
    useEffect(() => void asking.then(setSquads), [asking]);

    if (step === 'block') {
        return (
            <Sheet
                title={`Block ${person.nickname}?`}
                description="They vanish from your squads and boards, and can’t cheer you, add you or join a squad that you run. You can undo this in Settings."
                onClose={onClose}
            >
                {squads ? (
                    <BlockChoices
                        squads={squads}
                        onBlock={(then) => safety.block(person, then)}
                        onReport={() => setStep('reportAndBlock')}
                        onDone={onClose}
                    />
                ) : (
                    <Spinner />
                )}
            </Sheet>
        );
    }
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
            </Sheet>
        );
    }
    return (
        <Sheet title={person.nickname} onClose={onClose}>
            <Group>
                {extraActions.map((action) => (
                    <Row
                        key={action.menuTitle}
                        icon={action.icon}
                        title={action.menuTitle}
                        tone={action.harmless ? 'link' : 'negative'}
                        onPress={() => setStep(action)}
                    />
                ))}
                <Row
                    icon="account-cancel-outline"
                    title="Block"
                    tone="negative"
                    onPress={() => setStep('block')}
                />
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
