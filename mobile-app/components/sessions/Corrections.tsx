import { useState } from 'react';

import { DestructiveRow } from '@/components/kit/DestructiveRow';
import { Group } from '@/components/kit/Group';
import { Row } from '@/components/kit/Row';
import { SubjectSheet } from '@/components/studies/SubjectSheet';
import type { SubjectTag } from '@/viewModels';

import type { EndTimeQuestion } from './EndTimeForm';
import { type BreakQuestion, ForgottenBreakSheet } from './ForgottenBreakSheet';
import { StoppedEarlierSheet } from './StoppedEarlier';

export interface CorrectionsData {
    /** The subjects that the sitting was on. */
    studied: SubjectTag[];
    whenText: string;
    subjects: SubjectTag[];
    endTime: EndTimeQuestion;
    forgottenBreak: BreakQuestion;
    onSubject(from: SubjectTag, to: SubjectTag): void;
    onDelete(): void;
}

export function Corrections({ endTime, ...props }: CorrectionsData) {
    const [sheet, setSheet] = useState<SubjectTag | 'end' | 'break' | null>(
        null
    );
    const [open, setOpen] = useState(false);
    const close = () => setSheet(null);
    if (!open) {
        return (
            <Group>
                <Row
                    icon="pencil-outline"
                    title="Correct this session"
                    detail={props.whenText}
                    endIcon="chevron-down"
                    onPress={() => setOpen(true)}
                />
            </Group>
        );
    }
    return (
        <>
            <Group footnote={props.whenText}>
                {props.studied.map((subject) => (
                    <Row
                        key={subject.id}
                        icon="book-outline"
                        title="Change subject"
                        detail={
                            props.studied.length > 1 ? subject.name : undefined
                        }
                        onPress={() => setSheet(subject)}
                    />
                ))}
                <Row
                    icon="clock-edit-outline"
                    title="I stopped earlier"
                    onPress={() => setSheet('end')}
                />
                <Row
                    icon="coffee-outline"
                    title="Take out a break"
                    onPress={() => setSheet('break')}
                />
            </Group>
            <Group>
                <DestructiveRow
                    icon="trash-can-outline"
                    title="Delete session"
                    confirmation={{
                        title: 'Delete this session?',
                        description:
                            'Its time and points go with it. This can’t be undone.',
                        actionTitle: 'Delete',
                        action: props.onDelete,
                    }}
                />
            </Group>
            {sheet === 'break' && (
                <ForgottenBreakSheet
                    {...props.forgottenBreak}
                    onClose={close}
                />
            )}
            {sheet && typeof sheet === 'object' && (
                <SubjectSheet
                    title="Change subject"
                    subjects={props.subjects}
                    chosenId={sheet.id}
                    onChoose={(subject) => props.onSubject(sheet, subject)}
                    onClose={close}
                />
            )}
            {sheet === 'end' && (
                <StoppedEarlierSheet endTime={endTime} onClose={close} />
            )}
        </>
    );
}
