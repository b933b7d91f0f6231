import { formatDate, formatMinutes } from '@study-timer-friends/rules';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/kit/Button';
import { Column, Columns } from '@/components/kit/Columns';
import { SubjectDot } from '@/components/kit/Dots';
import { EmptyState } from '@/components/kit/EmptyState';
import { type Figure, Figures } from '@/components/kit/Figures';
import { Group } from '@/components/kit/Group';
import { layout } from '@/components/kit/layout';
import { Loaded } from '@/components/kit/Loaded';
import { Page } from '@/components/kit/Page';
import { Row } from '@/components/kit/Row';
import { IconTap } from '@/components/kit/Tap';
import { Text } from '@/components/kit/Text';
import { UnloadedNotice } from '@/components/kit/UnloadedNotice';
import { SubjectShares } from '@/components/sessions/SubjectShares';
import type { Load, YearFacts } from '@/viewModels';
import { hoursText, unbroken } from '@/wording';

interface Props {
    facts: YearFacts;
    examsSat: number;
    /** The subjects whose rows lead to their pages. */
    pageIds: string[];
    hasEarlier: boolean;
    hasLater: boolean;
    load: Load;
    onYear(year: number): void;
    onOpenSubject(id: string): void;
    onShare(): void;
}

function figuresOf({
    facts: { days, bestWeek, papers },
    examsSat,
}: Props): Figure[] {
    const count = (value: number, one: string, many: string) =>
        value > 0
            ? { value: String(value), caption: value === 1 ? one : many }
            : [];
    return [
        count(days, 'day studied', 'days studied'),
        bestWeek
            ? {
                  value: formatMinutes(bestWeek.minutes),
                  caption: `best week, from ${unbroken(formatDate(bestWeek.monday, 'D MMM'))}`,
              }
            : [],
        count(papers, 'practice paper', 'practice papers'),
        count(examsSat, 'exam or assessment', 'exams and assessments'),
    ].flat();
}

function Heading({ facts: { year }, hasEarlier, hasLater, onYear }: Props) {
    const arrow = (by: 1 | -1, enabled: boolean) =>
        (hasEarlier || hasLater) && (
            <IconTap
                icon={by < 0 ? 'chevron-left' : 'chevron-right'}
                label={by < 0 ? 'Previous year' : 'Next year'}
                tone={enabled ? 'quiet' : 'track'}
                disabled={!enabled}
                onPress={() => onYear(year + by)}
            />
        );
    return (
        <View style={layout.line}>
            {arrow(-1, hasEarlier)}
            <Text
                role="heading"
                aria-level={2}
                size="strong"
                tone="quiet"
                centred
                style={layout.fill}
            >
                {year}
            </Text>
            {arrow(1, hasLater)}
        </View>
    );
}

function Totals(props: Props) {
    const { minutes, subjects } = props.facts;
    return (
        <Columns>
            <Column>
                <View style={[layout.centredStack, styles.total]}>
                    <Text size="hero" centred>
                        {hoursText(minutes)}
                    </Text>
                    <Text tone="quiet">of study</Text>
                    <SubjectShares subjects={subjects} style={styles.shares} />
                </View>
                <Group>
                    <Figures figures={figuresOf(props)} />
                </Group>
            </Column>
            <Column>
                <Group title="By subject">
                    {subjects.map(({ id, name, colour, minutes: own }) => (
                        <Row
                            key={id}
                            lead={<SubjectDot colour={colour} />}
                            title={name}
                            detail={formatMinutes(own)}
                            onPress={
                                props.pageIds.includes(id)
                                    ? () => props.onOpenSubject(id)
                                    : undefined
                            }
                        />
                    ))}
                </Group>
            </Column>
        </Columns>
    );
}

export function YearScreen(props: Props) {
    const { facts, load } = props;
    const hasStudy = facts.minutes > 0;
    return (
        <Page
            columns={hasStudy}
            footer={
                load.hasData &&
                hasStudy && (
                    <Button
                        title="Share sticker"
                        icon="export-variant"
                        onPress={props.onShare}
                    />
                )
            }
        >
            <Heading {...props} />
            {hasStudy && (load.hasData || load.failure) ? (
                <>
                    <UnloadedNotice what="Your year" load={load} />
                    <Totals {...props} />
                </>
            ) : (
                <Loaded load={load}>
                    <EmptyState
                        icon="timer-outline"
                        title={`No study in ${facts.year}`}
                        description="Every session that you time or add counts here."
                    />
                </Loaded>
            )}
        </Page>
    );
}

const styles = StyleSheet.create({
    total: { gap: 0, marginTop: -12 },
    shares: { alignSelf: 'stretch', marginTop: 16 },
});
