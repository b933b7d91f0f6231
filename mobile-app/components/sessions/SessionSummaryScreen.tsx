import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AfterFirstFrame } from '@/components/kit/AfterFirstFrame';
import { Button } from '@/components/kit/Button';
import { layout } from '@/components/kit/layout';
import { Staleness } from '@/components/kit/Loaded';
import { Missing } from '@/components/kit/Missing';
import { Page } from '@/components/kit/Page';
import { Text } from '@/components/kit/Text';
import type { Load, SubjectTag } from '@/viewModels';

import { Corrections, type CorrectionsData } from './Corrections';
import { type NoteData, NoteField } from './NoteField';
import { Outcome, type OutcomeData } from './Outcome';
import { StoppedEarlierQuestion } from './StoppedEarlier';

type Summary = OutcomeData &
    CorrectionsData & {
        mayHaveSlept: boolean;
        note: NoteData;
    };

interface Props {
    summary: Summary | null;
    load: Load;
    /** What the session did for the user's day and week. */
    children: ReactNode;
    /** Given when the session has only just ended. */
    carryOn?: { afterLongPause: boolean; onPress(subject: SubjectTag): void };
    onShareSticker(): void;
    onDone(): void;
}

function Exits({ carryOn, summary, ...props }: Props & { noteValid: boolean }) {
    const disabled = !props.noteValid;
    const shared = { disabled, kind: 'secondary', style: layout.fill } as const;
    return (
        <>
            <View style={layout.line}>
                <Button
                    {...shared}
                    title="Share sticker"
                    onPress={props.onShareSticker}
                />
                {carryOn && summary && (
                    <Button
                        {...shared}
                        title={carryOn.afterLongPause ? 'Resume' : 'Keep going'}
                        onPress={() => carryOn.onPress(summary.session.subject)}
                    />
                )}
            </View>
            <Button disabled={disabled} title="Done" onPress={props.onDone} />
        </>
    );
}

export function SessionSummaryScreen(props: Props) {
    const { summary, load, onDone } = props;
    const [noteValid, setNoteValid] = useState(true);
    if (!summary) {
        return (
            <Missing
                load={load}
                icon="trash-can-outline"
                title="This session was deleted"
                footer={<Button title="Done" onPress={onDone} />}
            />
        );
    }
    const exits = (
        <AfterFirstFrame>
            <Exits {...props} noteValid={noteValid} />
        </AfterFirstFrame>
    );
    return (
        <Page footer={exits}>
            {summary.mayHaveSlept && (
                <StoppedEarlierQuestion endTime={summary.endTime} />
            )}
            <Outcome {...summary} />
            {props.carryOn?.afterLongPause && (
                <Text size="secondary" tone="quiet" centred>
                    Your break ran on, so this session ended where you paused.
                    Resume starts a new one.
                </Text>
            )}
            <AfterFirstFrame>
                {(load.failure || !load.hasData) && <Staleness load={load} />}
                {props.children}
                <NoteField
                    key={summary.session.id}
                    {...summary.note}
                    onValidChange={setNoteValid}
                />
                <Corrections
                    {...summary}
                    onDelete={() => {
                        onDone();
                        summary.onDelete();
                    }}
                />
            </AfterFirstFrame>
        </Page>
    );
}
