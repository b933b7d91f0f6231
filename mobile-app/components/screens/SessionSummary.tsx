import { formatMinutes, type Tier } from '@study-timer-friends/rules';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettled } from '@/hooks/useSettled';
import type { Load, SessionLine, SubjectTag, WeekStanding } from '@/viewModels';
import { counted } from '@/wording';

import { Blank } from '../Blank';
import { Button } from '../Button';
import { DestructiveRow } from '../DestructiveRow';
import { Group } from '../Group';
import { Icon } from '../Icon';
import { layout } from '../layout';
import { TierProgress } from '../league/TierProgress';
import { Loaded, Staleness } from '../Loaded';
import { SubjectDot } from '../Marks';
import { Page } from '../Page';
import { Row } from '../Row';
import { SessionBadges } from '../sessions/DayCard';
import { EndTimeForm, type EndTimeQuestion } from '../sessions/EndTimeForm';
import { NoteField } from '../sessions/NoteField';
import { TierUp } from '../sessions/TierUp';
import { Sheet } from '../Sheet';
import { SubjectSheet } from '../SubjectSheet';
import { Text } from '../Text';

interface Summary {
    session: SessionLine;
    whenText: string;
    /** Null when the session does not count. */
    pointsEarned: number | null;
    /** Why it earned nothing, or less than its length. */
    explanation: string | null;
    tierReached: Tier | null;
    week: WeekStanding;
    weekIsOver: boolean;
    cheeredBy: string[];
    subjects: SubjectTag[];
    endTime: EndTimeQuestion;
    onSubject(subject: SubjectTag): void;
    onNote(note: string): void;
    onDelete(): void;
}

interface Navigation {
    onShareSticker(): void;
    onDone(): void;
}

function Outcome({ session, pointsEarned, tierReached, explanation }: Summary) {
    return (
        <View style={layout.centredStack}>
            {tierReached ? (
                <TierUp tier={tierReached} />
            ) : (
                <Icon
                    name={
                        pointsEarned === null
                            ? 'check-circle-outline'
                            : 'check-decagram'
                    }
                    tone={pointsEarned === null ? 'faint' : 'positive'}
                    size={64}
                />
            )}
            <Text size="hero" centred>
                {formatMinutes(session.durationMin)}
            </Text>
            <View style={layout.line}>
                <SubjectDot colour={session.subject.colour} />
                <Text style={layout.shrink}>{session.subject.name}</Text>
            </View>
            <Text size="heading" tone={pointsEarned ? 'positive' : 'quiet'}>
                {pointsEarned === null
                    ? 'No points'
                    : `+${counted(pointsEarned, 'point')}`}
            </Text>
            {explanation && (
                <Text size="secondary" tone="quiet" centred>
                    {explanation}
                </Text>
            )}
            <View style={styles.badges}>
                <SessionBadges {...session} />
            </View>
        </View>
    );
}

function Details(props: Summary & Navigation & { load: Load }) {
    const { session, cheeredBy, endTime } = props;
    const [sheet, setSheet] = useState<'subject' | 'end' | null>(null);
    const [noteValid, setNoteValid] = useState(true);
    const settled = useSettled();
    const close = () => setSheet(null);
    const footer = (
        <View style={layout.line}>
            <Button
                kind="secondary"
                title="Share sticker"
                guarded={!settled}
                onPress={props.onShareSticker}
                style={layout.fill}
            />
            <Button
                title="Done"
                guarded={!settled}
                disabled={!noteValid}
                onPress={props.onDone}
                style={layout.fill}
            />
        </View>
    );
    return (
        <Page footer={footer}>
            <Outcome {...props} />
            {!props.load.hasData && <Staleness load={props.load} />}
            <Group>
                <TierProgress week={props.week} past={props.weekIsOver} />
                {cheeredBy.length > 0 && (
                    <Row
                        icon="hand-clap"
                        title={`Cheered on by ${cheeredBy.join(', ')}`}
                    />
                )}
            </Group>
            <NoteField
                note={session.note}
                onSave={props.onNote}
                onValidChange={setNoteValid}
            />
            <Group footnote={props.whenText}>
                <Row
                    icon="book-outline"
                    title="Change subject"
                    onPress={() => setSheet('subject')}
                />
                <Row
                    icon="clock-edit-outline"
                    title="I stopped earlier"
                    onPress={() => setSheet('end')}
                />
            </Group>
            <Group>
                <DestructiveRow
                    icon="trash-can-outline"
                    title="Delete session"
                    confirmation={{
                        title: 'Delete this session?',
                        description:
                            'Its time and points go with it. This can’t be undone.',
                        actionTitle: 'Delete',
                        action() {
                            props.onDone();
                            props.onDelete();
                        },
                    }}
                />
            </Group>
            {sheet === 'subject' && (
                <SubjectSheet
                    title="Change subject"
                    subjects={props.subjects}
                    chosenId={session.subject.id}
                    onChoose={props.onSubject}
                    onClose={close}
                />
            )}
            {sheet === 'end' && (
                <Sheet
                    title="When did you stop?"
                    description="A session can be made shorter, but never longer again."
                    onClose={close}
                >
                    <EndTimeForm
                        {...endTime}
                        onSave={(endedAt) => {
                            endTime.onSave(endedAt);
                            close();
                        }}
                    />
                </Sheet>
            )}
        </Page>
    );
}

interface Props extends Navigation {
    summary: Summary | null;
    load: Load;
}

export function SessionSummary({ summary, load, ...navigation }: Props) {
    if (summary) return <Details {...summary} {...navigation} load={load} />;
    return (
        <Page>
            <Loaded load={load}>
                <Blank
                    icon="trash-can-outline"
                    title="This session was deleted"
                >
                    <Button title="Done" onPress={navigation.onDone} />
                </Blank>
            </Loaded>
        </Page>
    );
}

const styles = StyleSheet.create({
    // Keeps its height when empty, so that syncing moves nothing.
    badges: { flexDirection: 'row', gap: 6, minHeight: 20, marginBottom: -8 },
});
