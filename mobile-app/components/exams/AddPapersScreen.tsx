import { useState } from 'react';

import { Button } from '@/components/kit/Button';
import { Group } from '@/components/kit/Group';
import { Spinner, Staleness } from '@/components/kit/Loaded';
import { Notice } from '@/components/kit/Notice';
import { Page } from '@/components/kit/Page';
import { Row } from '@/components/kit/Row';
import { Text } from '@/components/kit/Text';
import type { Load, SubjectTag } from '@/viewModels';

import { type PaperForm, PaperSheet } from './PaperSheet';

interface PaperChoice {
    key: string;
    title: string;
    detail?: string;
    dated: boolean;
    openForm(): PaperForm;
}

interface Props {
    subjects: { subject: SubjectTag; rows: PaperChoice[] }[];
    load: Load;
    catalogue: { isLoading: boolean; hasFailed: boolean; retry(): void };
    onDone(): void;
}

export function AddPapersScreen({ subjects, load, catalogue, onDone }: Props) {
    const [form, setForm] = useState<PaperForm | null>(null);
    const groups = subjects.map(({ subject, rows }) => (
        <Group key={subject.id} title={subject.name}>
            {rows.map(({ key, title, detail, dated, openForm }) => (
                <Row
                    key={key}
                    label={[subject.name, title, detail]
                        .filter(Boolean)
                        .join(', ')}
                    title={title}
                    detail={detail}
                    endIcon={dated ? 'calendar-check' : 'plus'}
                    endTone={dated ? 'positive' : 'link'}
                    onPress={() => setForm(openForm())}
                />
            ))}
        </Group>
    ));
    return (
        <Page footer={<Button title="Done" onPress={onDone} />}>
            <Text size="secondary" tone="quiet" centred>
                Add each date once you know it, and check the lengths against
                your own timetable. Only you see these.
            </Text>
            {catalogue.hasFailed ? (
                <Notice
                    icon="cloud-off-outline"
                    title="The usual papers haven’t loaded"
                    detail="Tap to try again, or add yours by name."
                    onPress={catalogue.retry}
                />
            ) : (
                <Staleness load={load} />
            )}
            {catalogue.isLoading ? <Spinner /> : groups}
            {form && <PaperSheet {...form} onClose={() => setForm(null)} />}
        </Page>
    );
}
