import { formatMinutes } from '@study-timer-friends/rules';
import { View } from 'react-native';

import { SubjectDot } from '@/components/kit/Dots';
import { EmptyState } from '@/components/kit/EmptyState';
import { Group } from '@/components/kit/Group';
import { layout } from '@/components/kit/layout';
import { Loaded } from '@/components/kit/Loaded';
import { Page } from '@/components/kit/Page';
import { Row } from '@/components/kit/Row';
import { Text } from '@/components/kit/Text';
import { UnloadedNotice } from '@/components/kit/UnloadedNotice';
import { SessionBadges } from '@/components/sessions/DayCard';
import type { Load, PointsDay, SessionLink, WeekStanding } from '@/viewModels';
import { counted, LONGEST_DAY } from '@/wording';

interface Props {
    weekText: string;
    week: WeekStanding;
    /** How the minutes make the points. */
    sumText: string;
    days: PointsDay[];
    load: Load;
    onOpenSession(session: SessionLink): void;
}

function DayPoints({
    day,
    onOpenSession,
}: Pick<Props, 'onOpenSession'> & { day: PointsDay }) {
    return (
        <Group
            title={day.title}
            aside={`${formatMinutes(day.countedMin)} counted`}
            footnote={
                day.impossible
                    ? `This day has over ${LONGEST_DAY}. If a timer ran on, open its session and correct the end.`
                    : undefined
            }
        >
            {day.sessions.map(({ line, points, explanation }) => (
                <Row
                    key={line.id}
                    lead={<SubjectDot colour={line.subject.colour} />}
                    title={line.subject.name}
                    detail={[
                        line.times,
                        formatMinutes(line.durationMin),
                        line.pausedText,
                    ]
                        .filter(Boolean)
                        .join(' · ')}
                    value={`+${points}`}
                    onPress={() =>
                        onOpenSession({
                            id: line.id,
                            localDate: line.localDate,
                        })
                    }
                >
                    {explanation && (
                        <Text size="footnote" tone="caution">
                            {explanation}
                        </Text>
                    )}
                    <View style={layout.wrappingLine}>
                        <SessionBadges {...line} added={false} />
                    </View>
                </Row>
            ))}
        </Group>
    );
}

export function WeekPointsScreen({
    days,
    load,
    onOpenSession,
    ...props
}: Props) {
    if (days.length === 0) {
        return (
            <Page>
                <Loaded load={load}>
                    <EmptyState
                        icon="timer-outline"
                        title="No sessions in this week"
                        description="Each one that you time is listed here with its points."
                    />
                </Loaded>
            </Page>
        );
    }
    return (
        <Page>
            <UnloadedNotice what="This week" load={load} />
            <View style={layout.centredStack}>
                <Text size="secondary" tone="quiet">
                    {props.weekText}
                </Text>
                <Text size="title">{counted(props.week.points, 'point')}</Text>
                <Text size="secondary" tone="quiet" centred>
                    {props.sumText}
                </Text>
            </View>
            {days.map((day) => (
                <DayPoints key={day.date} {...{ day, onOpenSession }} />
            ))}
        </Page>
    );
}
