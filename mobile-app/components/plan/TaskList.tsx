import { type ReactElement, useRef, useState } from 'react';
import {
    type LayoutChangeEvent,
    Platform,
    StyleSheet,
    View,
    type ViewStyle,
} from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import {
    type FlatList,
    GestureHandlerRootView,
} from 'react-native-gesture-handler';

import { layout } from '@/components/kit/layout';
import { metrics } from '@/theme';

import { DragHandle } from './DragHandle';
import { type TaskActions, type TaskLine, TaskRow } from './TaskRow';

// Leaves a plain swipe to the list, so that it still scrolls.
const DRAG_AFTER_POINTS = 8;
// Lifting a row in a scrolled list takes one step by mistake. Under half a
// row, that passes no other task.
const SCROLL_STEP_POINTS = 20;

// The list wants each row's place before scrolling. In a browser, measuring
// takes off the scroll of any ancestor that is positioned or transformed.
const UNPOSITIONED = Platform.select<ViewStyle>({
    web: { position: 'static', transform: 'none' },
});

interface Props {
    tasks: TaskLine[];
    /** Is scrolled into view when it joins the list. */
    addedId: string | null;
    header: ReactElement;
    footer: ReactElement;
    actions: TaskActions;
    onReorder(tasks: TaskLine[]): void;
}

/** The whole page, around the tasks that can be dragged. */
export function TaskList({ tasks, addedId, onReorder, ...props }: Props) {
    const list = useRef<FlatList<TaskLine>>(null);
    const shownId = useRef<string>(null);
    const headerHeight = useRef(0);
    const [shifts, setShifts] = useState(0);

    function measureHeader({ nativeEvent }: LayoutChangeEvent) {
        const { height } = nativeEvent.layout;
        // A hidden tab has no height.
        if (height === 0 || height === headerHeight.current) return;
        if (headerHeight.current > 0) setShifts((count) => count + 1);
        headerHeight.current = height;
    }

    function showAdded() {
        const index = tasks.findIndex(({ id }) => id === addedId);
        if (index < 0 || shownId.current === addedId) return;
        shownId.current = addedId;
        list.current?.scrollToIndex({ index, viewPosition: 0.5 });
    }

    function nudge(task: TaskLine, by: number) {
        const index = tasks.indexOf(task) + by;
        if (!tasks[index]) return;
        const moved = tasks.filter((other) => other !== task);
        moved.splice(index, 0, task);
        onReorder(moved);
    }

    return (
        <GestureHandlerRootView>
            <DraggableFlatList
                ref={list}
                data={tasks}
                // A browser measures a row that the header has moved only if it is new.
                keyExtractor={({ id }) => `${id} ${shifts}`}
                activationDistance={DRAG_AFTER_POINTS}
                autoscrollSpeed={SCROLL_STEP_POINTS}
                containerStyle={layout.fill}
                style={[layout.fill, UNPOSITIONED]}
                contentContainerStyle={styles.list}
                ListHeaderComponent={
                    <View onLayout={measureHeader}>{props.header}</View>
                }
                ListFooterComponent={props.footer}
                ListFooterComponentStyle={styles.footer}
                onContentSizeChange={showAdded}
                onScrollToIndexFailed={({ index, averageItemLength }) =>
                    list.current?.scrollToOffset({
                        offset:
                            headerHeight.current +
                            (index - 1) * averageItemLength,
                    })
                }
                onDragEnd={({ data, from, to }) =>
                    from !== to && onReorder(data)
                }
                renderItem={({ item: task, drag, isActive }) => (
                    <TaskRow task={task} lifted={isActive} {...props.actions}>
                        <DragHandle
                            title={task.title}
                            lifted={isActive}
                            onDrag={drag}
                            onNudge={(by) => nudge(task, by)}
                        />
                    </TaskRow>
                )}
            />
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    list: { flexGrow: 1, padding: metrics.gutter },
    footer: { flexGrow: 1 },
});
