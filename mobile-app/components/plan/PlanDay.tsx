import { StyleSheet, View } from 'react-native';

import { Group, GroupHeading } from '@/components/kit/Group';
import { Row } from '@/components/kit/Row';

import type { TaskLine } from './TaskRow';

export interface PlannedDay {
    title: string;
    exams: { id: string; title: string }[];
    tasks: TaskLine[];
}

/** What goes above a day's tasks: its name, their count and its exams. */
export function PlanDay({
    day,
    onOpenExams,
}: {
    day: PlannedDay;
    onOpenExams(): void;
}) {
    const { title, exams, tasks } = day;
    const done = tasks.filter((task) => task.done).length;
    return (
        <View style={styles.day}>
            <GroupHeading
                title={title}
                aside={
                    tasks.length > 0
                        ? `${done} of ${tasks.length} done`
                        : undefined
                }
            />
            {exams.length > 0 && (
                <Group>
                    {exams.map((exam) => (
                        <Row
                            key={exam.id}
                            icon="calendar-clock-outline"
                            title={exam.title}
                            onPress={onOpenExams}
                        />
                    ))}
                </Group>
            )}
        </View>
    );
}

const styles = StyleSheet.create({ day: { gap: 8, paddingBottom: 8 } });
