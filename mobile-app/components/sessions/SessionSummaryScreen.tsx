import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AfterFirstFrame } from '@/components/kit/AfterFirstFrame';
import { Button } from '@/components/kit/Button';
import { layout } from '@/components/kit/layout';
import { Staleness } from '@/components/kit/Loaded';
import { Missing } from '@/components/kit/Missing';
import { Page } from '@/components/kit/Page';
import { Text } from '@/components/kit/Text';
import { TakenOverNotice } from '@/components/timer/TakenOverNotice';
import { useIsSideways, useIsWide } from '@/hooks/windowShape';
import type { Load, TakenOverNews } from '@/viewModels';

import { Corrections, type CorrectionsData } from './Corrections';
import { type NoteData, NoteField } from './NoteField';
import { Outcome, type OutcomeData } from './Outcome';
import { StoppedEarlierQuestion } from './StoppedEarlier';

type Summary = OutcomeData & { corrections: CorrectionsData; note: NoteData };

interface Props {
    summary: Summary | null;
    load: Load;
    takenOver: TakenOverNews | null;
    /** What the session did for the user's day and week. */
    children: ReactNode;
    /** Given when the session has only just ended. */
    carryOn?: {
        title: string;
        explanation: string | null;
        mayHaveRunOn: boolean;
        onPress(): void;
    };
    onShareSticker(): void;
    onDone(): void;
}

function Exits({ carryOn, ...props }: Props & { noteValid: boolean }) {
    const disabled = !props.noteValid;
    const isSideways = useIsSideways();
    const inOneLine = useIsWide() || isSideways;
    const done = (
        <Button
            disabled={disabled}
            title="Done"
            shortcut="Escape"
            onPress={props.onDone}
            style={inOneLine && layout.fill}
        />
    );

    const shared = { disabled, kind: 'secondary', style: layout.fill } as const;
    return (
        <>
            <View style={styles.exits}>
                <Button
                    {...shared}
                    title="Share sticker"
                    onPress={props.onShareSticker}
                />
                {carryOn && (
                    <Button
                        {...shared}
                        title={carryOn.title}
                        onPress={carryOn.onPress}
                    />
                )}
                {inOneLine && done}
            </View>
            {!inOneLine && done}
        </>
    );
}

export function SessionSummaryScreen(props: Props) {
    const { summary, load, onDone } = props;
    const [noteValid, setNoteValid] = useState(true);
    const notice = props.takenOver && <TakenOverNotice {...props.takenOver} />;
    const done = <Button title="Done" shortcut="Escape" onPress={onDone} />;
    if (!summary && notice) return <Page footer={done}>{notice}</Page>;
    if (!summary) {
        return (
            <Missing
                load={load}
                icon="trash-can-outline"
                title="This session was deleted"
                footer={done}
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
            {notice}
            {props.carryOn?.mayHaveRunOn && (
                <StoppedEarlierQuestion endTime={summary.corrections.endTime} />
            )}
            <Outcome {...summary} />
            {props.carryOn?.explanation && (
                <Text size="secondary" tone="quiet" centred>
                    {props.carryOn.explanation}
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
                    {...summary.corrections}
                    onDelete={() => {
                        onDone();
                        summary.corrections.onDelete();
                    }}
                />
            </AfterFirstFrame>
        </Page>
    );
}

const styles = StyleSheet.create({ exits: { flexDirection: 'row', gap: 8 } });
