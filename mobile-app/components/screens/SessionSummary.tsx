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
import { NoteField } from '@/components/sessions/NoteField';
import { Outcome, type OutcomeData } from '@/components/sessions/Outcome';
import type { Load, WeekStanding } from '@/viewModels';

type Summary = OutcomeData &
    CorrectionsData & {
        week: WeekStanding;
        weekIsOver: boolean;
        cheeredBy: string[];
        onNote(note: string): void;
    };

interface Props {
    summary: Summary | null;
    load: Load;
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
                title="Share sticker"
                onPress={props.onShareSticker}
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
            <Outcome {...summary} />
            <AfterFirstFrame>
                {!load.hasData && <Staleness load={load} />}
                <Group>
                    <TierProgress
                        week={summary.week}
                        past={summary.weekIsOver}
                    />
                    {summary.cheeredBy.length > 0 && (
                        <Row
                            icon="hand-clap"
                            title={`Cheered on by ${summary.cheeredBy.join(', ')}`}
                        />
                    )}
                </Group>
                <NoteField
                    note={summary.session.note}
                    onSave={summary.onNote}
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
