import { useState } from 'react';

import { Button } from '@/components/kit/Button';
import { Field } from '@/components/kit/Field';
import { Group } from '@/components/kit/Group';
import { Notice } from '@/components/kit/Notice';
import { Page } from '@/components/kit/Page';
import { WhenRow } from '@/components/kit/WhenRow';
import { SubjectChips } from '@/components/studies/SubjectChips';
import { useSubmit } from '@/hooks/useSubmit';
import type { SubjectTag } from '@/viewModels';

export interface PastEntry {
    date: string;
    time: string;
    minutes: string;
    subject: SubjectTag | null;
}

interface Props {
    entry: PastEntry;
    /** Names any study that the entry overlaps. */
    clash: string | null;
    /** The day's other study has not loaded. */
    isUnchecked: boolean;
    today: string;
    subjects: SubjectTag[];
    onChange(part: Partial<PastEntry>): void;
    /** Throws with the reason when the entry cannot be saved. */
    onSave(): void;
}

export function AddPastStudyScreen({
    entry,
    clash,
    today,
    subjects,
    ...props
}: Props) {
    const { submit, error, setError } = useSubmit(props.onSave);
    const [dateValid, setDateValid] = useState(true);
    const [timeValid, setTimeValid] = useState(true);
    const whenValid = dateValid && timeValid;
    function change(part: Partial<PastEntry>) {
        props.onChange(part);
        setError(null);
    }
    return (
        <Page
            footer={
                <Button
                    title="Add to history"
                    disabled={!whenValid}
                    onPress={submit}
                />
            }
        >
            <Group footnote="Added study shows in your calendar and totals. It earns no league points.">
                <WhenRow
                    title="Date"
                    mode="date"
                    max={today}
                    value={entry.date}
                    onChange={(date) => change({ date })}
                    onValidChange={setDateValid}
                />
                <WhenRow
                    title="Start time"
                    mode="time"
                    value={entry.time}
                    onChange={(time) => change({ time })}
                    onValidChange={setTimeValid}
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
            {clash && whenValid && (
                <Notice
                    icon="layers-outline"
                    title="Already in your history"
                    detail={clash}
                />
            )}
            {props.isUnchecked && (
                <Notice
                    icon="cloud-question-outline"
                    title="This day couldn’t be checked"
                    detail="Its study hasn’t loaded. If this overlaps any, that time counts once."
                />
            )}
            <SubjectChips
                subjects={subjects}
                chosenId={entry.subject?.id ?? null}
                onChoose={(subject) => change({ subject })}
            />
        </Page>
    );
}
