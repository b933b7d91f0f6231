import { useState } from 'react';
import { View } from 'react-native';

import { AfterFirstFrame } from '@/components/AfterFirstFrame';
import { Blank } from '@/components/Blank';
import { Button } from '@/components/Button';
import { Group } from '@/components/Group';
import { layout } from '@/components/layout';
import { TierProgress } from '@/components/league/TierProgress';
import { Loaded, Staleness } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { Row } from '@/components/Row';
import {
    Corrections,
    type CorrectionsData,
} from '@/components/sessions/Corrections';
import { type NoteData, NoteField } from '@/components/sessions/NoteField';
import { Outcome, type OutcomeData } from '@/components/sessions/Outcome';
import { StoppedEarlierQuestion } from '@/components/sessions/StoppedEarlier';
import { Text } from '@/components/Text';
import type { Load, WeekStanding } from '@/viewModels';

type Summary = OutcomeData &
    CorrectionsData & {
        /** Null until its week has loaded. */
        week: WeekStanding | null;
        mayHaveSlept: boolean;
        weekIsOver: boolean;
        cheeredBy: string[];
        note: NoteData;
    };

interface Props {
    summary: Summary | null;
    load: Load;
    /** Given when a long pause ended the session. */
    onResume?(): void;
    onShareSticker(): void;
    onDone(): void;
}

function Exits(props: Props & { noteValid: boolean }) {
    const shared = { disabled: !props.noteValid, style: layout.fill };
    return (
        <View style={layout.line}>
            <Button
                {...shared}
                kind="secondary"
                title={props.onResume ? 'Resume' : 'Share sticker'}
                onPress={props.onResume ?? props.onShareSticker}
            />
            <Button {...shared} title="Done" onPress={props.onDone} />
        </View>
    );
}

export function SessionSummary(props: Props) {
    const { summary, load, onDone } = props;
    const [noteValid, setNoteValid] = useState(true);
    if (!summary) {
        return (
            <Page footer={<Button title="Done" onPress={onDone} />}>
                <Loaded load={load}>
                    <Blank
                        icon="trash-can-outline"
                        title="This session was deleted"
                    />
                </Loaded>
            </Page>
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
            {props.onResume && (
                <Text size="secondary" tone="quiet" centred>
                    Your break ran on, so this session ended where you paused.
                    Resume starts a new one.
                </Text>
            )}
            <AfterFirstFrame>
                {(load.failure || !load.hasData) && <Staleness load={load} />}
                <Group>
                    {summary.week && (
                        <TierProgress
                            week={summary.week}
                            past={summary.weekIsOver}
                        />
                    )}
                    {summary.cheeredBy.length > 0 && (
                        <Row
                            icon="hand-clap"
                            title={`Cheered on by ${summary.cheeredBy.join(', ')}`}
                        />
                    )}
                </Group>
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
