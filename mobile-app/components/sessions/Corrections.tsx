import { useState } from 'react';

import { DestructiveRow } from '@/components/kit/DestructiveRow';
import { Group } from '@/components/kit/Group';
import { Row } from '@/components/kit/Row';
import { SubjectSheet } from '@/components/studies/SubjectSheet';
import type { SubjectTag } from '@/viewModels';

import { type EndTimeQuestion } from './EndTimeForm';
import { StoppedEarlierSheet } from './StoppedEarlier';

export interface CorrectionsData {
    session: { subject: SubjectTag };
    whenText: string;
    subjects: SubjectTag[];
    endTime: EndTimeQuestion;
    onSubject(subject: SubjectTag): void;
    onDelete(): void;
}

export function Corrections({ endTime, ...props }: CorrectionsData) {
    const [sheet, setSheet] = useState<'subject' | 'end' | null>(null);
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
                <Row
                    icon="book-outline"
                    title="Change subject"
                    onPress={() => setSheet('subject')}
                />
                <Row
                    icon="clock-edit-outline"
                    title="I stopped earlier"
                    onPress={() => setSheet('end')}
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
            {sheet === 'subject' && (
                <SubjectSheet
                    title="Change subject"
                    subjects={props.subjects}
                    chosenId={props.session.subject.id}
                    onChoose={props.onSubject}
                    onClose={close}
                />
            )}
            {sheet === 'end' && (
                <StoppedEarlierSheet endTime={endTime} onClose={close} />
            )}
        </>
    );
}
