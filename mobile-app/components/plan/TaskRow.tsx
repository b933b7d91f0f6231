import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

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
    done: boolean;
}

interface Props {
    task: TaskLine;
    lifted: boolean;
    onTick(): void;
    onEdit(): void;
    onPlay(): void;
    onDrag(): void;
    /** For screen readers, which cannot drag. */
    onNudge(by: 1 | -1): void;
}

const NUDGES = [
    { name: 'up', label: 'Move up' },
    { name: 'down', label: 'Move down' },
];

export function TaskRow({ task, lifted, ...props }: Props) {
    const palette = usePalette();
    const { title, subject, done } = task;
    const [isHeld, setHeld] = useState(false);
    const lift = useEffectEvent(() => props.onDrag());
    // Again if need be: the list drops its row a moment after its tasks change.
    useEffect(() => {
        if (isHeld && !lifted) lift();
    }, [isHeld, lifted]);
    const backgroundColor = lifted ? palette.inset : palette.card;
    return (
        <View style={[styles.row, { backgroundColor }]}>
            <IconTap
                role="checkbox"
                aria-checked={done}
                icon={done ? 'check-circle' : 'circle-outline'}
                tone={done ? 'positive' : 'faint'}
                label={`Done: ${title}`}
                onPress={props.onTick}
            />
            <Tap
                aria-label={`Edit ${title}`}
                onPress={props.onEdit}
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
                    onPress={props.onPlay}
                />
            )}
            <IconTap
                icon="drag-horizontal-variant"
                tone="faint"
                label={`Reorder ${title}`}
                onPressIn={() => setHeld(true)}
                onPressOut={() => setHeld(false)}
                accessibilityActions={NUDGES}
                onAccessibilityAction={({ nativeEvent }) =>
                    props.onNudge(nativeEvent.actionName === 'up' ? -1 : 1)
                }
                style={styles.handle}
            />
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
    // Or a browser takes the touch for a scroll.
    handle: { touchAction: 'none' } as ViewStyle,
});
