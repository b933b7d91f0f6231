import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/kit/Button';
import { EmptyState } from '@/components/kit/EmptyState';
import { layout } from '@/components/kit/layout';
import { Loaded } from '@/components/kit/Loaded';
import { Page } from '@/components/kit/Page';
import { Text } from '@/components/kit/Text';
import { UnloadedNotice } from '@/components/kit/UnloadedNotice';
import { SubjectSheet } from '@/components/studies/SubjectSheet';
import { useIsWide } from '@/hooks/windowShape';
import type { Load, SubjectTag } from '@/viewModels';

import { Leftovers } from './Leftovers';
import { PlanDay, type PlannedDay } from './PlanDay';
import { TaskList } from './TaskList';
import { type TaskActions, type TaskLine, TaskRow } from './TaskRow';
import { type TaskAnswers, TaskSheet } from './TaskSheet';

interface Props {
    todayDate: string;
    today: PlannedDay;
    /** Only those that hold something. */
    laterDays: PlannedDay[];
    earlierTitles: string[];
    subjects: SubjectTag[];
    load: Load;
    /** Gives the task's id. */
    onSave(task: TaskLine | null, answers: TaskAnswers): string;
    onDelete(task: TaskLine): void;
    onTick(task: TaskLine): void;
    onReorder(tasks: TaskLine[]): void;
    onBringForward(): void;
    onDeleteEarlier(): void;
    onStart(task: TaskLine, subject: SubjectTag): void;
    onOpenExams(): void;
}

export function PlanScreen({
    today,
    laterDays,
    earlierTitles,
    subjects,
    load,
    ...props
}: Props) {
    const [editing, setEditing] = useState<{ task: TaskLine | null } | null>(
        null
    );
    const [needsSubject, setNeedsSubject] = useState<TaskLine | null>(null);
    const [addedId, setAddedId] = useState<string | null>(null);

    const actions: TaskActions = {
        onTick: props.onTick,
        onEdit: (task) => setEditing({ task }),
        onPlay: (task) =>
            task.subject
                ? props.onStart(task, task.subject)
                : setNeedsSubject(task),
    };

    function save(task: TaskLine | null, answers: TaskAnswers) {
        const id = props.onSave(task, answers);
        if (task?.date !== answers.date) setAddedId(id);
    }

    const isSplit = useIsWide() && laterDays.length > 0;
    const isBlank =
        laterDays.length + today.tasks.length + today.exams.length === 0;
    const header = (
        <View style={styles.header}>
            {!isBlank && <UnloadedNotice what="Your plan" load={load} />}
            {earlierTitles.length > 0 && (
                <Leftovers
                    titles={earlierTitles}
                    onBringForward={props.onBringForward}
                    onDelete={props.onDeleteEarlier}
                />
            )}
            <PlanDay day={today} onOpenExams={props.onOpenExams} />
        </View>
    );
    const later = laterDays.map((day) => (
        <View key={day.title} style={!isSplit && styles.laterDay}>
            <PlanDay day={day} onOpenExams={props.onOpenExams} />
            {day.tasks.map((task) => (
                <TaskRow key={task.id} task={task} {...actions} />
            ))}
        </View>
    ));
    const footer = isBlank ? (
        <Loaded load={load}>
            <EmptyState
                icon="checkbox-marked-circle-outline"
                title="Nothing planned yet"
                description="Add a task, then start its timer with one tap."
            />
        </Loaded>
    ) : (
        <>
            {today.tasks.length === 0 && load.hasData && (
                <Text size="secondary" tone="quiet" style={styles.none}>
                    No tasks for today.
                </Text>
            )}
            {!isSplit && later}
        </>
    );

    return (
        <Page
            inTab
            unscrolled
            columns={isSplit}
            footer={
                <Button
                    title="Add task"
                    icon="plus"
                    onPress={() => setEditing({ task: null })}
                />
            }
        >
            <TaskList
                tasks={today.tasks}
                onReorder={props.onReorder}
                {...{ addedId, header, footer, actions }}
            />
            {isSplit && (
                <ScrollView
                    style={layout.fill}
                    contentContainerStyle={layout.padded}
                >
                    {later}
                </ScrollView>
            )}
            {editing && (
                <TaskSheet
                    task={editing.task}
                    today={props.todayDate}
                    subjects={subjects}
                    onSave={(answers) => save(editing.task, answers)}
                    onDelete={props.onDelete}
                    onClose={() => setEditing(null)}
                />
            )}
            {needsSubject && (
                <SubjectSheet
                    title="Which subject is it for?"
                    subjects={subjects}
                    chosenId={null}
                    onChoose={(subject) => props.onStart(needsSubject, subject)}
                    onClose={() => setNeedsSubject(null)}
                />
            )}
        </Page>
    );
}

const styles = StyleSheet.create({
    header: { gap: 20 },
    none: { paddingHorizontal: 8, paddingBottom: 8 },
    laterDay: { paddingTop: 12 },
});
