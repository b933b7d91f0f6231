import { useState } from 'react';

import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { Group } from '@/components/Group';
import { Page } from '@/components/Page';
import { SubjectChips } from '@/components/SubjectChips';
import { WhenRow } from '@/components/WhenRow';
import { useSubmit } from '@/hooks/useSubmit';
import type { SubjectTag } from '@/viewModels';

interface Entry {
    date: string;
    time: string;
    minutes: string;
    subject: SubjectTag | null;
}

interface Props {
    initial: Entry;
    today: string;
    subjects: SubjectTag[];
    /** Throws with the reason when the entry cannot be saved. */
    onSave(entry: Entry): void;
}

export function AddPastStudy({ initial, today, subjects, onSave }: Props) {
    const [entry, setEntry] = useState(initial);
    const { submit, error, setError } = useSubmit(() => onSave(entry));
    function change(part: Partial<Entry>) {
        setEntry({ ...entry, ...part });
        setError(null);
    }
    return (
        <Page footer={<Button title="Add to history" onPress={submit} />}>
            <Group footnote="Added study shows in your calendar and totals. It earns no league points.">
                <WhenRow
                    title="Date"
                    mode="date"
                    max={today}
                    value={entry.date}
                    onChange={(date) => change({ date })}
                />
                <WhenRow
                    title="Start time"
                    mode="time"
                    value={entry.time}
                    onChange={(time) => change({ time })}
                />
            </Group>
            <Field
                label="Minutes"
                placeholder="1 to 600"
                inputMode="numeric"
                value={entry.minutes}
                error={error}
                onChangeText={(minutes) => change({ minutes })}
            />
            <SubjectChips
                subjects={subjects}
                chosenId={entry.subject?.id ?? null}
                onChoose={(subject) => change({ subject })}
            />
        </Page>
    );
}
