import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/kit/Button';
import { ConfirmAction } from '@/components/kit/ConfirmSheet';
import { Field, Problem } from '@/components/kit/Field';
import { Group } from '@/components/kit/Group';
import { layout } from '@/components/kit/layout';
import { Row } from '@/components/kit/Row';
import { Sheet } from '@/components/kit/Sheet';
import { WhenRow } from '@/components/kit/WhenRow';
import { useSubmit } from '@/hooks/useSubmit';

const USUAL_START = '09:00';

export interface PaperDraft {
    name: string;
    date: string;
    startTime: string | null;
    reading: string;
    working: string;
}

export interface PaperForm {
    title: string;
    initial: PaperDraft;
    earliest: string | undefined;
    /** Throws with the reason when the draft cannot be saved. */
    onSave(draft: PaperDraft): void;
    onDelete?(): void;
}

export function PaperSheet({
    title,
    initial,
    onDelete,
    onClose,
    ...form
}: PaperForm & { onClose(): void }) {
    const [draft, setDraft] = useState(initial);
    const [valid, setValid] = useState({ date: true, time: true });
    const [deleting, setDeleting] = useState(false);
    const { submit, error, setError } = useSubmit(() => {
        form.onSave(draft);
        onClose();
    });
    function change(part: Partial<PaperDraft>) {
        setDraft({ ...draft, ...part });
        setError(null);
    }
    // One sheet for both steps, since iOS shows one modal at a time.
    if (deleting && onDelete) {
        const words = {
            title: `Delete ${initial.name}?`,
            description: 'Your practice marks and study stay.',
        };
        return (
            <Sheet {...words} onClose={() => setDeleting(false)}>
                <ConfirmAction
                    {...words}
                    actionTitle="Delete"
                    action={onDelete}
                    onDone={onClose}
                />
            </Sheet>
        );
    }
    const minutesField = (label: string, key: 'reading' | 'working') => (
        <View style={layout.fill}>
            <Field
                label={label}
                inputMode="numeric"
                placeholder="Optional"
                value={draft[key]}
                onChangeText={(text) => change({ [key]: text })}
            />
        </View>
    );
    return (
        <Sheet title={title} onClose={onClose} holdsTyping={draft !== initial}>
            <Field
                label="Paper"
                value={draft.name}
                onChangeText={(name) => change({ name })}
            />
            <Group>
                <WhenRow
                    title="Date"
                    mode="date"
                    min={form.earliest}
                    value={draft.date}
                    onChange={(date) => change({ date })}
                    onValidChange={(date) => setValid({ ...valid, date })}
                />
                {draft.startTime !== null && (
                    <WhenRow
                        title="Starts"
                        mode="time"
                        value={draft.startTime}
                        onChange={(startTime) => change({ startTime })}
                        onValidChange={(time) => setValid({ ...valid, time })}
                    />
                )}
                <Row
                    tone="link"
                    title={
                        draft.startTime === null
                            ? 'Add a start time'
                            : 'Remove the start time'
                    }
                    onPress={() => {
                        change({
                            startTime:
                                draft.startTime === null ? USUAL_START : null,
                        });
                        setValid({ ...valid, time: true });
                    }}
                />
            </Group>
            <View style={layout.line}>
                {minutesField('Reading, min', 'reading')}
                {minutesField('Working, min', 'working')}
            </View>
            <Problem message={error} />
            <Button
                title="Save"
                disabled={!valid.date || !valid.time}
                onPress={submit}
            />
            {onDelete && (
                <Button
                    kind="destructive"
                    title="Delete paper"
                    onPress={() => setDeleting(true)}
                />
            )}
        </Sheet>
    );
}
