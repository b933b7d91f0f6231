import type { ExamKind } from '@study-timer-friends/rules';
import { useState } from 'react';
import { View } from 'react-native';

import { Field } from '@/components/kit/Field';
import { Group } from '@/components/kit/Group';
import { layout } from '@/components/kit/layout';
import { Row } from '@/components/kit/Row';
import { Segments } from '@/components/kit/Segments';
import { SwitchRow } from '@/components/kit/SwitchRow';
import { WhenRow } from '@/components/kit/WhenRow';
import { useSubmit } from '@/hooks/useSubmit';

import { DraftSheet } from './DraftSheet';
import { MarkFields, type TypedMark } from './MarkFields';

const USUAL_START = '09:00';

export interface PaperDraft {
    kind: ExamKind;
    name: string;
    date: string;
    startTime: string | null;
    reading: string;
    working: string;
    sat: boolean;
    mark: TypedMark;
}

export interface PaperForm {
    title: string;
    description?: string;
    initial: PaperDraft;
    /** Empty for a new paper, whose kind the user has just chosen. */
    kinds: { value: ExamKind; title: string }[];
    today: string;
    earliest: string;
    /** By the clock, as it was stored. */
    hasEnded: boolean;
    /** Throws with the reason when the draft cannot be saved. */
    onSave(draft: PaperDraft): void;
    onDelete?(): void;
}

interface FieldsProps {
    draft: PaperDraft;
    change(part: Partial<PaperDraft>): void;
}

function Lengths({ draft, change }: FieldsProps) {
    const field = (label: string, key: 'reading' | 'working') => (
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
        <View style={layout.line}>
            {field('Reading, min', 'reading')}
            {field('Working, min', 'working')}
        </View>
    );
}

export function PaperSheet({
    initial,
    today,
    hasEnded,
    onDelete,
    ...form
}: PaperForm & { onClose(): void }) {
    const [draft, setDraft] = useState(initial);
    const [valid, setValid] = useState({ date: true, time: true });
    const { submit, error } = useSubmit(() => {
        form.onSave(draft);
        form.onClose();
    }, draft);
    const change = (part: Partial<PaperDraft>) =>
        setDraft({ ...draft, ...part });
    const wasSat = hasEnded || initial.sat || initial.mark.score !== '';
    const canBeSat = draft.date === today && !hasEnded;
    const isSat =
        draft.date < today ||
        (canBeSat && draft.sat) ||
        draft.mark.score !== '';
    const isAssessment = draft.kind === 'assessment';
    const hasLengths =
        !isAssessment ||
        Boolean(
            draft.startTime || initial.working || draft.working || draft.reading
        );
    const result = (
        <MarkFields
            autoFocus={wasSat && initial.mark.score === ''}
            typed={draft.mark}
            onChange={(mark) => change({ mark })}
            onSubmit={submit}
        />
    );
    return (
        <DraftSheet
            title={form.title}
            description={form.description}
            isChanged={draft !== initial}
            canSave={valid.date && valid.time}
            error={error}
            onSave={submit}
            deletion={
                onDelete && {
                    title: `Delete ${initial.name}?`,
                    description: initial.mark.score
                        ? 'Its result goes too. Your practice marks and study stay.'
                        : 'Your practice marks and study stay.',
                    action: onDelete,
                }
            }
            onClose={form.onClose}
        >
            {wasSat && result}
            <Field
                label={isAssessment ? 'Name' : 'Paper'}
                value={draft.name}
                onChangeText={(name) => change({ name })}
            />
            {form.kinds.length > 0 && (
                <Segments
                    label="Kind"
                    options={form.kinds}
                    value={draft.kind}
                    onChange={(kind) => change({ kind })}
                />
            )}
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
                {canBeSat && (
                    <SwitchRow
                        title="I’ve sat this"
                        on={draft.sat}
                        onChange={(sat) => change({ sat })}
                    />
                )}
            </Group>
            {hasLengths && <Lengths draft={draft} change={change} />}
            {!wasSat && isSat && result}
        </DraftSheet>
    );
}
