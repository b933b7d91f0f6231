import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/components/kit/Appearance';
import { SubjectDot } from '@/components/kit/Dots';
import { layout } from '@/components/kit/layout';
import { IconTap, Tap } from '@/components/kit/Tap';
import { Text } from '@/components/kit/Text';
import { metrics } from '@/theme';
import type { SubjectTag } from '@/viewModels';

export interface TaskLine {
    id: string;
    title: string;
    subject: SubjectTag | null;
    date: string;
    done: boolean;
}

export interface TaskActions {
    onTick(task: TaskLine): void;
    onEdit(task: TaskLine): void;
    onPlay(task: TaskLine): void;
}

interface Props extends TaskActions {
    task: TaskLine;
    lifted?: boolean;
    /** Goes at the end of the row. */
    children?: ReactNode;
}

export function TaskRow({ task, lifted, children, ...props }: Props) {
    const palette = usePalette();
    const { title, subject, done } = task;
    const backgroundColor = lifted ? palette.inset : palette.card;
    return (
        <View style={[styles.row, { backgroundColor }]}>
            <IconTap
                role="checkbox"
                aria-checked={done}
                icon={done ? 'check-circle' : 'circle-outline'}
                tone={done ? 'positive' : 'faint'}
                label={`Done: ${title}`}
                onPress={() => props.onTick(task)}
            />
            <Tap
                aria-label={`Edit ${title}`}
                onPress={() => props.onEdit(task)}
                style={styles.words}
            >
                <Text
                    tone={done ? 'quiet' : 'text'}
                    style={done && styles.done}
                >
                    {title}
                </Text>
                {subject && (
                    <View style={layout.line}>
                        <SubjectDot colour={subject.colour} size={8} />
                        <Text
                            size="footnote"
                            tone="quiet"
                            style={layout.shrink}
                        >
                            {subject.name}
                        </Text>
                    </View>
                )}
            </Tap>
            {!done && (
                <IconTap
                    icon="play-circle"
                    size={32}
                    tone="link"
                    label={`Start ${title}`}
                    onPress={() => props.onPlay(task)}
                />
            )}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: metrics.boardRowHeight,
        flexDirection: 'row',
        alignItems: 'center',
        marginBottom: 8,
        paddingHorizontal: 4,
        borderRadius: metrics.radius,
    },
    words: { flex: 1, justifyContent: 'center', paddingVertical: 8 },
    done: { textDecorationLine: 'line-through' },
});
