import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { IconTap } from '@/components/kit/Tap';

interface Props {
    title: string;
    lifted: boolean;
    onDrag(): void;
    /** For screen readers, which cannot drag. */
    onNudge(by: 1 | -1): void;
}

const NUDGES = [
    { name: 'up', label: 'Move up' },
    { name: 'down', label: 'Move down' },
];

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

    return (
        <IconTap
            icon="drag-horizontal-variant"
            tone="faint"
            label={`Reorder ${title}`}
            onPressIn={() => setHeld(true)}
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
