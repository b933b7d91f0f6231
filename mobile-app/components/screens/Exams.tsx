import { formatMinutes } from '@study-timer-friends/rules';
import { useState } from 'react';
import { View } from 'react-native';

import { usePalette } from '@/components/Appearance';
import { Button } from '@/components/Button';
import { Problem } from '@/components/Field';
import { Countdown } from '@/components/focus/Countdown';
import { Group } from '@/components/Group';
import { layout } from '@/components/layout';
import { Staleness } from '@/components/Loaded';
import { Badge, Meter, SubjectDot } from '@/components/Marks';
import { Page } from '@/components/Page';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { IconTap } from '@/components/Tap';
import { WhenRow } from '@/components/WhenRow';
import { subjectColour } from '@/theme';
import type { Load, SubjectTag, SubjectTotal } from '@/viewModels';

interface Exam extends SubjectTotal {
    date: string;
    dateText: string;
    days: number;
    /** Its time this week, against her most studied exam subject. */
    share: number;
    neglected: boolean;
}

interface Props {
    exams: Exam[];
    undated: SubjectTag[];
    today: string;
    /** Exams come in a block, so the last one is a good place to start. */
    suggestedDate: string;
    load: Load;
    onDate(subject: SubjectTag, date: string | null): void;
    onStart(subject: SubjectTag): void;
}

type Dating = SubjectTag & { date?: string };

function DateSheet(props: Props & { subject: Dating; onClose(): void }) {
    const { subject, today, onClose } = props;
    const [date, setDate] = useState(subject.date ?? props.suggestedDate);
    const [dateValid, setDateValid] = useState(true);
    const past = date < today;
    function save(chosen: string | null) {
        props.onDate(subject, chosen);
        onClose();
    }
    return (
        <Sheet title={`${subject.name} exam`} onClose={onClose}>
            <Group>
                <WhenRow
                    title="Date"
                    mode="date"
                    min={today}
                    value={date}
                    onChange={setDate}
                    onValidChange={setDateValid}
                />
            </Group>
            <Problem message={past ? 'That date has passed.' : null} />
            <Button
                title="Save"
                disabled={past || !dateValid}
                onPress={() => save(date)}
            />
            {subject.date && (
                <Button
                    kind="destructive"
                    title="Remove date"
                    onPress={() => save(null)}
                />
            )}
        </Sheet>
    );
}

export function Exams(props: Props) {
    const { exams, undated } = props;
    const palette = usePalette();
    const [dating, setDating] = useState<Dating | null>(null);
    return (
        <Page>
            <Staleness load={props.load} />
            {exams.length > 0 && (
                <Group title="Coming up">
                    {exams.map((exam) => (
                        <Row
                            key={exam.id}
                            title={exam.name}
                            detail={
                                props.load.hasData
                                    ? `${exam.dateText} · ${formatMinutes(exam.minutes)} this week`
                                    : exam.dateText
                            }
                            onPress={() => setDating(exam)}
                            lead={<Countdown days={exam.days} />}
                            tail={
                                <IconTap
                                    icon="play-circle"
                                    size={32}
                                    tone="link"
                                    label={`Start ${exam.name}`}
                                    onPress={() => props.onStart(exam)}
                                />
                            }
                        >
                            <View style={layout.underText}>
                                <Meter
                                    fraction={exam.share}
                                    colour={subjectColour(palette, exam.colour)}
                                />
                            </View>
                            {exam.neglected && (
                                <View style={[layout.line, layout.underText]}>
                                    <Badge
                                        title="Least studied this week"
                                        tone="caution"
                                    />
                                </View>
                            )}
                        </Row>
                    ))}
                </Group>
            )}
            {undated.length > 0 && (
                <Group
                    title="Add an exam date"
                    footnote="Only you see your exam dates."
                >
                    {undated.map((subject) => (
                        <Row
                            key={subject.id}
                            lead={<SubjectDot colour={subject.colour} />}
                            title={subject.name}
                            endIcon="calendar-plus"
                            onPress={() => setDating(subject)}
                        />
                    ))}
                </Group>
            )}
            {dating && (
                <DateSheet
                    {...props}
                    subject={dating}
                    onClose={() => setDating(null)}
                />
            )}
        </Page>
    );
}
