import { formatMinutes } from '@study-timer-friends/rules';
import { View } from 'react-native';

import { Badge } from '@/components/kit/Badge';
import { SubjectDot } from '@/components/kit/Dots';
import { Group } from '@/components/kit/Group';
import { layout } from '@/components/kit/layout';
import { Row } from '@/components/kit/Row';
import { Text } from '@/components/kit/Text';
import type { SessionLine, SessionLink, StudyDay } from '@/viewModels';

export function SessionBadges(
    session: Pick<SessionLine, 'added' | 'waiting' | 'refused'>
) {
    return (
        <>
            {session.added && <Badge title="Added" tone="quiet" />}
            {session.waiting && (
                <Badge title="Waiting to sync" tone="caution" />
            )}
            {session.refused && <Badge title="Not saved" tone="negative" />}
        </>
    );
}

interface Props {
    day: StudyDay;
    onOpen(session: SessionLink): void;
}

export function DayCard({ day, onOpen }: Props) {
    return (
        <Group title={day.title} aside={formatMinutes(day.minutes)}>
            {day.sessions.map((session) => (
                <Row
                    key={session.id}
                    lead={<SubjectDot colour={session.subject.colour} />}
                    title={session.subject.name}
                    detail={session.paperText}
                    value={formatMinutes(session.durationMin)}
                    endIcon={null}
                    onPress={() =>
                        onOpen({ id: session.id, localDate: session.localDate })
                    }
                >
                    <View style={layout.wrappingLine}>
                        <Text size="footnote" tone="quiet">
                            {session.times}
                        </Text>
                        {session.pausedText && (
                            <Text size="footnote" tone="quiet">
                                {session.pausedText}
                            </Text>
                        )}
                        <SessionBadges {...session} />
                    </View>
                    {session.caveats.map((caveat) => (
                        <Text key={caveat} size="footnote" tone="caution">
                            {caveat}
                        </Text>
                    ))}
                    {session.note ? (
                        <Text size="footnote" tone="quiet" numberOfLines={1}>
                            {session.note}
                        </Text>
                    ) : null}
                </Row>
            ))}
        </Group>
    );
}
