import { useState } from 'react';

import { Field } from '@/components/kit/Field';
import { Group } from '@/components/kit/Group';
import { Segments } from '@/components/kit/Segments';
import { WhenRow } from '@/components/kit/WhenRow';
import { useSubmit } from '@/hooks/useSubmit';

import { DraftSheet } from './DraftSheet';
import { MarkFields, type TypedMark } from './MarkFields';

export interface PracticeDraft {
    name: string;
    paper: string;
    date: string;
    minutes: string;
    mark: TypedMark;
}

export interface PracticeForm {
    title: string;
    initial: PracticeDraft;
    /** The papers that it can be. With none, the user names it. */
    kinds: string[];
    /** Of a name. */
    example: string;
    /** Given if it was not timed, and so has a date and a time that the user tells. */
    dates?: { min: string; max: string };
    outOfFor(paper: string): number;
    /** Throws with the reason when the draft cannot be saved. */
    onSave(draft: PracticeDraft): void;
    onDelete?(): void;
}

export function PracticeSheet({
    initial,
    kinds,
    dates,
    onDelete,
    ...form
}: PracticeForm & { onClose(): void }) {
    const [draft, setDraft] = useState(initial);
    const [isDateValid, setDateValid] = useState(true);
    const { submit, error } = useSubmit(() => {
        form.onSave(draft);
        form.onClose();
    }, draft);
    const change = (part: Partial<PracticeDraft>) =>
        setDraft({ ...draft, ...part });

    function changePaper(paper: string) {
        const isUntouched =
            initial.mark.score === '' &&
            draft.mark.outOf === String(form.outOfFor(draft.paper));
        const outOf = isUntouched
            ? String(form.outOfFor(paper))
            : draft.mark.outOf;
        change({ paper, mark: { ...draft.mark, outOf } });
    }

    return (
        <DraftSheet
            title={form.title}
            description={
                dates
                    ? 'Only you see it, and it earns no points.'
                    : 'Only you see it.'
            }
            isChanged={draft !== initial}
            canSave={isDateValid}
            error={error}
            onSave={submit}
            deletion={
                onDelete && {
                    title: `Delete ${initial.name || 'this paper'}?`,
                    description: dates
                        ? 'Its mark goes too.'
                        : 'Its mark goes too. Its session and points stay.',
                    action: onDelete,
                }
            }
            onClose={form.onClose}
        >
            <Field
                autoFocus={initial.name === ''}
                label="Name"
                placeholder={`Such as ${form.example}`}
                autoCorrect={false}
                value={draft.name}
                onChangeText={(name) => change({ name })}
            />
            {kinds.length > 1 && (
                <Segments
                    label="Which paper"
                    options={kinds.map((value) => ({ value, title: value }))}
                    value={draft.paper}
                    onChange={changePaper}
                />
            )}
            {kinds.length === 0 && (
                <Field
                    label="Which paper"
                    placeholder="Optional, such as Paper 1"
                    value={draft.paper}
                    onChangeText={changePaper}
                />
            )}
            <MarkFields
                autoFocus={initial.name !== '' && initial.mark.score === ''}
                typed={draft.mark}
                onChange={(mark) => change({ mark })}
                onSubmit={submit}
            />
            {dates && (
                <>
                    <Group>
                        <WhenRow
                            title="Date"
                            mode="date"
                            {...dates}
                            value={draft.date}
                            onChange={(date) => change({ date })}
                            onValidChange={setDateValid}
                        />
                    </Group>
                    <Field
                        label="Time taken, min"
                        inputMode="numeric"
                        placeholder="Optional"
                        value={draft.minutes}
                        onChangeText={(minutes) => change({ minutes })}
                    />
                </>
            )}
        </DraftSheet>
    );
}
