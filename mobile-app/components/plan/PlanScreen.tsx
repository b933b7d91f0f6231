import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Button } from '@/components/kit/Button';
import { EmptyState } from '@/components/kit/EmptyState';
import { GroupHeading } from '@/components/kit/Group';
import { layout } from '@/components/kit/layout';
import { Loaded } from '@/components/kit/Loaded';
import { Page } from '@/components/kit/Page';
import { UnloadedNotice } from '@/components/kit/UnloadedNotice';
import { SubjectSheet } from '@/components/studies/SubjectSheet';
import { metrics } from '@/theme';
import type { Load, SubjectTag } from '@/viewModels';

import { Leftovers } from './Leftovers';
import { type TaskLine, TaskRow } from './TaskRow';
import { TaskSheet } from './TaskSheet';

// Leaves a plain swipe to the list, so that it still scrolls.
const DRAG_AFTER_POINTS = 8;

interface Props {
    dateText: string;
    tasks: TaskLine[];
    earlierTitles: string[];
    subjects: SubjectTag[];
    load: Load;
    onSave(
        task: TaskLine | null,
        title: string,
        subjectId: string | null
    ): void;
    onDelete(task: TaskLine): void;
    onTick(task: TaskLine): void;
    onReorder(tasks: TaskLine[]): void;
    onBringForward(): void;
    onDeleteEarlier(): void;
    onStart(task: TaskLine, subject: SubjectTag): void;
}

export function PlanScreen({
    tasks,
    earlierTitles,
    subjects,
    load,
    ...props
}: Props) {
    const [editing, setEditing] = useState<{ task: TaskLine | null } | null>(
        null
    );
    const [needsSubject, setNeedsSubject] = useState<TaskLine | null>(null);

    function nudge(task: TaskLine, by: number) {
        const moved = tasks.filter((other) => other !== task);
        moved.splice(Math.max(0, tasks.indexOf(task) + by), 0, task);
        props.onReorder(moved);
    }

    const done = tasks.filter((task) => task.done).length;
    const header = (
        <View style={styles.header}>
            {tasks.length > 0 && (
                <UnloadedNotice what="Your plan" load={load} />
            )}
            {earlierTitles.length > 0 && (
                <Leftovers
                    titles={earlierTitles}
                    onBringForward={props.onBringForward}
                    onDelete={props.onDeleteEarlier}
                />
            )}
            <GroupHeading
                title={props.dateText}
                aside={
                    tasks.length > 0
                        ? `${done} of ${tasks.length} done`
                        : undefined
                }
            />
        </View>
    );
    const empty = (
        <Loaded load={load}>
            <EmptyState
                icon="checkbox-marked-circle-outline"
                title="Nothing planned yet"
                description="Add a task, then start its timer with one tap."
            />
        </Loaded>
    );
    return (
        <Page
            inTab
            unscrolled
            footer={
                <Button
                    title="Add task"
                    icon="plus"
                    onPress={() => setEditing({ task: null })}
                />
            }
        >
            {/* Not in the list: a browser would not measure the rows again when it grows. */}
            {header}
            <GestureHandlerRootView>
                <DraggableFlatList
                    data={tasks}
                    keyExtractor={({ id }) => id}
                    activationDistance={DRAG_AFTER_POINTS}
                    containerStyle={layout.fill}
                    style={layout.fill}
                    contentContainerStyle={styles.list}
                    ListEmptyComponent={empty}
                    onDragEnd={({ data, from, to }) =>
                        from !== to && props.onReorder(data)
                    }
                    renderItem={({ item: task, drag, isActive }) => (
                        <TaskRow
                            task={task}
                            lifted={isActive}
                            onDrag={drag}
                            onNudge={(by) => nudge(task, by)}
                            onTick={() => props.onTick(task)}
                            onEdit={() => setEditing({ task })}
                            onPlay={() =>
                                task.subject
                                    ? props.onStart(task, task.subject)
                                    : setNeedsSubject(task)
                            }
                        />
                    )}
                />
            </GestureHandlerRootView>
            {editing && (
                <TaskSheet
                    task={editing.task}
                    subjects={subjects}
                    onSave={(title, subjectId) =>
                        props.onSave(editing.task, title, subjectId)
                    }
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
    list: { flexGrow: 1, padding: metrics.gutter, paddingTop: 0 },
    header: { gap: 20, padding: metrics.gutter, paddingBottom: 8 },
});
