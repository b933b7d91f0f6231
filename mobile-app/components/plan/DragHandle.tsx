import { type KeyboardEvent, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { IconTap } from '@/components/kit/Tap';

interface Props {
    title: string;
    lifted: boolean;
    onDrag(): void;
    /** For keyboards and screen readers, which cannot drag. */
    onNudge(by: 1 | -1): void;
}

const NUDGES = [
    { name: 'up', label: 'Move up' },
    { name: 'down', label: 'Move down' },
];

const ARROWS: Record<string, 1 | -1> = { ArrowUp: -1, ArrowDown: 1 };

export function DragHandle({ title, lifted, ...props }: Props) {
    const [isHeld, setHeld] = useState(false);
    const release = () => setHeld(false);
    const lift = useEffectEvent(() => props.onDrag());
    // Again if need be: the list drops its row a moment after its tasks change.
    useEffect(() => {
        if (!isHeld || lifted) return;
        // The list never drops a row that is lifted after the finger has gone.
        const frame = requestAnimationFrame(() => lift());
        return () => cancelAnimationFrame(frame);
    }, [isHeld, lifted]);

    // A browser's own, which React Native's types leave out.
    const arrowKeys = {
        'aria-keyshortcuts': Object.keys(ARROWS).join(' '),
        onKeyDown(event: KeyboardEvent) {
            const by = ARROWS[event.key];
            if (!by) return;
            event.preventDefault();
            props.onNudge(by);
            const handle = event.currentTarget;
            requestAnimationFrame(() =>
                handle.scrollIntoView({ block: 'center' })
            );
        },
    };

    return (
        <IconTap
            {...arrowKeys}
            icon="drag-horizontal-variant"
            tone="faint"
            label={`Reorder ${title}`}
            // A key has no gesture to drop the row again.
            onPressIn={({ type }) => setHeld(type !== 'keydown')}
            onPressOut={release}
            // A phone holds back the end of a brief press.
            onTouchEnd={release}
            accessibilityActions={NUDGES}
            onAccessibilityAction={({ nativeEvent }) =>
                props.onNudge(nativeEvent.actionName === 'up' ? -1 : 1)
            }
            style={styles.handle}
        />
    );
}

const styles = StyleSheet.create({
    // Or a browser takes the touch for a scroll.
    handle: { touchAction: 'none' } as ViewStyle,
});
