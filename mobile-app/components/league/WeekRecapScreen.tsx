import { formatMinutes } from '@study-timer-friends/rules';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/kit/Button';
import { SubjectDot } from '@/components/kit/Dots';
import { Group } from '@/components/kit/Group';
import { Icon } from '@/components/kit/Icon';
import { layout } from '@/components/kit/layout';
import { Loaded } from '@/components/kit/Loaded';
import { Page } from '@/components/kit/Page';
import { Row } from '@/components/kit/Row';
import { Text } from '@/components/kit/Text';
import { tierColours } from '@/theme';
import type { Load, SubjectTotal, WeekResult } from '@/viewModels';
import { counted } from '@/wording';

import { TierBadge } from './TierBadge';
import { type DayTotal, WeekBars } from './WeekBars';

interface Props {
    result: WeekResult;
    weekText: string;
    headline: string;
    placeText: string;
    /** When it will be final, and why the user has no place. */
    notes: string[];
    /** Of the user's sessions, which the bars and the subject come from. */
    load: Load;
    days: DayTotal[];
    topSubject: SubjectTotal | null;
    onOpenPoints(): void;
    /** Given when it stands in for the League tab. */
    onDone?(): void;
}

export function WeekRecapScreen({
    result,
    topSubject,
    onDone,
    ...props
}: Props) {
    const { tier, points, minutes } = result;
    return (
        <Page
            inTab={onDone !== undefined}
            footer={
                onDone && <Button title="On to this week" onPress={onDone} />
            }
        >
            <View style={styles.head}>
                <Text size="secondary" tone="quiet" centred>
                    {props.weekText}
                </Text>
                <TierBadge tier={tier} size={88} />
                <Text role="heading" aria-level={2} size="heading" centred>
                    {props.headline}
                </Text>
                <Text size="secondary" tone="quiet" centred>
                    {[
                        props.placeText,
                        counted(points, 'point'),
                        formatMinutes(minutes),
                    ].join(' · ')}
                </Text>
                {props.notes.map((note) => (
                    <Text key={note} size="footnote" tone="quiet" centred>
                        {note}
                    </Text>
                ))}
                {result.personalBest && (
                    <View style={layout.line}>
                        <Icon
                            name="star-four-points"
                            tone="positive"
                            size={18}
                        />
                        <Text size="strong" tone="positive">
                            Personal best
                        </Text>
                    </View>
                )}
            </View>
            <Loaded load={props.load}>
                <Group>
                    <WeekBars days={props.days} colour={tierColours[tier][1]} />
                    {topSubject && (
                        <Row
                            lead={<SubjectDot colour={topSubject.colour} />}
                            title={topSubject.name}
                            detail="Top subject"
                            value={formatMinutes(topSubject.minutes)}
                        />
                    )}
                    <Row
                        title="Every session’s points"
                        onPress={props.onOpenPoints}
                    />
                </Group>
            </Loaded>
        </Page>
    );
}

const styles = StyleSheet.create({ head: { alignItems: 'center', gap: 4 } });
