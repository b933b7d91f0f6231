import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/kit/Button';
import { Group } from '@/components/kit/Group';
import { layout } from '@/components/kit/layout';
import { Row } from '@/components/kit/Row';

/** Asks within the task's own sheet, so that Keep loses none of the user's typing. */
export function DeleteTask({ onDelete }: { onDelete(): void }) {
    const [asking, setAsking] = useState(false);
    if (!asking) {
        return (
            <Button
                kind="destructive"
                title="Delete task"
                onPress={() => setAsking(true)}
            />
        );
    }
    return (
        <View aria-live="polite">
            <Group>
                <Row
                    icon="trash-can-outline"
                    title="Delete this task?"
                    detail="Any time you spent on it stays in your history."
                />
                <View style={layout.line}>
                    <Button
                        kind="plain"
                        title="Keep"
                        onPress={() => setAsking(false)}
                        style={layout.fill}
                    />
                    <Button
                        kind="destructive"
                        title="Delete"
                        onPress={onDelete}
                        style={layout.fill}
                    />
                </View>
            </Group>
        </View>
    );
}
